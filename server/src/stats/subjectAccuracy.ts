import type { List } from '@ankpath/core/contract/common';
import type { Accuracy, AnswerCounts, SubjectAccuracy } from '@ankpath/core/contract/stats';
import { groupBy } from '@ankpath/core/rules/collections';
import { HISTORY_DAYS } from '@ankpath/core/rules/rating';
import { listLastDates, toIndiaDate } from '@ankpath/core/rules/time';
import { computeMastery, sumAnswerCounts } from '@ankpath/core/rules/topics';
import { sql } from 'kysely';
import type { ServerContext } from '../context';
import type { Database } from '../database/connection';
import { refreshStudentAttempts } from '../scoring/scoreDueAttempts';
import { readTopicPeriodCounts } from './ratingRecords';

const SMOOTHING_DAYS = 7;

interface SubjectTopics {
  subjectId: string;
  subjectName: string;
  topicIds: string[];
}

function readSubjectTopics(db: Database): Promise<SubjectTopics[]> {
  return db
    .selectFrom('subjects')
    .innerJoin('chapters', 'chapters.subjectId', 'subjects.id')
    .innerJoin('topics', 'topics.chapterId', 'chapters.id')
    .select([
      'subjects.id as subjectId',
      'subjects.name as subjectName',
      sql<string[]>`array_agg(topics.id)`.as('topicIds'),
    ])
    .groupBy('subjects.id')
    .orderBy('subjects.position')
    .execute();
}

function computeAccuracy(countsList: AnswerCounts[]): Accuracy {
  const counts = sumAnswerCounts(countsList);
  return { ...counts, accuracy: computeMastery(counts) };
}

export async function getSubjectAccuracy(
  context: ServerContext,
  studentId: string,
): Promise<List<SubjectAccuracy>> {
  await refreshStudentAttempts(context, studentId);
  const now = context.clock.now();
  // Period 0 collects all older answers. The next six only complete the first points.
  const dates = listLastDates(toIndiaDate(now), SMOOTHING_DAYS + HISTORY_DAYS);
  const [subjects, periodCounts] = await Promise.all([
    readSubjectTopics(context.db),
    readTopicPeriodCounts(context.db, studentId, dates, now),
  ]);
  const countsByTopic = groupBy(periodCounts, counts => counts.topicId);

  const items = subjects.map(({ topicIds, ...subject }) => {
    const subjectCounts = topicIds.flatMap(topicId => countsByTopic.get(topicId) ?? []);
    const countsByPeriod = groupBy(subjectCounts, counts => counts.periodIndex);
    const dailyCounts = dates.map((_, index) => sumAnswerCounts(countsByPeriod.get(index) ?? []));
    const points = dates.flatMap((date, index) => {
      const isShown = index >= SMOOTHING_DAYS && countsByPeriod.has(index);
      const weekCounts = dailyCounts.slice(index + 1 - SMOOTHING_DAYS, index + 1);
      return isShown ? [{ date, ...computeAccuracy(weekCounts) }] : [];
    });
    return { ...subject, ...computeAccuracy(dailyCounts.slice(SMOOTHING_DAYS)), points };
  });
  return { items: items.filter(subject => subject.attempted > 0), next: null };
}
