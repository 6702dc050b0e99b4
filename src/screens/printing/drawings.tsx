import { StyleSheet, View } from 'react-native';
import { splitIntoChunks } from '../../domain/collections';
import { DomainError } from '../../domain/errors';
import { convertPngToBitmap } from '../../printing/bitmap';
import type { Wording } from '../../printing/buildDocumentContent';
import {
  canEncodeLabelAsText,
  getLabelTextWidth,
  type DrawnLabel,
  type Label,
} from '../../printing/encodeTspl';
import { RECEIPT_PAPERS, type LabelSize, type ReceiptFormat } from '../../printing/papers';
import type { PrintLayout } from '../../printing/printLayout';
import { lightTheme, spacing } from '../../theme';
import { DOTS_PER_UNIT } from '../../theme/paper';
import type { CaptureDrawing } from './components/CaptureProvider';
import { LabelText } from './components/LabelText';
import { ReceiptView } from './components/ReceiptView';

/** iOS captures a very tall view as a blank image and reports success. */
const ROWS_PER_IMAGE = 20;
/** The most that common messengers accept at once. */
const MAX_SHARED_IMAGE_COUNT = 30;
const SHARED_IMAGE_SIZE = { width: 420, pixelWidth: 1050 };

function splitRows({ table }: PrintLayout): string[][][] {
  return table.rows.length === 0 ? [[]] : splitIntoChunks(table.rows, ROWS_PER_IMAGE);
}

export function countReceiptStrips(layout: PrintLayout): number {
  return splitRows(layout).length;
}

/** Resolves PNG strips that make one receipt when they are printed one under the other. */
export async function drawReceiptStrips(
  capture: CaptureDrawing,
  layout: PrintLayout,
  format: ReceiptFormat,
): Promise<Uint8Array[]> {
  const { dotCount } = RECEIPT_PAPERS[format];
  const strips = splitRows(layout);
  const pngs: Uint8Array[] = [];
  for (const [index, rows] of strips.entries()) {
    const element = (
      <ReceiptView
        layout={layout}
        rows={rows}
        hasHeader={index === 0}
        hasFooter={index === strips.length - 1}
      />
    );
    pngs.push(await capture({ element, width: dotCount / DOTS_PER_UNIT, pixelWidth: dotCount }));
  }
  return pngs;
}

/** Resolves PNG pages. Each repeats the header, since a chat may show them apart. */
export async function drawSharedPages(
  capture: CaptureDrawing,
  layout: PrintLayout,
  t: Wording['t'],
): Promise<Uint8Array[]> {
  const pages = splitRows(layout);
  const pageCount = pages.length;
  if (pageCount > MAX_SHARED_IMAGE_COUNT) {
    throw new DomainError('printing.tooLongForImages', {
      limit: MAX_SHARED_IMAGE_COUNT * ROWS_PER_IMAGE,
    });
  }
  const pngs: Uint8Array[] = [];
  for (const [index, rows] of pages.entries()) {
    const pageLabel = pageCount > 1 ? t('paper.page', { page: index + 1, pageCount }) : undefined;
    const element = (
      <View style={styles.sharedPage}>
        <ReceiptView
          layout={layout}
          rows={rows}
          hasFooter={index === pageCount - 1}
          pageLabel={pageLabel}
        />
      </View>
    );
    pngs.push(await capture({ element, ...SHARED_IMAGE_SIZE }));
  }
  return pngs;
}

/** Adds an image of the text to each label that the printer's own fonts cannot write. */
export async function drawLabels(
  capture: CaptureDrawing,
  labels: Label[],
  size: LabelSize,
): Promise<DrawnLabel[]> {
  const pixelWidth = getLabelTextWidth(size);
  const drawnLabels: DrawnLabel[] = [];
  for (const label of labels) {
    if (canEncodeLabelAsText(label, size)) {
      drawnLabels.push(label);
    } else {
      const png = await capture({
        element: <LabelText label={label} />,
        width: pixelWidth / DOTS_PER_UNIT,
        pixelWidth,
      });
      drawnLabels.push({ ...label, textImage: convertPngToBitmap(png, pixelWidth) });
    }
  }
  return drawnLabels;
}

const styles = StyleSheet.create({
  sharedPage: {
    padding: spacing.xl,
    borderTopWidth: spacing.sm,
    borderColor: lightTheme.colors.headerBackground,
  },
});
