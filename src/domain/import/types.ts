import type {
  Category,
  CategoryFields,
  Checklist,
  Item,
  ItemFields,
  RecordBatch,
} from '../../types/records';
import type { Settings } from '../../types/settings';

export type SkipReason =
  | 'tooLarge'
  | 'compressed'
  | 'notUtf8'
  | 'unknownKind'
  | 'invalidJson'
  | 'invalidCsv'
  | 'invalidData'
  | 'missingColumns'
  | 'newerVersion'
  | 'noItems'
  | 'coveredByBackup'
  | 'trashedNote'
  | 'textNote';

interface Skip {
  reason: SkipReason;
  /** The 1-based row at fault. Set for `invalidCsv`. */
  rowNumber?: number;
}

export interface SkippedFile extends Skip {
  fileName: string;
}

/** A difference between a list in the file and the list that arrives, which the preview reports. */
export interface ImportWarning {
  code:
    | 'overListLimit'
    | 'overItemLimit'
    | 'archivedByLimit'
    | 'cannotGrow'
    | 'duplicateTitle'
    | 'omittedLines'
    | 'omittedDetails'
    | 'truncatedItems'
    | 'truncatedTitle'
    | 'truncatedNote'
    | 'truncatedCategory';
  count: number;
}

/** A list read from a format that has no record ids. */
export interface ListDraft {
  /** Empty if the file gives none. */
  title: string;
  note: string;
  /** Empty for no category. */
  categoryName: string;
  isArchived: boolean;
  items: ItemFields[];
  warnings: ImportWarning[];
}

/** A draft that has its list id and item records. */
export interface StagedList extends ListDraft {
  id: string;
  items: Item[];
}

export interface ParsedBackup {
  /** Live records only. */
  records: RecordBatch;
  settings: Settings | null;
  warningsByListId: ReadonlyMap<string, ImportWarning[]>;
}

export type ParseResult =
  | { kind: 'drafts'; drafts: ListDraft[] }
  | { kind: 'backup'; backup: ParsedBackup }
  | ({ kind: 'skipped' } & Skip);

/** The content of all picked files. It does not depend on the library or the entitlement. */
export interface ImportSource {
  stagedLists: StagedList[];
  backups: ParsedBackup[];
  skippedFiles: SkippedFile[];
}

export interface ListPreview {
  id: string;
  title: string;
  category: CategoryFields | null;
  change: 'created' | 'restored' | 'updated';
  isArchived: boolean;
  /** Includes the items that exceed a free limit. */
  items: Item[];
  warnings: ImportWarning[];
}

/** The records to store for some lists, and the preview of those lists. */
export interface ListsPlan {
  records: RecordBatch;
  previews: ListPreview[];
}

/** The state of the device against which an import is planned. */
export interface PlanContext {
  categories: ReadonlyMap<string, Category>;
  lists: ReadonlyMap<string, Checklist>;
  itemsByListId: ReadonlyMap<string, ReadonlyMap<string, Item>>;
  settings: Settings;
  isPro: boolean;
  now: number;
  createId(): string;
}
