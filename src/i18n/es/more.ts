export const more = {
  title: 'Más',
  shopDetails: 'Datos, impuestos y paquetes',
  signOut: 'Cerrar sesión',
  roles: {
    owner: 'Dueño',
    staff: 'Personal',
  },
  sections: {
    account: 'Ajustes',
  },
  items: {
    preferences: {
      title: 'Preferencias',
      detail: 'Tema e idioma',
    },
  },
};
