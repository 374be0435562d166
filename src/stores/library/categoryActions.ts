import { isEqual } from 'es-toolkit';
import {
  createCategoryRecord,
  getCategoryGroup,
  validateCategoryName,
} from '../../domain/categories';
import { getTrailingSortIndex } from '../../domain/order';
import { deleteRecord, editRecord } from '../../domain/records';
import type { CategoryActions } from '../types';
import type { ActionContext } from './actionContext';

export const createCategoryActions = ({
  library,
  commitEdit,
  clock,
  idGenerator,
}: ActionContext): CategoryActions => ({
  saveCategory: (categoryId, { name, icon, color }) => {
    const { categories } = library.getState();
    const error = validateCategoryName(categories, categoryId, name);
    if (error) {
      return { error };
    }
    const now = clock.getTime();
    const fields = { name: name.trim(), icon, color };
    const group = getCategoryGroup(categories, categoryId);
    // The group is also empty if another device deleted the category while its form was open.
    if (categoryId === null || group.length === 0) {
      const id = idGenerator.createId();
      const sortIndex = getTrailingSortIndex(categories.values());
      commitEdit({ categories: [createCategoryRecord(fields, { id, sortIndex, now })] });
      return { error: null, categoryId: id };
    }
    commitEdit({
      categories: group
        .filter(category => !isEqual(category, { ...category, ...fields }))
        .map(category => editRecord(category, fields, now)),
    });
    return { error: null, categoryId };
  },
  deleteCategory: categoryId => {
    const group = getCategoryGroup(library.getState().categories, categoryId);
    commitEdit({ categories: group.map(category => deleteRecord(category, clock.getTime())) });
  },
});
