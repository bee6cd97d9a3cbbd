import type { FillInput, FillReply } from '@ankpath/core/contract/papers';
import { MAX_QUESTION_COUNT } from '@ankpath/core/contract/tests';
import type { Actor } from '@ankpath/core/rules/access';
import { selectPaperQuestions, type Candidate } from '@ankpath/core/rules/paperFill';
import { sql } from 'kysely';
import type { ServerContext } from '../context';
import { InvalidInputError } from '../http/errors';
import { getSelectedCandidates, selectCandidates } from './candidates';

/**
 * Per quota and difficulty, as many questions as the quota could use: the least used, taken from
 * each chapter in turn. So the result is small whatever the size of the bank. Its order is random.
 */
async function getBestCandidates(
  { db, clock }: ServerContext,
  actor: Actor,
  input: FillInput,
): Promise<Candidate[]> {
  // Drawing from each pool of equivalent questions is faster than ranking the whole bank.
  const { rows } = await sql<Candidate>`
    with pools as (
      select subject_id, chapter_id, candidates.type, difficulty, use_count,
        max(quota.count) as quota_count,
        array_agg(id) as ids, array_agg(open_for_practice) as open_flags
      from ${selectCandidates(actor, input.testId, clock.now())} candidates
        join json_to_recordset(${JSON.stringify(input.quotas)})
          as quota ("subjectId" uuid, type text, count integer)
          on quota."subjectId" = candidates.subject_id and quota.type = candidates.type
      where not needs_edit and quota.count > 0
        and chapter_id = any(${input.chapterIds}::uuid[])
        and mode = any(${input.modes}::text[])
        and id <> all(${input.questionIds}::uuid[])
      group by chapter_id, difficulty, use_count, candidates.type, subject_id
    ), drawn as (
      select subject_id, chapter_id, type, difficulty, use_count, quota_count, question.*
      from pools, lateral (
        select *, row_number() over () as position_in_chapter from (
          select * from unnest(ids, open_flags) as member (id, open_for_practice)
          order by open_for_practice, random() limit quota_count
        ) best
      ) question
    ), numbered as (
      select *, row_number() over (
        partition by subject_id, difficulty, type
        order by use_count, position_in_chapter, open_for_practice, random()
      ) as position
      from drawn
    )
    select * from numbered where position <= quota_count order by random()`.execute(db);
  return rows;
}

function assertPaperSize(questionCount: number): void {
  if (questionCount > MAX_QUESTION_COUNT) {
    throw new InvalidInputError(`A test can have at most ${MAX_QUESTION_COUNT} questions.`);
  }
}

export async function fillPaper(
  context: ServerContext,
  actor: Actor,
  input: FillInput,
): Promise<FillReply> {
  assertPaperSize(input.quotas.reduce((total, quota) => total + quota.count, 0));
  const selected = await getSelectedCandidates(context, actor, input);
  const candidates = await getBestCandidates(context, actor, input);
  const reply = selectPaperQuestions(input.quotas, input.difficultyMix, selected, candidates);
  assertPaperSize(input.questionIds.length + reply.addedQuestionIds.length);
  return reply;
}
