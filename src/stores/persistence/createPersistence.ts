import { groupBy } from 'es-toolkit';
import { createStore } from 'zustand/vanilla';
import type { Services } from '../../services';
import type { Persistence, StorageStatus } from '../types';
import { createDocument } from './documentStore';
import { readValues, type StoredValues } from './readValues';
import type { StorageContext } from './storageContext';
import { createWriteQueue, type WriteQueue } from './writeQueue';

/** Every storage key is a prefix that ends in a slash, followed by a unique id. */
const getKeyPrefix = (key: string): string => key.slice(0, key.lastIndexOf('/') + 1);

export interface PersistenceCore
  extends Persistence, StorageContext, Pick<WriteQueue, 'setForeground'> {
  /** Makes `loadData` pass the values under `keyPrefix` to `loadValues`. */
  registerLoader(keyPrefix: string, loadValues: (values: StoredValues) => void): void;
  loadData(): Promise<void>;
  /** Throws unless loading has ended successfully. */
  assertReady(): void;
  /** Returns the key prefixes that existed when `loadData` ran. */
  getStoredPrefixes(): string[];
  /** Returns the keys read so far whose value is wholly or partly unreadable. */
  getUnreadableKeys(): string[];
  /** Reads the keys that existed under `keyPrefix` when `loadData` ran. */
  readStoredValues(keyPrefix: string): Promise<StoredValues>;
}

export const createPersistence = ({
  storage,
  clock,
  idGenerator,
}: Pick<Services, 'storage' | 'clock' | 'idGenerator'>): PersistenceCore => {
  const { setState, ...status } = createStore<StorageStatus>(() => ({
    loadPhase: 'loading',
    hasWriteError: false,
    unreadableData: null,
  }));
  const writeQueue = createWriteQueue(storage, clock, didSucceed => {
    const hasWriteError = !didSucceed;
    if (hasWriteError !== status.getState().hasWriteError) {
      setState({ hasWriteError });
    }
  });
  const unreadableKeys = new Set<string>();
  const context: StorageContext = {
    scheduleWrite: writeQueue.scheduleWrite,
    createKey: keyPrefix => keyPrefix + idGenerator.createId(),
    reportUnreadable: (key, reason) => {
      unreadableKeys.add(key);
      // "newerVersion" takes precedence, because the user can resolve it by updating the app.
      const { unreadableData } = status.getState();
      if (unreadableData !== reason && unreadableData !== 'newerVersion') {
        setState({ unreadableData: reason });
      }
    },
  };
  const loaders = new Map<string, (values: StoredValues) => void>();
  let keysByPrefix: Record<string, string[]> = {};
  let currentLoad: Promise<void> | null = null;

  const readStoredValues = (keyPrefix: string) =>
    readValues(storage, keysByPrefix[keyPrefix] ?? []);

  const registerLoader: PersistenceCore['registerLoader'] = (keyPrefix, loadValues) => {
    if (currentLoad || loaders.has(keyPrefix)) {
      throw new Error(`"${keyPrefix}" must be registered once, before loadData is called.`);
    }
    loaders.set(keyPrefix, loadValues);
  };

  const readRegisteredValues = async () => {
    keysByPrefix = groupBy(await storage.getAllKeys(), getKeyPrefix);
    return Promise.all(
      Array.from(loaders, async ([keyPrefix, loadValues]) => ({
        loadValues,
        values: await readStoredValues(keyPrefix),
      })),
    );
  };

  const runLoad = async () => {
    setState({ loadPhase: 'loading' });
    // No loader runs until every read has succeeded, so a failed load changes nothing.
    const results = await readRegisteredValues().catch(() => null);
    if (results) {
      results.forEach(({ loadValues, values }) => loadValues(values));
      setState({ loadPhase: 'ready' });
    } else {
      currentLoad = null;
      setState({ loadPhase: 'failed' });
    }
  };

  return {
    ...status,
    ...writeQueue,
    ...context,
    registerLoader,
    readStoredValues,
    assertReady: () => {
      const { loadPhase } = status.getState();
      if (loadPhase !== 'ready') {
        throw new Error(`The library is not available while loadPhase is "${loadPhase}".`);
      }
    },
    getStoredPrefixes: () => Object.keys(keysByPrefix),
    getUnreadableKeys: () => Array.from(unreadableKeys),
    loadData: () => (currentLoad ??= runLoad()),
    createDocumentStore: (key, schema, defaults) => {
      const keyPrefix = `documents/${key}/`;
      const { store, loadCopies } = createDocument(keyPrefix, schema, defaults, context);
      registerLoader(keyPrefix, loadCopies);
      return store;
    },
  };
};
