export const more = {
  title: 'Más',
  shopDetails: 'Datos, impuestos y paquetes',
  signOut: 'Cerrar sesión',
  roles: {
    owner: 'Dueño',
    staff: 'Personal',
  },
  sections: {
    selling: 'Ventas',
    stock: 'Inventario',
    account: 'Ajustes',
  },
  items: {
    priceLevels: {
      title: 'Niveles de precio',
      detail: 'Minorista, mayorista y los tuyos',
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
