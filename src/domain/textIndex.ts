import { deburr } from 'es-toolkit';
import { collapseWhitespace } from '../../contract/text';
import type { Item } from '../types/records';

/** The items of one list as a single string, so that a search is one native scan. */
export interface TextIndex {
  /** Includes soft-deleted items. */
  items: readonly Item[];
  /** The folded text of each item, each preceded by a line feed. */
  foldedText: string;
  /** For each item, the offset in `foldedText` at which its text ends. */
  endOffsets: readonly number[];
}

/** Removes case, accents and extra whitespace. The result has no line feed. */
export const foldText = (text: string): string =>
  deburr(collapseWhitespace(text)).toLowerCase().replaceAll('ς', 'σ');

const EMPTY_INDEX: TextIndex = { items: [], foldedText: '', endOffsets: [] };

/** Indexes `items`, reusing the folded text of `previousIndex` up to the first changed item. */
export const buildTextIndex = (items: readonly Item[], previousIndex = EMPTY_INDEX): TextIndex => {
  const changedIndex = items.findIndex(
    (item, index) => item.text !== previousIndex.items[index]?.text,
  );
  const reusedCount = changedIndex === -1 ? items.length : changedIndex;
  const reusedOffsets = previousIndex.endOffsets.slice(0, reusedCount);
  const reusedText = previousIndex.foldedText.slice(0, reusedOffsets.at(-1) ?? 0);
  const newLines = items.slice(reusedCount).map(item => `\n${foldText(item.text)}`);
  let offset = reusedText.length;
  return {
    items,
    foldedText: reusedText + newLines.join(''),
    endOffsets: reusedOffsets.concat(newLines.map(line => (offset += line.length))),
  };
};

/**
 * Returns the first `maxCount` items that contain `foldedQuery` and satisfy `predicate`. A leading
 * line feed in `foldedQuery` matches the start of an item.
 */
export const findMatchingItems = (
  { items, foldedText, endOffsets }: TextIndex,
  foldedQuery: string,
  predicate: (item: Item) => boolean,
  maxCount: number,
): Item[] => {
  const matches: Item[] = [];
  let itemIndex = 0;
  let searchOffset = 0;
  while (matches.length < maxCount) {
    const matchOffset = foldedText.indexOf(foldedQuery, searchOffset);
    if (matchOffset === -1) {
      break;
    }
    while (searchOffset <= matchOffset) {
      searchOffset = endOffsets[itemIndex] ?? Infinity;
      itemIndex += 1;
    }
    const item = items[itemIndex - 1];
    if (item && predicate(item)) {
      matches.push(item);
    }
  }
  return matches;
};
