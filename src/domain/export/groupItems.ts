import type { Item } from '../../types/records';

/** Returns a Map, because an id from a file can equal a property name of `Object.prototype`. */
export const groupItemsByList = (items: Item[]): Map<string, Item[]> => {
  const itemsByListId = new Map<string, Item[]>();
  for (const item of items) {
    const listItems = itemsByListId.get(item.checklistId) ?? [];
    listItems.push(item);
    itemsByListId.set(item.checklistId, listItems);
  }
  return itemsByListId;
};
