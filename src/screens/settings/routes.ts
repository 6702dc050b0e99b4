export type SettingsParamList = {};

export const settingsRoutes = {};
