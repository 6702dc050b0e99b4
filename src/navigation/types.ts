import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { PartyKind } from '../domain/masterRecords';
import type { AccountParamList } from '../screens/account/routes';
import type { BackupParamList } from '../screens/backup/routes';
import type { CheckoutParamList } from '../screens/checkout/routes';
import type { ContactsParamList } from '../screens/contacts/routes';
import type { DataTransferParamList } from '../screens/dataTransfer/routes';
import type { DocumentsParamList } from '../screens/documents/routes';
import type { EditorParamList } from '../screens/editor/routes';
import type { FundsParamList } from '../screens/funds/routes';
import type { GoodsParamList } from '../screens/goods/routes';
import type { MembersParamList } from '../screens/members/routes';
import type { PlanningParamList } from '../screens/planning/routes';
import type { PrintingParamList } from '../screens/printing/routes';
import type { ReportsParamList } from '../screens/reports/routes';
import type { SearchParamList } from '../screens/search/routes';
import type { SettingsParamList } from '../screens/settings/routes';
import type { StockParamList } from '../screens/stock/routes';
import type { StorefrontParamList } from '../screens/storefront/routes';
import type { SyncParamList } from '../screens/sync/routes';

export type SignInParamList = {
  SignIn: undefined;
  /** `address` is the server's normalized form; `resendAt` is on the device's clock. */
  CodeEntry: { address: string; resendAt: number };
};

export type TabParamList = {
  Home: undefined;
  Documents: undefined;
  Goods: undefined;
  Contacts: { kind?: PartyKind; status?: 'active' | 'owing' | 'archived' } | undefined;
  More: undefined;
};

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
} & AccountParamList &
  BackupParamList &
  CheckoutParamList &
  ContactsParamList &
  DataTransferParamList &
  DocumentsParamList &
  EditorParamList &
  FundsParamList &
  GoodsParamList &
  MembersParamList &
  PlanningParamList &
  PrintingParamList &
  ReportsParamList &
  SearchParamList &
  SettingsParamList &
  StockParamList &
  StorefrontParamList &
  SyncParamList;

export type RootScreenProps<RouteName extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  RouteName
>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation reads this namespace to type useNavigation().
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Declaration merging needs an interface.
    interface RootParamList extends RootStackParamList {}
  }
}
