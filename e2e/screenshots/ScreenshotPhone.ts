import path from 'node:path';
import type { FakeDeviceState } from '../../dev/fakes/fakeDevice';
import type { SeededShop } from '../../dev/preview/launchOptions';
import type { Language } from '../../src/i18n';
import { PHONE_VIEWPORT } from '../support/baseConfig';
import { PROJECT_DIRECTORY } from '../support/environment';
import { PhoneDriver } from '../support/PhoneDriver';
import { getSnapshotPath, loadSnapshot, saveSnapshot } from './demoSnapshots';
import { waitUntilStable } from './waitUntilStable';

interface Appearance {
  colorScheme: 'light' | 'dark';
  viewport: { width: number; height: number };
  language: Language;
}

const LIGHT: Appearance = { colorScheme: 'light', viewport: PHONE_VIEWPORT, language: 'en' };
const APPEARANCES = {
  light: LIGHT,
  dark: { ...LIGHT, colorScheme: 'dark' },
  narrow: { ...LIGHT, viewport: { width: 320, height: 640 } },
  tablet: { ...LIGHT, viewport: { width: 820, height: 1180 } },
  spanish: { ...LIGHT, language: 'es' },
  chinese: { ...LIGHT, language: 'zh' },
} satisfies Record<string, Appearance>;

type Variant = keyof typeof APPEARANCES;

/** The variants in which every main screen is captured. */
export const MAIN_VARIANTS: readonly Variant[] = ['narrow', 'tablet', 'spanish'];

type ShopOptions = Omit<SeededShop, 'kind'> & { deviceState?: Partial<FakeDeviceState> };

export class ScreenshotPhone extends PhoneDriver {
  constructor(
    page: PhoneDriver['page'],
    private readonly area: string,
  ) {
    super(page);
  }

  async openEmptyShop({ deviceState, ...shop }: ShopOptions = {}): Promise<void> {
    await this.launch({ shouldReset: true, seededShop: { ...shop, kind: 'empty' }, deviceState });
    await this.waitUntilShopIsOpen();
  }

  async openDemoShop({ deviceState, ...shop }: ShopOptions = {}): Promise<void> {
    const seededShop: SeededShop = { ...shop, kind: 'demo' };
    const snapshotPath = await getSnapshotPath(this.page, seededShop);
    if (!(await loadSnapshot(this.page, snapshotPath))) {
      await this.launch({ shouldReset: true, seededShop });
      await saveSnapshot(this.page, snapshotPath);
    }
    await this.launch({ deviceState });
    await this.waitUntilShopIsOpen();
  }

  /** Writes `screenshots/<area>/<name>-<variant>.png` for light, dark and `extraVariants`. */
  async capture(name: string, extraVariants: readonly Variant[] = []): Promise<void> {
    // A pointer left on a control would show its hover state.
    await this.page.mouse.move(0, 0);
    for (const variant of ['light', 'dark', ...extraVariants] as const) {
      await this.#applyAppearance(APPEARANCES[variant]);
      await waitUntilStable(this.page);
      await this.page.screenshot({
        path: path.join(PROJECT_DIRECTORY, 'screenshots', this.area, `${name}-${variant}.png`),
      });
    }
    await this.#applyAppearance(LIGHT);
  }

  async #applyAppearance({ colorScheme, viewport, language }: Appearance): Promise<void> {
    await this.page.emulateMedia({ colorScheme });
    await this.page.setViewportSize(viewport);
    await this.page.evaluate(value => window.phone.changeLanguage(value), language);
  }
}
