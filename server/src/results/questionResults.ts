import type { TopicLoss } from '@ankpath/core/contract/results';
import type {
  GroupFilter,
  QuestionResult,
  QuestionResults,
  SuspectKey,
  TestResults,
} from '@ankpath/core/contract/testResults';
import type { Actor } from '@ankpath/core/rules/access';
import { findCostliestTopics } from '@ankpath/core/rules/analysis/losses';
import type { NameLookup } from '@ankpath/core/rules/analysis/questions';
import { findSuspectAnswer } from '@ankpath/core/rules/analysis/suspectKeys';
import { multiplyMarks, sumMarks } from '@ankpath/core/rules/marks';
import { getMarksLost } from '@ankpath/core/rules/scoring';
import { canReadPaper } from '@ankpath/core/rules/tests';
import type { ServerContext } from '../context';
import { getQuestionStats, type QuestionStats } from '../scoring/questionStats';
import { getFrozenTest } from '../tests/frozenTest';
import { getPaperKey, type PaperKey } from '../tests/paperKey';
import { previewTest } from '../tests/preview';
import { loadNameLookup } from './names';
import { isRecountDue } from './releasedData';
import { getStaffScope, type StaffScope } from './staffScope';

type QuestionInsights = Pick<TestResults, 'isRecounting' | 'teachAgainTopics' | 'suspectKeys'>;

function findTeachAgainTopics(
  key: PaperKey,
  stats: QuestionStats,
  getName: NameLookup,
): TopicLoss[] {
  const questionLosses = key.questions
    .filter(question => !question.dropped)
    .map(question => {
      const { wrongCount = 0, blankCount = 0 } = stats.questions[question.index] ?? {};
      const marksLost = sumMarks([
        multiplyMarks(getMarksLost('wrong', key), wrongCount),
        multiplyMarks(getMarksLost('blank', key), blankCount),
      ]);
      return { ...question, marksLost };
    });
  return findCostliestTopics(questionLosses, getName).map(topic => ({
    ...topic,
    marksLost: topic.marksLost / stats.attemptCount,
  }));
}

function findSuspectKeys(
  key: PaperKey,
  { questions, topScorerCount }: QuestionStats,
): SuspectKey[] {
  return key.questions.flatMap(question => {
    const { id: questionId, index } = question;
    const topScorerAnswers = questions[index]?.topScorerAnswers ?? [];
    const answer = findSuspectAnswer(question, topScorerAnswers, topScorerCount);
    return answer
      ? [{ questionId, index, value: answer.value, agreeingCount: answer.count, topScorerCount }]
      : [];
  });
}

export async function getQuestionInsights(
  context: ServerContext,
  { actor, test, group }: StaffScope,
): Promise<QuestionInsights> {
  if (!canReadPaper(actor, test, context.clock.now())) {
    return { isRecounting: false, teachAgainTopics: [], suspectKeys: [] };
  }
  const key = await getPaperKey(context.db, test.id);
  const getName = await loadNameLookup(context.db, key);
  const testStats = await getQuestionStats(context, test.id);
  const groupStats = group ? await getQuestionStats(context, test.id, [group.id]) : testStats;
  return {
    isRecounting: await isRecountDue(context.db, test.id),
    teachAgainTopics: groupStats ? findTeachAgainTopics(key, groupStats, getName) : [],
    suspectKeys: testStats ? findSuspectKeys(key, testStats) : [],
  };
}

export async function getQuestionResults(
  context: ServerContext,
  actor: Actor,
  testId: string,
  filter: GroupFilter,
): Promise<QuestionResults> {
  const { group } = await getStaffScope(context, actor, testId, filter);
  // previewTest refuses staff who may not read the paper yet.
  const preview = await previewTest(context, actor, testId);
  const test = await getFrozenTest(context.db, testId);
  const getName = await loadNameLookup(context.db, test);
  const topicNames = test.questions.map(question => getName(question.topicId));
  const stats = await getQuestionStats(context, testId, [group?.id ?? testId]);
  const questions = preview.questions.map((question, index): QuestionResult => {
    const figures = stats?.questions[index];
    return {
      ...question,
      topicName: topicNames[index] ?? '',
      correctCount: figures?.correctCount ?? 0,
      wrongCount: figures?.wrongCount ?? 0,
      blankCount: figures?.blankCount ?? 0,
      optionCounts: figures?.optionCounts ?? question.options.map(() => 0),
      meanTimeSec: figures?.meanTimeSec ?? null,
    };
  });
  return { attemptCount: stats?.attemptCount ?? 0, questions, glyphs: preview.glyphs };
}
