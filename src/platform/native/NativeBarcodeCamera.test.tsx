import { fireEvent, render, screen } from '@testing-library/react-native';
import { NativeBarcodeCamera } from './NativeBarcodeCamera';

jest.mock('react-native-camera-kit', () => {
  const { View } = jest.requireActual('react-native');
  return {
    Camera: (props: object) => <View testID="camera" {...props} />,
    CameraType: { Back: 'back' },
  };
});

function readCode(codeStringValue: string | null): unknown[] {
  const onScan = jest.fn();
  render(<NativeBarcodeCamera onScan={onScan} isTorchOn={false} />);
  fireEvent(screen.getByTestId('camera'), 'readCode', { nativeEvent: { codeStringValue } });
  return onScan.mock.calls.flat();
}

test('a barcode is reported with its leading zeros', () => {
  expect(readCode('0036000291452')).toEqual(['0036000291452']);
});

test.each(['https://example.com/win', 'WWW.EXAMPLE.COM', '', null])(
  'the reading %p is ignored',
  reading => {
    expect(readCode(reading)).toEqual([]);
  },
);

test('isTorchOn sets the torch mode', () => {
  render(<NativeBarcodeCamera onScan={jest.fn()} isTorchOn />);
  expect(screen.getByTestId('camera')).toHaveProp('torchMode', 'on');
});
