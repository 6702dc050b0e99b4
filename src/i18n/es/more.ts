export const more = {
  title: 'Más',
  shopDetails: 'Datos, impuestos y paquetes',
  signOut: 'Cerrar sesión',
  roles: {
    owner: 'Dueño',
    staff: 'Personal',
  },
  sections: {
    books: 'Contabilidad',
    selling: 'Ventas',
    stock: 'Inventario',
    account: 'Ajustes',
  },
  items: {
    funds: {
      title: 'Fondos',
      detail: 'Cuentas, gastos y transferencias',
    },
    debtReminders: {
      title: 'Recordatorios de pago',
      detail: 'Quién debe y cuánto',
    },
    priceLevels: {
      title: 'Niveles de precio',
      detail: 'Minorista, mayorista y los tuyos',
    },
    reorder: {
      title: 'Lista de reposición',
      detail: 'Qué se acabará y cuándo',
    },
    writeOff: {
      title: 'Dar de baja',
      detail: 'Artículos dañados, caducados o perdidos',
    },
    printSettings: {
      title: 'Ajustes de impresión',
      detail: 'Impresora, formato y contenido',
    },
    preferences: {
      title: 'Preferencias',
      detail: 'Tema e idioma',
    },
  },
};
