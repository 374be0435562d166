import { isEqual } from 'es-toolkit';
import { createStore } from 'zustand/vanilla';
import { countProgress, NO_PROGRESS } from '../../domain/items';
import { isLive, isMarker } from '../../domain/records';
import type { Clock } from '../../services/clock';
import type { Category, Checklist, Item, Stamped, TaggedRecord } from '../../types/records';
import type { PersistenceCore } from '../persistence/createPersistence';
import { PagedCollection } from '../persistence/PagedCollection';
import type { LibraryState, ReadonlyStore } from '../types';
import {
  categoryEntrySchema,
  listEntrySchema,
  type CategoryEntry,
  type Entry,
  type ListEntry,
} from './entries';
import { createItemCollections, type ItemCollections } from './itemCollections';
import { getUnpurgedRecord, updateItemMap, updateMap } from './recordMaps';
import type { YieldIfDue } from './timeSlicer';

interface ChangeOptions extends Pick<Entry<unknown>, 'sentEpoch' | 'revertedTo'> {
  /** Removes the entry without leaving a marker. */
  isRemoval?: boolean;
}

/** A version to store. It is unsent unless `sentEpoch` is given. */
export type Change = TaggedRecord & ChangeOptions;

type EntryReader<Value extends Entry<Stamped>> = Pick<
  PagedCollection<Value>,
  'getEntry' | 'getEntries'
>;

/** The stored entries, and the state that the UI reads, which is derived from them. */
export interface Database {
  state: ReadonlyStore<LibraryState>;
  categories: EntryReader<CategoryEntry>;
  lists: EntryReader<ListEntry>;
  items: Pick<ItemCollections, 'getListIds' | 'getCollection'>;
  /** Returns the stored entry that has the kind and id of `tagged`. */
  findEntry(tagged: TaggedRecord): (TaggedRecord & Entry<Stamped>) | undefined;
  loadItems(listId: string, yieldIfDue?: YieldIfDue): Promise<void>;
  /** The only way to change records: one state update, and one atomic write. */
  applyChanges(changes: readonly Change[]): void;
  /** Reports each `applyChanges` that stores an unsent version. Returns an unsubscribe function. */
  subscribeToUnsentChanges(listener: () => void): () => void;
}

const getIds = (collection: EntryReader<Entry<Stamped>>): string[] =>
  collection.getEntries().map(entry => entry.record.id);

const storeChange = <Value extends Stamped>(
  collection: PagedCollection<Entry<Value>>,
  { record, sentEpoch, revertedTo, isRemoval }: { record: Value } & ChangeOptions,
  now: number,
) => {
  if (isRemoval) {
    collection.removeEntry(record.id);
    return;
  }
  const previous = collection.getEntry(record.id);
  const hasSameStamp = previous?.record.updatedAt === record.updatedAt;
  const recordRetentionStart = isLive(record) ? undefined : now;
  collection.setEntry({
    record,
    sentEpoch,
    retentionStart: isMarker(record) ? previous?.retentionStart : recordRetentionStart,
    revertedTo: hasSameStamp ? previous.revertedTo : revertedTo,
    progress: previous?.progress,
  });
};

