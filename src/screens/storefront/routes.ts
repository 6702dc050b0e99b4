export type StorefrontParamList = {};

export const storefrontRoutes = {};
