import { getOptionLetter } from '@ankpath/core/rules/answerKeyText';
import { buildAnswerValue, readAnswerKey } from '@ankpath/dev/testing/practice';
import type { TestServer } from '@ankpath/dev/testing/testServer';
import { expect, type Locator, type Page } from '@playwright/test';
import { clickButton, getVisibleText } from './actions';
import { chooseAnswer } from './player';

export function getDangerCards(page: Page): Locator {
  return page.getByTestId('danger-topic').filter({ visible: true });
}

/** Opens Danger areas from Home. */
export async function openDangerAreas(page: Page): Promise<void> {
  await clickButton(page, 'See all: Danger areas');
}

/** Waits for question `number` of the student's latest session, and reads it from the database. */
export async function readServedQuestion(
  page: Page,
  server: TestServer,
  student: { id: string },
  number: number,
) {
  await expect(getVisibleText(page, `Question ${number} ·`)).toBeVisible();
  return server.context.db
    .selectFrom('practiceSessions')
    .innerJoin('questions', 'questions.id', 'practiceSessions.servedQuestionId')
    .select(['questions.id', 'type', 'difficulty'])
    .where('studentId', '=', student.id)
    .orderBy('startedAt', 'desc')
    .executeTakeFirstOrThrow();
}

/** Enters an answer of any type in the question view. */
export async function enterAnswer(
  page: Page,
  server: TestServer,
  questionId: string,
  isCorrect: boolean,
): Promise<void> {
  const value = buildAnswerValue(await readAnswerKey(server, questionId), isCorrect);
  if (typeof value === 'string') {
    for (const character of value) {
      await clickButton(page, { '-': 'Minus sign', '.': 'Decimal point' }[character] ?? character);
    }
    return;
  }
  for (const optionIndex of [value].flat()) {
    await chooseAnswer(page, getOptionLetter(optionIndex));
  }
}

/** Answers the first questions of a practice session, and stays on the last one's feedback. */
export async function answerQuestions(
  page: Page,
  server: TestServer,
  student: { id: string },
  results: boolean[],
): Promise<void> {
  for (const [index, isCorrect] of results.entries()) {
    if (index > 0) {
      await clickButton(page, 'Next question');
    }
    const question = await readServedQuestion(page, server, student, index + 1);
    await enterAnswer(page, server, question.id, isCorrect);
    if (question.type !== 'single') {
      await clickButton(page, 'Check answer');
    }
    await expect(getVisibleText(page, isCorrect ? 'That’s right' : 'Not this time')).toBeVisible();
  }
}
