import { MAX_LENGTH } from '../../contract/limits';
import { truncateGraphemes } from '../../contract/text';
import type { Checklist, ListFields } from '../types/records';
import { compareStrings, sortByManualOrder } from './order';
import { isLive } from './records';
import { parseText } from './textFields';
import { formatTimestamp } from './time';

type ListMap = ReadonlyMap<string, Checklist>;

const COPY_SUFFIX = ' (copy)';

const DEFAULT_LIST_FIELDS: ListFields = {
  title: '',
  note: '',
  categoryId: null,
  style: 'plain',
  sinkCompleted: true,
};

export const isActiveList = (list: Checklist): boolean => isLive(list) && list.status === 'active';

export const getActiveLists = (lists: ListMap): Checklist[] =>
  sortByManualOrder(Array.from(lists.values()).filter(isActiveList));

export const getArchivedLists = (lists: ListMap): Checklist[] =>
  sortByManualOrder(
    Array.from(lists.values()).filter(list => isLive(list) && list.status === 'archived'),
  );

/** Returns the soft-deleted lists, most recently deleted first. */
export const getDeletedLists = (lists: ListMap): Checklist[] =>
  sortByManualOrder(Array.from(lists.values()).filter(list => !isLive(list))).sort((left, right) =>
    compareStrings(right.deletedAt ?? '', left.deletedAt ?? ''),
  );

/** Shortens `title` as needed, so that the suffix always fits. */
export const getCopyTitle = (title: string): string =>
  truncateGraphemes(title, MAX_LENGTH.title - COPY_SUFFIX.length).trimEnd() + COPY_SUFFIX;

/** Applies the defined values of `patch`. Throws a RangeError if its title or note is invalid. */
export const mergeListFields = (base: ListFields, patch: Partial<ListFields>): ListFields => ({
  title: patch.title === undefined ? base.title : parseText('title', patch.title),
  note: patch.note === undefined ? base.note : parseText('note', patch.note),
  categoryId: patch.categoryId === undefined ? base.categoryId : patch.categoryId,
  style: patch.style ?? base.style,
  sinkCompleted: patch.sinkCompleted ?? base.sinkCompleted,
});

export const createListRecord = (
  fields: Pick<ListFields, 'title'> & Partial<ListFields>,
  { id, source, sortIndex, now }: Pick<Checklist, 'id' | 'source' | 'sortIndex'> & { now: number },
): Checklist => {
  const stamp = formatTimestamp(now);
  return {
    id,
    ...mergeListFields(DEFAULT_LIST_FIELDS, fields),
    status: 'active',
    source,
    sortIndex,
    createdAt: stamp,
    updatedAt: stamp,
    deletedAt: null,
  };
};
