import { useTranslation } from 'react-i18next';
import { IconTile, ListRow, RowGroup } from '../../../components';
import { useRootNavigation } from '../../../hooks/useRootNavigation';
import type { DocumentSummary } from '../../../services/documentQueries/documentSummaries';
import { getDocumentAppearance } from '../documentAppearance';
import { useDocumentLabels } from '../useDocumentLabels';

/** Whom the document is with, its total and its status. It opens the party's statement. */
export function DocumentHeadline({ summary }: { summary: DocumentSummary }) {
  const { t } = useTranslation(['documents', 'common']);
  const navigation = useRootNavigation();
  const { getTitle, getValue, getBadge } = useDocumentLabels();
  const { icon, tone } = getDocumentAppearance(summary);
  const { partyId, partyKind, source, isVoid } = summary;

  function getSubtitle(): string | undefined {
    if (partyKind !== null) return t(`filter.${partyKind}`);
    return source === 'app' ? undefined : t(`detail.sources.${source}`);
  }

  return (
    <RowGroup>
      <ListRow
        leading={<IconTile icon={icon} tone={isVoid ? 'neutral' : tone} />}
        title={getTitle(summary)}
        subtitle={getSubtitle()}
        value={getValue(summary)}
        valueColor={isVoid ? 'textMuted' : 'text'}
        isValueStruckThrough={isVoid}
        badge={getBadge(summary)}
        hasChevron={partyId !== null}
        onPress={partyId === null ? undefined : () => navigation.navigate('Statement', { partyId })}
      />
    </RowGroup>
  );
}
