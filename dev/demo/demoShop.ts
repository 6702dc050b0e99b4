import type { LedgerDocument } from '../../src/domain/documents';
import type { Member, Party, Product } from '../../src/domain/masterRecords';
import type { Quantity } from '../../src/domain/units';
import type { Ledger } from '../../src/services/ledger';
import type { Random } from '../random';

export interface DemoRecords {
  products: Product[];
  customers: Party[];
  suppliers: { party: Party; products: Product[] }[];
  members: Member[];
  bankAccountId: string;
  walletAccountId: string;
  secondStoreId: string | null;
}

/** The state that the demo's activities share. */
export interface DemoShop extends DemoRecords {
  /** Its clock is simulated. */
  ledger: Ledger;
  random: Random;
  /** 0 is today. */
  daysAgo: number;
  latestCreditSale?: LedgerDocument;
  latestPurchase?: LedgerDocument;
}

export type Activity = (shop: DemoShop) => Promise<unknown>;

/** Random sales leave this much, so that the only alerts are the ones that the demo stages. */
export const RESERVED_QUANTITY: Quantity = 8000;

export function findByName<Item extends { name: string }>(items: Item[], name: string): Item {
  const item = items.find(candidate => candidate.name === name);
  if (item === undefined) throw new Error(`The demo shop has no record with name=${name}`);
  return item;
}
