import { createAsyncStorage } from '@react-native-async-storage/async-storage';

export interface KeyValueStorage {
  getAllKeys(): Promise<string[]>;
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  /** Writes all entries in one transaction. */
  setMany(entries: Record<string, string>): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
}

/** Opens a named AsyncStorage database. The library's default export is not transactional. */
export const createDeviceStorage = (databaseName: string): KeyValueStorage =>
  createAsyncStorage(databaseName);
