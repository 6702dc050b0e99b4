import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput } from 'react-native';
import { createHardwareScannerReader } from '../../../domain/hardwareScannerReader';
import { scannerTerminatorObserved } from '../../../features/cartSlice';
import { useAppStore } from '../../../features/store';

/** Longer than the gap between two keys of a Bluetooth scanner. */
const PAUSE_DURATION_MS = 120;
/** For a scanner known to send a terminator, so that a stalled connection does not split a code. */
const LONG_PAUSE_DURATION_MS = 1000;
/** After this long the field is emptied, so that a stray key does not join the next code. */
const RESET_DELAY_MS = 3000;

interface HardwareScannerInputProps {
  onScan: (barcode: string) => void;
  /** Set to false beside other text fields, which must be able to take the focus. */
  shouldKeepFocus?: boolean;
}

/**
 * An invisible field that receives a hardware scanner's keys without raising the keyboard. Since it
 * holds the focus, the scanner's Enter never presses a button. Mount only while it should listen.
 */
export function HardwareScannerInput({
  onScan,
  shouldKeepFocus = true,
}: HardwareScannerInputProps) {
  const { t } = useTranslation('checkout');
  const store = useAppStore();
  const inputRef = useRef<TextInput>(null);
  const timers = useRef<ReturnType<typeof setTimeout>[]>([]);
  const [reader] = useState(createHardwareScannerReader);

  useEffect(() => () => timers.current.forEach(clearTimeout), []);

  function reportCodes(barcodes: string[], { isTerminated = true } = {}) {
    if (barcodes.length > 0) store.dispatch(scannerTerminatorObserved(isTerminated));
    barcodes.forEach(barcode => onScan(barcode));
  }

  function resetField() {
    reader.endCode();
    inputRef.current?.clear();
  }

  function handleChange(fieldText: string) {
    const { hasScannerTerminator } = store.getState().cart;
    timers.current.forEach(clearTimeout);
    timers.current = [
      setTimeout(
        () => reportCodes(reader.readPause(), { isTerminated: false }),
        hasScannerTerminator ? LONG_PAUSE_DURATION_MS : PAUSE_DURATION_MS,
      ),
      setTimeout(resetField, RESET_DELAY_MS),
    ];
    reportCodes(reader.readChange(fieldText));
  }

  function handleBlur() {
    reportCodes(reader.endCode());
    if (shouldKeepFocus) inputRef.current?.focus();
  }

  return (
    <TextInput
      ref={inputRef}
      aria-label={t('scanner.input')}
      autoFocus
      showSoftInputOnFocus={false}
      submitBehavior="submit"
      blurOnSubmit={false}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      spellCheck={false}
      caretHidden
      contextMenuHidden
      onChangeText={handleChange}
      onSubmitEditing={() => reportCodes(reader.endCode())}
      onBlur={handleBlur}
      style={styles.input}
    />
  );
}

const styles = StyleSheet.create({
  // Android does not focus a view with no size.
  input: { position: 'absolute', top: 0, left: 0, width: 1, height: 1, padding: 0, opacity: 0 },
});
