import { getComparisonKey } from '../../contract/text';
import type { Category, CategoryFields } from '../types/records';
import { sortByManualOrder } from './order';
import { isLive } from './records';
import { findTextError, parseText } from './textFields';
import { formatTimestamp } from './time';

type CategoryMap = ReadonlyMap<string, Category>;

export type CategoryNameError = 'empty' | 'tooLong' | 'duplicate';

export interface CategoryIndex {
  /** One category for each name, in manual order. */
  visibleCategories: Category[];
  /** Returns the visible category that `categoryId` resolves to; null if deleted or unknown. */
  findCategory(categoryId: string | null): Category | null;
}

/** Resolves same-name categories, which two devices can create, to the one with the lowest id. */
export const getCategoryIndex = (categories: CategoryMap): CategoryIndex => {
  const liveCategories = Array.from(categories.values()).filter(isLive);
  const visibleByName = new Map<string, Category>();
  for (const category of liveCategories) {
    const nameKey = getComparisonKey(category.name);
    const visible = visibleByName.get(nameKey);
    if (!visible || category.id < visible.id) {
      visibleByName.set(nameKey, category);
    }
  }
  const visibleById = new Map<string | null, Category | undefined>(
    liveCategories.map(({ id, name }) => [id, visibleByName.get(getComparisonKey(name))]),
  );
  return {
    visibleCategories: sortByManualOrder(visibleByName.values()),
    findCategory: categoryId => visibleById.get(categoryId) ?? null,
  };
};

const findCategoriesByName = (categories: CategoryMap, name: string): Category[] => {
  const nameKey = getComparisonKey(name);
  return Array.from(categories.values()).filter(
    category => isLive(category) && getComparisonKey(category.name) === nameKey,
  );
};

/** Returns the category and its same-name duplicates; empty if it is deleted or unknown. */
export const getCategoryGroup = (
  categories: CategoryMap,
  categoryId: string | null,
): Category[] => {
  const category = categoryId === null ? undefined : categories.get(categoryId);
  return category && isLive(category) ? findCategoriesByName(categories, category.name) : [];
};

/** Validates `name` for the category `categoryId`, or for a new category if that is null. */
export const validateCategoryName = (
  categories: CategoryMap,
  categoryId: string | null,
  name: string,
): CategoryNameError | null => {
  const group = getCategoryGroup(categories, categoryId);
  const isTaken = findCategoriesByName(categories, name).some(other => !group.includes(other));
  return findTextError('categoryName', name) ?? (isTaken ? 'duplicate' : null);
};

export const createCategoryRecord = (
  { name, icon, color }: CategoryFields,
  { id, sortIndex, now }: Pick<Category, 'id' | 'sortIndex'> & { now: number },
): Category => ({
  id,
  name: parseText('categoryName', name),
  icon,
  color,
  sortIndex,
  createdAt: formatTimestamp(now),
  updatedAt: formatTimestamp(now),
  deletedAt: null,
});
