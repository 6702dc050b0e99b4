import { createRequiredContext } from '../context/createRequiredContext';
import type { ShopSettings } from '../domain/masterRecords';

/** The open shop's settings record. It is loaded before any of the shop's screens renders. */
export const [ShopSettingsContext, useShopSettings] =
  createRequiredContext<ShopSettings>('ShopSettingsContext');
