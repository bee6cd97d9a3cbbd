import { readdir } from 'node:fs/promises';
import { request } from 'node:http';
import {
  libraryRoutes,
  MAX_MATERIALS_PER_CHAPTER,
  MAX_PDF_BYTES,
} from '@ankpath/core/contract/library';
import { collectGlyphIds } from '@ankpath/core/rules/richText';
import { test as baseTest } from '@ankpath/dev/testing/fixtures';
import {
  buildNoteInput,
  createEmptyChapter,
  createPdfFile,
  createTestNote,
  uploadTestPdf,
} from '@ankpath/dev/testing/library';
import { expect } from 'vitest';

const POLL_OPTIONS = { timeout: 60_000 };

const test = baseTest.extend({
  chapterId: async ({ server }, use) => use((await createEmptyChapter(server)).id),
});

const downloadFile = (user, { id }) =>
  user.sendRequest(libraryRoutes.getMaterialFile, { params: { id } });
const listMaterials = async (user, id) =>
  (await user.call(libraryRoutes.listMaterials, { params: { id } })).items;
const listStoredFiles = server => readdir(server.filesDirectory);

test('a chapter lists its notes and PDFs in the order added', async ({ college, chapterId }) => {
  const note = await createTestNote(college.admin, chapterId);
  const pdf = await uploadTestPdf(college.admin, chapterId);
  expect(await listMaterials(college.student, chapterId)).toEqual([note, pdf]);
});

test('a PDF downloads byte for byte, with its length', async ({ college, chapterId }) => {
  const file = await createPdfFile();
  const response = await downloadFile(
    college.student,
    await uploadTestPdf(college.admin, chapterId, file),
  );
  expect(response.headers.get('content-length')).toBe(String(file.size));
  expect(Buffer.from(await response.arrayBuffer())).toEqual(Buffer.from(await file.arrayBuffer()));
});

test("a note's file holds every glyph that it draws", async ({ college, chapterId }) => {
  const response = await downloadFile(
    college.student,
    await createTestNote(college.admin, chapterId),
  );
  const { document, glyphs } = await response.json();
  expect(Object.keys(glyphs)).toHaveLength(5);
  expect(Object.keys(glyphs).sort()).toEqual(collectGlyphIds(document).sort());
});

test('editing a note changes its file URL', async ({ college, chapterId }) => {
  const { id, fileUrl } = await createTestNote(college.admin, chapterId);
  const input = buildNoteInput(chapterId, { body: 'Currents are equal.' });
  const updated = await college.admin.call(libraryRoutes.updateNote, { params: { id }, input });
  expect(updated.fileUrl).not.toBe(fileUrl);
});

test.for([
  ['an empty file', () => [], /not a PDF/],
  ['a web page named .pdf', () => ['<html><body>Notes</body></html>'], /not a PDF/],
  ['half a PDF', pdf => [pdf.slice(0, Math.floor(pdf.size / 2))], /incomplete/],
  ['a PDF over the limit', pdf => [pdf, Buffer.alloc(MAX_PDF_BYTES), pdf], /larger than 100 MB/],
])(
  '%s is refused and stores nothing',
  async ([, buildParts, message], { server, college, chapterId }) => {
    const filesBefore = await listStoredFiles(server);
    const file = new File(buildParts(await createPdfFile()), 'notes.pdf', {
      type: 'application/pdf',
    });
    const error = await college.admin.callExpectingError(libraryRoutes.uploadPdf, {
      input: { chapterId, title: 'Notes' },
      file,
    });
    expect(error.message).toMatch(message);
    expect(await listMaterials(college.student, chapterId)).toEqual([]);
    expect(await listStoredFiles(server)).toEqual(filesBefore);
  },
);

test('an interrupted upload leaves no file', async ({ server, college, chapterId }) => {
  const filesBefore = await listStoredFiles(server);
  const upload = request(`${server.url}/materials/pdfs?chapterId=${chapterId}&title=Notes`, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${college.admin.token}`,
      'content-type': 'multipart/form-data; boundary=part',
    },
  });
  const aborted = new Promise(resolve => upload.on('error', resolve));
  upload.write(
    '--part\r\nContent-Disposition: form-data; name="file"; filename="a.pdf"\r\n\r\n%PDF-1.7 %%EOF',
  );
  await expect
    .poll(() => listStoredFiles(server), POLL_OPTIONS)
    .toHaveLength(filesBefore.length + 1);

  upload.destroy();
  await aborted;

  await expect.poll(() => listStoredFiles(server), POLL_OPTIONS).toEqual(filesBefore);
});

test('removing a PDF deletes its record and its file', async ({ server, college, chapterId }) => {
  const filesBefore = await listStoredFiles(server);
  const pdf = await uploadTestPdf(college.admin, chapterId);
  await college.admin.call(libraryRoutes.deleteMaterial, { params: { id: pdf.id } });
  expect((await downloadFile(college.student, pdf)).status).toBe(404);
  expect(await listStoredFiles(server)).toEqual(filesBefore);
});

test('a full chapter refuses more material', async ({ server, college, chapterId }) => {
  const rows = Array(MAX_MATERIALS_PER_CHAPTER).fill({ chapterId, kind: 'note', title: 'Note' });
  await server.context.db.insertInto('materials').values(rows).execute();
  const error = await college.admin.callExpectingError(libraryRoutes.createNote, {
    input: buildNoteInput(chapterId),
  });
  expect(error.code).toBe('chapter_full');
});
