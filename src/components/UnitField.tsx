import { useState } from 'react';
import { useFormatters } from '../context/FormatContext';
import { BUILT_IN_UNITS } from '../domain/builtInUnits';
import { ChipGroup } from './Chip';
import { Column } from './Stack';
import { TextField, type TextFieldProps } from './TextField';

export interface UnitFieldProps extends Pick<TextFieldProps, 'label' | 'hint' | 'error' | 'ref'> {
  /** A built-in unit's key, or the text as typed. */
  value: string;
  onChange: (unit: string) => void;
}

/** A typed unit with the built-in ones as suggestions. Typing a built-in's name selects it. */
export function UnitField({ value, onChange, ...fieldProps }: UnitFieldProps) {
  const { formatUnit } = useFormatters();
  const [typed, setTyped] = useState({ text: '', unit: '' });
  const options = BUILT_IN_UNITS.map(unit => ({ value: unit, label: formatUnit(unit) }));

  function handleText(text: string) {
    const unit = options.find(option => option.label === text.trim())?.value ?? text;
    setTyped({ text, unit });
    onChange(unit);
  }

  return (
    <Column gap="sm">
      <TextField
        {...fieldProps}
        value={typed.unit === value ? typed.text : formatUnit(value)}
        onChangeText={handleText}
        autoCapitalize="none"
        selectTextOnFocus
      />
      <ChipGroup<string> options={options} value={value} onChange={onChange} />
    </Column>
  );
}
