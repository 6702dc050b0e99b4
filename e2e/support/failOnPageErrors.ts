import { expect, type Page } from '@playwright/test';

/** Fails the test if `page` throws an uncaught error while `runTest` runs. */
export async function failOnPageErrors(page: Page, runTest: () => Promise<void>): Promise<void> {
  const errors: Error[] = [];
  page.on('pageerror', error => errors.push(error));
  page.on('console', message => {
    // React reports here what an error boundary has caught.
    if (message.type() === 'error') console.error(`[browser] ${message.text().slice(0, 800)}`);
  });
  await runTest();
  expect(errors.map(error => error.stack)).toEqual([]);
}
