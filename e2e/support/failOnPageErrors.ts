import { expect, type Page } from '@playwright/test';
import { INJECTED_FAULT_MESSAGE } from '../../dev/preview/phone/instrumentDatabases';

/** Fails the test on an uncaught error, or on a crash report that no injected fault explains. */
export async function failOnPageErrors(page: Page, runTest: () => Promise<void>): Promise<void> {
  const errors: Error[] = [];
  page.on('pageerror', error => errors.push(error));
  page.on('console', message => {
    // React reports here what an error boundary has caught.
    if (message.type() === 'error') console.error(`[browser] ${message.text().slice(0, 800)}`);
  });
  await runTest();
  expect(errors.map(error => error.stack)).toEqual([]);

  const crashReports = await page.evaluate(
    () => window.phone?.controls.getState().crashReports.map(String) ?? [],
  );
  expect(crashReports.filter(report => !report.includes(INJECTED_FAULT_MESSAGE))).toEqual([]);
}
