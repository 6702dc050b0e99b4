import { sumBy, sumValues } from '../domain/arithmetic';
import { estimateEmCount } from './estimateEmCount';
import type { FormPaper } from './papers';
import type { PrintLayout } from './printLayout';

/** In points. The style sheet in encodeFormHtml.ts uses the same values. */
export const FORM_METRICS = {
  fontSize: 10,
  lineHeight: 13,
  cellPadding: 2,
  columnGap: 18,
  headingFontSize: 15,
  headingLineHeight: 19,
  sectionGap: 6,
  qrCodeSize: 60,
  totalsWidth: 210,
  signatureHeight: 26,
} as const;

/** Room for wider fonts, and for WebKit, which prints CSS points about 7% too large. */
const USABLE_FRACTION = 0.9;

const { fontSize, lineHeight, cellPadding, columnGap, sectionGap } = FORM_METRICS;

function estimateWidth(text: string): number {
  return estimateEmCount(text) * fontSize;
}

function estimateHeight(text: string, width: number): number {
  return Math.ceil(estimateWidth(text) / width) * lineHeight;
}

function estimateHeaderHeight(layout: PrintLayout, width: number): number {
  const { headingFontSize, headingLineHeight } = FORM_METRICS;
  const headingWidth = (estimateWidth(layout.shopName) * headingFontSize) / fontSize;
  const detailsText = layout.details.map(({ label, value }) => `${label} ${value}    `).join('');
  const shopHeight =
    Math.ceil(headingWidth / (width * 0.6)) * headingLineHeight +
    estimateHeight(layout.shopAddress, width * 0.6);
  const titleHeight =
    headingLineHeight + estimateHeight(`${layout.reference} · Page 00 of 00`, width * 0.4);
  const tableHeadingHeight = lineHeight + 2 * cellPadding;
  return (
    Math.max(shopHeight, titleHeight) +
    estimateHeight(detailsText, width) +
    tableHeadingHeight +
    3 * sectionGap
  );
}

function estimateFooterHeight(layout: PrintLayout, width: number, paper: FormPaper): number {
  const { qrCodeSize, totalsWidth, signatureHeight } = FORM_METRICS;
  const qrCodeWidth = layout.qrCodeContent ? qrCodeSize : 0;
  const noteWidth = width - totalsWidth - qrCodeWidth - 2 * columnGap;
  const noteHeight =
    estimateHeight(layout.note, noteWidth) + (paper.hasSignatureLine ? signatureHeight : 0);
  const totalsHeight =
    sumBy(layout.totals, ({ label, value }) => estimateHeight(`${label}  ${value}`, totalsWidth)) +
    sectionGap;
  return Math.max(qrCodeWidth, noteHeight, totalsHeight) + sectionGap;
}

/**
 * Splits the table's rows into pages, with room for the totals on the last. WebKit does not repeat
 * table headers, so each page is written out whole, and heights are estimated on the safe side.
 */
export function paginateForm(layout: PrintLayout, paper: FormPaper): string[][][] {
  const { headings, rows } = layout.table;
  const width = (paper.width - 2 * paper.sideMargin) * USABLE_FRACTION;
  const capacity =
    (paper.height - 2 * paper.verticalMargin) * USABLE_FRACTION -
    estimateHeaderHeight(layout, width);
  const figureWidths = headings
    .slice(1)
    .map(
      (heading, index) =>
        rows.reduce(
          (widest, row) => Math.max(widest, estimateWidth(row[index + 1] ?? '')),
          estimateWidth(heading),
        ) + columnGap,
    );
  const descriptionWidth = Math.max(width - sumValues(figureWidths), width / 5);

  let page: string[][] = [];
  const pages = [page];
  let usedHeight = 0;
  for (const row of rows) {
    const rowHeight = estimateHeight(row[0] || ' ', descriptionWidth) + 2 * cellPadding + 1;
    if (page.length > 0 && usedHeight + rowHeight > capacity) {
      page = [];
      pages.push(page);
      usedHeight = 0;
    }
    page.push(row);
    usedHeight += rowHeight;
  }
  const hasRoomForFooter = usedHeight + estimateFooterHeight(layout, width, paper) <= capacity;
  if (hasRoomForFooter || page.length === 0) return pages;
  // The last row goes with the totals, so that a signed page is never empty of goods.
  return [...pages, page.length > 1 ? page.splice(-1) : []];
}
