import { once } from 'es-toolkit';
import type { PersistenceCore } from '../persistence/createPersistence';
import { PagedCollection } from '../persistence/PagedCollection';
import { itemEntrySchema, type ItemEntry } from './entries';
import type { YieldIfDue } from './timeSlicer';

const ITEMS_PREFIX = 'items/';

const getKeyPrefix = (listId: string): string => `${ITEMS_PREFIX}${listId}/`;

/** One collection of items for each list, read from storage on demand. */
export interface ItemCollections {
  /** Returns the ids of the lists that may have items, whether or not the list itself is known. */
  getListIds(): string[];
  /** Throws if the list has stored items that are not loaded. */
  getCollection(listId: string): PagedCollection<ItemEntry>;
  isLoaded(listId: string): boolean;
  loadCollection(listId: string, yieldIfDue?: YieldIfDue): Promise<void>;
}

export const createItemCollections = (
  persistence: PersistenceCore,
  onLoaded: (listId: string) => void,
): ItemCollections => {
  const collections = new Map<string, PagedCollection<ItemEntry>>();

  const findStoredListIds = once(
    () =>
      new Set(
        persistence
          .getStoredPrefixes()
          .filter(prefix => prefix.startsWith(ITEMS_PREFIX))
          .map(prefix => prefix.slice(ITEMS_PREFIX.length, -1)),
      ),
  );

  const getStoredListIds = () => {
    persistence.assertReady();
    return findStoredListIds();
  };

  const isLoaded = (listId: string) => collections.has(listId) || !getStoredListIds().has(listId);

  const createCollection = (listId: string) =>
    new PagedCollection(getKeyPrefix(listId), itemEntrySchema, persistence);

  return {
    isLoaded,
    getListIds: () => Array.from(new Set([...getStoredListIds(), ...collections.keys()])),
    getCollection: listId => {
      if (!isLoaded(listId)) {
        throw new Error(`The items of list ${listId} are not loaded; await loadItems first.`);
      }
      const collection = collections.get(listId) ?? createCollection(listId);
      collections.set(listId, collection);
      return collection;
    },
    // Concurrent loads of one list race, and the first to finish is kept. A list that the user
    // opens therefore never waits for a time-sliced preload.
    loadCollection: async (listId, yieldIfDue) => {
      if (isLoaded(listId)) {
        return;
      }
      const collection = createCollection(listId);
      for (const [key, json] of await persistence.readStoredValues(getKeyPrefix(listId))) {
        await yieldIfDue?.();
        collection.loadPage(key, json);
      }
      if (!isLoaded(listId)) {
        collections.set(listId, collection);
        onLoaded(listId);
      }
    },
  };
};
