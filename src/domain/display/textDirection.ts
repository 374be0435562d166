const RIGHT_TO_LEFT_LETTERS = '\\u0590-\\u08FF\\uFB1D-\\uFDFF\\uFE70-\\uFEFC';
const LEFT_TO_RIGHT_LETTERS = 'A-Za-z\\u00C0-\\u02B8\\u0370-\\u058F\\u0904-\\u1FFF\\u2C00-\\uD7FF';
const STARTS_RIGHT_TO_LEFT = new RegExp(`^[^${LEFT_TO_RIGHT_LETTERS}]*?[${RIGHT_TO_LEFT_LETTERS}]`);

/** True if the first strongly directional character of `text` is right-to-left. */
export const isRightToLeft = (text: string): boolean => STARTS_RIGHT_TO_LEFT.test(text);
