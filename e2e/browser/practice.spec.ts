import { statRoutes } from '@ankpath/core/contract/stats';
import { DAY_MS, MINUTE_MS } from '@ankpath/core/rules/time';
import {
  createPracticeTopic,
  publishTopicTest,
  repeatResult,
  runPracticeSession,
} from '@ankpath/dev/testing/practice';
import { completeTestAttempt } from '@ankpath/dev/testing/tests';
import { practiseNewTopic, completeNewTopicTest } from '@ankpath/dev/testing/topicHistory';
import {
  clickButton,
  expect,
  expectAccessible,
  getVisibleText,
  openApp,
  openTab,
  test,
} from './support';
import { chooseAnswer, getButton, getOption } from './support/player';
import {
  answerQuestions,
  getDangerCards,
  openDangerAreas,
  readServedQuestion,
} from './support/practice';

async function openSession(page, student, { chapterId, topicId }, mode = 'standard') {
  await openApp(page, student, 'PracticeSession', { mode, chapterId, topicId });
  await expect(getVisibleText(page, 'Question 1 ·')).toBeVisible();
}

const getTopicStats = async student => (await student.call(statRoutes.getTopicStats)).items;

test('a new student is told to take a test', async ({ page, college }) => {
  await openApp(page, college.student);
  await openDangerAreas(page);
  await expect(getButton(page, 'See tests')).toBeVisible();
  await expect(getVisibleText(page, 'Take a test to find your weak topics.')).toBeVisible();
});

test('the tab bar of Danger areas leads to another tab', async ({ page, college }) => {
  await openApp(page, college.student);
  await openDangerAreas(page);

  await openTab(page, 'Study');

  await expect(page.getByRole('heading', { name: 'Study', exact: true })).toBeVisible();
});

test('acceptance 7: six wrong answers in a test put the topic first', async ({
  page,
  server,
  college,
}) => {
  await completeNewTopicTest(server, college, 'WWWCC');
  const { topic } = await completeNewTopicTest(server, college, 'WWWWWW');
  await openApp(page, college.student);
  await expect(getVisibleText(page, '30 marks lost')).toBeVisible();
  await expectAccessible(page);

  await openDangerAreas(page);
  await expect(
    getButton(getDangerCards(page).first(), `Practise: ${topic.topicName}`),
  ).toBeVisible();
  await expect(getDangerCards(page).first()).toContainText('15 right in a row would clear it');
  await expectAccessible(page);
});

test('acceptance 7: six wrong answers in practice put the topic first', async ({
  page,
  server,
  college,
}) => {
  await practiseNewTopic(server, college, repeatResult(false, 5));
  const topic = await createPracticeTopic(server, college.teacher, 6);
  await openSession(page, college.student, topic);
  await answerQuestions(page, server, college.student, repeatResult(false, 6));
  await clickButton(page, 'See summary');
  await clickButton(page, 'Done');

  await openDangerAreas(page);
  await expect(
    getButton(getDangerCards(page).first(), `Practise: ${topic.topicName}`),
  ).toBeVisible();
});

test('acceptance 8: three correct answers lead to difficulty 3', async ({
  page,
  server,
  college,
}) => {
  const fieldsList = [1, 2, 2, 2, 2, 3, 4].map(difficulty => ({ difficulty }));
  const topic = await createPracticeTopic(server, college.teacher, fieldsList);
  await openSession(page, college.student, topic);
  await expect(getVisibleText(page, 'Level 2 of 5')).toBeVisible();
  await answerQuestions(page, server, college.student, repeatResult(true, 3));
  await expect(getVisibleText(page, 'Up to level 3')).toBeVisible();
  await expectAccessible(page);

  await clickButton(page, 'Next question');
  expect((await readServedQuestion(page, server, college.student, 4)).difficulty).toBe(3);
  await expect(getVisibleText(page, 'Level 3 of 5')).toBeVisible();
});

test('a double tap on an answer counts once', async ({ page, server, college }) => {
  await openSession(page, college.student, await createPracticeTopic(server, college.teacher, 2));
  await getOption(page, 'A').dblclick();
  await expect(getVisibleText(page, 'Question 1 · 1 right')).toBeVisible();
  expect(await getTopicStats(college.student)).toMatchObject([{ attempted: 1 }]);
});

test('a double tap on Skip stays on the solution', async ({ page, server, college }) => {
  await openSession(page, college.student, await createPracticeTopic(server, college.teacher, 2));
  // The paused clock puts the second tap just after the reply, however slow the machine is.
  await page.clock.install();
  await page.clock.pauseAt(Date.now() + MINUTE_MS);
  await clickButton(page, 'Skip');
  await expect(async () => {
    await page.clock.runFor(1);
    expect(await getButton(page, 'Next question').count()).toBe(1);
  }).toPass();
  await page.mouse.down();
  await page.mouse.up();
  await page.clock.resume();
  await expect(getVisibleText(page, 'Skipped, and not counted')).toBeVisible();
});

