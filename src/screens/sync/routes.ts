import { SyncScreen } from './SyncScreen';

export type SyncParamList = {
  Sync: undefined;
};

export const syncRoutes = {
  Sync: SyncScreen,
};
