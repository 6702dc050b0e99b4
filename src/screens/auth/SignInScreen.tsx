import { zodResolver } from '@hookform/resolvers/zod';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useRef, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { AppText, Button, Column, FormTextField, Notice, SegmentedControl } from '../../components';
import { useFormatters } from '../../context/FormatContext';
import { normalizeEmail, normalizePhoneNumber } from '../../domain/signInAddress';
import { useDeviceSelector } from '../../features/deviceStore';
import { type SentCode, useRequestCode } from '../../hooks/useSignIn';
import { getErrorMessage } from '../../i18n/getErrorMessage';
import type { SignInParamList } from '../../navigation/types';
import { CountryButton, useDeviceCountry } from './components/CountryButton';
import { RequestErrorNotice } from './components/RequestErrorNotice';
import { WelcomeLayout } from './components/WelcomeLayout';

type SignInMethod = 'phone' | 'email';

export function SignInScreen({ navigation }: NativeStackScreenProps<SignInParamList, 'SignIn'>) {
  const { t } = useTranslation('auth');
  const formatters = useFormatters();
  const expiryCode = useDeviceSelector(state => state.session.expiryCode);
  const [method, setMethod] = useState<SignInMethod>('phone');
  const [country, setCountry] = useState(useDeviceCountry());
  const lastSentCode = useRef<SentCode>(null);
  const requestCode = useRequestCode();

  const schema = z
    .object({ phone: z.string(), email: z.string() })
    .transform(({ phone, email }) => ({
      address: method === 'phone' ? normalizePhoneNumber(phone, country) : normalizeEmail(email),
    }))
    .transform(({ address }, context) => {
      if (address !== null) return { address };
      context.addIssue({ code: 'custom', path: [method], message: `auth.invalid.${method}` });
      return z.NEVER;
    });
  const { control, handleSubmit } = useForm({
    defaultValues: { phone: '', email: '' },
    resolver: zodResolver(schema),
  });

  function openCodeEntry(sentCode: SentCode): void {
    lastSentCode.current = sentCode;
    navigation.navigate('CodeEntry', sentCode);
  }

  const submit = handleSubmit(({ address }) => {
    const sentCode = lastSentCode.current;
    // After going back by mistake the code is still valid, and the server would refuse another.
    if (sentCode?.address === address && sentCode.resendAt > Date.now()) openCodeEntry(sentCode);
    else if (!requestCode.isPending) requestCode.mutate(address, { onSuccess: openCodeEntry });
  }, requestCode.reset);
  const fieldProps = {
    control,
    returnKeyType: 'send',
    onSubmitEditing: () => void submit(),
  } as const;

  return (
    <WelcomeLayout footnote={t('signIn.footnote')}>
      <Column gap="xs">
        <AppText variant="title" role="heading">
          {t('signIn.title')}
        </AppText>
        <AppText variant="caption" color="textMuted">
          {t('signIn.subtitle')}
        </AppText>
      </Column>
      {expiryCode !== null && (
        <Notice tone="warning" message={getErrorMessage(expiryCode, formatters)} />
      )}
      <SegmentedControl
        options={[
          { value: 'phone', label: t('signIn.phoneTab') },
          { value: 'email', label: t('signIn.emailTab') },
        ]}
        value={method}
        onChange={setMethod}
      />
      {method === 'phone' ? (
        <FormTextField
          {...fieldProps}
          key="phone"
          name="phone"
          label={t('signIn.phone')}
          inputMode="tel"
          autoComplete="tel"
          leading={<CountryButton country={country} onChange={setCountry} />}
        />
      ) : (
        <FormTextField
          {...fieldProps}
          key="email"
          name="email"
          label={t('signIn.email')}
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
        />
      )}
      <RequestErrorNotice error={requestCode.error} />
      <Button
        label={t('signIn.sendCode')}
        isLoading={requestCode.isPending}
        onPress={() => void submit()}
      />
    </WelcomeLayout>
  );
}
