import type { ReactNode } from 'react';
import { AppText, Card, Column } from '../../../components';
import { useFormatters } from '../../../context/FormatContext';
import type { Money } from '../../../domain/units';

interface HeadlineCardProps {
  label: string;
  amount: Money;
  caption?: string;
  children?: ReactNode;
}

/** The one large figure at the top of a screen. */
export function HeadlineCard({ label, amount, caption, children }: HeadlineCardProps) {
  const { formatMoney } = useFormatters();
  return (
    <Card>
      <Column gap="none">
        <AppText variant="label" color="textMuted">
          {label}
        </AppText>
        <AppText
          variant="display"
          color={amount < 0 ? 'danger' : 'text'}
          aria-label={`${label}: ${formatMoney(amount)}`}
          numberOfLines={1}
          adjustsFontSizeToFit
        >
          {formatMoney(amount)}
        </AppText>
        {Boolean(caption) && (
          <AppText variant="caption" color="textMuted">
            {caption}
          </AppText>
        )}
      </Column>
      {children}
    </Card>
  );
}
