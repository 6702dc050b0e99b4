import { useTranslation } from 'react-i18next';
import { Chip, ChipRow } from '../../../components';
import { useFormatters } from '../../../context/FormatContext';
import type { DraftLine, PricingContext } from '../../../domain/draftLines';
import type { Money } from '../../../domain/units';
import { useLedgerQuery } from '../../../hooks/useLedgerQuery';
import { findLastPrice } from '../../../services/documentQueries/lineQueries';

interface PriceHintsProps {
  line: DraftLine;
  side: PricingContext['side'];
  partyId: string | null;
  /** Null hides its chip. */
  listPrice: Money | null;
  onSelect: (price: Money) => void;
}

/** Prices that one tap copies into the price field. */
export function PriceHints({ line, side, partyId, listPrice, onSelect }: PriceHintsProps) {
  const { t } = useTranslation('editor');
  const { formatMoney, formatRelativeDate } = useFormatters();
  const { productId, packFactor } = line;
  const { data: lastPrice } = useLedgerQuery(
    ['lastPrice', partyId, productId, packFactor, side],
    async ledger =>
      partyId && productId ? findLastPrice(ledger, { partyId, productId, packFactor, side }) : null,
  );
  if (!lastPrice && listPrice === null) return null;
  return (
    <ChipRow isWrapped>
      {lastPrice && (
        <Chip
          icon="time-outline"
          label={t('line.lastPaid', {
            price: formatMoney(lastPrice.unitPrice),
            date: formatRelativeDate(lastPrice.businessDate),
          })}
          onPress={() => onSelect(lastPrice.unitPrice)}
        />
      )}
      {listPrice !== null && (
        <Chip
          icon="pricetag-outline"
          label={t('line.listPrice', { price: formatMoney(listPrice) })}
          onPress={() => onSelect(listPrice)}
        />
      )}
    </ChipRow>
  );
}
