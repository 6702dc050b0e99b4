import { createId } from '../../domain/ids';
import type { Category } from '../../domain/masterRecords';
import { normalizeText } from '../../domain/text';

/** Resolves the names of categories or price levels to ids, and collects the missing records. */
export interface NameRegistry {
  createdRecords: Category[];
  getName(id: string | null): string;
  /** Prefers `currentId`, since two offline devices can each create the same name. */
  resolveId(name: string, currentId?: string | null): string;
}

export function createNameRegistry(records: readonly { id: string; name: string }[]): NameRegistry {
  const namesById = new Map(records.map(({ id, name }) => [id, name]));
  const idsByKey = new Map(records.map(({ id, name }) => [normalizeText(name), id]));
  const createdRecords: Category[] = [];
  return {
    createdRecords,
    getName: id => namesById.get(id ?? '') ?? '',
    resolveId(name, currentId) {
      if (currentId && namesById.get(currentId) === name) return currentId;
      const key = normalizeText(name);
      const knownId = idsByKey.get(key);
      if (knownId) return knownId;
      const id = createId();
      idsByKey.set(key, id);
      createdRecords.push({ id, name, isDeleted: false });
      return id;
    },
  };
}
