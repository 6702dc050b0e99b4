export const more = {
  title: 'Más',
  shopDetails: 'Datos de la tienda',
  signOut: 'Cerrar sesión',
  roles: {
    owner: 'Dueño',
    staff: 'Personal',
  },
  sections: {
    books: 'Contabilidad',
    selling: 'Ventas',
    stock: 'Existencias',
    data: 'Tus datos',
    account: 'Ajustes',
  },
  items: {
    reports: {
      title: 'Informes',
      detail: 'Ventas, ganancia, existencias y deudas',
    },
    funds: {
      title: 'Fondos',
      detail: 'Cuentas, gastos y transferencias',
    },
    cashCount: {
      title: 'Arqueo de caja',
      detail: 'Cuenta la caja al final del día',
    },
    debtReminders: {
      title: 'Recordatorios de cobro',
      detail: 'Quién debe y cuánto',
    },
    orders: {
      title: 'Pedidos',
      detail: 'Acepta, entrega o cancela',
    },
    members: {
      title: 'Socios',
      detail: 'Tarjetas, puntos y saldo',
    },
    priceLevels: {
      title: 'Niveles de precios',
      detail: 'Minorista, mayorista y los tuyos',
    },
    storefront: {
      title: 'Minitienda',
      detail: 'Recibe pedidos desde un enlace',
    },
    reorder: {
      title: 'Lista de reposición',
      detail: 'Qué se acabará y cuándo',
    },
    writeOff: {
      title: 'Registrar merma',
      detail: 'Artículos dañados, caducados o perdidos',
    },
    stockTransfer: {
      title: 'Traspasar existencias',
      detail: 'Mueve productos entre tus sucursales',
    },
    import: {
      title: 'Importar',
      detail: 'Productos y contactos de una hoja de cálculo',
    },
    export: {
      title: 'Exportar',
      detail: 'Productos, contactos y documentos en CSV',
    },
    backup: {
      title: 'Copia de seguridad',
      detail: 'Guarda una copia de tus cuentas',
    },
    sync: {
      title: 'Sincronización',
      detail: 'Todos tus dispositivos al día',
    },
    printSettings: {
      title: 'Ajustes de impresión',
      detail: 'Impresora, formato y contenido',
    },
    scaleLabels: {
      title: 'Etiquetas de báscula',
      detail: 'Lee el peso del código de barras',
    },
    staff: {
      title: 'Personal y sucursales',
      detail: 'Invita a personas y añade sucursales',
    },
    subscription: {
      title: 'Suscripción',
      detail: 'Tu plan y sus límites',
    },
    preferences: {
      title: 'Preferencias',
      detail: 'Tema e idioma',
    },
    deleteAccount: {
      title: 'Eliminar cuenta',
      detail: 'Borra tu cuenta para siempre',
    },
  },
};
