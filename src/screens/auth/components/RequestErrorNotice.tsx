import { useTranslation } from 'react-i18next';
import { ApiError } from '../../../api/ApiError';
import { Notice } from '../../../components';
import { useFormatters } from '../../../context/FormatContext';
import { getErrorMessage } from '../../../i18n/getErrorMessage';

/** Shows why a request failed and, after a rate limit, how long to wait. */
export function RequestErrorNotice({ error }: { error: Error | null }) {
  const { t } = useTranslation('auth');
  const formatters = useFormatters();
  if (error === null) return null;

  const waitSeconds = error instanceof ApiError ? Number(error.values.retryAfterSeconds ?? 0) : 0;
  const message =
    waitSeconds > 0
      ? t('waitMinutes', { count: Math.ceil(waitSeconds / 60) })
      : getErrorMessage(error, formatters);
  return <Notice tone="danger" message={message} />;
}
