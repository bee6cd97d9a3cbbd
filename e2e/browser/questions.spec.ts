import { questionRoutes } from '@ankpath/core/contract/questions';
import { generateSuffix } from '@ankpath/dev/testing/accounts';
import { createPictureFile } from '@ankpath/dev/testing/figures';
import {
  createTestQuestion,
  createTestQuestions,
  createTestSyllabus,
} from '@ankpath/dev/testing/questions';
import {
  chooseOption,
  clickButton,
  expect,
  expectAccessible,
  getVisibleText,
  openApp,
  openScreen,
  openTab,
  test,
} from './support';

const getField = (page, name) => page.getByRole('textbox', { name, exact: true });

async function openNewQuestion(page, teacher) {
  await openApp(page, teacher, 'QuestionsTab');
  await clickButton(page, 'New question');
}

async function saveAndReadQuestion(page, teacher) {
  await clickButton(page, 'Save');
  await expect(getVisibleText(page, 'Question saved')).toBeVisible();
  const { items } = await teacher.call(questionRoutes.listQuestions, { input: { origin: 'mine' } });
  return teacher.call(questionRoutes.getQuestion, { params: { id: items[0].id } });
}

test.beforeEach(({ server }) => createTestSyllabus(server));

test('a teacher writes a question with a formula and a figure', async ({ page, college }) => {
  await openNewQuestion(page, college.teacher);
  await getField(page, 'Question').fill('Find $x^2$.');
  const fileChooser = page.waitForEvent('filechooser');
  await clickButton(page, 'Add figure: Question');
  const buffer = Buffer.from(await (await createPictureFile()).arrayBuffer());
  await (await fileChooser).setFiles({ name: 'ramp.png', mimeType: 'image/png', buffer });
  await clickButton(page, 'Remove D');
  for (const letter of ['A', 'B', 'C']) {
    await getField(page, `Option ${letter}`).fill(`Value ${letter}`);
  }
  await page.getByRole('radio', { name: 'B', exact: true }).click();
  await chooseOption(page, 'Subject', 'Physics');
  await chooseOption(page, 'Chapter', 'Rotation Class');
  await chooseOption(page, 'Topic', 'Torque');
  await expectAccessible(page);

  await page.getByRole('tab', { name: 'Preview' }).click();
  await expect(page.getByRole('img', { name: 'x squared' })).toBeVisible();
  await clickButton(page, 'Enlarge: Figure');
  await clickButton(page, 'Zoom in');
  await expectAccessible(page);
  await clickButton(page, 'Close');

  expect(await saveAndReadQuestion(page, college.teacher)).toMatchObject({
    options: ['Value A', 'Value B', 'Value C'],
    answer: 1,
    topicName: 'Torque',
  });
  await expect(page.getByRole('button', { name: /Find\s+x squared/ })).toBeVisible();
});

test('a failed save scrolls to the first invalid field', async ({ page, college }) => {
  await openNewQuestion(page, college.teacher);
  for (const letter of ['A', 'B', 'C', 'D']) {
    await getField(page, `Option ${letter}`).fill(`Value ${letter}`);
  }
  await page.getByRole('radio', { name: 'B', exact: true }).click();
  await getField(page, 'Question').fill('Which value is the largest?');
  const subjectField = page.getByRole('button', { name: 'Subject: Choose' });
  await expect(subjectField).not.toBeInViewport();

  await clickButton(page, 'Save');

  await expect(subjectField).toBeInViewport();
});

test('a draft survives a reload until it is discarded', async ({ page, college }) => {
  await openNewQuestion(page, college.teacher);
  await getField(page, 'Option B').fill('Half written');
  await clickButton(page, 'Back');
  await expect(getVisibleText(page, 'Your draft is kept')).toBeVisible();
  await openScreen(page, 'QuestionEditor');
  await expect(getField(page, 'Option B')).toHaveValue('Half written');
  await clickButton(page, 'Discard draft');
  await expect(getField(page, 'Option B')).toHaveValue('');
});

test('broken TeX is quoted beside its field while typing', async ({ page, college }) => {
  await openNewQuestion(page, college.teacher);
  await getField(page, 'Question').fill('Find $\\fraq{1}{2}$.');
  await expect(getVisibleText(page, 'The formula “$\\fraq{1}{2}$” cannot be drawn')).toBeVisible();
});

