import fc from 'fast-check';
import { getListBaseName } from '../fileNames';

test.each([
  ['Groceries', 'Groceries'],
  ['買い物 🛒 #1 (100%)', '買い物 🛒 #1 (100%)'],
  ['Home/Garden: what next?', 'Home Garden what next'],
  ['../../notes', 'notes'],
  ['.hidden', 'hidden'],
  ['Later...', 'Later'],
  ['Two\nlines', 'Two lines'],
  ['photo\u202Egpj', 'photogpj'],
  ['CON', 'Listwren list'],
  ['///', 'Listwren list'],
])('the title %j gives the name %j', (title, expected) => {
  expect(getListBaseName(title)).toBe(expected);
});

test('a long title is truncated between emoji', () => {
  expect(getListBaseName('👨‍👩‍👧‍👦'.repeat(80))).toBe('👨‍👩‍👧‍👦'.repeat(7));
});

test('any title gives a visible name that a file system and a URL accept', () => {
  const unit = fc.oneof(
    fc.string({ unit: 'grapheme', minLength: 1, maxLength: 1 }),
    fc.constantFrom(...'/\\:*?"<>|. \0\n語', '\uD83D'),
  );
  fc.assert(
    fc.property(fc.string({ unit, maxLength: 120, size: 'max' }), title => {
      const fileName = `${getListBaseName(title)}.json`;

      expect(fileName).toMatch(/^(?![. ])[^/\\:*?"<>|\p{Cc}\p{Cs}]+\.json$/u);
      expect(Buffer.byteLength(fileName)).toBeLessThanOrEqual(255);
    }),
  );
});
