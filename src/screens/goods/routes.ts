export type GoodsParamList = {};

export const goodsRoutes = {};
