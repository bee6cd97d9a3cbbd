import { syllabusRoutes } from '@ankpath/core/contract/syllabus';
import { publishTopicTest, repeatResult, runPracticeSession } from '@ankpath/dev/testing/practice';
import { loadStarter } from '@ankpath/server/starter/loadStarter';
import {
  clickButton,
  expect,
  expectAccessible,
  openApp,
  openTab,
  test as baseTest,
} from './support';
import {
  expectQuestion,
  getButton,
  openNextQuestion,
  startTest,
  submitTest,
} from './support/player';
import { answerQuestions, enterAnswer, getDangerCards, openDangerAreas } from './support/practice';

const PHYSICS_CHAPTER = 'System of Particles and Rotational Motion';
const BIOLOGY_CHAPTER = 'Principles of Inheritance and Variation';
const FOUNDATION_CHAPTER = 'Light: Reflection and Refraction';
const PHYSICS_TOPIC = 'Rolling motion and moment of inertia';
const BIOLOGY_TOPIC = 'Mendelian inheritance and its extensions';

// A worker fixture of its own gives this file a new database, which the starter syllabus needs.
const test = baseTest.extend<object, { starterBank: void }>({
  starterBank: [
    async ({ server }, use) => {
      const chapterNames = [PHYSICS_CHAPTER, BIOLOGY_CHAPTER, FOUNDATION_CHAPTER];
      await loadStarter(server.context, { chapterNames });
      await use();
    },
    { scope: 'worker', auto: true },
  ],
});

async function findTopic(student, topicName) {
  const { subjects } = await student.call(syllabusRoutes.getSyllabus);
  return subjects
    .flatMap(subject => subject.chapters)
    .flatMap(chapter =>
      chapter.topics.map(({ id, name }) => ({ chapterId: chapter.id, topicId: id, name })),
    )
    .find(topic => topic.name === topicName);
}

const getRatingCard = (page, rating) =>
  page.getByRole('button', { name: `Study rating: ${rating} of 100` });

for (const [stream, topicName] of [
  ['JEE', PHYSICS_TOPIC],
  ['NEET', BIOLOGY_TOPIC],
] as const) {
  test(`a ${stream} student loses marks in a test, clears the topic and gains rating`, async ({
    page,
    server,
    college,
  }) => {
    const student = await college.addStudent({ stream });
    const { topicId } = await findTopic(student, topicName);
    const questions = await server.context.db
      .selectFrom('questions')
      .select('id')
      .where('topicId', '=', topicId)
      .orderBy('sequenceNumber')
      .limit(5)
      .execute();
    const paper = await publishTopicTest(
      server,
      college,
      { questions },
      { solutions: 'afterSubmit' },
    );

    await openApp(page, student);
    await startTest(page, paper.title);
    for (const [index, questionId] of paper.questionIds.entries()) {
      if (index > 0) {
        await openNextQuestion(page);
      }
      await expectQuestion(page, index + 1);
      await enterAnswer(page, server, questionId, index < 2);
    }
    await submitTest(page);
    await expect(getButton(page, 'Review answers')).toBeVisible();
    await clickButton(page, 'Back');
    // 0.5 × 25% of the marks + 0.3 × 2 correct of 5
    await expect(getRatingCard(page, 25)).toBeVisible();

    await openDangerAreas(page);
    await expect(getDangerCards(page).first()).toContainText('7 right in a row would clear it');
    await clickButton(getDangerCards(page).first(), `Practise: ${topicName}`);
    await answerQuestions(page, server, student, repeatResult(true, 7));
    await clickButton(page.getByRole('dialog', { name: 'Topic cleared' }), 'Finish');
    await clickButton(page, 'Done');
    await expect(page.getByRole('group', { name: 'Cleared' })).toContainText(topicName);
    await expect(getDangerCards(page)).toHaveCount(0);

    await clickButton(page, 'Back');
    // 0.5 × 25% of the marks + 0.3 × 9 correct of 12
    await expect(getRatingCard(page, 35)).toBeVisible();
  });
}

test('Practice setup remembers the last choice after a restart', async ({ page, college }) => {
  await openApp(page, college.student);
  await clickButton(page, 'Speed drill');
  await page.getByRole('radio', { name: PHYSICS_CHAPTER }).click();
  await page.getByRole('radio', { name: PHYSICS_TOPIC }).click();
  await expectAccessible(page);
  await clickButton(page, 'Start practice');
  await expect(page.getByRole('timer')).toBeVisible();

  await page.goto('/app/');
  await openTab(page, 'Practice');
  await expect(getButton(page, 'Choose a chapter')).toBeVisible();
  await expectAccessible(page);
  await clickButton(page, 'Choose a chapter');
  await expect(page.getByRole('radio', { name: 'Speed drill' })).toBeChecked();
  await expect(page.getByRole('radio', { name: PHYSICS_TOPIC })).toBeChecked();
});

test('a Foundation student is offered Foundation practice', async ({ page, server, college }) => {
  const student = await college.addStudent({ stream: 'Foundation' });
  await openApp(page, student);
  await openTab(page, 'Practice');
  await clickButton(page, 'Choose a chapter');
  await page.getByRole('radio', { name: FOUNDATION_CHAPTER }).click();
  await expect(page.getByRole('radio', { name: PHYSICS_CHAPTER })).toBeHidden();
  await clickButton(page, 'Start practice');
  await answerQuestions(page, server, student, [true]);
});

test('the mastery map tells a weak chapter from an untouched one', async ({
  page,
  server,
  college,
}) => {
  const { student } = college;
  await runPracticeSession(server, student, await findTopic(student, PHYSICS_TOPIC), [false]);
  await openApp(page, student);
  await openTab(page, 'Practice');
  await page.getByRole('button', { name: 'Mastery map' }).click();
  await expect(page.getByRole('button', { name: PHYSICS_CHAPTER })).toContainText('0% · Weak');
  await expect(page.getByRole('button', { name: 'Gravitation' })).toContainText('Not started');
  await expectAccessible(page);
});

test('the rating card explains its three parts', async ({ page, server, college }) => {
  const { student } = college;
  await runPracticeSession(server, student, await findTopic(student, PHYSICS_TOPIC), [true, false]);
  await openApp(page, student);
  await getRatingCard(page, 15).click();
  await expect(page.getByRole('dialog')).toContainText(/0 of 50.*15 of 30.*0 of 20/);
  await expectAccessible(page);
});
