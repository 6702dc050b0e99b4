import { FundAccountFormScreen } from './FundAccountFormScreen';
import { FundAccountScreen } from './FundAccountScreen';
import { FundEntryScreen } from './FundEntryScreen';
import { FundsScreen } from './FundsScreen';
import type { FundEntryType } from './useFundEntryForm';

export type FundsParamList = {
  Funds: undefined;
  FundAccount: { fundAccountId: string };
  FundAccountForm: { fundAccountId: string } | undefined;
  FundEntry: { type: FundEntryType; fundAccountId?: string; replacedDocumentId?: string };
};

export const fundsRoutes = {
  Funds: FundsScreen,
  FundAccount: FundAccountScreen,
  FundAccountForm: FundAccountFormScreen,
  FundEntry: FundEntryScreen,
};
