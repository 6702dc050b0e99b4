import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PickerField } from '../../../components';
import { useDisplayNames } from '../../../hooks/useDisplayNames';
import { CodePickerSheet } from './CodePickerSheet';

interface CurrencyFieldProps {
  value: string;
  hint: string;
  isDisabled?: boolean;
  onChange: (currency: string) => void;
}

export function CurrencyField({ value, hint, isDisabled, onChange }: CurrencyFieldProps) {
  const { t } = useTranslation('auth');
  const names = useDisplayNames('currency');
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const label = t('setup.currency');

  return (
    <>
      <PickerField
        label={label}
        text={names[value] ? `${value} · ${names[value]}` : value}
        hint={hint}
        isDisabled={isDisabled}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <CodePickerSheet
          title={label}
          options={Object.entries(names).map(([code, name]) => ({ code, name, detail: code }))}
          selectedCode={value}
          onSelect={onChange}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
