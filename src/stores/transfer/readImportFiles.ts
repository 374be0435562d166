import { attemptAsync } from 'es-toolkit';
import { isCoveredByBackup } from '../../domain/import/backupCoverage';
import { stageDrafts, type StagingContext } from '../../domain/import/drafts';
import { checkFile, parseFile, rejectBinaryFile } from '../../domain/import/parseFile';
import { createStepReporter, type ReportProgress } from '../../domain/import/progress';
import type { ImportSource, ParseResult, StagedList } from '../../domain/import/types';
import type { Services } from '../../services';
import type { PickedFile } from '../../services/files';
import { createTimeSlicer } from '../library/timeSlicer';

interface ReadOptions extends Pick<StagingContext, 'fallbackTitle'> {
  /** Receives the completed fraction, 0 to 1. */
  onProgress?(fraction: number): void;
  signal?: AbortSignal;
}

const readFile = async (file: PickedFile, reportProgress: ReportProgress): Promise<ParseResult> => {
  const reason = checkFile(file.name, file.sizeBytes);
  if (reason) {
    return { kind: 'skipped', reason };
  }
  const [, content] = await attemptAsync(() => file.readText());
  if (content === null) {
    return rejectBinaryFile(file.name);
  }
  // A parser can throw, as on nesting that overflows the stack. The other files are still read.
  const [, result] = await attemptAsync(() => parseFile(file.name, content, reportProgress));
  return result ?? { kind: 'skipped', reason: 'invalidData' };
};

const collectSource = async (
  pickedFiles: PickedFile[],
  context: StagingContext,
  reportProgress: ReportProgress,
): Promise<ImportSource> => {
  const source: ImportSource = { stagedLists: [], backups: [], skippedFiles: [] };
  const stagedFiles: { fileName: string; lists: StagedList[] }[] = [];
  for (const [index, file] of pickedFiles.entries()) {
    const reportFileProgress = createStepReporter(reportProgress, index, pickedFiles.length);
    const result = await readFile(file, createStepReporter(reportFileProgress, 0, 2));
    if (result.kind === 'skipped') {
      const { reason, rowNumber } = result;
      source.skippedFiles.push({ fileName: file.name, reason, rowNumber });
    } else if (result.kind === 'backup') {
      source.backups.push(result.backup);
    } else {
      const reportStaging = createStepReporter(reportFileProgress, 1, 2);
      stagedFiles.push({
        fileName: file.name,
        lists: await stageDrafts(result.drafts, context, reportStaging),
      });
    }
    await reportFileProgress(1);
  }
  for (const { fileName, lists } of stagedFiles) {
    if (source.backups.some(backup => isCoveredByBackup(lists, backup))) {
      source.skippedFiles.push({ fileName, reason: 'coveredByBackup' });
    } else {
      source.stagedLists = source.stagedLists.concat(lists);
    }
  }
  return source;
};

/** Reads `pickedFiles` in time slices, changing no stored data. Resolves to null if aborted. */
export const readImportFiles = async (
  { clock, idGenerator }: Pick<Services, 'clock' | 'idGenerator'>,
  pickedFiles: PickedFile[],
  { fallbackTitle, onProgress, signal }: ReadOptions,
): Promise<ImportSource | null> => {
  const context = { fallbackTitle, now: clock.getTime(), createId: () => idGenerator.createId() };
  const yieldIfDue = createTimeSlicer(clock);
  const reportProgress: ReportProgress = async fraction => {
    await yieldIfDue();
    if (signal?.aborted) {
      throw new Error('Reading was aborted.');
    }
    onProgress?.(fraction);
  };
  try {
    return await collectSource(pickedFiles, context, reportProgress);
  } catch (error) {
    if (signal?.aborted) {
      return null;
    }
    throw error;
  }
};
