import type { Control } from 'react-hook-form';
import { z } from 'zod';
import type { FieldSchemas } from '../../../domain/fieldSchemas';
import { RETAIL_LEVEL_ID } from '../../../domain/masterRecords';
import type { Formatters } from '../../../i18n/formatters';
import type { PartyFields } from '../../../services/parties/saveParty';

export function createPartyFormSchema(fields: FieldSchemas) {
  return z
    .object({
      name: fields.name,
      phone: fields.phone,
      address: fields.address,
      priceLevelId: z.string().transform(id => (id === RETAIL_LEVEL_ID ? null : id)),
      creditLimit: fields.optionalMoney,
      openingAmount: fields.optionalMoney,
      openingDirection: z.enum(['owed', 'credit']),
      openingDate: z.string(),
    })
    .transform(({ openingAmount, openingDirection, ...values }): PartyFields => {
      const sign = openingDirection === 'credit' ? -1 : 1;
      return { ...values, openingBalance: openingAmount ? sign * openingAmount : 0 };
    });
}

export type PartyFormValues = z.input<ReturnType<typeof createPartyFormSchema>>;

export type PartyFormControl = Control<PartyFormValues, unknown, PartyFields>;

export function toPartyFormValues(
  party: PartyFields,
  { formatMoneyInput }: Formatters,
): PartyFormValues {
  return {
    name: party.name,
    phone: party.phone ?? '',
    address: party.address ?? '',
    priceLevelId: party.priceLevelId ?? RETAIL_LEVEL_ID,
    creditLimit: formatMoneyInput(party.creditLimit),
    openingAmount: formatMoneyInput(Math.abs(party.openingBalance) || null),
    openingDirection: party.openingBalance < 0 ? 'credit' : 'owed',
    openingDate: party.openingDate,
  };
}
