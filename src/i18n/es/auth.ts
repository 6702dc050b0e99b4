export const auth = {
  appName: 'Tillbook',
  tagline: 'Ventas, existencias y cuentas. Incluso sin conexión.',
  waitMinutes_one: 'Demasiados intentos. Vuelve a probar en un minuto.',
  waitMinutes_other: 'Demasiados intentos. Vuelve a probar en {{count}} minutos.',
  signIn: {
    title: 'Inicia sesión o abre tu negocio',
    subtitle: 'Te enviaremos un código de seis dígitos.',
    phoneTab: 'Teléfono',
    emailTab: 'Correo',
    phone: 'Número de teléfono',
    email: 'Correo electrónico',
    country: 'País',
    sendCode: 'Enviar código',
    footnote: 'Gratis para una sucursal. Sin contraseñas.',
  },
  code: {
    title: 'Escribe tu código',
    message: 'Te enviamos un código de seis dígitos. Vale por 10 minutos.',
    label: 'Código de seis dígitos',
    verify: 'Iniciar sesión',
    resendIn: 'Podrás pedir otro código en {{seconds}} s',
    resend: 'Enviar otro código',
    resent: 'Un código nuevo va en camino.',
  },
  invitations: {
    title: 'Tienes una invitación',
    message: 'Únete a un negocio para vender y contar existencias con su equipo.',
    join: 'Unirme',
    joinShop: 'Unirme a {{shopName}}',
    openOwnShop: 'Prefiero abrir mi negocio',
    roles: { owner: 'Como dueño', staff: 'Como personal' },
  },
  setup: {
    title: 'Prepara tu negocio',
    name: 'Nombre del negocio',
    addressHint: 'Se imprime en tickets y estados de cuenta.',
    currency: 'Moneda',
    currencyHint: 'Queda fija al guardar tu primer documento.',
    storeName: 'Almacén principal',
    storeNameHint: 'Donde guardas tus existencias.',
    ownerName: 'Tu nombre',
    ownerNameHint: 'Aparece en los documentos que haces.',
    submit: 'Abrir mi negocio',
  },
  defaults: {
    store: 'Sucursal principal',
    cashAccount: 'Efectivo',
    retailLevel: 'Minorista',
    wholesaleLevel: 'Mayorista',
  },
  elsewhere: {
    otherDevice: {
      title: 'Tus datos están en otro teléfono',
      message: 'En el plan gratuito, tus datos se quedan en el teléfono donde los creaste.',
    },
    notUploaded: {
      title: 'Tus datos están en otro teléfono',
      message: 'Abre Tillbook en ese teléfono con conexión y llegarán aquí.',
    },
    lapsed: {
      title: 'Tu plan terminó',
      message:
        'Tus datos siguen en la nube. Empieza aquí y renueva en Más › Suscripción para recuperarlos.',
    },
    missing: {
      title: 'Tus datos no están en este teléfono',
      message: 'Antes estaban aquí. Una copia de seguridad los recupera.',
    },
    backup: {
      title: 'Usa una copia de seguridad',
      message:
        'Guárdala en Más › Copia de seguridad en el teléfono que tiene tus datos y restáurala aquí.',
    },
    upgrade: {
      title: 'O usa los dos teléfonos',
      message: 'Mejora tu plan en el otro teléfono y tus datos llegarán solos.',
    },
    startEmpty: 'Empezar sin datos',
    confirm: {
      title: '¿Empezar sin datos?',
      emptyEffect: 'Este teléfono empieza sin productos, contactos ni documentos.',
      mergeEffect:
        'Si luego restauras una copia o mejoras tu plan, se suman tus registros anteriores.',
      action: 'Empezar de cero',
    },
  },
  signOut: {
    action: 'Cerrar sesión',
    title: '¿Cerrar sesión?',
    keptEffect:
      'Tus datos se quedan en este teléfono, bloqueados hasta que vuelvas a iniciar sesión.',
    networkEffect: 'Para volver a iniciar sesión necesitas internet.',
    pendingEffect_one:
      'Falta sincronizar {{count}} cambio. Se enviará cuando vuelvas a iniciar sesión.',
    pendingEffect_other:
      'Faltan sincronizar {{count}} cambios. Se enviarán cuando vuelvas a iniciar sesión.',
  },
  recovery: {
    tryAgain: 'Intentar de nuevo',
    continueWithout: 'Continuar sin ellos',
    writeFailed: 'No se pudieron guardar tus borradores y ajustes. Libera espacio.',
    crash: {
      title: 'Algo salió mal',
      message: 'Todo lo que guardaste está a salvo.',
      action: 'Reabrir Tillbook',
    },
    device: {
      title: 'No se pudieron leer tus ajustes',
      message:
        'Tus cuentas están intactas. Si continúas sin los ajustes, quizá debas iniciar sesión otra vez.',
    },
    shop: {
      title: 'No se pudieron leer tus borradores',
      message:
        'Los documentos guardados están intactos. Si continúas, puedes perder borradores, carritos, impresoras o impresiones pendientes.',
    },
    database: {
      title: 'No se pudieron abrir tus datos',
      message: 'No se borró nada. Por favor, no desinstales Tillbook.',
      storage: {
        title: 'Libera espacio',
        message: 'Un teléfono lleno no puede abrir los datos. Haz espacio e intenta de nuevo.',
      },
      update: {
        title: 'Actualiza Tillbook',
        message: 'Los datos guardados por una versión más nueva necesitan esa versión.',
      },
      confirmTitle: '¿Apartar estos datos?',
      keptEffect: 'El archivo que no abre se conserva en este teléfono, pero deja de usarse.',
      confirmAction: 'Apartar y continuar',
      cloud: {
        action: 'Descargar los datos sincronizados',
        effect: 'Faltarán los cambios que no se habían sincronizado.',
      },
      backup: {
        action: 'Restaurar una copia de seguridad',
        effect: 'Faltará todo lo posterior a tu última copia.',
      },
    },
  },
  errors: {
    invalid: {
      phone: 'Revisa el número y el país.',
      email: 'Escribe un correo como nombre@example.com.',
    },
  },
};
