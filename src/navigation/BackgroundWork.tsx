import { useAlertNotifications } from '../hooks/useAlertNotifications';
import { useShopProfileUpload } from '../hooks/useShopProfileUpload';

/** Runs while a shop is open, whichever screen is showing. Each area adds one hook call here. */
export function BackgroundWork() {
  useShopProfileUpload();
  useAlertNotifications();
  return null;
}
