import { useMemo } from 'react';
import {
  listProducts,
  PRODUCT_PAGE_SIZE,
  type ProductFilter,
} from '../services/products/listProducts';
import type { StockedProduct } from '../services/products/productQueries';
import { useLedgerInfiniteQuery } from './useLedgerQuery';

interface ProductList {
  products: StockedProduct[] | undefined;
  query: ReturnType<typeof useLedgerInfiniteQuery<StockedProduct[], number>>;
}

export function useProductList(filter: ProductFilter): ProductList {
  const query = useLedgerInfiniteQuery(
    ['products', filter],
    (ledger, offset: number) => listProducts(ledger, filter, offset),
    {
      initialCursor: 0,
      getNextCursor: (page, pages) =>
        page.length < PRODUCT_PAGE_SIZE ? null : pages.length * PRODUCT_PAGE_SIZE,
      shouldKeepPreviousData: true,
    },
  );
  const products = useMemo(() => query.data?.pages.flat(), [query.data]);
  return { products, query };
}
