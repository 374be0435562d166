import { parseListLine } from '../listLine';

test.each([
  '- Milk',
  '* Milk',
  '+ Milk',
  '• Milk',
  '•Milk',
  '\t– Milk ',
  '1. Milk',
  '12) Milk',
  '(3) Milk',
  '1、Milk',
  '- 1. Milk',
])('removes the bullet or list number from %j', line => {
  expect(parseListLine(line)).toEqual({ text: 'Milk', done: false, hasCheckbox: false });
});

test.each([
  '- [ ] Milk',
  '[ ] Milk',
  '[] Milk',
  '[\u00A0] Milk',
  '1. [ ] Milk',
  '☐ Milk',
  '\t◦\tMilk',
])('reads %j as an unchecked box', line => {
  expect(parseListLine(line)).toEqual({ text: 'Milk', done: false, hasCheckbox: true });
});

test.each(['- [x] Milk', '[X] Milk', '☑ Milk', '☑\uFE0F Milk', '✓ Milk', '✅Milk'])(
  'reads %j as a checked box',
  line => {
    expect(parseListLine(line)).toEqual({ text: 'Milk', done: true, hasCheckbox: true });
  },
);

test.each([
  '2 eggs',
  '1.5 l milk',
  '-5 °C sleeping bag',
  '+1 for Sam',
  '(555) 010-0199',
  '[x](https://example.com)',
  '[urgent] Call',
  '10:30 train',
])('keeps %j unchanged', line => {
  expect(parseListLine(line)).toEqual({ text: line, done: false, hasCheckbox: false });
});

test('keeps a quantity that follows a list number', () => {
  expect(parseListLine('2. 1.5 l milk').text).toBe('1.5 l milk');
});

test('keeps markers that follow a checkbox', () => {
  expect(parseListLine('[x] - [ ] 1. Draft').text).toBe('- [ ] 1. Draft');
});

test.each(['', '  ', '-', '- [ ]', '3.'])('returns empty text for %j', line => {
  expect(parseListLine(line).text).toBe('');
});
