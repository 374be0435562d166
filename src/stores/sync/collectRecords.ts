import type { Stamped, TaggedRecord } from '../../types/records';
import type { Entry } from '../library/entries';
import type { RunContext } from './runContext';

/** Returns the records whose entry satisfies `predicate`: categories, then lists, then items. */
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
      records.push({ kind: 'item', record });
    }
    await yieldIfDue();
  }
  return records;
};
