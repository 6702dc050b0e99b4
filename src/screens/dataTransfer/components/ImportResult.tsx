import { useTranslation } from 'react-i18next';
import { Button, EmptyState, Screen } from '../../../components';
import { useRootNavigation } from '../../../hooks/useRootNavigation';
import type { ImportSummary } from '../../../services/dataTransfer/importRecords';
import { useFormatRecordCount } from '../useFormatRecordCount';
import type { PickedSource } from '../useImportSource';
import { ImportCounts } from './ImportCounts';
import { ProblemList } from './ProblemList';

export function ImportResult({
  source,
  summary,
}: {
  source: PickedSource;
  summary: ImportSummary;
}) {
  const { t } = useTranslation('dataTransfer');
  const formatRecordCount = useFormatRecordCount();
  const navigation = useRootNavigation();
  const { kind, fileName } = source;
  const records = formatRecordCount(kind, summary.createdCount + summary.updatedCount);

  function openList() {
    if (kind === 'products') return navigation.popTo('Tabs', { screen: 'Goods' });
    const params = {
      kind: kind === 'customers' ? 'customer' : 'supplier',
      status: 'active',
    } as const;
    navigation.popTo('Tabs', { screen: 'Contacts', params });
  }

  return (
    <Screen
      title={t(`import.titles.${kind}`)}
      subtitle={fileName}
      onClose={navigation.goBack}
      layout="fill"
      footer={<Button label={t(`import.open.${kind}`)} onPress={openList} />}
    >
      <ProblemList
        summary={summary}
        header={
          <>
            <EmptyState
              icon="checkmark-circle-outline"
              tone="success"
              title={t('import.doneTitle', { records })}
            />
            <ImportCounts summary={summary} />
          </>
        }
      />
    </Screen>
  );
}
