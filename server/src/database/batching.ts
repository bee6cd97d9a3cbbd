import type { ServerContext } from '../context';
import { OverloadedError } from '../http/errors';

const OVERLOAD_RETRY_SECONDS = 2;
const MAX_CALLS_PER_KEY = 200;
/** A batch stuck on a lock or a dead connection delays later calls by no more than this. */
const STALL_TIMEOUT_MS = 1_000;

interface BatchingOptions<Input, Output> {
  /** Returns the outputs in input order (none if void). If it throws, every call fails. */
  runBatch(context: ServerContext, inputs: Input[]): Promise<Output[]>;
  maxBatchSize: number;
  /** Further calls are refused at once with OverloadedError. Calls that share a key count once. */
  maxQueueLength: number;
  /** Inputs with the same key never share a batch. */
  getExclusionKey?(input: Input): string;
}

interface QueuedCall<Input, Output> {
  input: Input;
  resolve(output: Output): void;
  reject(error: unknown): void;
}

function waitWithTimeout(operation: Promise<void>, timeoutMs: number): Promise<void> {
  return new Promise(resolve => {
    const timer = setTimeout(resolve, timeoutMs);
    void operation.then(() => {
      clearTimeout(timer);
      resolve();
    });
  });
}

/**
 * Lets concurrent calls share a statement and a commit. One batch runs at a time, and calls that
 * arrive meanwhile form the next. So a call never joins a batch that began before it arrived, and
 * it waits for no timer.
 */
export function defineBatchedOperation<Input, Output>(
  options: BatchingOptions<Input, Output>,
): (context: ServerContext, input: Input) => Promise<Output> {
  type Call = QueuedCall<Input, Output>;
  /** The waiting calls by exclusion key. Keys take turns, so no key can starve the others. */
  type Queue = Map<unknown, Call[]>;
  // A context has an entry exactly while drainQueue is scheduled or running for it.
  const queues = new WeakMap<ServerContext, Queue>();

  function takeBatch(queue: Queue): Call[] {
    return [...queue].slice(0, options.maxBatchSize).flatMap(([key, calls]) => {
      queue.delete(key);
      if (calls.length > 1) {
        queue.set(key, calls.slice(1));
      }
      return calls.slice(0, 1);
    });
  }

  async function settleCalls(context: ServerContext, batch: Call[]): Promise<void> {
    const inputs = batch.map(call => call.input);
    try {
      const outputs = await options.runBatch(context, inputs);
      batch.forEach((call, index) => call.resolve(outputs[index] as Output));
    } catch (error) {
      batch.forEach(call => call.reject(error));
    }
  }

  async function drainQueue(context: ServerContext, queue: Queue): Promise<void> {
    while (queue.size > 0) {
      await waitWithTimeout(settleCalls(context, takeBatch(queue)), STALL_TIMEOUT_MS);
    }
    queues.delete(context);
  }

  function getQueue(context: ServerContext): Queue {
    let queue = queues.get(context);
    if (!queue) {
      queue = new Map();
      queues.set(context, queue);
      setImmediate(drainQueue, context, queue);
    }
    return queue;
  }

  return (context, input) =>
    new Promise((resolve, reject) => {
      const queue = getQueue(context);
      const call = { input, resolve, reject };
      const key = options.getExclusionKey?.(input) ?? call;
      const earlierCalls = queue.get(key) ?? [];
      if (queue.size >= options.maxQueueLength || earlierCalls.length >= MAX_CALLS_PER_KEY) {
        reject(new OverloadedError(OVERLOAD_RETRY_SECONDS));
      } else {
        queue.set(key, [...earlierCalls, call]);
      }
    });
}
