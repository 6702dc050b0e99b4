import { sql } from 'kysely';
import { getLocalValue, setLocalValue } from '../../database/localValues';
import { sumBy } from '../../domain/arithmetic';
import { shiftBusinessDate } from '../../domain/businessDate';
import type { BusinessDate, Money } from '../../domain/units';
import { getToday, runInTransaction, type Ledger } from '../ledger';

const REMINDER_DATES_KEY = 'debtReminderDates';

type ReminderDates = Record<string, BusinessDate>;

export interface Debtor {
  partyId: string;
  name: string;
  balance: Money;
  overdueAmount: Money;
  oldestDate: BusinessDate;
  /** When this device last shared the customer's statement. */
  remindedDate: BusinessDate | null;
}

export interface DebtorList {
  /** By overdue amount, then by balance. */
  debtors: Debtor[];
  overdueTotal: Money;
  overdueCount: number;
}

async function getReminderDates({ database }: Ledger): Promise<ReminderDates> {
  return (await getLocalValue<ReminderDates>(database, REMINDER_DATES_KEY)) ?? {};
}

/** Lists every customer who owes. An amount is overdue when it is older than `termDayCount` days. */
export async function listDebtors(ledger: Ledger, termDayCount: number): Promise<DebtorList> {
  const dueDate = shiftBusinessDate(getToday(ledger), -termDayCount);
  const { rows } = await sql<Omit<Debtor, 'remindedDate'>>`
    SELECT debts.*, parties.name
    FROM (
      SELECT partyId, sum(outstanding) AS balance, min(businessDate) AS oldestDate,
        coalesce(sum(outstanding) FILTER (WHERE businessDate < ${dueDate}), 0) AS overdueAmount
      FROM openItems
      GROUP BY partyId
    ) AS debts
    JOIN parties ON parties.id = debts.partyId
    WHERE parties.kind = 'customer'
    ORDER BY overdueAmount DESC, balance DESC, normalizedName
  `.execute(ledger.database);
  const reminderDates = await getReminderDates(ledger);
  return {
    debtors: rows.map(row => ({ ...row, remindedDate: reminderDates[row.partyId] ?? null })),
    overdueTotal: sumBy(rows, row => row.overdueAmount),
    overdueCount: rows.filter(row => row.overdueAmount > 0).length,
  };
}

export function recordReminder(ledger: Ledger, partyId: string): Promise<void> {
  return runInTransaction(ledger, async transaction => {
    const dates = { ...(await getReminderDates(transaction)), [partyId]: getToday(transaction) };
    await setLocalValue(transaction.database, REMINDER_DATES_KEY, dates);
  });
}
