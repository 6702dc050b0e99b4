import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import {
  Button,
  IconTile,
  ListRow,
  LockedState,
  QueryState,
  RowGroup,
  Screen,
  SectionTitle,
  Skeleton,
} from '../../components';
import { useLedgerQuery } from '../../hooks/useLedgerQuery';
import { useSession } from '../../hooks/useSession';
import type { RootScreenProps } from '../../navigation/types';
import { getBackupStatus } from '../../services/backup/backupStatus';
import { BackupStatusCard } from './components/BackupStatusCard';
import { LabelledProgress } from './components/LabelledProgress';
import { usePickBackup } from './usePickBackup';
import { useSaveBackup } from './useSaveBackup';

const FACTS = [
  { name: 'content', icon: 'archive-outline', tone: 'primary' },
  { name: 'location', icon: 'cloud-upload-outline', tone: 'info' },
  { name: 'privacy', icon: 'lock-open-outline', tone: 'warning' },
] as const;

export function BackupScreen({ navigation }: RootScreenProps<'Backup'>) {
  const { t } = useTranslation('backup');
  const isOwner = useSession().membership.role === 'owner';
  const statusQuery = useLedgerQuery(['backupStatus'], getBackupStatus);
  const { saveBackup, progress } = useSaveBackup();
  const picking = usePickBackup(file => navigation.navigate('RestoreBackup', { file }));

  if (!isOwner) {
    return (
      <Screen title={t('title')} onBack={navigation.goBack}>
        <LockedState />
      </Screen>
    );
  }
  return (
    <Screen
      title={t('title')}
      onBack={navigation.goBack}
      footer={
        <>
          {progress !== null && <LabelledProgress label={t('saving')} fraction={progress} />}
          <Button
            label={t('save')}
            icon="share-outline"
            isLoading={progress !== null}
            onPress={saveBackup}
          />
        </>
      }
    >
      <QueryState query={statusQuery} skeleton={<Skeleton height={112} radius="card" />}>
        {status => <BackupStatusCard status={status} />}
      </QueryState>
      <RowGroup>
        <ListRow
          leading={<IconTile icon="download-outline" tone="success" />}
          title={t('restore.open')}
          subtitle={t('restore.openDetail')}
          hasChevron={!picking.isPending}
          trailing={picking.isPending && <ActivityIndicator />}
          isDisabled={progress !== null || picking.isPending}
          onPress={picking.mutate}
        />
      </RowGroup>
      <SectionTitle title={t('facts.title')} />
      <RowGroup>
        {FACTS.map(({ name, icon, tone }) => (
          <ListRow
            key={name}
            leading={<IconTile icon={icon} tone={tone} />}
            title={t(`facts.${name}.title`)}
            subtitle={t(`facts.${name}.message`)}
          />
        ))}
      </RowGroup>
    </Screen>
  );
}
