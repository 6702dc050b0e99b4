import { useTranslation } from 'react-i18next';
import { AppText, Badge, Card, Column, Divider, Row, SummaryRow } from '../../../components';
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
  const status = t(`balanceStatuses.${getBalanceStatus(party)}`);
  const amount = formatMoney(Math.abs(balance));
  const isOverLimit = creditLimit !== null && balance > creditLimit;

  return (
    <Card>
      <Column gap="none">
        <Row justify="space-between">
          <AppText variant="label" color="textMuted">
            {status}
          </AppText>
          {oldestAgeInDays !== null && oldestAgeInDays > 0 && (
            <Badge
              label={t('oldestAge', { count: oldestAgeInDays })}
              tone={getAgeTone(oldestAgeInDays)}
            />
          )}
        </Row>
        <AppText
          variant="display"
          color={balance < 0 ? 'success' : 'text'}
          aria-label={`${status}: ${amount}`}
          numberOfLines={1}
          adjustsFontSizeToFit
        >
          {amount}
        </AppText>
      </Column>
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
    </Card>
  );
}
