import { fireEvent, render, screen } from '@testing-library/react-native';
import '../../i18n';
import { NativeDatePicker } from './NativeDatePicker';

jest.mock('@react-native-community/datetimepicker', () => {
  const { View } = jest.requireActual('react-native');
  return { __esModule: true, default: (props: object) => <View testID="calendar" {...props} /> };
});

test('on iOS a date is selected only when the user confirms it', () => {
  const onSelect = jest.fn();
  render(
    <NativeDatePicker value={new Date(2025, 2, 14)} onSelect={onSelect} onDismiss={jest.fn()} />,
  );

  fireEvent(screen.getByTestId('calendar'), 'valueChange', {}, new Date(2025, 1, 14));
  fireEvent(screen.getByTestId('calendar'), 'valueChange', {}, new Date(2025, 1, 3));
  fireEvent.press(screen.getByRole('button', { name: 'Done' }));

  expect(onSelect.mock.calls).toEqual([[new Date(2025, 1, 3)]]);
});
