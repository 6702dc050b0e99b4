export type CheckoutParamList = {};

export const checkoutRoutes = {};
