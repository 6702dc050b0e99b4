import { randomInt, randomUUID } from 'node:crypto';
import { expect } from '@playwright/test';
import type { SentCode } from '../../dev/preview/phoneHandle';
import { API_URL } from '../support/environment';
import { PhoneDriver } from '../support/PhoneDriver';

/** Tests share one server, so each signs in with an address of its own. */
export function createEmailAddress(): string {
  return `${randomUUID().slice(0, 8)}@example.com`;
}

export function createPhoneNumber(): string {
  return `+1202${randomInt(5_550_000, 5_560_000)}`;
}

/** A phone that talks to the real server. */
export class JourneyPhone extends PhoneDriver {
  async pressButton(name: string | RegExp): Promise<void> {
    await this.page.getByRole('button', { name, exact: true }).last().click();
  }

  async fillField(name: string, text: string): Promise<void> {
    await this.page.getByRole('textbox', { name, exact: true }).fill(text);
  }

  /**
   * Starts the app and signs in with the code that the server's worker delivers. `address` is an
   * e-mail address or an E.164 phone number.
   */
  async signIn(address: string): Promise<void> {
    await this.launch({ apiUrl: API_URL });
    const earlierCodeCount = (await this.#listCodes(address)).length;
    const isEmail = address.includes('@');
    await this.page.getByRole('tab', { name: isEmail ? 'E-mail' : 'Phone' }).click();
    await this.fillField(isEmail ? 'E-mail address' : 'Phone number', address);
    await this.pressButton('Send code');

    await expect.poll(() => this.#listCodes(address)).toHaveLength(earlierCodeCount + 1);
    const [newestCode] = await this.#listCodes(address);
    await this.fillField('Six-digit code', newestCode?.code ?? '');
  }

  /** Signs in as a new owner and sets up a shop, which ends on Home. */
  async openNewShop(address = createEmailAddress()): Promise<void> {
    await this.signIn(address);
    await this.fillField('Shop name', 'Bolt & Beam');
    await this.fillField('Your name', 'Alex Morgan');
    await this.pressButton('Open my shop');
    await this.waitUntilShopIsOpen();
  }

  /** From Home, sells one of a product that the sale creates. */
  async sellNewItem(name: string, price: string): Promise<void> {
    await this.pressButton('New Sale');
    await this.page.getByRole('searchbox').fill(name);
    await this.pressButton(new RegExp(`Add "${name}"`));
    await this.fillField('Price', price);
    await this.pressButton('Add item');
    await this.pressButton('Save sale');
    await expect(this.page.getByText('Sale saved')).toBeVisible();
    await this.pressButton('Close');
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
    // An invitation is a message without a code.
    const messages: SentCode[] = await response.json();
    return messages.filter(message => message.code);
  }
}
