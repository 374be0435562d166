import { chunk } from 'es-toolkit';
import type { KeyValueStorage } from '../../services/storage';

const MAX_KEYS_PER_READ = 100;

export type StoredValues = ReadonlyMap<string, string>;

/** Reads `keys`, which must exist. Rejects on an incomplete result, which is not "no data". */
export const readValues = async (
  storage: KeyValueStorage,
  keys: readonly string[],
): Promise<StoredValues> => {
  const values = new Map<string, string>();
  for (const keyBatch of chunk(keys, MAX_KEYS_PER_READ)) {
    const result = await storage.getMany(keyBatch);
    for (const key of keyBatch) {
      const value = result[key];
      if (typeof value !== 'string') {
        throw new Error(`Storage returned no value for the existing key "${key}".`);
      }
      values.set(key, value);
    }
  }
  return values;
};
