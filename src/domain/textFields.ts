import { MAX_LENGTH } from '../../contract/limits';
import { isWithinLength } from '../../contract/text';

type TextField = 'title' | 'note' | 'itemText' | 'categoryName';

/** Validates `text` after trimming. Only a note may be empty. */
export const findTextError = (field: TextField, text: string): 'empty' | 'tooLong' | null => {
  const trimmedText = text.trim();
  if (trimmedText === '' && field !== 'note') {
    return 'empty';
  }
  return isWithinLength(trimmedText, MAX_LENGTH[field]) ? null : 'tooLong';
};

/** Returns `text` trimmed. Throws a RangeError if it is invalid for `field`. */
export const parseText = (field: TextField, text: string): string => {
  const error = findTextError(field, text);
  if (error) {
    throw new RangeError(
      error === 'empty'
        ? `${field} must not be blank.`
        : `${field} must have at most ${MAX_LENGTH[field]} graphemes.`,
    );
  }
  return text.trim();
};
