import { expect, type Page } from '@playwright/test';
import type { SentCode } from '../../dev/preview/phoneHandle';
import { API_URL } from '../support/environment';
import { captureWebPage } from '../support/webPages';
import { test as base } from './fixtures';

export const DESKTOP_VIEWPORT = { width: 1366, height: 860 };

/** The owner's computer. */
export class BackOfficeBrowser {
  constructor(readonly page: Page) {}

  async open(path = ''): Promise<void> {
    await this.page.goto(`${API_URL}/admin${path}`);
  }

  /** Returns the code that the server's worker delivers. */
  async requestCode(address: string): Promise<string> {
    const earlierCodeCount = (await this.#listCodes(address)).length;
    await this.page.getByLabel('Phone number or e-mail').fill(address);
    await this.page.getByRole('button', { name: 'Send code' }).click();
    await expect.poll(() => this.#listCodes(address)).toHaveLength(earlierCodeCount + 1);
    const [newestCode] = await this.#listCodes(address);
    return newestCode?.code ?? '';
  }

  async enterCode(code: string): Promise<void> {
    await this.page.getByLabel('Six-digit code').fill(code);
    await this.page.getByRole('button', { name: 'Sign in' }).click();
  }

  async signIn(address: string): Promise<void> {
    await this.open();
    await this.enterCode(await this.requestCode(address));
    await expect(this.page.getByLabel('Six-digit code')).toBeHidden();
  }

  /** Waits for `text`, runs axe, and writes the screenshots. */
  async capture(name: string, text: string | RegExp): Promise<void> {
    await expect(this.page.getByText(text).filter({ visible: true }).first()).toBeVisible();
    await this.page.mouse.move(0, 0);
    await captureWebPage(this.page, 'backOffice', name);
  }

  async #listCodes(address: string): Promise<SentCode[]> {
    const response = await this.page.request.get(`${API_URL}/dev/messages`, {
      params: { address },
    });
    return response.json();
  }
}

export const test = base.extend<{ computer: BackOfficeBrowser }>({
  async computer({ browser }, use) {
    const context = await browser.newContext({ viewport: DESKTOP_VIEWPORT });
    const page = await context.newPage();
    const errors: string[] = [];
    page.on('pageerror', error => errors.push(error.message));
    page.on('console', message => {
      if (message.text().includes('Content Security Policy')) errors.push(message.text());
    });
    await use(new BackOfficeBrowser(page));
    await context.close();
    expect(errors).toEqual([]);
  },
});
