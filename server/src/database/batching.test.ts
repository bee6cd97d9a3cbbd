import { expect, test, vi } from 'vitest';
import { defineBatchedOperation } from './batching';

const context = {};

function defineDoubling(options = {}) {
  const runBatch = vi.fn(async (_context, inputs) => inputs.map(input => input * 2));
  const operation = defineBatchedOperation({
    runBatch,
    maxBatchSize: 3,
    maxQueueLength: 5,
    ...options,
  });
  return {
    runBatch,
    callOperation: input => operation(context, input),
    listBatches: () => runBatch.mock.calls.map(([, inputs]) => inputs),
  };
}

test('concurrent calls share batches and each gets its own output', async () => {
  const { callOperation, listBatches } = defineDoubling();
  expect(await Promise.all([1, 2, 3, 4].map(callOperation))).toEqual([2, 4, 6, 8]);
  expect(listBatches()).toEqual([[1, 2, 3], [4]]);
});

test('inputs with the same exclusion key run in separate batches, in order', async () => {
  const { callOperation, listBatches } = defineDoubling({ getExclusionKey: input => input % 2 });
  await Promise.all([1, 3, 2, 5].map(callOperation));
  expect(listBatches()).toEqual([[1, 2], [3], [5]]);
});

test('many calls with one key do not delay another key', async () => {
  const { callOperation, listBatches } = defineDoubling({ getExclusionKey: input => input % 2 });
  await Promise.all([1, 3, 5, 7, 9, 11, 2].map(callOperation));
  expect(listBatches()[0]).toEqual([1, 2]);
});

test('a failed batch fails only its own calls', async () => {
  const { callOperation, runBatch } = defineDoubling({ maxBatchSize: 1 });
  runBatch.mockRejectedValueOnce(new Error('Connection lost'));
  const results = await Promise.allSettled([1, 2].map(callOperation));
  expect(results.map(result => result.status)).toEqual(['rejected', 'fulfilled']);
});

test('a stalled batch does not block later calls', async () => {
  const { callOperation, runBatch } = defineDoubling({ maxBatchSize: 1 });
  runBatch.mockReturnValueOnce(new Promise(() => {}));
  expect(await Promise.race([1, 2].map(callOperation))).toBe(4);
});

test('a call beyond maxQueueLength is refused with a retry time', async () => {
  const { callOperation } = defineDoubling();
  const queuedCalls = [1, 2, 3, 4, 5].map(callOperation);
  await expect(callOperation(6)).rejects.toMatchObject({
    statusCode: 429,
    details: { retryAfterSeconds: 2 },
  });
  await Promise.all(queuedCalls);
});
