import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';
import { AndroidDatePicker } from './NativeDatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const openDialog = jest.mocked(DateTimePickerAndroid.open);

function createPicker(onSelect = jest.fn()) {
  return (
    <AndroidDatePicker value={new Date(2025, 2, 14)} onSelect={onSelect} onDismiss={jest.fn()} />
  );
}

beforeEach(() => jest.clearAllMocks());

test('a render with new callbacks does not reopen the dialog', () => {
  render(createPicker()).rerender(createPicker());
  expect(openDialog).toHaveBeenCalledTimes(1);
});

test('the confirmed date is selected', () => {
  const onSelect = jest.fn();
  render(createPicker(onSelect));
  const event = { nativeEvent: { timestamp: 0, utcOffset: 0 } };
  openDialog.mock.lastCall?.[0].onValueChange?.(event, new Date(2025, 1, 3));
  expect(onSelect.mock.calls).toEqual([[new Date(2025, 1, 3)]]);
});

test('unmounting closes the dialog', () => {
  render(createPicker()).unmount();
  expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
});
