import {
  buildSheetXml,
  buildXlsx,
  readFixture,
  readValues,
} from '../../../dev/testing/importSteps';

test('a Loyverse variant becomes a product named after its parent and options', async () => {
  const { values, problems } = await readValues(readFixture('loyverse.csv'));
  expect(values).toMatchObject([
    { name: 'Green tea', barcode: '0036000291452', retailPrice: 250, stock: 12_000, safeMin: 3000 },
    { name: 'Mug - Red / Small', sku: '10002', purchasePrice: 300, stock: -2000 },
    { name: 'Mug - Blue / Large', category: 'Kitchen', retailPrice: 725 },
    { name: 'Crème fraîche', unit: 'kg', stock: 1500 },
    { name: 'Gift box', retailPrice: undefined, stock: undefined },
  ]);
  expect(problems).toEqual(['6:variablePrice', '7:detailRow']);
});

test.each([
  [
    'Spanish',
    'Handle,REF,Nombre,Categoria,Descripción,Vendido por peso,Opción 1 nombre,Opción 1 valor,Opción 2 nombre,Opción 2 valor,Opción 3 nombre,Opción 3 valor,Coste,Codigo de barras,REF del componente,Cantidad del componente,Seguir el Inventario,Disponibles para la venta [A],Precio [A],En inventario [A],Existencias bajas [A]',
  ],
  [
    'a language that has no aliases',
    'Handle,Артикул,Название,Категория,Описание,Весовой,Опция 1 имя,Опция 1 значение,Опция 2 имя,Опция 2 значение,Опция 3 имя,Опция 3 значение,Себестоимость,Штрихкод,Артикул компонента,Количество,Учёт,Доступен [A],Цена [A],В наличии [A],Низкий запас [A]',
  ],
])('Loyverse headers in %s give the same result as in English', async (_language, header) => {
  const text = readFixture('loyverse.csv');
  expect(await readValues(text.replace(/.*/, header))).toEqual(await readValues(text));
});

describe('a translated Loyverse file', () => {
  const START =
    'Handle,REF,Nom,Catégorie,Description,Au poids,Option 1 nom,Option 1 valeur,Option 2 nom,Option 2 valeur,Option 3 nom,Option 3 valeur';
  const MIDDLE = 'Coût,Code-barres,REF du composant,Quantité du composant,Suivi';
  const listStoreHeaders = (store: string) =>
    ['En vente', 'Prix', 'En stock', 'Stock bas'].map(header => `${header} [${store}]`).join();

  test.each([
    [
      'one store and a default price',
      `Prix par défaut,${MIDDLE},${listStoreHeaders('A')}`,
      '2.50,1.00,123,,,Y,Y,,7,',
    ],
    [
      'two stores and no default price',
      `${MIDDLE},${listStoreHeaders('A')},${listStoreHeaders('B')}`,
      '1.00,123,,,Y,N,,3,,Y,2.50,4,',
    ],
    [
      'advanced inventory',
      `${MIDDLE},Production,Fournisseur,Coût d'achat,${listStoreHeaders('A')},Stock optimal [A]`,
      '1.00,123,,,Y,N,Acme,0.90,Y,2.50,7,,20',
    ],
  ])('with %s is read by column order', async (_layout, headers, cells) => {
    const { values } = await readValues(`${START},${headers}\nthe,1,Thé,,,N,,,,,,,${cells}`);
    expect(values).toMatchObject([
      { name: 'Thé', barcode: '123', retailPrice: 250, purchasePrice: 100, stock: 7000 },
    ]);
  });
});

test('an English Loyverse file without its barcode column has no barcodes', async () => {
  const { values } = await readValues(
    'Handle,SKU,Name,Category,Description,Sold by weight,Option 1 name,Option 1 value,Option 2 name,Option 2 value,Option 3 name,Option 3 value,Default price,Cost,SKU of included item,Quantity of included item,Track stock,Available for sale [A],Price [A]\n' +
      'tea,1,Tea,,,N,,,,,,,2.50,1.00,,,N,Y,2.50',
  );
  expect(values).toMatchObject([{ barcode: undefined, purchasePrice: 100 }]);
});

test("Loyverse's stock of 12.000 is twelve beside prices with no decimals", async () => {
  const { values } = await readValues('Handle,Name,Price [A],In stock [A]\ntea,Tea,1500,12.000');
  expect(values).toMatchObject([{ retailPrice: 150_000, stock: 12_000 }]);
});

test.each([
  ['ean:4006381333931', '4006381333931', []],
  ['ean:4006381333931; upc:036000291452', '4006381333931', ['2:extraBarcodes']],
  ['4006381333931, 036000291452', '4006381333931', ['2:extraBarcodes']],
  ['3,65275E+11', undefined, ['2:scientificNotation']],
  ['N/A', undefined, []],
])('the barcode %s is read as %s', async (text, barcode, problems) => {
  expect(await readValues(`Title,Variant Barcodes\nTea,"${text}"`)).toMatchObject({
    values: [{ barcode }],
    problems,
  });
});

test('a barcode that a workbook holds as a number of over 15 digits is reported', async () => {
  const sheetXml = buildSheetXml([
    ['Name', 'Barcode'],
    ['Tea', 1234567890123450],
  ]);
  expect((await readValues(buildXlsx({ A: sheetXml }))).problems).toEqual(['2:scientificNotation']);
});

