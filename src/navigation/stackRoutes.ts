import type { ComponentType } from 'react';
import { accountRoutes } from '../screens/account/routes';
import { backupRoutes } from '../screens/backup/routes';
import { checkoutRoutes } from '../screens/checkout/routes';
import { contactsRoutes } from '../screens/contacts/routes';
import { dataTransferRoutes } from '../screens/dataTransfer/routes';
import { documentsRoutes } from '../screens/documents/routes';
import { editorRoutes } from '../screens/editor/routes';
import { fundsRoutes } from '../screens/funds/routes';
import { goodsRoutes } from '../screens/goods/routes';
import { membersRoutes } from '../screens/members/routes';
import { planningRoutes } from '../screens/planning/routes';
import { printingRoutes } from '../screens/printing/routes';
import { reportsRoutes } from '../screens/reports/routes';
import { searchRoutes } from '../screens/search/routes';
import { settingsRoutes } from '../screens/settings/routes';
import { stockRoutes } from '../screens/stock/routes';
import { storefrontRoutes } from '../screens/storefront/routes';
import { syncRoutes } from '../screens/sync/routes';
import type { RootScreenProps, RootStackParamList } from './types';

type StackRoutes = {
  [RouteName in Exclude<keyof RootStackParamList, 'Tabs'>]: ComponentType<
    RootScreenProps<RouteName>
  >;
};

/** The screens of the root stack, by route name. */
export const stackRoutes: StackRoutes = {
  ...accountRoutes,
  ...backupRoutes,
  ...checkoutRoutes,
  ...contactsRoutes,
  ...dataTransferRoutes,
  ...documentsRoutes,
  ...editorRoutes,
  ...fundsRoutes,
  ...goodsRoutes,
  ...membersRoutes,
  ...planningRoutes,
  ...printingRoutes,
  ...reportsRoutes,
  ...searchRoutes,
  ...settingsRoutes,
  ...stockRoutes,
  ...storefrontRoutes,
  ...syncRoutes,
};
