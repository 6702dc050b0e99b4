import { keepLocalCopy, pick } from '@react-native-documents/picker';
import ImageCropPicker from 'react-native-image-crop-picker';
import { launchImageLibrary } from 'react-native-image-picker';
import { nativeFiles } from './nativeFiles';
import { nativeDocumentPicker, nativeImagePicker } from './nativePickers';

jest.mock('@dr.pogodin/react-native-fs', () =>
  jest.requireActual('../../../dev/testing/mockReactNativeFs'),
);
jest.mock('./timing');
jest.mock('react-native-image-picker', () => ({ launchImageLibrary: jest.fn() }));
jest.mock('react-native-image-crop-picker', () => ({ openCropper: jest.fn() }));
jest.mock('@react-native-documents/picker', () => ({
  pick: jest.fn(),
  keepLocalCopy: jest.fn(),
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: (error: object) => 'code' in error,
}));

const createCodedError = (code: string) => Object.assign(new Error(code), { code });

async function selectDocument(reportedSize: number | null) {
  await nativeFiles.writeText('/app/cache/a b/picked', 'name,price');
  (pick as jest.Mock).mockResolvedValue([
    { uri: 'content://1', name: 'items.csv', size: reportedSize },
  ]);
  (keepLocalCopy as jest.Mock).mockResolvedValue([
    { status: 'success', localUri: 'file:///app/cache/a%20b/picked' },
  ]);
}

beforeEach(() => {
  jest.resetAllMocks();
  jest.mocked(launchImageLibrary).mockResolvedValue({ assets: [{ uri: 'file:///tmp/photo.jpg' }] });
});

test('pickFile resolves a local copy', async () => {
  await selectDocument(10);
  expect(await nativeDocumentPicker.pickFile()).toEqual({
    path: '/app/cache/a b/picked',
    name: 'items.csv',
    size: 10,
  });
});

test('pickFile refuses a large file before copying it', async () => {
  await selectDocument(10);
  await expect(nativeDocumentPicker.pickFile({ maximumSize: 9 })).rejects.toThrow('fileTooLarge');
  expect(keepLocalCopy).not.toHaveBeenCalled();
});

test('pickFile refuses a large file whose size was not reported', async () => {
  await selectDocument(null);
  await expect(nativeDocumentPicker.pickFile({ maximumSize: 9 })).rejects.toThrow('fileTooLarge');
});

test('pickFile resolves null on cancel', async () => {
  jest.mocked(pick).mockRejectedValue(createCodedError('OPERATION_CANCELED'));
  expect(await nativeDocumentPicker.pickFile()).toBeNull();
});

test('pickSquareImage resolves the cropped file', async () => {
  (ImageCropPicker.openCropper as jest.Mock).mockResolvedValue({ path: 'file:///tmp/crop.jpg' });
  expect(await nativeImagePicker.pickSquareImage('library')).toBe('/tmp/crop.jpg');
});

test('pickSquareImage resolves null when the picker is cancelled', async () => {
  jest.mocked(launchImageLibrary).mockResolvedValue({ didCancel: true });
  expect(await nativeImagePicker.pickSquareImage('library')).toBeNull();
});

test('pickSquareImage resolves null when the cropper is cancelled', async () => {
  jest
    .mocked(ImageCropPicker.openCropper)
    .mockRejectedValue(createCodedError('E_PICKER_CANCELLED'));
  expect(await nativeImagePicker.pickSquareImage('library')).toBeNull();
});

test('pickSquareImage rejects when the picker resolves an error code', async () => {
  jest.mocked(launchImageLibrary).mockResolvedValue({ errorCode: 'permission' });
  await expect(nativeImagePicker.pickSquareImage('library')).rejects.toThrow(
    'errorCode=permission',
  );
});
