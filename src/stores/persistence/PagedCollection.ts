import { z } from 'zod';
import { decodeEnvelope, encodeEnvelope } from '../../domain/envelope';
import type { Validator } from '../../domain/recordSchemas';
import type { Stamped } from '../../types/records';
import { splitIntoPages } from './pageLayout';
import type { StorageContext } from './storageContext';
import type { Serializer, WriteBatch } from './writeQueue';

const pageSchema = z.array(z.unknown());

interface Page<Entry> {
  key: string;
  slots: Slot<Entry>[];
  /** Entries that failed validation. They are written back unchanged. */
  unreadableEntries: unknown[];
}

interface Slot<Entry> {
  entry: Entry;
  page: Page<Entry>;
}

/** Entries by record id, stored in pages of bounded size. A change rewrites only its own page. */
export class PagedCollection<Entry extends { record: Stamped }> {
  private readonly slotsById = new Map<string, Slot<Entry>>();
  private readonly dirtyPages = new Set<Page<Entry>>();
  /** The page that takes new entries. */
  private openPage: Page<Entry> | null = null;

  constructor(
    private readonly keyPrefix: string,
    private readonly entrySchema: Validator<Entry>,
    private readonly context: StorageContext,
  ) {}

  /** Adds the entries of a stored page. An unreadable page is reported and never written. */
  loadPage(key: string, json: string): void {
    const decoded = decodeEnvelope(json, pageSchema);
    if (decoded.error) {
      this.context.reportUnreadable(key, decoded.error);
      return;
    }
    const page: Page<Entry> = { key, slots: [], unreadableEntries: [] };
    for (const rawEntry of decoded.data) {
      if (z.validate(this.entrySchema, rawEntry)) {
        this.loadEntry(rawEntry, page);
      } else {
        page.unreadableEntries.push(rawEntry);
        this.context.reportUnreadable(key, 'corrupt');
      }
    }
    if (!this.openPage || page.slots.length < this.openPage.slots.length) {
      this.openPage = page;
    }
  }

  getEntry(id: string): Entry | undefined {
    return this.slotsById.get(id)?.entry;
  }

  getEntries(): Entry[] {
    return Array.from(this.slotsById.values(), slot => slot.entry);
  }

  setEntry(entry: Entry): void {
    let slot = this.slotsById.get(entry.record.id);
    if (slot) {
      slot.entry = entry;
    } else {
      slot = this.addSlot(entry, this.openPage ?? this.openNewPage());
    }
    this.dirtyPages.add(slot.page);
    this.context.scheduleWrite(this.serializeDirtyPages);
  }

  removeEntry(id: string): void {
    const slot = this.slotsById.get(id);
    if (slot) {
      this.removeSlot(slot);
      this.context.scheduleWrite(this.serializeDirtyPages);
    }
  }

  /**
   * A record is in two pages if it was stored again while the first page was unreadable. The newer
   * version is kept, and the next write drops the other.
   */
  private loadEntry(entry: Entry, page: Page<Entry>): void {
    const duplicate = this.slotsById.get(entry.record.id);
    if (duplicate && duplicate.entry.record.updatedAt >= entry.record.updatedAt) {
      this.dirtyPages.add(page);
      return;
    }
    if (duplicate) {
      this.removeSlot(duplicate);
    }
    this.addSlot(entry, page);
  }

  private addSlot(entry: Entry, page: Page<Entry>): Slot<Entry> {
    const slot = { entry, page };
    page.slots.push(slot);
    this.slotsById.set(entry.record.id, slot);
    return slot;
  }

  private removeSlot(slot: Slot<Entry>): void {
    slot.page.slots = slot.page.slots.filter(other => other !== slot);
    this.slotsById.delete(slot.entry.record.id);
    this.dirtyPages.add(slot.page);
  }

  private openNewPage(): Page<Entry> {
    const key = this.context.createKey(this.keyPrefix);
    this.openPage = { key, slots: [], unreadableEntries: [] };
    return this.openPage;
  }

  private readonly serializeDirtyPages: Serializer = batch => {
    this.dirtyPages.forEach(page => this.serializePage(page, batch));
    this.dirtyPages.clear();
  };

  /** Writes `dirtyPage` to `batch`, moving the entries that exceed its budget to new pages. */
  private serializePage(dirtyPage: Page<Entry>, batch: WriteBatch): void {
    const serializedSlots = dirtyPage.slots.map(slot => ({
      slot,
      json: JSON.stringify(slot.entry),
    }));
    splitIntoPages(serializedSlots).forEach((group, groupIndex) => {
      const page = groupIndex === 0 ? dirtyPage : this.openNewPage();
      page.slots = group.map(({ slot }) => slot);
      page.slots.forEach(slot => (slot.page = page));
      const entryJsons = [
        ...group.map(({ json }) => json),
        ...page.unreadableEntries.map(entry => JSON.stringify(entry)),
      ];
      batch.values.set(page.key, encodeEnvelope(`[${entryJsons.join(',')}]`));
      if (entryJsons.length === 0) {
        batch.obsoleteKeys.push(page.key);
        this.openPage = this.openPage === page ? null : this.openPage;
      }
    });
  }
}
