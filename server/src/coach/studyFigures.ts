import type { Stream } from '@ankpath/core/contract/common';
import type { TopicStat } from '@ankpath/core/contract/stats';
import type { Actor } from '@ankpath/core/rules/access';
import { groupBy } from '@ankpath/core/rules/collections';
import { RATING_TEST_COUNT } from '@ankpath/core/rules/rating';
import { computeMastery, listDangerTopics, sumAnswerCounts } from '@ankpath/core/rules/topics';
import type { ServerContext } from '../context';
import { refreshStudentAttempts } from '../scoring/scoreDueAttempts';
import { readCurrentRating } from '../stats/rating';
import { readTestPercents } from '../stats/ratingRecords';
import { loadSummarizedTopics, toTopicStat } from '../stats/topicStats';

// These figures go to the model. They are built from named fields, so no ID or person's name can
// slip in. Test titles are left out for the same reason: staff may put a name in one.

const MAX_WEAK_TOPIC_COUNT = 5;

export interface TopicFigure {
  name: string;
  masteryPercent: number;
  marksLost: number;
}

export interface StudyFigures {
  stream: Stream | null;
  studyRating: number;
  planTasksDonePercent: number;
  /** Oldest first. */
  recentTestPercents: number[];
  subjects: { name: string; masteryPercent: number | null }[];
  weakTopics: TopicFigure[];
}

export function toTopicFigure({ topicName, mastery, marksLost }: TopicStat): TopicFigure {
  return { name: topicName, masteryPercent: Math.round(mastery), marksLost };
}

/** The rounded mastery of `topics` together, or null if none was attempted. */
export function computeMasteryPercent(topics: readonly TopicStat[]): number | null {
  const counts = sumAnswerCounts(topics);
  return counts.attempted === 0 ? null : Math.round(computeMastery(counts));
}

export async function getStudyFigures(
  context: ServerContext,
  student: Actor,
): Promise<StudyFigures> {
  await refreshStudentAttempts(context, student.id);
  const summarizedTopics = await loadSummarizedTopics(context, student.id);
  const topicStats = summarizedTopics.map(topic => toTopicStat(student.id, topic));
  const [rating, tests] = await Promise.all([
    readCurrentRating(context.db, student.id, summarizedTopics, context.clock.now()),
    readTestPercents(context.db, student.id),
  ]);
  return {
    stream: student.stream,
    studyRating: rating.rating,
    planTasksDonePercent: Math.round(rating.planPercent),
    recentTestPercents: tests.slice(-RATING_TEST_COUNT).map(test => Math.round(test.percent)),
    subjects: [...groupBy(topicStats, topic => topic.subjectName)].map(([name, topics]) => ({
      name,
      masteryPercent: computeMasteryPercent(topics),
    })),
    weakTopics: listDangerTopics(topicStats).slice(0, MAX_WEAK_TOPIC_COUNT).map(toTopicFigure),
  };
}
