import { z } from 'zod';
import { collapseWhitespace } from '../../../contract/text';
import { createDraft } from './drafts';
import { flatMapInBatches, type ReportProgress } from './progress';
import type { ParseResult } from './types';

const IDENTIFYING_KEYS = ['listContent', 'textContent', 'userEditedTimestampUsec'];

const keepNoteSchema = z.object({
  title: z.string().nullish(),
  isArchived: z.boolean().default(false),
  isTrashed: z.boolean().default(false),
  labels: z.array(z.object({ name: z.string() })).nullish(),
  listContent: z.array(z.object({ text: z.string(), isChecked: z.boolean() })).nullish(),
  textContent: z.string().nullish(),
});

export const isKeepNote = (json: object): boolean => IDENTIFYING_KEYS.some(key => key in json);

/** Reads one note of a Google Takeout archive. */
export const parseKeepNote = async (
  json: object,
  reportProgress: ReportProgress,
): Promise<ParseResult> => {
  const note = keepNoteSchema.safeParse(json).data;
  if (!note) {
    return { kind: 'skipped', reason: 'invalidData' };
  }
  if (note.isTrashed) {
    return { kind: 'skipped', reason: 'trashedNote' };
  }
  const items = await flatMapInBatches(
    note.listContent ?? [],
    ({ text, isChecked }) =>
      text.trim() ? [{ text: collapseWhitespace(text), done: isChecked }] : [],
    reportProgress,
  );
  if (items.length === 0) {
    return { kind: 'skipped', reason: note.textContent ? 'textNote' : 'noItems' };
  }
  const draft = createDraft({
    title: collapseWhitespace(note.title ?? ''),
    note: note.textContent ?? '',
    categoryName: collapseWhitespace(note.labels?.[0]?.name ?? ''),
    isArchived: note.isArchived,
    items,
  });
  return { kind: 'drafts', drafts: [draft] };
};
