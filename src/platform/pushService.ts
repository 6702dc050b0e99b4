import type { Unsubscribe } from './deviceServices';

/**
 * A signal from the server. It carries no data: the receiver fetches what changed.
 * `ready` follows each (re)connection, after which any other signal may have been missed.
 */
export interface PushMessage {
  type: 'ready' | 'changes' | 'account' | 'orders' | 'printJobs';
}

export interface LocalNotification {
  title: string;
  body: string;
  /** The screen that a tap opens. */
  route: 'Alerts' | 'Orders';
}

export interface PushService {
  /** Opens the server's WebSocket and keeps it open until the returned function is called. */
  register(getAccessToken: () => Promise<string | null>): Unsubscribe;
  onMessage(listener: (message: PushMessage) => void): Unsubscribe;
  /** Shows nothing unless the `notifications` permission is granted. */
  showLocal(notification: LocalNotification): Promise<void>;
  onNotificationPress(listener: (route: LocalNotification['route']) => void): Unsubscribe;
}
