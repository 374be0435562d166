import { isNotNil, uniq } from 'es-toolkit';
import { planItemRestore, planListRestore, planRecordRestore } from '../../domain/backupRestore';
import { getActiveLists } from '../../domain/lists';
import { isMarker, tagRecords } from '../../domain/records';
import { taggedRecordSchema } from '../../domain/recordSchemas';
import { getRemainingRetentionDays } from '../../domain/retention';
import type { Clock } from '../../services/clock';
import type { RecordBatch } from '../../types/records';
import type { LibraryStore } from '../types';
import type { CommitEdit } from './commitEdit';
import type { Database } from './database';
import { createLibrarySearch } from './librarySearch';
import { createTimeSlicer } from './timeSlicer';

export interface Library extends LibraryStore {
  /** Like `loadAllItems`, but stops as soon as `isCancelled` returns true. */
  preloadItems(isCancelled: () => boolean): Promise<void>;
}

/** An invalid record would be unreadable after a restart, so it is refused before it is stored. */
const assertValidRecords = (records: Partial<RecordBatch>) => {
  tagRecords(records).forEach((tagged, index) => {
    if (isMarker(tagged.record) || !taggedRecordSchema.safeParse(tagged).success) {
      throw new TypeError(`The record at index ${index} is not a valid ${tagged.kind}.`);
    }
  });
};

export const createLibraryStore = (
  database: Database,
  commitEdit: CommitEdit,
  clock: Clock,
): Library => {
  const { prepareIndex, ...search } = createLibrarySearch(database.state);

  /** Loads and indexes lists in time slices. A failed read rejects after the rest have loaded. */
  const loadLists = async (listIds: string[], isCancelled = () => false) => {
    const yieldIfDue = createTimeSlicer(clock);
    const errors: unknown[] = [];
    for (const listId of uniq(listIds)) {
      if (isCancelled()) {
        break;
      }
      await database.loadItems(listId, yieldIfDue).catch(error => errors.push(error));
      prepareIndex(listId);
      await yieldIfDue();
    }
    if (errors.length > 0) {
      throw errors[0];
    }
  };

  const preloadItems = async (isCancelled?: () => boolean) => {
    const { lists } = database.state.getState();
    const homeListIds = getActiveLists(lists).map(list => list.id);
    await loadLists([...homeListIds, ...lists.keys(), ...database.items.getListIds()], isCancelled);
  };

  return {
    ...database.state,
    ...search,
    preloadItems,
    loadItems: listId => database.loadItems(listId),
    loadAllItems: () => preloadItems(),
    commitRecords: records => {
      assertValidRecords(records);
      return commitEdit(records);
    },
    getDaysUntilPurge: listId => {
      const now = clock.getTime();
      return getRemainingRetentionDays(database.lists.getEntry(listId)?.retentionStart ?? now, now);
    },
    planBackupRestore: async ({ categories, checklists, items }) => {
      const backupListIds = new Set([
        ...checklists.map(list => list.id),
        ...items.map(item => item.checklistId),
      ]);
      await loadLists(database.items.getListIds().filter(listId => backupListIds.has(listId)));
      const now = clock.getTime();
      return {
        categories: categories
          .map(category =>
            planRecordRestore(category, database.categories.getEntry(category.id), now),
          )
          .filter(isNotNil),
        checklists: checklists
          .map(list => planListRestore(list, database.lists.getEntry(list.id), now))
          .filter(isNotNil),
        items: items
          .map(item => {
            const entry = database.items.getCollection(item.checklistId).getEntry(item.id);
            return planItemRestore(item, entry, now);
          })
          .filter(isNotNil),
      };
    },
  };
};
