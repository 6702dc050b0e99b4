import { useTranslation } from 'react-i18next';
import { resolveLanguage } from '../i18n';
import displayNames from '../i18n/displayNames.generated.json';

/** Country or currency names by ISO code, in the app's language and in its alphabetical order. */
export function useDisplayNames(type: 'region' | 'currency'): Record<string, string> {
  const { i18n } = useTranslation();
  return displayNames[resolveLanguage('system', i18n.language)][type];
}
