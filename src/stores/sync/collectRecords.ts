import { isMarker } from '../../domain/records';
import type { Stamped, TaggedRecord } from '../../types/records';
import type { Entry } from '../library/entries';
import type { RunContext } from './runContext';

/**
 * Returns the sendable records whose entry satisfies `predicate`: categories, lists, then items.
 * An item received for a purged list is not sendable, since only its sender can refill that list.
 */
export const collectRecords = async (
  { database, yieldIfDue }: RunContext,
  predicate: (entry: Entry<Stamped>) => boolean,
): Promise<TaggedRecord[]> => {
  const records: TaggedRecord[] = [];
  for (const { record } of database.categories.getEntries().filter(predicate)) {
    records.push({ kind: 'category', record });
  }
  const listEntries = database.lists.getEntries();
  for (const { record } of listEntries.filter(predicate)) {
    records.push({ kind: 'checklist', record });
  }
  for (const listEntry of listEntries) {
    const itemEntries = database.items.getCollection(listEntry.record.id).getEntries();
    for (const { record } of itemEntries.filter(predicate)) {
      if (isMarker(record) || !isMarker(listEntry.record)) {
        records.push({ kind: 'item', record });
      }
    }
    await yieldIfDue();
  }
  return records;
};
