import type { ReportedProduct } from '../../../services/reports/productTotals';
import { ProductImage } from '../../goods/components/ProductImage';
import type { ReportContext } from '../useReportContext';
import type { CsvColumn, RowDescription } from './breakdown';

export function describeProduct(
  product: ReportedProduct,
  { t }: ReportContext,
): Pick<RowDescription, 'key' | 'leading' | 'title'> {
  return {
    key: product.productId,
    leading: <ProductImage product={product} />,
    title: product.name || t('unsyncedName'),
  };
}

export function listProductColumns({ t, formatUnit }: ReportContext): CsvColumn<ReportedProduct>[] {
  return [
    [t('columns.product'), row => row.name],
    [t('common:fields.unit'), row => formatUnit(row.unit)],
  ];
}
