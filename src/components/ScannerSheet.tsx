import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInput } from 'react-native';
import { MAX_BARCODE_LENGTH } from '../domain/limits';
import { radii } from '../theme';
import { IconButton } from './IconButton';
import { ScannerView, type ScanFeedback } from './ScannerView';
import { Sheet } from './Sheet';
import { TextField } from './TextField';

interface ScannerSheetProps {
  isVisible?: boolean;
  /** The sheet stays open, for scanning several codes. Close it here to scan one. */
  onScan: (barcode: string) => void;
  onClose: () => void;
  feedback?: ScanFeedback | null;
}

function BarcodeEntry({ onScan }: Pick<ScannerSheetProps, 'onScan'>) {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  // The field has focus from the start, for a scanner gun, but raises the keyboard only on a tap.
  const [isTyping, setIsTyping] = useState(false);
  const input = useRef<TextInput>(null);

  useEffect(() => {
    if (!isTyping) return;
    input.current?.blur();
    input.current?.focus();
  }, [isTyping]);

  function submitBarcode(barcode: string) {
    setText('');
    if (barcode.trim() !== '') onScan(barcode.trim());
  }

  return (
    <TextField
      ref={input}
      autoFocus
      showSoftInputOnFocus={isTyping}
      onPressIn={() => setIsTyping(true)}
      label={t('scanner.typeLabel')}
      hint={t('scanner.typeHint')}
      value={text}
      onChangeText={setText}
      // A scanner gun's Enter can arrive before React has rendered its last digits.
      onSubmitEditing={event => submitBarcode(event.nativeEvent.text)}
      submitBehavior="submit"
      autoCapitalize="none"
      autoCorrect={false}
      maxLength={MAX_BARCODE_LENGTH}
      trailing={
        <IconButton
          icon="arrow-forward"
          label={t('scanner.useCode')}
          onPress={() => submitBarcode(text)}
        />
      }
    />
  );
}

export function ScannerSheet({ isVisible, onScan, onClose, feedback }: ScannerSheetProps) {
  const { t } = useTranslation();
  return (
    <Sheet isVisible={isVisible} title={t('scanBarcode')} onClose={onClose}>
      <ScannerView onScan={onScan} feedback={feedback} style={styles.camera} />
      <BarcodeEntry onScan={onScan} />
    </Sheet>
  );
}

const styles = StyleSheet.create({ camera: { height: 220, borderRadius: radii.card } });
