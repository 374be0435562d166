import { delay } from 'es-toolkit';
import { createDeviceStorage, type KeyValueStorage } from '../../src/services/storage';

/** The real storage library on IndexedDB, with a disk that can be declared full. */
export const createPreviewStorage = (databaseName: string) => {
  const database = createDeviceStorage(databaseName);
  let isDiskFull = false;
  let pendingWriteCount = 0;

  const storage: KeyValueStorage = {
    getAllKeys: () => database.getAllKeys(),
    getMany: keys => database.getMany(keys),
    removeMany: keys => database.removeMany(keys),
    setMany: async entries => {
      if (isDiskFull) {
        throw new Error('Database or disk is full.');
      }
      pendingWriteCount += 1;
      await database.setMany(entries).finally(() => {
        pendingWriteCount -= 1;
      });
    },
  };

  const commands = {
    setDiskFull: async (isFull: boolean) => {
      isDiskFull = isFull;
    },
    waitForWrites: async () => {
      do {
        await delay(0);
      } while (pendingWriteCount > 0);
    },
  };

  return { storage, commands };
};
