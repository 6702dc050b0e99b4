import { z } from 'zod';
import {
  MAX_ADDRESS_LENGTH,
  MAX_BARCODE_LENGTH,
  MAX_NAME_LENGTH,
  MAX_NOTE_LENGTH,
  MAX_PHONE_LENGTH,
  MAX_UNIT_LENGTH,
} from './limits';
import type { DecimalSeparator } from './numberInput';
import { createNumberSchema, createOptionalNumberSchema, NUMBER_KINDS } from './numberSchemas';
import { cleanName, countCharacters } from './text';

type TextSchema<Output> = z.ZodType<Output, string>;

function limitText(maxLength: number, code: string) {
  return z
    .string()
    .trim()
    .refine(text => countCharacters(text) <= maxLength, code);
}

function createNameSchema(maxLength: number, requiredCode: string, tooLongCode: string) {
  return z
    .string()
    .transform(cleanName)
    .pipe(limitText(maxLength, tooLongCode).min(1, requiredCode));
}

function createOptionalTextSchema(maxLength: number, code: string) {
  return limitText(maxLength, code).transform(text => text || null);
}

/** Issue messages are error codes. A blank optional field becomes null. */
export const textSchemas = {
  name: createNameSchema(MAX_NAME_LENGTH, 'nameRequired', 'nameTooLong'),
  unit: createNameSchema(MAX_UNIT_LENGTH, 'unitRequired', 'unitTooLong'),
  barcode: createOptionalTextSchema(MAX_BARCODE_LENGTH, 'barcodeTooLong'),
  phone: createOptionalTextSchema(MAX_PHONE_LENGTH, 'phoneTooLong'),
  address: createOptionalTextSchema(MAX_ADDRESS_LENGTH, 'addressTooLong'),
  note: limitText(MAX_NOTE_LENGTH, 'noteTooLong'),
};

interface NumberSchemas {
  /** Zero or more. */
  money: TextSchema<number>;
  positiveMoney: TextSchema<number>;
  optionalMoney: TextSchema<number | null>;
  /** May be negative. A blank is 0. */
  signedMoney: TextSchema<number>;
  /** More than zero. */
  quantity: TextSchema<number>;
  /** Zero or more. */
  countedQuantity: TextSchema<number>;
  optionalQuantity: TextSchema<number | null>;
  /** May be negative. A blank is 0. */
  signedQuantity: TextSchema<number>;
  /** A percentage from 0 to 100. */
  rate: TextSchema<number>;
  optionalRate: TextSchema<number | null>;
}

export type FieldSchemas = typeof textSchemas & NumberSchemas;

export function createFieldSchemas(separator: DecimalSeparator): FieldSchemas {
  const { money, quantity, rate } = NUMBER_KINDS;
  return {
    ...textSchemas,
    money: createNumberSchema(money, 'nonNegative', separator),
    positiveMoney: createNumberSchema(money, 'positive', separator),
    optionalMoney: createOptionalNumberSchema(money, 'nonNegative', separator),
    signedMoney: createOptionalNumberSchema(money, 'any', separator).transform(value => value ?? 0),
    quantity: createNumberSchema(quantity, 'positive', separator),
    countedQuantity: createNumberSchema(quantity, 'nonNegative', separator),
    optionalQuantity: createOptionalNumberSchema(quantity, 'nonNegative', separator),
    signedQuantity: createOptionalNumberSchema(quantity, 'any', separator).transform(
      value => value ?? 0,
    ),
    rate: createNumberSchema(rate, 'nonNegative', separator),
    optionalRate: createOptionalNumberSchema(rate, 'nonNegative', separator),
  };
}
