import type { PaperSelection } from '@ankpath/core/contract/papers';
import type { QuestionMode } from '@ankpath/core/contract/questions';
import type { Actor } from '@ankpath/core/rules/access';
import type { Candidate } from '@ankpath/core/rules/paperFill';
import { sql, type RawBuilder } from 'kysely';
import type { ServerContext } from '../context';
import { isQuestionReadableBy } from '../questions/visibility';
import { isTestUnreleased } from '../tests/audience';

export interface CandidateRow extends Candidate {
  mode: QuestionMode;
  needsEdit: boolean;
}

/**
 * A subquery of the questions that `actor` may read. `use_count` leaves out the draft `testId`, and
 * the nationwide papers that are still hidden from `actor`, whose contents it would reveal.
 */
export function selectCandidates(
  actor: Actor,
  testId: string | undefined,
  now: Date,
): RawBuilder<CandidateRow> {
  return sql`(
    select questions.id, chapters.subject_id, topics.chapter_id, questions.type, questions.mode,
      questions.difficulty, questions.open_for_practice, questions.needs_edit,
      coalesce(uses.use_count, 0) as use_count
    from questions
      join topics on topics.id = questions.topic_id
      join chapters on chapters.id = topics.chapter_id
      left join (
        select question_id, count(*) as use_count
        from test_questions join tests on tests.id = test_questions.test_id
        where tests.id is distinct from ${testId ?? null}
          and (${actor.headOffice} or tests.scope = 'college' or tests.author_id = ${actor.id}
            or not ${isTestUnreleased(now)})
        group by question_id
      ) uses on uses.question_id = questions.id
    where ${isQuestionReadableBy(actor, now)}
  )`;
}

/** The questions of `selection` that `actor` may read, in its order. */
export async function getSelectedCandidates(
  { db, clock }: ServerContext,
  actor: Actor,
  { questionIds, testId }: PaperSelection,
): Promise<CandidateRow[]> {
  // "offset 0" keeps the subquery lateral, so that uses are counted for these questions only.
  const { rows } = await sql<CandidateRow>`
    select candidate.*
    from unnest(${questionIds}::uuid[]) with ordinality as selected (id, position), lateral (
      select * from ${selectCandidates(actor, testId, clock.now())} candidates
      where candidates.id = selected.id offset 0
    ) candidate
    order by selected.position`.execute(db);
  return rows;
}
