import { isRightToLeft } from '../textDirection';

test.each(['חלב', 'حليب', '2 ביצים', '🥛 حليب milk'])('%s is right-to-left', text => {
  expect(isRightToLeft(text)).toBe(true);
});

test.each(['Milk', 'Buy חלב', '牛乳 حليب', '123', ''])('"%s" is not right-to-left', text => {
  expect(isRightToLeft(text)).toBe(false);
});
