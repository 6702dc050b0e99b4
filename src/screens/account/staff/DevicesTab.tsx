import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../../api/operationTypes';
import {
  type BadgeProps,
  Button,
  ConfirmSheet,
  IconTile,
  ListRow,
  ListSkeleton,
  Notice,
  QueryState,
  RowGroup,
} from '../../../components';
import { useToast } from '../../../context/ToastContext';
import { useApi } from '../../../hooks/useApi';
import { useShowError } from '../../../hooks/useShowError';
import { useDeviceList, useInvalidateAccess } from '../useAccountQueries';
import { useLastSyncText } from '../useLastSyncText';

function DeviceRow({ device }: { device: Schemas['DeviceSummary'] }) {
  const { t } = useTranslation(['account', 'common']);
  const api = useApi();
  const { showToast } = useToast();
  const getLastSyncText = useLastSyncText();
  const invalidateAccess = useInvalidateAccess();
  const [isConfirming, setIsConfirming] = useState(false);
  const { name, userName, isCurrent } = device;
  const isRevoked = device.revokedAt !== null;
  const lastSyncText = getLastSyncText(device.lastSyncedAt);

  const accessChange = useMutation({
    mutationFn: (action: 'revoke' | 'restore') =>
      api.post(`/devices/{device_id}/${action}`, { path: { device_id: device.id } }),
    async onSuccess(_result, action) {
      await invalidateAccess();
      setIsConfirming(false);
      if (action === 'restore')
        showToast({ message: t('devices.restored', { name }), tone: 'success' });
    },
    onError: useShowError(),
  });

  function getBadge(): BadgeProps | undefined {
    if (isCurrent) return { label: t('devices.current'), tone: 'primary' };
    return isRevoked ? { label: t('devices.revoked'), tone: 'danger' } : undefined;
  }

  return (
    <>
      <ListRow
        leading={
          <IconTile icon="phone-portrait-outline" tone={isRevoked ? 'neutral' : 'primary'} />
        }
        title={name}
        titleBadge={getBadge()}
        subtitle={[userName, lastSyncText].filter(Boolean).join('\n')}
        trailing={
          !isCurrent && (
            <Button
              size="small"
              variant={isRevoked ? 'secondary' : 'dangerSecondary'}
              label={t(isRevoked ? 'common:restore' : 'devices.revoke')}
              accessibilityLabel={t(isRevoked ? 'devices.restoreDevice' : 'devices.revokeDevice', {
                name,
              })}
              isDisabled={accessChange.isPending}
              onPress={() => (isRevoked ? accessChange.mutate('restore') : setIsConfirming(true))}
            />
          )
        }
      />
      {isConfirming && (
        <ConfirmSheet
          title={t('devices.revokeTitle', { name })}
          message={[userName, lastSyncText].filter(Boolean).join(' · ')}
          effects={[t('devices.revokeEffect'), t('removal.unsentEffect')]}
          confirmLabel={t('devices.revokeAction')}
          isDestructive
          isLoading={accessChange.isPending}
          onConfirm={() => accessChange.mutate('revoke')}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

export function DevicesTab() {
  const { t } = useTranslation('account');
  return (
    <QueryState query={useDeviceList()} skeleton={<ListSkeleton rowCount={3} />}>
      {devices => (
        <>
          <RowGroup>
            {devices.map(device => (
              <DeviceRow key={device.id} device={device} />
            ))}
          </RowGroup>
          <Notice message={t('devices.hint')} />
        </>
      )}
    </QueryState>
  );
}
