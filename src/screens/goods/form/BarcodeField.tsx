import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormTextField, IconButton, ScannerSheet } from '../../../components';
import type { ProductFormControl } from './productFormValues';

interface BarcodeFieldProps {
  control: ProductFormControl;
  name: 'barcode' | `packs.${number}.barcode`;
  label: string;
}

export function BarcodeField({ control, name, label }: BarcodeFieldProps) {
  const { t } = useTranslation();
  const { onChange } = useController({ control, name }).field;
  const [isScanning, setIsScanning] = useState(false);
  return (
    <>
      <FormTextField
        control={control}
        name={name}
        label={label}
        placeholder={t('optional')}
        autoCapitalize="none"
        autoCorrect={false}
        selectTextOnFocus
        trailing={
          <IconButton
            icon="barcode-outline"
            label={t('scanBarcode')}
            onPress={() => setIsScanning(true)}
          />
        }
      />
      <ScannerSheet
        isVisible={isScanning}
        onClose={() => setIsScanning(false)}
        onScan={barcode => {
          setIsScanning(false);
          onChange(barcode);
        }}
      />
    </>
  );
}
