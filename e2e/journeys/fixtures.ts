import { test as base, expect } from '@playwright/test';
import { failOnPageErrors } from '../support/failOnPageErrors';
import { JourneyPhone } from './JourneyPhone';

export { createEmailAddress } from './JourneyPhone';
export { expect };

interface JourneyFixtures {
  phone: JourneyPhone;
  /** Another device, with its own storage. */
  secondPhone: JourneyPhone;
}

export const test = base.extend<JourneyFixtures>({
  async phone({ page }, use) {
    await failOnPageErrors(page, () => use(new JourneyPhone(page)));
  },
  async secondPhone({ browser }, use) {
    const context = await browser.newContext();
    const page = await context.newPage();
    await failOnPageErrors(page, () => use(new JourneyPhone(page)));
    await context.close();
  },
});
