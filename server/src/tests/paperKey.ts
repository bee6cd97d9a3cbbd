import type { EffectiveKey } from '@ankpath/core/contract/corrections';
import { groupBy } from '@ankpath/core/rules/collections';
import { getEffectiveKey } from '@ankpath/core/rules/scoring';
import type { Database } from '../database/connection';
import { getFrozenTest, type FrozenQuestion, type FrozenTest } from './frozenTest';

const FROZEN_KEY_REVISION = 1;

export interface KeyedQuestion extends FrozenQuestion, EffectiveKey {}

export interface PaperKey extends FrozenTest {
  keyRevision: number;
  questions: KeyedQuestion[];
}

/** The frozen test with its corrections applied. Does no access check. */
export async function getPaperKey(db: Database, testId: string): Promise<PaperKey> {
  const test = await getFrozenTest(db, testId);
  const corrections = await db
    .selectFrom('keyCorrections')
    .select(['questionId', 'keyRevision', 'accepted', 'dropped'])
    .where('testId', '=', testId)
    .orderBy('keyRevision')
    .execute();
  const correctionsByQuestion = groupBy(corrections, correction => correction.questionId);
  return {
    ...test,
    keyRevision: corrections.at(-1)?.keyRevision ?? FROZEN_KEY_REVISION,
    questions: test.questions.map(question => ({
      ...question,
      ...getEffectiveKey(question.frozenKey, correctionsByQuestion.get(question.id) ?? []),
    })),
  };
}
