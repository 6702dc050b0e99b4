import type { ImportField } from './importFields';

/**
 * The headers of each field, separated by `|`, in the form that `normalizeHeader` gives. Where a
 * file has several, the earliest wins: WooCommerce's "Sale price" is a promotion, Vyapar's is not.
 */
export type HeaderAliases = Partial<Record<ImportField, string>>;

const ID = 'tillbook id';
const IS_ARCHIVED = 'archived|archivado|已归档';

export const PRODUCT_ALIASES: HeaderAliases = {
  id: ID,
  name: `item name|product name|name|title|product|item|product title|item description|
    nombre del producto|nombre del articulo|nombre|producto|articulo|titulo|
    商品名称|产品名称|货品名称|名称|品名|商品|商品名|product description|description|descripcion`,
  barcode: `variant barcode|variant barcodes|barcode|barcodes|bar code|gtin|gtin upc ean or isbn|
    ean|ean13|ean 13|upc|upc ean|ean upc|upc code|ean code|barcode number|isbn|codigo de barras|codigo barras|gtin upc ean o isbn|
    条码|条形码|商品条码|條碼`,
  sku: `variant sku|sku|item code|product code|stock code|code|ref|reference|referencia|codigo|
    clave|货号|商品编码|商品编号|编码|编号`,
  category: `category|reporting category|categories|product category|group|department|
    categoria|categorias|familia|分类|类别|商品分类`,
  unit: `unit|base unit|unit of measure|uom|unit and precision|unidad|unidad de medida|
    单位|计量单位`,
  retailPrice: `retail price|price retail|regular price|variant price|selling price|sell price|
    sales price|price|default price|sale price|unit price|retail|rate|mrp|precio minorista|
    precio normal|precio de venta|precio venta|precio|precio por defecto|pvp|precio unitario|
    零售价|销售价|售价|常规售价|价格|单价`,
  wholesalePrice: `wholesale price|price wholesale|wholesale|trade price|precio mayorista|
    precio mayoreo|批发价`,
  purchasePrice: `purchase price|cost|cost price|price cost|cost per item|default unit cost|
    unit cost|buying price|buy price|purchase cost|purchase rate|cost of goods|precio de compra|precio compra|
    costo|coste|precio de costo|precio costo|costo unitario|costo de compra|
    进货价|进价|采购价|成本价|成本`,
  stock: `stock|opening stock|current stock quantity|opening stock quantity|variant inventory qty|
    inventory quantity|in stock|current quantity|current stock|stock quantity|quantity|qty|
    on hand|quantity on hand|qty on hand|stock on hand|quantity in stock|stock qty|opening quantity|
    available quantity|closing stock|stock level|inventory|stock actual|stock inicial|en stock|existencias|existencias iniciales|existencia|en inventario|
    inventario|cantidad|库存|期初库存|库存数量|当前库存|数量`,
  openingUnitCost: 'opening unit cost|costo unitario inicial|期初单位成本',
  safeMin: `safe minimum|low stock|low stock amount|stock alert count|minimum stock quantity|
    minimum stock|min stock|minimum|reorder level|reorder point|minimo seguro|minimo|stock minimo|
    existencias bajas|cantidad de bajo inventario|库存下限|最低库存|低库存`,
  safeMax: `safe maximum|maximum stock|max stock|maximum|maximo seguro|maximo|stock maximo|
    库存上限|最高库存`,
  taxRate: 'tax rate|vat rate|tasa de impuesto|税率',
  isArchived: IS_ARCHIVED,
  isPublishedOnline: 'in mini shop|en la minitienda|微店上架',
  handle: 'handle|url handle',
  isSoldByWeight: 'sold by weight|vendido por peso',
  variant: 'variation name|variant name|variant|variation|variante|nombre de la variante|规格',
};

export const WOOCOMMERCE_ALIASES: HeaderAliases = {
  parentReference: 'parent|superior|父级',
  rowType: 'type|tipo|类型',
  sourceId: 'id',
};

export const PARTY_ALIASES: HeaderAliases = {
  id: ID,
  name: `customer name|supplier name|party name|vendor name|client name|name|display name|
    customer|supplier|vendor|full name|client|party|contact name|nombre del cliente|
    nombre del proveedor|nombre completo|nombre|cliente|proveedor|
    客户名称|供应商名称|名称|姓名|客户|供应商`,
  firstName: 'first name|given name|firstname|名|名字',
  lastName: 'last name|family name|surname|lastname|apellidos|apellido|姓|姓氏',
  company: `company|company name|business name|organization name|organization 1 name|
    default address company|empresa|razon social|公司`,
  balance: `balance|opening balance|current balance|open balance|outstanding balance|outstanding|
    amount owed|balance due|saldo|saldo inicial|余额|期初余额|欠款`,
  receivable: 'receivable balance|receivable|to collect|por cobrar|应收',
  payable: 'payable balance|payable|to pay|por pagar|应付',
  openingDate: 'opening date|fecha del saldo inicial|期初日期',
  isArchived: IS_ARCHIVED,
};

export const CUSTOMER_ALIASES: HeaderAliases = {
  creditLimit: 'credit limit|limite de credito|信用额度',
  priceLevel: 'price level|nivel de precios|价格等级',
};

/** A contact's number is in the first of these columns that is filled in. */
export const PHONE_ALIASES = `phone|phone number|phone no|mobile|mobile phone|mobile number|
  mobile no|cell|cell phone|contact no|contact number|telephone|tel|whatsapp|phone 1 value|
  phone 2 value|primary phone|business phone|home phone|company main phone|other phone|
  default address phone|billing phone|telefono|numero de telefono|telefono movil|movil|celular|
  电话|手机|手机号|手机号码|联系电话`;

export const FORMATTED_ADDRESS_ALIASES = 'address 1 formatted|full address';

/** Joined in this order. */
export const ADDRESS_PART_ALIASES = `address|billing address|street|street address|
  street address 1|street address 2|address 1|address 2|address1|address2|address line 1|
  address line 2|address 1 street|business street|default address address1|
  default address address2|direccion|domicilio|地址|联系地址|city|town|address 1 city|business city|
  default address city|ciudad|state|region|province|address 1 region|business state|
  default address province code|provincia|postal code|postcode|zip|zip code|
  address 1 postal code|business postal code|default address zip|codigo postal`;

export const HOME_ADDRESS_PART_ALIASES = 'home street|home city|home state|home postal code';
