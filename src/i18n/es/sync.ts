export const sync = {
  title: 'Sincronización',
  syncNow: 'Sincronizar ahora',
  seePlans: 'Ver planes',
  lastSync: 'Última sincronización',
  never: 'Aún no',
  changesWaiting: 'Cambios en espera',
  picturesWaiting: 'Fotos en espera',
  summary: {
    local: 'Guardado en este teléfono',
    paused: 'Sincronización en pausa',
    rejected_one: '{{count}} cambio rechazado',
    rejected_other: '{{count}} cambios rechazados',
    offline: 'Sin conexión',
    offlineWaiting: 'Sin conexión · {{count}} en espera',
    failed: 'No se puede sincronizar',
    waiting: '{{count}} en espera',
    syncing: 'Sincronizando',
    synced: 'Sincronizado',
  },
  explanation: {
    local: 'Un plan de pago guarda tus datos en la nube y los comparte entre teléfonos y personal.',
    paused: 'El plan terminó. Sigue vendiendo: todo se enviará al renovarlo.',
    rejected: 'Tus demás cambios se sincronizan como siempre.',
    offline: 'Sigue vendiendo. La sincronización continuará cuando vuelva la conexión.',
    offlineWaiting:
      'Tus cambios están a salvo en este teléfono y se enviarán cuando vuelva la conexión.',
    waiting: 'Enviando tus cambios. Puedes seguir trabajando.',
    syncing: 'Recibiendo los últimos cambios. Puedes seguir trabajando.',
    synced: 'Este teléfono y la nube tienen los mismos datos.',
  },
  facts: {
    title: 'Cómo funciona',
    shared: {
      title: 'Los mismos datos en cada teléfono',
      message: 'Una venta en un teléfono aparece en los demás en segundos.',
    },
    offline: {
      title: 'Funciona sin conexión',
      message: 'Los cambios esperan en este teléfono y se envían después.',
    },
    numbers: {
      title: 'Los números no se repiten',
      message: 'Cada teléfono numera sus documentos. Este escribe {{number}}.',
    },
  },
  progress: { push: 'Enviando', pull: 'Recibiendo', count: '{{completed}} de {{total}}' },
  clock: {
    ahead: 'El reloj de este teléfono va adelantado',
    behind: 'El reloj de este teléfono va atrasado',
    advice:
      'Los documentos toman su fecha y hora. Activa la hora automática en los ajustes del teléfono.',
  },
  initial: {
    downloading: {
      title: 'Descargando tus datos',
      message: 'Solo ocurre una vez. Si se interrumpe, sigue desde donde quedó.',
    },
    waiting: {
      title: 'Esperando los datos del negocio',
      message: 'Llegarán en cuanto Tillbook esté abierto y con conexión en el teléfono del dueño.',
    },
    paused: {
      title: 'El plan del negocio terminó',
      message: 'Los datos llegarán cuando el dueño lo renueve.',
    },
    interrupted: 'Se interrumpió',
  },
  rejected: {
    title: 'Cambios rechazados',
    retryAll: 'Reintentar todo',
    document: 'Documento',
    events: { void: 'Anulación', accept: 'Pedido aceptado', cancel: 'Pedido cancelado' },
    tables: {
      shopSettings: 'Ajustes del negocio',
      stores: 'Sucursal',
      categories: 'Categoría',
      products: 'Producto',
      packs: 'Presentación',
      priceLevels: 'Nivel de precios',
      productPrices: 'Precio',
      parties: 'Contacto',
      members: 'Socio',
      fundAccounts: 'Cuenta',
    },
    discardTitle: '¿Descartar este cambio?',
    discardEffects: {
      record: 'Este teléfono conserva solo lo que tiene el resto del negocio.',
      document: 'El documento se quita de este teléfono, con su efecto en existencias y dinero.',
      event: 'El documento vuelve a estar como antes.',
      final: 'No se puede deshacer.',
    },
  },
  errors: {
    permissionDenied: 'No tienes acceso a esto. Pídeselo al dueño y reintenta.',
    planRequired: 'El plan del negocio no admite otra sucursal.',
    recordNotFound:
      'Esto edita algo que nunca se sincronizó. Reintenta primero el cambio anterior.',
    recordInUse:
      'Hay documentos que lo usan, así que no se puede descartar. Consulta al dueño y reintenta.',
    amountsMismatch: 'Sus importes no cuadran. Descártalo y regístralo de nuevo.',
    invalidChange: 'El servidor no pudo leerlo. Actualiza Tillbook y reintenta, o descártalo.',
    shopMismatch: 'Cierra sesión y vuelve a iniciarla para sincronizar este negocio.',
    imagesPending: 'Algunas fotos aún no se han sincronizado.',
  },
};
