import { useTranslation } from 'react-i18next';
import { AppText, Button, Notice } from '../../../components';
import { useFormatters } from '../../../context/FormatContext';
import { useRootNavigation } from '../../../hooks/useRootNavigation';
import { useSession } from '../../../hooks/useSession';
import { getErrorMessage } from '../../../i18n/getErrorMessage';
import type { Tone } from '../../../theme';
import type { PlanOffer } from '../plans';
import type { PurchaseMutation, PurchaseOutcome } from './usePurchase';

const TONES_BY_OUTCOME: Record<PurchaseOutcome, Tone> = {
  active: 'success',
  cancelled: 'neutral',
  pending: 'info',
  checking: 'info',
  notFound: 'warning',
  expired: 'warning',
  invalid: 'danger',
  wrong_shop: 'danger',
};

interface PurchaseFooterProps {
  purchase: PurchaseMutation;
  /** The selected offer, if it can be bought. */
  offer: PlanOffer | undefined;
}

export function PurchaseFooter({ purchase, offer }: PurchaseFooterProps) {
  const { t } = useTranslation(['account', 'common']);
  const navigation = useRootNavigation();
  const formatters = useFormatters();
  const { planId, planTier } = useSession().shop;
  const request = purchase.variables;
  // A pending or unconfirmed purchase can be granted in the background while this screen is open.
  const isGranted = request?.type === 'purchase' && request.planId === planId;
  const outcome = purchase.data && isGranted ? 'active' : purchase.data;
  const isBuying = purchase.isPending && request?.type === 'purchase';
  const isAwaitingGrant = outcome === 'pending' || outcome === 'checking';

  return (
    <>
      {outcome && <Notice tone={TONES_BY_OUTCOME[outcome]} message={t(`outcomes.${outcome}`)} />}
      {purchase.error && (
        <Notice tone="danger" message={getErrorMessage(purchase.error, formatters)} />
      )}
      {outcome === 'active' && <Button label={t('common:done')} onPress={navigation.goBack} />}
      {offer && outcome !== 'active' && !isAwaitingGrant && (
        <>
          <Button
            label={
              isBuying
                ? t('subscription.confirming')
                : t(planTier === 'pro' ? 'subscription.switchPlan' : 'subscription.subscribe', {
                    price: offer.formattedPrice,
                  })
            }
            isLoading={isBuying}
            isDisabled={purchase.isPending && !isBuying}
            onPress={() => purchase.mutate({ type: 'purchase', planId: offer.id })}
          />
          <AppText variant="footnote" color="textMuted" align="center">
            {t('subscription.renewalSummary')}
          </AppText>
        </>
      )}
    </>
  );
}
