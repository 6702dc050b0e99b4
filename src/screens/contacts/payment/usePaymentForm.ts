import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';
import { useFieldSchemas } from '../../../components';
import { useFormatters } from '../../../context/FormatContext';
import { getBalanceAfterPayment, PARTY_PAYMENT_TYPES } from '../../../domain/statement';
import type { PaymentBasis, PaymentTarget } from '../../../services/parties/getPaymentBasis';
import { createMoneyFormSchema, useMoneyFormDefaults } from '../../funds/moneyForm';
import { usePostMoneyDocument } from '../../funds/usePostMoneyDocument';

type Direction = 'settlement' | 'refund';

export function usePaymentForm({ party, target: initialTarget, replaced }: PaymentBasis) {
  const fields = useFieldSchemas();
  const { formatMoneyInput } = useFormatters();
  const typesByDirection = PARTY_PAYMENT_TYPES[party.kind];

  /** What is owed on `target` or in all, or the credit when refunding. Null when there is none. */
  function getSuggestedAmount(direction: Direction, target: PaymentTarget | null) {
    const amount = direction === 'refund' ? -party.balance : (target?.outstanding ?? party.balance);
    return amount > 0 ? amount : null;
  }

  const initialDirection: Direction =
    replaced?.type === typesByDirection.refund ? 'refund' : 'settlement';
  const { control, handleSubmit, setValue, formState } = useForm({
    resolver: zodResolver(
      createMoneyFormSchema(fields).extend({
        direction: z.enum(['settlement', 'refund']),
        target: z.custom<PaymentTarget | null>(),
      }),
    ),
    defaultValues: {
      ...useMoneyFormDefaults(replaced, getSuggestedAmount(initialDirection, initialTarget)),
      direction: initialDirection,
      target: initialTarget,
    },
  });
  const [direction, target, amountText] = useWatch({
    control,
    name: ['direction', 'target', 'amount'],
  });
  const posting = usePostMoneyDocument(replaced, formState.isDirty);
  const type = typesByDirection[direction];

  /** Suggests the matching amount too, unless the user has typed one or is correcting. */
  function changePurpose(nextDirection: Direction, nextTarget: PaymentTarget | null) {
    const isAmountSuggested =
      amountText === formatMoneyInput(getSuggestedAmount(direction, target));
    setValue('direction', nextDirection, { shouldDirty: true });
    setValue('target', nextTarget, { shouldDirty: true });
    if (isAmountSuggested && !replaced) {
      setValue('amount', formatMoneyInput(getSuggestedAmount(nextDirection, nextTarget)));
    }
  }

  const submit = handleSubmit(({ amount, fundAccountId, businessDate, note }) =>
    posting.post({
      type,
      amount,
      fundAccountId,
      businessDate,
      note,
      partyId: party.id,
      referenceDocumentId: target?.documentId,
    }),
  );

  return {
    control,
    direction,
    target,
    type,
    balanceAfter: getBalanceAfterPayment(party, type, fields.money.safeParse(amountText).data ?? 0),
    isSaving: posting.isPending,
    setDirection: (value: Direction) => changePurpose(value, null),
    setTarget: (value: PaymentTarget | null) => changePurpose(direction, value),
    submit: () => void submit(),
  };
}
