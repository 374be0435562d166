import { createMarker, isMarker } from '../../domain/records';
import { getRemainingRetentionDays } from '../../domain/retention';
import type { Stamped, TaggedRecord } from '../../types/records';
import type { Database } from './database';
import type { Entry } from './entries';

export interface PurgeCriteria {
  now: number;
  /** True for an entry that must not be purged yet, nor its list with it. */
  isProtected(entry: Entry<Stamped>): boolean;
}

const isDue = (entry: Entry<Stamped>, { now, isProtected }: PurgeCriteria): boolean =>
  entry.retentionStart !== undefined &&
  getRemainingRetentionDays(entry.retentionStart, now) === 0 &&
  !isProtected(entry);

export const isListDueForPurge = (
  database: Database,
  listId: string,
  criteria: PurgeCriteria,
): boolean => {
  const entry = database.lists.getEntry(listId);
  if (!entry || !isDue(entry, criteria)) {
    return false;
  }
  // Items received for an already purged list are never sent, so nothing protects them.
  const itemEntries = database.items.getCollection(listId).getEntries();
  return isMarker(entry.record) || !itemEntries.some(criteria.isProtected);
};

/** Returns a marker for each category that is due. */
export const planCategoryPurge = (database: Database, criteria: PurgeCriteria): TaggedRecord[] =>
  database.categories
    .getEntries()
    .filter(entry => isDue(entry, criteria) && !isMarker(entry.record))
    .map(({ record }) => createMarker({ kind: 'category', record }));

/** Returns markers for all items and then the list if it is due; otherwise for its due items. */
export const planListPurge = (
  database: Database,
  listId: string,
  criteria: PurgeCriteria,
): TaggedRecord[] => {
  const listEntry = database.lists.getEntry(listId);
  const isListDue = isListDueForPurge(database, listId, criteria);
  const dueRecords = database.items
    .getCollection(listId)
    .getEntries()
    .filter(entry => isListDue || isDue(entry, criteria))
    .map(({ record }): TaggedRecord => ({ kind: 'item', record }));
  if (listEntry && isListDue) {
    dueRecords.push({ kind: 'checklist', record: listEntry.record });
  }
  return dueRecords.filter(({ record }) => !isMarker(record)).map(createMarker);
};
