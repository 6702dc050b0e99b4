import { defineConfig } from '@playwright/test';
import { baseConfig } from './support/baseConfig';
import { API_PORT, API_URL, getTestDatabaseUrl, PROJECT_DIRECTORY } from './support/environment';

const SERVER_COMMAND = 'poetry -C server run python -m dev';

const serverOptions = {
  cwd: PROJECT_DIRECTORY,
  env: {
    DATABASE_URL: getTestDatabaseUrl(),
    PORT: String(API_PORT),
    CODE_RESEND_INTERVAL_SECONDS: '0',
  },
  timeout: 120_000,
};

export default defineConfig(baseConfig, {
  testDir: 'journeys',
  // Servers start in this order, so the worker finds the database that the API's command creates.
  webServer: [
    {
      ...serverOptions,
      name: 'api',
      command: `${SERVER_COMMAND} reset && ${SERVER_COMMAND} api`,
      url: `${API_URL}/health`,
    },
    { ...serverOptions, name: 'worker', command: `${SERVER_COMMAND} worker` },
  ],
});
