import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import type { Schemas } from '../../api/operationTypes';
import { Button, Card, FormTextField, Screen, useFieldSchemas } from '../../components';
import { usePlatform } from '../../context/PlatformContext';
import { formatSignInAddress } from '../../domain/signInAddress';
import type { Account } from '../../features/sessionSlice';
import { useApi } from '../../hooks/useApi';
import { useSessionActions } from '../../hooks/useSessionActions';
import { useSignOutAction } from '../../hooks/useSignOutAction';
import { CurrencyField } from './components/CurrencyField';
import { RequestErrorNotice } from './components/RequestErrorNotice';

interface ShopSetupScreenProps {
  user: Account['user'];
  onBack?: () => void;
}

export function ShopSetupScreen({ user, onBack }: ShopSetupScreenProps) {
  const { t } = useTranslation(['auth', 'common']);
  const api = useApi();
  const fields = useFieldSchemas();
  const { storeAccount } = useSessionActions();
  const { currencyCode } = usePlatform().device.getLocale();
  const optionalName = z
    .string()
    .transform(text => text.trim() || null)
    .pipe(fields.name.nullable());
  const { control, handleSubmit, setFocus } = useForm({
    defaultValues: {
      name: '',
      address: '',
      currency: currencyCode,
      storeName: t('defaults.store'),
      ownerName: '',
    },
    resolver: zodResolver(
      z.object({
        name: fields.name,
        address: fields.address,
        currency: z.string(),
        storeName: fields.name,
        ownerName: optionalName,
      }),
    ),
  });
  const createShop = useMutation({
    mutationFn: (body: Schemas['ShopCreationRequest']) => api.post('/shop', { body }),
    onSuccess: storeAccount,
  });
  const submit = handleSubmit(values => createShop.mutate(values));

  return (
    <Screen
      title={t('setup.title')}
      subtitle={formatSignInAddress(user.phone ?? user.email ?? '')}
      onBack={onBack}
      actions={[useSignOutAction()]}
      footer={
        <>
          <RequestErrorNotice error={createShop.error} />
          <Button
            label={t('setup.submit')}
            isLoading={createShop.isPending}
            onPress={() => void submit()}
          />
        </>
      }
    >
      <Card gap="lg">
        <FormTextField
          control={control}
          name="name"
          label={t('setup.name')}
          autoCapitalize="words"
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus('address')}
        />
        <FormTextField
          control={control}
          name="address"
          label={t('common:fields.address')}
          placeholder={t('common:optional')}
          hint={t('setup.addressHint')}
          autoComplete="street-address"
        />
        <Controller
          control={control}
          name="currency"
          render={({ field }) => (
            <CurrencyField
              value={field.value}
              hint={t('setup.currencyHint')}
              onChange={field.onChange}
            />
          )}
        />
      </Card>
      <Card gap="lg">
        <FormTextField
          control={control}
          name="storeName"
          label={t('setup.storeName')}
          hint={t('setup.storeNameHint')}
        />
        <FormTextField
          control={control}
          name="ownerName"
          label={t('setup.ownerName')}
          placeholder={t('common:optional')}
          hint={t('setup.ownerNameHint')}
          autoCapitalize="words"
          autoComplete="name"
        />
      </Card>
    </Screen>
  );
}
