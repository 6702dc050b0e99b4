import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar, IconTile, ListRow, RowGroup, Screen, SectionTitle } from '../../components';
import { hasPermission, type Access } from '../../domain/permissions';
import { useLedger } from '../../hooks/useLedger';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { useShopSettings } from '../../hooks/useShopSettings';
import { SignOutSheet } from '../auth/components/SignOutSheet';
import { MENU_SECTIONS, type MenuItem } from './menuSections';

function isItemAllowed({ isOwnerOnly, permission }: MenuItem, access: Access): boolean {
  if (isOwnerOnly) return access.role === 'owner';
  return permission === undefined || hasPermission(access, permission);
}

function MenuRow({ item }: { item: MenuItem }) {
  const { t } = useTranslation('more');
  const navigation = useRootNavigation();
  return (
    <ListRow
      leading={<IconTile icon={item.icon} tone={item.tone} />}
      title={t(`items.${item.key}.title`)}
      subtitle={t(`items.${item.key}.detail`)}
      hasChevron
      onPress={() => item.open(navigation)}
    />
  );
}

export function MoreScreen() {
  const { t } = useTranslation('more');
  const navigation = useRootNavigation();
  const { actor } = useLedger();
  const shopName = useShopSettings().name;
  const [isSigningOut, setIsSigningOut] = useState(false);
  const sections = MENU_SECTIONS.map(section => ({
    ...section,
    items: section.items.filter(item => isItemAllowed(item, actor)),
  })).filter(section => section.items.length > 0);

  return (
    <Screen isTab title={t('title')}>
      <RowGroup>
        <ListRow
          leading={<Avatar name={shopName} />}
          title={shopName}
          subtitle={`${t(`roles.${actor.role}`)} · ${t('shopDetails')}`}
          hasChevron
          onPress={() => navigation.navigate('ShopDetails')}
        />
      </RowGroup>
      {sections.map(section => (
        <Fragment key={section.key}>
          <SectionTitle title={t(`sections.${section.key}`)} />
          <RowGroup>
            {section.items.map(item => (
              <MenuRow key={item.key} item={item} />
            ))}
          </RowGroup>
        </Fragment>
      ))}
      <RowGroup>
        <ListRow
          leading={<IconTile icon="log-out-outline" tone="danger" />}
          title={t('signOut')}
          titleColor="danger"
          onPress={() => setIsSigningOut(true)}
        />
      </RowGroup>
      {isSigningOut && <SignOutSheet onClose={() => setIsSigningOut(false)} />}
    </Screen>
  );
}