test('a teacher turns a question into a numeric one', async ({ page, server, college }) => {
  const { id } = await createTestQuestion(server, college.teacher);
  await openApp(page, college.teacher, 'QuestionEditor', { questionId: id });
  await page.getByRole('radio', { name: 'Numerical' }).click();
  await getField(page, 'Correct answer').fill('1.25 to 1.15');
  await clickButton(page, 'Save');
  await expect(getVisibleText(page, 'lower number first')).toBeVisible();

  await getField(page, 'Correct answer').fill('1.15 to 1.25');
  expect(await saveAndReadQuestion(page, college.teacher)).toMatchObject({
    options: [],
    answer: [{ min: '1.15', max: '1.25' }],
  });
});

test("a teacher copies another campus's question", async ({ page, server, college }) => {
  const { id, stem } = await createTestQuestion(server, college.other.teacher, {
    openForPractice: true,
  });
  await openApp(page, college.teacher, 'QuestionEditor', { questionId: id });
  await expect(page.getByRole('radio', { name: 'Option A: First. Correct' })).toBeVisible();
  await expectAccessible(page);
  await clickButton(page, 'Copy to a new question');
  expect(await saveAndReadQuestion(page, college.teacher)).toMatchObject({
    stem,
    openForPractice: false,
  });
});

test('the next question keeps the topic and starts with empty text', async ({
  page,
  server,
  college,
}) => {
  const { id } = await createTestQuestion(server, college.teacher);
  await openApp(page, college.teacher, 'QuestionEditor', { questionId: id, isCopy: true });
  await clickButton(page, 'Add option');
  await getField(page, 'Option E').fill('Fifth');
  await clickButton(page, 'Save and add another');
  await expect(getField(page, 'Question')).toHaveValue('');
  await expect(getField(page, 'Option E')).toBeHidden();
  await expect(page.getByRole('button', { name: 'Topic: Rolling motion' })).toBeAttached();
});

test('a formula wider than the screen shows that it scrolls', async ({ page, server, college }) => {
  const stem = `Short $x$, wide $\\sqrt{${'a+'.repeat(20)}b}$ and $$${'a+'.repeat(20)}b$$`;
  const { id } = await createTestQuestion(server, college.admin, { stem });
  await openApp(page, college.teacher, 'QuestionEditor', { questionId: id });
  await expect(page.getByTestId('scroll-cue')).toHaveCount(2);
});

test('the bank combines a search with a filter', async ({ page, server, college }) => {
  const word = generateSuffix();
  await createTestQuestions(server, college.teacher, [
    { stem: `Numeric ${word}`, type: 'numeric' },
    { stem: `Single ${word}` },
    { type: 'numeric' },
  ]);
  await openApp(page, college.teacher);
  await openTab(page, 'Questions');
  const cards = page.getByRole('button', { name: /Level \d/ });
  await page.getByRole('searchbox').fill(word);
  await expect(cards).toHaveCount(2);
  await clickButton(page, 'Type');
  await page.getByRole('radio', { name: 'Numerical' }).click();
  await expect(cards).toHaveText([new RegExp(`Numeric ${word}`)]);
  await expectAccessible(page);
});

test('an admin adds a chapter, then adds and renames a topic', async ({ page, college }) => {
  const chapterName = `Acoustics ${generateSuffix()}`;
  await openApp(page, college.admin);
  await openTab(page, 'Questions');
  await clickButton(page, 'Syllabus');
  await clickButton(page, 'Add chapter');
  await getField(page, 'Name').fill(chapterName);
  await page.getByRole('button', { name: 'Streams: ' }).click();
  await page.getByRole('checkbox', { name: 'NEET' }).click();
  await clickButton(page, 'Done');
  await clickButton(page, 'Save');
  await expectAccessible(page);

  await page.getByRole('button', { name: chapterName }).click();
  await clickButton(page, 'Add topic');
  await getField(page, 'Name').fill('Baets');
  await clickButton(page, 'Save');
  await clickButton(page, 'Rename');
  await getField(page, 'Name').fill('Beats');
  await clickButton(page, 'Save');
  await expect(page.getByRole('heading', { name: 'Beats' })).toBeVisible();
});

test('a teacher edits a remedy note', async ({ page, server, college }) => {
  const { biology } = await createTestSyllabus(server);
  await openApp(page, college.teacher, 'SyllabusChapter', { chapterId: biology.chapters[0].id });
  const topicCard = page.getByRole('group', { name: 'Linkage' });
  await clickButton(topicCard, 'Edit remedy');
  await getField(page, 'Remedy note').fill('Count the recombinants, then use $p^2$.');
  await expectAccessible(page);
  await clickButton(page, 'Save');
  await expect(topicCard.getByRole('img', { name: 'p squared' })).toBeVisible();
  await expectAccessible(page);
});
