import { z } from 'zod';
import type { FieldSchemas } from '../../../domain/fieldSchemas';

// The return type is left to inference, because the form's types are derived from it.
function buildSchema(fields: FieldSchemas) {
  const prices = {
    retailPrice: fields.optionalMoney,
    wholesalePrice: fields.optionalMoney,
    purchasePrice: fields.optionalMoney,
  };
  const pack = z.object({
    packId: z.string(),
    name: fields.unit,
    factor: fields.quantity,
    barcode: fields.barcode,
    ...prices,
  });
  return z
    .object({
      name: fields.name,
      barcode: fields.barcode,
      sku: fields.barcode,
      unit: fields.unit,
      categoryId: z.string().nullable(),
      /** `pickedPath` is a temporary file, which saving copies to `fileName`. */
      image: z.object({ fileName: z.string(), pickedPath: z.string().nullable() }).nullable(),
      ...prices,
      levelPrices: z.array(z.object({ priceLevelId: z.string(), price: fields.optionalMoney })),
      taxRate: fields.optionalRate,
      openingStoreId: z.string(),
      openingQuantity: fields.signedQuantity,
      openingUnitCost: fields.optionalMoney,
      safeMin: fields.optionalQuantity,
      safeMax: fields.optionalQuantity,
      packs: z.array(pack),
    })
    .refine(({ safeMin, safeMax }) => safeMin === null || safeMax === null || safeMin <= safeMax, {
      path: ['safeMax'],
      error: 'goods.safeRange',
    });
}

type ProductFormSchema = ReturnType<typeof buildSchema>;

export type ProductFormValues = z.input<ProductFormSchema>;
export type ProductFormOutput = z.output<ProductFormSchema>;

export function createProductFormSchema(fields: FieldSchemas): ProductFormSchema {
  return buildSchema(fields);
}
