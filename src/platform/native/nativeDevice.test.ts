import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { nativeNetwork } from './nativeDevice';

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-localize', () => ({}));

test('the listener hears changes of connection and ignores reachability', () => {
  const listener = jest.fn();
  nativeNetwork.subscribe(listener);
  const emitState = jest.mocked(NetInfo.addEventListener).mock.calls[0]?.[0];
  for (const isConnected of [null, true, false, false, true]) {
    emitState?.({ isConnected, isInternetReachable: false } as NetInfoState);
  }
  expect(listener.mock.calls.flat()).toEqual([true, false, true]);
});
