import { isEqual, once } from 'es-toolkit';
import {
  deleteRecord,
  editRecord,
  isLive,
  isMarker,
  mapTaggedRecord,
  tagRecords,
} from '../../domain/records';
import { MIN_TIMESTAMP } from '../../domain/time';
import type { Clock } from '../../services/clock';
import type { RecordBatch, Stamped, TaggedRecord } from '../../types/records';
import type { Undo } from '../types';
import type { Change, Database } from './database';
import type { Entry } from './entries';

/** Stores stamped records as one local edit, and returns the function that reverts it. */
export type CommitEdit = (records: Partial<RecordBatch>) => Undo;

interface RecordEdit {
  before: Entry<Stamped> | undefined;
  after: TaggedRecord;
}

const getFields = (record: Stamped): Record<string, unknown> => ({ ...record });

/** Returns the former value of each field that the edit changed and no later edit has changed. */
const getRevertPatch = (before: Stamped, after: Stamped, current: Stamped): object => {
  const afterFields = getFields(after);
  const currentFields = getFields(current);
  return Object.fromEntries(
    Object.entries(before).filter(
      ([field, value]) =>
        field !== 'updatedAt' &&
        !isEqual(value, afterFields[field]) &&
        isEqual(currentFields[field], afterFields[field]),
    ),
  );
};

const planRevert = (database: Database, { before, after }: RecordEdit, now: number): Change[] => {
  const current = database.findEntry(after);
  if (!current || isMarker(current.record)) {
    return [];
  }
  if (!before || isMarker(before.record)) {
    const deleted = mapTaggedRecord(current, record => deleteRecord(record, now));
    return isLive(current.record) ? [{ ...deleted, revertedTo: MIN_TIMESTAMP }] : [];
  }
  const patch = getRevertPatch(before.record, after.record, current.record);
  if (Object.keys(patch).length === 0) {
    return [];
  }
  const reverted = mapTaggedRecord(current, record => editRecord(record, patch, now));
  const wasEditedSince = current.record.updatedAt !== after.record.updatedAt;
  const revertedTo = wasEditedSince ? undefined : (before.revertedTo ?? before.record.updatedAt);
  return [{ ...reverted, revertedTo }];
};

const isCreation = ({ before }: RecordEdit): boolean => !before || isMarker(before.record);

/** A created list is deleted like any other: its record alone, so that it can come back whole. */
const omitItemsOfCreatedLists = (edits: RecordEdit[]): RecordEdit[] => {
  const createdListIds = new Set(
    edits
      .filter(edit => edit.after.kind === 'checklist' && isCreation(edit))
      .map(edit => edit.after.record.id),
  );
  return edits.filter(
    ({ after }) => after.kind !== 'item' || !createdListIds.has(after.record.checklistId),
  );
};

export const createCommitEdit =
  (database: Database, clock: Clock): CommitEdit =>
  records => {
    const edits = tagRecords(records)
      .map(after => ({ before: database.findEntry(after), after }))
      .filter(({ before, after }) => !before || before.record.updatedAt <= after.record.updatedAt);
    database.applyChanges(edits.map(edit => edit.after));
    return once(() => {
      const now = clock.getTime();
      database.applyChanges(
        omitItemsOfCreatedLists(edits).flatMap(edit => planRevert(database, edit, now)),
      );
    });
  };
