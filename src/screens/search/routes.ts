export type SearchParamList = {};

export const searchRoutes = {};
