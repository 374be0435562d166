import { getCopyTitle } from '../lists';

test('a short title gets the suffix', () => {
  expect(getCopyTitle('Groceries')).toBe('Groceries (copy)');
});

test('an 80-emoji title is cut between emoji, and keeps the suffix within 80', () => {
  const family = '👨‍👩‍👧‍👦';
  expect(getCopyTitle(family.repeat(80))).toBe(`${family.repeat(73)} (copy)`);
});
