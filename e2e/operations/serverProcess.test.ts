import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import { request } from 'node:http';
import { get as getOverTls } from 'node:https';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { authRoutes } from '@ankpath/core/contract/auth';
import { getDatabaseUrl } from '@ankpath/dev/postgres';
import { TEST_PASSWORD } from '@ankpath/dev/testing/accounts';
import { createApiClient } from '@ankpath/dev/testing/apiClient';
import { test } from '@ankpath/dev/testing/fixtures';
import { runCreateAdmin, startServerProcess } from '@ankpath/dev/testing/serverProcess';
import { expect, onTestFinished, vi } from 'vitest';

const runProgram = promisify(execFile);

const getSettings = server => ({
  DATABASE_URL: getDatabaseUrl(server.databaseName),
  FILES_DIR: server.filesDirectory,
});

async function startProcess(server, settings = {}) {
  const serverProcess = await startServerProcess({
    ...getSettings(server),
    ...settings,
  });
  onTestFinished(() => serverProcess.stop());
  return serverProcess;
}

test('serves HTTPS with the configured certificate', async ({ server }) => {
  const TLS_CERT_FILE = join(server.filesDirectory, 'cert.pem');
  const TLS_KEY_FILE = join(server.filesDirectory, 'key.pem');
  await runProgram('openssl', [
    ...'req -x509 -newkey rsa:2048 -nodes -subj /CN=test -addext subjectAltName=IP:127.0.0.1'.split(
      ' ',
    ),
    ...['-keyout', TLS_KEY_FILE, '-out', TLS_CERT_FILE],
  ]);
  const { url } = await startProcess(server, { TLS_CERT_FILE, TLS_KEY_FILE });

  const ca = await readFile(TLS_CERT_FILE);
  const [response] = await once(getOverTls(`${url}/health`, { ca }), 'response');

  expect(response.resume().statusCode).toBe(200);
});

test('a shutdown finishes the request in progress', async ({ server, college }) => {
  const { url, stop } = await startProcess(server, { PROCESS_COUNT: '2' });
  const login = request(`${url}/auth/login`, {
    method: 'POST',
    headers: { 'content-type': 'application/json', expect: '100-continue' },
  });
  await once(login, 'continue');

  const exitCode = stop();
  await vi.waitFor(
    () => expect(fetch(`${url}/health`, { signal: AbortSignal.timeout(2000) })).rejects.toThrow(),
    20_000,
  );
  login.end(JSON.stringify({ collegeId: college.student.collegeId, password: TEST_PASSWORD }));

  const [response] = await once(login, 'response');
  expect(response.resume().statusCode).toBe(200);
  expect(await exitCode).toBe(0);
});

test('a killed process is replaced', async ({ server }) => {
  const { logLines } = await startProcess(server, { PROCESS_COUNT: '2' });
  const getProcessIds = () => [...new Set(logLines.map(line => JSON.parse(line).pid))];

  process.kill(getProcessIds()[0], 'SIGKILL');

  await expect.poll(getProcessIds, { timeout: 120_000 }).toHaveLength(3);
});

test("a connection lost while a job's outcome is recorded does not stop later jobs", async ({
  server,
}) => {
  const { pool } = server.context;
  const addJob = async () =>
    (await pool.query("select id from graphile_worker.add_job('deleteExpiredRecords')")).rows[0].id;
  const countJobs = async jobId =>
    (await pool.query('select from graphile_worker.jobs where id = $1', [jobId])).rowCount;
  await pool.query(`
    create function terminate_connection() returns trigger language plpgsql as
      'begin perform pg_terminate_backend(pg_backend_pid()); return null; end';
    create trigger terminate_connection after delete on graphile_worker._private_jobs for each row
      when (old.id = ${await addJob()}) execute function terminate_connection()`);
  const logError = vi.spyOn(console, 'error').mockReturnValue();
  onTestFinished(() => logError.mockRestore());
  const { logLines, child } = await startProcess(server);
  await vi.waitUntil(
    () => child.exitCode !== null || logLines.join().includes('terminating connection'),
    60_000,
  );

  const laterJobId = await addJob();

  await vi.waitUntil(
    async () => child.exitCode !== null || (await countJobs(laterJobId)) === 0,
    60_000,
  );
  expect(child.exitCode).toBeNull();
});

test('the most verbose log holds no password or token', async ({ server, college }) => {
  const { url, logLines, stop } = await startProcess(server, { LOG_LEVEL: 'debug' });
  const { token } = await createApiClient(url).call(authRoutes.login, {
    input: { collegeId: college.student.collegeId, password: TEST_PASSWORD },
  });
  await createApiClient(url, token).call(authRoutes.getCurrentUser);
  await stop();

  expect(logLines.filter(line => line.includes(token) || line.includes(TEST_PASSWORD))).toEqual([]);
});

test("create-admin's last line is the password of a head-office admin", async ({ server }) => {
  const password = await runCreateAdmin(
    { collegeId: 'HEAD01', name: 'Meera Iyer' },
    getSettings(server),
  );

  const { user } = await server.anonymous.call(authRoutes.login, {
    input: { collegeId: 'HEAD01', password },
  });

  expect(user).toMatchObject({ name: 'Meera Iyer', role: 'admin', headOffice: true });
});
