import { useTranslation } from 'react-i18next';
import { AppText, Badge, Card, Column, Row } from '../../../components';
import { useFormatters } from '../../../context/FormatContext';
import { useSession } from '../../../hooks/useSession';
import { UsageMeter } from '../components/UsageMeter';
import { getPlanNameKey, type PlanUsage } from '../plans';

export function CurrentPlanCard({ storeCount, staffCount }: Partial<PlanUsage>) {
  const { t } = useTranslation('account');
  const { formatDate } = useFormatters();
  const { planId, planTier, planExpiresAt, storeLimit, staffLimit } = useSession().shop;
  const isPaid = planTier === 'pro';

  return (
    <Card>
      <Column gap="xs">
        <Row justify="space-between">
          <AppText variant="label" color="textMuted">
            {t('subscription.yourPlan')}
          </AppText>
          {isPaid && <Badge label={t('subscription.active')} tone="success" />}
        </Row>
        <AppText variant={isPaid ? 'display' : 'title'}>
          {t(`plans.${isPaid ? getPlanNameKey(planId) : 'free'}`)}
        </AppText>
        <AppText variant="caption" color="textMuted">
          {isPaid && planExpiresAt !== null
            ? t('subscription.paidUntil', { date: formatDate(planExpiresAt) })
            : t('subscription.freeLimits')}
        </AppText>
      </Column>
      {isPaid && (
        <>
          <UsageMeter label={t('subscription.stores')} usedCount={storeCount} limit={storeLimit} />
          <UsageMeter label={t('subscription.staff')} usedCount={staffCount} limit={staffLimit} />
        </>
      )}
    </Card>
  );
}
