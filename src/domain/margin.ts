import { scaleAndRound } from './arithmetic';
import { RATE_SCALE, type Money, type Rate } from './units';

/** A tenth of a percent. */
const RATE_STEP: Rate = 10;

export interface Margin {
  profit: Money;
  /** Profit as a share of the net price. */
  rate: Rate;
}

/** Both prices are first reduced by `includedTaxRate`, since profit is reported net of tax. */
export function calculateMargin(price: Money, cost: Money, includedTaxRate: Rate): Margin {
  const removeTax = (amount: Money) =>
    scaleAndRound(amount, RATE_SCALE, RATE_SCALE + includedTaxRate);
  const netPrice = removeTax(price);
  const profit = netPrice - removeTax(cost);
  const stepCount = netPrice === 0 ? 0 : scaleAndRound(profit, RATE_SCALE / RATE_STEP, netPrice);
  return { profit, rate: stepCount * RATE_STEP };
}
