export type BackupParamList = {};

export const backupRoutes = {};
