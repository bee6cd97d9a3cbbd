import type { StudyOverview } from '@ankpath/core/contract/stats';
import { isEarlySign, listDangerTopics } from '@ankpath/core/rules/topics';
import type { ServerContext } from '../context';
import { countDueMistakes } from '../practice/mistakes';
import { refreshMistakes } from '../practice/mistakeSchedule';
import { readCurrentRating } from './rating';
import { loadSummarizedTopics, readPendingUntil, toTopicStat } from './topicStats';

const TOP_DANGER_COUNT = 3;

export async function getStudyOverview(
  context: ServerContext,
  studentId: string,
): Promise<StudyOverview> {
  const { db } = context;
  await refreshMistakes(context, studentId);
  const now = context.clock.now();
  const [topics, dueMistakeCount, pendingUntil] = await Promise.all([
    loadSummarizedTopics(context, studentId),
    countDueMistakes(db, studentId, now),
    readPendingUntil(db, studentId, now),
  ]);
  const topicStats = topics.map(topic => toTopicStat(studentId, topic));
  const danger = listDangerTopics(topicStats);
  return {
    rating: await readCurrentRating(db, studentId, topics, now),
    topDanger: danger.slice(0, TOP_DANGER_COUNT),
    dangerCount: danger.length,
    earlySignCount: topicStats.filter(isEarlySign).length,
    topicCount: topicStats.length,
    dueMistakeCount,
    pendingUntil,
  };
}
