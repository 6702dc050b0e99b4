import { useTranslation } from 'react-i18next';
import { IconTile, ListRow } from '../../../components';
import { useFormatters } from '../../../context/FormatContext';
import { useRootNavigation } from '../../../hooks/useRootNavigation';
import type { StockHistoryEntry } from '../../../services/stock/listStockHistory';
import { getDocumentAppearance } from '../../documents/documentAppearance';

export function StockHistoryRow({ entry }: { entry: StockHistoryEntry }) {
  const { t } = useTranslation(['stock', 'common']);
  const { formatQuantity, formatSignedQuantity } = useFormatters();
  const navigation = useRootNavigation();
  return (
    <ListRow
      leading={<IconTile {...getDocumentAppearance(entry)} />}
      title={[t(`common:documentTypes.${entry.type}`), entry.partyName ?? entry.category]
        .filter(Boolean)
        .join(' · ')}
      subtitle={entry.number}
      value={formatSignedQuantity(entry.quantityChange)}
      valueColor={entry.quantityChange > 0 ? 'success' : 'text'}
      valueCaption={t('history.runningTotal', { stock: formatQuantity(entry.storeQuantity) })}
      onPress={() => navigation.push('DocumentDetail', { documentId: entry.documentId })}
    />
  );
}
