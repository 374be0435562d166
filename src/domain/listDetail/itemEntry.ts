import { parseListLine } from '../../../contract/listLine';
import type { ItemFields } from '../../types/records';
import { findTextError } from '../textFields';

const LINE_BREAK = /[\n\r\u2028\u2029]/;
const DIVIDER_LINE = /^\s*[-*_=]{3,}\s*$/;

interface EntryLine extends ItemFields {
  /** The line as entered, with its bullet or checkbox. */
  source: string;
}

export const hasLineBreak = (text: string): boolean => LINE_BREAK.test(text);

/** Joins the non-blank lines of `text` with spaces. */
export const joinLines = (text: string): string =>
  text
    .split(LINE_BREAK)
    .filter(line => line.trim() !== '')
    .join(' ');

/** Returns what one edit of a text field inserted, in place of whatever it replaced. */
export const findInsertedText = (previousText: string, nextText: string): string => {
  const maxCommonLength = Math.min(previousText.length, nextText.length);
  let prefixLength = 0;
  while (prefixLength < maxCommonLength && previousText[prefixLength] === nextText[prefixLength]) {
    prefixLength += 1;
  }
  let suffixLength = 0;
  while (
    prefixLength + suffixLength < maxCommonLength &&
    previousText.at(-1 - suffixLength) === nextText.at(-1 - suffixLength)
  ) {
    suffixLength += 1;
  }
  return nextText.slice(prefixLength, nextText.length - suffixLength);
};

/** Returns the items in the add field's text. A single line is taken literally, markers included. */
export const parseEntry = (entryText: string): EntryLine[] => {
  const lines = hasLineBreak(entryText)
    ? entryText
        .split(LINE_BREAK)
        .filter(source => !DIVIDER_LINE.test(source))
        .map(source => ({ ...parseListLine(source), source }))
    : [{ text: entryText.trim(), done: false, source: entryText }];
  return lines.filter(line => line.text !== '');
};

/** True if `pastedText` begins with a bullet, list number or checkbox. */
export const startsWithMarker = (pastedText: string): boolean => {
  const [firstLine] = parseEntry(pastedText);
  return firstLine !== undefined && firstLine.text !== firstLine.source.trim();
};

export const isTooLong = (itemText: string): boolean =>
  findTextError('itemText', itemText) === 'tooLong';

/** Returns the text that stays in the add field: every line of `lines` not in `addedLines`. */
export const getRemainingText = (lines: EntryLine[], addedLines: EntryLine[]): string => {
  const addedLineSet = new Set(addedLines);
  const remainingLines = lines.filter(line => !addedLineSet.has(line));
  const remainingText = remainingLines.map(line => line.source).join('\n');
  // Without a line break, the markers of one remaining line would be taken literally.
  const needsLineBreak =
    remainingLines.length === 1 && remainingText.trim() !== remainingLines[0]?.text;
  return needsLineBreak ? `${remainingText}\n` : remainingText;
};
