import path from 'node:path';
import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';
import { PROJECT_DIRECTORY } from './environment';

const COLOR_SCHEMES = ['dark', 'light'] as const;

/** Runs axe in both themes, and checks that nothing overflows the viewport sideways. */
export async function expectAccessible(page: Page): Promise<void> {
  for (const colorScheme of COLOR_SCHEMES) {
    await page.emulateMedia({ colorScheme });
    const { violations } = await new AxeBuilder({ page }).analyze();
    expect(violations.map(({ id, nodes }) => `${id}: ${nodes[0]?.html}`)).toEqual([]);
  }
  const overflow = await page.evaluate(() => document.documentElement.scrollWidth - innerWidth);
  expect(overflow).toBeLessThanOrEqual(0);
}

/** Checks a page of the server, then writes `screenshots/<area>/<name>-<light|dark>.png`. */
export async function captureWebPage(page: Page, area: string, name: string): Promise<void> {
  await page.waitForLoadState();
  await page.evaluate(() => document.fonts.ready);
  await expectAccessible(page);
  for (const colorScheme of COLOR_SCHEMES) {
    await page.emulateMedia({ colorScheme });
    await page.screenshot({
      path: path.join(PROJECT_DIRECTORY, 'screenshots', area, `${name}-${colorScheme}.png`),
    });
  }
}
