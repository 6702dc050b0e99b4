export const search = {
  title: 'Buscar',
  placeholder: 'Productos, contactos o documentos',
  promptTitle: 'Encuentra lo que sea',
  promptMessage:
    'Escribe un nombre, teléfono o número de documento, o escanea un código para ver precio y existencias.',
  scanForPrice: 'Consultar un precio',
  noResults: 'Nada coincide con «{{text}}».',
  goods: 'Productos',
  contacts: 'Contactos',
  documents: 'Documentos',
  inStock: '{{quantity}} en existencias',
  noPrice: 'Sin precio',
  wholesalePrice: 'Mayorista {{amount}}',
};
