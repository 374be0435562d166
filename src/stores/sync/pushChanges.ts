import { chunk, differenceBy, partition } from 'es-toolkit';
import { getListId, getRecordKey, isMarker } from '../../domain/records';
import { SyncError } from '../../domain/sync/SyncError';
import type { PushResult } from '../../services/syncStore';
import type { TaggedRecord } from '../../types/records';
import { planCategoryPurge, planListPurge } from '../library/purge';
import { collectRecords } from './collectRecords';
import { getPurgeCriteria, isCurrentVersion, isUnsent, type RunContext } from './runContext';

const BATCH_SIZE = 200;

interface PushOutcome extends Pick<PushResult, 'failure'> {
  /** Versions in iCloud that this device has yet to merge: newer edits, and its own markers. */
  unmergedRecords: TaggedRecord[];
}

const pushInBatches = async (
  context: RunContext,
  records: TaggedRecord[],
  onSaved?: (savedRecords: TaggedRecord[]) => void,
): Promise<PushResult[]> => {
  const results: PushResult[] = [];
  for (const batch of chunk(records, BATCH_SIZE)) {
    const processedCount = results.length * BATCH_SIZE;
    context.reportProgress({ direction: 'push', processedCount, totalCount: records.length });
    const result = await context.cloud.push(batch);
    results.push(result);
    onSaved?.(result.savedRecords);
    if (result.failure === 'cloudFull') {
      break;
    }
    await context.yieldIfDue();
  }
  return results;
};

/**
 * Sends the marker of a list only once iCloud has those of its items. Other devices can then take
 * an item that has no marker as proof of a newer edit.
 */
const pushInOrder: typeof pushInBatches = async (context, records, onSaved) => {
  const [listMarkers, others] = partition(
    records,
    ({ kind, record }) => kind === 'checklist' && isMarker(record),
  );
  const results = await pushInBatches(context, others, onSaved);
  if (listMarkers.length === 0) {
    return results;
  }
  const settledRecords = results.flatMap(({ savedRecords, newerRecords }) => [
    ...savedRecords,
    ...newerRecords.filter(({ record }) => isMarker(record)),
  ]);
  const blockedListIds = new Set(differenceBy(others, settledRecords, getRecordKey).map(getListId));
  const readyMarkers = listMarkers.filter(marker => !blockedListIds.has(marker.record.id));
  return [...results, ...(await pushInBatches(context, readyMarkers, onSaved))];
};

/** A record that was edited while its previous version was being sent stays unsent. */
const markSent = (context: RunContext, savedRecords: TaggedRecord[]) => {
  const sentEpoch = context.syncState.getState().epoch;
  context.database.applyChanges(
    savedRecords
      .filter(saved => isCurrentVersion(context, saved))
      .map(saved => ({ ...saved, sentEpoch })),
  );
};

const collectDueMarkers = async (context: RunContext): Promise<TaggedRecord[]> => {
  const { database } = context;
  const criteria = getPurgeCriteria(context);
  const markerGroups = [planCategoryPurge(database, criteria)];
  for (const { record } of database.lists.getEntries()) {
    markerGroups.push(planListPurge(database, record.id, criteria));
    await context.yieldIfDue();
  }
  return markerGroups.flat();
};

/**
 * Sends the unsent records, then a marker for each record that is due for purging. Must follow a
 * complete pull. The device keeps the purged content until it pulls those markers back, so it can
 * still refill a list that another device edited in the meantime.
 */
export const pushChanges = async (context: RunContext): Promise<PushOutcome> => {
  const unsentRecords = await collectRecords(context, entry => isUnsent(context, entry));
  // Otherwise a kill during the push could leave half of an edit in iCloud and none on the device.
  if (!(await context.persistence.flushWrites())) {
    throw new SyncError('failed', 'Changes are not sent until they are stored on the device.');
  }
  const editResults = await pushInOrder(context, unsentRecords, saved => markSent(context, saved));
  const purgeResults = await pushInOrder(context, await collectDueMarkers(context));

  const results = [...editResults, ...purgeResults];
  const failures = results.map(result => result.failure).filter(failure => failure !== null);
  return {
    failure: failures.includes('cloudFull') ? 'cloudFull' : (failures[0] ?? null),
    unmergedRecords: [
      ...results.flatMap(result => result.newerRecords),
      ...purgeResults.flatMap(result => result.savedRecords),
    ],
  };
};
