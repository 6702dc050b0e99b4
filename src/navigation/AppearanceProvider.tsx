import { type ReactNode, useLayoutEffect } from 'react';
import { I18nextProvider } from 'react-i18next';
import { ToastHost } from '../components/ToastHost';
import { FormatProvider } from '../context/FormatContext';
import { usePlatform } from '../context/PlatformContext';
import { ThemeProvider } from '../context/ThemeContext';
import { i18n, type LanguagePreference, resolveLanguage } from '../i18n';
import { ErrorBoundary } from '../screens/recovery/ErrorBoundary';
import type { ThemePreference } from '../theme';

interface AppearanceProviderProps {
  theme?: ThemePreference;
  language?: LanguagePreference;
  children: ReactNode;
}

/** Provides what any screen needs in order to draw: theme, language, formats and toasts. */
export function AppearanceProvider({
  theme = 'system',
  language = 'system',
  children,
}: AppearanceProviderProps) {
  const { device, crashReporter } = usePlatform();
  const { languageTag, currencyCode } = device.getLocale();

  useLayoutEffect(() => {
    i18n.changeLanguage(resolveLanguage(language, languageTag)).catch(crashReporter.recordError);
  }, [language, languageTag, crashReporter]);

  return (
    <I18nextProvider i18n={i18n}>
      <ThemeProvider preference={theme}>
        <FormatProvider locale={languageTag} currency={currencyCode}>
          <ErrorBoundary onError={crashReporter.recordError}>{children}</ErrorBoundary>
          <ToastHost />
        </FormatProvider>
      </ThemeProvider>
    </I18nextProvider>
  );
}
