import { PreferencesScreen } from './PreferencesScreen';
import { ShopDetailsScreen } from './ShopDetailsScreen';

export type SettingsParamList = {
  ShopDetails: undefined;
  Preferences: undefined;
};

export const settingsRoutes = {
  ShopDetails: ShopDetailsScreen,
  Preferences: PreferencesScreen,
};
