import { useTranslation } from 'react-i18next';
import { IconTile, ListRow, Notice, RowGroup, SectionTitle } from '../../../components';
import { useFormatters } from '../../../context/FormatContext';
import type { Money } from '../../../domain/units';
import { useLedgerQuery } from '../../../hooks/useLedgerQuery';
import { useRootNavigation } from '../../../hooks/useRootNavigation';
import { findCashExplanations } from '../../../services/cashCount/findCashExplanations';
import { getDocumentAppearance } from '../../documents/documentAppearance';
import { useCashLabels } from './useCashLabels';

export function CashDifference({
  fundAccountId,
  difference,
}: {
  fundAccountId: string;
  difference: Money;
}) {
  const { t } = useTranslation(['checkout', 'common']);
  const { formatDateTime } = useFormatters();
  const navigation = useRootNavigation();
  const { label, tone } = useCashLabels().describeDifference(difference);
  const { data: explanations = [] } = useLedgerQuery(
    ['cashExplanations', fundAccountId, difference],
    ledger => findCashExplanations(ledger, fundAccountId, difference),
    { isEnabled: difference !== 0 },
  );
  const differenceMessage =
    explanations.length > 0 ? t('cashCount.explainedMessage') : t('cashCount.differenceMessage');

  return (
    <>
      <Notice
        tone={tone}
        title={label}
        message={difference === 0 ? t('cashCount.balancedMessage') : differenceMessage}
      />
      {explanations.length > 0 && <SectionTitle title={t('cashCount.explanations')} />}
      <RowGroup>
        {explanations.map(({ reason, document }) => (
          <ListRow
            key={document.id}
            leading={<IconTile {...getDocumentAppearance(document)} />}
            title={t(`cashCount.reasons.${reason}`)}
            subtitle={`${document.number} · ${formatDateTime(document.createdAt)}`}
            hasChevron
            onPress={() => navigation.navigate('DocumentDetail', { documentId: document.id })}
          />
        ))}
      </RowGroup>
    </>
  );
}
