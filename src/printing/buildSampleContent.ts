import type { Wording } from './buildDocumentContent';
import type { Label } from './encodeTspl';
import type { PrintContent } from './printLayout';

/** What the preview and the test print show. */
export function buildSampleContent({ t, formatters }: Wording, currentTime: number): PrintContent {
  const { formatDate, formatMoney, formatQuantity } = formatters;
  return {
    title: t('sample.title'),
    reference: 'SO-000',
    details: [{ label: t('common:fields.date'), value: formatDate(currentTime, 'full') }],
    table: {
      headings: [
        t('paper.item'),
        t('common:fields.quantity'),
        t('common:fields.price'),
        t('common:fields.amount'),
      ],
      rows: [
        [t('sample.firstItem'), formatQuantity(2000, 'bag'), formatMoney(1450), formatMoney(2900)],
        [t('sample.secondItem'), formatQuantity(1000, 'box'), formatMoney(600), formatMoney(600)],
      ],
      detailSeparator: ' × ',
    },
    totals: [{ label: t('common:fields.total'), value: formatMoney(3500), isStrong: true }],
    note: t('sample.note'),
  };
}

export function buildSampleLabel({ t, formatters }: Wording): Label {
  return {
    name: t('sample.firstItem'),
    price: formatters.formatMoney(1450),
    barcode: '0123456789012',
    copyCount: 1,
  };
}
