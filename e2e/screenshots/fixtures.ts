import path from 'node:path';
import { test as base, expect } from '@playwright/test';
import { failOnPageErrors } from '../support/failOnPageErrors';
import { ScreenshotPhone } from './ScreenshotPhone';

export { MAIN_VARIANTS } from './ScreenshotPhone';
export { expect };

export const test = base.extend<{ phone: ScreenshotPhone }>({
  async phone({ page }, use, testInfo) {
    const area = path.basename(testInfo.file, '.spec.ts');
    await failOnPageErrors(page, () => use(new ScreenshotPhone(page, area)));
  },
});
