import { existsSync } from 'node:fs';
import path from 'node:path';
import { defineConfig } from '@playwright/test';
import { PORT_OFFSET, PREVIEW_PORT, PREVIEW_URL, PROJECT_DIRECTORY } from './environment';

export const PHONE_VIEWPORT = { width: 390, height: 844 };

function findChromium(): string {
  const candidates = (process.env.PATH ?? '')
    .split(path.delimiter)
    .flatMap(directory =>
      ['chromium', 'chromium-browser', 'google-chrome'].map(name => path.join(directory, name)),
    );
  const executablePath = process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
  if (executablePath === undefined) {
    throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH.');
  }
  return executablePath;
}

const viteOptions = `--config dev/vite.config.mts --outDir ../../build/preview-${PORT_OFFSET}`;

export const baseConfig = defineConfig({
  outputDir: path.join(PROJECT_DIRECTORY, 'test-results', String(PORT_OFFSET)),
  reporter: 'list',
  workers: 1,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  forbidOnly: process.env.CI !== undefined,
  use: {
    baseURL: PREVIEW_URL,
    viewport: PHONE_VIEWPORT,
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium(), args: ['--disable-gpu'] },
  },
  webServer: {
    name: 'preview',
    command: `npx vite build ${viteOptions} && npx vite preview ${viteOptions} --port ${PREVIEW_PORT}`,
    cwd: PROJECT_DIRECTORY,
    url: PREVIEW_URL,
    reuseExistingServer: process.env.PREVIEW_URL !== undefined,
    timeout: 300_000,
  },
});
