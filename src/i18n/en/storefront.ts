export const storefront = {
  title: 'Mini-shop settings',
  state: {
    title: 'Open for orders',
    open: 'Customers can browse and order',
    closed: "Customers see that you're closed",
  },
  link: {
    qrCode: 'QR code of your mini-shop',
    scan: 'Scan to order online',
    open: 'View as a customer',
    share: 'Share link',
    shareQrCode: 'Share QR',
    message: 'Order online from {{name}}: {{url}}',
  },
  listing: {
    title: 'Products',
    updating: 'Updating',
    waiting: 'Not sent yet',
    emptyMessage: 'Your mini-shop is empty. Pick the products that customers can order.',
    emptyAction: 'Pick products',
  },
  orders: {
    title: 'Orders',
    subtitle: 'Accept, fulfil or cancel',
  },
  offline: {
    title: "Can't reach your mini-shop",
    message: "You can still pick products. The changes go online when you're connected again.",
  },
  mismatch: {
    title: 'Set up on another phone',
    message_one:
      'Your mini-shop shows {{count, number}} product, but this phone publishes {{localCount, number}}.',
    message_other:
      'Your mini-shop shows {{count, number}} products, but this phone publishes {{localCount, number}}.',
    action: 'Replace',
    confirmTitle: "Use this phone's products?",
    removalEffect_one: 'The {{count, number}} product now online is taken down.',
    removalEffect_other: 'The {{count, number}} products now online are taken down.',
    uploadEffect_one: '{{count, number}} product from this phone goes online.',
    uploadEffect_other: '{{count, number}} products from this phone go online.',
    ordersEffect: 'Your link and your orders stay as they are.',
    confirm: 'Replace products',
  },
  products: {
    title: 'Mini-shop products',
    search: 'Search products',
    summary: '{{listedCount, number}} of {{productCount, number}} published',
    needsPrice: 'Needs a retail price',
    soldOut: 'Sold out',
    publishAll: 'Publish all',
    unpublishAll: 'Unpublish all',
    publishedToast_one: '{{count, number}} product published',
    publishedToast_other: '{{count, number}} products published',
    unpublishedToast_one: '{{count, number}} product unpublished',
    unpublishedToast_other: '{{count, number}} products unpublished',
    empty: {
      title: 'No products yet',
      message: 'Add a product with a retail price, then publish it here.',
      action: 'Add product',
    },
  },
  notification: {
    title_one: 'New online order',
    title_other: '{{count, number}} new online orders',
    body: '{{names}} · {{amount}}',
  },
};
