import { expect, test } from 'vitest';
import { createLogger } from './log';

test('a logged error omits the row values and request bodies attached to it', () => {
  const lines: string[] = [];
  const log = createLogger('error', { write: line => lines.push(line) });
  const err = Object.assign(new Error('failed'), {
    detail: 'Failing row contains (secret)',
    requestBodyValues: { text: 'secret' },
  });
  log.error({ err });
  expect(lines).toEqual([expect.not.stringContaining('secret')]);
});
