import { partition, uniqBy } from 'es-toolkit';
import type { Checklist, RecordBatch, Stamped } from '../../types/records';
import { getCategoryIndex } from '../categories';
import { groupItemsByList } from '../export/groupItems';
import { getOrderedItems } from '../items';
import { getRemainingCapacity } from '../limits';
import { getActiveLists, isActiveList } from '../lists';
import { sortByManualOrder } from '../order';
import { editRecord, isLive } from '../records';
import { createWarnings } from './drafts';
import type { ListPreview, ListsPlan, ParsedBackup, PlanContext } from './types';

/** Returns a copy of `stored` in which each of `changes` is added or replaces its stored version. */
export const overlayRecords = <Value extends Stamped>(
  stored: ReadonlyMap<string, Value> | undefined,
  changes: Value[] = [],
): Map<string, Value> => {
  const records = new Map(stored);
  changes.forEach(record => records.set(record.id, record));
  return records;
};

/** Returns the ids of the lists that would become active beyond the free limit. */
const findExcessListIds = (restoredLists: Checklist[], { lists, isPro }: PlanContext) => {
  const [alreadyActive, newlyActive] = partition(
    getActiveLists(overlayRecords(lists, restoredLists)),
    ({ id }) => {
      const stored = lists.get(id);
      return stored !== undefined && isActiveList(stored);
    },
  );
  const capacity = getRemainingCapacity('lists', alreadyActive.length, isPro);
  return new Set(newlyActive.slice(capacity).map(list => list.id));
};

/** Stamps the edit directly after its version, so that a later edit from another device wins. */
const archiveList = (list: Checklist): Checklist =>
  editRecord(list, { status: 'archived' }, Date.parse(list.updatedAt));

const getChange = (stored: Checklist | undefined): ListPreview['change'] => {
  if (!stored) {
    return 'created';
  }
  return isLive(stored) ? 'updated' : 'restored';
};

/**
 * Plans `changes`, the records of `backups` that win over the stored ones. They are treated as data
 * of a lapsed subscription: lists beyond the free limit are archived, and no item is omitted.
 */
export const planRestoredLists = (
  backups: ParsedBackup[],
  changes: RecordBatch,
  context: PlanContext,
): ListsPlan => {
  const excessListIds = findExcessListIds(changes.checklists, context);
  const checklists = changes.checklists.map(list =>
    excessListIds.has(list.id) ? archiveList(list) : list,
  );
  const changedItemsByListId = groupItemsByList(changes.items);
  const { findCategory } = getCategoryIndex(overlayRecords(context.categories, changes.categories));
  const itemCapacity = getRemainingCapacity('items', 0, context.isPro);

  const previewList = ({ id, title, categoryId, status }: Checklist): ListPreview => {
    const items = getOrderedItems(
      overlayRecords(context.itemsByListId.get(id), changedItemsByListId.get(id)),
    );
    return {
      id,
      title,
      category: findCategory(categoryId),
      change: getChange(context.lists.get(id)),
      isArchived: status === 'archived',
      items,
      warnings: [
        ...createWarnings('archivedByLimit', excessListIds.has(id)),
        ...createWarnings('cannotGrow', items.length > itemCapacity),
        ...uniqBy(
          backups.flatMap(backup => backup.warningsByListId.get(id) ?? []),
          warning => warning.code,
        ),
      ],
    };
  };

  const changedLists = sortByManualOrder(overlayRecords(context.lists, checklists).values()).filter(
    list => list !== context.lists.get(list.id) || changedItemsByListId.has(list.id),
  );
  return { records: { ...changes, checklists }, previews: changedLists.map(previewList) };
};
