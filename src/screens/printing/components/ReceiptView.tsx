import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { getReceiptRows, type PrintField, type PrintLayout } from '../../../printing/printLayout';
import { lightTheme, radii, spacing } from '../../../theme';
import { PaperText } from './PaperText';

const QR_CODE_SIZE = 120;

interface ReceiptViewProps {
  layout: PrintLayout;
  /** The rows of this page or strip. Defaults to all. */
  rows?: string[][];
  hasHeader?: boolean;
  hasFooter?: boolean;
  pageLabel?: string;
}

function FieldLine({ label, value, isStrong }: PrintField) {
  const variant = isStrong ? 'heading' : 'body';
  return (
    <View style={styles.line}>
      <PaperText variant={variant} style={styles.label}>
        {label}
      </PaperText>
      <PaperText variant={variant} align="right" style={styles.value}>
        {value}
      </PaperText>
    </View>
  );
}

function FieldSection({ fields }: { fields: PrintField[] }) {
  if (fields.length === 0) return null;
  return (
    <View style={styles.section}>
      {fields.map((field, index) => (
        <FieldLine key={index} {...field} />
      ))}
    </View>
  );
}

function Header({ layout }: { layout: PrintLayout }) {
  return (
    <>
      <View style={styles.heading}>
        <PaperText variant="heading" align="center">
          {layout.shopName}
        </PaperText>
        {layout.shopAddress !== '' && <PaperText align="center">{layout.shopAddress}</PaperText>}
        <PaperText variant="strong" align="center" style={styles.title}>
          {layout.title}
        </PaperText>
        <PaperText align="center">{layout.reference}</PaperText>
        {layout.stamp !== '' && (
          <PaperText variant="heading" style={styles.stamp}>
            {layout.stamp}
          </PaperText>
        )}
      </View>
      <FieldSection fields={layout.details} />
    </>
  );
}

function Footer({ layout }: { layout: PrintLayout }) {
  return (
    <>
      <FieldSection fields={layout.totals} />
      {layout.note !== '' && (
        <View style={styles.section}>
          <PaperText>{layout.note}</PaperText>
        </View>
      )}
      {layout.qrCodeContent !== '' && (
        <View style={styles.qrCode}>
          <QRCode value={layout.qrCodeContent} size={QR_CODE_SIZE} />
        </View>
      )}
    </>
  );
}

/** Draws a layout for the preview, for a shared image and for a printer that lacks its letters. */
export function ReceiptView(props: ReceiptViewProps) {
  const { layout, rows = layout.table.rows, hasHeader = true, hasFooter = true, pageLabel } = props;
  return (
    <View>
      {hasHeader && <Header layout={layout} />}
      <View style={hasHeader && rows.length > 0 && styles.rows}>
        {getReceiptRows({ ...layout.table, rows }).map(({ description, detail, amount }, index) => (
          <View key={index} style={styles.row}>
            {detail !== '' && <PaperText variant="strong">{description}</PaperText>}
            <FieldLine label={detail || description} value={amount} />
          </View>
        ))}
      </View>
      {hasFooter && <Footer layout={layout} />}
      {pageLabel !== undefined && (
        <PaperText variant="small" align="center" style={styles.title}>
          {pageLabel}
        </PaperText>
      )}
    </View>
  );
}

const { ink } = lightTheme.colors;
const rule = { borderTopWidth: 1, borderColor: ink, paddingTop: spacing.sm };

const styles = StyleSheet.create({
  heading: { paddingBottom: spacing.sm },
  title: { marginTop: spacing.sm },
  stamp: {
    alignSelf: 'center',
    marginTop: spacing.sm,
    paddingHorizontal: spacing.md,
    borderWidth: 2,
    borderColor: ink,
    borderRadius: radii.badge,
    textTransform: 'uppercase',
  },
  section: { ...rule, paddingBottom: spacing.sm, gap: 2 },
  rows: rule,
  row: { paddingBottom: spacing.sm },
  // A value that does not fit beside its label moves to a line of its own.
  line: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  label: { flexShrink: 1 },
  value: { flexGrow: 1, flexShrink: 1 },
  qrCode: { alignItems: 'center', paddingVertical: spacing.md },
});
