import { Linking } from 'react-native';
import { usePlatform } from '../../context/PlatformContext';
import { DomainError } from '../../domain/errors';
import { useShowError } from '../../hooks/useShowError';

const URLS_BY_PLATFORM = {
  ios: {
    subscriptions: 'https://apps.apple.com/account/subscriptions',
    termsOfUse: 'https://www.apple.com/legal/internet-services/itunes/dev/stdeula/',
  },
  android: {
    subscriptions: 'https://play.google.com/store/account/subscriptions',
    termsOfUse: 'https://play.google.com/about/play-terms/',
  },
};

/** Returns the function that opens a page of this device's app store. */
export function useAppStoreLinks(): (page: 'subscriptions' | 'termsOfUse') => void {
  const urls = URLS_BY_PLATFORM[usePlatform().device.getPlatform()];
  const showError = useShowError();
  return page => {
    Linking.openURL(urls[page]).catch(() => showError(new DomainError('account.linkUnavailable')));
  };
}
