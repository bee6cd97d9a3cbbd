import type { ModelStandIn } from '../modelStandIn/server';
import { attachModelStandIn } from './coach';
import { test as baseTest } from './fixtures';

/** Gives each test a new model stand-in, which succeeds until the test changes its `mode`. */
export const test = baseTest.extend<{ model: ModelStandIn }>({
  model: [
    async ({ server }, use) => {
      const standIn = await attachModelStandIn(server);
      await use(standIn);
      await standIn.stop();
    },
    { auto: true },
  ],
});
