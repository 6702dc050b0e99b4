import { Avatar } from '../../../components';
import { toMoneyCell, toPercentCell } from '../../../domain/csv';
import { listAgeingByCustomer, type CustomerAgeing } from '../../../services/reports/ageingReport';
import { listCashFlowByAccount, type AccountCashFlow } from '../../../services/reports/cashReport';
import { listTaxByRate, type TaxByRate } from '../../../services/reports/taxReport';
import { FundAccountTile } from '../../funds/components/FundAccountTile';
import { tabulateRows, type Breakdown } from './breakdown';

export const ageingByCustomer: Breakdown<CustomerAgeing> = {
  isCurrentState: true,
  listRows: (ledger, _scope, page) => listAgeingByCustomer(ledger, page),
  describeRow: (row, { t, formatMoney, getCountValues, navigation }) => ({
    key: row.partyId,
    leading: <Avatar name={row.name} />,
    title: row.name,
    subtitle:
      row.oldestDayCount === 0
        ? t('rows.fromToday')
        : t('rows.oldest', getCountValues(row.oldestDayCount)),
    value: formatMoney(row.total),
    onPress: () => navigation.push('Statement', { partyId: row.partyId }),
  }),
  toCsvRows: (rows, { t }) =>
    tabulateRows(rows, [
      [t('columns.customer'), row => row.name],
      [t('contacts:ageing.upTo30'), row => toMoneyCell(row.buckets[0])],
      [t('contacts:ageing.upTo60'), row => toMoneyCell(row.buckets[1])],
      [t('contacts:ageing.upTo90'), row => toMoneyCell(row.buckets[2])],
      [t('contacts:ageing.over90'), row => toMoneyCell(row.buckets[3])],
      [t('common:fields.total'), row => toMoneyCell(row.total)],
    ]),
};

export const cashByAccount: Breakdown<AccountCashFlow> = {
  listRows: listCashFlowByAccount,
  describeRow: (row, { t, formatMoney, formatSignedMoney, openFigure }) => ({
    key: row.id,
    leading: <FundAccountTile account={row} />,
    title: row.name,
    subtitle: t('rows.inAndOut', {
      amountIn: formatMoney(row.moneyIn),
      amountOut: formatMoney(row.moneyOut),
    }),
    value: formatSignedMoney(row.netChange),
    isNegative: row.netChange < 0,
    onPress: () => openFigure({ type: 'accountChange', fundAccountId: row.id }, row.name),
  }),
  toCsvRows: (rows, { t }) =>
    tabulateRows(rows, [
      [t('columns.account'), row => row.name],
      [t('figures.moneyIn'), row => toMoneyCell(row.moneyIn)],
      [t('figures.moneyOut'), row => toMoneyCell(row.moneyOut)],
      [t('figures.netChange'), row => toMoneyCell(row.netChange)],
    ]),
};

export const taxByRate: Breakdown<TaxByRate> = {
  listRows: listTaxByRate,
  describeRow({ side, taxRate, netAmount, taxAmount }, { t, formatMoney, formatRate, openFigure }) {
    const title = t('rows.taxed', { side: t(`taxSides.${side}`), rate: formatRate(taxRate) });
    return {
      key: `${side} ${taxRate}`,
      title,
      subtitle: t('rows.taxBase', { amount: formatMoney(netAmount) }),
      value: formatMoney(taxAmount),
      isNegative: taxAmount < 0,
      onPress: () => openFigure({ type: 'tax', side, taxRate }, title),
    };
  },
  toCsvRows: (rows, { t }) =>
    tabulateRows(rows, [
      [t('columns.side'), row => t(`taxSides.${row.side}`)],
      [t('columns.rate'), row => toPercentCell(row.taxRate)],
      [t('columns.netAmount'), row => toMoneyCell(row.netAmount)],
      [t('common:fields.tax'), row => toMoneyCell(row.taxAmount)],
    ]),
};
