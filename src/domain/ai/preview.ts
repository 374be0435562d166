import { collapseWhitespace } from '../../../contract/text';
import type { ItemFields } from '../../types/records';
import { findTextError } from '../textFields';

export interface PreviewItem {
  /** Unique within a preview, because generated items have no duplicates. */
  generatedText: string;
  text: string;
  isKept: boolean;
}

export const createPreviewItems = (texts: readonly string[]): PreviewItem[] =>
  texts.map(text => ({ generatedText: text, text, isKept: true }));

export const hasEditedText = (items: readonly PreviewItem[]): boolean =>
  items.some(item => item.text !== item.generatedText);

/** A dropped item is not saved, so its text cannot be invalid. */
export const findItemError = ({ text, isKept }: PreviewItem) =>
  isKept ? findTextError('itemText', text) : null;

/** Returns why `items` cannot be saved, or null if they can. */
export const findPreviewError = (items: readonly PreviewItem[]) => {
  if (items.some(findItemError)) {
    return 'invalidItems';
  }
  return items.some(item => item.isKept) ? null : 'noItems';
};

export const getKeptItems = (items: readonly PreviewItem[]): ItemFields[] =>
  items
    .filter(item => item.isKept)
    .map(item => ({ text: collapseWhitespace(item.text), done: false }));
