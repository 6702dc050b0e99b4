export const search = {
  title: 'Search',
  placeholder: 'Goods, contacts or documents',
  promptTitle: 'Find anything',
  promptMessage:
    'Type a name, phone or document number, or scan a barcode to see its price and stock.',
  scanForPrice: 'Check a price',
  noResults: 'Nothing matches “{{text}}”.',
  goods: 'Goods',
  contacts: 'Contacts',
  documents: 'Documents',
  inStock: '{{quantity}} in stock',
  noPrice: 'No price',
  wholesalePrice: 'Wholesale {{amount}}',
};
