import { useTranslation } from 'react-i18next';
import { AppText, Button, Notice } from '../../../components';
import { useFormatters } from '../../../context/FormatContext';
import { useRootNavigation } from '../../../hooks/useRootNavigation';
import { useSession } from '../../../hooks/useSession';
import { getErrorMessage } from '../../../i18n/getErrorMessage';
import type { Tone } from '../../../theme';
import type { PlanOffer } from '../plans';
import type { PurchaseMutation, PurchaseOutcome } from './usePurchase';

type DisplayedOutcome = PurchaseOutcome | 'deferred';

const TONES_BY_OUTCOME: Record<DisplayedOutcome, Tone> = {
  active: 'success',
  deferred: 'info',
  cancelled: 'neutral',
  pending: 'info',
  checking: 'info',
  notFound: 'warning',
  expired: 'warning',
  invalid: 'danger',
  wrong_shop: 'danger',
};

/** Compares the result with the shop's plan, which can change while this screen is open. */
function getOutcome(
  { data, variables }: PurchaseMutation,
  currentPlanId: string,
): DisplayedOutcome | undefined {
  if (data === undefined || variables.type === 'restore') return data;
  if (variables.planId === currentPlanId) return 'active';
  // An app store can keep the larger plan until its paid month ends.
  return data === 'active' ? 'deferred' : data;
}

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
  const outcome = getOutcome(purchase, planId);
  const isBuying = purchase.isPending && purchase.variables.type === 'purchase';
  const isComplete = outcome === 'active' || outcome === 'deferred';
  const isAwaitingGrant = outcome === 'pending' || outcome === 'checking';

  return (
    <>
      {outcome && <Notice tone={TONES_BY_OUTCOME[outcome]} message={t(`outcomes.${outcome}`)} />}
      {purchase.error && (
        <Notice tone="danger" message={getErrorMessage(purchase.error, formatters)} />
      )}
      {isComplete && <Button label={t('common:done')} onPress={navigation.goBack} />}
      {offer && !isComplete && !isAwaitingGrant && (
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
