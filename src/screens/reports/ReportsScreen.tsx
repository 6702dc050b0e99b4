import { useTranslation } from 'react-i18next';
import { LockedState, Screen } from '../../components';
import { usePermission } from '../../hooks/usePermission';
import type { RootScreenProps } from '../../navigation/types';
import { ReportDashboard } from './components/ReportDashboard';

export function ReportsScreen({ navigation }: RootScreenProps<'Reports'>) {
  const { t } = useTranslation('reports');
  const canSeeReports = usePermission('reports');
  if (canSeeReports) return <ReportDashboard />;
  return (
    <Screen title={t('title')} onBack={navigation.goBack}>
      <LockedState />
    </Screen>
  );
}
