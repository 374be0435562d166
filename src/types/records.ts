/** UTC timestamp in the format of `Date.prototype.toISOString`. */
export type Timestamp = string;

export const LIST_STYLES = ['plain', 'numbered', 'compact'] as const;
export type ListStyle = (typeof LIST_STYLES)[number];

export interface Category {
  id: string;
  name: string;
  icon: string;
  /** Light-appearance hex value of a palette colour. */
  color: string;
  sortIndex: number;
  createdAt: Timestamp;
  updatedAt: Timestamp;
  deletedAt: Timestamp | null;
}

export interface Checklist {
  id: string;
  title: string;
  note: string;
  categoryId: string | null;
  style: ListStyle;
  sinkCompleted: boolean;
  status: 'active' | 'archived';
  source: 'manual' | 'ai' | 'duplicate';
  sortIndex: number;
  createdAt: Timestamp;
  updatedAt: Timestamp;
  deletedAt: Timestamp | null;
}

export interface Item {
  id: string;
  /** Immutable: moving an item deletes it and creates a new one in the target list. */
  checklistId: string;
  text: string;
  done: boolean;
  doneAt: Timestamp | null;
  sortIndex: number;
  updatedAt: Timestamp;
  deletedAt: Timestamp | null;
}

export interface RecordBatch {
  categories: Category[];
  checklists: Checklist[];
  items: Item[];
}

/** Counts over the non-deleted items of one list. */
export interface Progress {
  doneCount: number;
  totalCount: number;
}

export type ListFields = Pick<
  Checklist,
  'title' | 'note' | 'categoryId' | 'style' | 'sinkCompleted'
>;
export type CategoryFields = Pick<Category, 'name' | 'icon' | 'color'>;
export type ItemFields = Pick<Item, 'text' | 'done'>;

/** The fields that every record has, and that a merge compares. */
export interface Stamped {
  id: string;
  updatedAt: Timestamp;
  deletedAt: Timestamp | null;
}

/** What remains of a purged record. `deletedAt` is null for an item purged with its list. */
export interface Marker extends Stamped {
  isPurged: true;
}

export type ItemMarker = Marker & Pick<Item, 'checklistId'>;

/** A record or its marker, tagged with its kind. */
export type TaggedRecord =
  | { kind: 'category'; record: Category | Marker }
  | { kind: 'checklist'; record: Checklist | Marker }
  | { kind: 'item'; record: Item | ItemMarker };
