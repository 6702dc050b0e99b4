import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import {
  Button,
  FormNumberField,
  FormTextField,
  FormUnitField,
  Sheet,
  useFieldSchemas,
} from '../../../components';
import type { CartAddition } from '../../../domain/cart';
import { DEFAULT_UNIT } from '../../../domain/recordDefaults';
import type { ScaleLabel } from '../../../domain/scaleLabel';
import { useLedgerMutation } from '../../../hooks/useLedgerMutation';
import { useShopSettings } from '../../../hooks/useShopSettings';
import { createScannedProduct } from '../../../services/checkout/createScannedProduct';
import { createCartAddition } from '../../../services/checkout/resolveCartInput';
import { HardwareScannerInput } from './HardwareScannerInput';

interface UnknownCodeSheetProps {
  barcode: string;
  /** Set when the code is a scale label, whose item code then identifies the product. */
  label: ScaleLabel | null;
  onAdd: (addition: CartAddition) => void;
  /** Receives the scans that are made before the cashier notices the sheet. */
  onScan: (barcode: string) => void;
  onClose: () => void;
}

export function UnknownCodeSheet({
  barcode,
  label,
  onAdd,
  onScan,
  onClose,
}: UnknownCodeSheetProps) {
  const { t } = useTranslation(['checkout', 'common']);
  const fields = useFieldSchemas();
  const settings = useShopSettings();
  const { control, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(
      z.object({ name: fields.name, unit: fields.unit, retailPrice: fields.money }),
    ),
    defaultValues: { name: '', unit: label ? 'kg' : DEFAULT_UNIT, retailPrice: '' },
  });
  const creation = useLedgerMutation(createScannedProduct, {
    onSuccess(product, { retailPrice }) {
      const match = { product: { ...product, retailPrice }, pack: null };
      onAdd(createCartAddition(match, label, settings));
    },
  });
  const submitForm = handleSubmit(values => {
    if (!creation.isPending) creation.mutate({ ...values, barcode: label?.itemCode ?? barcode });
  });

  return (
    <Sheet
      title={t('unknown.title')}
      subtitle={
        label
          ? t('unknown.scaleItem', { code: label.itemCode })
          : t('unknown.barcode', { code: barcode })
      }
      onClose={onClose}
      footer={<Button label={t('addToCart')} isLoading={creation.isPending} onPress={submitForm} />}
    >
      <HardwareScannerInput onScan={onScan} shouldKeepFocus={false} />
      <FormTextField
        control={control}
        name="name"
        label={t('common:fields.name')}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('retailPrice')}
      />
      <FormNumberField
        control={control}
        name="retailPrice"
        label={t('common:fields.price')}
        onSubmitEditing={() => submitForm()}
      />
      <FormUnitField control={control} name="unit" label={t('common:fields.unit')} />
    </Sheet>
  );
}
