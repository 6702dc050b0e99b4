import { createContext, useContext, useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { createFormatters, type Formatters } from '../i18n/formatters';

const FormatContext = createContext<Formatters | null>(null);

interface FormatProviderProps {
  /** The device's BCP 47 locale. */
  locale: string;
  /** The shop's ISO 4217 currency code. */
  currency: string;
  children: ReactNode;
}

export function FormatProvider({ locale, currency, children }: FormatProviderProps) {
  const { t, i18n } = useTranslation('common');
  const { language } = i18n;
  const formatters = useMemo(
    () => createFormatters({ locale, currency, language, t }),
    [locale, currency, language, t],
  );
  return <FormatContext value={formatters}>{children}</FormatContext>;
}

export function useFormatters(): Formatters {
  const formatters = useContext(FormatContext);
  if (!formatters) throw new Error('useFormatters requires a FormatProvider ancestor');
  return formatters;
}
