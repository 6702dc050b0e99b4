import type { Ledger } from '../ledger';
import { findProductsByBarcode, type BarcodeMatch } from '../products/findProductsByBarcode';

export interface DuplicateBarcodeMatch extends BarcodeMatch {
  /** The same text for every match of one barcode, whichever form each was typed in. */
  barcode: string;
}

export async function countDuplicateBarcodes({ database }: Ledger): Promise<number> {
  const { barcodeCount } = await database
    .selectFrom('duplicateBarcodes')
    .select(({ fn }) => fn.countAll<number>().as('barcodeCount'))
    .executeTakeFirstOrThrow();
  return barcodeCount;
}

export async function listDuplicateBarcodes(ledger: Ledger): Promise<DuplicateBarcodeMatch[]> {
  const rows = await ledger.database.selectFrom('duplicateBarcodes').select('barcodeKey').execute();
  const duplicates: DuplicateBarcodeMatch[] = [];
  for (const { barcodeKey } of rows) {
    const matches = await findProductsByBarcode(ledger, barcodeKey);
    const barcode = (matches[0]?.pack ?? matches[0]?.product)?.barcode ?? barcodeKey;
    duplicates.push(...matches.map(match => ({ ...match, barcode })));
  }
  return duplicates;
}
