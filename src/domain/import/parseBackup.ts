import { isPlainObject, mapValues } from 'es-toolkit';
import { z, type ZodType } from 'zod';
import type { Category, Checklist, Item, Marker, RecordBatch, Stamped } from '../../types/records';
import {
  BACKUP_SCHEMA_VERSION,
  pickCategoryFields,
  pickItemFields,
  pickListFields,
} from '../export/backupFile';
import { groupItemsByList } from '../export/groupItems';
import { isLive, isMarker } from '../records';
import {
  categoryOrMarkerSchema,
  checklistOrMarkerSchema,
  itemOrMarkerSchema,
} from '../recordSchemas';
import { settingsSchema } from '../settings';
import { formatTimestamp } from '../time';
import { getTruncationWarnings, truncateField } from './drafts';
import { flatMapInBatches, type ReportProgress } from './progress';
import type { ParsedBackup, ParseResult } from './types';

const versionSchema = z.object({ schemaVersion: z.int().positive() });

const contentSchema = versionSchema.extend({
  categories: z.array(z.unknown()),
  checklists: z.array(z.unknown()),
  items: z.array(z.unknown()),
  // Unusable settings are no reason to refuse the lists.
  settings: settingsSchema.nullable().catch(null),
});

const isoDateTimeSchema = z.iso.datetime({ offset: true });

/** Rewrites each timestamp field, of any ISO 8601 precision and offset, in the stored form. */
const normalizeTimestamps = (json: unknown): unknown =>
  isPlainObject(json)
    ? mapValues(json, (value, key) =>
        String(key).endsWith('At') && isoDateTimeSchema.safeParse(value).success
          ? formatTimestamp(Date.parse(value))
          : value,
      )
    : json;

/** Returns null if any of `values` is not a valid record. */
const parseRecords = async <Value extends Stamped>(
  values: unknown[],
  schema: ZodType<Value | Marker>,
  pickFields: (record: Value) => Value,
  reportProgress: ReportProgress,
): Promise<Value[] | null> => {
  const parseRecord = (value: unknown) => {
    const record =
      schema.safeParse(value).data ?? schema.safeParse(normalizeTimestamps(value)).data;
    return record && !isMarker(record) ? [pickFields(record)] : [];
  };
  const records = await flatMapInBatches(values, parseRecord, reportProgress);
  return records.length === values.length ? records : null;
};

const isConsistent = ({ categories, checklists, items }: RecordBatch): boolean => {
  const listIds = new Set(checklists.map(list => list.id));
  return (
    categories.every(category => category.name.trim()) &&
    checklists.every(list => list.title.trim()) &&
    items.every(item => item.text.trim() && listIds.has(item.checklistId))
  );
};

const omitDeletedRecords = (records: RecordBatch): RecordBatch => {
  const checklists = records.checklists.filter(isLive);
  const listIds = new Set(checklists.map(list => list.id));
  return {
    categories: records.categories.filter(isLive),
    checklists,
    items: records.items.filter(item => isLive(item) && listIds.has(item.checklistId)),
  };
};

const applyLengthLimits = ({
  categories,
  checklists,
  items,
}: RecordBatch): Omit<ParsedBackup, 'settings'> => {
  const itemsByListId = groupItemsByList(items);
  const getWarnings = (list: Checklist) =>
    getTruncationWarnings({
      ...list,
      categoryName: categories.find(category => category.id === list.categoryId)?.name ?? '',
      items: itemsByListId.get(list.id) ?? [],
    });
  return {
    warningsByListId: new Map(checklists.map(list => [list.id, getWarnings(list)])),
    records: {
      categories: categories.map(category => ({
        ...category,
        name: truncateField('categoryName', category.name),
      })),
      checklists: checklists.map(list => ({
        ...list,
        title: truncateField('title', list.title),
        note: truncateField('note', list.note),
      })),
      items: items.map(item => ({ ...item, text: truncateField('itemText', item.text) })),
    },
  };
};

export const isBackup = (json: object): boolean => 'schemaVersion' in json;

/** Reads a Listwren backup. One invalid record rejects the whole file. */
export const parseBackup = async (
  json: object,
  reportProgress: ReportProgress,
): Promise<ParseResult> => {
  const version = versionSchema.safeParse(json).data?.schemaVersion;
  if (version && version > BACKUP_SCHEMA_VERSION) {
    return { kind: 'skipped', reason: 'newerVersion' };
  }
  const content = contentSchema.safeParse(json).data;
  if (!content) {
    return { kind: 'skipped', reason: 'invalidData' };
  }
  // Items are nearly all of the work, so only they advance the progress.
  const reportStart = () => reportProgress(0);
  const categories = await parseRecords<Category>(
    content.categories,
    categoryOrMarkerSchema,
    pickCategoryFields,
    reportStart,
  );
  const checklists = await parseRecords<Checklist>(
    content.checklists,
    checklistOrMarkerSchema,
    pickListFields,
    reportStart,
  );
  const items = await parseRecords<Item>(
    content.items,
    itemOrMarkerSchema,
    pickItemFields,
    reportProgress,
  );
  if (!categories || !checklists || !items || !isConsistent({ categories, checklists, items })) {
    return { kind: 'skipped', reason: 'invalidData' };
  }
  const records = omitDeletedRecords({ categories, checklists, items });
  return records.checklists.length + records.categories.length > 0
    ? { kind: 'backup', backup: { ...applyLengthLimits(records), settings: content.settings } }
    : { kind: 'skipped', reason: 'noItems' };
};
