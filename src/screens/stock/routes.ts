import { AlertsScreen } from './AlertsScreen';
import { DuplicateBarcodesScreen } from './DuplicateBarcodesScreen';
import { PriceLevelScreen } from './PriceLevelScreen';
import { PriceLevelsScreen } from './PriceLevelsScreen';
import { StockHistoryScreen } from './StockHistoryScreen';
import { StocktakeReviewScreen } from './StocktakeReviewScreen';
import { StocktakeScreen } from './StocktakeScreen';
import { StockTransferScreen } from './StockTransferScreen';
import { WriteOffScreen } from './WriteOffScreen';

export type StockParamList = {
  Alerts: undefined;
  DuplicateBarcodes: undefined;
  PriceLevel: { priceLevelId: string };
  PriceLevels: undefined;
  StockHistory: { productId: string; storeId?: string };
  Stocktake: undefined;
  StocktakeReview: { storeId: string };
  StockTransfer: undefined;
  WriteOff: undefined;
};

export const stockRoutes = {
  Alerts: AlertsScreen,
  DuplicateBarcodes: DuplicateBarcodesScreen,
  PriceLevel: PriceLevelScreen,
  PriceLevels: PriceLevelsScreen,
  StockHistory: StockHistoryScreen,
  Stocktake: StocktakeScreen,
  StocktakeReview: StocktakeReviewScreen,
  StockTransfer: StockTransferScreen,
  WriteOff: WriteOffScreen,
};
