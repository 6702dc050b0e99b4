import { useTranslation } from 'react-i18next';
import { Screen } from '../../components';
import { useFormatters } from '../../context/FormatContext';
import type { RootScreenProps } from '../../navigation/types';
import { DocumentList } from './components/DocumentList';

export function DocumentListScreen({ navigation, route }: RootScreenProps<'DocumentList'>) {
  const { t } = useTranslation('documents');
  const { formatDateRange } = useFormatters();
  const { title, filter } = route.params;
  return (
    <Screen
      layout="fill"
      title={title ?? t('title')}
      subtitle={filter.dateRange && formatDateRange(filter.dateRange)}
      onBack={navigation.goBack}
    >
      <DocumentList
        filter={filter}
        empty={{
          icon: 'receipt-outline',
          title: t('list.noneTitle'),
          message: t('list.noneMessage'),
        }}
      />
    </Screen>
  );
}
