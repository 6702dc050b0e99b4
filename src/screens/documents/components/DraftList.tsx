import { useTranslation } from 'react-i18next';
import { CardList, IconTile, ListRow } from '../../../components';
import { useFormatters } from '../../../context/FormatContext';
import { calculateDraftTotals, type Draft } from '../../../domain/draft';
import { useRootNavigation } from '../../../hooks/useRootNavigation';
import { APPEARANCE_BY_TYPE } from '../documentAppearance';
import type { ListFrameProps } from './DocumentList';

function DraftRow({ draft }: { draft: Draft }) {
  const { t } = useTranslation(['documents', 'common']);
  const navigation = useRootNavigation();
  const { formatMoney, formatTime } = useFormatters();
  const typeName = t(`common:documentTypes.${draft.type}`);
  const details = [
    typeName,
    t('itemCount', { count: draft.lines.length }),
    formatTime(draft.updatedAt),
  ];
  return (
    <ListRow
      leading={<IconTile {...APPEARANCE_BY_TYPE[draft.type]} />}
      title={draft.partyName ?? (draft.type === 'sale' ? t('common:walkIn') : typeName)}
      subtitle={details.join(' · ')}
      value={formatMoney(calculateDraftTotals(draft).total)}
      badge={{ label: t('common:statuses.draft'), tone: 'neutral' }}
      onPress={() => navigation.navigate('DocumentEditor', { type: draft.type, draftId: draft.id })}
    />
  );
}

export function DraftList({
  drafts,
  ...frameProps
}: ListFrameProps & { drafts: readonly Draft[] }) {
  const { formatRelativeDate } = useFormatters();
  return (
    <CardList
      {...frameProps}
      items={drafts}
      getKey={draft => draft.id}
      getSection={draft => ({ title: formatRelativeDate(draft.updatedAt) })}
      renderItem={draft => <DraftRow draft={draft} />}
    />
  );
}
