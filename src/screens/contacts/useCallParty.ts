import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { useToast } from '../../context/ToastContext';

/** Opens the dialler with the number's digits only, so that it cannot carry a service code. */
export function useCallParty(): (phone: string) => void {
  const { t } = useTranslation('contacts');
  const { showToast } = useToast();
  return phone => {
    Linking.openURL(`tel:${phone.replace(/[^\d+]/g, '')}`).catch(() =>
      showToast({ message: t('callFailed', { phone }), tone: 'error' }),
    );
  };
}
