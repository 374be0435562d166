import { findInsertedText, getRemainingText, joinLines, parseEntry } from '../itemEntry';

test.each([
  ['at the end', 'Milk', 'Milk\n', '\n'],
  ['in the middle', 'Milk', 'Mi\nlk', '\n'],
  ['beside an equal character', 'A\nB', 'A\n\nB', '\n'],
  ['over a selection', 'Oat milk', 'Oat\nRice milk', '\nRice'],
  ['by a deletion', 'A\nBC', 'A\nB', ''],
])('finds the text inserted %s', (_case, previousText, nextText, expectedText) => {
  expect(findInsertedText(previousText, nextText)).toBe(expectedText);
});

test('a single line keeps its markers', () => {
  expect(parseEntry(' - [x] Milk ')).toMatchObject([{ text: '- [x] Milk', done: false }]);
});

test('several lines lose their markers and blank lines', () => {
  expect(parseEntry('1. Milk\r\n\r\n✓ Eggs\u2028- ')).toMatchObject([
    { text: 'Milk', done: false },
    { text: 'Eggs', done: true },
  ]);
});

test('one remaining line of a paste keeps its tick', () => {
  const lines = parseEntry('Milk\n- [x] Eggs');
  const remainingText = getRemainingText(lines, lines.slice(0, 1));

  expect(parseEntry(remainingText)).toMatchObject([{ text: 'Eggs', done: true }]);
});

test('joining lines drops blank ones', () => {
  expect(joinLines('Oat\r\n\r\nmilk\n')).toBe('Oat milk');
});
