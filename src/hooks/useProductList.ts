import { listProducts, type ProductFilter } from '../services/products/listProducts';
import type { StockedProduct } from '../services/products/productQueries';
import { useLedgerList, type LedgerList } from './useLedgerList';

export function useProductList(filter: ProductFilter): LedgerList<StockedProduct> {
  return useLedgerList(['products', filter], (ledger, offset, limit) =>
    listProducts(ledger, filter, offset, limit),
  );
}
