import { pick } from 'es-toolkit';
import type { RecordBatch, Stamped } from '../../types/records';
import type { Settings } from '../../types/settings';
import { isLive } from '../records';
import { DEFAULT_SETTINGS } from '../settings';
import { overlayRecords, planRestoredLists } from './planRestoredLists';
import { planStagedLists } from './planStagedLists';
import type {
  ImportSource,
  ImportWarning,
  ListPreview,
  ListsPlan,
  ParsedBackup,
  PlanContext,
  SkippedFile,
} from './types';

export interface ImportPlan extends ListsPlan {
  settingsPatch: Partial<Settings>;
  skippedFiles: SkippedFile[];
  /** The number of lists in the backups that the import would not change. */
  unchangedListCount: number;
}

/** Analytics are on by default, so a backup can only turn them off. Sync is never restored. */
const RESTORED_SETTINGS = ['themeColor', 'appearance', 'defaultStyle', 'analyticsOn'] as const;

const isBlockingWarning = ({ code }: ImportWarning): boolean =>
  code === 'overListLimit' || code === 'overItemLimit';

/** True for any warning that is caused by a free limit. */
export const isLimitWarning = (warning: ImportWarning): boolean =>
  isBlockingWarning(warning) || warning.code === 'archivedByLimit' || warning.code === 'cannotGrow';

/** True if a free limit keeps the list, or some of its items, out of the plan's records. */
export const isBlockedByLimit = ({ warnings }: ListPreview): boolean =>
  warnings.some(isBlockingWarning);

export const hasChanges = ({ previews, records }: ImportPlan): boolean =>
  previews.length > 0 || records.categories.length > 0;

const keepNewestVersions = <Value extends Stamped>(records: Value[]): Value[] => {
  const newestById = new Map<string, Value>();
  for (const record of records) {
    if (record.updatedAt > (newestById.get(record.id)?.updatedAt ?? '')) {
      newestById.set(record.id, record);
    }
  }
  return Array.from(newestById.values());
};

/** Returns the newest version of each record in `backups`. */
export const mergeBackups = (backups: ParsedBackup[]): RecordBatch => ({
  categories: keepNewestVersions(backups.flatMap(backup => backup.records.categories)),
  checklists: keepNewestVersions(backups.flatMap(backup => backup.records.checklists)),
  items: keepNewestVersions(backups.flatMap(backup => backup.records.items)),
});

/** Settings have no stamps, so only a device with no lists takes them, in place of its defaults. */
const planSettings = (
  backups: ParsedBackup[],
  { lists, settings }: PlanContext,
): Partial<Settings> => {
  const backupSettings = backups[0]?.settings;
  if (!backupSettings || Array.from(lists.values()).some(isLive)) {
    return {};
  }
  return pick(
    backupSettings,
    RESTORED_SETTINGS.filter(
      key => settings[key] === DEFAULT_SETTINGS[key] && settings[key] !== backupSettings[key],
    ),
  );
};

/**
 * `backupChanges` holds the backups' records that win over the stored ones. Backups are planned
 * first, so that their lists take the free capacity before those of other files.
 */
export const planImport = (
  { backups, stagedLists, skippedFiles }: ImportSource,
  backupChanges: RecordBatch,
  context: PlanContext,
): ImportPlan => {
  const restored = planRestoredLists(backups, backupChanges, context);
  const staged = planStagedLists(stagedLists, {
    ...context,
    categories: overlayRecords(context.categories, restored.records.categories),
    lists: overlayRecords(context.lists, restored.records.checklists),
  });
  const backupListIds = new Set(
    backups.flatMap(({ records }) => records.checklists.map(list => list.id)),
  );
  return {
    records: {
      categories: restored.records.categories.concat(staged.records.categories),
      checklists: restored.records.checklists.concat(staged.records.checklists),
      items: restored.records.items.concat(staged.records.items),
    },
    previews: restored.previews.concat(staged.previews),
    settingsPatch: planSettings(backups, context),
    skippedFiles,
    unchangedListCount: backupListIds.size - restored.previews.length,
  };
};
