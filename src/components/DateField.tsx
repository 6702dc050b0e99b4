import { lightFormat, parseISO } from 'date-fns';
import { useState } from 'react';
import { useFormatters } from '../context/FormatContext';
import { usePlatform } from '../context/PlatformContext';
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
          value={parseISO(value)}
          minimumDate={minimumDate ? parseISO(minimumDate) : undefined}
          maximumDate={maximumDate ? parseISO(maximumDate) : undefined}
          onSelect={date => {
            setIsOpen(false);
            onChange(lightFormat(date, 'yyyy-MM-dd'));
          }}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
