import { createManualClock } from '../../../../test/helpers/data/manualClock';
import { createPickedFile, createTextFile, readFiles } from './support';

const MAX_SIZE_BYTES = 50 * 1024 * 1024;

const readSource = (files, options) => readFiles({ clock: createManualClock() }, files, options);

test.each([
  ['large.txt', MAX_SIZE_BYTES + 1, 'tooLarge'],
  ['takeout.zip', 100, 'compressed'],
])('%s is refused without being read', async (name, sizeBytes, reason) => {
  const readText = jest.fn();

  const { skippedFiles } = await readSource([{ name, sizeBytes, readText }]);

  expect(skippedFiles).toEqual([{ fileName: name, reason }]);
  expect(readText).not.toHaveBeenCalled();
});

test('a file of exactly 50 MB is read', async () => {
  const { stagedLists } = await readSource([
    { ...createTextFile('Shop', 1), sizeBytes: MAX_SIZE_BYTES },
  ]);

  expect(stagedLists).toHaveLength(1);
});

test.each([
  ['latin1.csv', 'notUtf8'],
  ['photo.jpg', 'unknownKind'],
])('%s, which does not decode, is skipped as %s', async (name, reason) => {
  const readText = () => Promise.reject(new Error('Invalid continuation byte'));

  const { skippedFiles } = await readSource([{ name, sizeBytes: 10, readText }]);

  expect(skippedFiles).toEqual([{ fileName: name, reason }]);
});

test('a damaged file does not stop the other files', async () => {
  const source = await readSource([
    createPickedFile('cut.json', '{"title'),
    createTextFile('Shop', 1),
  ]);

  expect(source).toMatchObject({
    skippedFiles: [{ fileName: 'cut.json' }],
    stagedLists: [{ title: 'Shop' }],
  });
});

test('an item over 200 graphemes is truncated between emoji, with a warning', async () => {
  const content = `${'👨‍👩‍👧'.repeat(201)}\n${'👨‍👩‍👧'.repeat(200)}`;

  const { stagedLists } = await readSource([createPickedFile('Family.txt', content)]);

  expect(stagedLists[0]).toMatchObject({
    items: [{ text: '👨‍👩‍👧'.repeat(200) }, { text: '👨‍👩‍👧'.repeat(200) }],
    warnings: [{ code: 'truncatedItems', count: 1 }],
  });
});

test('a title over 80 graphemes is truncated with a warning', async () => {
  const { stagedLists } = await readSource([createTextFile('a'.repeat(81), 1)]);

  expect(stagedLists[0]).toMatchObject({
    title: 'a'.repeat(80),
    warnings: [{ code: 'truncatedTitle' }],
  });
});

test('an untitled list in an unnamed file takes the fallback title', async () => {
  const { stagedLists } = await readSource([createPickedFile('', 'Milk')]);

  expect(stagedLists[0].title).toBe('Imported list');
});

test('progress rises to 1 in many steps', async () => {
  const fractions = [];

  await readSource([createTextFile('One', 2000), createTextFile('Two', 2000)], {
    onProgress: fraction => fractions.push(fraction),
  });

  expect(fractions.length).toBeGreaterThan(20);
  expect(fractions).toEqual([...fractions].sort((left, right) => left - right));
  expect(fractions.at(-1)).toBe(1);
});

test('reading yields to the event loop when a time slice is used up', async () => {
  const clock = createManualClock();
  const setTimer = jest.spyOn(clock, 'setTimer');

  await readFiles({ clock }, [createTextFile('Shop', 2000)], {
    onProgress: () => clock.shiftTime(10),
  });

  expect(setTimer.mock.calls.length).toBeGreaterThan(10);
});

test('aborting stops the reading', async () => {
  const controller = new AbortController();

  const source = await readSource([createTextFile('Shop', 2000)], {
    signal: controller.signal,
    onProgress: () => controller.abort(),
  });

  expect(source).toBeNull();
});
