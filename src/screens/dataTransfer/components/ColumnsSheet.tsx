import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ListRow, OptionSheet, RowGroup, SectionTitle, Sheet } from '../../../components';
import {
  assignColumn,
  SELECTABLE_FIELDS,
  type ColumnMapping,
  type SelectableField,
} from '../../../domain/importing/importFields';
import { quoteCell } from '../../../domain/importing/importProblem';
import { getCellText, type Table } from '../../../domain/importing/sheet';
import type { ImportSource } from '../../../services/dataTransfer/readImportFile';

const NO_COLUMN = 'none';
const SAMPLE_ROW_COUNT = 50;

function getSampleText({ rows }: Table, columnIndex: number): string {
  const texts = rows.slice(0, SAMPLE_ROW_COUNT).map(row => getCellText(row.cells[columnIndex]));
  return quoteCell([...new Set(texts)].filter(Boolean).slice(0, 3).join(' · '));
}

interface ColumnsSheetProps {
  source: ImportSource;
  onChange: (mapping: ColumnMapping) => void;
  onClose: () => void;
}

export function ColumnsSheet({ source, onChange, onClose }: ColumnsSheetProps) {
  const { t } = useTranslation(['dataTransfer', 'common']);
  const { kind, table, mapping } = source;
  const [editedField, setEditedField] = useState<SelectableField | null>(null);
  const fields: readonly SelectableField[] = SELECTABLE_FIELDS[kind];
  const getHeader = (index: number) =>
    quoteCell(table.headers[index] ?? '') || t('columns.unnamed', { number: index + 1 });
  const sections = [
    { title: t('columns.matched'), sectionFields: fields.filter(field => mapping[field]) },
    { title: t('columns.unmatched'), sectionFields: fields.filter(field => !mapping[field]) },
  ].filter(({ sectionFields }) => sectionFields.length > 0);

  function getSelectedValue(field: SelectableField): string | null {
    const [columnIndex = NO_COLUMN, ...otherColumns] = mapping[field] ?? [];
    return otherColumns.length > 0 ? null : String(columnIndex);
  }

  return (
    <Sheet
      title={t('columns.title')}
      subtitle={t('columns.subtitle')}
      onClose={onClose}
      footer={<Button label={t('common:done')} onPress={onClose} />}
    >
      {sections.flatMap(({ title, sectionFields }) => [
        <SectionTitle key={`${title}-title`} title={title} />,
        <RowGroup key={title}>
          {sectionFields.map(field => (
            <ListRow
              key={field}
              title={t(`fields.${field}`)}
              subtitle={
                mapping[field] &&
                t('columns.source', { headers: mapping[field].map(getHeader).join(' · ') })
              }
              hasChevron
              onPress={() => setEditedField(field)}
            />
          ))}
        </RowGroup>,
      ])}
      {editedField && (
        <OptionSheet
          title={t(`fields.${editedField}`)}
          options={[
            { value: NO_COLUMN, label: t('columns.none') },
            ...[...table.headers.keys()]
              .filter(index => table.headers[index] || getSampleText(table, index))
              .map(index => ({
                value: String(index),
                label: getHeader(index),
                description: getSampleText(table, index),
              })),
          ]}
          value={getSelectedValue(editedField)}
          onChange={value =>
            onChange(assignColumn(mapping, editedField, value === NO_COLUMN ? null : Number(value)))
          }
          onClose={() => setEditedField(null)}
        />
      )}
    </Sheet>
  );
}
