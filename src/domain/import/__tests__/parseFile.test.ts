import { basename } from 'node:path';
import { getTitleFromName } from '../fileNames';
import { parseContent, readFixture } from './support';

describe.each([
  'backup-v1.json',
  'import/Camping.md',
  'import/Chores.txt',
  'import/Export.txt',
  'import/Groceries.json',
  'import/Moving.csv',
])('%s', path => {
  const fileName = basename(path);
  const content = readFixture(path);

  test.each([
    ['a byte-order mark', fileName, `\uFEFF${content}`],
    ['CRLF', fileName, content.replaceAll('\n', '\r\n')],
    ['CR', fileName, content.replaceAll('\n', '\r')],
    ['empty lines around it', fileName, `\n\n${content}\n\n`],
    [
      'an upper-case extension',
      fileName.replace(/\.\w+$/, extension => extension.toUpperCase()),
      content,
    ],
    ['a .txt extension', fileName.replace(/\.\w+$/, '.txt'), content],
    ['an unknown extension', fileName.replace(/\.\w+$/, '.bak'), content],
    ['no extension', fileName.replace(/\.\w+$/, ''), content],
  ])("gives the clean file's result with %s", async (_name, variantName, variantContent) => {
    const result = await parseContent(variantName, variantContent);

    expect(result.kind).not.toBe('skipped');
    expect(result).toEqual(await parseContent(fileName, content));
  });
});

test.each([
  ['cut.json', readFixture('backup-v1.json').slice(0, 500), 'invalidJson'],
  ['other.json', '{"name":"value"}', 'unknownKind'],
  ['array.json', '[1]', 'unknownKind'],
  ['note.html', '<?xml version="1.0"?>\n<html>\n☐ Milk\n</html>', 'unknownKind'],
  ['rich.txt', '{\\rtf1\\ansi Milk}', 'unknownKind'],
  ['script.py', 'print(1)', 'unknownKind'],
  ['sheet.csv', 'Name,Price\nTea,3', 'missingColumns'],
  ['header.csv', 'TYPE,CONTENT\n', 'noItems'],
  ['utf16.txt', 'T\0e\0a\0', 'notUtf8'],
  ['empty.txt', '', 'noItems'],
  ['boxes.md', '# Title\n- [ ]\n- [x] ', 'noItems'],
])('%s is skipped with its cause', async (fileName, content, reason) => {
  expect(await parseContent(fileName, content)).toEqual({ kind: 'skipped', reason });
});

test.each([
  ['Release 1.2.md', 'Release 1.2'],
  ['Release 1.2', 'Release 1.2'],
  ['Taxes [2026].csv', 'Taxes [2026]'],
  ['Work [2203306141].csv', 'Work'],
  ['Reading 0123456789abcdef0123456789abcdef.md', 'Reading'],
])('the file name %j gives the title %j', (fileName, expected) => {
  expect(getTitleFromName(fileName)).toBe(expected);
});
