import { expect, type Page } from '@playwright/test';

/** Works the mini-shop's pages as a customer does. */
export class StorefrontCustomer {
  constructor(readonly page: Page) {}

  /** `unitCount` above 1 presses the stepper that replaces the Add button. */
  async addProduct(name: string, unitCount = 1): Promise<void> {
    await this.page.getByRole('button', { name: `Add ${name}` }).click();
    for (let count = 1; count < unitCount; count++)
      await this.page.getByRole('button', { name: `More ${name}` }).click();
    await expect(this.page.getByLabel(`Quantity of ${name}`)).toHaveValue(String(unitCount));
  }

  async openCart(): Promise<void> {
    await this.page.getByRole('link', { name: /View cart/ }).click();
    await this.expectHeading('Your cart');
  }

  async fillDetails({ name = 'Maria Santos', phone = '202 555 0142', note = '' } = {}) {
    await this.page.getByRole('textbox', { name: 'Name' }).fill(name);
    await this.page.getByRole('textbox', { name: 'Phone' }).fill(phone);
    await this.page.getByRole('textbox', { name: 'Note' }).fill(note);
  }

  async placeOrder(): Promise<void> {
    await this.page.getByRole('button', { name: /Place order/ }).click();
  }

  /** The timeout covers one interval of the status page's polling. */
  async expectHeading(name: string): Promise<void> {
    await expect(this.page.getByRole('heading', { name })).toBeVisible({ timeout: 30_000 });
  }
}
