import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet, TextField } from '../../../components';
import { usePlatform } from '../../../context/PlatformContext';
import { useToast } from '../../../context/ToastContext';
import { normalizeText } from '../../../domain/text';
import { useApi } from '../../../hooks/useApi';
import { useEraseShop } from '../../../hooks/useEraseShop';
import { useLedger } from '../../../hooks/useLedger';
import { useSession } from '../../../hooks/useSession';
import { useSessionActions } from '../../../hooks/useSessionActions';
import { useShopSettings } from '../../../hooks/useShopSettings';
import { useShowError } from '../../../hooks/useShowError';
import { getOutboxSummary } from '../../../sync/outboxSummary';
import { deleteAccount } from '../deleteAccount';

export function ConfirmDeletionSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation('account');
  const api = useApi();
  const { files } = usePlatform();
  const ledger = useLedger();
  const eraseShop = useEraseShop();
  const { signOut } = useSessionActions();
  const { showToast } = useToast();
  const { isPrimaryOwner } = useSession().membership;
  const shopName = useShopSettings().name;
  const [typedName, setTypedName] = useState('');
  const kind = isPrimaryOwner ? 'owner' : 'member';

  const deletion = useMutation({
    // Signing out unmounts this component, so every step belongs here and none in a callback.
    async mutationFn() {
      const { pendingCount, rejectedCount } = await getOutboxSummary(ledger);
      await deleteAccount(api);
      await signOut();
      // Unsent changes belong to the shop, so a member who leaves must not destroy them.
      if (isPrimaryOwner || pendingCount + rejectedCount === 0) await eraseShop();
      await files.clearCache();
      showToast({ message: t('deletion.done'), tone: 'success' });
    },
    onError: useShowError(),
  });

  return (
    <ConfirmSheet
      title={t(`deletion.${kind}.confirmTitle`, { shopName })}
      message={t(`deletion.${kind}.message`, { shopName })}
      confirmLabel={t('deletion.confirm')}
      isDestructive
      isLoading={deletion.isPending}
      isConfirmDisabled={isPrimaryOwner && normalizeText(typedName) !== normalizeText(shopName)}
      onConfirm={deletion.mutate}
      onClose={onClose}
    >
      {isPrimaryOwner && (
        <TextField
          label={t('deletion.confirmLabel')}
          hint={shopName}
          autoCorrect={false}
          returnKeyType="done"
          value={typedName}
          onChangeText={setTypedName}
        />
      )}
    </ConfirmSheet>
  );
}
