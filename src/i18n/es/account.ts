export const account = {
  storeCount_one: '{{count}} sucursal',
  storeCount_other: '{{count}} sucursales',
  staffCount_one: '{{count}} empleado',
  staffCount_other: '{{count}} empleados',
  usage: '{{usedCount}} de {{limit}}',
  lastSynced: 'Sincronizado: {{time}}',
  neverSynced: 'Aún sin sincronizar',
  appStores: { ios: 'App Store', android: 'Google Play' },
  plans: {
    free: 'Gratis',
    pro: 'Pro',
    small: 'Pro Tienda',
    medium: 'Pro Equipo',
    large: 'Pro Cadena',
  },
  subscription: {
    title: 'Suscripción',
    yourPlan: 'Tu plan',
    active: 'Activo',
    current: 'Actual',
    paidUntil: 'Pagado hasta el {{date}}',
    freeLimits:
      'Una sucursal, solo el dueño y los datos en este teléfono. Gratis sin límite de tiempo.',
    stores: 'Sucursales',
    staff: 'Personal',
    upTo: 'Hasta {{limit}}',
    choosePlan: 'Elige un plan',
    changePlan: 'Cambiar de plan',
    perMonth: 'al mes',
    subscribe: 'Suscribirme por {{price}} al mes',
    switchPlan: 'Cambiar por {{price}} al mes',
    confirming: 'Confirmando tu compra',
    renewalSummary: 'Se renueva cada mes. Cancela cuando quieras.',
    backOffice: 'Usa Tillbook en tu computadora',
    restore: 'Restaurar compra',
    manage: 'Gestionar o cancelar',
    ownerOnly: 'Solo el dueño del negocio puede cambiar el plan.',
    boughtElsewhere:
      'Este plan se compró con otro teléfono u otra cuenta de la tienda de apps. Cámbialo allí para no pagar dos veces.',
    tooSmall:
      'Este plan es menor que tu negocio. Conservas tus sucursales, pero no puedes añadir más, y solo los primeros {{staffLimit}} empleados siguen sincronizando.',
    lapsed: {
      title: 'Tu plan terminó el {{date}}',
      message:
        'La sincronización está en pausa. Puedes seguir vendiendo: no se pierde nada y todo se sube cuando vuelvas a suscribirte.',
    },
    reasons: {
      staff: 'Para invitar a más personal, elige un plan mayor.',
      stores: 'Para añadir otra sucursal, elige un plan mayor.',
    },
  },
  pitch: {
    titles: {
      general: 'Lleva tu negocio en equipo',
      staff: 'Suscríbete para invitar a tu personal',
      stores: 'Suscríbete para añadir una sucursal',
    },
    sync: 'Todos los dispositivos muestran las mismas existencias y ventas, y funcionan sin conexión.',
    staff: 'El personal entra con su propio teléfono y solo ve lo que tú permitas.',
    computer: 'Trabaja con tus datos desde una computadora, en el navegador.',
    cloud: 'Tu historial se guarda en la nube: si pierdes el teléfono, no pierdes lo sincronizado.',
  },
  terms: {
    renewal:
      'Pagas en {{appStore}} al confirmar. La suscripción dura un mes y se renueva al precio indicado, salvo que la canceles al menos 24 horas antes de que termine el mes. Se cancela en tus suscripciones de {{appStore}}. Si la dejas, tus datos siguen en este teléfono.',
    termsOfUse: 'Condiciones de uso',
    privacy: 'Privacidad',
  },
  privacy: {
    account: {
      title: 'Tu cuenta',
      message:
        'El servidor de Tillbook guarda tu nombre, tu teléfono o correo, los datos del negocio y los nombres de tus dispositivos.',
    },
    books: {
      title: 'Tus datos',
      message:
        'Solo se suben con un plan de pago. Las fotos, la minitienda y la impresión en la nube envían solo lo necesario.',
    },
    payment: {
      title: 'Tu pago',
      message: 'Lo cobra la tienda de apps. Tillbook ve el comprobante, nunca tu tarjeta.',
    },
    crashes: {
      title: 'Informes de fallos',
      message: 'Se envían a Firebase Crashlytics, sin nombres ni importes.',
    },
    deletion: {
      title: 'Si te vas',
      message: 'Al eliminar la cuenta del dueño, el negocio se borra del servidor.',
    },
  },
  outcomes: {
    active: 'Tu plan está activo. Desde ahora tus datos se sincronizan solos.',
    deferred:
      'Tu cambio está confirmado. La tienda de apps lo aplica a más tardar en la próxima renovación.',
    cancelled: 'Compra cancelada. No se te cobró nada.',
    pending: 'Tu pago espera aprobación. El plan empieza solo en cuanto se complete.',
    checking:
      'Tu compra está a salvo, pero aún no se confirma. Tillbook la terminará por su cuenta. No la repitas.',
    expired: 'Esa suscripción terminó. Vuelve a suscribirte para seguir sincronizando.',
    invalid: 'La tienda de apps no confirmó esta compra, así que tu plan no cambió.',
    wrong_shop: 'Esa suscripción se compró para otro negocio. Inicia sesión en él para usarla.',
    notFound: 'Esta cuenta de la tienda de apps no tiene una suscripción a Tillbook.',
  },
  team: {
    title: 'Personal y sucursales',
    tabs: { staff: 'Personal', stores: 'Sucursales', devices: 'Dispositivos' },
    seePlans: 'Ver planes',
  },
  roles: { owner: 'Dueño', staff: 'Personal' },
  permissions: {
    reports: { title: 'Informes', detail: 'Totales del día, costos y ganancias' },
    funds: { title: 'Fondos', detail: 'Saldos, gastos, transferencias y arqueos' },
    settings: { title: 'Ajustes', detail: 'Cambiar precios y datos del negocio, e importar' },
    void: { title: 'Anular', detail: 'Anular y corregir documentos' },
  },
  staff: {
    invite: 'Invitar personal',
    usage: 'Personal en tu plan',
    you: 'Tú',
    invited: 'Invitado',
    allStores: 'Todas las sucursales',
    members: 'Personas',
    invitations: 'Por unirse',
    overLimit: 'Sin sincronizar',
    empty: {
      title: 'Reparte el trabajo',
      message:
        'Tu personal vende, recibe y cuenta desde su propio teléfono. Tú eliges su sucursal y lo que puede ver.',
      needsPlan: 'Con un plan de pago',
    },
  },
  form: {
    phone: 'Número de teléfono',
    phoneHint: 'Le enviamos una invitación por SMS. Entrará con este número.',
    role: 'Rol',
    store: 'Trabaja en',
    permissions: 'También puede usar',
    staffHint: 'El personal vende, cobra, recibe y cuenta existencias en su sucursal.',
    ownerHint:
      'Un dueño ve todo en todas las sucursales y gestiona el personal, los dispositivos y el plan.',
    send: 'Enviar invitación',
    sendAgain: 'Enviar de nuevo',
    sent: 'Invitación enviada a {{name}}',
    saved: 'Acceso guardado',
  },
  removal: {
    member: {
      action: 'Quitar del negocio',
      title: '¿Quitar a {{name}}?',
      done: 'Se quitó a {{name}}',
      accessEffect: 'Pierde el acceso de inmediato en todos sus dispositivos.',
      documentsEffect: 'Los documentos que hizo se conservan.',
    },
    invitation: {
      action: 'Retirar invitación',
      title: '¿Retirar la invitación a {{name}}?',
      done: 'Invitación retirada',
      accessEffect: 'Ya no podrá unirse a tu negocio.',
    },
    unsentEffect:
      'Lo que no se haya sincronizado queda en su dispositivo y llega si le devuelves el acceso.',
  },
  stores: {
    add: 'Añadir sucursal',
    usage: 'Sucursales en tu plan',
    workingIn: 'Trabajar en',
    hint: 'Las ventas, entradas y recuentos de este teléfono van a la sucursal marcada.',
    switched: 'Ahora trabajas en {{name}}',
    rename: 'Renombrar {{name}}',
    renameTitle: 'Renombrar sucursal',
    name: 'Nombre de la sucursal',
    transfer: 'Traspasar existencias',
    transferDetail: 'Mueve productos de una sucursal a otra',
  },
  devices: {
    current: 'Este',
    revoked: 'Revocado',
    hint: '¿Perdiste un teléfono? Revócalo y ya no podrá acceder a tu negocio.',
    revoke: 'Revocar',
    revokeDevice: 'Revocar {{name}}',
    restoreDevice: 'Restaurar {{name}}',
    revokeTitle: '¿Revocar {{name}}?',
    revokeAction: 'Revocar dispositivo',
    revokeEffect: 'Su sesión se cierra en cuanto se conecte.',
    restored: '{{name}} ya puede iniciar sesión',
  },
  deletion: {
    title: 'Eliminar cuenta',
    owner: {
      title: 'Eliminar tu cuenta y tu negocio',
      message: 'No se puede deshacer.',
      action: 'Eliminar cuenta y negocio',
      effectsTitle: 'Qué se elimina',
      confirmTitle: '¿Eliminar {{shopName}} para siempre?',
    },
    member: {
      title: 'Eliminar tu cuenta',
      message: 'Sales de {{shopName}}. No se puede deshacer.',
      action: 'Eliminar mi cuenta',
      effectsTitle: 'Qué ocurre',
      confirmTitle: '¿Eliminar tu cuenta para siempre?',
    },
    effects: {
      server: {
        title: 'La copia en la nube',
        message: 'Todos los documentos, productos, contactos y fotos, y tu minitienda.',
      },
      device: {
        title: 'Los datos de este teléfono',
        message: 'Se borran, junto con tus borradores.',
      },
      people: {
        title: 'El acceso de todos',
        message: 'El personal y tus otros dispositivos pierden el negocio.',
      },
      account: { title: 'Tu acceso', message: 'Se elimina tu cuenta, con su teléfono o correo.' },
      documents: {
        title: 'El negocio conserva sus datos',
        message: 'Los documentos que hiciste se quedan, con tu nombre.',
      },
    },
    unsentChanges_one:
      '{{count}} cambio aún no llega al negocio. Sincroniza antes o quedará bloqueado en este teléfono.',
    unsentChanges_other:
      '{{count}} cambios aún no llegan al negocio. Sincroniza antes o quedarán bloqueados en este teléfono.',
    openSync: 'Sincronizar',
    subscription:
      'Eliminar la cuenta no detiene tu suscripción. Cancélala antes en la tienda de apps.',
    backup: { title: 'Guarda antes una copia', message: 'Un negocio nuevo podrá restaurarla.' },
    confirmLabel: 'Escribe el nombre del negocio para confirmar',
    confirm: 'Eliminar para siempre',
    done: 'Tu cuenta se eliminó',
  },
  errors: {
    appStoreUnreachable:
      'No hay conexión con la tienda de apps. Revisa tu conexión e inténtalo de nuevo.',
    purchaseFailed: 'La compra no se completó y tu plan no cambió. Inténtalo de nuevo.',
    linkUnavailable: 'Este teléfono no puede abrir esa página.',
    invalidPhone: 'Escribe un número de teléfono completo.',
    duplicateStore: 'Otra sucursal ya tiene este nombre.',
    storeLimit: 'Tu plan no admite otra sucursal.',
    largestPlan: 'Llegaste al límite del plan más grande.',
  },
};
