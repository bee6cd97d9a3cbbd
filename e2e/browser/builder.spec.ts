import { testRoutes } from '@ankpath/core/contract/tests';
import { createTestQuestions, createTestSyllabus } from '@ankpath/dev/testing/questions';
import { createPracticeTopic } from '@ankpath/dev/testing/practice';
import { createDraftPaper, publishTestPaper } from '@ankpath/dev/testing/tests';
import {
  checkOption,
  chooseOption,
  expect,
  expectAccessible,
  getVisibleText,
  openApp,
  openTab,
  test,
} from './support';
import { pickQuestions, publishDraft } from './support/builder';
import { getButton, getOption } from './support/player';

async function openDraftQuestions(page, teacher) {
  await openApp(page, teacher);
  await getButton(page, 'Edit draft').click();
  await page.getByRole('tab', { name: 'Questions' }).click();
}

async function saveDraft(page, teacher, { id }) {
  await getButton(page, 'Save draft').click();
  await expect(page.getByText('Draft saved.')).toBeVisible();
  return teacher.call(testRoutes.getTest, { params: { id } });
}

/** A new physics chapter, so that other tests' questions are no candidates for it. */
async function createChapterQuestions(server, teacher, questionCount) {
  const { chapterId, topicId } = await createPracticeTopic(server, teacher, 0);
  const questions = await createTestQuestions(server, teacher, questionCount, { topicId });
  const { name } = await server.context.db
    .selectFrom('chapters')
    .select('name')
    .where('id', '=', chapterId)
    .executeTakeFirstOrThrow();
  return { chapterName: name, questionIds: questions.map(question => question.id) };
}

test('acceptance 2: a published test appears in its batch’s College tab', async ({
  page,
  browser,
  server,
  college,
}) => {
  const questions = await createTestQuestions(server, college.teacher, 3);
  await openApp(page, college.teacher);
  await getButton(page, 'New test').click();
  await page.getByLabel('Title').fill('Rotation quiz');
  await checkOption(page, 'Batches', college.batch.name);
  await expectAccessible(page);
  await pickQuestions(page, questions);
  await expect(page.getByRole('group', { name: 'Physics Q3' })).toBeVisible();
  await expectAccessible(page);
  await publishDraft(page);
  await expect(page.getByRole('group', { name: 'Rotation quiz' })).toContainText('Scheduled');
  await expectAccessible(page);

  const studentPage = await browser.newPage();
  await openApp(studentPage, college.student);
  await openTab(studentPage, 'Tests');
  await expect(studentPage.getByRole('tab', { name: 'College', selected: true })).toBeVisible();
  await expect(studentPage.getByRole('group', { name: 'Rotation quiz' })).toContainText(
    '60 min · 3 questions · +4 / −1',
  );
  await studentPage.close();
});

test('an unsaved test survives a reload', async ({ page, server, college }) => {
  const questions = await createTestQuestions(server, college.teacher, 1);
  await openApp(page, college.teacher);
  await getButton(page, 'New test').click();
  await page.getByLabel('Title').fill('Half written');
  await pickQuestions(page, questions);
  await expect(page.getByRole('group', { name: 'Physics Q1' })).toBeVisible();
  await page.reload();
  await expect(page.getByLabel('Title')).toHaveValue('Half written');
  await expect(getVisibleText(page, '1 question · 4 marks')).toBeVisible();
});

test('a test without questions cannot be published', async ({ page, college }) => {
  await openApp(page, college.teacher);
  await getButton(page, 'New test').click();
  await page.getByLabel('Title').fill('Empty');
  await getButton(page, 'Publish').click();
  await expect(getVisibleText(page, 'Add at least one question.')).toBeVisible();
});

test('publishing counts the questions without a solution', async ({ page, server, college }) => {
  await createDraftPaper(server, college, { questions: [{}, { solution: '' }, { solution: '' }] });
  await openDraftQuestions(page, college.teacher);
  await getButton(page, 'Publish').click();
  await expect(page.getByRole('dialog')).toContainText('2 questions have no solution.');
});

