import { useTranslation } from 'react-i18next';
import { useSessionActions } from './useSessionActions';
import { useShowError } from './useShowError';

interface SignOutAction {
  icon: 'log-out-outline';
  label: string;
  onPress: () => void;
}

/** A header action for the screens before a shop opens, from which there is no other way back. */
export function useSignOutAction(): SignOutAction {
  const { t } = useTranslation('auth');
  const { signOut } = useSessionActions();
  const showError = useShowError();
  return {
    icon: 'log-out-outline',
    label: t('signOut.action'),
    onPress: () => void signOut().catch(showError),
  };
}
