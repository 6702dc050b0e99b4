import { recordError } from '@react-native-firebase/crashlytics';
import { TurboModuleRegistry } from 'react-native';
import { createCrashReporter } from './createCrashReporter';

jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: () => ({ isCrashlyticsCollectionEnabled: true }),
  recordError: jest.fn(),
}));

function createPersonalError(): Error {
  const error = new TypeError('No customer Ana\n    at +34600111222:1:1');
  error.stack = `TypeError: ${error.message}\n    at postDocument (address at index.bundle:1:42)`;
  return error;
}

const REDACTED_ERROR = {
  message: 'TypeError',
  stack: 'TypeError\n    at postDocument (address at index.bundle:1:42)',
};

const crashlyticsHandler = jest.fn();
const setGlobalHandler = jest.fn();

beforeEach(() => {
  jest.clearAllMocks();
  jest.spyOn(TurboModuleRegistry, 'get').mockReturnValue({});
  Object.assign(ErrorUtils, { getGlobalHandler: () => crashlyticsHandler, setGlobalHandler });
});

test('recordError sends the type and frames without the message', () => {
  createCrashReporter().recordError(createPersonalError());
  expect(jest.mocked(recordError).mock.calls[0]?.[1]).toMatchObject(REDACTED_ERROR);
});

test('an uncaught error reaches Crashlytics without its message', () => {
  createCrashReporter();
  setGlobalHandler.mock.calls[0][0](createPersonalError(), true);
  expect(crashlyticsHandler.mock.calls[0][0]).toMatchObject(REDACTED_ERROR);
});

test('a build without Firebase only logs', () => {
  jest.spyOn(TurboModuleRegistry, 'get').mockReturnValue(null);
  const logError = jest.spyOn(console, 'error').mockImplementation();
  createCrashReporter().recordError(createPersonalError());
  expect(logError).toHaveBeenCalledTimes(1);
  expect(recordError).not.toHaveBeenCalled();
});
