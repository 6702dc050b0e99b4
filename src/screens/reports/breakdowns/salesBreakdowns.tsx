import { Avatar, IconTile } from '../../../components';
import { toMoneyCell, toQuantityCell } from '../../../domain/csv';
import {
  listSalesByCustomer,
  type CustomerSales,
} from '../../../services/reports/listSalesByCustomer';
import { listTotalsByDay, type DayTotals } from '../../../services/reports/periodTotals';
import { listSalesByProduct, type ProductSales } from '../../../services/reports/productTotals';
import type { ReportContext } from '../useReportContext';
import { tabulateRows, type Breakdown } from './breakdown';
import { describeProduct, listProductColumns } from './productParts';

export const salesByProduct: Breakdown<ProductSales> = {
  listRows: listSalesByProduct,
  describeRow(row, context) {
    const { t, formatMoney, formatQuantity, openFigure } = context;
    const product = describeProduct(row, context);
    return {
      ...product,
      subtitle: t('rows.sold', { quantity: formatQuantity(row.soldQuantity, row.unit) }),
      value: formatMoney(row.netSales),
      isNegative: row.netSales < 0,
      weight: row.netSales,
      onPress: () => openFigure({ type: 'productSales', productId: row.productId }, product.title),
    };
  },
  toCsvRows: (rows, context) =>
    tabulateRows(rows, [
      ...listProductColumns(context),
      [context.t('common:fields.quantity'), row => toQuantityCell(row.soldQuantity)],
      [context.t('figures.netSales'), row => toMoneyCell(row.netSales)],
    ]),
};

function getCustomerName({ partyId, name }: CustomerSales, { t }: ReportContext): string {
  return partyId === null ? t('common:walkIn') : (name ?? t('unsyncedName'));
}

export const salesByCustomer: Breakdown<CustomerSales> = {
  listRows: listSalesByCustomer,
  describeRow(row, context) {
    const { t, formatMoney, getCountValues, openFigure } = context;
    const { partyId, netSales } = row;
    const title = getCustomerName(row, context);
    return {
      key: partyId ?? 'walkIn',
      leading:
        partyId === null ? (
          <IconTile icon="walk-outline" tone="neutral" />
        ) : (
          <Avatar name={title} />
        ),
      title,
      subtitle: t('rows.saleCount', getCountValues(row.saleCount)),
      value: formatMoney(netSales),
      isNegative: netSales < 0,
      weight: netSales,
      onPress: () => openFigure({ type: 'customerSales', partyId }, title),
    };
  },
  toCsvRows: (rows, context) =>
    tabulateRows(rows, [
      [context.t('columns.customer'), row => getCustomerName(row, context)],
      [context.t('figures.saleCount'), row => row.saleCount],
      [context.t('figures.netSales'), row => toMoneyCell(row.netSales)],
    ]),
};

export const salesByDay: Breakdown<DayTotals> = {
  listRows: listTotalsByDay,
  describeRow({ businessDate, saleCount, netSales }, context) {
    const { t, formatDate, formatMoney, formatRelativeDate, getCountValues, openFigure } = context;
    const saleCountText = t('rows.saleCount', getCountValues(saleCount));
    const range = { from: businessDate, to: businessDate };
    return {
      key: businessDate,
      title: formatRelativeDate(businessDate),
      subtitle: `${formatDate(businessDate, 'longWeekday')} · ${saleCountText}`,
      value: formatMoney(netSales),
      isNegative: netSales < 0,
      onPress: () => openFigure({ type: 'netSales' }, t('figures.netSales'), range),
    };
  },
  toCsvRows: (rows, { t }) =>
    tabulateRows(rows, [
      [t('common:fields.date'), row => row.businessDate],
      [t('figures.saleCount'), row => row.saleCount],
      [t('figures.returnCount'), row => row.returnCount],
      [t('figures.netSales'), row => toMoneyCell(row.netSales)],
      [t('figures.costOfGoods'), row => toMoneyCell(row.costOfGoods)],
      [t('figures.grossProfit'), row => toMoneyCell(row.grossProfit)],
      [t('figures.uncostedSales'), row => toMoneyCell(row.uncostedSales)],
    ]),
};
