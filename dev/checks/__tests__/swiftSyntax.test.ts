import { findSwiftErrorLines } from '../swiftSyntax';

test('accepts valid Swift', () => {
  expect(findSwiftErrorLines('func run() {\n  print(1)\n}\n')).toEqual([]);
});

test.each([
  ['a missing token', 'func run() {\n  print(1\n}\n'],
  ['an unexpected token', 'func run() {\n  let = = 1\n}\n'],
])('reports the line of %s', (_name, source) => {
  expect(findSwiftErrorLines(source)).toContain(2);
});
