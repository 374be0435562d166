import { z } from 'zod';
import {
  categoryOrMarkerSchema,
  checklistOrMarkerSchema,
  itemOrMarkerSchema,
  type Validator,
} from '../../domain/recordSchemas';
import type {
  Category,
  Checklist,
  Item,
  ItemMarker,
  Marker,
  Progress,
  Timestamp,
} from '../../types/records';

/** A stored record or marker, with the metadata that never leaves the device. */
export interface Entry<Value> {
  record: Value;
  /** The sync epoch in which iCloud was known to hold this version. In any other it is unsent. */
  sentEpoch?: number;
  /** Device-clock time from which the 30 days until the purge are counted. */
  retentionStart?: number;
  /** Set if an Undo produced this version: the stamp of the version that it returned to. */
  revertedTo?: Timestamp;
  /** Lists only. Lets Home show progress without reading any item. */
  progress?: Progress;
}

export type CategoryEntry = Entry<Category | Marker>;
export type ListEntry = Entry<Checklist | Marker>;
export type ItemEntry = Entry<Item | ItemMarker>;

/** Compiled, because start-up validates the entry of every list. */
const createEntrySchema = <Value>(recordSchema: Validator<Value>): Validator<Entry<Value>> =>
  z.compile(
    z.object({
      record: recordSchema,
      sentEpoch: z.number().optional(),
      retentionStart: z.number().optional(),
      revertedTo: z.string().optional(),
      progress: z.object({ doneCount: z.number(), totalCount: z.number() }).optional(),
    }),
  );

export const categoryEntrySchema = createEntrySchema(categoryOrMarkerSchema);
export const listEntrySchema = createEntrySchema(checklistOrMarkerSchema);
export const itemEntrySchema = createEntrySchema(itemOrMarkerSchema);
