import { useTranslation } from 'react-i18next';
import { Row, StatCard } from '../../../components';
import { useFormatters } from '../../../context/FormatContext';
import type { PartyKind } from '../../../domain/masterRecords';
import { useRootNavigation } from '../../../hooks/useRootNavigation';
import type { HomeFigures } from '../../../services/home/getHomeFigures';

interface BalanceCardProps {
  kind: PartyKind;
  balance: HomeFigures['receivable'];
}

function BalanceCard({ kind, balance: { total, partyCount } }: BalanceCardProps) {
  const { t } = useTranslation('home');
  const { formatMoney } = useFormatters();
  const navigation = useRootNavigation();
  const status = partyCount === 0 ? undefined : 'owing';
  return (
    <StatCard
      label={t(`balances.${kind}.title`)}
      value={formatMoney(total)}
      caption={
        partyCount === 0
          ? t(`balances.${kind}.none`)
          : t(`balances.${kind}.count`, { count: partyCount })
      }
      onPress={() => navigation.navigate('Tabs', { screen: 'Contacts', params: { kind, status } })}
    />
  );
}

export function BalanceCards({ figures }: { figures: HomeFigures }) {
  return (
    <Row align="stretch">
      <BalanceCard kind="customer" balance={figures.receivable} />
      <BalanceCard kind="supplier" balance={figures.payable} />
    </Row>
  );
}
