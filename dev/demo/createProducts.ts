import { listDistinct } from '../../src/domain/collections';
import { createId } from '../../src/domain/ids';
import type { Category, Product } from '../../src/domain/masterRecords';
import { buildProduct } from '../../src/domain/recordDefaults';
import { QUANTITY_SCALE, type Quantity } from '../../src/domain/units';
import type { Ledger } from '../../src/services/ledger';
import { saveRecords } from '../../src/services/records/saveRecords';
import { CATALOG, getCatalogBarcode } from './catalog';
import { findByName } from './demoShop';

const STANDARD_RATED_CATEGORIES = ['Drinks', 'Snacks', 'Household'];
const PUBLISHED_PRODUCT_COUNT = 24;

/** Stores the catalog's picture `imageName` as the shop's PNG image `fileName`. */
export type ImageWriter = (imageName: string, fileName: string) => Promise<void>;

/** The stock that a delivery restores. Better sellers come earlier and are stocked deeper. */
export function getTargetStock(catalogIndex: number): Quantity {
  return (20 + Math.round(150 / (catalogIndex + 2))) * QUANTITY_SCALE;
}

export async function createProducts(
  ledger: Ledger,
  writeImage: ImageWriter,
): Promise<{ categories: Category[]; products: Product[] }> {
  const categoryNames = listDistinct(CATALOG.map(([, categoryName]) => categoryName));
  const categories = categoryNames.map(name => ({ id: createId(), name, isDeleted: false }));

  const products = await Promise.all(
    CATALOG.map(async (row, index) => {
      const [name, categoryName, unit, retailPrice, wholesalePrice, purchasePrice, imageName] = row;
      const imageFileName = `${createId()}.png`;
      await writeImage(imageName, imageFileName);
      return buildProduct({
        name,
        unit,
        retailPrice,
        wholesalePrice,
        purchasePrice,
        imageFileName,
        barcode: getCatalogBarcode(index),
        categoryId: findByName(categories, categoryName).id,
        taxRate: STANDARD_RATED_CATEGORIES.includes(categoryName) ? 2000 : null,
        safeMin: 5 * QUANTITY_SCALE,
        safeMax: 200 * QUANTITY_SCALE,
        openingQuantity: getTargetStock(index),
        openingUnitCost: purchasePrice,
        isPublishedOnline: index < PUBLISHED_PRODUCT_COUNT,
      });
    }),
  );
  await saveRecords(ledger, 'categories', categories);
  await saveRecords(ledger, 'products', products);
  return { categories, products };
}
