import {
  libraryRoutes,
  type Formula,
  type FormulaInput,
  type Material,
  type NoteInput,
} from '@ankpath/core/contract/library';
import { createChapter } from '@ankpath/server/syllabus/editSyllabus';
import { generatePdf } from '../pdf';
import { generateSuffix, type TestUser } from './accounts';
import { createTestSyllabus } from './questions';
import type { TestServer } from './testServer';

/** A new physics chapter with no topics, formulas or material. */
export async function createEmptyChapter(
  server: TestServer,
): Promise<{ id: string; name: string }> {
  const { physics } = await createTestSyllabus(server);
  return createChapter(server.context, {
    subjectId: physics.id,
    name: `Circuits ${generateSuffix()}`,
    classLevel: 11,
    streams: ['JEE'],
  });
}

export function buildFormulaInput(
  chapterId: string,
  fields: Partial<FormulaInput> = {},
): FormulaInput {
  return {
    chapterId,
    name: "Ohm's law",
    expression: '$$V = IR$$',
    note: 'Holds at constant temperature.',
    ...fields,
  };
}

export function createTestFormula(
  author: TestUser,
  chapterId: string,
  fields?: Partial<FormulaInput>,
): Promise<Formula> {
  return author.call(libraryRoutes.createFormula, { input: buildFormulaInput(chapterId, fields) });
}

export function buildNoteInput(chapterId: string, fields: Partial<NoteInput> = {}): NoteInput {
  return {
    chapterId,
    title: 'Series circuits',
    body: 'Resistances add: $R = R_1 + R_2$.',
    ...fields,
  };
}

export function createTestNote(admin: TestUser, chapterId: string): Promise<Material> {
  return admin.call(libraryRoutes.createNote, { input: buildNoteInput(chapterId) });
}

export async function createPdfFile(): Promise<File> {
  const content = await generatePdf([
    { heading: 'Junction rule', lines: ['Charge is conserved.'] },
  ]);
  return new File([content], 'Worked problems.pdf', { type: 'application/pdf' });
}

export async function uploadTestPdf(
  admin: TestUser,
  chapterId: string,
  file?: File,
): Promise<Material> {
  return admin.call(libraryRoutes.uploadPdf, {
    input: { chapterId, title: 'Worked problems' },
    file: file ?? (await createPdfFile()),
  });
}
