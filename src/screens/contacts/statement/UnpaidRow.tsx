import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../components';
import { useFormatters } from '../../../context/FormatContext';
import type { UnpaidItem } from '../../../services/parties/statementEntries';

interface UnpaidRowProps {
  item: UnpaidItem;
  valueCaption?: string;
  isSelected?: boolean;
  onPress: () => void;
}

export function UnpaidRow({ item, ...rowProps }: UnpaidRowProps) {
  const { t } = useTranslation('contacts');
  const { formatMoney, formatRelativeDate } = useFormatters();
  const total = formatMoney(item.total);
  const amounts =
    item.settled > 0 ? t('statement.partPaid', { total, paid: formatMoney(item.settled) }) : total;
  return (
    <ListRow
      {...rowProps}
      title={item.number ?? t('openingBalance')}
      subtitle={`${formatRelativeDate(item.businessDate)} · ${amounts}`}
      value={formatMoney(item.amount)}
    />
  );
}
