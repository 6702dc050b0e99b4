import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';
import { useFieldSchemas } from '../../components';
import type { LedgerDocument } from '../../domain/documents';
import type { FieldSchemas } from '../../domain/fieldSchemas';
import { MAX_NAME_LENGTH } from '../../domain/limits';
import { countCharacters } from '../../domain/text';
import { createMoneyFormSchema, useMoneyFormDefaults } from './moneyForm';
import { usePostMoneyDocument } from './usePostMoneyDocument';

export type FundEntryType = 'expense' | 'income' | 'transfer';

export interface FundEntryOptions {
  type: FundEntryType;
  replaced: LedgerDocument | null;
  /** The account that a new document starts in. Defaults to Cash. */
  fundAccountId?: string;
}

function createFundEntrySchema(type: FundEntryType, fields: FieldSchemas) {
  return createMoneyFormSchema(fields)
    .extend({
      category: z
        .string()
        .trim()
        .refine(text => countCharacters(text) <= MAX_NAME_LENGTH, 'nameTooLong'),
      destinationId: z
        .string()
        .refine(id => type !== 'transfer' || id !== '', 'funds.accountRequired'),
    })
    .refine(values => values.destinationId !== values.fundAccountId, {
      path: ['destinationId'],
      error: 'ledger.sameAccount',
    });
}

export function useFundEntryForm({ type, replaced, fundAccountId }: FundEntryOptions) {
  const defaults = useMoneyFormDefaults(replaced);
  const { control, handleSubmit, setValue, formState } = useForm({
    resolver: zodResolver(createFundEntrySchema(type, useFieldSchemas())),
    defaultValues: {
      ...defaults,
      fundAccountId: fundAccountId ?? defaults.fundAccountId,
      category: replaced?.category ?? '',
      destinationId: replaced?.destinationId ?? '',
    },
  });
  const posting = usePostMoneyDocument(replaced, formState.isDirty);
  return {
    control,
    category: useWatch({ control, name: 'category' }),
    setCategory: (category: string) =>
      setValue('category', category, { shouldDirty: true, shouldValidate: true }),
    isSaving: posting.isPending,
    submit: () => void handleSubmit(values => posting.post({ ...values, type }))(),
  };
}
