import { LINE_PREFIXES, MIN_UNDERLINE_LENGTH, unescapeText } from '../export/textExport';
import { createDraft } from './drafts';
import type { ListDraft } from './types';

const UNDERLINE = new RegExp(`^={${MIN_UNDERLINE_LENGTH},}\\s*$`);

/** Adds `line` to `draft`. Returns false if it is not a line of the export format. */
const applyLine = (draft: ListDraft, line: string): boolean => {
  const prefix = Object.values(LINE_PREFIXES).find(candidate => line.startsWith(candidate));
  if (!prefix) {
    return false;
  }
  const text = unescapeText(line.slice(prefix.length).replace(/^ /, ''));
  if (prefix === LINE_PREFIXES.category) {
    draft.categoryName = text;
  } else if (prefix === LINE_PREFIXES.archived) {
    draft.isArchived = true;
  } else if (prefix === LINE_PREFIXES.note) {
    draft.note = draft.note ? `${draft.note}\n${text}` : text;
  } else if (text.trim()) {
    draft.items.push({ text, done: prefix === LINE_PREFIXES.checked });
  }
  return true;
};

/** Reads Listwren's text export, whose text is literal. Returns null for any other `text`. */
export const parseTextExport = (text: string): ListDraft[] | null => {
  const lines = text.split('\n');
  const drafts: ListDraft[] = [];
  for (let index = 0; index < lines.length; index += 1) {
    const line = lines[index]?.trimStart();
    if (!line) {
      continue;
    }
    const draft = drafts.at(-1);
    if (UNDERLINE.test(lines[index + 1] ?? '')) {
      drafts.push(createDraft({ title: unescapeText(line) }));
      index += 1;
    } else if (!draft || !applyLine(draft, line.replace(/^\[X\]/, LINE_PREFIXES.checked))) {
      return null;
    }
  }
  return drafts;
};
