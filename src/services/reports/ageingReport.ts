import { sql } from 'kysely';
import { toSqlList } from '../../database/expressions';
import { calculateAgeing, type AgeingBuckets } from '../../domain/ageing';
import { sumValues } from '../../domain/arithmetic';
import { countDaysBetween } from '../../domain/businessDate';
import { groupBy } from '../../domain/collections';
import type { Money } from '../../domain/units';
import { getToday, requirePermission, type Ledger } from '../ledger';
import { ALL_ROWS } from './reportScope';

// Debts are today's, and belong to the whole shop, so neither query takes a scope.

export interface Ageing {
  total: Money;
  buckets: AgeingBuckets;
}

export interface CustomerAgeing extends Ageing {
  partyId: string;
  name: string;
  oldestDayCount: number;
}

export async function getReceivablesAgeing(ledger: Ledger): Promise<Ageing> {
  requirePermission(ledger, 'reports');
  const days = await ledger.database
    .selectFrom('partyBalances')
    .innerJoin('openItems', 'openItems.partyId', 'partyBalances.partyId')
    .select(['businessDate', sql<Money>`sum(outstanding)`.as('outstanding')])
    .where('kind', '=', 'customer')
    .groupBy('businessDate')
    .execute();
  const buckets = calculateAgeing(days, getToday(ledger));
  return { total: sumValues(buckets), buckets };
}

/** Largest debt first. */
export async function listAgeingByCustomer(
  ledger: Ledger,
  page = ALL_ROWS,
): Promise<CustomerAgeing[]> {
  requirePermission(ledger, 'reports');
  const customers = await ledger.database
    .selectFrom('partyBalances')
    .innerJoin('parties', 'parties.id', 'partyId')
    .select(['partyId', 'name', 'balance as total'])
    .where('partyBalances.kind', '=', 'customer')
    .where('balance', '>', 0)
    .orderBy('balance', 'desc')
    .orderBy('partyId', 'desc')
    .limit(page.limit)
    .offset(page.offset)
    .execute();
  const openItems = await ledger.database
    .selectFrom('openItems')
    .select(['partyId', 'businessDate', 'outstanding'])
    .where('partyId', 'in', toSqlList(customers.map(customer => customer.partyId)))
    .orderBy('businessDate')
    .execute();

  const today = getToday(ledger);
  const itemsByParty = groupBy(openItems, item => item.partyId);
  return customers.map(customer => {
    const items = itemsByParty.get(customer.partyId) ?? [];
    return {
      ...customer,
      buckets: calculateAgeing(items, today),
      oldestDayCount: Math.max(0, countDaysBetween(items[0]?.businessDate ?? today, today)),
    };
  });
}
