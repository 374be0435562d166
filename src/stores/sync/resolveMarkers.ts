import { partition } from 'es-toolkit';
import { isLive, isMarker, mapTaggedRecord } from '../../domain/records';
import { selectWinner } from '../../domain/sync/merge';
import type { TaggedRecord } from '../../types/records';
import type { Change, Database } from '../library/database';
import { isListDueForPurge } from '../library/purge';
import { getUnpurgedRecord } from '../library/recordMaps';
import { getPurgeCriteria, type RunContext } from './runContext';

/** The user may have edited a record since its marker was pulled. */
const isStillWinning = (database: Database, marker: TaggedRecord): boolean => {
  const local = database.findEntry(marker);
  return !local || selectWinner(local.record, marker.record) !== 'existing';
};

/** Returns the local copy under the times of `marker`, as an unsent change. */
const planRefill = (database: Database, marker: TaggedRecord): Change => {
  const { updatedAt, deletedAt } = marker.record;
  const local = database.findEntry(marker) ?? marker;
  return mapTaggedRecord(local, record => ({ ...record, updatedAt, deletedAt }));
};

/**
 * Decides what the pulled markers of one list, or of categories if `listId` is null, do to the
 * local records. Returns null if they must wait for the list's own marker.
 */
export const resolveMarkers = (
  context: RunContext,
  listId: string | null,
  pulledMarkers: TaggedRecord[],
): Change[] | null => {
  const { database, syncState } = context;
  const acceptMarker = (marker: TaggedRecord): Change => ({
    ...marker,
    sentEpoch: syncState.getState().epoch,
  });
  const markers = pulledMarkers.filter(marker => isStillWinning(database, marker));
  const [listPurgeMarkers, ownDeletionMarkers] = partition(
    markers,
    ({ kind, record }) => kind === 'checklist' || isLive(record),
  );
  const canRefill =
    listId !== null && getUnpurgedRecord(database.lists.getEntry(listId)) !== undefined;
  if (!canRefill || listPurgeMarkers.length === 0) {
    return markers.map(acceptMarker);
  }

  const isListOutliving = !markers.some(marker => marker.kind === 'checklist');
  if (isListOutliving && isListDueForPurge(database, listId, getPurgeCriteria(context))) {
    // A purge sends the list's marker last. This one was interrupted, and this run completes it.
    return null;
  }

  const markedIds = new Set(markers.map(marker => marker.record.id));
  const isItemOutliving = database.items
    .getCollection(listId)
    .getEntries()
    .some(({ record }) => !markedIds.has(record.id) && !isMarker(record));
  return isListOutliving || isItemOutliving
    ? [
        ...listPurgeMarkers.map(marker => planRefill(database, marker)),
        ...ownDeletionMarkers.map(acceptMarker),
      ]
    : markers.map(acceptMarker);
};
