import { useTranslation } from 'react-i18next';
import { IconButton } from './IconButton';
import { TextField, type TextFieldProps } from './TextField';
import { useScannerSheet } from './useScannerSheet';

export interface BarcodeFieldProps extends Omit<TextFieldProps, 'trailing'> {
  onChangeText: (text: string) => void;
  /** The accessible name of the scan button. */
  scanLabel?: string;
}

export function BarcodeField({ scanLabel, ...props }: BarcodeFieldProps) {
  const { t } = useTranslation();
  const { openScanner, scannerSheet } = useScannerSheet(props.onChangeText);
  return (
    <>
      <TextField
        autoCapitalize="none"
        autoCorrect={false}
        selectTextOnFocus
        {...props}
        trailing={
          <IconButton
            icon="barcode-outline"
            label={scanLabel ?? t('scanBarcode')}
            onPress={openScanner}
          />
        }
      />
      {scannerSheet}
    </>
  );
}
