import { getListId, getRecordKey, isLive, isMarker } from '../../domain/records';
import { compareTimes, selectWinner } from '../../domain/sync/merge';
import type { Stamped, TaggedRecord } from '../../types/records';
import type { Change } from '../library/database';
import type { Entry } from '../library/entries';
import { getUnpurgedRecord } from '../library/recordMaps';
import { collectRecords } from './collectRecords';
import { resolveMarkers } from './resolveMarkers';
import { isCurrentVersion, isUnsent, type RunContext } from './runContext';

interface PullState {
  /** Markers that would erase local content, by record key. They apply after the last page. */
  deferredMarkers: Map<string, TaggedRecord>;
  needsFullPull: boolean;
}

/**
 * Handles a list that was purged here while sync was off and now returns. Its items are still in
 * iCloud, before the cursor. Sending their markers would erase them, so they are pulled again.
 */
const planItemRefetch = (context: RunContext, pull: PullState, listId: string): Change[] => {
  const unsentMarkers = context.database.items
    .getCollection(listId)
    .getEntries()
    .filter(entry => isMarker(entry.record) && isLive(entry.record) && isUnsent(context, entry));
  if (unsentMarkers.length > 0) {
    pull.needsFullPull = true;
    context.syncState.updateState({ cursor: null });
  }
  return unsentMarkers.map(({ record }) => ({ kind: 'item', record, isRemoval: true }));
};

/**
 * True if `remote` is an item whose purge with its list has yet to reach iCloud. Taking it back
 * would leave it without a list.
 */
const isAwaitingPurge = (context: RunContext, local: Entry<Stamped>, remote: TaggedRecord) =>
  remote.kind === 'item' &&
  isMarker(local.record) &&
  isUnsent(context, local) &&
  compareTimes(local.record, remote.record) === 0 &&
  !getUnpurgedRecord(context.database.lists.getEntry(remote.record.checklistId));

const planMerge = (context: RunContext, pull: PullState, remote: TaggedRecord): Change[] => {
  const accepted: Change = { ...remote, sentEpoch: context.syncState.getState().epoch };
  const local = context.database.findEntry(remote);
  if (!local) {
    return [accepted];
  }
  pull.deferredMarkers.delete(getRecordKey(remote));
  const winner = selectWinner(local.record, remote.record);
  if (winner === 'identical') {
    return isUnsent(context, local) ? [{ ...local, sentEpoch: accepted.sentEpoch }] : [];
  }
  if (winner === 'existing') {
    // A stale device's refill can replace a version that was already sent, so it is sent again.
    return isUnsent(context, local) ? [] : [{ ...local, sentEpoch: undefined }];
  }
  if (isMarker(remote.record) && !isMarker(local.record)) {
    pull.deferredMarkers.set(getRecordKey(remote), remote);
    return [];
  }
  if (remote.kind === 'checklist' && isMarker(local.record) && !isMarker(remote.record)) {
    return [...planItemRefetch(context, pull, remote.record.id), accepted];
  }
  return isAwaitingPurge(context, local, remote) ? [] : [accepted];
};

const mergeRecords = (context: RunContext, pull: PullState, records: TaggedRecord[]) =>
  context.database.applyChanges(records.flatMap(remote => planMerge(context, pull, remote)));

/** Nothing local is deleted because iCloud lost it: those records are queued to be sent again. */
const requeueRecords = async (context: RunContext, recordKeys: string[]) => {
  const { database } = context;
  const keySet = new Set(recordKeys);
  const sentRecords = await collectRecords(context, entry => !isUnsent(context, entry));
  database.applyChanges(
    sentRecords.filter(sent => keySet.has(getRecordKey(sent)) && isCurrentVersion(context, sent)),
  );
};

/** Applies the markers one list at a time. Resolves to false if some have to wait. */
const applyMarkers = async (context: RunContext, markers: Iterable<TaggedRecord>) => {
  const markersByListId = new Map<string | null, TaggedRecord[]>();
  for (const marker of markers) {
    const group = markersByListId.get(getListId(marker)) ?? [];
    group.push(marker);
    markersByListId.set(getListId(marker), group);
  }
  let areAllApplied = true;
  for (const [listId, group] of markersByListId) {
    await context.yieldIfDue();
    const changes = resolveMarkers(context, listId, group);
    context.database.applyChanges(changes ?? []);
    areAllApplied &&= changes !== null;
  }
  return areAllApplied;
};

/**
 * Merges `knownRecords`, then every change after the stored cursor. The cursor is stored in the
 * same write as its page, and never moves past a marker that is not applied yet.
 */
export const pullChanges = async (
  context: RunContext,
  knownRecords: TaggedRecord[] = [],
): Promise<void> => {
  const { syncState, cloud } = context;
  const pull: PullState = { deferredMarkers: new Map(), needsFullPull: false };
  let { cursor } = syncState.getState();
  if (cursor === null) {
    syncState.updateState({ epoch: syncState.getState().epoch + 1 });
  }
  mergeRecords(context, pull, knownRecords);

  let processedCount = 0;
  let hasMore = true;
  while (hasMore) {
    context.reportProgress({ direction: 'pull', processedCount, totalCount: null });
    const page = await cloud.pull(cursor);
    if (page.removedKeys.length > 0) {
      await requeueRecords(context, page.removedKeys);
    }
    mergeRecords(context, pull, page.records);
    ({ cursor, hasMore } = page);
    if (pull.deferredMarkers.size === 0 && !pull.needsFullPull) {
      syncState.updateState({ cursor });
    }
    processedCount += page.records.length;
    await context.yieldIfDue();
  }

  if (pull.needsFullPull) {
    await pullChanges(context);
  } else if (await applyMarkers(context, pull.deferredMarkers.values())) {
    syncState.updateState({ cursor });
  }
};
