import { groupBy } from 'es-toolkit';
import type { Item } from '../../types/records';
import { sortByManualOrder } from '../order';
import type { ParsedBackup, StagedList } from './types';

const getContentKey = (title: string, items: Item[] = []): string =>
  JSON.stringify([title, sortByManualOrder(items).map(({ text, done }) => [text, done])]);

/** True if `backup` has every one of `lists`, as it does for the text file of the same export. */
export const isCoveredByBackup = (lists: StagedList[], { records }: ParsedBackup): boolean => {
  const backupTitles = new Set(records.checklists.map(({ title }) => title));
  if (!lists.every(({ title }) => backupTitles.has(title))) {
    return false;
  }
  const itemsByListId = groupBy(records.items, item => item.checklistId);
  const backupKeys = new Set(
    records.checklists.map(({ id, title }) => getContentKey(title, itemsByListId[id])),
  );
  return lists.every(({ title, items }) => backupKeys.has(getContentKey(title, items)));
};
