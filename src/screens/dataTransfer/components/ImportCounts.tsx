import { useTranslation } from 'react-i18next';
import { Row, StatCard } from '../../../components';
import { useFormatters } from '../../../context/FormatContext';
import type { ImportSummary } from '../../../services/dataTransfer/importRecords';

export function ImportCounts({ summary }: { summary: ImportSummary }) {
  const { t } = useTranslation('dataTransfer');
  const { formatCount } = useFormatters();
  const counts = [
    { key: 'created', count: summary.createdCount, color: 'success' },
    { key: 'updated', count: summary.updatedCount, color: 'info' },
    { key: 'skipped', count: summary.skippedCount, color: 'danger' },
  ] as const;
  return (
    <Row align="stretch">
      {counts.map(({ key, count, color }) => (
        <StatCard
          key={key}
          variant="count"
          label={t(`preview.${key}`)}
          value={formatCount(count)}
          valueColor={count > 0 ? color : 'textMuted'}
        />
      ))}
    </Row>
  );
}
