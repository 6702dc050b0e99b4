import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../../context/FormatContext';
import type { Wording } from '../../../printing/buildDocumentContent';

export function useWording(): Wording {
  const { t } = useTranslation(['printing', 'common']);
  return { t, formatters: useFormatters() };
}
