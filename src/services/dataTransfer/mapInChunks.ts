import { splitIntoChunks } from '../../domain/collections';

export const CHUNK_SIZE = 500;

/** Lets the interface draw and handle touches. Awaiting a resolved promise would not. */
export function yieldToEventLoop(): Promise<void> {
  return new Promise(resolve => setTimeout(resolve, 0));
}

/** `Array.prototype.map` that yields to the event loop before each chunk. */
export async function mapInChunks<Item, Result>(
  items: readonly Item[],
  transform: (item: Item, index: number) => Result,
): Promise<Result[]> {
  const results: Result[] = [];
  for (const chunk of splitIntoChunks(items, CHUNK_SIZE)) {
    await yieldToEventLoop();
    for (const item of chunk) results.push(transform(item, results.length));
  }
  return results;
}
