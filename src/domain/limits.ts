import type { Money, Quantity } from './units';

export const MAX_LINE_COUNT = 2000;
export const MAX_AMOUNT: Money = 999_999_999_999;
export const MAX_QUANTITY: Quantity = 9_999_999_999;

// Text limits count Unicode code points.
export const MAX_NAME_LENGTH = 60;
export const MAX_UNIT_LENGTH = 20;
export const MAX_BARCODE_LENGTH = 64;
export const MAX_PHONE_LENGTH = 30;
export const MAX_ADDRESS_LENGTH = 200;
export const MAX_NOTE_LENGTH = 500;
