/** Each candidate can scan the rest of the text, so this bounds the total work. */
const MAX_CANDIDATES = 200;
const STRING_OR_BRACKET = /"(?:[^"\\]|\\.)*"|[[\]{}]/g;

/** Returns the prefix of `text` that ends where its first bracket closes, or '' if none does. */
const getBalancedPrefix = (text: string): string => {
  let depth = 0;
  for (const { 0: token, index } of text.matchAll(STRING_OR_BRACKET)) {
    if (token === '[' || token === '{') {
      depth += 1;
    } else if (token === ']' || token === '}') {
      depth -= 1;
    }
    if (depth === 0) {
      return text.slice(0, index + 1);
    }
  }
  return '';
};

/** Returns the outermost JSON objects and arrays embedded in `text`, in order. */
export const findJsonValues = (text: string): unknown[] => {
  const values: unknown[] = [];
  const openingBracket = /[[{]/g;
  for (let candidateCount = 0; candidateCount < MAX_CANDIDATES; candidateCount += 1) {
    const match = openingBracket.exec(text);
    if (!match) {
      break;
    }
    const candidate = getBalancedPrefix(text.slice(match.index));
    try {
      values.push(JSON.parse(candidate));
      openingBracket.lastIndex = match.index + candidate.length;
    } catch {
      // The bracket belongs to prose; the search continues after it.
    }
  }
  return values;
};
