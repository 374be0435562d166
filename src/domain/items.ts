import type { Item, ItemFields, Progress } from '../types/records';
import { SORT_GAP, sortByManualOrder } from './order';
import { editRecord, isLive } from './records';
import { parseText } from './textFields';
import { formatTimestamp } from './time';

export const NO_PROGRESS: Progress = { doneCount: 0, totalCount: 0 };

/** Returns the non-deleted items in manual order. */
export const getOrderedItems = (items: ReadonlyMap<string, Item>): Item[] =>
  sortByManualOrder(Array.from(items.values()).filter(isLive));

export const countProgress = (items: ReadonlyMap<string, Item>): Progress => {
  const progress = { ...NO_PROGRESS };
  items.forEach(item => {
    if (isLive(item)) {
      progress.totalCount += 1;
      progress.doneCount += Number(item.done);
    }
  });
  return progress;
};

interface NewItemsContext {
  checklistId: string;
  firstSortIndex: number;
  now: number;
  createId(): string;
}

/** Creates consecutive items. Throws a RangeError if a text is blank or too long. */
export const createItemRecords = (
  fields: readonly ItemFields[],
  { checklistId, firstSortIndex, now, createId }: NewItemsContext,
): Item[] => {
  const stamp = formatTimestamp(now);
  return fields.map(({ text, done }, index) => ({
    id: createId(),
    checklistId,
    text: parseText('itemText', text),
    done,
    doneAt: done ? stamp : null,
    sortIndex: firstSortIndex + index * SORT_GAP,
    updatedAt: stamp,
    deletedAt: null,
  }));
};

export const setItemDone = (item: Item, done: boolean, now: number): Item =>
  editRecord(item, { done, doneAt: done ? formatTimestamp(now) : null }, now);

/** Sorts by the device's locale, ignoring case, with "2" before "10". */
export const sortAlphabetically = (items: readonly Item[]): Item[] => {
  const collator = new Intl.Collator(undefined, { numeric: true, sensitivity: 'accent' });
  return [...items].sort((left, right) => collator.compare(left.text, right.text));
};
