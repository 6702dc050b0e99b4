import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components';
import type { NoticeProps } from '../../../components/Notice';
import { useFormatters } from '../../../context/FormatContext';
import { useSession } from '../../../hooks/useSession';
import { getLapseTime } from '../plans';

/** Renders nothing unless the shop's paid plan has ended. */
export function LapsedNotice({ action }: Pick<NoticeProps, 'action'>) {
  const { t } = useTranslation('account');
  const { formatDate } = useFormatters();
  const lapseTime = getLapseTime(useSession().shop);
  if (lapseTime === null) return null;
  return (
    <Notice
      tone="warning"
      title={t('subscription.lapsed.title', { date: formatDate(lapseTime) })}
      message={t('subscription.lapsed.message')}
      action={action}
    />
  );
}
