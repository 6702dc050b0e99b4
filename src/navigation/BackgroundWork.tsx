import { useAlertNotifications } from '../hooks/useAlertNotifications';
import { useShopProfileUpload } from '../hooks/useShopProfileUpload';
import { usePurchaseRecovery } from '../screens/account/subscription/usePurchaseRecovery';
import { usePostedDraftCleanup } from '../screens/editor/usePostedDraftCleanup';
import { usePrintQueueRunner } from '../screens/printing/hooks/usePrintQueueRunner';
import { useStorefrontEngine } from '../screens/storefront/useStorefrontEngine';
import { useNotificationNavigation } from './useNotificationNavigation';

/** Runs while a shop is open, whichever screen is showing. Each area adds one hook call here. */
export function BackgroundWork() {
  useShopProfileUpload();
  useAlertNotifications();
  useNotificationNavigation();
  usePrintQueueRunner();
  usePurchaseRecovery();
  usePostedDraftCleanup();
  useStorefrontEngine();
  return null;
}
