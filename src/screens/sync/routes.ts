export type SyncParamList = {};

export const syncRoutes = {};
