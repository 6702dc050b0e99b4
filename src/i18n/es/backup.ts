export const backup = {
  title: 'Copia de seguridad',
  save: 'Guardar una copia',
  saving: 'Creando tu copia',
  saved: 'Copia guardada',
  shareTitle: 'Copia de seguridad de Tillbook',
  status: {
    label: 'Última copia',
    never: 'Ninguna aún',
    badges: { current: 'Al día', changed: 'Hay cambios', due: 'Atrasada', cloud: 'En la nube' },
    unchanged: 'No hay cambios pendientes de copia.',
    changed: 'Tus cambios desde el {{date}} solo están en este teléfono.',
    cloud: 'Tus datos se sincronizan con la nube. Esta es una copia adicional que guardas tú.',
  },
  facts: {
    title: 'Cómo funciona',
    content: {
      title: 'Todo en un archivo',
      message: 'Documentos, productos, fotos, contactos, socios y datos del negocio.',
    },
    location: {
      title: 'Guárdala fuera del teléfono',
      message: 'Envíala a tu nube o a tu propio correo.',
    },
    privacy: {
      title: 'No la compartas',
      message: 'No tiene contraseña. Quien tenga el archivo puede leer tus datos.',
    },
  },
  reminder: {
    title: 'Toca hacer una copia',
    subtitle: 'Los cambios desde el {{date}} solo están en este teléfono',
  },
  restore: {
    title: 'Restaurar',
    open: 'Restaurar una copia',
    openDetail: 'Añade lo que falta y no quita nada',
    checking: 'Revisando el archivo',
    restoring: 'Restaurando tus datos',
    keepOpen: 'Deja Tillbook abierto hasta que termine.',
    madeAt: 'Copia creada: {{time}}',
    contents: 'En esta copia',
    missingCount: '{{formattedCount}} por añadir',
    noneMissing: 'Ya están aquí',
    intoEmptyShop:
      'Este negocio está vacío, así que también toma el nombre, la moneda y los ajustes de la copia.',
    intoUsedShop:
      'Se añade lo que falta y no se quita nada. Si un dato es distinto, se conserva el cambio más reciente.',
    action: 'Restaurar esta copia',
    done: 'Copia restaurada',
    refusedTitle: 'No se puede restaurar este archivo',
    nothingChanged: 'No se cambió nada.',
    chooseAnother: 'Elegir otro archivo',
  },
  contentKinds: {
    documents: 'Documentos',
    products: 'Productos',
    parties: 'Contactos',
    members: 'Socios',
    images: 'Fotos',
  },
  errors: {
    notBackup: 'No es una copia de Tillbook. Busca un archivo cuyo nombre termine en .tillbook.',
    truncated: 'Falta el final del archivo. Descárgalo de nuevo o usa una copia anterior.',
    damaged: 'El archivo está dañado. Descárgalo de nuevo o usa una copia anterior.',
    newerVersion:
      'Se creó con una versión más nueva de Tillbook. Actualiza la app e inténtalo de nuevo.',
    otherShop: 'Es de otro negocio, {{shopName}}, así que solo se restaura en un negocio vacío.',
  },
};
