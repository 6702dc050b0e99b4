import { useMutation } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { useApi } from './useApi';
import { usePermission } from './usePermission';
import { useResumeEffect } from './useResumeEffect';
import { useSession } from './useSession';
import { useSessionActions } from './useSessionActions';
import { useShopSettings } from './useShopSettings';

/**
 * Copies the ledger's shop name and address to the account, which invitations and other devices
 * show. An edit made offline is copied once the server is reachable.
 */
export function useShopProfileUpload(): void {
  const api = useApi();
  const { shop } = useSession();
  const { name, address } = useShopSettings();
  const canEdit = usePermission('settings');
  const { refreshAccount } = useSessionActions();
  const { mutate } = useMutation({
    mutationFn: () => api.put('/shop', { body: { name, address } }),
    onSuccess: refreshAccount,
  });

  function uploadIfChanged(): void {
    if (canEdit && (name !== shop.name || address !== shop.address)) mutate();
  }

  // A change to the account must not trigger an upload, or two devices would overwrite each other forever.
  const handleSettingsChange = useEffectEvent(uploadIfChanged);
  useEffect(() => handleSettingsChange(), [name, address]);
  useResumeEffect(uploadIfChanged);
}
