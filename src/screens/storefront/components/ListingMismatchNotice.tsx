import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet, Notice } from '../../../components';
import { useReplaceListing } from '../useStorefront';

interface ListingMismatchNoticeProps {
  onlineCount: number;
  localCount: number;
}

/** Another phone's books filled the listing. Only the user may decide that these replace them. */
export function ListingMismatchNotice({ onlineCount, localCount }: ListingMismatchNoticeProps) {
  const { t } = useTranslation('storefront');
  const [isConfirming, setIsConfirming] = useState(false);
  const replaceListing = useReplaceListing(() => setIsConfirming(false));
  return (
    <>
      <Notice
        tone="warning"
        title={t('mismatch.title')}
        message={t('mismatch.message', { count: onlineCount, localCount })}
        action={{ label: t('mismatch.action'), onPress: () => setIsConfirming(true) }}
      />
      <ConfirmSheet
        isVisible={isConfirming}
        title={t('mismatch.confirmTitle')}
        effects={[
          t('mismatch.removalEffect', { count: onlineCount }),
          t('mismatch.uploadEffect', { count: localCount }),
          t('mismatch.ordersEffect'),
        ]}
        confirmLabel={t('mismatch.confirm')}
        isDestructive
        isLoading={replaceListing.isPending}
        onConfirm={() => replaceListing.mutate()}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
