import type { LedgerDocument } from '../../src/domain/documents';
import type { Party } from '../../src/domain/masterRecords';
import type { Money } from '../../src/domain/units';
import type { TradeInput } from '../../src/services/documents/documentInput';
import type { Ledger } from '../../src/services/ledger';
import { postTrade } from './factories';

/** Posts an unpaid sale to a customer, or an unpaid purchase from a supplier, for `total`. */
export function postOnAccount(
  ledger: Ledger,
  party: Party,
  total: Money,
  fields: Partial<TradeInput> = {},
): Promise<LedgerDocument> {
  const line = { productId: null, name: 'Goods', unit: 'box', quantity: 1000, unitPrice: total };
  const type = party.kind === 'customer' ? 'sale' : 'purchase';
  return postTrade(ledger, [line], { type, partyId: party.id, ...fields });
}
