import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { parseFile } from '../parseFile';

export const readFixture = path =>
  readFileSync(join(__dirname, '../../../../test/fixtures', path), 'utf8');

export const parseContent = (fileName, content) => parseFile(fileName, content, async () => {});

/** Returns the item texts of each list by title, with "[x] " before each ticked one. */
export const parseLabels = async (fileName, content) => {
  const { drafts } = await parseContent(fileName, content);
  return Object.fromEntries(
    drafts.map(({ title, items }) => [
      title,
      items.map(({ text, done }) => (done ? `[x] ${text}` : text)),
    ]),
  );
};
