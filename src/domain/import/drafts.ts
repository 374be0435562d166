import { MAX_LENGTH } from '../../../contract/limits';
import { truncateGraphemes } from '../../../contract/text';
import { createItemRecords } from '../items';
import { SORT_GAP } from '../order';
import { findTextError } from '../textFields';
import { createStepReporter, flatMapInBatches, type ReportProgress } from './progress';
import type { ImportWarning, ListDraft, StagedList } from './types';

type TextField = Parameters<typeof findTextError>[0];

export interface StagingContext {
  /** The title of a list for which neither the file nor its name gives one. */
  fallbackTitle: string;
  now: number;
  createId(): string;
}

export const createDraft = (fields: Partial<ListDraft> = {}): ListDraft => ({
  title: '',
  note: '',
  categoryName: '',
  isArchived: false,
  items: [],
  warnings: [],
  ...fields,
});

/** Returns one warning, or none if `occurrences` is 0 or false. */
export const createWarnings = (
  code: ImportWarning['code'],
  occurrences: number | boolean,
): ImportWarning[] => (occurrences ? [{ code, count: Number(occurrences) }] : []);

export const truncateField = (field: TextField, text: string): string =>
  truncateGraphemes(text.trim(), MAX_LENGTH[field]).trimEnd();

const isTooLong = (field: TextField, text: string) => findTextError(field, text) === 'tooLong';

export const getTruncationWarnings = ({
  title,
  note,
  categoryName,
  items,
}: Omit<ListDraft, 'isArchived' | 'warnings'>): ImportWarning[] => [
  ...createWarnings('truncatedTitle', isTooLong('title', title)),
  ...createWarnings('truncatedNote', isTooLong('note', note)),
  ...createWarnings('truncatedCategory', isTooLong('categoryName', categoryName)),
  ...createWarnings(
    'truncatedItems',
    items.filter(item => isTooLong('itemText', item.text)).length,
  ),
];

const stageDraft = async (
  draft: ListDraft,
  { fallbackTitle, now, createId }: StagingContext,
  reportProgress: ReportProgress,
): Promise<StagedList> => {
  const id = createId();
  const items = await flatMapInBatches(
    draft.items,
    ({ text, done }, index) =>
      createItemRecords([{ text: truncateField('itemText', text), done }], {
        checklistId: id,
        firstSortIndex: index * SORT_GAP,
        now,
        createId,
      }),
    reportProgress,
  );
  return {
    id,
    title: truncateField('title', draft.title) || fallbackTitle,
    note: truncateField('note', draft.note),
    categoryName: truncateField('categoryName', draft.categoryName),
    isArchived: draft.isArchived,
    items,
    warnings: [...getTruncationWarnings(draft), ...draft.warnings],
  };
};

/** Applies the length limits to `drafts` and creates their item records. */
export const stageDrafts = async (
  drafts: ListDraft[],
  context: StagingContext,
  reportProgress: ReportProgress,
): Promise<StagedList[]> => {
  const stagedLists: StagedList[] = [];
  for (const [index, draft] of drafts.entries()) {
    stagedLists.push(
      await stageDraft(draft, context, createStepReporter(reportProgress, index, drafts.length)),
    );
  }
  return stagedLists;
};
