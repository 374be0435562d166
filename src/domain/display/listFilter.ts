import type { Category, Checklist } from '../../types/records';

/** A category id, or one of the two built-in filters. */
export type ListFilter = string;

export const ALL_LISTS: ListFilter = 'all';
export const UNCATEGORIZED_LISTS: ListFilter = 'uncategorized';

type FindCategory = (categoryId: string | null) => Category | null;

/** Returns the one filter, besides `ALL_LISTS`, that includes `list`. */
export const getListFilter = (list: Checklist, findCategory: FindCategory): ListFilter =>
  findCategory(list.categoryId)?.id ?? UNCATEGORIZED_LISTS;

/** Falls back to `ALL_LISTS` when the chip for `filter` no longer exists. */
export const resolveListFilter = (
  filter: ListFilter,
  findCategory: FindCategory,
  hasUncategorizedLists: boolean,
): ListFilter => {
  if (filter === UNCATEGORIZED_LISTS && hasUncategorizedLists) {
    return filter;
  }
  return findCategory(filter)?.id ?? ALL_LISTS;
};
