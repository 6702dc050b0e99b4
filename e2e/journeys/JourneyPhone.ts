import { randomUUID } from 'node:crypto';
import { expect } from '@playwright/test';
import type { SentCode } from '../../dev/preview/phoneHandle';
import { API_URL } from '../support/environment';
import { PhoneDriver } from '../support/PhoneDriver';

/** Tests share one server, so each signs in with an address of its own. */
export function createEmailAddress(): string {
  return `${randomUUID().slice(0, 8)}@example.com`;
}

/** A phone that talks to the real server. */
export class JourneyPhone extends PhoneDriver {
  async pressButton(name: string | RegExp): Promise<void> {
    await this.page.getByRole('button', { name, exact: true }).last().click();
  }

  async fillField(name: string, text: string): Promise<void> {
    await this.page.getByRole('textbox', { name, exact: true }).fill(text);
  }

  /** Starts the app and signs in with the code that the server's worker delivers. */
  async signIn(emailAddress: string): Promise<void> {
    await this.launch({ apiUrl: API_URL });
    const earlierCodeCount = (await this.#listCodes(emailAddress)).length;
    await this.page.getByRole('tab', { name: 'E-mail' }).click();
    await this.fillField('E-mail address', emailAddress);
    await this.pressButton('Send code');

    await expect.poll(() => this.#listCodes(emailAddress)).toHaveLength(earlierCodeCount + 1);
    const [newestCode] = await this.#listCodes(emailAddress);
    await this.fillField('Six-digit code', newestCode?.code ?? '');
  }

  /** Signs in as a new owner and sets up a shop, which ends on Home. */
  async openNewShop(emailAddress = createEmailAddress()): Promise<void> {
    await this.signIn(emailAddress);
    await this.fillField('Shop name', 'Bolt & Beam');
    await this.fillField('Your name', 'Alex Morgan');
    await this.pressButton('Open my shop');
    await this.waitUntilShopIsOpen();
  }

  /** The device keeps its network, but no request reaches the API. It outlasts a reload. */
  async disconnectApi(): Promise<void> {
    await this.page.route(`${API_URL}/**`, route => route.abort('connectionrefused'));
  }

  async reconnectApi(): Promise<void> {
    await this.page.unroute(`${API_URL}/**`);
  }

  async restart(): Promise<void> {
    await this.page.reload();
    await this.waitUntilShopIsOpen();
  }

  async #listCodes(address: string): Promise<SentCode[]> {
    const response = await this.page.request.get(`${API_URL}/dev/messages`, {
      params: { address },
    });
    return response.json();
  }
}
