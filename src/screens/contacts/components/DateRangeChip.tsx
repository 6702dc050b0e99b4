import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, DateRangeSheet } from '../../../components';
import { useFormatters } from '../../../context/FormatContext';
import type { DateRange } from '../../../domain/businessDate';
import { useLedger } from '../../../hooks/useLedger';
import { getToday } from '../../../services/ledger';

interface DateRangeChipProps {
  /** Null is all dates. */
  value: DateRange | null;
  onChange: (range: DateRange | null) => void;
}

export function DateRangeChip({ value, onChange }: DateRangeChipProps) {
  const { t } = useTranslation();
  const { formatDateRange } = useFormatters();
  const ledger = useLedger();
  const [isOpen, setIsOpen] = useState(false);
  const label = value ? formatDateRange(value) : t('dateRange.allDates');
  return (
    <>
      <Chip
        icon="calendar-outline"
        label={label}
        accessibilityLabel={`${t('dateRange.title')}: ${label}`}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DateRangeSheet
          value={value}
          today={getToday(ledger)}
          onChange={onChange}
          onClear={() => onChange(null)}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
