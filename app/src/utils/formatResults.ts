import type { Section } from '@ankpath/core/contract/attempts';
import type { AnswerValue } from '@ankpath/core/contract/questions';
import type { Standing } from '@ankpath/core/rules/ranks';
import { formatAnswerKey } from '@ankpath/core/rules/answerKeyText';
import { isAnswered } from '@ankpath/core/rules/marking';
import { i18n } from '../i18n';
import { formatNumber, formatPercent } from './formatNumber';
import { preventLineBreaks } from './preventLineBreaks';

/** Stands for a figure that is undefined, such as the accuracy of a blank paper. */
export const NO_FIGURE = '–';

export function formatAccuracy(accuracy: number | null): string {
  return accuracy === null ? NO_FIGURE : formatPercent(accuracy);
}

/** Truncates to two decimals: rounding would show 100 to students below the highest score. */
export function formatPercentile(percentile: number): string {
  return formatNumber(Number(percentile.toFixed(7).slice(0, -5)));
}

/** `2,417 of 41,380`. */
export function formatRank({ rank, rankedCount }: Standing): string {
  return i18n.t('results.rankOf', { rank: formatNumber(rank), total: formatNumber(rankedCount) });
}

/** `184 / 300`. */
export function formatScore({ score, maxScore }: { score: number; maxScore: number }): string {
  return preventLineBreaks(`${formatNumber(score)} / ${formatNumber(maxScore)}`);
}

/** `1 mark`, `35 marks`. */
export function formatMarks(marks: number): string {
  return i18n.t('results.marks', { count: marks, marks: formatNumber(marks) });
}

/** `B`, `A, C`, `2.5` or `Blank`. */
export function formatAnswerValue(value: AnswerValue): string {
  if (value === null || !isAnswered(value)) {
    return i18n.t('results.outcomes.blank');
  }
  return typeof value === 'string' ? value : formatAnswerKey(value);
}

/** Questions are numbered from 1 within their section, as in the player. */
export function locateQuestion(
  sections: readonly Section[],
  paperIndex: number,
): { subject: string; number: number } {
  let index = paperIndex;
  for (const { name, questionCount } of sections) {
    if (index < questionCount) {
      return { subject: name, number: index + 1 };
    }
    index -= questionCount;
  }
  throw new RangeError(`paperIndex ${paperIndex} is outside the sections`);
}

/** `Question 3`, or `Chemistry Q3` in a paper of several subjects. */
export function formatQuestionLabel(sections: readonly Section[], paperIndex: number): string {
  const labelKey = sections.length > 1 ? 'results.subjectQuestion' : 'results.question';
  return i18n.t(labelKey, locateQuestion(sections, paperIndex));
}
