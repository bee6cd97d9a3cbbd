import type { ChallengedQuestion } from '@ankpath/core/contract/challenges';
import type { RichDocument } from '@ankpath/core/contract/richText';
import { createExcerpt } from '@ankpath/core/rules/richText';
import { sql } from 'kysely';

const EXCERPT_LENGTH = 140;

interface ChallengedQuestionRow extends Omit<ChallengedQuestion, 'excerpt'> {
  stem: RichDocument;
}

const IS_FROZEN_COPY = sql`
  paper_questions.test_id = challenge_groups.test_id
  and paper_questions.question_id = challenge_groups.question_id`;

/** The columns of a query on `challengeGroups` that `toChallengedQuestion` needs. */
export const CHALLENGED_QUESTION_COLUMNS = [
  'challengeGroups.questionId',
  'challengeGroups.status',
  'challengeGroups.decisionReason',
  sql<RichDocument>`coalesce(
    (select stem_document from paper_questions where ${IS_FROZEN_COPY}),
    (select stem_document from question_contents where question_id = challenge_groups.question_id)
  )`.as('stem'),
  sql<ChallengedQuestion['test']>`(
    select json_build_object(
      'id', tests.id, 'title', title, 'sections', sections, 'questionIndex', question_index
    )
    from paper_questions join tests on tests.id = paper_questions.test_id
    where ${IS_FROZEN_COPY}
  )`.as('test'),
] as const;

export function toChallengedQuestion(row: ChallengedQuestionRow): ChallengedQuestion {
  const { questionId, test, status, decisionReason } = row;
  const excerpt = createExcerpt(row.stem, EXCERPT_LENGTH);
  return { questionId, excerpt, test, status, decisionReason };
}
