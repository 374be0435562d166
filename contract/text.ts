import { countGraphemes, graphemeSegments } from 'unicode-segmenter/grapheme';

export { countGraphemes };

/** True if `text` has at most `maxLength` graphemes. */
export const isWithinLength = (text: string, maxLength: number): boolean =>
  text.length <= maxLength || truncateGraphemes(text, maxLength).length === text.length;

/** Returns the first `maxLength` graphemes of `text`. */
export const truncateGraphemes = (text: string, maxLength: number): string => {
  // A grapheme is at least one UTF-16 code unit, so a short string needs no segmentation.
  if (text.length <= maxLength) {
    return text;
  }
  let graphemeCount = 0;
  for (const { index } of graphemeSegments(text)) {
    if (graphemeCount === maxLength) {
      return text.slice(0, index);
    }
    graphemeCount += 1;
  }
  return text;
};

/** Returns the key under which two texts are equal regardless of case. */
export const getComparisonKey = (text: string): string =>
  text.normalize('NFC').toLowerCase().trim();

/** Replaces each run of whitespace, including line breaks, with one space and trims the result. */
export const collapseWhitespace = (text: string): string => text.replace(/\s+/g, ' ').trim();
