import { sql, type RawBuilder, type SqlBool } from 'kysely';
import type { DateRange } from '../../domain/businessDate';

export interface ReportScope {
  range: DateRange;
  /** Null means all stores. */
  storeId: string | null;
}

export interface RowPage {
  offset: number;
  limit: number;
}

/** SQLite reads a negative limit as none. */
export const ALL_ROWS: RowPage = { offset: 0, limit: -1 };

export function limitToPage({ offset, limit }: RowPage): RawBuilder<unknown> {
  return sql`LIMIT ${limit} OFFSET ${offset}`;
}

export function isInStore(storeId: string | null): RawBuilder<SqlBool> {
  return storeId === null ? sql`1` : sql`storeId = ${storeId}`;
}

export function isInRange({ from, to }: DateRange): RawBuilder<SqlBool> {
  return sql`businessDate BETWEEN ${from} AND ${to}`;
}

export function isInScope({ range, storeId }: ReportScope): RawBuilder<SqlBool> {
  return sql`${isInRange(range)} AND ${isInStore(storeId)}`;
}

/** 1 for a sale, −1 for a sale return and otherwise 0, from the `type` column. */
export const SALES_SIGN = sql<number>`(CASE type WHEN 'sale' THEN 1 WHEN 'saleReturn' THEN -1 ELSE 0 END)`;
