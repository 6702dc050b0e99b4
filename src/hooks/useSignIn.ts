import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { usePlatform } from '../context/PlatformContext';
import { MAX_NAME_LENGTH } from '../domain/limits';
import type { Timestamp } from '../domain/units';
import { useDeviceDispatch, useDeviceSelector } from '../features/deviceStore';
import { signedIn } from '../features/sessionSlice';
import { resolveLanguage } from '../i18n';
import { useApi } from './useApi';

export interface SentCode {
  /** The server's normalized form of the phone number or e-mail address. */
  address: string;
  resendAt: Timestamp;
}

export function useRequestCode(): UseMutationResult<SentCode, Error, string> {
  const api = useApi();
  const { i18n } = useTranslation();
  return useMutation({
    async mutationFn(address: string) {
      const language = resolveLanguage('system', i18n.language);
      const response = await api.post('/auth/code', { body: { address, language } });
      return {
        address: response.address,
        resendAt: Date.now() + response.resendAfterSeconds * 1000,
      };
    },
  });
}

export function useVerifyCode(address: string): UseMutationResult<void, Error, string> {
  const api = useApi();
  const dispatch = useDeviceDispatch();
  const { device, tokenStorage } = usePlatform();
  const installationId = useDeviceSelector(state => state.session.installationId);
  return useMutation({
    async mutationFn(code: string) {
      const deviceName = [...device.getName()].slice(0, MAX_NAME_LENGTH).join('');
      const { tokens, account } = await api.post('/auth/verify', {
        body: { address, code, installationId, deviceName },
      });
      await tokenStorage.setTokens(tokens);
      dispatch(signedIn(account));
    },
  });
}
