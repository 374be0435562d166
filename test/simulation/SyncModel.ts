import assert from 'node:assert/strict';
import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import { groupBy, isEqual, omit } from 'es-toolkit';
import type { Category, Checklist, Item, RecordBatch } from '../../src/types/records';
import { MAX_CLOCK_JUMP_MS } from './syncHistory';

/** The least real time in which a device's clock can advance 30 days. Requests add a little. */
const MIN_RETENTION_MS = 30 * millisecondsInDay - MAX_CLOCK_JUMP_MS - millisecondsInMinute;

type AnyRecord = Category | Checklist | Item;

interface Edit {
  deviceIndex: number;
  /** The version that the edit should have produced. */
  version: AnyRecord;
  realTime: number;
  isStored: boolean;
  /** For an edit of a list, the items that the device showed in it. */
  visibleItemIds: string[];
}

const getStamp = ({ version }: Edit) => Date.parse(version.updatedAt);
const getLatestStamp = (edits: Edit[]) => Math.max(...edits.map(getStamp));
const getLatestEdits = (edits: Edit[]) =>
  edits.filter(edit => getStamp(edit) === getLatestStamp(edits));
const isDeletion = ({ version }: Edit) => version.deletedAt !== null;
const getContent = (record: AnyRecord) => omit(record, ['updatedAt', 'deletedAt']);

/**
 * The oracle: a log of the users' edits, from which it derives the permitted final states. It uses
 * none of the app's code and knows nothing of cursors, queues or markers.
 */
export class SyncModel {
  realTime = 0;
  private edits: Edit[] = [];

  logVersion(deviceIndex: number, version: AnyRecord, visibleItemIds: string[] = []): void {
    const { realTime } = this;
    this.edits.push({ deviceIndex, version, realTime, isStored: false, visibleItemIds });
  }

  /** Logs an edit of `base`, the version that the device showed, at the device's `clockTime`. */
  logEdit<Value extends AnyRecord>(
    deviceIndex: number,
    clockTime: number,
    base: Value,
    change: Partial<Value> | 'delete',
    visibleItemIds: string[],
  ): void {
    const updatedAt = new Date(Math.max(clockTime, Date.parse(base.updatedAt) + 1)).toISOString();
    const patch = change === 'delete' ? { deletedAt: updatedAt } : change;
    this.logVersion(deviceIndex, { ...base, ...patch, updatedAt }, visibleItemIds);
  }

  logWrite(deviceIndex: number): void {
    for (const edit of this.edits) {
      edit.isStored ||= edit.deviceIndex === deviceIndex;
    }
  }

  /** A kill discards exactly the edits that the device had not written. */
  logKill(deviceIndex: number): void {
    this.edits = this.edits.filter(edit => edit.isStored || edit.deviceIndex !== deviceIndex);
  }

  /** Throws unless `batch` is a permitted state after every device has synced. */
  assertPermittedState(batch: RecordBatch): void {
    const records = [...batch.categories, ...batch.checklists, ...batch.items];
    const recordsById = new Map(records.map(record => [record.id, record]));
    const editsById = groupBy(this.edits, edit => edit.version.id);
    for (const record of records) {
      assert.ok(record.id in editsById, `Record ${record.id} was never created.`);
    }
    for (const item of batch.items) {
      assert.ok(recordsById.has(item.checklistId), `Item ${item.id} has no list.`);
    }
    for (const [id, edits] of Object.entries(editsById)) {
      const record = recordsById.get(id);
      if (record) {
        this.assertPermittedVersion(record, edits);
      } else {
        this.assertPermittedAbsence(id, edits);
      }
    }
  }

  private isPastRetention(edit: Edit): boolean {
    return this.realTime - edit.realTime >= MIN_RETENTION_MS;
  }

  /** Returns the edits of the list that the edited item is in; none for other records. */
  private getListEdits({ version }: Edit): Edit[] {
    return 'checklistId' in version
      ? this.edits.filter(edit => edit.version.id === version.checklistId)
      : [];
  }

  /** True if a device can have purged this item edit together with the item's list. */
  private isPurgeableWithList(edit: Edit): boolean {
    return (
      this.isPastRetention(edit) &&
      this.getListEdits(edit).some(other => isDeletion(other) && this.isPastRetention(other))
    );
  }

  private isPurgeable(edit: Edit): boolean {
    return (isDeletion(edit) && this.isPastRetention(edit)) || this.isPurgeableWithList(edit);
  }

  private assertPermittedAbsence(id: string, edits: Edit[]): void {
    assert.ok(
      getLatestEdits(edits).some(edit => this.isPurgeable(edit)),
      `Record ${id} was lost.`,
    );
    const latestListEdits = getLatestEdits(edits.flatMap(edit => this.getListEdits(edit)));
    const isKeptByListEdit =
      latestListEdits.length > 0 &&
      latestListEdits.every(edit => !isDeletion(edit) && edit.visibleItemIds.includes(id));
    assert.ok(
      !isKeptByListEdit || edits.some(isDeletion),
      `Item ${id} did not return with its list.`,
    );
  }

  private assertPermittedVersion(record: AnyRecord, edits: Edit[]): void {
    const stamp = Date.parse(record.updatedAt);
    assert.ok(
      record.deletedAt !== null || !getLatestEdits(edits).some(isDeletion),
      `Record ${record.id} returned without an edit newer than its deletion.`,
    );
    assert.ok(
      stamp >= getLatestStamp(edits.filter(edit => !this.isPurgeableWithList(edit))),
      `An edit of record ${record.id} was lost to an older one.`,
    );
    const winningEdits = edits.filter(
      edit => getStamp(edit) === stamp && edit.version.deletedAt === record.deletedAt,
    );
    // A purged version can be refilled from a device that has only an earlier one.
    const candidates = winningEdits.some(edit => this.isPurgeable(edit)) ? edits : winningEdits;
    assert.ok(
      candidates.some(edit => isEqual(getContent(edit.version), getContent(record))),
      `Record ${record.id} differs from the edit that should have won.`,
    );
  }
}
