import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { Column, Row } from '../../../components';
import type { PrintFormat } from '../../../domain/masterRecords';
import { isReceiptFormat, RECEIPT_PAPERS } from '../../../printing/papers';
import type { PrintLayout } from '../../../printing/printLayout';
import { lightTheme, spacing } from '../../../theme';
import { DOTS_PER_UNIT } from '../../../theme/paper';
import { useWording } from '../hooks/useWording';
import { PaperText } from './PaperText';
import { ReceiptView } from './ReceiptView';

const FORM_QR_CODE_SIZE = 48;

interface DocumentPreviewProps {
  layout: PrintLayout;
  format: Exclude<PrintFormat, 'label'>;
}

function TableRow({ cells }: { cells: string[] }) {
  return (
    <Row gap="xs" style={styles.tableRow}>
      {cells.map((cell, index) => (
        <PaperText
          key={index}
          variant="tiny"
          align={index === 0 ? 'left' : 'right'}
          style={index === 0 ? styles.description : styles.figure}
        >
          {cell}
        </PaperText>
      ))}
    </Row>
  );
}

/** The arrangement of the PDF, at a size that a phone can show. */
function FormPreview({ layout, format }: DocumentPreviewProps) {
  const { t } = useWording();
  const isThreePart = format === 'threePart';
  return (
    <Column gap="sm" style={[styles.paper, styles.form, !isThreePart && styles.portrait]}>
      <Row align="flex-start" style={styles.formHeader}>
        <Column gap="none" isFlexible>
          <PaperText variant="strong">{layout.shopName}</PaperText>
          <PaperText variant="tiny">{layout.shopAddress}</PaperText>
        </Column>
        <Column gap="none">
          <PaperText variant="strong" align="right">
            {layout.title}
          </PaperText>
          <PaperText variant="tiny" align="right">
            {layout.reference}
          </PaperText>
        </Column>
      </Row>
      <PaperText variant="tiny">
        {layout.details.map(({ label, value }) => `${label} ${value}`).join('   ')}
      </PaperText>
      <View>
        {[layout.table.headings, ...layout.table.rows].map((cells, index) => (
          <TableRow key={index} cells={cells} />
        ))}
      </View>
      <Row align="flex-start" gap="sm">
        {layout.qrCodeContent !== '' && (
          <QRCode value={layout.qrCodeContent} size={FORM_QR_CODE_SIZE} />
        )}
        <Column isFlexible>
          <PaperText variant="tiny">{layout.note}</PaperText>
          {isThreePart && (
            <PaperText variant="tiny" style={styles.tableRow}>
              {t('paper.receivedBy')}
            </PaperText>
          )}
        </Column>
        <PaperText variant="small">
          {layout.totals.map(({ label, value }) => `${label}  ${value}`).join('\n')}
        </PaperText>
      </Row>
    </Column>
  );
}

export function DocumentPreview({ layout, format }: DocumentPreviewProps) {
  if (!isReceiptFormat(format)) return <FormPreview layout={layout} format={format} />;
  const width = RECEIPT_PAPERS[format].dotCount / DOTS_PER_UNIT + 2 * spacing.md;
  return (
    <View style={[styles.paper, { width }]}>
      <ReceiptView layout={layout} />
    </View>
  );
}

const { paper, ink } = lightTheme.colors;

const styles = StyleSheet.create({
  paper: { maxWidth: '100%', padding: spacing.md, backgroundColor: paper },
  form: { width: 420 },
  portrait: { minHeight: 420 },
  formHeader: { paddingBottom: spacing.xs, borderBottomWidth: 1, borderColor: ink },
  tableRow: { paddingVertical: 2, borderBottomWidth: StyleSheet.hairlineWidth, borderColor: ink },
  description: { flex: 2 },
  figure: { flex: 1 },
});
