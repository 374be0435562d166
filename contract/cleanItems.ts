import { AI_LIMITS } from './ai';
import { MAX_LENGTH } from './limits';
import { collapseWhitespace, getComparisonKey, truncateGraphemes } from './text';

interface CleanItemsOptions {
  /** Items that the result must not repeat, regardless of case. */
  existingItems?: readonly string[];
  maxCount?: number;
}

// eslint-disable-next-line no-control-regex
const CONTROL_CHARACTERS = /[\u0000-\u001F\u007F-\u009F]/g;
/** Matches text that has only whitespace and zero-width characters. */
const BLANK_TEXT = /^[\s\u200B-\u200F\u2060]*$/;

const normalizeItem = (item: string): string => {
  const singleLine = collapseWhitespace(item.replace(CONTROL_CHARACTERS, ' '));
  return truncateGraphemes(singleLine, MAX_LENGTH.itemText).trimEnd();
};

/**
 * Truncates each generated item to one line of valid length, drops blank items and
 * case-insensitive duplicates, and returns the first `maxCount` in their original order.
 */
export const cleanItems = (
  items: readonly string[],
  { existingItems = [], maxCount = AI_LIMITS.maxItems }: CleanItemsOptions = {},
): string[] => {
  const seenKeys = new Set(existingItems.map(item => getComparisonKey(normalizeItem(item))));
  const cleanedItems: string[] = [];
  for (const text of items.map(normalizeItem)) {
    const key = getComparisonKey(text);
    if (!BLANK_TEXT.test(text) && !seenKeys.has(key)) {
      seenKeys.add(key);
      cleanedItems.push(text);
    }
  }
  return cleanedItems.slice(0, maxCount);
};
