import { CommonActions, NavigationContainerRefContext } from '@react-navigation/native';
import { useCallback, useContext } from 'react';
import { hasErrorCode } from '../api/ApiError';
import { useFormatters } from '../context/FormatContext';
import { useToast } from '../context/ToastContext';
import { getErrorMessage } from '../i18n/getErrorMessage';

const UPGRADE_ROUTE = 'Subscription';

/**
 * Returns the handler for a failed user action: a toast, and the upgrade screen when the server
 * asks for a paid plan. Background work must not use it, or it would interrupt a sale.
 */
export function useShowError(): (error: unknown) => void {
  const formatters = useFormatters();
  const { showToast } = useToast();
  const navigation = useContext(NavigationContainerRefContext);

  return useCallback(
    error => {
      showToast({ message: getErrorMessage(error, formatters), tone: 'error' });
      if (hasErrorCode(error, 'planRequired'))
        navigation?.dispatch(CommonActions.navigate(UPGRADE_ROUTE));
    },
    [formatters, showToast, navigation],
  );
}
