export type StockParamList = {};

export const stockRoutes = {};
