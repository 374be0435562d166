import type { Checklist, Item, Marker, Stamped, Timestamp } from '../types/records';
import { editRecord, isLive, isMarker } from './records';
import { getNextStamp } from './time';

interface LocalVersion<Value> {
  record: Value | Marker;
  /** Set if an Undo produced `record`: the stamp of the version that the Undo returned to. */
  revertedTo?: Timestamp;
}

const stampAfter = <Value extends Stamped>(backup: Value, local: Stamped, now: number): Value =>
  backup.updatedAt > local.updatedAt
    ? backup
    : { ...backup, updatedAt: getNextStamp(local.updatedAt, now) };

/**
 * Returns the record to store for `backup`, or null if the local version stays. An Undo does not
 * count as a newer edit, so an import that was undone can be repeated.
 */
export const planRecordRestore = <Value extends Stamped>(
  backup: Value,
  local: LocalVersion<Value> | undefined,
  now: number,
): Value | null => {
  if (!local) {
    return backup;
  }
  const isBackupNewer = backup.updatedAt > (local.revertedTo ?? local.record.updatedAt);
  return isBackupNewer ? stampAfter(backup, local.record, now) : null;
};

/** Like `planRecordRestore`, but also restores a deleted or purged list as a new edit. */
export const planListRestore = (
  backup: Checklist,
  local: LocalVersion<Checklist> | undefined,
  now: number,
): Checklist | null => {
  const restored = planRecordRestore(backup, local, now);
  if (restored || !local || isLive(local.record)) {
    return restored;
  }
  return isMarker(local.record)
    ? stampAfter(backup, local.record, now)
    : editRecord(local.record, { deletedAt: null }, now);
};

/** Like `planRecordRestore`, but also refills an item that was purged with its list. */
export const planItemRestore = (
  backup: Item,
  local: LocalVersion<Item> | undefined,
  now: number,
): Item | null => {
  const restored = planRecordRestore(backup, local, now);
  const wasPurgedWithList = local && isMarker(local.record) && isLive(local.record);
  return restored ?? (wasPurgedWithList ? { ...backup, updatedAt: local.record.updatedAt } : null);
};
