import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { onlineManager, QueryClientProvider } from '@tanstack/react-query';
import { act, render, screen, userEvent } from '@testing-library/react-native';
import { Button, Text } from 'react-native';
import { createTestLedger } from '../../dev/testing/createTestLedger';
import { createQueryClient } from './createQueryClient';
import { LedgerContext } from './useLedger';
import { useInvalidateLedger, useLedgerQuery } from './useLedgerQuery';

const Stack = createNativeStackNavigator();

/** Each screen shows how many times its own query has run. */
async function renderTwoScreens() {
  const readCounts: Record<string, number> = { Covered: 0, Visible: 0 };
  const navigationRef = createNavigationContainerRef();

  function CountScreen({ route: { name } }) {
    const invalidateLedger = useInvalidateLedger();
    const { data } = useLedgerQuery([name], async () => (readCounts[name] += 1));
    return (
      <>
        <Text>{`${name} ${data}`}</Text>
        <Button title="Write" onPress={invalidateLedger} />
      </>
    );
  }

  render(
    <QueryClientProvider client={createQueryClient({ recordError: jest.fn() })}>
      <LedgerContext value={await createTestLedger()}>
        <NavigationContainer ref={navigationRef}>
          <Stack.Navigator screenOptions={{ headerShown: false }}>
            <Stack.Screen name="Covered" component={CountScreen} />
            <Stack.Screen name="Visible" component={CountScreen} />
          </Stack.Navigator>
        </NavigationContainer>
      </LedgerContext>
    </QueryClientProvider>,
  );
  await screen.findByText('Covered 1');
  act(() => navigationRef.navigate('Visible'));
  await screen.findByText('Visible 1');
  return { readCounts, navigationRef };
}

afterEach(() => onlineManager.setOnline(true));

test('a write refetches the visible screen only', async () => {
  const { readCounts } = await renderTwoScreens();

  await userEvent.press(screen.getByRole('button', { name: 'Write' }));

  await screen.findByText('Visible 2');
  expect(readCounts).toEqual({ Covered: 1, Visible: 2 });
});

test('a covered screen refetches when it is visible again after a write', async () => {
  const { navigationRef } = await renderTwoScreens();
  await userEvent.press(screen.getByRole('button', { name: 'Write' }));

  act(() => navigationRef.goBack());

  expect(await screen.findByText('Covered 2')).toBeOnTheScreen();
});

test('ledger queries run while the device is offline', async () => {
  onlineManager.setOnline(false);

  const { readCounts } = await renderTwoScreens();

  expect(readCounts).toEqual({ Covered: 1, Visible: 1 });
});
