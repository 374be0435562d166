import type { KeyValueStorage } from '../../src/services/storage';

type StorageMethod = keyof KeyValueStorage;

interface StorageFaults {
  /** Runs before each call. Throw to fail the call; return a promise to delay it. */
  beforeCall?(method: StorageMethod): void | Promise<void>;
  /** Replaces each value that `getMany` returns, to simulate an incomplete or truncated read. */
  transformRead?(key: string, value: string): string | null;
  /** Makes `setMany` reject. */
  isDiskFull?: boolean;
}

export interface MemoryStorage extends KeyValueStorage {
  readonly values: Map<string, string>;
  /** The keys and UTF-8 size of each successful `setMany`, oldest first. */
  readonly writeLog: { keys: string[]; byteCount: number }[];
  /** The active faults. Assign `{}` to clear them. */
  faults: StorageFaults;
}

const encoder = new TextEncoder();

/** An in-memory `KeyValueStorage`. Like the real one, it applies a `setMany` fully or not at all. */
export const createMemoryStorage = (
  initialValues: Iterable<readonly [string, string]> = [],
): MemoryStorage => {
  const values = new Map(initialValues);

  const readValue = (key: string) => {
    const value = values.get(key) ?? null;
    const { transformRead } = storage.faults;
    return value !== null && transformRead ? transformRead(key, value) : value;
  };

  const storage: MemoryStorage = {
    values,
    writeLog: [],
    faults: {},
    getAllKeys: async () => {
      await storage.faults.beforeCall?.('getAllKeys');
      return [...values.keys()];
    },
    getMany: async keys => {
      await storage.faults.beforeCall?.('getMany');
      return Object.fromEntries(keys.map(key => [key, readValue(key)]));
    },
    setMany: async entries => {
      await storage.faults.beforeCall?.('setMany');
      if (storage.faults.isDiskFull) {
        throw new Error('database or disk is full');
      }
      let byteCount = 0;
      for (const [key, value] of Object.entries(entries)) {
        values.set(key, value);
        byteCount += encoder.encode(key + value).length;
      }
      storage.writeLog.push({ keys: Object.keys(entries), byteCount });
    },
    removeMany: async keys => {
      await storage.faults.beforeCall?.('removeMany');
      keys.forEach(key => values.delete(key));
    },
  };
  return storage;
};
