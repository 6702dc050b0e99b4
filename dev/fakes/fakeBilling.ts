import type { BillingService, PurchaseReceipt } from '../../src/platform/billingService';
import type { FakeDevice } from './fakeDevice';

const PRICES = ['$9.99', '$24.99', '$49.99'];

export function createFakeBilling(device: FakeDevice): BillingService {
  function assertReachable() {
    const { isOnline, billingOutcome } = device.getState();
    if (!isOnline || billingOutcome === 'unreachable') throw new Error('The store is unreachable');
  }

  async function getEntitlement() {
    assertReachable();
    return device.getState().entitlement;
  }

  return {
    async getPlans(planIds) {
      assertReachable();
      return PRICES.flatMap((formattedPrice, index) => {
        const planId = planIds[index];
        return planId === undefined ? [] : [{ planId, formattedPrice }];
      });
    },
    async purchase(planId, shopId) {
      assertReachable();
      const { billingOutcome } = device.getState();
      if (billingOutcome === 'pending' || billingOutcome === 'cancelled') {
        return { status: billingOutcome };
      }
      if (billingOutcome !== 'purchased') throw new Error('The store declined the payment');
      // The development server's receipt verifier reads the plan and the shop from this token.
      const receipt: PurchaseReceipt = {
        store: 'google',
        planId,
        token: `fake:${planId}:${shopId}`,
      };
      device.setState({ entitlement: receipt });
      return { status: 'purchased', receipt };
    },
    restore: getEntitlement,
    currentEntitlement: getEntitlement,
    finishPurchase: async receipt => device.record('finishedPurchases', receipt),
  };
}
