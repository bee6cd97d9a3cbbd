import { libraryRoutes } from '@ankpath/core/contract/library';
import { test } from '@ankpath/dev/testing/fixtures';
import { buildNoteInput } from '@ankpath/dev/testing/library';
import { expect } from 'vitest';
import { loadStarter } from './loadStarter';
import { readStarterChapters } from './readContent';

async function loadAndListChapter(server, user, name) {
  await loadStarter(server.context, { chapterNames: [name] });
  const { subjects } = await user.call(libraryRoutes.getLibrary);
  const { id } = subjects
    .flatMap(subject => subject.chapters)
    .find(chapter => chapter.name === name);
  const formulas = await user.call(libraryRoutes.listFormulas, { input: { chapterId: id } });
  const notes = await user.call(libraryRoutes.listMaterials, { params: { id } });
  return { formulas: formulas.items, notes: notes.items };
}

test('concurrent loaders add each formula and note once, marked model-written', async ({
  server,
  college,
}) => {
  const chapter = (await readStarterChapters()).find(({ name }) => name === 'Evolution');
  const [{ formulas, notes }] = await Promise.all(
    [1, 2].map(() => loadAndListChapter(server, college.student, chapter.name)),
  );
  expect(formulas).toMatchObject(
    chapter.formulas.map(({ name }) => ({ name, modelWritten: true })),
  );
  expect(notes).toMatchObject([{ kind: 'note', modelWritten: true }]);
});

test('loading again keeps what staff changed', async ({ server, college: { admin } }) => {
  const { formulas, notes } = await loadAndListChapter(server, admin, 'Ecosystem');
  await admin.call(libraryRoutes.updateFormula, {
    params: { id: formulas[0].id },
    input: { ...formulas[0], name: 'Edited' },
  });
  await admin.call(libraryRoutes.updateNote, {
    params: { id: notes[0].id },
    input: buildNoteInput(notes[0].chapterId, { title: 'Edited' }),
  });

  const reloaded = await loadAndListChapter(server, admin, 'Ecosystem');

  expect(reloaded.formulas).toMatchObject([
    { name: 'Edited', modelWritten: false },
    ...formulas.slice(1),
  ]);
  expect(reloaded.notes).toMatchObject([{ title: 'Edited', modelWritten: false }]);
});

test('loading again does not restore what staff removed', async ({
  server,
  college: { admin },
}) => {
  const { formulas, notes } = await loadAndListChapter(server, admin, 'Plant Kingdom');
  await admin.call(libraryRoutes.deleteFormula, { params: { id: formulas[0].id } });
  await admin.call(libraryRoutes.deleteMaterial, { params: { id: notes[0].id } });

  expect(await loadAndListChapter(server, admin, 'Plant Kingdom')).toEqual({
    formulas: formulas.slice(1),
    notes: [],
  });
});
