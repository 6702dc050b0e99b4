import { Buffer } from 'buffer';
import { nativeKeyValueStorage } from './nativeKeyValueStorage';

const mockRows = new Map<string, Buffer>();

jest.mock('@react-native-async-storage/async-storage', () => ({
  createAsyncStorage: () => ({
    async getItem(key: string) {
      const row = mockRows.get(key);
      if (row && row.length > 2 * 2 ** 20) throw new Error('Row too big to fit into CursorWindow');
      return row?.toString() ?? null;
    },
    async setMany(entries: Record<string, string>) {
      Object.entries(entries).forEach(([key, value]) => mockRows.set(key, mockEncode(value)));
    },
    removeMany: async (keys: string[]) => keys.forEach(key => mockRows.delete(key)),
  }),
}));

const mockEncode = (text: string) => Buffer.from(text);
const LARGE_VALUE = `x${'🍞'.repeat(600_000)}`;

beforeEach(() => mockRows.clear());

test('a value above 2 MB reads back with its surrogate pairs whole', async () => {
  await nativeKeyValueStorage.setItem('drafts', LARGE_VALUE);
  expect((await nativeKeyValueStorage.getItem('drafts')) === LARGE_VALUE).toBe(true);
});

test('a shorter value replaces a longer one and frees its chunks', async () => {
  void nativeKeyValueStorage.setItem('drafts', LARGE_VALUE);
  await nativeKeyValueStorage.setItem('drafts', '{}');
  expect(await nativeKeyValueStorage.getItem('drafts')).toBe('{}');
  expect(mockRows.size).toBe(2);
});

test('removeItem leaves nothing', async () => {
  await nativeKeyValueStorage.setItem('drafts', LARGE_VALUE);
  await nativeKeyValueStorage.removeItem('drafts');
  expect(await nativeKeyValueStorage.getItem('drafts')).toBeNull();
  expect(mockRows.size).toBe(0);
});
