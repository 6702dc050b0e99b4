import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';
import { type AddressInfo, createServer } from 'node:net';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { PROJECT_DIRECTORY } from './environment';

const SERVER_DIRECTORY = path.join(PROJECT_DIRECTORY, 'server');
const PYTHON_PATH = path.join(SERVER_DIRECTORY, '.venv/bin/python');
const POLL_INTERVAL_MS = 100;
const POLL_TIMEOUT_MS = 120_000;

export interface TestServer {
  url: string;
  /** Kills the API process, as a crash would, and resolves when a new one answers. */
  restart(): Promise<void>;
  /** Copies the database, and resolves the function that puts the copy back. */
  backUp(): Promise<() => Promise<void>>;
  stop(): Promise<void>;
}

export async function pollUntilDefined<Value>(
  description: string,
  read: () => Promise<Value | undefined>,
): Promise<Value> {
  const deadline = Date.now() + POLL_TIMEOUT_MS;
  while (Date.now() < deadline) {
    const value = await read();
    if (value !== undefined) return value;
    await sleep(POLL_INTERVAL_MS);
  }
  throw new Error(`Timed out after ${POLL_TIMEOUT_MS} ms waiting for ${description}`);
}

async function findFreePort(): Promise<number> {
  const listener = createServer().listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const { port } = listener.address() as AddressInfo;
  await once(listener.close(), 'close');
  return port;
}

async function killProcess(child: ChildProcess): Promise<void> {
  if (child.kill('SIGKILL')) await once(child, 'exit');
}

/** Starts the real API and worker on an emptied database, which `databaseUrl` names. */
export async function startTestServer(databaseUrl: string): Promise<TestServer> {
  const port = await findFreePort();
  const url = `http://127.0.0.1:${port}`;
  const env = {
    ...process.env,
    DATABASE_URL: databaseUrl,
    HOST: '127.0.0.1',
    PORT: String(port),
    CODE_RESEND_INTERVAL_SECONDS: '0',
  };
  const startCommand = (command: string) =>
    spawn(PYTHON_PATH, ['-m', 'dev', command], {
      cwd: SERVER_DIRECTORY,
      env,
      stdio: ['ignore', 'ignore', 'inherit'],
    });

  async function runCommand(command: string): Promise<void> {
    const [exitCode] = await once(startCommand(command), 'exit');
    if (exitCode !== 0) throw new Error(`The command "${command}" exited with code ${exitCode}`);
  }

  await runCommand('reset');
  let worker = startCommand('worker');
  let api = startCommand('api');
  process.once('exit', () => [api, worker].forEach(child => child.kill('SIGKILL')));

  const waitUntilHealthy = () =>
    pollUntilDefined('the API', () => {
      if (api.exitCode !== null) throw new Error(`The API exited with code ${api.exitCode}`);
      return fetch(`${url}/health`).catch(() => undefined);
    });
  await waitUntilHealthy();

  async function stop(): Promise<void> {
    await Promise.all([killProcess(api), killProcess(worker)]);
  }

  async function runWhileStopped(command: string): Promise<void> {
    await stop();
    await runCommand(command);
    worker = startCommand('worker');
    api = startCommand('api');
    await waitUntilHealthy();
  }

  return {
    url,
    stop,
    async restart() {
      await killProcess(api);
      api = startCommand('api');
      await waitUntilHealthy();
    },
    async backUp() {
      await runWhileStopped('back-up');
      return () => runWhileStopped('restore');
    },
  };
}
