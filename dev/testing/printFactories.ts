import { i18n } from '../../src/i18n';
import { createFormatters } from '../../src/i18n/formatters';
import type { Wording } from '../../src/printing/buildDocumentContent';
import {
  buildPrintLayout,
  type PrintContent,
  type PrintLayout,
  type PrintSettings,
} from '../../src/printing/printLayout';

export const englishWording: Wording = {
  t: i18n.getFixedT('en', ['printing', 'common']),
  formatters: createFormatters({
    locale: 'en-US',
    currency: 'USD',
    language: 'en',
    t: i18n.getFixedT('en', 'common'),
  }),
};

export function buildTestLayout(
  content: Partial<PrintContent> = {},
  settings: Partial<PrintSettings> = {},
): PrintLayout {
  return buildPrintLayout(
    { title: 'Sale', reference: 'SO-20250314-001', details: [], totals: [], ...content },
    {
      name: 'Test Shop',
      address: '1 Quay Road',
      isAddressPrinted: true,
      isNotePrinted: true,
      isQrCodePrinted: false,
      qrCodeContent: null,
      ...settings,
    },
  );
}

export function buildItemTable(...names: string[]): PrintContent['table'] {
  return {
    headings: ['Item', 'Quantity', 'Price', 'Amount'],
    rows: names.map(name => [name, '2 boxes', '$15.00', '$30.00']),
    detailSeparator: ' × ',
  };
}
