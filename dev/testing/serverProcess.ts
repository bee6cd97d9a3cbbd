import { execFile, spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';

const resolveBuiltFile = (name: string): string =>
  fileURLToPath(new URL(`../../server/dist/${name}`, import.meta.url));

const PINO_ERROR_LEVEL = 50;

export interface ServerProcess {
  url: string;
  child: ChildProcess;
  /** Every line that the server has logged. */
  logLines: string[];
  /** Resolves with the exit code, which is null after SIGKILL. */
  stop(signal?: NodeJS.Signals): Promise<number | null>;
}

/** Starts the production build on a free port, and waits until every process listens. */
export async function startServerProcess(
  settings: Record<string, string> & { DATABASE_URL: string; FILES_DIR: string },
): Promise<ServerProcess> {
  const { PATH, NODE_OPTIONS, PGPASSWORD, HOME, USER } = process.env;
  const env = {
    PATH,
    NODE_OPTIONS,
    PGPASSWORD,
    HOME,
    USER,
    PORT: '0',
    PROCESS_COUNT: '1',
    ...settings,
  };
  const child = spawn(process.execPath, [resolveBuiltFile('main.js')], {
    env,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(child, 'close');
  const logLines: string[] = [];

  const url = await new Promise<string>((resolve, reject) => {
    let listeningCount = 0;
    child.once('exit', code => reject(new Error(`The server exited with code ${code}`)));
    createInterface(child.stdout).on('line', line => {
      logLines.push(line);
      const { level, msg } = JSON.parse(line) as { level: number; msg: string };
      const address = /^Server listening at (.+)/.exec(msg)?.[1];
      if (address && ++listeningCount === Number(env.PROCESS_COUNT)) {
        resolve(address);
      } else if (level >= PINO_ERROR_LEVEL) {
        console.error(line);
      }
    });
  });

  return {
    url,
    child,
    logLines,
    async stop(signal = 'SIGTERM') {
      child.kill(signal);
      await exited;
      return child.exitCode;
    },
  };
}

/** Runs the create-admin command from source, and returns the last line that it prints. */
export async function runCreateAdmin(
  { collegeId, name }: { collegeId: string; name: string },
  settings: Record<string, string>,
): Promise<string> {
  const { stdout } = await promisify(execFile)(
    process.execPath,
    [resolveBuiltFile('createAdmin.js'), collegeId, name],
    { env: { ...process.env, ...settings } },
  );
  return stdout.trimEnd().split('\n').at(-1) ?? '';
}
