import { toMoneyCell, toQuantityCell } from '../../../domain/csv';
import { listStockMovements, type ProductMovement } from '../../../services/reports/productTotals';
import {
  listStockValues,
  type ProductStockValue,
} from '../../../services/reports/stockValueReport';
import { tabulateRows, type Breakdown } from './breakdown';
import { describeProduct, listProductColumns } from './productParts';

export const stockMovement: Breakdown<ProductMovement> = {
  listRows: listStockMovements,
  describeRow(row, context) {
    const { t, formatQuantity, formatSignedQuantity, openFigure } = context;
    const { productId, unit, quantityIn, quantityOut } = row;
    const product = describeProduct(row, context);
    return {
      ...product,
      subtitle: t('rows.inAndOut', {
        amountIn: formatQuantity(quantityIn),
        amountOut: formatQuantity(quantityOut),
      }),
      value: formatSignedQuantity(quantityIn - quantityOut, unit),
      onPress: () => openFigure({ type: 'productMovement', productId, unit }, product.title),
    };
  },
  toCsvRows: (rows, context) =>
    tabulateRows(rows, [
      ...listProductColumns(context),
      [context.t('columns.quantityIn'), row => toQuantityCell(row.quantityIn)],
      [context.t('columns.quantityOut'), row => toQuantityCell(row.quantityOut)],
    ]),
};

export const stockValue: Breakdown<ProductStockValue> = {
  isCurrentState: true,
  listRows: listStockValues,
  describeRow(row, context) {
    const { t, formatMoney, formatQuantity, navigation, scope } = context;
    const params = { productId: row.productId, storeId: scope.storeId ?? undefined };
    return {
      ...describeProduct(row, context),
      ...(row.stockValue === null
        ? { badge: { label: t('noCost'), tone: 'warning' } }
        : { value: formatMoney(row.stockValue), weight: row.stockValue }),
      subtitle: formatQuantity(row.quantity, row.unit),
      isNegative: row.quantity < 0,
      onPress: () => navigation.push('StockHistory', params),
    };
  },
  toCsvRows: (rows, context) =>
    tabulateRows(rows, [
      ...listProductColumns(context),
      [context.t('common:fields.quantity'), row => toQuantityCell(row.quantity)],
      [context.t('figures.stockValue'), row => toMoneyCell(row.stockValue)],
    ]),
};
