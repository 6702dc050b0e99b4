export type PrintingParamList = {};

export const printingRoutes = {};
