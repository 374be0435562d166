import { parseContent, readFixture } from './support';

const BACKUP = JSON.parse(readFixture('backup-v1.json'));
const [ITEM] = BACKUP.items;

const parseBackupWith = fields =>
  parseContent('backup.json', JSON.stringify({ ...BACKUP, ...fields }));

test('a newer schemaVersion is refused whatever the rest of the file holds', async () => {
  expect(await parseContent('backup.json', '{"schemaVersion":2}')).toEqual({
    kind: 'skipped',
    reason: 'newerVersion',
  });
});

test.each([
  ['a missing array', { items: undefined }],
  ['a schemaVersion that is not a number', { schemaVersion: 'one' }],
  ['a field of the wrong type', { items: [{ ...ITEM, done: 'yes' }] }],
  ['an id that is unsafe as a storage key', { items: [{ ...ITEM, id: 'a/b' }] }],
  ['an item of an absent list', { items: [{ ...ITEM, checklistId: 'absent' }] }],
  ['a blank item', { items: [{ ...ITEM, text: ' ' }] }],
  ['a purge marker', { items: [{ ...ITEM, isPurged: true }] }],
])('%s rejects the whole file', async (_name, fields) => {
  expect(await parseBackupWith(fields)).toEqual({ kind: 'skipped', reason: 'invalidData' });
});

test('a timestamp with an offset and no milliseconds is normalised', async () => {
  const { backup } = await parseBackupWith({
    items: [{ ...ITEM, updatedAt: '2026-12-01T10:00:00+01:00' }],
  });

  expect(backup.records.items[0].updatedAt).toBe('2026-12-01T09:00:00.000Z');
});

test('deleted records are ignored, so an import deletes nothing', async () => {
  const { backup } = await parseBackupWith({ items: [{ ...ITEM, deletedAt: ITEM.updatedAt }] });

  expect(backup.records.items).toEqual([]);
});

test('unknown fields are dropped', async () => {
  const { backup } = await parseBackupWith({ items: [{ ...ITEM, extra: true }] });

  expect(backup.records.items).toEqual([ITEM]);
});

test('text over the limit is truncated with a warning', async () => {
  const { backup } = await parseBackupWith({ items: [{ ...ITEM, text: 'a'.repeat(201) }] });

  expect(backup.records.items[0].text).toBe('a'.repeat(200));
  expect(backup.warningsByListId.get(ITEM.checklistId)).toEqual([
    { code: 'truncatedItems', count: 1 },
  ]);
});

test.each([undefined, { appearance: 'sepia' }])(
  'the settings %j do not reject the lists',
  async settings => {
    const { backup } = await parseBackupWith({ settings });

    expect(backup).toMatchObject({ settings: null, records: { checklists: BACKUP.checklists } });
  },
);
