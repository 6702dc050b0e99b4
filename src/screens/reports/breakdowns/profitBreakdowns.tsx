import { IconTile } from '../../../components';
import { toMoneyCell } from '../../../domain/csv';
import { getGrossMargin } from '../../../domain/reportPeriods';
import {
  listExpensesByCategory,
  type CategoryExpenses,
} from '../../../services/reports/listExpensesByCategory';
import { listProfitByProduct, type ProductProfit } from '../../../services/reports/productTotals';
import { APPEARANCE_BY_TYPE } from '../../documents/documentAppearance';
import { tabulateRows, type Breakdown } from './breakdown';
import { describeProduct, listProductColumns } from './productParts';

export const profitByProduct: Breakdown<ProductProfit> = {
  listRows: listProfitByProduct,
  describeRow(row, context) {
    const { t, formatMoney, formatRate, openFigure } = context;
    const product = describeProduct(row, context);
    const margin = getGrossMargin(row.grossProfit, row.netSales);
    const hasCost = row.uncostedSales === 0;
    return {
      ...product,
      subtitle: hasCost && margin !== null ? t('rows.margin', { rate: formatRate(margin) }) : '',
      value: formatMoney(row.grossProfit),
      isNegative: row.grossProfit < 0,
      badge: hasCost ? undefined : { label: t('noCost'), tone: 'warning' },
      weight: row.grossProfit,
      onPress: () => openFigure({ type: 'productProfit', productId: row.productId }, product.title),
    };
  },
  toCsvRows: (rows, context) =>
    tabulateRows(rows, [
      ...listProductColumns(context),
      [context.t('figures.netSales'), row => toMoneyCell(row.netSales)],
      [context.t('figures.costOfGoods'), row => toMoneyCell(row.costOfGoods)],
      [context.t('figures.grossProfit'), row => toMoneyCell(row.grossProfit)],
      [context.t('figures.uncostedSales'), row => toMoneyCell(row.uncostedSales)],
    ]),
};

export const expensesByCategory: Breakdown<CategoryExpenses> = {
  listRows: listExpensesByCategory,
  describeRow({ category, documentCount, amount }, { t, formatMoney, getCountValues, openFigure }) {
    const title = category ?? t('noCategory');
    return {
      key: JSON.stringify(category),
      leading: <IconTile {...APPEARANCE_BY_TYPE.expense} />,
      title,
      subtitle: t('rows.expenseCount', getCountValues(documentCount)),
      value: formatMoney(amount),
      weight: amount,
      onPress: () => openFigure({ type: 'categoryExpenses', category }, title),
    };
  },
  toCsvRows: (rows, { t }) =>
    tabulateRows(rows, [
      [t('columns.category'), row => row.category ?? t('noCategory')],
      [t('common:fields.amount'), row => toMoneyCell(row.amount)],
    ]),
};
