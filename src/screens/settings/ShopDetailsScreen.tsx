import { zodResolver } from '@hookform/resolvers/zod';
import { Controller, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import {
  Button,
  Card,
  FormNumberField,
  FormTextField,
  LockedState,
  RowGroup,
  Screen,
  SectionTitle,
  SegmentedControl,
  SwitchRow,
  useFieldSchemas,
} from '../../components';
import { useFormatters } from '../../context/FormatContext';
import { useToast } from '../../context/ToastContext';
import { useLedgerMutation } from '../../hooks/useLedgerMutation';
import { useLedgerQuery } from '../../hooks/useLedgerQuery';
import { usePermission } from '../../hooks/usePermission';
import { useShopSettings } from '../../hooks/useShopSettings';
import { useUnsavedChangesGuard } from '../../hooks/useUnsavedChangesGuard';
import type { RootScreenProps } from '../../navigation/types';
import { isCurrencyLocked, saveShopDetails } from '../../services/settings/shopDetails';
import { CurrencyField } from '../auth/components/CurrencyField';

export function ShopDetailsScreen({ navigation }: RootScreenProps<'ShopDetails'>) {
  const { t } = useTranslation(['settings', 'common', 'auth']);
  const { showToast } = useToast();
  const { formatRateInput } = useFormatters();
  const fields = useFieldSchemas();
  const canEdit = usePermission('settings');
  const { name, address, currency, isPacksEnabled, isTaxEnabled, isTaxInclusive, defaultTaxRate } =
    useShopSettings();
  const { data: isLocked = true } = useLedgerQuery(['isCurrencyLocked'], isCurrencyLocked);

  const { control, handleSubmit, formState, resetField } = useForm({
    defaultValues: {
      name,
      address: address ?? '',
      currency,
      isPacksEnabled,
      isTaxEnabled,
      isTaxInclusive,
      defaultTaxRate: formatRateInput(defaultTaxRate),
    },
    resolver: zodResolver(
      z.object({
        name: fields.name,
        address: fields.address,
        currency: z.string(),
        isPacksEnabled: z.boolean(),
        isTaxEnabled: z.boolean(),
        isTaxInclusive: z.boolean(),
        defaultTaxRate: fields.rate,
      }),
    ),
  });
  const { isDirty, dirtyFields } = formState;
  const isTaxShown = useWatch({ control, name: 'isTaxEnabled' });
  const allowLeave = useUnsavedChangesGuard(isDirty);
  const saveDetails = useLedgerMutation(saveShopDetails, {
    onSuccess() {
      showToast({ message: t('shop.saved') });
      allowLeave();
      navigation.goBack();
    },
  });

  const submit = handleSubmit(values => {
    // A field that another device changed while this form was open must survive.
    saveDetails.mutate(
      Object.fromEntries(Object.entries(values).filter(([field]) => field in dirtyFields)),
    );
  });

  if (!canEdit) {
    return (
      <Screen title={t('shop.title')} onBack={navigation.goBack}>
        <LockedState />
      </Screen>
    );
  }
  return (
    <Screen
      title={t('shop.title')}
      onBack={navigation.goBack}
      footer={
        <Button
          label={t('common:save')}
          isLoading={saveDetails.isPending}
          onPress={() => void submit()}
        />
      }
    >
      <Card gap="lg">
        <FormTextField
          control={control}
          name="name"
          label={t('auth:setup.name')}
          autoCapitalize="words"
        />
        <FormTextField
          control={control}
          name="address"
          label={t('common:fields.address')}
          hint={t('auth:setup.addressHint')}
        />
        <Controller
          control={control}
          name="currency"
          render={({ field }) => (
            <CurrencyField
              value={field.value}
              hint={isLocked ? t('shop.currencyLockedHint') : t('auth:setup.currencyHint')}
              isDisabled={isLocked}
              onChange={field.onChange}
            />
          )}
        />
      </Card>
      <SectionTitle title={t('shop.optionsSection')} />
      <RowGroup>
        <Controller
          control={control}
          name="isPacksEnabled"
          render={({ field }) => (
            <SwitchRow
              title={t('shop.packs')}
              subtitle={t('shop.packsHint')}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
        <Controller
          control={control}
          name="isTaxEnabled"
          render={({ field }) => (
            <SwitchRow
              title={t('shop.tax')}
              subtitle={t('shop.taxHint')}
              value={field.value}
              onChange={isEnabled => {
                // An invalid rate in a hidden field would block saving with no visible error.
                if (!isEnabled) resetField('defaultTaxRate');
                field.onChange(isEnabled);
              }}
            />
          )}
        />
      </RowGroup>
      {isTaxShown && (
        <Card gap="lg">
          <Controller
            control={control}
            name="isTaxInclusive"
            render={({ field }) => (
              <SegmentedControl
                options={[
                  { value: 'inclusive', label: t('shop.taxInclusive') },
                  { value: 'exclusive', label: t('shop.taxExclusive') },
                ]}
                value={field.value ? 'inclusive' : 'exclusive'}
                onChange={mode => field.onChange(mode === 'inclusive')}
              />
            )}
          />
          <FormNumberField
            control={control}
            name="defaultTaxRate"
            label={t('shop.taxRate')}
            hint={t('shop.taxRateHint')}
            suffix="%"
          />
        </Card>
      )}
    </Screen>
  );
}
