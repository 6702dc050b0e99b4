export type FundsParamList = {};

export const fundsRoutes = {};
