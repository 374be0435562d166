import { createMemoryStorage, type MemoryStorage } from '../../../dev/standIns/memoryStorage';
import { getOrderedItems } from '../../../src/domain/items';
import { getActiveLists, getDeletedLists } from '../../../src/domain/lists';
import { sortByManualOrder } from '../../../src/domain/order';
import type { Clock } from '../../../src/services/clock';
import type { IdGenerator } from '../../../src/services/idGenerator';
import type { SyncStore } from '../../../src/services/syncStore';
import { createDataStores } from '../../../src/stores/createDataStores';
import type { DataStores } from '../../../src/stores/types';
import type { Item, RecordBatch } from '../../../src/types/records';
import { createManualClock } from './manualClock';
import {
  createManualConnectivity,
  createManualLifecycle,
  createSequentialIdGenerator,
} from './manualServices';

export interface TestDeviceOptions {
  storage?: MemoryStorage;
  idGenerator?: IdGenerator;
  createSyncStore?(clock: Clock): SyncStore;
}

/** Resolves once every promise chain that waits for no timer has settled. */
export const flushPromises = () => new Promise<void>(resolve => setImmediate(resolve));

/** The real data stores on manual services, with shorthands for arranging and reading data. */
export class TestDevice {
  storage: MemoryStorage;
  clock = createManualClock();
  connectivity = createManualConnectivity();
  lifecycle = createManualLifecycle();
  stores: DataStores;
  private readonly idGenerator: IdGenerator;

  constructor(private readonly options: TestDeviceOptions = {}) {
    this.storage = options.storage ?? createMemoryStorage();
    this.idGenerator = options.idGenerator ?? createSequentialIdGenerator();
    this.stores = this.createStores();
  }

  async loadLibrary(): Promise<void> {
    await this.stores.loadData();
    await this.stores.library.loadAllItems();
  }

  /** Replaces the app with an unloaded one. The old one keeps services that nothing observes. */
  killApp(): void {
    const isOnline = this.connectivity.isOnline();
    this.storage = createMemoryStorage(this.storage.values);
    this.clock = createManualClock(this.clock.getTime());
    this.lifecycle = createManualLifecycle();
    this.connectivity = createManualConnectivity();
    this.connectivity.setOnline(isOnline);
    this.stores = this.createStores();
  }

  /** Lets pending writes finish, then starts the app again from storage. */
  async restartApp(): Promise<void> {
    await this.stores.persistence.flushWrites();
    this.killApp();
    await this.loadLibrary();
  }

  /** Runs what the app runs when it opens: preloading, purging and, if it is on, sync. */
  async runBackgroundTasks(): Promise<void> {
    const stopTasks = this.stores.startBackgroundTasks();
    await flushPromises();
    stopTasks();
  }

  setPro(isPro: boolean): void {
    this.stores.entitlement.updateState({ isPro });
  }

  /** Creates a list with unticked items and returns its id. */
  createList(title: string, itemTexts: string[] = []): string {
    const items = itemTexts.map(text => ({ text, done: false }));
    const result = this.stores.lists.createList({ title }, { source: 'manual', items });
    if (result.blockedBy) {
      throw new Error(`createList was blocked by the "${result.blockedBy}" limit.`);
    }
    return result.listId;
  }

  /** Creates a category and returns its id. */
  createCategory(name: string): string {
    const fields = { name, icon: 'cart', color: '#4F46E5' };
    const result = this.stores.categories.saveCategory(null, fields);
    if (result.error) {
      throw new Error(`saveCategory failed with "${result.error}".`);
    }
    return result.categoryId;
  }

  addItem(listId: string, text: string) {
    return this.stores.items.addItems(listId, [{ text, done: false }]);
  }

  toggleItem(listId: string, text: string): void {
    this.stores.items.toggleItem(listId, this.getItemId(listId, text));
  }

  renameItem(listId: string, text: string, newText: string): void {
    this.stores.items.setItemText(listId, this.getItemId(listId, text), newText);
  }

  deleteItem(listId: string, text: string) {
    return this.stores.items.deleteItem(listId, this.getItemId(listId, text));
  }

  getItems(listId: string): Item[] {
    return getOrderedItems(this.stores.library.getState().itemsByListId.get(listId) ?? new Map());
  }

  getItemId(listId: string, text: string): string {
    const item = this.getItems(listId).find(candidate => candidate.text === text);
    if (!item) {
      throw new Error(`List ${listId} has no item "${text}".`);
    }
    return item.id;
  }

  /** Returns the item texts in manual order, with "[x] " before each ticked one. */
  getItemLabels(listId: string): string[] {
    return this.getItems(listId).map(item => (item.done ? `[x] ${item.text}` : item.text));
  }

  getActiveTitles(): string[] {
    return getActiveLists(this.stores.library.getState().lists).map(list => list.title);
  }

  getDeletedTitles(): string[] {
    return getDeletedLists(this.stores.library.getState().lists).map(list => list.title);
  }

  /** Returns every loaded record, deleted ones included, in an order that all devices share. */
  getRecords(): RecordBatch {
    const { categories, lists, itemsByListId } = this.stores.library.getState();
    return {
      categories: sortByManualOrder(categories.values()),
      checklists: sortByManualOrder(lists.values()),
      items: sortByManualOrder([...itemsByListId.values()].flatMap(items => [...items.values()])),
    };
  }

  private createStores(): DataStores {
    const { storage, clock, idGenerator, connectivity, lifecycle } = this;
    const syncStore = this.options.createSyncStore?.(clock) ?? null;
    return createDataStores({ storage, clock, idGenerator, connectivity, lifecycle, syncStore });
  }
}

/** Returns a device whose library is loaded. */
export const startDevice = async ({
  isPro = false,
  ...options
}: TestDeviceOptions & { isPro?: boolean } = {}): Promise<TestDevice> => {
  const device = new TestDevice(options);
  await device.loadLibrary();
  device.setPro(isPro);
  return device;
};
