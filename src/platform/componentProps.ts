import type { StyleProp, ViewStyle } from 'react-native';

/** Mount only while the `camera` permission is granted and the screen is focused. */
export interface BarcodeCameraProps {
  /** Called several times a second for as long as a code stays in view. */
  onScan: (barcode: string) => void;
  isTorchOn?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** A modal calendar that is open while mounted. Unmount it in both callbacks. */
export interface DatePickerProps {
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  onSelect: (date: Date) => void;
  onDismiss: () => void;
}
