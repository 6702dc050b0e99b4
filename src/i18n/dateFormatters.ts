import { isSameYear, isToday, isYesterday, parseISO } from 'date-fns';
import type { TFunction } from 'i18next';
import type { BusinessDate, Timestamp } from '../domain/units';

const DATE_STYLES = {
  short: { day: 'numeric', month: 'short' },
  full: { day: 'numeric', month: 'short', year: 'numeric' },
  weekdayAndDate: { weekday: 'short', day: 'numeric', month: 'short' },
  weekday: { weekday: 'short' },
  longWeekday: { weekday: 'long' },
  day: { day: 'numeric' },
  month: { month: 'short' },
  monthAndYear: { month: 'long', year: 'numeric' },
  time: { hour: 'numeric', minute: '2-digit' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DateStyle = keyof typeof DATE_STYLES;

export interface DateFormatters {
  /** With no `style`: `14 Mar`, with the year when it is not the current one. */
  formatDate: (date: BusinessDate | Timestamp, style?: DateStyle) => string;
  /** `Today`, `Yesterday` or the date. */
  formatRelativeDate: (date: BusinessDate | Timestamp) => string;
  /** `9:38` */
  formatTime: (timestamp: Timestamp) => string;
  /** `Today 9:38` */
  formatDateTime: (timestamp: Timestamp) => string;
  /** `8 Mar – 14 Mar` */
  formatDateRange: (range: { from: BusinessDate; to: BusinessDate }) => string;
}

/** `parseISO` reads a date with no time as local midnight, whereas `new Date` reads it as UTC. */
function toLocalDate(date: BusinessDate | Timestamp): Date {
  return typeof date === 'string' ? parseISO(date) : new Date(date);
}

export function createDateFormatters(locale: string, t: TFunction<'common'>): DateFormatters {
  const formatsByStyle: Partial<Record<DateStyle, Intl.DateTimeFormat>> = {};

  function formatDate(date: BusinessDate | Timestamp, style?: DateStyle): string {
    const localDate = toLocalDate(date);
    const resolvedStyle = style ?? (isSameYear(localDate, Date.now()) ? 'short' : 'full');
    formatsByStyle[resolvedStyle] ??= new Intl.DateTimeFormat(locale, DATE_STYLES[resolvedStyle]);
    return formatsByStyle[resolvedStyle].format(localDate);
  }

  function formatRelativeDate(date: BusinessDate | Timestamp): string {
    if (isToday(toLocalDate(date))) return t('today');
    if (isYesterday(toLocalDate(date))) return t('yesterday');
    return formatDate(date);
  }

  return {
    formatDate,
    formatRelativeDate,
    formatTime: timestamp => formatDate(timestamp, 'time'),
    formatDateTime: timestamp =>
      `${formatRelativeDate(timestamp)} ${formatDate(timestamp, 'time')}`,
    formatDateRange({ from, to }) {
      if (from === to) return formatDate(from);
      const startStyle = isSameYear(toLocalDate(from), toLocalDate(to)) ? 'short' : 'full';
      return `${formatDate(from, startStyle)} – ${formatDate(to)}`;
    },
  };
}
