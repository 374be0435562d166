import fc from 'fast-check';

import { cleanItems } from '../cleanItems';

const FAMILY_EMOJI = '👨‍👩‍👧‍👦';
const createItems = count => Array.from({ length: count }, (_, index) => `Item ${index}`);

test('drops blank items', () => {
  expect(cleanItems(['', ' \n', '\u200B', '\u0000', 'Milk'])).toEqual(['Milk']);
});

test('puts each item on one line', () => {
  expect(cleanItems([' Oat\n  milk '])).toEqual(['Oat milk']);
});

test('keeps the first of items that differ only in case or Unicode form', () => {
  expect(cleanItems(['Café', 'CAFE\u0301', 'Tea'])).toEqual(['Café', 'Tea']);
});

test('excludes existing items regardless of case and spacing', () => {
  expect(cleanItems(['Oat milk', 'Eggs'], { existingItems: [' OAT  milk'] })).toEqual(['Eggs']);
});

test('truncates an item to 200 graphemes', () => {
  expect(cleanItems([FAMILY_EMOJI.repeat(201)])).toEqual([FAMILY_EMOJI.repeat(200)]);
});

test('returns at most 40 items by default', () => {
  expect(cleanItems(createItems(50))).toEqual(createItems(40));
});

test('applies maxCount after dropping unusable items', () => {
  expect(cleanItems(['', 'A', 'a', 'B', 'C'], { maxCount: 2 })).toEqual(['A', 'B']);
});

test('is idempotent', () => {
  fc.assert(
    fc.property(fc.array(fc.string({ unit: 'binary', maxLength: 250, size: 'max' })), items => {
      const cleanedItems = cleanItems(items);
      expect(cleanItems(cleanedItems)).toEqual(cleanedItems);
    }),
  );
});
