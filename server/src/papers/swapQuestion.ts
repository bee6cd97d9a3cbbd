import { NO_REPLACEMENT_CODE, type SwapInput } from '@ankpath/core/contract/papers';
import type { Actor } from '@ankpath/core/rules/access';
import { sql } from 'kysely';
import type { ServerContext } from '../context';
import { ConflictError, NotFoundError } from '../http/errors';
import { getSelectedCandidates, selectCandidates } from './candidates';

/**
 * Finds another question of the same subject, type and mode. It looks in the same chapter first,
 * then in the paper's other chapters, so that the paper covers no new chapter.
 */
export async function findReplacement(
  context: ServerContext,
  actor: Actor,
  input: SwapInput,
): Promise<{ questionId: string }> {
  const paper = await getSelectedCandidates(context, actor, input);
  const question = paper.find(({ id }) => id === input.questionId);
  if (!question) {
    throw new NotFoundError('question');
  }
  const { rows } = await sql<{ questionId: string }>`
    select id as question_id
    from ${selectCandidates(actor, input.testId, context.clock.now())} candidates
    where not needs_edit
      and (subject_id, type, mode) = (${question.subjectId}, ${question.type}, ${question.mode})
      and chapter_id = any(${paper.map(({ chapterId }) => chapterId)}::uuid[])
      and id <> all(${input.questionIds}::uuid[])
    order by array_position(${input.rejectedIds ?? []}::uuid[], id) nulls first,
      chapter_id <> ${question.chapterId},
      abs(difficulty - ${question.difficulty}),
      use_count, open_for_practice, random()
    limit 1`.execute(context.db);
  const [replacement] = rows;
  if (!replacement) {
    const message = 'The bank has no other question of this type in the chapters of this paper.';
    throw new ConflictError(NO_REPLACEMENT_CODE, message);
  }
  return replacement;
}
