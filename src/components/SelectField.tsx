import { useState } from 'react';
import { OptionSheet, type SheetOption } from './OptionSheet';
import { PickerField, type PickerFieldProps } from './PickerField';

export interface SelectFieldProps<Value extends string> extends Omit<
  PickerFieldProps,
  'text' | 'onPress'
> {
  options: readonly SheetOption<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
}

export function SelectField<Value extends string>({
  options,
  value,
  onChange,
  ...fieldProps
}: SelectFieldProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerField
        {...fieldProps}
        text={options.find(option => option.value === value)?.label}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        isVisible={isOpen}
        title={fieldProps.label}
        options={options}
        value={value}
        onChange={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