test('moved, swapped and removed questions are saved', async ({ page, server, college }) => {
  const { teacher } = college;
  const [spareId, ...questionIds] = (await createChapterQuestions(server, teacher, 4)).questionIds;
  const draft = await createDraftPaper(server, college, { questionIds });
  await openDraftQuestions(page, teacher);
  const getRow = number => page.getByRole('group', { name: `Physics Q${number}` });
  await getButton(getRow(1), 'Swap').click();
  await expect(getButton(getRow(1), 'Swap')).toBeEnabled();
  await getButton(getRow(2), 'Move up').click();
  await getButton(getRow(3), 'Remove').click();
  expect((await saveDraft(page, teacher, draft)).questionIds).toEqual([questionIds[1], spareId]);
});

test('a section can be put first', async ({ page, server, college }) => {
  const { chemistry } = await createTestSyllabus(server);
  const questions = [{}, { topicId: chemistry.chapters[0].topics[0].id }];
  const draft = await createDraftPaper(server, college, { questions });
  await openDraftQuestions(page, college.teacher);
  await getButton(page, 'Put Chemistry first').click();
  const { questionIds } = await saveDraft(page, college.teacher, draft);
  expect(questionIds).toEqual(draft.questionIds.toReversed());
});

test('a pattern says what the bank lacks', async ({ page, server, college }) => {
  const { teacher } = college;
  const { chapterName } = await createChapterQuestions(server, teacher, 12);
  const draft = await createDraftPaper(server, college, { questionIds: [], wrongMarks: 0 });
  await openDraftQuestions(page, teacher);
  await getButton(page, 'Fill a paper').click();
  await checkOption(page, 'Physics chapters', chapterName);
  await expectAccessible(page);
  await getButton(page, 'Fill from the bank').click();
  await expect(
    getVisibleText(page, 'Physics · One correct: only 12 of 20. The bank lacks 8 medium, 6 hard.'),
  ).toBeVisible();
  expect(await saveDraft(page, teacher, draft)).toMatchObject({ durationMin: 180, wrongMarks: -1 });
});

test('a custom fill adds the number asked for', async ({ page, server, college }) => {
  await createTestQuestions(server, college.teacher, 3);
  await createDraftPaper(server, college, { questionIds: [] });
  await openDraftQuestions(page, college.teacher);
  await getButton(page, 'Fill a paper').click();
  await page.getByRole('radio', { name: 'Custom' }).click();
  await chooseOption(page, 'Subject', 'Physics');
  await page.getByLabel('One correct').fill('2');
  await getButton(page, 'Fill from the bank').click();
  await expect(getVisibleText(page, '2 questions · 8 marks')).toBeVisible();
});

test('the preview hides the key until asked', async ({ page, server, college }) => {
  await createDraftPaper(server, college);
  await openDraftQuestions(page, college.teacher);
  await getButton(page, 'Preview as a student').click();
  await expect(getOption(page, 'A')).not.toContainText('Correct');
  await expectAccessible(page);
  await getButton(page, 'Show key').click();
  await expect(getOption(page, 'A')).toContainText('Correct');
});

test('a copy is a draft that can be deleted on its own', async ({ page, server, college }) => {
  await publishTestPaper(server, college, { title: 'Optics quiz', wrongMarks: -0.25 });
  await openApp(page, college.teacher);
  await page.getByRole('searchbox').fill('Optics quiz');
  const cards = page.getByRole('group', { name: 'Optics quiz' });
  await getButton(cards, 'More actions').click();
  await getButton(page, 'Copy into a new draft').click();
  await expect(page.getByLabel('Marks deducted')).toHaveValue('0.25');
  await page.goBack();
  await getButton(cards.filter({ hasText: 'Draft' }), 'More actions').click();
  await getButton(page, 'Delete').click();
  await getButton(page, 'Delete test').click();
  await expect(cards).toHaveText([/Open/]);
});
