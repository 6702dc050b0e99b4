import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../context/FormatContext';
import type { DateRange } from '../domain/businessDate';
import type { BusinessDate } from '../domain/units';
import { Chip } from './Chip';
import { DateRangeSheet } from './DateRangeSheet';

interface DateRangeChipProps {
  /** Null is all dates. */
  value: DateRange | null;
  today: BusinessDate;
  onChange: (range: DateRange | null) => void;
}

export function DateRangeChip({ value, today, onChange }: DateRangeChipProps) {
  const { t } = useTranslation();
  const { formatDateRange } = useFormatters();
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
          today={today}
          onChange={onChange}
          onClear={() => onChange(null)}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
