import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isServerUnreachable } from '../../api/ApiError';
import { AppText, Button, Card, Column, IconTile, Row, Screen } from '../../components';
import { useToast } from '../../context/ToastContext';
import { formatSignInAddress } from '../../domain/signInAddress';
import { useCountdown } from '../../hooks/useCountdown';
import { type SentCode, useRequestCode, useVerifyCode } from '../../hooks/useSignIn';
import type { SignInParamList } from '../../navigation/types';
import { CODE_LENGTH, CodeInput } from './components/CodeInput';
import { RequestErrorNotice } from './components/RequestErrorNotice';

export function CodeEntryScreen({
  navigation,
  route,
}: NativeStackScreenProps<SignInParamList, 'CodeEntry'>) {
  const { t } = useTranslation('auth');
  const { showToast } = useToast();
  const { address, resendAt } = route.params;
  const [code, setCode] = useState('');
  const remainingSeconds = useCountdown(resendAt);
  const requestCode = useRequestCode();
  const verifyCode = useVerifyCode(address);
  const isCodeRefused = verifyCode.isError && !isServerUnreachable(verifyCode.error);

  function submitCode(completeCode: string): void {
    verifyCode.mutate(completeCode, {
      // After a network failure the same code can be sent again.
      onError: error => setCode(isServerUnreachable(error) ? completeCode : ''),
    });
  }

  function changeCode(newCode: string): void {
    if (verifyCode.isPending || newCode === code) return;
    setCode(newCode);
    requestCode.reset();
    if (newCode.length === CODE_LENGTH) submitCode(newCode);
    else verifyCode.reset();
  }

  function handleResent(sentCode: SentCode): void {
    navigation.setParams(sentCode);
    setCode('');
    verifyCode.reset();
    showToast({ message: t('code.resent') });
  }

  return (
    <Screen
      title={t('code.title')}
      onBack={navigation.goBack}
      footer={
        <Button
          label={t('code.verify')}
          isDisabled={code.length < CODE_LENGTH}
          isLoading={verifyCode.isPending}
          onPress={() => submitCode(code)}
        />
      }
    >
      <Card gap="lg">
        <Row>
          <IconTile icon={address.includes('@') ? 'mail-outline' : 'chatbubble-ellipses-outline'} />
          <Column gap="xs" isFlexible>
            <AppText variant="heading">{formatSignInAddress(address)}</AppText>
            <AppText variant="caption" color="textMuted">
              {t('code.message')}
            </AppText>
          </Column>
        </Row>
        <CodeInput
          label={t('code.label')}
          value={code}
          isInvalid={isCodeRefused}
          onChange={changeCode}
        />
      </Card>
      <RequestErrorNotice error={requestCode.error ?? verifyCode.error} />
      {remainingSeconds > 0 ? (
        <AppText variant="caption" color="textMuted" align="center">
          {t('code.resendIn', { seconds: remainingSeconds })}
        </AppText>
      ) : (
        <Button
          label={t('code.resend')}
          variant="text"
          isLoading={requestCode.isPending}
          onPress={() => requestCode.mutate(address, { onSuccess: handleResent })}
        />
      )}
    </Screen>
  );
}
