import notifee, {
  AndroidImportance,
  EventType,
  type Event,
  type Notification,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import { escapeHtml } from '../../domain/escapeHtml';
import { createEmitter } from '../createEmitter';
import { createPushSocket } from '../createPushSocket';
import type { LocalNotification, PushService } from '../pushService';
import { nativePermissions } from './nativePermissions';

type Route = LocalNotification['route'];

export function createNativePush(apiUrl: string): PushService {
  const presses = createEmitter<Route>();
  let listenerCount = 0;
  /** A tap that starts the app arrives before the navigator listens. */
  let undeliveredRoute: Route | undefined;

  function handlePress(notification: Notification | undefined) {
    const route = notification?.data?.route;
    if (route !== 'Alerts' && route !== 'Orders') return;
    if (listenerCount === 0) undeliveredRoute = route;
    presses.emit(route);
  }

  async function handleEvent({ type, detail }: Event) {
    if (type === EventType.PRESS) handlePress(detail.notification);
  }

  notifee.onForegroundEvent(event => void handleEvent(event));
  notifee.onBackgroundEvent(handleEvent);

  return {
    ...createPushSocket(apiUrl),

    async showLocal({ title, body, route }) {
      if ((await nativePermissions.check('notifications')) !== 'granted') return;
      const channelId = await notifee.createChannel({
        id: 'shop',
        name: 'Tillbook',
        importance: AndroidImportance.HIGH,
      });
      await notifee.displayNotification({
        title: escapeForAndroid(title),
        body: escapeForAndroid(body),
        data: { route },
        android: { channelId, smallIcon: 'ic_notification', pressAction: { id: 'default' } },
      });
    },

    onNotificationPress(listener) {
      const unsubscribe = presses.subscribe(listener);
      listenerCount++;
      if (undeliveredRoute) listener(undeliveredRoute);
      undeliveredRoute = undefined;
      return () => {
        listenerCount--;
        unsubscribe();
      };
    },
  };
}

/** Notifee reads Android notification text as HTML. */
function escapeForAndroid(text: string): string {
  return Platform.OS === 'android' ? escapeHtml(text) : text;
}
