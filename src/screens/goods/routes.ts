import { CategoriesScreen } from './CategoriesScreen';
import { ProductDetailScreen } from './ProductDetailScreen';
import { ProductFormScreen } from './ProductFormScreen';

export type GoodsParamList = {
  ProductDetail: { productId: string };
  ProductForm: { productId?: string; barcode?: string } | undefined;
  Categories: undefined;
};

export const goodsRoutes = {
  ProductDetail: ProductDetailScreen,
  ProductForm: ProductFormScreen,
  Categories: CategoriesScreen,
};
