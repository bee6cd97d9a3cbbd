import { HOUR_MS, MINUTE_MS } from '@ankpath/core/rules/time';
import { createExamClock } from './examClock';
import { durableStorage } from './storage';

const SERVER_MS = Date.parse('2027-03-01T04:00:00.000Z');

let device;
let clock;

function createClock() {
  return createExamClock({
    readMonotonicMs: () => device.monotonicMs,
    readWallMs: () => device.wallMs,
    storage: durableStorage,
  });
}

function advanceBothClocks(durationMs) {
  device.monotonicMs += durationMs;
  device.wallMs += durationMs;
}

async function restartApp() {
  device.monotonicMs = 0;
  clock = createClock();
  await clock.restoreCheckpoint();
}

beforeEach(() => {
  device = { monotonicMs: 1000, wallMs: SERVER_MS + 5 * HOUR_MS };
  clock = createClock();
  clock.prepareCorrection()(SERVER_MS);
});

test("a device that is five hours out follows the server's time", () => {
  advanceBothClocks(MINUTE_MS);

  expect(clock.getTimeMs()).toBe(SERVER_MS + MINUTE_MS);
});

test.each([-HOUR_MS, HOUR_MS])(
  'moving the wall clock by %d ms in the foreground has no effect',
  offsetMs => {
    device.wallMs += offsetMs;

    expect(clock.getTimeMs()).toBe(SERVER_MS);
  },
);

test('setting the wall clock back in the background gains no time', () => {
  clock.setForeground(false);
  advanceBothClocks(MINUTE_MS);
  device.wallMs -= HOUR_MS;
  clock.setForeground(true);

  expect(clock.getTimeMs()).toBe(SERVER_MS + MINUTE_MS);
});

test('time passes during sleep', () => {
  clock.setForeground(false);
  device.wallMs += 20 * MINUTE_MS;
  clock.setForeground(true);

  expect(clock.getTimeMs()).toBe(SERVER_MS + 20 * MINUTE_MS);
});

test('time passes while the app is closed', async () => {
  device.wallMs += 10 * MINUTE_MS;
  await restartApp();

  expect(clock.getTimeMs()).toBe(SERVER_MS + 10 * MINUTE_MS);
});

test('a restart with the wall clock set back continues from the last checkpoint', async () => {
  advanceBothClocks(30 * MINUTE_MS);
  const lastReadingMs = clock.getTimeMs();
  device.wallMs -= HOUR_MS;
  await restartApp();

  expect(clock.getTimeMs()).toBe(lastReadingMs);
});

test('a reply corrects a clock that has run ahead', () => {
  advanceBothClocks(HOUR_MS);
  clock.prepareCorrection()(SERVER_MS + MINUTE_MS);

  expect(clock.getTimeMs()).toBe(SERVER_MS + MINUTE_MS);
});
