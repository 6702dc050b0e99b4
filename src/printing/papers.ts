import type { PrintFormat } from '../domain/masterRecords';

export const DOTS_PER_MILLIMETRE = 8;

export const RECEIPT_PAPERS = {
  receipt58: { dotCount: 384, columnCount: 32 },
  receipt80: { dotCount: 576, columnCount: 48 },
} as const;

export type ReceiptFormat = keyof typeof RECEIPT_PAPERS;

export function isReceiptFormat(format: PrintFormat): format is ReceiptFormat {
  return format === 'receipt58' || format === 'receipt80';
}

/** In millimetres. */
export const LABEL_SIZES = {
  '40x30': { width: 40, height: 30 },
  '50x30': { width: 50, height: 30 },
  '60x40': { width: 60, height: 40 },
} as const;

export type LabelSize = keyof typeof LABEL_SIZES;

/** In points. */
export interface FormPaper {
  width: number;
  height: number;
  sideMargin: number;
  verticalMargin: number;
  hasSignatureLine: boolean;
}

export const A4_PAPER: FormPaper = {
  width: 595,
  height: 842,
  sideMargin: 42,
  verticalMargin: 36,
  hasSignatureLine: false,
};

// Continuous paper is 241 mm wide with its tractor strips; the print head covers about 200 mm.
const THREE_PART_PAPER = { width: 684, sideMargin: 60, verticalMargin: 14, hasSignatureLine: true };

export const THREE_PART_PAPERS = {
  full: { ...THREE_PART_PAPER, height: 792 },
  half: { ...THREE_PART_PAPER, height: 396 },
  third: { ...THREE_PART_PAPER, height: 264 },
} satisfies Record<string, FormPaper>;

export type ThreePartSize = keyof typeof THREE_PART_PAPERS;
