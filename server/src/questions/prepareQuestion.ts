import { createHash } from 'node:crypto';
import {
  questionSchema,
  type QuestionDocuments,
  type QuestionInput,
  type QuestionPreview,
  type QuestionSource,
} from '@ankpath/core/contract/questions';
import type { RichDocument } from '@ankpath/core/contract/richText';
import type { ServerContext } from '../context';
import { InvalidInputError } from '../http/errors';
import { validateInput } from '../http/validation';
import { typesetWithProblems } from '../typesetting/typesetText';

/** A valid, typeset question that is ready to store. */
export interface PreparedQuestion extends QuestionInput {
  documents: QuestionDocuments;
  starterKey?: string;
}

/** Equal for questions that differ only in white space. Letter case matters in TeX and genetics. */
export function computeFingerprint({
  type,
  stem,
  options,
}: Pick<QuestionInput, 'type' | 'stem' | 'options'>): string {
  const parts = [type, stem, ...options].map(text => text.normalize().trim().replace(/\s+/g, ' '));
  return createHash('sha256').update(JSON.stringify(parts)).digest('base64url');
}

export async function typesetQuestion(
  context: ServerContext,
  source: QuestionSource,
): Promise<QuestionPreview> {
  const problems: QuestionPreview['problems'] = [];

  async function typesetField(field: string, text: string): Promise<RichDocument> {
    const result = await typesetWithProblems(context, text);
    // Later faults in a field are often consequences of the first.
    problems.push(...result.problems.slice(0, 1).map(message => ({ field, message })));
    return result.document;
  }

  const stem = await typesetField('stem', source.stem);
  const options: RichDocument[] = [];
  for (const [index, option] of source.options.entries()) {
    options.push(await typesetField(`options.${index}`, option));
  }
  const solution = await typesetField('solution', source.solution);
  return { documents: { stem, options, solution }, problems };
}

/** Validates and typesets a question without storing it. Throws InvalidInputError. */
export async function prepareQuestion(
  context: ServerContext,
  rawInput: unknown,
): Promise<PreparedQuestion> {
  const input = validateInput(questionSchema, rawInput);
  await context.db
    .selectFrom('topics')
    .select('id')
    .where('id', '=', input.topicId)
    .executeTakeFirstOrThrow(() => new InvalidInputError('This topic was not found.', 'topicId'));
  const { documents, problems } = await typesetQuestion(context, input);
  if (problems[0]) {
    throw new InvalidInputError(problems[0].message, problems[0].field);
  }
  return { ...input, documents };
}
