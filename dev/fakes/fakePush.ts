import { createEmitter } from '../../src/platform/createEmitter';
import type { PushSocket } from '../../src/platform/createPushSocket';
import type { LocalNotification, PushMessage, PushService } from '../../src/platform/pushService';
import type { FakeDevice } from './fakeDevice';

export interface FakePush {
  service: PushService;
  sendPushMessage(message: PushMessage): void;
  pressNotification(route: LocalNotification['route']): void;
}

/** Records notifications. With `socket`, the real server's messages arrive too. */
export function createFakePush(device: FakeDevice, socket?: PushSocket): FakePush {
  const messages = createEmitter<PushMessage>();
  const presses = createEmitter<LocalNotification['route']>();

  function sendPushMessage(message: PushMessage) {
    if (device.getState().isOnline) messages.emit(message);
  }

  function countRegistration(change: number) {
    device.setState({ pushRegistrationCount: device.getState().pushRegistrationCount + change });
  }

  socket?.onMessage(sendPushMessage);
  return {
    service: {
      register(getAccessToken) {
        const closeSocket = socket?.register(getAccessToken);
        countRegistration(1);
        return () => {
          closeSocket?.();
          countRegistration(-1);
        };
      },
      onMessage: messages.subscribe,
      async showLocal(notification) {
        if (device.getState().permissions.notifications === 'granted') {
          device.record('notifications', notification);
        }
      },
      onNotificationPress: presses.subscribe,
    },
    sendPushMessage,
    pressNotification: presses.emit,
  };
}
