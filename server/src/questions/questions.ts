import type { Question, QuestionInput } from '@ankpath/core/contract/questions';
import type { WithGlyphs } from '@ankpath/core/contract/richText';
import type { Actor } from '@ankpath/core/rules/access';
import type { ServerContext } from '../context';
import { ForbiddenError, NotFoundError } from '../http/errors';
import { attachGlyphs } from '../typesetting/glyphs';
import { prepareQuestion } from './prepareQuestion';
import { getQuestionMetadata } from './questionMetadata';
import { insertQuestions, replaceQuestion } from './storeQuestions';
import { isQuestionReadableBy } from './visibility';

export async function getQuestion(
  { db, clock }: ServerContext,
  actor: Actor,
  questionId: string,
): Promise<WithGlyphs<Question>> {
  const [metadata] = await getQuestionMetadata(db, actor, [questionId]);
  const content = await db
    .selectFrom('questions')
    .innerJoin('questionContents', 'questionContents.questionId', 'questions.id')
    .selectAll('questionContents')
    .where('questions.id', '=', questionId)
    .where(isQuestionReadableBy(actor, clock.now()))
    .executeTakeFirst();
  if (!metadata || !content) {
    throw new NotFoundError('question');
  }
  const { stem, options, solution, answer } = content;
  const documents = {
    stem: content.stemDocument,
    options: content.optionDocuments,
    solution: content.solutionDocument,
  };
  return attachGlyphs(db, { ...metadata, stem, options, solution, answer, documents });
}

export async function createQuestion(
  context: ServerContext,
  actor: Actor,
  input: QuestionInput,
): Promise<WithGlyphs<Question>> {
  const question = await prepareQuestion(context, input);
  const authorship = {
    authorId: actor.id,
    campusId: actor.campusId,
    createdAt: context.clock.now(),
  };
  const [questionId = ''] = await context.db
    .transaction()
    .execute(transaction => insertQuestions(transaction, authorship, [question]));
  return getQuestion(context, actor, questionId);
}

export async function updateQuestion(
  context: ServerContext,
  actor: Actor,
  questionId: string,
  input: QuestionInput,
): Promise<WithGlyphs<Question>> {
  const { canEdit } = await getQuestion(context, actor, questionId);
  if (!canEdit) {
    throw new ForbiddenError('Only its author, or an admin over them, can change this question.');
  }
  const question = await prepareQuestion(context, input);
  await context.db
    .transaction()
    .execute(transaction =>
      replaceQuestion(transaction, questionId, question, context.clock.now()),
    );
  return getQuestion(context, actor, questionId);
}
