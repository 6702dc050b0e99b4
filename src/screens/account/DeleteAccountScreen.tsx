import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  IconTile,
  ListRow,
  Notice,
  RowGroup,
  Screen,
  SectionTitle,
} from '../../components';
import { useSession } from '../../hooks/useSession';
import { useSync } from '../../hooks/useSync';
import type { RootScreenProps } from '../../navigation/types';
import { ConfirmDeletionSheet } from './components/ConfirmDeletionSheet';
import { useAppStoreLinks } from './useAppStoreLinks';

const EFFECTS = {
  owner: [
    { name: 'server', icon: 'cloud-offline-outline', tone: 'danger' },
    { name: 'device', icon: 'phone-portrait-outline', tone: 'danger' },
    { name: 'people', icon: 'people-outline', tone: 'danger' },
  ],
  member: [
    { name: 'account', icon: 'person-remove-outline', tone: 'danger' },
    { name: 'documents', icon: 'receipt-outline', tone: 'neutral' },
  ],
} as const;

export function DeleteAccountScreen({ navigation }: RootScreenProps<'DeleteAccount'>) {
  const { t } = useTranslation('account');
  const { shop, membership } = useSession();
  const { pendingCount, rejectedCount } = useSync();
  const openPage = useAppStoreLinks();
  const [isConfirming, setIsConfirming] = useState(false);
  const kind = membership.isPrimaryOwner ? 'owner' : 'member';
  const unsentCount = pendingCount + rejectedCount;

  return (
    <Screen
      title={t('deletion.title')}
      onBack={navigation.goBack}
      footer={
        <Button
          label={t(`deletion.${kind}.action`)}
          variant="danger"
          onPress={() => setIsConfirming(true)}
        />
      }
    >
      <Notice
        tone="danger"
        title={t(`deletion.${kind}.title`)}
        message={t(`deletion.${kind}.message`, { shopName: shop.name })}
      />
      {kind === 'owner' && (
        <RowGroup>
          <ListRow
            leading={<IconTile icon="archive-outline" tone="success" />}
            title={t('deletion.backup.title')}
            subtitle={t('deletion.backup.message')}
            hasChevron
            onPress={() => navigation.navigate('Backup')}
          />
        </RowGroup>
      )}
      <SectionTitle title={t(`deletion.${kind}.effectsTitle`)} />
      <RowGroup>
        {EFFECTS[kind].map(({ name, icon, tone }) => (
          <ListRow
            key={name}
            leading={<IconTile icon={icon} tone={tone} />}
            title={t(`deletion.effects.${name}.title`)}
            subtitle={t(`deletion.effects.${name}.message`)}
          />
        ))}
      </RowGroup>
      {kind === 'owner' && shop.planTier === 'pro' && (
        <Notice
          tone="warning"
          message={t('deletion.subscription')}
          action={{ label: t('subscription.manage'), onPress: () => openPage('subscriptions') }}
        />
      )}
      {kind === 'member' && unsentCount > 0 && (
        <Notice
          tone="warning"
          message={t('deletion.unsentChanges', { count: unsentCount })}
          action={{ label: t('deletion.openSync'), onPress: () => navigation.navigate('Sync') }}
        />
      )}
      {isConfirming && <ConfirmDeletionSheet onClose={() => setIsConfirming(false)} />}
    </Screen>
  );
}
