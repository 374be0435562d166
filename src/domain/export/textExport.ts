import { attempt } from 'es-toolkit';
import { countGraphemes } from '../../../contract/text';
import type { Checklist, Item, RecordBatch } from '../../types/records';
import { groupItemsByList } from './groupItems';

/** Part of the file format, so not translated. */
export const LINE_PREFIXES = {
  category: 'Category:',
  archived: 'Status: Archived',
  note: '>',
  unchecked: '[ ]',
  checked: '[x]',
} as const;

export const MIN_UNDERLINE_LENGTH = 3;

/** Control characters, which include line breaks, and lone surrogates, which UTF-8 cannot encode. */
const UNWRITABLE_CHARACTER = /[\p{Cc}\p{Cs}]/u;

const resemblesEscapedText = (text: string): boolean =>
  text.startsWith('"') && text.endsWith('"') && text.includes('\\');

/** Returns `text` unchanged if one line can hold it unambiguously; otherwise as a JSON string. */
const escapeText = (text: string): string =>
  UNWRITABLE_CHARACTER.test(text) || resemblesEscapedText(text) ? JSON.stringify(text) : text;

/** The inverse of `escapeText`. */
export const unescapeText = (text: string): string =>
  resemblesEscapedText(text) ? (attempt((): string => JSON.parse(text))[1] ?? text) : text;

const formatLine = (kind: keyof typeof LINE_PREFIXES, text = ''): string =>
  text ? `${LINE_PREFIXES[kind]} ${escapeText(text)}` : LINE_PREFIXES[kind];

const formatItem = ({ done, text }: Item): string =>
  formatLine(done ? 'checked' : 'unchecked', text);

const formatHeader = ({ title, note, status }: Checklist, categoryName?: string): string =>
  [
    escapeText(title),
    '='.repeat(Math.max(MIN_UNDERLINE_LENGTH, countGraphemes(title))),
    ...(categoryName ? [formatLine('category', categoryName)] : []),
    ...(status === 'archived' ? [formatLine('archived')] : []),
    ...(note ? note.split('\n').map(line => formatLine('note', line)) : []),
  ].join('\n');

/** Formats lists and items in their array order. */
export const formatTextExport = ({ categories, checklists, items }: RecordBatch): string => {
  const categoryNames = new Map<string | null, string>(
    categories.map(({ id, name }) => [id, name]),
  );
  const itemsByListId = groupItemsByList(items);
  const paragraphs = checklists.flatMap(list => [
    formatHeader(list, categoryNames.get(list.categoryId)),
    itemsByListId.get(list.id)?.map(formatItem).join('\n'),
  ]);
  return `${paragraphs.filter(Boolean).join('\n\n')}\n`;
};
