import { StorefrontProductsScreen } from './StorefrontProductsScreen';
import { StorefrontSettingsScreen } from './StorefrontSettingsScreen';

export type StorefrontParamList = {
  StorefrontSettings: undefined;
  StorefrontProducts: undefined;
};

export const storefrontRoutes = {
  StorefrontSettings: StorefrontSettingsScreen,
  StorefrontProducts: StorefrontProductsScreen,
};
