import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import type { AuthTokens, TokenStorage } from '../storageServices';

const service = 'app.tillbook.session';

/** Both tokens share one item, so a rotation cannot store one without the other. */
export const nativeTokenStorage: TokenStorage = {
  async getTokens() {
    const credentials = await getGenericPassword({ service });
    return credentials ? (JSON.parse(credentials.password) as AuthTokens) : null;
  },
  async setTokens(tokens) {
    const result = await setGenericPassword('tokens', JSON.stringify(tokens), {
      service,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
    if (!result) throw new Error(`keychain refused the write, service=${service}`);
  },
  async clearTokens() {
    await resetGenericPassword({ service });
  },
};
