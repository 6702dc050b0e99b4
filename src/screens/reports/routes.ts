export type ReportsParamList = {};

export const reportsRoutes = {};
