export interface ListLine {
  /** The line without its markers, trimmed. Empty if the line is blank or has only markers. */
  text: string;
  done: boolean;
  hasCheckbox: boolean;
}

/** A dash, asterisk or plus is a bullet only before whitespace, so "-5 °C" keeps its sign. */
const BULLET = /^(?:[-*+–—](?:\s+|$)|[•‣⁃·●○▪■]\uFE0F?\s*)/;
/** A full stop ends a list number only before whitespace, so "1.5 l milk" keeps its quantity. */
const LIST_NUMBER = /^(?:(?:\d{1,3}[.)]|\(\d{1,2}\))(?:\s+|$)|\d{1,3}[、．）](?!\d)\s*)/;
/** The lookahead excludes Markdown links such as `[x](url)`. Apple Notes copies a box as ◦ or ✓. */
const UNCHECKED_BOX = /^(?:\[\s?\](?!\()|[☐□◻⬜◦]\uFE0F?)\s*/;
const CHECKED_BOX = /^(?:\[[xX✓✔]\](?!\()|[☑☒✓✔✅][\uFE0E\uFE0F]?)\s*/;

/**
 * Removes a leading bullet, list number and checkbox, in that order. Text after a checkbox is
 * kept as is, so an exported item that starts with a marker survives an import.
 */
export const parseListLine = (line: string): ListLine => {
  const content = line.trim().replace(BULLET, '').replace(LIST_NUMBER, '');
  const done = CHECKED_BOX.test(content);
  const text = content.replace(done ? CHECKED_BOX : UNCHECKED_BOX, '');
  return { text, done, hasCheckbox: text !== content };
};
