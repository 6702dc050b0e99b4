import notifee, { EventType } from '@notifee/react-native';
import { Platform } from 'react-native';
import { checkNotifications } from 'react-native-permissions';
import { createNativePush } from './createNativePush';

jest.mock('react-native-permissions', () => jest.requireActual('react-native-permissions/mock'));
jest.mock('@notifee/react-native', () => ({
  __esModule: true,
  AndroidImportance: { HIGH: 4 },
  EventType: { PRESS: 1 },
  default: {
    createChannel: async ({ id }: { id: string }) => id,
    displayNotification: jest.fn(),
    onForegroundEvent: jest.fn(),
    onBackgroundEvent: jest.fn(),
  },
}));

const notification = { title: 'Low stock', body: 'Pipe <b>', route: 'Alerts' } as const;

beforeEach(() => jest.clearAllMocks());

test('showLocal keeps markup as text on Android', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  await createNativePush('https://api.test').showLocal(notification);
  expect(jest.mocked(notifee.displayNotification).mock.calls[0]?.[0]).toMatchObject({
    body: 'Pipe &#60;b&#62;',
    android: { channelId: 'shop' },
  });
});

test('showLocal shows nothing without the permission', async () => {
  jest.mocked(checkNotifications).mockResolvedValueOnce({ status: 'blocked', settings: {} });
  await createNativePush('https://api.test').showLocal(notification);
  expect(notifee.displayNotification).not.toHaveBeenCalled();
});

test('a tap that precedes any listener reaches the first one', async () => {
  const push = createNativePush('https://api.test');
  const handleEvent = jest.mocked(notifee.onBackgroundEvent).mock.calls[0]?.[0];
  await handleEvent?.({
    type: EventType.PRESS,
    detail: { notification: { data: { route: 'Orders' } } },
  });
  const listener = jest.fn();
  push.onNotificationPress(listener);
  push.onNotificationPress(listener);
  expect(listener.mock.calls).toEqual([['Orders']]);
});
