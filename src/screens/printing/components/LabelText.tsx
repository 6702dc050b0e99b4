import { StyleSheet, View } from 'react-native';
import { LABEL_TEXT_HEIGHT, type Label } from '../../../printing/encodeTspl';
import { estimateEmCount } from '../../../printing/estimateEmCount';
import { DOTS_PER_UNIT } from '../../../theme/paper';
import { PaperText } from './PaperText';

// What fits the narrowest label, in font sizes.
const ONE_LINE_EM_COUNT = 11.5;
const TWO_LINE_EM_COUNT = 27;
const LARGE_PRICE_EM_COUNT = 7.5;

function getNameStyle(name: string) {
  const emCount = estimateEmCount(name);
  if (emCount <= ONE_LINE_EM_COUNT) return { variant: 'strong', numberOfLines: 1 } as const;
  if (emCount <= TWO_LINE_EM_COUNT) return { variant: 'small', numberOfLines: 2 } as const;
  return { variant: 'tiny', numberOfLines: 3 } as const;
}

/** The name and price of a label, in the space above its barcode. */
export function LabelText({ label: { name, price } }: { label: Label }) {
  const isPriceLong = estimateEmCount(price) > LARGE_PRICE_EM_COUNT;
  return (
    <View style={styles.area}>
      <PaperText {...getNameStyle(name)}>{name}</PaperText>
      <PaperText variant={isPriceLong ? 'strong' : 'heading'}>{price}</PaperText>
    </View>
  );
}

const styles = StyleSheet.create({
  area: { height: LABEL_TEXT_HEIGHT / DOTS_PER_UNIT, justifyContent: 'space-between' },
});
