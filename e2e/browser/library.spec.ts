import { PassThrough } from 'node:stream';
import { libraryRoutes } from '@ankpath/core/contract/library';
import {
  createEmptyChapter,
  createPdfFile,
  createTestFormula,
  createTestNote,
  uploadTestPdf,
} from '@ankpath/dev/testing/library';
import {
  clickButton,
  confirmDialog,
  expect,
  expectAccessible,
  getVisibleText,
  openApp,
  openTab,
  test,
  waitForOfflineSupport,
} from './support';

const getRow = (page, name) => page.getByRole('button', { name: new RegExp(`^${name}`) });

async function openChapterMaterial(page, user, chapter) {
  await openApp(page, user, 'ChapterMaterial', { chapterId: chapter.id });
}

async function uploadFile(page, buffer) {
  await clickButton(page, 'Upload PDF');
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'File: ' }).click();
  await (await fileChooser).setFiles({ name: 'Handout.pdf', mimeType: 'application/pdf', buffer });
  await expect(page.getByLabel('Title')).toHaveValue('Handout');
  await clickButton(page, 'Upload');
}

test('a student searches the formula sheet', async ({ page, server, college }) => {
  const chapter = await createEmptyChapter(server);
  await createTestFormula(college.teacher, chapter.id);
  await createTestFormula(college.teacher, chapter.id, { name: 'Power', note: '' });
  await openApp(page, college.student);
  await openTab(page, 'Study');
  await getRow(page, 'Formula sheet').click();
  await page.getByRole('searchbox').fill(`${chapter.name} temperature`);
  await expect(page.getByRole('img', { name: 'V equals I R' })).toBeVisible();
  await expect(page.getByRole('group', { name: 'Power' })).toBeHidden();
  await expect(page.getByRole('searchbox')).toBeFocused();
  await expectAccessible(page);
});

test('a teacher adds a formula', async ({ page, server, college }) => {
  await createEmptyChapter(server);
  await openApp(page, college.teacher);
  await openTab(page, 'Formulas');
  await page.getByRole('button', { name: 'Class 11' }).first().click();
  await clickButton(page, 'Add formula');
  await page.getByRole('textbox', { name: 'Name' }).fill('Half mass');
  await page.getByRole('textbox', { name: 'Formula' }).fill('$$\\frac{m}$$');
  await expect(getVisibleText(page, /The formula .+ cannot be drawn/)).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('textbox', { name: 'Formula' }).fill('$$\\frac{m}{2}$$');
  await clickButton(page, 'Save');
  await expect(page.getByRole('group', { name: 'Half mass' })).toBeVisible();
});

test('an admin edits a formula from the Material tab', async ({ page, server, college }) => {
  const chapter = await createEmptyChapter(server);
  await createTestFormula(college.teacher, chapter.id);
  await openApp(page, college.admin);
  await openTab(page, 'Material');
  await expect(page.getByRole('tab', { name: 'Physics' }).first()).toBeVisible();
  await expectAccessible(page);
  await clickButton(page, 'Formulas');
  await page.getByRole('searchbox').fill(chapter.name);
  await clickButton(page, "Edit Ohm's law");
  await page.getByRole('textbox', { name: 'Name' }).fill('Resistance');
  await clickButton(page, 'Save');
  await expect(page.getByRole('group', { name: 'Resistance' })).toBeVisible();
});

test('an admin uploads a PDF and removes it', async ({ page, server, college }) => {
  await openChapterMaterial(page, college.admin, await createEmptyChapter(server));
  await uploadFile(page, Buffer.from(await (await createPdfFile()).arrayBuffer()));
  await expect(getRow(page, 'Handout')).toBeVisible();
  await expectAccessible(page);
  await clickButton(page, 'Remove Handout');
  await confirmDialog(page, 'Remove');
  await expect(getVisibleText(page, 'Nothing in this chapter yet')).toBeVisible();
});

test('a file that is not a PDF is refused', async ({ page, server, college }) => {
  await openChapterMaterial(page, college.admin, await createEmptyChapter(server));
  await uploadFile(page, Buffer.from('Plain text'));
  await expect(getVisibleText(page, 'This file is not a PDF')).toBeVisible();
  await expectAccessible(page);
});

test('an admin writes a note', async ({ page, server, college }) => {
  await openChapterMaterial(page, college.admin, await createEmptyChapter(server));
  await clickButton(page, 'Write note');
  await page.getByLabel('Title').fill('Cells');
  await page.getByRole('textbox', { name: 'Note' }).fill('Terminal voltage is $E - Ir$.');
  await expect(page.getByRole('group', { name: 'Preview' })).toContainText('Terminal');
  await expectAccessible(page);
  await clickButton(page, 'Save');
  await getRow(page, 'Cells').click();
  await expect(getVisibleText(page, 'Terminal')).toBeVisible();
});

test('an interrupted download is not taken for a whole one', async ({ page, server, college }) => {
  const chapter = await createEmptyChapter(server);
  const pdf = await uploadTestPdf(college.admin, chapter.id);
  await openChapterMaterial(page, college.student, chapter);
  const { files } = server.context;
  const partialContent = new PassThrough();
  partialContent.write(Buffer.alloc(Math.floor(pdf.sizeBytes / 2)));
  server.context.files = { ...files, readFile: async () => partialContent };
  try {
    await getRow(page, pdf.title).click();
    await expect(page.getByRole('progressbar')).toHaveAttribute('aria-valuenow', '50');
  } finally {
    server.context.files = files;
    partialContent.destroy();
  }

  await expect(getVisibleText(page, 'This is not saved on your device yet')).toBeVisible();
  await clickButton(page, 'Retry');
  await expect(getVisibleText(page, 'Junction rule')).toBeVisible();
});

test('the saved copy of a removed note is deleted', async ({ page, server, college }) => {
  const countCachedFiles = () =>
    page.evaluate(async () => (await (await caches.open('ankpath-files')).keys()).length);
  const chapter = await createEmptyChapter(server);
  const note = await createTestNote(college.admin, chapter.id);
  await openChapterMaterial(page, college.student, chapter);
  await getRow(page, note.title).click();
  await expect.poll(countCachedFiles).toBe(1);
  await college.admin.call(libraryRoutes.deleteMaterial, { params: { id: note.id } });
  await clickButton(page, 'Back');
  await expect.poll(countCachedFiles).toBe(0);
});

test.describe('offline, after a restart', () => {
  test.use({ serviceWorkers: 'allow' });

  test('the tree, an opened note and an opened PDF can be read', async ({
    page,
    context,
    server,
    college,
  }) => {
    await createEmptyChapter(server);
    const [chapter] = (await college.student.call(libraryRoutes.getLibrary)).subjects[0].chapters;
    const items = [
      { ...(await createTestNote(college.admin, chapter.id)), text: 'Resistances' },
      { ...(await uploadTestPdf(college.admin, chapter.id)), text: 'Junction rule' },
    ];
    async function readAllItems() {
      await openTab(page, 'Study');
      await getRow(page, 'Study material').click();
      await getRow(page, `${chapter.name} Class`).click();
      for (const { title, text } of items) {
        await getRow(page, title).click();
        await expect(getVisibleText(page, text)).toBeVisible();
        await expectAccessible(page);
        await clickButton(page, 'Back');
        await expect(getRow(page, title)).toContainText('Saved');
      }
    }
    await openApp(page, college.student);
    await readAllItems();
    await waitForOfflineSupport(page);

    await context.setOffline(true);
    await page.goto('/app/');

    await readAllItems();
  });
});
