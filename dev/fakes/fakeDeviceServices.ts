import type { PlatformServices } from '../../src/platform/platformServices';
import type { FakeDevice } from './fakeDevice';

type DeviceServices = Pick<
  PlatformServices,
  'permissions' | 'network' | 'device' | 'crashReporter'
>;

export function createFakeDeviceServices(device: FakeDevice): DeviceServices {
  return {
    permissions: {
      check: async permission => device.getState().permissions[permission],
      async request(permission) {
        device.record('permissionRequests', permission);
        return device.getState().permissions[permission];
      },
      openSettings: async () =>
        device.setState({ settingsOpenCount: device.getState().settingsOpenCount + 1 }),
    },
    network: {
      isOnline: async () => device.getState().isOnline,
      subscribe(listener) {
        let wasOnline = device.getState().isOnline;
        return device.subscribe(() => {
          const { isOnline } = device.getState();
          if (isOnline === wasOnline) return;
          wasOnline = isOnline;
          listener(isOnline);
        });
      },
    },
    device: {
      getLocale: () => device.getState().locale,
      getName: () => 'Pixel 8',
      getPlatform: () => 'android',
    },
    crashReporter: { recordError: error => device.record('crashReports', error) },
  };
}
