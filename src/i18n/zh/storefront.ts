export const storefront = {};
