import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components';

export function EmptyPeriod({ onChooseDates }: { onChooseDates: () => void }) {
  const { t } = useTranslation('reports');
  return (
    <EmptyState
      icon="bar-chart-outline"
      title={t('empty.title')}
      message={t('empty.message')}
      action={{ label: t('chooseDates'), onPress: onChooseDates }}
    />
  );
}
