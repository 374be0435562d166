import { attemptAsync } from 'es-toolkit';
import { createBackupFile, type BackupFile } from '../../domain/export/backupFile';
import { getLibraryBaseName, getListBaseName } from '../../domain/export/fileNames';
import { formatTextExport } from '../../domain/export/textExport';
import { getOrderedItems } from '../../domain/items';
import { getActiveLists, getArchivedLists } from '../../domain/lists';
import { sortByManualOrder } from '../../domain/order';
import { isLive } from '../../domain/records';
import type { Services } from '../../services';
import type { OutputFile } from '../../services/files';
import type { Checklist, RecordBatch } from '../../types/records';
import type { DataStores, LibraryState, LibraryStore } from '../types';
import { yieldToEventLoop } from './yieldToEventLoop';

export const EXPORT_FORMATS = ['both', 'backup', 'text'] as const;
export type ExportFormat = (typeof EXPORT_FORMATS)[number];

export interface ExportRequest {
  /** Exports all lists if omitted. */
  listId?: string;
  format: ExportFormat;
  /** Set once the user has agreed to export although some stored data is unreadable. */
  allowsIncompleteData?: boolean;
}

export type ExportError = 'loadFailed' | 'unreadableData' | 'insufficientSpace' | 'writeFailed';

type ExportResult = 'shared' | 'cancelled' | 'proRequired' | ExportError;

/** Returns the active, then the archived lists; only the list `listId` if that is given. */
export const selectExportedLists = (lists: LibraryState['lists'], listId?: string): Checklist[] =>
  [...getActiveLists(lists), ...getArchivedLists(lists)].filter(
    list => !listId || list.id === listId,
  );

/** Rejects unless the items of every exported list are loaded. */
const loadRecords = async (library: LibraryStore, listId?: string): Promise<RecordBatch> => {
  await (listId ? library.loadItems(listId) : library.loadAllItems());
  const { categories, lists, itemsByListId } = library.getState();
  const checklists = selectExportedLists(lists, listId);
  return {
    categories: sortByManualOrder(categories.values()).filter(
      category => isLive(category) && (!listId || category.id === checklists[0]?.categoryId),
    ),
    checklists,
    items: checklists.flatMap(list => {
      const items = itemsByListId.get(list.id);
      if (!items) {
        throw new Error(`The items of list ${list.id} are not loaded.`);
      }
      return getOrderedItems(items);
    }),
  };
};

const createOutputFiles = (
  backup: BackupFile,
  baseName: string,
  format: ExportFormat,
): OutputFile[] => {
  const outputFiles: OutputFile[] = [];
  if (format !== 'text') {
    outputFiles.push({
      name: `${baseName}.json`,
      mimeType: 'application/json',
      content: JSON.stringify(backup),
    });
  }
  if (format !== 'backup') {
    outputFiles.push({
      name: `${baseName}.txt`,
      mimeType: 'text/plain',
      content: formatTextExport(backup),
    });
  }
  return outputFiles;
};

/** Writes the requested files and opens the share sheet. Only `shared` means that data left the app. */
export const exportLists = async (
  { library, settings, entitlement, persistence }: DataStores,
  { files, clock }: Pick<Services, 'files' | 'clock'>,
  { listId, format, allowsIncompleteData = false }: ExportRequest,
): Promise<ExportResult> => {
  if (!entitlement.getState().isPro) {
    return 'proRequired';
  }
  await yieldToEventLoop(clock);
  const [, records] = await attemptAsync(() => loadRecords(library, listId));
  if (!records) {
    return 'loadFailed';
  }
  if (persistence.getState().unreadableData && !allowsIncompleteData) {
    return 'unreadableData';
  }
  const now = clock.getTime();
  const backup = createBackupFile(records, settings.getState(), now);
  const baseName = listId
    ? getListBaseName(records.checklists[0]?.title ?? '')
    : getLibraryBaseName(now);
  try {
    return await files.shareFiles(createOutputFiles(backup, baseName, format));
  } catch {
    return 'writeFailed';
  }
};
