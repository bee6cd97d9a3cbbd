import type { ServerContext } from '@ankpath/server/context';
import type { AdjustableClock } from '../clock';

/** The demo's history is made by running the real use cases with the clock set in the past. */
export interface DemoContext extends ServerContext {
  clock: AdjustableClock;
}
