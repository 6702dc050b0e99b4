import { indexBy } from '../../domain/collections';
import type { DocumentLine } from '../../domain/documents';
import { validateLineCount, validateLineQuantity } from '../../domain/documentValidation';
import { DomainError } from '../../domain/errors';
import { cleanName } from '../../domain/text';
import { QUANTITY_SCALE } from '../../domain/units';
import type { Ledger } from '../ledger';
import { getRecord, getRecords } from '../records/getRecords';
import type { DocumentContent, StockInput } from './documentInput';

async function buildLines(ledger: Ledger, input: StockInput): Promise<DocumentLine[]> {
  const productIds = input.lines.map(line => line.productId);
  const products = indexBy(await getRecords(ledger, 'products', productIds), ({ id }) => id);
  return input.lines.map(({ productId, quantity, countedLedgerTime }) => {
    const product = products.get(productId);
    if (!product) throw new DomainError('ledger.recordNotFound');
    return {
      productId,
      name: product.name,
      unit: product.unit,
      packFactor: QUANTITY_SCALE,
      quantity,
      unitPrice: 0,
      lineTotal: 0,
      discountShare: 0,
      taxRate: 0,
      taxAmount: 0,
      countedLedgerTime: countedLedgerTime ?? null,
      originalLineIndex: null,
    };
  });
}

export async function buildStockContent(
  ledger: Ledger,
  input: StockInput,
): Promise<DocumentContent> {
  const { type, storeId = ledger.actor.storeId, destinationId } = input;
  validateLineCount(input.lines.length);
  const lines = await buildLines(ledger, input);
  for (const line of lines) validateLineQuantity(line, { isZeroAllowed: type === 'stocktake' });

  if (type === 'stockTransfer') {
    if (!destinationId || destinationId === storeId) throw new DomainError('ledger.sameStore');
    await getRecord(ledger, 'stores', destinationId);
    return { lines, destinationId };
  }
  if (type === 'writeOff') {
    const category = cleanName(input.category ?? '');
    if (category === '') throw new DomainError('ledger.reasonRequired');
    return { lines, category };
  }
  return { lines };
}
