import type { Schemas } from '../../../src/api/operationTypes';
import { getBarcodeKey } from '../../../src/domain/barcode';
import { defineRoute, FakeHttpError } from '../fakeRoute';
import { LEMONADE_JPEG_BASE64 } from './lookupImage';

export const CATALOG_BARCODE = '5000112637922';
export const EURO_CATALOG_BARCODE = '4006381333931';

const RESULTS_BY_BARCODE_KEY = new Map<string, Schemas['LookupResult']>([
  [
    getBarcodeKey(CATALOG_BARCODE),
    {
      name: 'Cloudy lemonade 330 ml',
      price: { amount: 140, currency: 'USD' },
      imageJpegBase64: LEMONADE_JPEG_BASE64,
    },
  ],
  [
    getBarcodeKey(EURO_CATALOG_BARCODE),
    { name: 'Yellow highlighter', price: { amount: 180, currency: 'EUR' }, imageJpegBase64: null },
  ],
]);

export const lookupRoutes = [
  defineRoute('get', '/lookup/barcode/{code}', ({ path, getShop }) => {
    getShop();
    const result = RESULTS_BY_BARCODE_KEY.get(getBarcodeKey(path.code));
    if (!result) throw new FakeHttpError(404, 'not_found');
    return result;
  }),
];
