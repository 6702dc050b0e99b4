import type { Page } from '@playwright/test';

const QUIET_PERIOD_MS = 250;

// A skeleton or a spinner never stops changing.
const MAXIMUM_WAIT_MS = 2000;

/** Resolves when the fonts have loaded and the DOM has stopped changing. */
export async function waitUntilStable(page: Page): Promise<void> {
  await page.evaluate(
    async ({ quietPeriod, maximumWait }) => {
      const startTime = performance.now();
      let lastChangeTime = startTime;
      const observer = new MutationObserver(() => (lastChangeTime = performance.now()));
      observer.observe(document.body, { subtree: true, childList: true, attributes: true });

      let currentTime: number;
      do currentTime = await new Promise(requestAnimationFrame);
      while (currentTime - lastChangeTime < quietPeriod && currentTime - startTime < maximumWait);

      observer.disconnect();
      await document.fonts.ready;
    },
    { quietPeriod: QUIET_PERIOD_MS, maximumWait: MAXIMUM_WAIT_MS },
  );
}
