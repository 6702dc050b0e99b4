export const storefront = {
  title: 'Ajustes de la minitienda',
  state: {
    title: 'Abierta para pedidos',
    open: 'Tus clientes pueden ver y pedir',
    closed: 'Tus clientes ven que está cerrada',
  },
  link: {
    qrCode: 'Código QR de tu minitienda',
    scan: 'Escanea para pedir en línea',
    open: 'Ver como cliente',
    share: 'Enviar enlace',
    shareQrCode: 'Enviar QR',
    message: 'Haz tu pedido en línea a {{name}}: {{url}}',
  },
  listing: {
    title: 'Productos',
    updating: 'Actualizando',
    waiting: 'Sin enviar',
    emptyMessage: 'Tu minitienda está vacía. Elige los productos que tus clientes pueden pedir.',
    emptyAction: 'Elegir',
  },
  orders: {
    title: 'Pedidos',
    subtitle: 'Acepta, entrega o cancela',
  },
  offline: {
    title: 'Sin conexión con tu minitienda',
    message: 'Aún puedes elegir productos. Los cambios se publican al volver la conexión.',
  },
  mismatch: {
    title: 'Configurada en otro teléfono',
    message_one:
      'Tu minitienda muestra {{count, number}} producto, pero este teléfono publica {{localCount, number}}.',
    message_other:
      'Tu minitienda muestra {{count, number}} productos, pero este teléfono publica {{localCount, number}}.',
    action: 'Reemplazar',
    confirmTitle: '¿Usar los productos de este teléfono?',
    removalEffect_one: 'Se retira {{count, number}} producto que está en línea.',
    removalEffect_other: 'Se retiran los {{count, number}} productos que están en línea.',
    uploadEffect_one: 'Se publica {{count, number}} producto de este teléfono.',
    uploadEffect_other: 'Se publican {{count, number}} productos de este teléfono.',
    ordersEffect: 'Tu enlace y tus pedidos no cambian.',
    confirm: 'Reemplazar productos',
  },
  products: {
    title: 'Productos en línea',
    search: 'Buscar productos',
    summary: 'Publicados: {{listedCount, number}} de {{productCount, number}}',
    needsPrice: 'Falta el precio minorista',
    soldOut: 'Agotado',
    publishAll: 'Publicar todo',
    unpublishAll: 'Retirar todo',
    publishedToast_one: '{{count, number}} producto publicado',
    publishedToast_other: '{{count, number}} productos publicados',
    unpublishedToast_one: '{{count, number}} producto retirado',
    unpublishedToast_other: '{{count, number}} productos retirados',
    empty: {
      title: 'Aún no hay productos',
      message: 'Añade un producto con precio minorista y publícalo aquí.',
      action: 'Añadir producto',
    },
  },
  notification: {
    title_one: 'Nuevo pedido en línea',
    title_other: '{{count, number}} pedidos nuevos en línea',
    body: '{{names}} · {{amount}}',
  },
};
