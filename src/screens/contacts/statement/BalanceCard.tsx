import { useTranslation } from 'react-i18next';
import { Divider, HeadlineCard, SummaryRow } from '../../../components';
import { useFormatters } from '../../../context/FormatContext';
import type { Statement } from '../../../services/parties/getStatement';
import type { Tone } from '../../../theme';
import { getBalanceStatus } from '../getBalanceStatus';
import { AgeingBar } from './AgeingBar';

function getAgeTone(ageInDays: number): Tone {
  if (ageInDays > 90) return 'danger';
  return ageInDays > 30 ? 'warning' : 'neutral';
}

export function BalanceCard({ statement }: { statement: Statement }) {
  const { party, ageing, oldestAgeInDays } = statement;
  const { balance, creditLimit } = party;
  const { t } = useTranslation('contacts');
  const { formatMoney } = useFormatters();
  const isOverLimit = creditLimit !== null && balance > creditLimit;
  const ageBadge = oldestAgeInDays
    ? { label: t('oldestAge', { count: oldestAgeInDays }), tone: getAgeTone(oldestAgeInDays) }
    : undefined;

  return (
    <HeadlineCard
      label={t(`balanceStatuses.${getBalanceStatus(party)}`)}
      value={formatMoney(Math.abs(balance))}
      badge={ageBadge}
    >
      {balance > 0 && <AgeingBar ageing={ageing} />}
      {creditLimit !== null && (
        <>
          <Divider />
          <SummaryRow
            label={t(isOverLimit ? 'statement.overLimit' : 'creditLimit')}
            value={formatMoney(creditLimit)}
            valueColor={isOverLimit ? 'danger' : undefined}
          />
        </>
      )}
    </HeadlineCard>
  );
}
