import type { Marker, RecordBatch, Stamped, TaggedRecord } from '../types/records';
import { getNextStamp } from './time';

export const isMarker = (record: Stamped): record is Marker => 'isPurged' in record;

export const isLive = (record: Stamped): boolean => record.deletedAt === null;

/** Returns `record` with `patch` applied, stamped as a new edit. */
export const editRecord = <Value extends Stamped>(
  record: Value,
  patch: Partial<NoInfer<Value>>,
  now: number,
): Value => ({ ...record, ...patch, updatedAt: getNextStamp(record.updatedAt, now) });

/** Returns `record` soft-deleted, stamped as a new edit. */
export const deleteRecord = <Value extends Stamped>(record: Value, now: number): Value => {
  const stamp = getNextStamp(record.updatedAt, now);
  return { ...record, updatedAt: stamp, deletedAt: stamp };
};

/** Applies `transform` to a record of any kind. Its signature guarantees that the kind is kept. */
export const mapTaggedRecord = (
  { kind, record }: TaggedRecord,
  transform: <Value extends Stamped>(record: Value) => Value,
): TaggedRecord => ({ kind, record: transform(record) }) as TaggedRecord;

export const tagRecords = ({
  categories = [],
  checklists = [],
  items = [],
}: Partial<RecordBatch>): TaggedRecord[] => [
  ...categories.map(record => ({ kind: 'category' as const, record })),
  ...checklists.map(record => ({ kind: 'checklist' as const, record })),
  ...items.map(record => ({ kind: 'item' as const, record })),
];

/** Returns the marker that a purge leaves of `tagged`: its ids and unchanged times. */
export const createMarker = (tagged: TaggedRecord): TaggedRecord => {
  const { id, updatedAt, deletedAt } = tagged.record;
  const marker: Marker = { id, updatedAt, deletedAt, isPurged: true };
  return tagged.kind === 'item'
    ? { kind: 'item', record: { ...marker, checklistId: tagged.record.checklistId } }
    : { kind: tagged.kind, record: marker };
};

/** Returns the key that all versions of a record share. It is also the iCloud record name. */
export const getRecordKey = ({ kind, record }: TaggedRecord): string =>
  kind === 'item' ? `item.${record.checklistId}.${record.id}` : `${kind}.${record.id}`;

/** Returns the id of the list that `tagged` is or belongs to; null for a category. */
export const getListId = ({ kind, record }: TaggedRecord): string | null => {
  if (kind === 'item') {
    return record.checklistId;
  }
  return kind === 'checklist' ? record.id : null;
};
