import { ATTEMPT_ERROR_CODES } from '@ankpath/core/contract/attempts';
import { i18n } from '../i18n';
import { createReplyError } from '../services/api/apiError';
import { getErrorMessage } from './errorMessage';

const SERVER_MESSAGE = 'The server wrote this.';
const DEVANAGARI_PATTERN = /[\u0900-\u097F]/;

function createRefusal(code) {
  return createReplyError(409, { code, message: SERVER_MESSAGE });
}

test("in English a refusal shows the server's message", async () => {
  await i18n.changeLanguage('en');

  expect(getErrorMessage(createRefusal(ATTEMPT_ERROR_CODES.testClosed))).toBe(SERVER_MESSAGE);
});

describe('in Hindi', () => {
  beforeEach(() => i18n.changeLanguage('hi'));

  test.each([
    ...Object.values(ATTEMPT_ERROR_CODES),
    'overloaded',
    'unauthenticated',
    'daily_limit',
    'mentor_closed',
  ])('the refusal %s is translated', code => {
    expect(getErrorMessage(createRefusal(code))).toMatch(DEVANAGARI_PATTERN);
  });

  test("a refusal with no translation shows the server's message", () => {
    expect(getErrorMessage(createRefusal('invalid_input'))).toBe(SERVER_MESSAGE);
  });
});
