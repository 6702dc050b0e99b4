import { useEffect, type ComponentType } from 'react';
import { StyleSheet, View } from 'react-native';
import type { BarcodeCameraProps } from '../../src/platform/componentProps';
import type { Emitter } from '../../src/platform/createEmitter';

const BAR_WIDTHS = [2, 1, 3, 1, 1, 4, 2, 1, 3, 2, 1, 1, 4, 1, 2, 3, 1, 2, 1, 3, 1, 2];

/** A viewfinder that shows a drawn barcode and reports each code that `scans` emits. */
export function createFakeCamera(scans: Emitter<string>): ComponentType<BarcodeCameraProps> {
  return function FakeCamera({ onScan, isTorchOn, style }) {
    useEffect(() => scans.subscribe(onScan), [onScan]);
    return (
      <View testID="camera" style={[styles.viewfinder, isTorchOn && styles.lit, style]}>
        <View style={styles.label}>
          {BAR_WIDTHS.map((width, index) => (
            <View key={index} style={[styles.bar, { width }]} />
          ))}
        </View>
      </View>
    );
  };
}

const styles = StyleSheet.create({
  viewfinder: { alignItems: 'center', justifyContent: 'center', backgroundColor: '#1C1917' },
  lit: { backgroundColor: '#57534E' },
  label: { flexDirection: 'row', gap: 2, padding: 10, borderRadius: 4, backgroundColor: '#D6D3D1' },
  bar: { height: 40, backgroundColor: '#1C1917' },
});
