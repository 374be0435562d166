import { isEqual } from 'es-toolkit';
import type { Stamped } from '../../types/records';
import { compareStrings } from '../order';
import { isMarker } from '../records';

/** Positive if `left` is newer. At the same `updatedAt`, a deletion is newer than an edit. */
export const compareTimes = (left: Stamped, right: Stamped): number =>
  compareStrings(left.updatedAt, right.updatedAt) ||
  compareStrings(left.deletedAt ?? '', right.deletedAt ?? '');

const serializeSorted = (record: Stamped): string =>
  JSON.stringify(Object.entries(record).sort(([left], [right]) => compareStrings(left, right)));

/**
 * Decides between two versions of one record: by time, then by content, so that every device
 * decides alike. Between a record and its own marker, `incoming` wins. On a pull that is iCloud's
 * version; on a push it is the purge or the refill being sent.
 */
export const selectWinner = (
  existing: Stamped,
  incoming: Stamped,
): 'existing' | 'incoming' | 'identical' => {
  const timeOrder = compareTimes(incoming, existing);
  if (timeOrder !== 0) {
    return timeOrder > 0 ? 'incoming' : 'existing';
  }
  if (isMarker(existing) || isMarker(incoming)) {
    return isMarker(existing) && isMarker(incoming) ? 'identical' : 'incoming';
  }
  if (isEqual(existing, incoming)) {
    return 'identical';
  }
  return serializeSorted(incoming) > serializeSorted(existing) ? 'incoming' : 'existing';
};
