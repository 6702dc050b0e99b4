import { v5 as createUuidV5, v7 as createUuidV7 } from 'uuid';

export function createId(): string {
  return createUuidV7();
}

/** Derived, so that two devices that price one product at one level edit the same record. */
export function getProductPriceId(productId: string, priceLevelId: string): string {
  return createUuidV5(productId, priceLevelId);
}
