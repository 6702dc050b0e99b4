import { useState } from 'react';
import { useFormatters } from '../context/FormatContext';
import { usePlatform } from '../context/PlatformContext';
import { toBusinessDate, toLocalDate } from '../domain/businessDate';
import type { BusinessDate } from '../domain/units';
import type { FieldFrameProps } from './FieldFrame';
import { PickerField } from './PickerField';

export interface DateFieldProps extends FieldFrameProps {
  value: BusinessDate;
  onChange: (date: BusinessDate) => void;
  minimumDate?: BusinessDate;
  maximumDate?: BusinessDate;
}

export function DateField({
  value,
  onChange,
  minimumDate,
  maximumDate,
  ...frameProps
}: DateFieldProps) {
  const { DatePicker } = usePlatform();
  const { formatDate } = useFormatters();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerField
        {...frameProps}
        text={formatDate(value)}
        icon="calendar-outline"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DatePicker
          value={toLocalDate(value)}
          minimumDate={minimumDate ? toLocalDate(minimumDate) : undefined}
          maximumDate={maximumDate ? toLocalDate(maximumDate) : undefined}
          onSelect={date => {
            setIsOpen(false);
            onChange(toBusinessDate(date));
          }}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
