import { IconTile, ListRow } from '../../../components';
import { useFormatters } from '../../../context/FormatContext';
import { useRootNavigation } from '../../../hooks/useRootNavigation';
import type { DocumentSummary } from '../../../services/documentQueries/documentSummaries';
import { getDocumentAppearance } from '../documentAppearance';
import { useDocumentLabels } from '../useDocumentLabels';

interface DocumentRowProps {
  summary: DocumentSummary;
  /** Shows the time instead of the date, under a header that names the day. */
  isUnderDayHeader?: boolean;
}

/** Opens the document when pressed. */
export function DocumentRow({ summary, isUnderDayHeader = false }: DocumentRowProps) {
  const navigation = useRootNavigation();
  const { formatTime, formatRelativeDate } = useFormatters();
  const { getTitle, getBadge, getValue } = useDocumentLabels();
  const { icon, tone } = getDocumentAppearance(summary);
  const time = isUnderDayHeader
    ? formatTime(summary.createdAt)
    : formatRelativeDate(summary.businessDate);
  return (
    <ListRow
      leading={<IconTile icon={icon} tone={summary.isVoid ? 'neutral' : tone} />}
      title={getTitle(summary)}
      subtitle={`${summary.number} · ${time}`}
      value={getValue(summary)}
      valueColor={summary.isVoid ? 'textMuted' : 'text'}
      isValueStruckThrough={summary.isVoid}
      badge={getBadge(summary)}
      onPress={() => navigation.push('DocumentDetail', { documentId: summary.id })}
    />
  );
}
