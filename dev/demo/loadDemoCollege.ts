import { addDays, toIndiaDate } from '@ankpath/core/rules/time';
import { loadStarter } from '@ankpath/server/starter/loadStarter';
import { getIndiaTime } from './calendar';
import type { DemoContext } from './demoContext';
import { HISTORY_DAY_COUNT, simulateHistory } from './history';
import { createDemoPeople } from './people';
import { addStudyTools } from './studyTools';

/** Fills an empty database. It moves the clock, so the worker must start only afterwards. */
export async function loadDemoCollege(context: DemoContext): Promise<void> {
  const today = toIndiaDate(new Date());
  context.clock.setTime(getIndiaTime(addDays(today, -HISTORY_DAY_COUNT), 9));
  await loadStarter(context);
  const people = await createDemoPeople(context);
  await context.pool.query('analyze');
  await simulateHistory(context, people, today);
  context.clock.setTime(new Date());
  await addStudyTools(context, people);
}