test('an answer given offline is kept and sent on reconnecting', async ({
  page,
  context,
  server,
  college,
}) => {
  await openSession(page, college.student, await createPracticeTopic(server, college.teacher, 2));
  await context.setOffline(true);
  await chooseAnswer(page, 'A');
  await expect(getVisibleText(page, 'Your answer is kept here')).toBeVisible();
  await context.setOffline(false);
  await expect(getVisibleText(page, 'Question 1 · 1 right')).toBeVisible();
});

test('an answer whose reply was lost counts once when sent again', async ({
  page,
  server,
  college,
}) => {
  await openSession(page, college.student, await createPracticeTopic(server, college.teacher, 2));
  await page.route('**/practice/answers', route => route.fetch().then(() => route.abort()), {
    times: 1,
  });
  await chooseAnswer(page, 'A');
  await clickButton(page, 'Send again');
  await expect(getVisibleText(page, 'Question 1 · 1 right')).toBeVisible();
  expect(await getTopicStats(college.student)).toMatchObject([{ attempted: 1 }]);
});

test('a question published in a test while on screen is replaced without its key', async ({
  page,
  server,
  college,
}) => {
  const topic = await createPracticeTopic(server, college.teacher, [{}, { difficulty: 3 }]);
  const [served, other] = topic.questions;
  await openSession(page, college.student, topic);
  await publishTopicTest(server, college, { questions: [served] });
  await chooseAnswer(page, 'A');
  await expect(getVisibleText(page, 'your answer was not counted')).toBeVisible();
  await expect(getVisibleText(page, served.solution)).toBeHidden();
  await clickButton(page, 'Next question');
  await expect(getVisibleText(page, other.stem)).toBeVisible();
});

test('a used-up topic offers another round', async ({ page, server, college }) => {
  const topic = await createPracticeTopic(server, college.teacher, [{ type: 'numeric' }]);
  await openSession(page, college.student, topic);
  await answerQuestions(page, server, college.student, [true]);
  await clickButton(page, 'See summary');
  await expect(getVisibleText(page, 'You have been through every question here.')).toBeVisible();
  await expectAccessible(page);
  await clickButton(page, 'Another round');
  await expect(getVisibleText(page, 'Question 1 · 0 right')).toBeVisible();
});

test("Practise on a topic with no open question leads on to its chapter's, in any mode", async ({
  page,
  server,
  college,
}) => {
  const student = await college.addStudent({ stream: 'MHTCET' });
  const topic = await createPracticeTopic(server, college.teacher, 5);
  const otherTopic = await createPracticeTopic(server, college.teacher, [{ mode: 'mhtcet' }], {
    chapterId: topic.chapterId,
  });
  await completeTestAttempt(
    server,
    student,
    await publishTopicTest(server, college, topic),
    [1, 1, 1, 1, 1],
  );
  await openApp(page, student);
  await page.getByRole('button', { name: topic.topicName }).click();
  await clickButton(page, 'Practise the whole chapter');
  await expect(getVisibleText(page, otherTopic.questions[0].stem)).toBeVisible();
});

test('a timeout in a speed drill is wrong, and is shown beside earlier drills', async ({
  page,
  server,
  college,
}) => {
  const student = await college.addStudent({ stream: 'NEET' });
  const topic = await createPracticeTopic(server, college.teacher, 1);
  await runPracticeSession(server, student, { ...topic, mode: 'speed' }, [true], 42);
  await page.clock.install();
  await openSession(page, student, topic, 'speed');
  await page.clock.fastForward('01:01');
  await expect(getVisibleText(page, 'Time ran out')).toBeVisible();

  await clickButton(page, 'See summary');
  await expect(getVisibleText(page, '0% right · 1m each')).toBeVisible();
  await expect(getVisibleText(page, '100% right · 42s each')).toBeVisible();
});

test("yesterday's mistake is due on Home until it is reviewed", async ({
  page,
  server,
  college,
}) => {
  server.clock.advanceTime(-DAY_MS);
  await practiseNewTopic(server, college, [false]);
  server.clock.advanceTime(DAY_MS);
  await openApp(page, college.student);
  await page.getByRole('button', { name: '1 mistake is due today' }).click();
  await expect(getVisibleText(page, 'Wrong once')).toBeVisible();
  await expectAccessible(page);

  await clickButton(page, 'Review due mistakes');
  await answerQuestions(page, server, college.student, [true]);
  await clickButton(page, 'See summary');
  await clickButton(page, 'Done');
  await expect(page.getByRole('heading', { name: 'Nothing is due today' })).toBeVisible();
});
