import { randomUUID } from 'node:crypto';
import { QUESTION_WITHDRAWN_CODE } from '@ankpath/core/contract/practice';
import '../../phone/App';
import { createReply, CREDENTIALS, mockLogin, mockServer, STUDENT } from '../../test/mockServer';
import { setOnline } from './connectionStore';
import { submitPracticeAnswer } from './practiceAnswerQueue';
import { restoreSession, signIn, signOut, useSessionStore } from './sessionStore';

jest.useFakeTimers();

const ANSWER = { sessionId: 'session-1', questionId: 'question-1', value: 2, timeSec: 30 };
const ANSWERS_PATH = '/practice/answers';

/** Returns the answers that the app sends as a result of `action`. */
async function collectSentAnswers(action) {
  await jest.advanceTimersByTimeAsync(0);
  const answers = [];
  mockServer.onPost(ANSWERS_PATH).reply(({ data }) => {
    answers.push(JSON.parse(data));
    return createReply({});
  });
  await action();
  await jest.advanceTimersByTimeAsync(0);
  return answers;
}

async function signInAsNewStudent() {
  mockLogin(randomUUID(), { ...STUDENT, id: randomUUID() });
  await signIn(CREDENTIALS);
  await jest.advanceTimersByTimeAsync(0);
}

async function restartApp() {
  useSessionStore.setState({ session: null });
  setOnline(true);
  await restoreSession();
}

async function submitOffline() {
  mockServer.onPost(ANSWERS_PATH).networkError();
  await expect(submitPracticeAnswer(ANSWER)).rejects.toMatchObject({ kind: 'offline' });
}

async function submitWithErrorReply(status, code) {
  mockServer.onPost(ANSWERS_PATH).reply(() => createReply({ code }, status));
  await expect(submitPracticeAnswer(ANSWER)).rejects.toMatchObject({ status });
}

beforeEach(signInAsNewStudent);

test('an answer given offline is sent after a restart', async () => {
  await submitOffline();

  expect(await collectSentAnswers(restartApp)).toEqual([ANSWER]);
});

test('an answer given offline is sent on reconnecting', async () => {
  await submitOffline();

  expect(await collectSentAnswers(() => setOnline(true))).toEqual([ANSWER]);
});

test('an answer that met a 401 is sent at the next sign-in', async () => {
  await submitWithErrorReply(401, 'unauthenticated');

  expect(await collectSentAnswers(() => signIn(CREDENTIALS))).toEqual([ANSWER]);
});

test('an answer is never sent as another student', async () => {
  await submitOffline();
  await signOut();

  expect(await collectSentAnswers(signInAsNewStudent)).toEqual([]);
});

test('a marked answer is not sent again', async () => {
  await collectSentAnswers(() => submitPracticeAnswer(ANSWER));

  expect(await collectSentAnswers(restartApp)).toEqual([]);
});

test('an answer to a withdrawn question is not sent again', async () => {
  await submitWithErrorReply(409, QUESTION_WITHDRAWN_CODE);

  expect(await collectSentAnswers(restartApp)).toEqual([]);
});
