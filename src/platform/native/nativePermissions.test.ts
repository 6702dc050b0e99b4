import { Platform } from 'react-native';
import { request } from 'react-native-permissions';
import { nativePermissions } from './nativePermissions';

jest.mock('react-native-permissions', () => jest.requireActual('react-native-permissions/mock'));

function mockAndroid(apiLevel: number) {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
}

beforeEach(() => jest.mocked(request).mockClear());

test.each([
  [31, ['android.permission.BLUETOOTH_CONNECT', 'android.permission.BLUETOOTH_SCAN']],
  [30, ['android.permission.ACCESS_FINE_LOCATION']],
])('Bluetooth on API level %i requests %j', async (apiLevel, expected) => {
  mockAndroid(apiLevel);
  expect(await nativePermissions.request('bluetooth')).toBe('granted');
  expect(jest.mocked(request).mock.calls.flat()).toEqual(expected);
});

test('a refusal ends the request', async () => {
  mockAndroid(31);
  jest.mocked(request).mockResolvedValueOnce('blocked');
  expect(await nativePermissions.request('bluetooth')).toBe('blocked');
  expect(request).toHaveBeenCalledTimes(1);
});
