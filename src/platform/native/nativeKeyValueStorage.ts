import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { KeyValueStorage } from '../storageServices';
import { createSerialQueue } from './timing';

/** Android cannot read back a row above about 2 MB, and a UTF-16 unit takes up to three bytes. */
const CHUNK_LENGTH = 500_000;

const storage = createAsyncStorage('tillbook');
const enqueue = createSerialQueue();

function splitValue(value: string): string[] {
  const chunks: string[] = [];
  for (let start = 0; start < value.length;) {
    // Half of a surrogate pair does not survive the conversion to UTF-8.
    const wouldSplitPair = (value.codePointAt(start + CHUNK_LENGTH - 1) ?? 0) > 0xffff;
    const end = start + CHUNK_LENGTH + (wouldSplitPair ? 1 : 0);
    chunks.push(value.slice(start, end));
    start = end;
  }
  return chunks;
}

function getChunkKey(key: string, index: number): string {
  return `${key}#${index}`;
}

async function findChunkKeys(key: string): Promise<string[] | null> {
  const chunkCount = await storage.getItem(key);
  if (chunkCount === null) return null;
  return Array.from({ length: Number(chunkCount) }, (_, index) => getChunkKey(key, index));
}

async function getItem(key: string): Promise<string | null> {
  const chunkKeys = await findChunkKeys(key);
  if (chunkKeys === null) return null;
  const chunks = await Promise.all(chunkKeys.map(chunkKey => storage.getItem(chunkKey)));
  if (chunks.includes(null)) throw new Error(`a chunk is missing, key=${key}`);
  return chunks.join('');
}

async function setItem(key: string, value: string): Promise<void> {
  const chunks = splitValue(value);
  const staleKeys = (await findChunkKeys(key))?.slice(chunks.length) ?? [];
  const entries = chunks.map((chunk, index) => [getChunkKey(key, index), chunk]);
  // One transaction, so a value is never half replaced.
  await storage.setMany({ ...Object.fromEntries(entries), [key]: String(chunks.length) });
  if (staleKeys.length > 0) await storage.removeMany(staleKeys);
}

async function removeItem(key: string): Promise<void> {
  await storage.removeMany([key, ...((await findChunkKeys(key)) ?? [])]);
}

/** Stores a value of any size: `key` holds the number of chunks, and `key#0` the first. */
export const nativeKeyValueStorage: KeyValueStorage = {
  getItem: key => enqueue(() => getItem(key)),
  setItem: (key, value) => enqueue(() => setItem(key, value)),
  removeItem: key => enqueue(() => removeItem(key)),
};
