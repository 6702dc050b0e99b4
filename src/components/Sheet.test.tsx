import { act, fireEvent, render, screen, within } from '@testing-library/react-native';
import type { ReactNode } from 'react';
import { Modal } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ToastProvider, useToast } from '../context/ToastContext';
import '../i18n';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { ToastHost } from './ToastHost';

const METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 0, right: 0, bottom: 0, left: 0 },
};

function Providers({ children }: { children: ReactNode }) {
  return (
    <SafeAreaProvider initialMetrics={METRICS}>
      <ToastProvider>
        {children}
        <ToastHost />
      </ToastProvider>
    </SafeAreaProvider>
  );
}

function ToastButton() {
  const { showToast } = useToast();
  return <Button label="Save" onPress={() => showToast({ message: 'Saved' })} />;
}

beforeEach(() => jest.useFakeTimers());

afterEach(() => {
  jest.runOnlyPendingTimers();
  jest.useRealTimers();
});

test('Android Back closes the sheet', () => {
  const onClose = jest.fn();
  render(<Sheet title="Sort" onClose={onClose} />, { wrapper: Providers });

  fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');

  expect(onClose).toHaveBeenCalledTimes(1);
});

test('on iOS a sheet waits until the one that it replaces has been dismissed', () => {
  render(<Sheet key="first" title="First" onClose={jest.fn()} />, { wrapper: Providers });

  screen.rerender(<Sheet key="second" title="Second" onClose={jest.fn()} />);
  expect(screen.queryByText('Second')).not.toBeOnTheScreen();

  act(() => jest.advanceTimersByTime(100));
  expect(screen.getByText('Second')).toBeOnTheScreen();
});

test('a toast is drawn inside the open sheet, and only there', () => {
  render(
    <Sheet title="Form" onClose={jest.fn()}>
      <ToastButton />
    </Sheet>,
    { wrapper: Providers },
  );

  fireEvent.press(screen.getByRole('button', { name: 'Save' }));

  expect(screen.getByText('Saved')).toBe(within(screen.UNSAFE_getByType(Modal)).getByText('Saved'));
});
