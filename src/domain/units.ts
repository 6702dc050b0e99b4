/** An integer number of hundredths of the shop's currency: 1250 is 12.50. */
export type Money = number;

/** An integer number of thousandths of a unit: 1500 is 1.5. */
export type Quantity = number;

/** An integer number of ten-thousandths: 2000 is 20%. */
export type Rate = number;

/** A local calendar date in the form `2025-03-14`. */
export type BusinessDate = string;

/** Milliseconds since the Unix epoch. */
export type Timestamp = number;

export const MONEY_SCALE = 100;
export const QUANTITY_SCALE = 1000;
export const RATE_SCALE = 10_000;
