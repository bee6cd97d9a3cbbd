import { attemptRoutes } from '@ankpath/core/contract/attempts';
import { testRoutes } from '@ankpath/core/contract/tests';
import { MINUTE_MS } from '@ankpath/core/rules/time';
import { createRunningClock } from '@ankpath/dev/clock';
import { getDatabaseUrl } from '@ankpath/dev/postgres';
import { createTestCollege } from '@ankpath/dev/testing/accounts';
import { createApiClient } from '@ankpath/dev/testing/apiClient';
import { insertOpenAttempts, moveTestEnd } from '@ankpath/dev/testing/cohort';
import { startServerProcess } from '@ankpath/dev/testing/serverProcess';
import { publishTestPaper } from '@ankpath/dev/testing/tests';
import { startTestServer } from '@ankpath/dev/testing/testServer';
import { getScoringState } from '@ankpath/server/scoring/rankStatus';
import { getStandings } from '@ankpath/server/scoring/scoreCounts';
import { expect, onTestFinished, test, vi } from 'vitest';
import { attachTokens } from '../../bench/support/saveLoad';
import { insertStudents } from '../../bench/support/students';

const SIZES = {
  small: { studentCount: 2_000, questionCount: 5, savesPerPhase: 150, timeoutMs: 5 * MINUTE_MS },
  full: {
    studentCount: 100_000,
    questionCount: 75,
    savesPerPhase: 10_000,
    timeoutMs: 20 * MINUTE_MS,
  },
};
const SIZE = SIZES[process.env.FAULT_TEST_SIZE ?? 'small'];
const PROCESS_NAMES = ['first', 'second'];
const CLIENT_COUNT = 16;
const CLOSING_LOCK_KEY = 2027;

const FAULTS = {
  async killProcess(cluster, processName) {
    await cluster.processes[processName].stop('SIGKILL');
  },
  async cutConnections({ server }) {
    await server.context.pool.query(
      `select pg_terminate_backend(pid) from pg_stat_activity
       where datname = current_database() and application_name = any($1)`,
      [PROCESS_NAMES],
    );
  },
};

function waitUntil(readValue) {
  return vi.waitUntil(readValue, { timeout: SIZE.timeoutMs, interval: 50 });
}

/** Starts each process that is not running. Its connections carry its name. */
async function startProcesses({ server, processes }) {
  const stoppedNames = PROCESS_NAMES.filter(
    name => !processes[name] || processes[name].child.killed,
  );
  await Promise.all(
    stoppedNames.map(async name => {
      const databaseUrl = new URL(getDatabaseUrl(server.databaseName));
      databaseUrl.searchParams.set('application_name', name);
      const settings = { DATABASE_URL: databaseUrl.href, FILES_DIR: server.filesDirectory };
      processes[name] = await startServerProcess(settings);
    }),
  );
}

/** Two server processes on one database, in the middle of a nationwide test. */
async function startCluster() {
  const server = await startTestServer({ clock: createRunningClock() });
  const processes = {};
  onTestFinished(async () => {
    await Promise.all(Object.values(processes).map(({ stop }) => stop('SIGKILL')));
    await server.stop();
  });
  const college = await createTestCollege(server);
  const students = await insertStudents(server, { campusCount: 2, ...SIZE });
  const paperOptions = { scope: 'national', questions: SIZE.questionCount };
  const paper = await publishTestPaper(server, college, paperOptions);
  const cohort = await insertOpenAttempts(server.context, paper.id, { maxCount: students.length });
  await startProcesses({ server, processes });
  return { server, processes, paper, attempts: attachTokens(cohort, students) };
}

/** Saves through both processes before, during and after the fault. Each save has its own row. */
async function saveThroughFault(cluster, injectFault) {
  const { processes, paper, attempts } = cluster;
  const acknowledgedSaves = [];
  let saveCount = 0;
  let isRunning = true;

  async function sendSave(index) {
    const { id, token } = attempts[Math.floor(index / SIZE.questionCount) % attempts.length];
    const questionIndex = index % SIZE.questionCount;
    const answer = { value: index % 4, timeSec: 1, marked: false, at: new Date().toISOString() };
    const input = { answers: { [paper.questionIds[questionIndex]]: answer } };
    // Like a phone behind a load balancer, it retries on the other process.
    for (let tryIndex = index; isRunning; tryIndex++) {
      const client = createApiClient(processes[PROCESS_NAMES[tryIndex % 2]].url, token);
      const call = client.call(attemptRoutes.saveAnswers, { params: { id }, input });
      if (await call.catch(() => null)) {
        acknowledgedSaves.push({ id, questionIndex, ...answer });
        return;
      }
    }
  }

  const clients = Array.from({ length: CLIENT_COUNT }, async () => {
    while (isRunning) {
      await sendSave(saveCount++);
    }
  });
  try {
    await waitUntil(() => acknowledgedSaves.length >= SIZE.savesPerPhase);
    await injectFault(cluster, PROCESS_NAMES[0]);
    const finalCount = acknowledgedSaves.length + SIZE.savesPerPhase;
    await waitUntil(() => acknowledgedSaves.length >= finalCount);
  } finally {
    isRunning = false;
    await Promise.all(clients);
  }
  return acknowledgedSaves;
}