export const createDatabase = (persistence: PersistenceCore, clock: Clock): Database => {
  const { setState, ...state } = createStore<LibraryState>(() => ({
    categories: new Map(),
    lists: new Map(),
    progressByListId: new Map(),
    itemsByListId: new Map(),
  }));
  const categories = new PagedCollection('categories/', categoryEntrySchema, persistence);
  const lists = new PagedCollection('lists/', listEntrySchema, persistence);
  const items = createItemCollections(persistence, listId => publishLoadedItems(listId));
  const unsentChangeCounter = createStore(() => 0);

  const getProgress = (listId: string) => {
    const entry = lists.getEntry(listId);
    return getUnpurgedRecord(entry) && (entry?.progress ?? NO_PROGRESS);
  };

  const buildItemMap = (listId: string, changedItemIds: string[]) => {
    const collection = items.getCollection(listId);
    return updateItemMap(
      state.getState().itemsByListId.get(listId) ?? new Map(),
      changedItemIds.map(id => [id, getUnpurgedRecord<Item>(collection.getEntry(id))]),
    );
  };

  /** Returns the list's new item map, and stores the resulting progress in the list's entry. */
  const refreshItems = (listId: string, changedItemIds: string[]) => {
    const itemMap = buildItemMap(listId, changedItemIds);
    const listEntry = lists.getEntry(listId);
    const progress = countProgress(itemMap);
    if (listEntry && !isEqual(progress, listEntry.progress)) {
      lists.setEntry({ ...listEntry, progress });
    }
    return itemMap;
  };

  /** Copies the entries with the given ids to the state, in one update. */
  const publishEntries = (
    categoryIds: string[],
    listIds: string[],
    itemIdsByListId = new Map<string, string[]>(),
  ) => {
    const previous = state.getState();
    const itemsByListId = updateMap(
      previous.itemsByListId,
      Array.from(itemIdsByListId, ([listId, itemIds]) => [listId, refreshItems(listId, itemIds)]),
    );
    setState({
      itemsByListId,
      categories: updateMap(
        previous.categories,
        categoryIds.map(id => [id, getUnpurgedRecord<Category>(categories.getEntry(id))]),
      ),
      lists: updateMap(
        previous.lists,
        listIds.map(id => [id, getUnpurgedRecord<Checklist>(lists.getEntry(id))]),
      ),
      progressByListId: updateMap(
        previous.progressByListId,
        [...listIds, ...itemIdsByListId.keys()].map(id => [id, getProgress(id)]),
      ),
    });
  };

  /** Writes nothing. The recount differs from the stored progress only if a page is unreadable. */
  const publishLoadedItems = (listId: string): void => {
    const { itemsByListId, progressByListId } = state.getState();
    const itemMap = buildItemMap(listId, getIds(items.getCollection(listId)));
    const progress = countProgress(itemMap);
    const isProgressCurrent = isEqual(progressByListId.get(listId) ?? progress, progress);
    setState({
      itemsByListId: updateMap(itemsByListId, [[listId, itemMap]]),
      progressByListId: updateMap(progressByListId, isProgressCurrent ? [] : [[listId, progress]]),
    });
  };

  persistence.registerLoader('categories/', pages => {
    pages.forEach((json, key) => categories.loadPage(key, json));
    publishEntries(getIds(categories), []);
  });
  persistence.registerLoader('lists/', pages => {
    pages.forEach((json, key) => lists.loadPage(key, json));
    publishEntries([], getIds(lists));
  });

  const restartListRetention = (listId: string, now: number) => {
    const entry = lists.getEntry(listId);
    if (entry && !isLive(entry.record)) {
      lists.setEntry({ ...entry, retentionStart: now });
    }
  };

  /** Throws unless every collection that `changes` touch is loaded. */
  const assertLoaded = (changes: readonly Change[]) => {
    persistence.assertReady();
    for (const { kind, record } of changes) {
      if (kind === 'item') {
        items.getCollection(record.checklistId);
      }
    }
  };

  const applyChanges = (changes: readonly Change[]) => {
    if (changes.length === 0) {
      return;
    }
    assertLoaded(changes);
    const now = clock.getTime();
    const categoryIds: string[] = [];
    const listIds: string[] = [];
    const itemIdsByListId = new Map<string, string[]>();
    const trackItemIds = (listId: string) => {
      const itemIds = itemIdsByListId.get(listId) ?? [];
      itemIdsByListId.set(listId, itemIds);
      return itemIds;
    };

    for (const change of changes) {
      const { id } = change.record;
      if (change.kind === 'category') {
        storeChange(categories, change, now);
        categoryIds.push(id);
      } else if (change.kind === 'checklist') {
        storeChange(lists, change, now);
        listIds.push(id);
        // A new list needs an item map, and its items may have been pulled before it.
        if (items.isLoaded(id)) {
          trackItemIds(id);
        }
      } else {
        const { checklistId } = change.record;
        storeChange(items.getCollection(checklistId), change, now);
        trackItemIds(checklistId).push(id);
        if (!change.isRemoval && !isMarker(change.record)) {
          restartListRetention(checklistId, now);
        }
      }
    }
    publishEntries(categoryIds, listIds, itemIdsByListId);
    if (changes.some(change => change.sentEpoch === undefined)) {
      unsentChangeCounter.setState(count => count + 1);
    }
  };

  return {
    state,
    categories,
    lists,
    items,
    applyChanges,
    subscribeToUnsentChanges: unsentChangeCounter.subscribe,
    findEntry: ({ kind, record }) => {
      if (kind === 'item') {
        const entry = items.getCollection(record.checklistId).getEntry(record.id);
        return entry && { kind, ...entry };
      }
      if (kind === 'checklist') {
        const entry = lists.getEntry(record.id);
        return entry && { kind, ...entry };
      }
      const entry = categories.getEntry(record.id);
      return entry && { kind, ...entry };
    },
    loadItems: async (listId, yieldIfDue) => {
      await items.loadCollection(listId, yieldIfDue);
      // A list with no stored items has nothing to load, but still needs its empty item map.
      if (!state.getState().itemsByListId.has(listId)) {
        publishLoadedItems(listId);
      }
    },
  };
};
