import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { canEncodeAsBars, LABEL_MARGIN, type Label } from '../../../printing/encodeTspl';
import { DOTS_PER_MILLIMETRE, LABEL_SIZES, type LabelSize } from '../../../printing/papers';
import { lightTheme, radii, spacing } from '../../../theme';
import { DOTS_PER_UNIT } from '../../../theme/paper';
import { LabelText } from './LabelText';
import { PaperText } from './PaperText';

const QR_CODE_SIZE = 64;
/** The printer draws the real bars; these only show where they go. */
const BAR_WIDTHS = [
  2, 1, 3, 1, 1, 4, 2, 1, 3, 2, 1, 1, 4, 1, 2, 3, 1, 2, 1, 3, 1, 2, 4, 1, 1, 3, 2, 1, 2, 3, 1, 1, 4,
  2, 1, 2,
];

function Bars({ barcode }: { barcode: string }) {
  return (
    <>
      <View style={styles.bars}>
        {BAR_WIDTHS.map((width, index) => (
          <View key={index} style={[styles.bar, { width }]} />
        ))}
      </View>
      <PaperText variant="small" align="center">
        {barcode}
      </PaperText>
    </>
  );
}

export function LabelPreview({ label, size }: { label: Label; size: LabelSize }) {
  const { barcode } = label;
  const unitsPerMillimetre = DOTS_PER_MILLIMETRE / DOTS_PER_UNIT;
  const width = LABEL_SIZES[size].width * unitsPerMillimetre;
  const height = LABEL_SIZES[size].height * unitsPerMillimetre;
  return (
    <View style={[styles.label, { width, height }]}>
      <LabelText label={label} />
      {barcode !== null &&
        (canEncodeAsBars(barcode, size) ? (
          <Bars barcode={barcode} />
        ) : (
          <QRCode value={barcode} size={QR_CODE_SIZE} />
        ))}
    </View>
  );
}

const { paper, ink } = lightTheme.colors;

const styles = StyleSheet.create({
  label: {
    maxWidth: '100%',
    padding: LABEL_MARGIN / DOTS_PER_UNIT,
    borderRadius: radii.badge,
    backgroundColor: paper,
  },
  bars: { flex: 1, flexDirection: 'row', justifyContent: 'center', gap: 2, marginTop: spacing.xs },
  bar: { backgroundColor: ink },
});
