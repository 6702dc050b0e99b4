import { useTranslation } from 'react-i18next';
import { useFormatters } from '../context/FormatContext';
import { getErrorMessage } from '../i18n/getErrorMessage';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  error: unknown;
  onRetry: () => void;
}

export function ErrorState({ error, onRetry }: ErrorStateProps) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="danger"
      title={t('states.errorTitle')}
      message={getErrorMessage(error, formatters)}
      action={{ label: t('retry'), variant: 'secondary', onPress: onRetry }}
    />
  );
}
