import { useTranslation } from 'react-i18next';
import { Avatar, ListRow, RowGroup, SectionTitle } from '../../../components';
import { useFormatters } from '../../../context/FormatContext';
import type { ImportPreview } from '../../../services/dataTransfer/importRecords';
import { listValidRows } from '../../../services/dataTransfer/importPlan';
import { DEFAULT_UNIT } from '../../../domain/recordDefaults';

const SAMPLE_SIZE = 3;
const SEARCHED_ROW_COUNT = 100;

/** The first records as the file gives them, so that a wrong column shows before the import. */
export function SampleRows({ preview: { rows } }: { preview: ImportPreview }) {
  const { t } = useTranslation('dataTransfer');
  const { formatMoney, formatQuantity } = useFormatters();
  const samples =
    rows.kind === 'product'
      ? listValidRows(rows.readings.slice(0, SEARCHED_ROW_COUNT)).map(({ values }) => ({
          title: values.name,
          subtitle: values.barcode ?? values.sku ?? values.category,
          value:
            values.retailPrice === undefined
              ? t('preview.noPrice')
              : formatMoney(values.retailPrice),
          valueCaption:
            values.stock === undefined
              ? undefined
              : formatQuantity(values.stock, values.unit ?? DEFAULT_UNIT),
        }))
      : listValidRows(rows.readings.slice(0, SEARCHED_ROW_COUNT)).map(({ values }) => ({
          title: values.name,
          subtitle: values.phone ?? values.address,
          value: values.balance === undefined ? undefined : formatMoney(values.balance),
        }));
  if (samples.length === 0) return null;
  return (
    <>
      <SectionTitle title={t('preview.sample')} />
      <RowGroup>
        {samples.slice(0, SAMPLE_SIZE).map((sample, index) => (
          <ListRow key={index} leading={<Avatar name={sample.title} />} {...sample} />
        ))}
      </RowGroup>
    </>
  );
}
