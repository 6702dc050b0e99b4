import type { IconName } from '../../components';
import type { Permission } from '../../domain/permissions';
import type { useRootNavigation } from '../../hooks/useRootNavigation';
import type { more } from '../../i18n/en/more';
import type { Tone } from '../../theme';

export interface MenuItem {
  key: keyof typeof more.items;
  icon: IconName;
  tone: Tone;
  /** The item is hidden from staff who lack this permission. */
  permission?: Permission;
  isOwnerOnly?: boolean;
  open: (navigation: ReturnType<typeof useRootNavigation>) => void;
}

export const MENU_SECTIONS: { key: keyof typeof more.sections; items: MenuItem[] }[] = [
  {
    key: 'books',
    items: [
      {
        key: 'reports',
        icon: 'bar-chart-outline',
        tone: 'primary',
        permission: 'reports',
        open: navigation => navigation.navigate('Reports'),
      },
      {
        key: 'funds',
        icon: 'wallet-outline',
        tone: 'success',
        permission: 'funds',
        open: navigation => navigation.navigate('Funds'),
      },
      {
        key: 'cashCount',
        icon: 'calculator-outline',
        tone: 'success',
        permission: 'funds',
        open: navigation => navigation.navigate('CashCount'),
      },
      {
        key: 'debtReminders',
        icon: 'chatbubble-ellipses-outline',
        tone: 'warning',
        permission: 'reports',
        open: navigation => navigation.navigate('DebtReminders'),
      },
    ],
  },
  {
    key: 'selling',
    items: [
      {
        key: 'orders',
        icon: 'bag-handle-outline',
        tone: 'primary',
        open: navigation => navigation.navigate('Orders'),
      },
      {
        key: 'members',
        icon: 'card-outline',
        tone: 'success',
        open: navigation => navigation.navigate('Members'),
      },
      {
        key: 'priceLevels',
        icon: 'pricetags-outline',
        tone: 'warning',
        permission: 'settings',
        open: navigation => navigation.navigate('PriceLevels'),
      },
      {
        key: 'storefront',
        icon: 'storefront-outline',
        tone: 'info',
        permission: 'settings',
        open: navigation => navigation.navigate('StorefrontSettings'),
      },
    ],
  },
  {
    key: 'stock',
    items: [
      {
        key: 'reorder',
        icon: 'cart-outline',
        tone: 'info',
        open: navigation => navigation.navigate('Reorder'),
      },
      {
        key: 'writeOff',
        icon: 'trash-outline',
        tone: 'danger',
        open: navigation => navigation.navigate('WriteOff'),
      },
      {
        key: 'stockTransfer',
        icon: 'swap-horizontal-outline',
        tone: 'primary',
        open: navigation => navigation.navigate('StockTransfer'),
      },
    ],
  },
  {
    key: 'data',
    items: [
      {
        key: 'import',
        icon: 'cloud-upload-outline',
        tone: 'primary',
        permission: 'settings',
        open: navigation => navigation.navigate('Import', { kind: 'products' }),
      },
      {
        key: 'export',
        icon: 'document-text-outline',
        tone: 'info',
        permission: 'reports',
        open: navigation => navigation.navigate('Export'),
      },
      {
        key: 'backup',
        icon: 'shield-checkmark-outline',
        tone: 'success',
        isOwnerOnly: true,
        open: navigation => navigation.navigate('Backup'),
      },
      {
        key: 'sync',
        icon: 'sync-outline',
        tone: 'primary',
        open: navigation => navigation.navigate('Sync'),
      },
    ],
  },
  {
    key: 'account',
    items: [
      {
        key: 'printSettings',
        icon: 'print-outline',
        tone: 'neutral',
        open: navigation => navigation.navigate('PrintSettings'),
      },
      {
        key: 'scaleLabels',
        icon: 'scale-outline',
        tone: 'neutral',
        permission: 'settings',
        open: navigation => navigation.navigate('ScaleLabels'),
      },
      {
        key: 'staff',
        icon: 'people-outline',
        tone: 'neutral',
        isOwnerOnly: true,
        open: navigation => navigation.navigate('StaffAndStores'),
      },
      {
        key: 'subscription',
        icon: 'sparkles-outline',
        tone: 'neutral',
        isOwnerOnly: true,
        open: navigation => navigation.navigate('Subscription'),
      },
      {
        key: 'preferences',
        icon: 'color-palette-outline',
        tone: 'neutral',
        open: navigation => navigation.navigate('Preferences'),
      },
      {
        key: 'deleteAccount',
        icon: 'person-remove-outline',
        tone: 'neutral',
        open: navigation => navigation.navigate('DeleteAccount'),
      },
    ],
  },
];
