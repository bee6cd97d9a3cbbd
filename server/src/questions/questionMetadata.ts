import type { QuestionMetadata } from '@ankpath/core/contract/questions';
import type { Actor } from '@ankpath/core/rules/access';
import { anyUuid } from '../database/arrays';
import type { Database } from '../database/connection';
import { canEditQuestion } from './visibility';

/** Returns the questions in the order of `ids`. It makes no access check. */
export async function getQuestionMetadata(
  db: Database,
  actor: Actor,
  ids: string[],
): Promise<QuestionMetadata[]> {
  const rows = await db
    .selectFrom('questions')
    .innerJoin('topics', 'topics.id', 'questions.topicId')
    .innerJoin('chapters', 'chapters.id', 'topics.chapterId')
    .innerJoin('subjects', 'subjects.id', 'chapters.subjectId')
    .select([
      'questions.id',
      'type',
      'topicId',
      'topics.name as topicName',
      'chapterId',
      'chapters.name as chapterName',
      'subjectId',
      'subjects.name as subjectName',
      'difficulty',
      'mode',
      'authorId',
      'campusId',
      'openForPractice',
      'needsEdit',
      'hasSolution',
      'createdAt',
      'editedAt',
    ])
    .where('questions.id', '=', anyUuid(ids))
    .orderBy(eb => eb.fn('array_position', [eb.val(ids), 'questions.id']))
    .execute();
  return rows.map(({ campusId, editedAt, createdAt, ...row }) => ({
    ...row,
    modelWritten: row.authorId === null && editedAt === null,
    canEdit: canEditQuestion(actor, { authorId: row.authorId, campusId }),
    createdAt: createdAt.toISOString(),
  }));
}
