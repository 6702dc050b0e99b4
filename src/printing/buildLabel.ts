import type { Product } from '../domain/masterRecords';
import { isMeasuredUnit } from '../domain/measuredUnits';
import type { Formatters } from '../i18n/formatters';
import type { Label } from './encodeTspl';
import { cleanPrintText } from './printLayout';

/** Guards a roll of labels against a delivery of screws counted by the piece. */
export const MAX_LABEL_COUNT = 2000;

export function buildLabel(product: Product, copyCount: number, formatters: Formatters): Label {
  const { name, retailPrice, unit, barcode } = product;
  const unitSuffix = isMeasuredUnit(unit) ? `/${formatters.formatUnit(unit)}` : '';
  const price = retailPrice === null ? '' : formatters.formatMoney(retailPrice) + unitSuffix;
  return { name: cleanPrintText(name), price: price.replace(/\s/g, ' '), barcode, copyCount };
}
