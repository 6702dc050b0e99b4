import { useMutation } from '@tanstack/react-query';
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
import { usePlatform } from '../../context/PlatformContext';
import { useDeviceDispatch } from '../../features/deviceStore';
import { getDatabaseFileName } from '../../features/openShop';
import { shopOpened } from '../../features/sessionSlice';
import { useSession } from '../../hooks/useSession';
import { useShowError } from '../../hooks/useShowError';
import { useSignOutAction } from '../../hooks/useSignOutAction';

export function DatabaseRecoveryScreen({ onReopen }: { onReopen: () => void }) {
  const { t } = useTranslation('auth');
  const { databases } = usePlatform();
  const { shop } = useSession();
  const dispatch = useDeviceDispatch();
  const [isConfirming, setIsConfirming] = useState(false);
  const setFileAside = useMutation({
    async mutationFn() {
      // The empty file that follows must lead to a restore or a sync, never to a new shop.
      dispatch(shopOpened(shop.id));
      await databases.setAside(getDatabaseFileName(shop.id));
    },
    onSuccess: onReopen,
    onError: useShowError(),
  });
  const source = shop.planTier === 'pro' && shop.hasSyncedLedger ? 'cloud' : 'backup';

  return (
    <Screen
      title={shop.name}
      actions={[useSignOutAction()]}
      footer={
        <>
          <Button label={t('recovery.tryAgain')} onPress={onReopen} />
          <Button
            label={t(`recovery.database.${source}.action`)}
            variant="text"
            onPress={() => setIsConfirming(true)}
          />
        </>
      }
    >
      <EmptyState
        icon="alert-circle-outline"
        tone="danger"
        title={t('recovery.database.title')}
        message={t('recovery.database.message')}
      />
      <RowGroup>
        <ListRow
          leading={<IconTile icon="server-outline" tone="info" />}
          title={t('recovery.database.storage.title')}
          subtitle={t('recovery.database.storage.message')}
        />
        <ListRow
          leading={<IconTile icon="download-outline" tone="success" />}
          title={t('recovery.database.update.title')}
          subtitle={t('recovery.database.update.message')}
        />
      </RowGroup>
      <ConfirmSheet
        isVisible={isConfirming}
        title={t('recovery.database.confirmTitle')}
        effects={[t('recovery.database.keptEffect'), t(`recovery.database.${source}.effect`)]}
        confirmLabel={t('recovery.database.confirmAction')}
        isDestructive
        isLoading={setFileAside.isPending}
        onConfirm={setFileAside.mutate}
        onClose={() => setIsConfirming(false)}
      />
    </Screen>
  );
}
