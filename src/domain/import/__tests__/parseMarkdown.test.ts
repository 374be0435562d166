import { range } from 'es-toolkit';
import { parseContent, parseLabels, readFixture } from './support';

const parseItems = async markdown => (await parseLabels('Note.md', markdown)).Note;
const createTasks = (count, indent = '') =>
  range(count)
    .map(index => `${indent}- [ ] Task ${index}\n`)
    .join('');

test('only checkboxes are items, and nesting is flattened', async () => {
  expect(await parseLabels('Camping.md', readFixture('import/Camping.md'))).toEqual({
    'Lake weekend': [
      '[x] Tent and pegs',
      'Spare guy lines',
      'Book the pitch',
      '[x] Café beans, 250 g',
      '2 eggs',
    ],
  });
});

test('lines that are not items are counted in a warning', async () => {
  const { drafts } = await parseContent(
    'Note.md',
    'Intro\n\n# Trip\n## Gear\n- [ ] Tent\n- Remark',
  );

  expect(drafts[0].warnings).toEqual([{ code: 'omittedLines', count: 3 }]);
});

test('each top-level heading with items starts a list', async () => {
  expect(
    await parseLabels('Note.md', '- [ ] A\n# One\n- [ ] B\n# Empty\n\nTwo\n===\n- [x] C'),
  ).toEqual({
    Note: ['A'],
    One: ['B'],
    Two: ['[x] C'],
  });
});

test.each([
  ['list items, without checkboxes', 'Intro\n\n- A\n  1. B', ['A', 'B']],
  ['text lines, without list items', 'A\nB\n\nC', ['A', 'B', 'C']],
  ['checkboxes without bullets', 'Intro\n[ ] A\n[x] B', ['A', '[x] B']],
  ['a wrapped item', '- [ ] A\n  continued\n- [ ] B', ['A continued', 'B']],
  ['no-break spaces', '-\u00A0[\u00A0]\u00A0A\n- [x] B', ['A', '[x] B']],
  ['a callout', '> [!todo]\n> - [x] A', ['[x] A']],
  ['tab indentation', '- [ ] A\n\t- [x] B\n\t\t- [ ] C', ['A', '[x] B', 'C']],
  ['over-indented children', '- [ ] A\n        - [x] B', ['A', '[x] B']],
  ["Notion's spacing", '- [ ]  A\n    - [x]  B', ['A', '[x] B']],
  ["Obsidian's task states", '- [/] A\n- [-] B\n- [1] Footnote', ['A', '[x] B']],
  ['an empty nested bullet', '- [ ] A\n  -\n- [ ] B', ['A', 'B']],
  ['checkboxes directly above a rule', '[ ] A\n[ ] B\n---\n[ ] C', ['A', 'B', 'C']],
  ['items between two rules', '---\n- [ ] A\n---\n- [ ] B', ['A', 'B']],
  ['a details element', '<details>\n- [ ] A\n</details>', ['A']],
  ['an HTML comment', '<!--\n- [ ] Hidden\n-->\n- [ ] A', ['A']],
  ['front matter with a list', '---\ntags:\n- one\n---\n- A', ['A']],
  ['an indented code block', 'Intro\n\n    - [ ] Code\n\n- [ ] A', ['A']],
])('reads %s', async (_name, markdown, expected) => {
  expect(await parseItems(markdown)).toEqual(expected);
});

test.each([
  ['[the **map**](https://example.com/a_(b))', 'the map'],
  ['[the map][ref]', 'the map'],
  ['https://example.com/a_b_c?d=1&e=2', 'https://example.com/a_b_c?d=1&e=2'],
  ['[[Packing]] and [[Trips/Rome|Rome]]', 'Packing and Rome'],
  ['~~old~~ _new_ `a<b>&amp;`', 'old new a<b>&amp;'],
  ['Salt &amp; pepper \\*', 'Salt & pepper *'],
  ['Caf&#233;', 'Café'],
  ['**Delete `*.log` files**', 'Delete *.log files'],
  ['**Call:**📞', 'Call:📞'],
  ['_Rename `old_` first_', 'Rename old_ first'],
  ['<b>Call</b><br><name> <!-- later -->', 'Call <name>'],
  ['2 * 3 snake_case_name [sic]', '2 * 3 snake_case_name [sic]'],
  ['![](photo.png)', '![](photo.png)'],
])('the item %j has the text %j', async (markdown, expected) => {
  expect(await parseItems(`- [ ] ${markdown}\n\n[ref]: https://example.com`)).toEqual([expected]);
});

describe('a file longer than one chunk', () => {
  test('keeps every item in order', async () => {
    expect(await parseItems(createTasks(2000))).toEqual(range(2000).map(index => `Task ${index}`));
  });

  test.each(['  ', '    ', '\t'])('keeps every child indented by %j', async indent => {
    expect(await parseItems(`- [ ] Parent\n${createTasks(2000, indent)}`)).toHaveLength(2001);
  });

  test.each([
    ['code fence', '```', '```'],
    ['comment', '<!--', '-->'],
  ])('omits a %s that spans chunks', async (_name, opening, closing) => {
    const markdown = `- [ ] A\n\n${opening}\n${createTasks(2000)}${closing}\n\n- [ ] B`;

    expect(await parseItems(markdown)).toEqual(['A', 'B']);
  });

  test('resolves a link that a later chunk defines', async () => {
    const items = await parseItems(
      `- [ ] [Map][ref]\n${createTasks(2000)}\n[ref]: https://example.com`,
    );

    expect(items[0]).toBe('Map');
  });
});
