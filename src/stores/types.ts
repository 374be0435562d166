import type { ZodType } from 'zod';
import type { StoreApi } from 'zustand/vanilla';
import type { CategoryNameError } from '../domain/categories';
import type { UnreadableReason } from '../domain/envelope';
import type { Suggestion } from '../domain/suggestions';
import type { Entitlement, FreeLimit } from '../types/billing';
import type {
  Category,
  CategoryFields,
  Checklist,
  Item,
  ItemFields,
  ListFields,
  Progress,
  RecordBatch,
} from '../types/records';
import type { Settings } from '../types/settings';
import type { SyncStatus } from '../types/sync';

export type { Suggestion };

export type ReadonlyStore<State> = Pick<
  StoreApi<State>,
  'getState' | 'getInitialState' | 'subscribe'
>;

/** A small persisted object, stored under one key. */
export interface DocumentStore<State> extends ReadonlyStore<State> {
  updateState(patch: Partial<State>): void;
}

export interface StorageStatus {
  loadPhase: 'loading' | 'ready' | 'failed';
  /** True while a failed write is waiting for its retry. */
  hasWriteError: boolean;
  /** Set when stored data was preserved but not opened. */
  unreadableData: UnreadableReason | null;
}

export interface Persistence extends ReadonlyStore<StorageStatus> {
  /** Registers a document. Must be called before `loadData`. */
  createDocumentStore<State extends object>(
    key: string,
    schema: ZodType<State>,
    defaults: State,
  ): DocumentStore<State>;
  /** Writes pending changes now. Resolves to false if the write fails. */
  flushWrites(): Promise<boolean>;
}

/** The maps include soft-deleted records. A map keeps its identity until its content changes. */
export interface LibraryState {
  categories: ReadonlyMap<string, Category>;
  lists: ReadonlyMap<string, Checklist>;
  progressByListId: ReadonlyMap<string, Progress>;
  /** Has an entry only for lists whose items are loaded. Each inner map is in manual order. */
  itemsByListId: ReadonlyMap<string, ReadonlyMap<string, Item>>;
}

/** Reverts the fields that an action changed, as a new edit. Never blocked by a free limit. */
export type Undo = () => void;

export type LimitedResult<Value> = { blockedBy: FreeLimit } | ({ blockedBy: null } & Value);

export interface SearchResult {
  list: Checklist;
  /** The first matching item; null if only the title or note matches. */
  matchedItem: Item | null;
}

export interface LibraryStore extends ReadonlyStore<LibraryState> {
  /** Rejects if storage cannot be read; a later call retries. */
  loadItems(listId: string): Promise<void>;
  loadAllItems(): Promise<void>;
  /**
   * Stores already stamped records as one atomic local edit, skipping any that is older than the
   * stored version. Their lists must be loaded or new. Throws, storing nothing, if one is invalid.
   */
  commitRecords(records: Partial<RecordBatch>): Undo;
  /** Returns the number of days, rounded up, until a deleted list is purged. */
  getDaysUntilPurge(listId: string): number;
  /** Searches active, then archived lists and their loaded items, ignoring case and accents. */
  searchLists(query: string): SearchResult[];
  /** Completes `typedText` from loaded items, omitting what is already unticked in `listId`. */
  getSuggestions(listId: string, typedText: string): Suggestion[];
  /** Given a backup's live records, loads their lists and returns those to pass to `commitRecords`. */
  planBackupRestore(records: RecordBatch): Promise<RecordBatch>;
}

/** Text is trimmed. A blank title, or text over its length limit, throws a RangeError. */
export interface ListActions {
  /** Returns the free limit that blocks one more active list, if any. */
  checkNewList(): FreeLimit | null;
  createList(
    fields: Pick<ListFields, 'title'> & Partial<ListFields>,
    options?: { source: Checklist['source']; items: ItemFields[] },
  ): LimitedResult<{ listId: string }>;
  updateList(listId: string, fields: Partial<ListFields>): void;
  duplicateList(listId: string): Promise<LimitedResult<{ listId: string }>>;
  archiveList(listId: string): Undo;
  unarchiveList(listId: string): LimitedResult<object>;
  deleteList(listId: string): Undo;
  restoreList(listId: string): LimitedResult<object>;
  /** Reports each list made by `createList` or `duplicateList`. Returns an unsubscribe function. */
  subscribeToCreation(listener: (list: Checklist) => void): () => void;
}

/**
 * Every action requires the items of `listId` to be loaded, and ignores an unknown `itemId`. Text
 * is trimmed; blank text, or text over the length limit, throws a RangeError.
 */
export interface ItemActions {
  /** Returns how many items the list can still take: `Infinity` for Pro. */
  getRemainingCapacity(listId: string): number;
  /** Appends the leading `items` that fit under the free limit. */
  addItems(
    listId: string,
    items: ItemFields[],
  ): { addedIds: string[]; blockedBy: FreeLimit | null; undo: Undo };
  toggleItem(listId: string, itemId: string): void;
  setItemText(listId: string, itemId: string, text: string): void;
  /** Positions the item directly after `afterItemId` in manual order, or first if that is null. */
  reorderItem(listId: string, itemId: string, afterItemId: string | null): void;
  deleteItem(listId: string, itemId: string): Undo;
  moveItemToList(
    listId: string,
    itemId: string,
    targetListId: string,
  ): Promise<LimitedResult<{ undo: Undo }>>;
  uncheckAllItems(listId: string): Undo;
  clearCompletedItems(listId: string): Undo;
  sortItemsAlphabetically(listId: string): Undo;
}

export interface CategoryActions {
  /** Creates a category if `categoryId` is null; otherwise updates it and its same-name duplicates. */
  saveCategory(
    categoryId: string | null,
    fields: CategoryFields,
  ): { error: CategoryNameError } | { error: null; categoryId: string };
  deleteCategory(categoryId: string): void;
}

export interface SyncController extends ReadonlyStore<SyncStatus> {
  setSyncEnabled(isEnabled: boolean): Promise<void>;
  /** Resolves when a run that started after this call has ended. Never rejects. */
  syncNow(): Promise<void>;
  /** Resolves the `needsConfirmation` phase by uploading this device's data. */
  confirmUpload(): Promise<void>;
}

export interface DataStores {
  persistence: Persistence;
  settings: DocumentStore<Settings>;
  entitlement: DocumentStore<Entitlement>;
  library: LibraryStore;
  lists: ListActions;
  items: ItemActions;
  categories: CategoryActions;
  sync: SyncController;
  /** Reads documents, categories and lists. On failure sets `loadPhase`; call again to retry. */
  loadData(): Promise<void>;
  /** Starts item preloading, purging and sync triggers. Returns a function that stops them. */
  startBackgroundTasks(): () => void;
}
