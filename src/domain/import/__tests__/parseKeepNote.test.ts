import { parseContent, readFixture } from './support';

const NOTE = JSON.parse(readFixture('import/Groceries.json'));

const parseNote = fields =>
  parseContent('Takeout note.json', JSON.stringify({ ...NOTE, ...fields }));

test('the non-blank entries become items', async () => {
  const { drafts } = await parseNote({});

  expect(drafts[0].items).toEqual([
    { text: 'Oat milk', done: false },
    { text: 'Crème fraîche', done: true },
  ]);
});

test.each([
  ['the first label becomes the category', {}, { categoryName: 'Shopping' }],
  ['a note without labels has no category', { labels: undefined }, { categoryName: '' }],
  ['an archived note is archived', { isArchived: true }, { isArchived: true }],
  ["an untitled note takes the file's name", { title: '' }, { title: 'Takeout note' }],
])('%s', async (_name, fields, expected) => {
  expect((await parseNote(fields)).drafts).toMatchObject([expected]);
});

test.each([
  ['trashedNote', { isTrashed: true }],
  ['textNote', { listContent: undefined, textContent: 'An idea' }],
  ['noItems', { listContent: [] }],
  ['invalidData', { listContent: [{ text: 7 }] }],
])('a note is skipped as %s', async (reason, fields) => {
  expect(await parseNote(fields)).toEqual({ kind: 'skipped', reason });
});
