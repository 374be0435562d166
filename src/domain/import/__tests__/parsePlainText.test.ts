import { parseContent, parseLabels, readFixture } from './support';

test.each([
  [
    'every line as an item',
    '2 eggs\n\n1.5 l milk\n-5 °C bag',
    { Note: ['2 eggs', '1.5 l milk', '-5 °C bag'] },
  ],
  ['plain and bulleted lines alike', 'Eggs\n- Milk\nTea', { Note: ['Eggs', 'Milk', 'Tea'] }],
  ['a line above bullets as the title', 'Shop\n----\n• Eggs\n2. Milk', { Shop: ['Eggs', 'Milk'] }],
  [
    'only checkboxes where there are any',
    '[ ] Eggs\nA remark\n[ ]\n✓ Milk',
    { Note: ['Eggs', '[x] Milk'] },
  ],
  ['asterisks and backslashes literally', '2*3*4 in C:\\_new_', { Note: ['2*3*4 in C:\\_new_'] }],
  ['the text of a link', 'Book the [van](https://example.com)', { Note: ['Book the van'] }],
  ['indented checkboxes', 'Shop\n\t- [ ] **Eggs**', { Shop: ['Eggs'] }],
])('reads %s', async (_name, text, expected) => {
  expect(await parseLabels('Note.txt', text)).toEqual(expected);
});

test('a text export keeps categories, notes and archived lists', async () => {
  const { drafts } = await parseContent('Export.txt', readFixture('import/Export.txt'));

  expect(drafts).toMatchObject([
    { title: 'Groceries', categoryName: 'Shopping', note: 'Market day', isArchived: false },
    { title: 'Ski trip', categoryName: '', note: '', isArchived: true },
  ]);
});

test('a text export with a line added in another style keeps its lists', async () => {
  expect(
    await parseLabels('Export.txt', `${readFixture('import/Export.txt')}- [ ] Gloves`),
  ).toEqual({
    Groceries: ['Oat milk', '[x] Crème fraîche'],
    'Ski trip': ['[x] Goggles', 'Gloves'],
  });
});
