import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, SummaryRow } from '../../../components';
import { useFormatters } from '../../../context/FormatContext';
import { getImportTotals } from '../../../services/dataTransfer/getImportTotals';
import type { ImportPreview } from '../../../services/dataTransfer/importRecords';

export function FileTotals({ preview: { rows, unchangedCount } }: { preview: ImportPreview }) {
  const { t } = useTranslation('dataTransfer');
  const { formatCount, formatMoney, formatQuantity } = useFormatters();
  const totals = useMemo(() => getImportTotals(rows), [rows]);
  return (
    <Card gap="sm">
      <SummaryRow label={t('preview.rowCount')} value={formatCount(rows.readings.length)} />
      {unchangedCount > 0 && (
        <SummaryRow label={t('preview.unchanged')} value={formatCount(unchangedCount)} />
      )}
      {totals.kind === 'product' ? (
        <>
          <SummaryRow label={t('preview.pricedCount')} value={formatCount(totals.pricedCount)} />
          <SummaryRow label={t('preview.barcodeCount')} value={formatCount(totals.barcodeCount)} />
          <SummaryRow label={t('preview.stock')} value={formatQuantity(totals.stock)} />
        </>
      ) : (
        <>
          <SummaryRow label={t('preview.phoneCount')} value={formatCount(totals.phoneCount)} />
          <SummaryRow
            label={t(`preview.balance.${totals.kind}`)}
            value={formatMoney(totals.balance)}
          />
        </>
      )}
    </Card>
  );
}
