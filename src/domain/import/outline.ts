import { partition, sumBy } from 'es-toolkit';
import { parseListLine } from '../../../contract/listLine';
import type { ItemFields } from '../../types/records';
import { createDraft, createWarnings } from './drafts';
import type { ListDraft } from './types';

/** One line of a text or Markdown file, without its markers. An `other` line is never an item. */
export interface OutlineLine extends ItemFields {
  kind: 'title' | 'checkbox' | 'bullet' | 'text' | 'other';
}

export const parseOutlineLine = (line: string): OutlineLine => {
  const { text, done, hasCheckbox } = parseListLine(line);
  if (hasCheckbox) {
    return { kind: 'checkbox', text, done };
  }
  return { kind: text === line.trim() ? 'text' : 'bullet', text, done };
};

export const hasLineOfKind = (lines: OutlineLine[], kind: OutlineLine['kind']): boolean =>
  lines.some(line => line.kind === kind);

interface Section {
  title: string;
  items: ItemFields[];
  omittedCount: number;
}

const splitAtTitles = (lines: OutlineLine[], itemKinds: OutlineLine['kind'][]): Section[] => {
  let section: Section = { title: '', items: [], omittedCount: 0 };
  const sections = [section];
  for (const { kind, text, done } of lines.filter(line => line.text !== '')) {
    if (kind === 'title') {
      section = { title: text, items: [], omittedCount: 0 };
      sections.push(section);
    } else if (itemKinds.includes(kind)) {
      section.items.push({ text, done });
    } else {
      section.omittedCount += 1;
    }
  }
  return sections;
};

/**
 * Returns a draft for each title that has items, and one for any items before the first title.
 * The lines of sections without items are reported as omitted from the first draft.
 */
export const groupOutline = (
  lines: OutlineLine[],
  itemKinds: OutlineLine['kind'][],
): ListDraft[] => {
  const [sections, emptySections] = partition(
    splitAtTitles(lines, itemKinds),
    section => section.items.length > 0,
  );
  const unassignedCount = sumBy(
    emptySections,
    ({ title, omittedCount }) => omittedCount + (title ? 1 : 0),
  );
  return sections.map(({ title, items, omittedCount }, index) =>
    createDraft({
      title,
      items,
      warnings: createWarnings('omittedLines', omittedCount + (index === 0 ? unassignedCount : 0)),
    }),
  );
};
