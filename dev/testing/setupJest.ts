import '@shopify/flash-list/jestSetup';
import { configure } from '@testing-library/react-native';
import 'react-native-gesture-handler/jestSetup';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// The first render of a screen also loads its modules, which is slow on a busy machine.
configure({ asyncUtilTimeout: 10_000 });

// The database and sync update the app on their own schedule, outside any `act` scope. React
// schedules those updates as it does on a phone, and tests wait for them with `findBy`.
beforeAll(() => {
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
});
