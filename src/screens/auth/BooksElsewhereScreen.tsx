import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  ConfirmSheet,
  EmptyState,
  IconTile,
  ListRow,
  RowGroup,
  Screen,
} from '../../components';
import { initializeShopLedger } from '../../features/initializeShopLedger';
import { useLedgerMutation } from '../../hooks/useLedgerMutation';
import { useSession } from '../../hooks/useSession';
import { useSignOutAction } from '../../hooks/useSignOutAction';
import type { PickedFile } from '../../platform/mediaServices';
import { RestoreView } from '../backup/components/RestoreView';
import { usePickBackup } from '../backup/usePickBackup';

interface BooksElsewhereScreenProps {
  situation: 'otherDevice' | 'notUploaded' | 'missing' | 'lapsed';
}

/** The shop exists, but neither this device nor the server can supply its books. */
export function BooksElsewhereScreen({ situation }: BooksElsewhereScreenProps) {
  const { t } = useTranslation(['auth', 'backup']);
  const { shop } = useSession();
  const [isConfirming, setIsConfirming] = useState(false);
  const startEmptyLedger = useLedgerMutation(initializeShopLedger);
  const signOutAction = useSignOutAction();
  const [backupFile, setBackupFile] = useState<PickedFile | null>(null);
  const picking = usePickBackup(setBackupFile);

  if (backupFile) {
    return (
      <RestoreView
        file={backupFile}
        onFileChange={setBackupFile}
        onClose={() => setBackupFile(null)}
      />
    );
  }
  return (
    <Screen
      title={shop.name}
      actions={[signOutAction]}
      footer={
        <>
          <Button
            label={t('backup:restore.open')}
            icon="download-outline"
            isLoading={picking.isPending}
            onPress={picking.mutate}
          />
          <Button
            label={t('elsewhere.startEmpty')}
            variant="text"
            onPress={() => setIsConfirming(true)}
          />
        </>
      }
    >
      <EmptyState
        icon="phone-portrait-outline"
        title={t(`elsewhere.${situation}.title`)}
        message={t(`elsewhere.${situation}.message`)}
      />
      <RowGroup>
        <ListRow
          leading={<IconTile icon="archive-outline" tone="success" />}
          title={t('elsewhere.backup.title')}
          subtitle={t('elsewhere.backup.message')}
        />
        {situation === 'otherDevice' && (
          <ListRow
            leading={<IconTile icon="sync-outline" tone="info" />}
            title={t('elsewhere.upgrade.title')}
            subtitle={t('elsewhere.upgrade.message')}
          />
        )}
      </RowGroup>
      <ConfirmSheet
        isVisible={isConfirming}
        title={t('elsewhere.confirm.title')}
        effects={[t('elsewhere.confirm.emptyEffect'), t('elsewhere.confirm.mergeEffect')]}
        confirmLabel={t('elsewhere.confirm.action')}
        isLoading={startEmptyLedger.isPending}
        onConfirm={() => startEmptyLedger.mutate(shop)}
        onClose={() => setIsConfirming(false)}
      />
    </Screen>
  );
}
