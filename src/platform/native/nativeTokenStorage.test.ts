import { setGenericPassword } from 'react-native-keychain';
import { nativeTokenStorage } from './nativeTokenStorage';

jest.mock('react-native-keychain', () => {
  let item: { password: string } | false = false;
  return {
    ACCESSIBLE: {},
    getGenericPassword: async () => item,
    setGenericPassword: jest.fn(async (_username, password) => (item = { password })),
    resetGenericPassword: async () => (item = false),
  };
});

const tokens = { accessToken: 'access', refreshToken: 'refresh' };

test('getTokens resolves what was stored', async () => {
  await nativeTokenStorage.setTokens(tokens);
  expect(await nativeTokenStorage.getTokens()).toEqual(tokens);
});

test('getTokens resolves null after clearTokens', async () => {
  await nativeTokenStorage.setTokens(tokens);
  await nativeTokenStorage.clearTokens();
  expect(await nativeTokenStorage.getTokens()).toBeNull();
});

test('setTokens rejects when the keychain resolves false', async () => {
  jest.mocked(setGenericPassword).mockResolvedValueOnce(false);
  await expect(nativeTokenStorage.setTokens(tokens)).rejects.toThrow('refused');
});
