import { MAX_DUE_MISTAKE_COUNT } from '@ankpath/core/contract/practice';
import type { AnswerCounts, StudyOverview, TopicPath } from '@ankpath/core/contract/stats';
import { computeMastery, countResults, LAST_RESULT_COUNT } from '@ankpath/core/rules/topics';
import { i18n } from '../../i18n';
import { formatNumber, formatPercent } from '../../utils/formatNumber';
import { formatDateTime } from '../../utils/formatTime';

/** `Physics · Rotational Motion`. */
export function formatTopicPath(topic: TopicPath): string {
  return `${topic.subjectName} · ${topic.chapterName}`;
}

/** `55% of your last 20`, or `43% of your 7 answers`. */
export function describeLastResults(lastResults: boolean[]): string {
  const count = lastResults.length;
  if (count === 0) {
    return i18n.t('practice.topic.noAnswers');
  }
  const percent = formatPercent(computeMastery(countResults(lastResults)));
  return count < LAST_RESULT_COUNT
    ? i18n.t('practice.topic.percentOfAll', { percent, count })
    : i18n.t('practice.topic.percentOfLast', { percent, count });
}

/** `64% mastery`, or `Not started`. */
export function describeMastery(counts: AnswerCounts): string {
  return counts.attempted === 0
    ? i18n.t('practice.mastery.bands.untouched')
    : i18n.t('practice.topic.mastery', { percent: formatPercent(computeMastery(counts)) });
}

export function describeMarksLost(marks: number): string {
  return i18n.t('practice.topic.marksLost', { count: marks, number: formatNumber(marks) });
}

export function describeQuestionCount(count: number): string {
  return i18n.t('practice.topic.questions', { count, number: formatNumber(count) });
}

export function describeDueMistakes(count: number): string {
  if (count === 0) {
    return i18n.t('practice.mistakes.noneDue');
  }
  const number = count >= MAX_DUE_MISTAKE_COUNT ? `${count}+` : String(count);
  return i18n.t('practice.mistakes.due', { count, number });
}

/** Why the danger list is empty. */
export function describeNoDanger({
  earlySignCount,
  topicCount,
  pendingUntil,
}: Pick<StudyOverview, 'earlySignCount' | 'topicCount' | 'pendingUntil'>): string {
  if (earlySignCount > 0) {
    return i18n.t('practice.danger.onlyEarlySigns', { count: earlySignCount });
  }
  if (pendingUntil) {
    return i18n.t('practice.danger.pending', { time: formatDateTime(pendingUntil) });
  }
  return i18n.t(topicCount > 0 ? 'practice.danger.noneNow' : 'practice.danger.empty');
}
