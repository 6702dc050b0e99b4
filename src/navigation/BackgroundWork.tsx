import { useAlertNotifications } from '../hooks/useAlertNotifications';
import { useShopProfileUpload } from '../hooks/useShopProfileUpload';
import { useNotificationNavigation } from './useNotificationNavigation';

/** Runs while a shop is open, whichever screen is showing. Each area adds one hook call here. */
export function BackgroundWork() {
  useShopProfileUpload();
  useAlertNotifications();
  useNotificationNavigation();
  return null;
}
