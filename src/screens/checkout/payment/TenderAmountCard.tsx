import { useTranslation } from 'react-i18next';
import { AppText, Card, Chip, ChipRow, Column, Row } from '../../../components';
import { useFormatters } from '../../../context/FormatContext';
import { suggestCashAmounts } from '../../../domain/cashSuggestions';
import type { TenderOutcome } from '../../../domain/tenders';
import type { Payment } from './usePayment';

function describeOutcome(outcome: TenderOutcome) {
  switch (outcome.kind) {
    case 'settled':
      return { amount: outcome.change, color: 'success' } as const;
    case 'short':
      return { amount: outcome.remainder, color: 'warning' } as const;
    case 'overpaid':
      return { amount: outcome.excess, color: 'danger' } as const;
  }
}

export function TenderAmountCard({ payment: { entry, outcome, amountDue } }: { payment: Payment }) {
  const { t } = useTranslation('checkout');
  const { formatMoney, formatShortMoney } = useFormatters();
  const result = describeOutcome(outcome);
  return (
    <>
      <Card>
        <Row aria-live="polite">
          <Column gap="none" isFlexible accessible>
            <AppText variant="label" color="textMuted">
              {t('payment.received')}
            </AppText>
            <AppText variant="figure" numberOfLines={1} adjustsFontSizeToFit>
              {formatMoney(entry.amount)}
            </AppText>
          </Column>
          <Column gap="none" isFlexible accessible>
            <AppText variant="label" color="textMuted" align="right">
              {t(`payment.outcomes.${outcome.kind}`)}
            </AppText>
            <AppText
              variant="figure"
              color={result.color}
              align="right"
              numberOfLines={1}
              adjustsFontSizeToFit
            >
              {formatMoney(result.amount)}
            </AppText>
          </Column>
        </Row>
      </Card>
      {entry.method === 'cash' && (
        <ChipRow isWrapped>
          <Chip
            isFlexible
            label={t('payment.exact')}
            isSelected={entry.amount === amountDue}
            onPress={() => entry.selectAmount(null)}
          />
          {suggestCashAmounts(amountDue).map(amount => (
            <Chip
              key={amount}
              isFlexible
              label={formatShortMoney(amount)}
              isSelected={entry.amount === amount}
              onPress={() => entry.selectAmount(amount)}
            />
          ))}
        </ChipRow>
      )}
    </>
  );
}
