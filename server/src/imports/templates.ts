import type { Actor } from '@ankpath/core/rules/access';
import { listBatches } from '../accounts/batches';
import type { ServerContext } from '../context';
import { getSyllabus } from '../syllabus/syllabus';
import { QUESTION_COLUMNS } from './questionRows';
import type { Column } from './spreadsheets/sheet';
import { writeWorkbook, type OutputSheet } from './spreadsheets/writeWorkbook';
import { USER_COLUMNS } from './userRows';

/** The examples are on a sheet of their own, so that nobody imports them by accident. */
function writeTemplate(
  name: string,
  allColumns: Column[],
  referenceSheet: OutputSheet,
): Promise<Buffer> {
  const columns = allColumns.filter(column => column.description);
  return writeWorkbook([
    { name, header: columns.map(column => column.title), rows: [] },
    {
      name: 'Guide',
      header: ['Column', 'What to type', 'Example'],
      rows: columns.map(({ title, description = '', example = '' }) => [
        title,
        description,
        example,
      ]),
    },
    referenceSheet,
  ]);
}

export async function createUserTemplate(context: ServerContext, actor: Actor): Promise<Buffer> {
  const batches = await listBatches(context, actor);
  return writeTemplate('People', USER_COLUMNS, {
    name: 'Batches',
    header: ['Existing campus', 'Existing batch'],
    rows: batches.items.map(batch => [batch.campusName, batch.name]),
  });
}

export async function createQuestionTemplate(
  context: ServerContext,
  actor: Actor,
): Promise<Buffer> {
  const { subjects } = await getSyllabus(context, actor);
  return writeTemplate('Questions', QUESTION_COLUMNS, {
    name: 'Syllabus',
    header: ['Existing subject', 'Existing chapter', 'Existing topic'],
    rows: subjects.flatMap(subject =>
      subject.chapters.flatMap(chapter =>
        chapter.topics.map(topic => [subject.name, chapter.name, topic.name]),
      ),
    ),
  });
}
