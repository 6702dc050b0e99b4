import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import { radii, sizes, toneColors, type Tone } from '../theme';

interface TileProps {
  tone: Tone;
  size: number;
  children: ReactNode;
}

export function Tile({ tone, size, children }: TileProps) {
  const { colors } = useTheme();
  const appearance = {
    width: size,
    height: size,
    borderRadius: (size * radii.tile) / sizes.tile,
    backgroundColor: colors[toneColors[tone].background],
  };
  return (
    <View aria-hidden style={[styles.tile, appearance]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
