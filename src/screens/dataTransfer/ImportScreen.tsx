import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { LockedState, Screen } from '../../components';
import { useLedgerMutation } from '../../hooks/useLedgerMutation';
import { usePermission } from '../../hooks/usePermission';
import type { RootScreenProps } from '../../navigation/types';
import { importRecords } from '../../services/dataTransfer/importRecords';
import type { ImportRows } from '../../services/dataTransfer/readRows';
import { ImportProgress } from './components/ImportProgress';
import { ImportResult } from './components/ImportResult';
import { ImportReview } from './components/ImportReview';
import { ImportStart } from './components/ImportStart';
import { useImportSource } from './useImportSource';

export function ImportScreen({ route, navigation }: RootScreenProps<'Import'>) {
  const { kind } = route.params;
  const { t } = useTranslation('dataTransfer');
  const canImport = usePermission('settings');
  const { source, setSource, pickFile, isReading, error } = useImportSource(kind);
  const [fraction, setFraction] = useState(0);
  // The review shows the error in place of the toast.
  const mutation = useLedgerMutation(importRecords, { onError: () => setFraction(0) });

  function closeReview() {
    mutation.reset();
    setSource(null);
  }

  function startImport(rows: ImportRows) {
    mutation.mutate({ rows, onProgress: setFraction });
  }

  // The import holds the database, so no other screen could load until it ends.
  usePreventRemove(mutation.isPending, () => undefined);

  if (!canImport) {
    return (
      <Screen title={t('import.title')} onBack={navigation.goBack}>
        <LockedState />
      </Screen>
    );
  }
  if (!source) {
    return (
      <ImportStart
        kind={kind}
        onKindChange={value => navigation.setParams({ kind: value })}
        onPickFile={pickFile}
        isReading={isReading}
        error={error}
      />
    );
  }
  if (mutation.isPending) return <ImportProgress source={source} fraction={fraction} />;
  if (mutation.data) return <ImportResult source={source} summary={mutation.data} />;
  return (
    <ImportReview
      source={source}
      onSourceChange={setSource}
      error={mutation.error}
      onImport={startImport}
      onBack={closeReview}
    />
  );
}
