import { noop, once, pickBy } from 'es-toolkit';
import {
  isBlockedByLimit,
  mergeBackups,
  planImport,
  type ImportPlan,
} from '../../domain/import/planImport';
import type { ImportSource } from '../../domain/import/types';
import type { Services } from '../../services';
import type { Settings } from '../../types/settings';
import type { DataStores, Undo } from '../types';
import { yieldToEventLoop } from './yieldToEventLoop';

type ImportServices = Pick<Services, 'clock' | 'idGenerator'>;

/** `all` imports nothing if a free limit would omit something; `withinLimits` imports the rest. */
export type ImportScope = 'all' | 'withinLimits';

type ImportResult = { isBlocked: true } | { isBlocked: false; listCount: number; undo: Undo };

/** Plans `source` against the current data, changing nothing. Rejects if storage cannot be read. */
export const previewImport = async (
  { library, settings, entitlement }: DataStores,
  { clock, idGenerator }: ImportServices,
  source: ImportSource,
): Promise<ImportPlan> => {
  const backupChanges = await library.planBackupRestore(mergeBackups(source.backups));
  return planImport(source, backupChanges, {
    ...library.getState(),
    settings: settings.getState(),
    isPro: entitlement.getState().isPro,
    now: clock.getTime(),
    createId: () => idGenerator.createId(),
  });
};

/** The returned Undo leaves any setting that the user has changed since. */
const applySettings = (settings: DataStores['settings'], patch: Partial<Settings>): Undo => {
  if (Object.keys(patch).length === 0) {
    return noop;
  }
  const previous = settings.getState();
  settings.updateState(patch);
  return () =>
    settings.updateState(
      pickBy(previous, (_value, key) => settings.getState()[key] === patch[key]),
    );
};

/** Plans `source` again, because a preview can be stale, and stores it in one atomic write. */
export const commitImport = async (
  stores: DataStores,
  services: ImportServices,
  source: ImportSource,
  scope: ImportScope,
): Promise<ImportResult> => {
  await yieldToEventLoop(services.clock);
  const { records, previews, settingsPatch } = await previewImport(stores, services, source);
  if (scope === 'all' && previews.some(isBlockedByLimit)) {
    return { isBlocked: true };
  }
  const undoRecords = stores.library.commitRecords(records);
  const undoSettings = applySettings(stores.settings, settingsPatch);
  // After a failed write, the persistence store reports the error and retries.
  await stores.persistence.flushWrites();
  return {
    isBlocked: false,
    listCount: previews.filter(({ id }) => stores.library.getState().lists.has(id)).length,
    undo: once(() => {
      undoRecords();
      undoSettings();
    }),
  };
};
