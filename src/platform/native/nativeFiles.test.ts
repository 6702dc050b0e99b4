import { directories, files } from '../../../dev/testing/mockReactNativeFs';
import { convertUriToPath, nativeFiles } from './nativeFiles';

jest.mock('@dr.pogodin/react-native-fs', () =>
  jest.requireActual('../../../dev/testing/mockReactNativeFs'),
);

const path = nativeFiles.getImagePath('shop-1', 'a.jpg');

beforeEach(() => {
  files.clear();
  directories.clear();
});

test('writeBytes creates the directory and keeps bytes above 127', async () => {
  await nativeFiles.writeBytes(path, Uint8Array.of(0, 128, 255));
  expect(await nativeFiles.readBytes(path)).toEqual(Uint8Array.of(0, 128, 255));
});

test('appendText appends UTF-8', async () => {
  await nativeFiles.appendText(path, 'a');
  await nativeFiles.appendText(path, 'é');
  expect(await nativeFiles.readBytes(path)).toEqual(Uint8Array.of(0x61, 0xc3, 0xa9));
});

test.each([
  [{ offset: 1, length: 10 }, [2, 3]],
  [{ offset: 3, length: 10 }, []],
  [{ offset: 0, length: 0 }, []],
])('readBytes with range %j resolves %j', async (range, expected) => {
  await nativeFiles.writeBytes(path, Uint8Array.of(1, 2, 3));
  expect([...(await nativeFiles.readBytes(path, range))]).toEqual(expected);
});

test('copy replaces an existing file', async () => {
  const sourcePath = nativeFiles.getCachePath('new.jpg');
  await nativeFiles.writeBytes(sourcePath, Uint8Array.of(2));
  await nativeFiles.writeBytes(path, Uint8Array.of(1));
  await nativeFiles.copy(sourcePath, path);
  expect(await nativeFiles.readBytes(path)).toEqual(Uint8Array.of(2));
});

test('remove accepts a missing file', async () => {
  await expect(nativeFiles.remove(path)).resolves.toBeUndefined();
});

test('listFileNames resolves nothing for a missing directory', async () => {
  expect(await nativeFiles.listFileNames('/missing')).toEqual([]);
});

test('getUri encodes characters that would end the path', () => {
  expect(nativeFiles.getUri('/cache/Shop #1.pdf')).toBe('file:///cache/Shop%20%231.pdf');
});

test('convertUriToPath decodes a file URI', () => {
  expect(convertUriToPath('file:///cache/Shop%20%231.pdf')).toBe('/cache/Shop #1.pdf');
});

test("clearCache removes shared and picked files, and leaves the system's directories", async () => {
  await nativeFiles.writeText(nativeFiles.getCachePath('statement.pdf'), 'statement');
  directories.add('/app/cache/3F2504E0-4F89-41D3-9A0C-0305E82C3301');
  directories.add('/app/cache/Snapshots');

  await nativeFiles.clearCache();

  expect([...files.keys(), ...directories]).toEqual(['/app/cache', '/app/cache/Snapshots']);
});