/** Pauses the transaction that scores the last attempt, and injects the fault into its process. */
async function closeThroughFault(cluster, injectFault) {
  const { server, paper, attempts } = cluster;
  const { db, pool } = server.context;
  await pool.query(`
    create function wait_for_closing_lock() returns trigger language plpgsql as
      'begin perform pg_advisory_xact_lock(${CLOSING_LOCK_KEY}); return null; end';
    create trigger pause_closing after update of score on attempts for each row
      when (new.id = '${attempts.at(-1).id}') execute function wait_for_closing_lock()`);
  const lockHolder = await pool.connect();
  try {
    await lockHolder.query('select pg_advisory_lock($1)', [CLOSING_LOCK_KEY]);
    await moveTestEnd(server.context, paper.id, new Date());
    const closingProcessName = await waitUntil(async () => {
      const { rows } = await pool.query(`
        select application_name from pg_stat_activity
        where datname = current_database() and wait_event = 'advisory'`);
      return rows[0]?.application_name;
    });
    await injectFault(cluster, closingProcessName);
  } finally {
    lockHolder.release(true);
  }
  await waitUntil(async () => {
    const { rankStatus } = await getScoringState(db, paper.id, new Date());
    return rankStatus !== 'pending';
  });
}

async function findLostSaves({ server }, acknowledgedSaves) {
  const { rows } = await server.context.pool.query(
    `select * from json_to_recordset($1)
       as save (id uuid, "questionIndex" smallint, value text, at timestamptz)
     where not exists (
       select from attempt_answers stored
       where attempt_id = save.id and question_index = save."questionIndex"
         and stored.value::text = save.value and changed_at = save.at
     )`,
    [JSON.stringify(acknowledgedSaves)],
  );
  return rows;
}

/** Every attempt with its stored score, and with a score and a rank computed apart, in SQL. */
async function rankByPlainSort({ server }) {
  const { rows } = await server.context.pool.query(`
    select id, score, "expectedScore", rank() over (order by "expectedScore" desc) as "expectedRank"
    from attempts, lateral (
      select sum(case when value::text = '0' then 4 when value is null then 0 else -1 end)
      from attempt_answers where attempt_id = attempts.id
    ) as answers ("expectedScore")`);
  return rows;
}

async function expectRanks({ server, processes, paper, attempts }, rankedRows) {
  const expectedRanks = new Map(rankedRows.map(row => [row.score, row.expectedRank]));
  const queries = [...expectedRanks.keys()].map(score => ({
    testId: paper.id,
    groupId: paper.id,
    score,
  }));
  // An attempt that was scored twice would be counted twice in rankedCount.
  expect(await getStandings(server.context.db, queries)).toMatchObject(
    [...expectedRanks.values()].map(rank => ({ rank, rankedCount: SIZE.studentCount })),
  );

  const { id, token } = attempts.at(-1);
  for (const { url } of Object.values(processes).filter(({ child }) => !child.killed)) {
    const args = { params: { id: paper.id } };
    const { attempt } = await createApiClient(url, token).call(testRoutes.getBriefing, args);
    expect(attempt.rank).toBe(rankedRows.find(row => row.id === id).expectedRank);
  }
}

test.for(Object.entries(FAULTS))(
  '%s during saves and during closing loses no answer and miscounts no rank',
  { timeout: SIZE.timeoutMs },
  async ([, injectFault]) => {
    // The servers log each lost connection.
    const logError = vi.spyOn(console, 'error').mockReturnValue();
    onTestFinished(() => logError.mockRestore());
    const cluster = await startCluster();
    const acknowledgedSaves = await saveThroughFault(cluster, injectFault);
    await startProcesses(cluster);
    await closeThroughFault(cluster, injectFault);

    expect(await findLostSaves(cluster, acknowledgedSaves)).toEqual([]);
    const rankedRows = await rankByPlainSort(cluster);
    expect(rankedRows.filter(row => row.score !== row.expectedScore)).toEqual([]);
    await expectRanks(cluster, rankedRows);
  },
);
