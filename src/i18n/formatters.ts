import type { TFunction } from 'i18next';
import { createDateFormatters, type DateFormatters } from './dateFormatters';
import { createNumberFormatters, type NumberFormatters } from './numberFormatters';

export type Formatters = NumberFormatters & DateFormatters;

interface FormatterOptions {
  /** The device's BCP 47 locale. */
  locale: string;
  currency: string;
  /** The app's language, which may differ from the device's. */
  language: string;
  t: TFunction<'common'>;
}

export function createFormatters({ locale, currency, language, t }: FormatterOptions): Formatters {
  // Month and weekday names must be in the language of the text around them.
  const dateLocale = locale.startsWith(language) ? locale : language;
  return { ...createNumberFormatters(locale, currency, t), ...createDateFormatters(dateLocale, t) };
}
