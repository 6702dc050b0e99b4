export type AccountParamList = {};

export const accountRoutes = {};
