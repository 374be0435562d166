import { noop } from 'es-toolkit';
import {
  createItemRecords,
  getOrderedItems,
  setItemDone,
  sortAlphabetically,
} from '../../domain/items';
import { getRemainingCapacity } from '../../domain/limits';
import {
  getTrailingSortIndex,
  planMove,
  planRenumbering,
  type SortIndexChange,
} from '../../domain/order';
import { deleteRecord, editRecord, isLive } from '../../domain/records';
import { parseText } from '../../domain/textFields';
import type { Item, ItemFields } from '../../types/records';
import type { ItemActions } from '../types';
import type { ActionContext } from './actionContext';

export const createItemActions = (context: ActionContext): ItemActions => {
  const { library, commitEdit, entitlement, clock, idGenerator } = context;

  const getItems = (listId: string) => {
    const items = library.getState().itemsByListId.get(listId);
    if (!items) {
      throw new Error(`loadItems must resolve for list ${listId} before its items are edited.`);
    }
    return items;
  };

  const findLiveItem = (listId: string, itemId: string) => {
    const item = getItems(listId).get(itemId);
    return item && isLive(item) ? item : undefined;
  };

  const getDoneItems = (listId: string) =>
    getOrderedItems(getItems(listId)).filter(item => item.done);

  const getItemCapacity = (listId: string) => {
    const itemCount = library.getState().progressByListId.get(listId)?.totalCount ?? 0;
    return getRemainingCapacity('items', itemCount, entitlement.getState().isPro);
  };

  const createTrailingItems = (listId: string, fields: ItemFields[]) => {
    if (!library.getState().lists.has(listId)) {
      throw new Error(`Cannot add items to list ${listId}, which does not exist.`);
    }
    return createItemRecords(fields, {
      checklistId: listId,
      // Deleted items count, so that an Undo returns them to a position of their own.
      firstSortIndex: getTrailingSortIndex(getItems(listId).values()),
      now: clock.getTime(),
      createId: () => idGenerator.createId(),
    });
  };

  const editItems = (items: Item[], editItem: (item: Item, now: number) => Item) => {
    const now = clock.getTime();
    return commitEdit({ items: items.map(item => editItem(item, now)) });
  };

  const commitOrder = (changes: SortIndexChange<Item>[]) => {
    const now = clock.getTime();
    return commitEdit({
      items: changes.map(({ record, sortIndex }) => editRecord(record, { sortIndex }, now)),
    });
  };

  return {
    getRemainingCapacity: getItemCapacity,
    addItems: (listId, fields) => {
      const items = createTrailingItems(listId, fields.slice(0, getItemCapacity(listId)));
      return {
        addedIds: items.map(item => item.id),
        blockedBy: items.length < fields.length ? 'items' : null,
        undo: commitEdit({ items }),
      };
    },
    toggleItem: (listId, itemId) => {
      const item = findLiveItem(listId, itemId);
      if (item) {
        commitEdit({ items: [setItemDone(item, !item.done, clock.getTime())] });
      }
    },
    setItemText: (listId, itemId, typedText) => {
      const item = getItems(listId).get(itemId);
      const text = parseText('itemText', typedText);
      if (item && item.text !== text) {
        commitEdit({ items: [editRecord(item, { text }, clock.getTime())] });
      }
    },
    reorderItem: (listId, itemId, afterItemId) => {
      commitOrder(planMove(getOrderedItems(getItems(listId)), itemId, afterItemId));
    },
    deleteItem: (listId, itemId) => {
      const item = findLiveItem(listId, itemId);
      return item ? editItems([item], deleteRecord) : noop;
    },
    moveItemToList: async (listId, itemId, targetListId) => {
      await library.loadItems(targetListId);
      const item = findLiveItem(listId, itemId);
      if (!item || listId === targetListId) {
        return { blockedBy: null, undo: noop };
      }
      if (getItemCapacity(targetListId) === 0) {
        return { blockedBy: 'items' };
      }
      const copies = createTrailingItems(targetListId, [item]).map(copy => ({
        ...item,
        ...copy,
        doneAt: item.doneAt,
      }));
      const undo = commitEdit({ items: [deleteRecord(item, clock.getTime()), ...copies] });
      return { blockedBy: null, undo };
    },
    uncheckAllItems: listId =>
      editItems(getDoneItems(listId), (item, now) => setItemDone(item, false, now)),
    clearCompletedItems: listId => editItems(getDoneItems(listId), deleteRecord),
    sortItemsAlphabetically: listId =>
      commitOrder(planRenumbering(sortAlphabetically(getOrderedItems(getItems(listId))))),
  };
};
