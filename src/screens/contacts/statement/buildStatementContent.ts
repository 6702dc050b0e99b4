import type { Money } from '../../../domain/units';
import type { Formatters } from '../../../i18n/formatters';
import type { PrintContent, PrintField } from '../../../printing/printLayout';
import type { FullStatement } from '../../../services/parties/statementEntries';
import { describeEntry, type ContactsTranslator } from './describeEntry';
import { listAgeingSegments } from './listAgeingSegments';

function buildRows(
  statement: FullStatement,
  t: ContactsTranslator,
  formatters: Formatters,
): string[][] {
  const { formatDate, formatMoney, formatSignedMoney } = formatters;
  return [
    // These are part of the balance brought forward, so they have no amount of their own.
    ...statement.settledEntries.map(entry => [
      `${entry.number} · ${t('paper.settled', { amount: formatMoney(entry.total) })}`,
      formatDate(entry.businessDate),
      '',
      '',
    ]),
    [
      t('statement.broughtForward'),
      formatDate(statement.range.from),
      '',
      formatMoney(statement.broughtForward),
    ],
    ...statement.entries.map(entry => [
      `${entry.number} · ${describeEntry(entry, t, formatters)}`,
      formatDate(entry.businessDate),
      formatSignedMoney(entry.amount),
      formatMoney(entry.runningTotal),
    ]),
  ];
}

function buildBalanceField(
  balance: Money,
  t: ContactsTranslator,
  { formatMoney }: Formatters,
): PrintField {
  return {
    label: t(balance < 0 ? 'paper.credit' : 'paper.balanceDue'),
    value: formatMoney(Math.abs(balance)),
  };
}

function buildTotals(
  statement: FullStatement,
  t: ContactsTranslator,
  formatters: Formatters,
): PrintField[] {
  const { formatDate, formatMoney } = formatters;
  const { party, range, closingBalance } = statement;
  const rangeBalance = {
    label: t('statement.balanceOn', { date: formatDate(range.to) }),
    value: formatMoney(closingBalance),
  };
  const ageing = listAgeingSegments(statement.ageing).map(({ name, amount }) => ({
    label: t(`ageing.${name}`),
    value: formatMoney(amount),
  }));
  return [
    ...(closingBalance === party.balance ? [] : [rangeBalance]),
    { ...buildBalanceField(party.balance, t, formatters), isStrong: true },
    ...ageing,
  ];
}

/** Decides what a shared or printed statement shows. */
export function buildStatementContent(
  statement: FullStatement,
  t: ContactsTranslator,
  formatters: Formatters,
): PrintContent {
  const { party, range } = statement;
  const period = [range.from, range.to]
    .map(date => formatters.formatDate(date, 'full'))
    .join(' – ');
  const details = [
    { label: t('common:dateRange.title'), value: period },
    { label: t('common:fields.phone'), value: party.phone ?? '' },
    { label: t('common:fields.address'), value: party.address ?? '' },
    // A chat previews only the top of the first image.
    buildBalanceField(party.balance, t, formatters),
  ];
  return {
    title: t('statement.title'),
    reference: party.name,
    details: details.filter(detail => detail.value !== ''),
    table: {
      headings: [
        t('paper.document'),
        t('common:fields.date'),
        t('common:fields.amount'),
        t('paper.balance'),
      ],
      rows: buildRows(statement, t, formatters),
    },
    totals: buildTotals(statement, t, formatters),
  };
}
