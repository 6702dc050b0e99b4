import { toMoneyCell, toPercentCell, toQuantityCell } from '../../domain/csv';
import { escapeText } from '../../domain/importing/textCells';
import type { PartyKind } from '../../domain/masterRecords';
import { requirePermission, type Ledger } from '../ledger';
import { listCategories } from '../products/categories';
import { isBuiltInLevel } from '../products/priceLevels';
import { writeTable, type ExportColumn, type ExportTarget } from './csvExport';
import { createNameRegistry } from './nameRegistry';
import {
  listSharedLevels,
  listStoredParties,
  listStoredProducts,
  loadLevelPrices,
  type StoredParty,
  type StoredProduct,
} from './storedRecords';

/** The same in every language. It lets an edited file update the records that it came from. */
const ID_HEADER = 'Tillbook ID';

export async function exportProducts(ledger: Ledger, target: ExportTarget): Promise<void> {
  requirePermission(ledger, 'reports');
  const { t } = target;
  const categories = createNameRegistry(await listCategories(ledger));
  const levels = (await listSharedLevels(ledger)).filter(level => !isBuiltInLevel(level.id));
  const getLevelPrice = await loadLevelPrices(ledger);
  const columns: ExportColumn<StoredProduct>[] = [
    [t('fields.name'), product => escapeText(product.name)],
    [t('fields.barcode'), product => escapeText(product.barcode)],
    [t('fields.sku'), product => escapeText(product.sku)],
    [t('fields.category'), product => escapeText(categories.getName(product.categoryId))],
    [t('fields.unit'), product => escapeText(product.unit)],
    [t('fields.retailPrice'), product => toMoneyCell(product.retailPrice)],
    [t('fields.wholesalePrice'), product => toMoneyCell(product.wholesalePrice)],
    [t('fields.purchasePrice'), product => toMoneyCell(product.purchasePrice)],
    ...levels.map(({ id, name }): ExportColumn<StoredProduct> => [
      `${t('export.columns.levelPrice')}: ${name}`,
      product => toMoneyCell(getLevelPrice(product.id, id)),
    ]),
    [t('fields.stock'), product => toQuantityCell(product.quantity)],
    [t('fields.openingUnitCost'), product => toMoneyCell(product.openingUnitCost)],
    [t('fields.safeMin'), product => toQuantityCell(product.safeMin)],
    [t('fields.safeMax'), product => toQuantityCell(product.safeMax)],
    [t('fields.taxRate'), product => toPercentCell(product.taxRate)],
    [t('fields.isPublishedOnline'), product => t(product.isPublishedOnline ? 'yes' : 'no')],
    [t('fields.isArchived'), product => t(product.isArchived ? 'yes' : 'no')],
    [ID_HEADER, product => product.id],
  ];
  await writeTable(target, columns, await listStoredProducts(ledger));
}

export async function exportParties(
  ledger: Ledger,
  kind: PartyKind,
  target: ExportTarget,
): Promise<void> {
  requirePermission(ledger, 'reports');
  const { t } = target;
  const levels = createNameRegistry(await listSharedLevels(ledger));
  const customerColumns: ExportColumn<StoredParty>[] = [
    [t('fields.creditLimit'), party => toMoneyCell(party.creditLimit)],
    [t('fields.priceLevel'), party => escapeText(levels.getName(party.priceLevelId))],
  ];
  const columns: ExportColumn<StoredParty>[] = [
    [t('fields.name'), party => escapeText(party.name)],
    [t('fields.phone'), party => escapeText(party.phone)],
    [t('fields.address'), party => escapeText(party.address)],
    [t('fields.balance'), party => toMoneyCell(party.balance)],
    [t('fields.openingDate'), party => party.openingDate],
    ...(kind === 'customer' ? customerColumns : []),
    [t('fields.isArchived'), party => t(party.isArchived ? 'yes' : 'no')],
    [ID_HEADER, party => party.id],
  ];
  await writeTable(target, columns, await listStoredParties(ledger, kind));
}
