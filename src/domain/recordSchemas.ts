import { z, type ZodType } from 'zod';
import {
  LIST_STYLES,
  type Category,
  type Checklist,
  type Item,
  type ItemMarker,
  type Marker,
  type TaggedRecord,
} from '../types/records';

/** A schema that transforms nothing, so a valid input can be used without a copy. */
export type Validator<Value> = ZodType<Value, Value>;

/** Ids become part of storage keys and CloudKit record names, which limits their characters. */
const idSchema = z.string().regex(/^[\w-]{1,64}$/);

/** The fixed precision makes string order equal to time order. */
const timestampSchema = z.iso.datetime({ precision: 3 });

const stampedShape = {
  id: idSchema,
  updatedAt: timestampSchema,
  deletedAt: timestampSchema.nullable(),
};

// Loose objects keep the fields that a newer version added. Text lengths are checked on input
// only, so that no stored record becomes unreadable because of its length.
const categorySchema = z.looseObject({
  ...stampedShape,
  name: z.string(),
  icon: z.string(),
  color: z.string(),
  sortIndex: z.number(),
  createdAt: timestampSchema,
});

const checklistSchema = z.looseObject({
  ...stampedShape,
  title: z.string(),
  note: z.string(),
  categoryId: z.string().nullable(),
  style: z.enum(LIST_STYLES),
  sinkCompleted: z.boolean(),
  status: z.enum(['active', 'archived']),
  source: z.enum(['manual', 'ai', 'duplicate']),
  sortIndex: z.number(),
  createdAt: timestampSchema,
});

const itemSchema = z.looseObject({
  ...stampedShape,
  checklistId: idSchema,
  text: z.string(),
  done: z.boolean(),
  doneAt: timestampSchema.nullable(),
  sortIndex: z.number(),
});

const markerSchema = z.looseObject({ ...stampedShape, isPurged: z.literal(true) });

export const categoryOrMarkerSchema: Validator<Category | Marker> = categorySchema.or(markerSchema);

export const checklistOrMarkerSchema: Validator<Checklist | Marker> =
  checklistSchema.or(markerSchema);

export const itemOrMarkerSchema: Validator<Item | ItemMarker> = itemSchema.or(
  markerSchema.extend({ checklistId: idSchema }),
);

export const taggedRecordSchema: Validator<TaggedRecord> = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('category'), record: categoryOrMarkerSchema }),
  z.object({ kind: z.literal('checklist'), record: checklistOrMarkerSchema }),
  z.object({ kind: z.literal('item'), record: itemOrMarkerSchema }),
]);
