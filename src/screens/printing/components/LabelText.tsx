import { Buffer } from 'buffer';
import { StyleSheet, View } from 'react-native';
import { LABEL_TEXT_HEIGHT, type Label } from '../../../printing/encodeTspl';
import { DOTS_PER_UNIT } from '../../../theme/paper';
import { PaperText } from './PaperText';

const LONG_NAME_BYTE_COUNT = 48;
const LONG_PRICE_LENGTH = 13;

/** The name and price of a label, in the space above its barcode. */
export function LabelText({ label }: { label: Label }) {
  // UTF-8 length stands in for width, since wide scripts take more bytes.
  const isNameLong = Buffer.byteLength(label.name) > LONG_NAME_BYTE_COUNT;
  return (
    <View style={styles.area}>
      <PaperText variant={isNameLong ? 'tiny' : 'small'} numberOfLines={isNameLong ? 3 : 2}>
        {label.name}
      </PaperText>
      <PaperText variant={label.price.length > LONG_PRICE_LENGTH ? 'strong' : 'heading'}>
        {label.price}
      </PaperText>
    </View>
  );
}

const styles = StyleSheet.create({
  area: { height: LABEL_TEXT_HEIGHT / DOTS_PER_UNIT, justifyContent: 'space-between' },
});
