import { isEqual, noop } from 'es-toolkit';
import { createItemRecords, getOrderedItems } from '../../domain/items';
import { getRemainingCapacity } from '../../domain/limits';
import { createListRecord, getCopyTitle, isActiveList, mergeListFields } from '../../domain/lists';
import { getLeadingSortIndex } from '../../domain/order';
import { deleteRecord, editRecord, isLive } from '../../domain/records';
import type { Checklist } from '../../types/records';
import type { LimitedResult, ListActions, Undo } from '../types';
import type { ActionContext } from './actionContext';

export const createListActions = (context: ActionContext): ListActions => {
  const { library, commitEdit, entitlement, settings, clock, idGenerator } = context;
  const creationListeners = new Set<(list: Checklist) => void>();

  const findList = (listId: string) => library.getState().lists.get(listId);

  const checkNewList: ListActions['checkNewList'] = () => {
    const activeCount = Array.from(library.getState().lists.values()).filter(isActiveList).length;
    const capacity = getRemainingCapacity('lists', activeCount, entitlement.getState().isPro);
    return capacity > 0 ? null : 'lists';
  };

  const createList: ListActions['createList'] = (fields, options) => {
    const { source = 'manual', items = [] } = options ?? {};
    const itemCapacity = getRemainingCapacity('items', 0, entitlement.getState().isPro);
    const blockedBy = checkNewList() ?? (items.length > itemCapacity ? 'items' : null);
    if (blockedBy) {
      return { blockedBy };
    }
    const now = clock.getTime();
    const createId = () => idGenerator.createId();
    const sortIndex = getLeadingSortIndex(library.getState().lists.values());
    const list = createListRecord(
      { ...fields, style: fields.style ?? settings.getState().defaultStyle },
      { id: createId(), source, sortIndex, now },
    );
    commitEdit({
      checklists: [list],
      items: createItemRecords(items, { checklistId: list.id, firstSortIndex: 0, now, createId }),
    });
    creationListeners.forEach(listener => listener(list));
    return { blockedBy: null, listId: list.id };
  };

  /** A patch that changes nothing is not an edit, so it cannot win over another device's edit. */
  const patchList = (listId: string, patch: Partial<Checklist>): Undo => {
    const list = findList(listId);
    return !list || isEqual(list, { ...list, ...patch })
      ? noop
      : commitEdit({ checklists: [editRecord(list, patch, clock.getTime())] });
  };

  const patchListWithinLimit = (
    listId: string,
    patch: Partial<Checklist>,
  ): LimitedResult<object> => {
    const list = findList(listId);
    const becomesActive = list && !isActiveList(list) && isActiveList({ ...list, ...patch });
    const blockedBy = becomesActive ? checkNewList() : null;
    if (!blockedBy) {
      patchList(listId, patch);
    }
    return { blockedBy };
  };

  return {
    checkNewList,
    createList,
    updateList: (listId, fields) => {
      const list = findList(listId);
      if (list) {
        patchList(listId, mergeListFields(list, fields));
      }
    },
    duplicateList: async listId => {
      await library.loadItems(listId);
      const list = findList(listId);
      const items = library.getState().itemsByListId.get(listId);
      if (!list || !items) {
        throw new Error(`List ${listId} does not exist.`);
      }
      return createList(
        { ...list, title: getCopyTitle(list.title) },
        {
          source: 'duplicate',
          items: getOrderedItems(items).map(({ text }) => ({ text, done: false })),
        },
      );
    },
    archiveList: listId => patchList(listId, { status: 'archived' }),
    unarchiveList: listId => patchListWithinLimit(listId, { status: 'active' }),
    deleteList: listId => {
      const list = findList(listId);
      return list && isLive(list)
        ? commitEdit({ checklists: [deleteRecord(list, clock.getTime())] })
        : noop;
    },
    restoreList: listId => patchListWithinLimit(listId, { deletedAt: null }),
    subscribeToCreation: listener => {
      creationListeners.add(listener);
      return () => creationListeners.delete(listener);
    },
  };
};
