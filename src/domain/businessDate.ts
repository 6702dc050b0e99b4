import { addDays, differenceInCalendarDays, endOfDay, lightFormat, parseISO } from 'date-fns';
import type { BusinessDate, Timestamp } from './units';

export interface DateRange {
  from: BusinessDate;
  /** Inclusive. */
  to: BusinessDate;
}

export function toBusinessDate(time: Date | Timestamp): BusinessDate {
  return lightFormat(time, 'yyyy-MM-dd');
}

/** True when the document was entered on another day, so its clock time says nothing about its date. */
export function isBackdated(document: {
  businessDate: BusinessDate;
  createdAt: Timestamp;
}): boolean {
  return document.businessDate !== toBusinessDate(document.createdAt);
}

/** Returns local midnight at the start of `businessDate`. */
export function toLocalDate(businessDate: BusinessDate): Date {
  return parseISO(businessDate);
}

export function getEndOfDay(businessDate: BusinessDate): Timestamp {
  return endOfDay(toLocalDate(businessDate)).getTime();
}

export function shiftBusinessDate(businessDate: BusinessDate, dayCount: number): BusinessDate {
  return toBusinessDate(addDays(toLocalDate(businessDate), dayCount));
}

export function countDaysBetween(from: BusinessDate, to: BusinessDate): number {
  return differenceInCalendarDays(toLocalDate(to), toLocalDate(from));
}

/** Returns the month in the form `2025-03`. */
export function getMonth(businessDate: BusinessDate): string {
  return businessDate.slice(0, 7);
}
