import { pick } from 'es-toolkit';
import type { Category, Checklist, Item, RecordBatch, Timestamp } from '../../types/records';
import type { Settings } from '../../types/settings';
import { formatTimestamp } from '../time';

export const BACKUP_SCHEMA_VERSION = 1;

export interface BackupFile extends RecordBatch {
  schemaVersion: number;
  exportedAt: Timestamp;
  settings: Settings;
}

// A stored record can carry fields from a newer app version. A backup has only the fields below.
export const pickCategoryFields = (category: Category): Category =>
  pick(category, [
    'id',
    'name',
    'icon',
    'color',
    'sortIndex',
    'createdAt',
    'updatedAt',
    'deletedAt',
  ]);

export const pickListFields = (list: Checklist): Checklist =>
  pick(list, [
    'id',
    'title',
    'note',
    'categoryId',
    'style',
    'sinkCompleted',
    'status',
    'source',
    'sortIndex',
    'createdAt',
    'updatedAt',
    'deletedAt',
  ]);

export const pickItemFields = (item: Item): Item =>
  pick(item, [
    'id',
    'checklistId',
    'text',
    'done',
    'doneAt',
    'sortIndex',
    'updatedAt',
    'deletedAt',
  ]);

/** A list whose category is not among `categories` gets a null `categoryId`. */
export const createBackupFile = (
  { categories, checklists, items }: RecordBatch,
  settings: Settings,
  now: number,
): BackupFile => {
  const categoryIds = new Set<string | null>(categories.map(category => category.id));
  return {
    schemaVersion: BACKUP_SCHEMA_VERSION,
    exportedAt: formatTimestamp(now),
    categories: categories.map(pickCategoryFields),
    checklists: checklists.map(list => ({
      ...pickListFields(list),
      categoryId: categoryIds.has(list.categoryId) ? list.categoryId : null,
    })),
    items: items.map(pickItemFields),
    settings,
  };
};
