import { useTranslation } from 'react-i18next';
import { Button, Notice, Screen, SectionTitle } from '../../components';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { useSession } from '../../hooks/useSession';
import type { RootScreenProps } from '../../navigation/types';
import { LapsedNotice } from './components/LapsedNotice';
import { getLapseTime, getPlanNameKey, type LimitedResource } from './plans';
import { BackOfficeRow } from './subscription/BackOfficeRow';
import { CurrentPlanCard } from './subscription/CurrentPlanCard';
import { PlanOptions } from './subscription/PlanOptions';
import { PurchaseFooter } from './subscription/PurchaseFooter';
import { SubscriptionTerms } from './subscription/SubscriptionTerms';
import { UpgradePitch } from './subscription/UpgradePitch';
import { usePlanSelection } from './subscription/usePlanSelection';
import { usePurchase } from './subscription/usePurchase';
import { useAppStoreLinks } from './useAppStoreLinks';

function OwnerSubscription({ resource }: { resource: LimitedResource | undefined }) {
  const { t } = useTranslation('account');
  const navigation = useRootNavigation();
  const openPage = useAppStoreLinks();
  const { shop } = useSession();
  const selection = usePlanSelection(resource);
  const purchase = usePurchase();
  const isPaid = shop.planTier === 'pro';
  const offer = selection.purchasableOffer;

  function selectPlan(planId: string) {
    selection.selectPlan(planId);
    // The notice of a purchase that awaits its grant stays, so that it is not bought twice.
    if (purchase.data !== 'pending' && purchase.data !== 'checking') purchase.reset();
  }

  return (
    <Screen
      title={t('subscription.title')}
      subtitle={t(`plans.${isPaid ? getPlanNameKey(shop.planId) : 'free'}`)}
      onBack={navigation.goBack}
      footer={
        (offer ?? purchase.data ?? purchase.error) && (
          <PurchaseFooter purchase={purchase} offer={offer} />
        )
      }
    >
      <LapsedNotice />
      {isPaid && resource && purchase.isIdle && (
        <Notice
          tone="primary"
          message={t(
            selection.isLargestPlanFull ? 'errors.largestPlan' : `subscription.reasons.${resource}`,
          )}
        />
      )}
      {isPaid && <CurrentPlanCard {...selection.usage} />}
      {isPaid && <BackOfficeRow />}
      {!isPaid && getLapseTime(shop) === null && <UpgradePitch resource={resource} />}
      <SectionTitle title={t(isPaid ? 'subscription.changePlan' : 'subscription.choosePlan')} />
      <PlanOptions selection={selection} isDisabled={purchase.isPending} onSelect={selectPlan} />
      {!isPaid && <CurrentPlanCard />}
      {shop.planExpiresAt !== null && (
        <Button
          label={t('subscription.manage')}
          icon="open-outline"
          variant="secondary"
          onPress={() => openPage('subscriptions')}
        />
      )}
      <Button
        label={t('subscription.restore')}
        variant="text"
        isLoading={purchase.isPending && purchase.variables.type === 'restore'}
        isDisabled={purchase.isPending}
        onPress={() => purchase.mutate({ type: 'restore' })}
      />
      <SubscriptionTerms />
    </Screen>
  );
}

export function SubscriptionScreen({ route, navigation }: RootScreenProps<'Subscription'>) {
  const { t } = useTranslation('account');
  const { membership } = useSession();
  if (membership.role === 'owner') return <OwnerSubscription resource={route.params?.resource} />;
  return (
    <Screen title={t('subscription.title')} onBack={navigation.goBack}>
      <LapsedNotice />
      <CurrentPlanCard />
      <Notice icon="lock-closed-outline" message={t('subscription.ownerOnly')} />
    </Screen>
  );
}
