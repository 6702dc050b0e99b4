import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { Platform } from 'react-native';
import {
  getCountry,
  getCurrencies,
  getLocales,
  getNumberFormatSettings,
} from 'react-native-localize';
import type { DeviceService, NetworkService } from '../deviceServices';

// The reachability probe calls Google, which is blocked in some countries, so it is not used.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** An unknown state counts as online: the request itself decides. */
function isConnected(state: NetInfoState): boolean {
  return state.isConnected !== false;
}

export const nativeNetwork: NetworkService = {
  isOnline: async () => isConnected(await NetInfo.fetch()),
  subscribe(listener) {
    let wasOnline: boolean | undefined;
    // NetInfo also reports changes of signal strength and address.
    return NetInfo.addEventListener(state => {
      if (isConnected(state) === wasOnline) return;
      wasOnline = isConnected(state);
      listener(wasOnline);
    });
  },
};

export const nativeDevice: DeviceService = {
  getLocale: () => ({
    languageTag: getLocales()[0]?.languageTag ?? 'en-US',
    regionCode: getCountry(),
    currencyCode: getCurrencies()[0] ?? 'USD',
    decimalSeparator: getNumberFormatSettings().decimalSeparator,
  }),
  getName() {
    if (Platform.OS === 'android') return Platform.constants.Model;
    return Platform.OS === 'ios' && Platform.isPad ? 'iPad' : 'iPhone';
  },
  getPlatform: () => (Platform.OS === 'ios' ? 'ios' : 'android'),
};
