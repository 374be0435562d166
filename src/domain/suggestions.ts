import { uniqBy } from 'es-toolkit';
import { getComparisonKey } from '../../contract/text';
import type { Item } from '../types/records';
import { isLive } from './records';
import { findMatchingItems, foldText, type TextIndex } from './textIndex';

export interface Suggestion {
  text: string;
  /** Set if the text is a ticked item of the current list, which choosing it should untick. */
  tickedItemId: string | null;
}

const MAX_SUGGESTION_COUNT = 4;

/** Bounds the work of a keystroke whose text matches most of the library. */
const MAX_CANDIDATE_COUNT = 200;

/** A completed item stays a suggestion after it is cleared; one deleted unticked does not. */
const isPastItem = (item: Item): boolean => isLive(item) || item.done;

/** Returns items that start with `foldedQuery`, then items with a later word that does. */
const findCandidates = (
  indexes: readonly TextIndex[],
  foldedQuery: string,
  maxCount: number,
): Item[] => {
  let candidates: Item[] = [];
  for (const prefix of [`\n${foldedQuery}`, ` ${foldedQuery}`]) {
    for (const index of indexes) {
      const matches = findMatchingItems(index, prefix, isPastItem, maxCount - candidates.length);
      if (matches.length > 0) {
        candidates = candidates.concat(matches);
      }
    }
  }
  return candidates;
};

/** Completes `typedText` from the current list's ticked items, then from `libraryIndexes`. */
export const findSuggestions = (
  typedText: string,
  currentIndex: TextIndex,
  libraryIndexes: readonly TextIndex[],
): Suggestion[] => {
  const foldedQuery = foldText(typedText);
  if (foldedQuery === '') {
    return [];
  }
  const getKey = ({ text }: { text: string }) => getComparisonKey(text);
  const typedKey = getComparisonKey(typedText);
  const currentItems = findCandidates([currentIndex], foldedQuery, Infinity).filter(isLive);
  const untickedKeys = new Set(currentItems.filter(item => !item.done).map(getKey));
  const tickedItems = currentItems.filter(item => item.done);

  const tickedSuggestions = [
    ...tickedItems.filter(item => getKey(item) === typedKey),
    ...tickedItems.slice(0, MAX_CANDIDATE_COUNT),
  ].map(item => ({ text: item.text, tickedItemId: item.id }));
  const pastSuggestions = findCandidates(libraryIndexes, foldedQuery, MAX_CANDIDATE_COUNT).map(
    item => ({ text: item.text, tickedItemId: null }),
  );
  return uniqBy([...tickedSuggestions, ...pastSuggestions], getKey)
    .filter(suggestion => !untickedKeys.has(getKey(suggestion)))
    .slice(0, MAX_SUGGESTION_COUNT);
};
