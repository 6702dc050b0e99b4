import { randomUUID } from 'node:crypto';
import type { Schemas } from '../../src/api/operationTypes';
import { signInThroughApi } from './apiSignIn';

export type ListingEntry = Schemas['ListingEntry'];

export function buildListingEntry(name: string, fields: Partial<ListingEntry> = {}): ListingEntry {
  return {
    id: randomUUID(),
    name,
    unit: 'box',
    price: 1500,
    taxRate: 0,
    categoryName: null,
    imageFileName: null,
    isSoldOut: false,
    ...fields,
  };
}

/** Opens the storefront of a new shop through the API, without the app. */
export async function openStorefront(apiUrl: string, name: string, address: string | null = null) {
  const { api } = await signInThroughApi(apiUrl, `${randomUUID()}@example.com`);
  await api.post('/shop', { body: { name, address, currency: 'USD', storeName: 'Main store' } });
  const { url } = await api.put('/storefront', { body: { isOpen: true } });

  function uploadEntries(entries: ListingEntry[], { isTaxInclusive = true } = {}): Promise<void> {
    const profile = { utcOffsetMinutes: 0, pricing: { currency: 'USD', isTaxInclusive } };
    return api.post('/storefront/listing', { body: { profile, entries, removedProductIds: [] } });
  }
  return { api, url, uploadEntries };
}
