import { useTranslation } from 'react-i18next';
import { IconTile, ListRow } from '../../../components';
import { useFormatters } from '../../../context/FormatContext';
import { useRootNavigation } from '../../../hooks/useRootNavigation';
import type { MemberHistoryEntry } from '../../../services/members/listMemberHistory';
import { getDocumentAppearance } from '../../documents/documentAppearance';

export function MemberHistoryRow({ entry }: { entry: MemberHistoryEntry }) {
  const { t } = useTranslation(['members', 'common']);
  const { formatMoney, formatSignedMoney, formatDateTime } = useFormatters();
  const navigation = useRootNavigation();
  const { document, isVoid, storedValueChange } = entry;
  const { icon, tone } = getDocumentAppearance(document);
  const hasChangedCard = !isVoid && storedValueChange !== 0;
  return (
    <ListRow
      leading={<IconTile icon={icon} tone={isVoid ? 'neutral' : tone} />}
      title={t(`common:documentTypes.${document.type}`)}
      subtitle={formatDateTime(document.createdAt)}
      value={formatMoney(document.total)}
      valueColor={isVoid ? 'textMuted' : 'text'}
      isValueStruckThrough={isVoid}
      valueCaption={
        hasChangedCard ? t('onCard', { amount: formatSignedMoney(storedValueChange) }) : undefined
      }
      badge={isVoid ? { label: t('common:statuses.void'), tone: 'neutral' } : undefined}
      onPress={() => navigation.push('DocumentDetail', { documentId: document.id })}
    />
  );
}
