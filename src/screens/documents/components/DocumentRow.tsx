import { useTranslation } from 'react-i18next';
import { IconTile, ListRow } from '../../../components';
import { useFormatters } from '../../../context/FormatContext';
import { isBackdated } from '../../../domain/businessDate';
import { useRootNavigation } from '../../../hooks/useRootNavigation';
import type { DocumentSummary } from '../../../services/documentQueries/documentSummaries';
import { useIsNarrow } from '../../editor/useIsNarrow';
import { getDocumentAppearance } from '../documentAppearance';
import { useDocumentLabels } from '../useDocumentLabels';

interface DocumentRowProps {
  summary: DocumentSummary;
  /** Shows the time instead of the date, under a header that names the day. */
  isUnderDayHeader?: boolean;
  /** Names the type instead of the party, in a list where every row has the same party. */
  isTitledByType?: boolean;
}

/** Opens the document when pressed. */
export function DocumentRow({
  summary,
  isUnderDayHeader = false,
  isTitledByType = false,
}: DocumentRowProps) {
  const { t } = useTranslation();
  const isNarrow = useIsNarrow();
  const navigation = useRootNavigation();
  const { formatTime, formatRelativeDate } = useFormatters();
  const { getTitle, getBadge, getValue } = useDocumentLabels();
  const { icon, tone } = getDocumentAppearance(summary);
  const time =
    isUnderDayHeader && !isBackdated(summary)
      ? formatTime(summary.createdAt)
      : formatRelativeDate(summary.businessDate);
  return (
    <ListRow
      leading={!isNarrow && <IconTile icon={icon} tone={summary.isVoid ? 'neutral' : tone} />}
      title={isTitledByType ? t(`documentTypes.${summary.type}`) : getTitle(summary)}
      subtitle={`${summary.number} · ${time.replace(/ /g, '\u00A0')}`}
      value={getValue(summary)}
      valueColor={summary.isVoid ? 'textMuted' : 'text'}
      isValueStruckThrough={summary.isVoid}
      badge={getBadge(summary)}
      onPress={() => navigation.push('DocumentDetail', { documentId: summary.id })}
    />
  );
}
