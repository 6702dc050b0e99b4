import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../context/FormatContext';
import type { ExportKind } from '../../services/dataTransfer/exportData';

/** Returns a formatter for phrases such as "3,345 products". */
export function useFormatRecordCount(): (kind: ExportKind, count: number) => string {
  const { t } = useTranslation('dataTransfer');
  const { formatCount } = useFormatters();
  return (kind, count) => t(`counts.${kind}`, { count, total: formatCount(count) });
}
