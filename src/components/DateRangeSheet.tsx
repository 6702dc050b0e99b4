import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { DateRange } from '../domain/businessDate';
import { DATE_RANGE_PRESETS, getPresetRange } from '../domain/dateRange';
import type { BusinessDate } from '../domain/units';
import { Button } from './Button';
import { Chip, ChipRow } from './Chip';
import { DateField } from './DateField';
import { Sheet } from './Sheet';
import { Row } from './Stack';

interface DateRangeSheetProps {
  /** Null means all dates. */
  value: DateRange | null;
  today: BusinessDate;
  onChange: (range: DateRange) => void;
  /** Adds the "All dates" preset. */
  onClear?: () => void;
  onClose: () => void;
}

/** Mount only while open, so that each opening starts from `value`. */
export function DateRangeSheet({ value, today, onChange, onClear, onClose }: DateRangeSheetProps) {
  const { t } = useTranslation();
  const [customRange, setCustomRange] = useState(value ?? getPresetRange('thisMonth', today));

  function applyRange(range: DateRange) {
    onChange(range);
    onClose();
  }

  return (
    <Sheet
      title={t('dateRange.title')}
      onClose={onClose}
      footer={<Button label={t('apply')} onPress={() => applyRange(customRange)} />}
    >
      <ChipRow isWrapped>
        {onClear && (
          <Chip
            label={t('dateRange.allDates')}
            isSelected={value === null}
            onPress={() => {
              onClear();
              onClose();
            }}
          />
        )}
        {DATE_RANGE_PRESETS.map(preset => {
          const range = getPresetRange(preset, today);
          return (
            <Chip
              key={preset}
              label={t(`dateRange.${preset}`)}
              isSelected={range.from === value?.from && range.to === value.to}
              onPress={() => applyRange(range)}
            />
          );
        })}
      </ChipRow>
      <Row align="flex-start">
        <DateField
          isFlexible
          label={t('dateRange.from')}
          value={customRange.from}
          onChange={from => setCustomRange(({ to }) => ({ from, to: to < from ? from : to }))}
        />
        <DateField
          isFlexible
          label={t('dateRange.to')}
          value={customRange.to}
          onChange={to => setCustomRange(({ from }) => ({ from: from > to ? to : from, to }))}
        />
      </Row>
    </Sheet>
  );
}
