import { createRequiredContext } from '../context/createRequiredContext';

/** Deletes this device's copy of the open shop. Sign out first, so that no screen still reads it. */
export const [EraseShopContext, useEraseShop] =
  createRequiredContext<() => Promise<void>>('EraseShopContext');
