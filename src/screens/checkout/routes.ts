import { CashCountScreen } from './CashCountScreen';
import { CashCountSummaryScreen } from './CashCountSummaryScreen';
import { CheckoutScreen } from './CheckoutScreen';
import { PaymentScreen } from './PaymentScreen';
import { ScaleLabelsScreen } from './ScaleLabelsScreen';

export type CheckoutParamList = {
  Checkout: undefined;
  CheckoutPayment: undefined;
  CashCount: undefined;
  CashCountSummary: { documentId: string };
  ScaleLabels: undefined;
};

export const checkoutRoutes = {
  Checkout: CheckoutScreen,
  CheckoutPayment: PaymentScreen,
  CashCount: CashCountScreen,
  CashCountSummary: CashCountSummaryScreen,
  ScaleLabels: ScaleLabelsScreen,
};
