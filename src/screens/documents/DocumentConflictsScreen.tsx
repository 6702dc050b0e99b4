import { useTranslation } from 'react-i18next';
import { Column, EmptyState, Notice, QueryState, RowGroup, Screen } from '../../components';
import { useLedgerQuery } from '../../hooks/useLedgerQuery';
import type { RootScreenProps } from '../../navigation/types';
import {
  listDocumentConflicts,
  type DocumentConflict,
} from '../../services/documentQueries/listDocumentConflicts';
import { DocumentRow } from './components/DocumentRow';

function ConflictGroup({
  conflict: { kind, original, duplicates },
}: {
  conflict: DocumentConflict;
}) {
  const { t } = useTranslation('documents');
  return (
    <Column gap="sm">
      <Notice
        tone="warning"
        title={t(`conflicts.${kind}`, { number: original.number })}
        message={t('conflicts.advice')}
      />
      <RowGroup>
        {duplicates.map(summary => (
          <DocumentRow key={summary.id} summary={summary} />
        ))}
      </RowGroup>
    </Column>
  );
}

export function DocumentConflictsScreen({ navigation }: RootScreenProps<'DocumentConflicts'>) {
  const { t } = useTranslation('documents');
  const query = useLedgerQuery(['documentConflicts'], listDocumentConflicts);
  return (
    <Screen
      title={t('conflicts.title')}
      subtitle={t('conflicts.subtitle')}
      onBack={navigation.goBack}
    >
      <QueryState query={query}>
        {conflicts =>
          conflicts.length === 0 ? (
            <EmptyState
              icon="checkmark-done-outline"
              tone="success"
              title={t('conflicts.emptyTitle')}
              message={t('conflicts.emptyMessage')}
            />
          ) : (
            <Column gap="xl">
              {conflicts.map(conflict => (
                <ConflictGroup key={conflict.original.id + conflict.kind} conflict={conflict} />
              ))}
            </Column>
          )
        }
      </QueryState>
    </Screen>
  );
}
