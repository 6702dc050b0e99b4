import { spawnSync } from 'node:child_process';
import concurrently from 'concurrently';

const SERVER_COMMAND = 'poetry -C server run python -m dev';

const apiPort = process.env.PORT ?? '8000';
const previewPort = process.env.PREVIEW_PORT ?? '5173';
const metroPort = process.env.RCT_METRO_PORT ?? '8081';
const apiUrl = `http://127.0.0.1:${apiPort}`;

function runOrExit(command: string, failureMessage?: string): void {
  const stdio = failureMessage === undefined ? 'inherit' : 'ignore';
  if (spawnSync(command, { shell: true, stdio }).status === 0) return;
  if (failureMessage !== undefined) console.error(failureMessage);
  process.exit(1);
}

runOrExit(
  'poetry -C server run python -c "import fastapi"',
  'The server’s packages are missing. Install Poetry, then run: poetry -C server install',
);
runOrExit(`${SERVER_COMMAND} prepare`);

console.log(`
  Preview  http://127.0.0.1:${previewPort}
  API      ${apiUrl} (reference at /docs)
  Metro    http://127.0.0.1:${metroPort}

  Sign-in codes appear here and beside the preview. Ctrl+C stops everything.
`);

const { result } = concurrently(
  [
    { name: 'api', command: `${SERVER_COMMAND} api`, env: { PORT: apiPort } },
    { name: 'worker', command: `${SERVER_COMMAND} worker` },
    { name: 'scheduler', command: `${SERVER_COMMAND} scheduler` },
    {
      name: 'metro',
      command: `react-native start --host 127.0.0.1 --port ${metroPort} --no-interactive`,
    },
    {
      name: 'preview',
      command: `vite --config dev/vite.config.mts --port ${previewPort} --clearScreen false`,
      env: { VITE_API_URL: apiUrl },
    },
  ],
  { killOthersOn: ['failure'], prefixColors: ['auto'], padPrefix: true },
);

// The process that failed has already printed its reason.
result.catch(() => (process.exitCode = 1));
