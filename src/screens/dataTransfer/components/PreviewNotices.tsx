import { useTranslation } from 'react-i18next';
import { AppText, Card, ChipGroup, Notice } from '../../../components';
import { useFormatters } from '../../../context/FormatContext';
import type { DecimalSeparator } from '../../../domain/numberInput';
import type { ImportPreview } from '../../../services/dataTransfer/importRecords';
import type { ImportSource } from '../../../services/dataTransfer/readImportFile';

interface SeparatorQuestionProps {
  value: DecimalSeparator | undefined;
  onChange: (separator: DecimalSeparator) => void;
}

export function SeparatorQuestion({ value, onChange }: SeparatorQuestionProps) {
  const { t } = useTranslation('dataTransfer');
  return (
    <Card gap="sm">
      <AppText variant="heading" role="heading">
        {t('preview.separatorTitle')}
      </AppText>
      <AppText variant="caption" color="textMuted">
        {t('preview.separatorMessage')}
      </AppText>
      <ChipGroup
        isWrapped
        options={[
          { value: '.', label: t('preview.point') },
          { value: ',', label: t('preview.comma') },
        ]}
        value={value ?? null}
        onChange={onChange}
      />
    </Card>
  );
}

export function PreviewNotices({
  source,
  preview,
}: {
  source: ImportSource;
  preview: ImportPreview;
}) {
  const { t } = useTranslation('dataTransfer');
  const { formatCount } = useFormatters();
  const { sheetName, table, mapping } = source;
  const storeCount = mapping.stock?.length ?? 0;
  const count = preview.problems.length;
  const remarks = [
    sheetName !== null && t('preview.sheetName', { name: sheetName }),
    table.headerRowNumber > 1 && t('preview.titleRows', { rowNumber: table.headerRowNumber }),
    storeCount > 1 && t('preview.summedStock', { total: formatCount(storeCount) }),
  ].filter(Boolean);
  return (
    <>
      {count === 0 ? (
        <Notice tone="success" message={t('preview.noProblems')} />
      ) : (
        <Notice
          tone="warning"
          message={t('preview.hasNotes', { count, total: formatCount(count) })}
        />
      )}
      {remarks.length > 0 && <Notice message={remarks.join('\n\n')} />}
    </>
  );
}
