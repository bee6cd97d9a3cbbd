import type { WithGlyphs } from '@ankpath/core/contract/richText';
import type { Remedy, RemedyInput } from '@ankpath/core/contract/syllabus';
import type { ServerContext } from '../context';
import { NotFoundError } from '../http/errors';
import { attachGlyphs } from '../typesetting/glyphs';
import { typesetText } from '../typesetting/typesetText';

export async function getRemedy(
  { db }: ServerContext,
  topicId: string,
): Promise<WithGlyphs<Remedy>> {
  const remedy = await db
    .selectFrom('topics')
    .select(['remedy', 'remedyDocument as document'])
    .where('id', '=', topicId)
    .executeTakeFirstOrThrow(() => new NotFoundError('topic'));
  return attachGlyphs(db, remedy);
}

export async function updateRemedy(
  context: ServerContext,
  topicId: string,
  { remedy }: RemedyInput,
): Promise<WithGlyphs<Remedy>> {
  const document = await typesetText(context, remedy, 'remedy');
  await context.db
    .updateTable('topics')
    .set({ remedy, remedyDocument: JSON.stringify(document) })
    .where('id', '=', topicId)
    .execute();
  return getRemedy(context, topicId);
}
