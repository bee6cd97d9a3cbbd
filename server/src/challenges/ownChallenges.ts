import type { Challenge, ChallengeFilters } from '@ankpath/core/contract/challenges';
import type { List, PageQuery } from '@ankpath/core/contract/common';
import type { WithGlyphs } from '@ankpath/core/contract/richText';
import type { Actor } from '@ankpath/core/rules/access';
import { getActiveQuestionIds } from '../attempts/activeAttempt';
import type { ServerContext } from '../context';
import { anyUuid } from '../database/arrays';
import { fetchPage } from '../database/paging';
import { isQuestionWithheld } from '../tests/audience';
import { attachGlyphs } from '../typesetting/glyphs';
import { CHALLENGED_QUESTION_COLUMNS, toChallengedQuestion } from './challengedQuestions';

/** A decision can name the key, so a challenge is left out while practice or Review hides that key. */
export async function listOwnChallenges(
  { db, clock }: ServerContext,
  student: Actor,
  { testId, questionId, ...pageQuery }: ChallengeFilters & PageQuery,
): Promise<WithGlyphs<List<Challenge>>> {
  const isWithheld = isQuestionWithheld('challengeGroups.questionId', student.id, clock.now());
  const activeQuestionIds = [...(await getActiveQuestionIds(db, student.id, clock.now()))];
  const query = db
    .selectFrom('challenges')
    .innerJoin('challengeGroups', 'challengeGroups.id', 'challenges.groupId')
    .select(['challenges.id', 'reason', 'createdAt', ...CHALLENGED_QUESTION_COLUMNS])
    .where(eb => eb.and({ studentId: student.id, testId, questionId }))
    .where(eb => eb.or([eb('testId', 'is not', null), eb.not(isWithheld)]))
    .where(eb => eb.not(eb('questionId', '=', anyUuid(activeQuestionIds))))
    .orderBy('createdAt', 'desc')
    .orderBy('challenges.id');
  const { items: rows, next } = await fetchPage(query, pageQuery);
  const items = rows.map(row => ({
    ...toChallengedQuestion(row),
    id: row.id,
    reason: row.reason,
    createdAt: row.createdAt.toISOString(),
  }));
  return attachGlyphs(db, { items, next });
}