test('a Shopify metafield does not replace a standard column', async () => {
  const { values } = await readValues('Title,Name (product.metafields.custom.name)\nTea,Other');
  expect(values).toMatchObject([{ name: 'Tea' }]);
});

test('the attributes of a simple WooCommerce product stay out of its name', async () => {
  const { values } = await readValues('Type,Name,Attribute 1 value(s)\nsimple,Cap,"Red, Blue"');
  expect(values).toMatchObject([{ name: 'Cap' }]);
});

test('the stock of several stores is summed, and the first price is taken', async () => {
  const { values } = await readValues(
    'Name,Default price,Price [A],In stock [A],Price [B],In stock [B]\nTea,1.00,,2,3.00,5\nJam,4.00,,,,',
  );
  expect(values).toMatchObject([
    { retailPrice: 300, stock: 7000 },
    { retailPrice: 400, stock: undefined },
  ]);
});

test('a Square variation is named only when the item has several', async () => {
  const { values, problems } = await readValues(readFixture('square.csv'));
  expect(values).toMatchObject([
    { name: 'Scone', barcode: '4006381333931', purchasePrice: 110, stock: 12_000, safeMin: 2000 },
    { name: 'Latte - Regular', retailPrice: 400, category: 'Drinks' },
    { name: 'Latte - Large', retailPrice: 475, isArchived: true },
    { name: 'Fudge', unit: 'Pound', stock: 2500 },
  ]);
  expect(problems).toEqual([]);
});

test('Shopify variants are imported and image rows are listed', async () => {
  const { values, problems } = await readValues(readFixture('shopify.csv'));
  expect(values).toMatchObject([
    { name: 'Wool cap - Grey', barcode: '012345678905', retailPrice: 1900, purchasePrice: 750 },
    { name: 'Wool cap - Navy', barcode: undefined, category: 'Hats', stock: 3000 },
    { name: 'Scarf', category: 'Scarves', stock: 0 },
  ]);
  expect(problems).toEqual(['3:scientificNotation', '4:detailRow']);
});

test("Shopify's newer headers give the same result", async () => {
  const text = readFixture('shopify.csv');
  const header =
    'URL handle,Title,Description,Product category,Type,Option1 name,Option1 value,SKU,Inventory quantity,Price,Compare-at price,Barcode,Product image URL,Cost per item';
  expect(await readValues(text.replace(/.*/, header))).toEqual(await readValues(text));
});

test('WooCommerce variations replace their variable parent, at the regular price', async () => {
  const { values, problems } = await readValues(readFixture('wooCommerce.csv'));
  expect(values).toMatchObject([
    { name: 'Tee - Red', category: 'Shirts', retailPrice: 1550, stock: 4000 },
    { name: 'Tee - Blue', retailPrice: 1600, safeMin: 2000 },
    { name: 'Guide', barcode: '9780306406157', stock: undefined },
  ]);
  expect(problems).toEqual(['3:parentRow']);
});

test("a Vyapar workbook's item code is the barcode", async () => {
  const sheetXml = buildSheetXml([
    [
      'Item name*',
      'Item code',
      'Default Mrp',
      'Sale price',
      'Purchase price',
      'Current stock quantity',
      'Tax Rate',
      'Base Unit (x)',
    ],
    ['Ghee', 8901234567890, 60, 0.1 + 0.2, 40, 1.234, 'GST@18%', 'KILOGRAMS'],
  ]);
  const { values, problems } = await readValues(buildXlsx({ Items: sheetXml }));
  expect(values).toMatchObject([
    {
      barcode: '8901234567890',
      retailPrice: 30,
      purchasePrice: 4000,
      stock: 1234,
      taxRate: 1800,
      unit: 'kg',
    },
  ]);
  expect(problems).toEqual([]);
});

test('a long variant name keeps its option', async () => {
  const { values, problems } = await readValues(`Name,Variant\n${'a'.repeat(70)},Red`);
  expect(values[0]?.name).toBe(`${'a'.repeat(54)} - Red`);
  expect(problems).toEqual(['2:shortened']);
});

test.each([
  ['Spanish', 'Producto;Código de barras;Precio de venta;Costo;Existencias'],
  ['Chinese', '商品名称;条码;零售价（元）;进价;库存'],
])('headers in %s are matched', async (_language, header) => {
  const { values } = await readValues(`${header}\nTé;123;2,50;1;4`);
  expect(values).toMatchObject([
    { name: 'Té', barcode: '123', retailPrice: 250, purchasePrice: 100, stock: 4000 },
  ]);
});

test('a column of stock value is not read as stock', async () => {
  const { values } = await readValues('Name,Stock (value),Stock (units)\nTea,50.00,20');
  expect(values).toMatchObject([{ stock: 20_000 }]);
});

test('an Item column of codes is the item code when another column has the names', async () => {
  const { values } = await readValues('Item,Description,Price\n1042,Tea,2.50\nAB-17,Jam,3.00');
  expect(values).toMatchObject([
    { name: 'Tea', sku: '1042' },
    { name: 'Jam', sku: 'AB-17' },
  ]);
});

test("Shopify's inventory export is refused", async () => {
  const text = 'Handle,Title,SKU,Location,On hand\ntea,Tea,T1,North,2\ntea,Tea,T1,South,3';
  await expect(readValues(text)).rejects.toMatchObject({ code: 'dataTransfer.inventoryExport' });
});
