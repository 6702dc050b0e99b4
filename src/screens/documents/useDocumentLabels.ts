import { useTranslation } from 'react-i18next';
import type { BadgeProps } from '../../components';
import { useFormatters } from '../../context/FormatContext';
import { isReturnType } from '../../domain/documentTypes';
import type { DocumentSummary } from '../../services/documentQueries/documentSummaries';
import { ORDER_STATUS_TONES } from './documentAppearance';

interface DocumentLabels {
  /** Whom the document is with, or else what it is. */
  getTitle: (summary: DocumentSummary) => string;
  getBadge: (summary: DocumentSummary) => BadgeProps | undefined;
  /** The total, or what a stock document changed. */
  getValue: (summary: DocumentSummary) => string;
}

export function useDocumentLabels(): DocumentLabels {
  const { t } = useTranslation(['documents', 'common']);
  const { formatMoney, formatSignedMoney, formatSignedQuantity } = useFormatters();

  function getTitle(summary: DocumentSummary): string {
    const { type, partyName, memberName, contactName, category } = summary;
    const name = partyName ?? memberName ?? contactName;
    if (name !== null) return name;
    if (type === 'sale' && summary.partyId === null) return t('common:walkIn');
    if (category !== null && type !== 'writeOff') return category;
    return t(`common:documentTypes.${type}`);
  }

  function getBadge(summary: DocumentSummary): BadgeProps | undefined {
    const { type, orderStatus, outstanding } = summary;
    if (summary.isVoid) return { label: t('common:statuses.void'), tone: 'neutral' };
    if (orderStatus) {
      return { label: t(`common:statuses.${orderStatus}`), tone: ORDER_STATUS_TONES[orderStatus] };
    }
    if (isReturnType(type)) return { label: t('row.return'), tone: 'danger' };
    if (type !== 'sale' && type !== 'purchase') return undefined;
    if (outstanding === 0) return { label: t('common:statuses.paid'), tone: 'success' };
    const label =
      outstanding === summary.total
        ? t('common:statuses.unpaid')
        : t('row.due', { amount: formatMoney(outstanding) });
    return { label, tone: 'warning' };
  }

  function getValue(summary: DocumentSummary): string {
    const { type, stockLineCount, adjustedLineCount } = summary;
    if (type === 'stocktake' && !summary.isVoid) {
      return adjustedLineCount === 1
        ? t('row.adjustedBy', { quantity: formatSignedQuantity(summary.adjustedQuantity) })
        : t('row.adjusted', { count: adjustedLineCount });
    }
    if (stockLineCount > 0) return t('itemCount', { count: stockLineCount });
    return type === 'cashCount' ? formatSignedMoney(summary.total) : formatMoney(summary.total);
  }

  return { getTitle, getBadge, getValue };
}
