import fc from 'fast-check';
import { selectWinner } from '../merge';

const EARLIER = '2027-01-01T00:00:00.000Z';
const LATER = '2027-01-01T00:00:00.001Z';

const createEdit = (updatedAt, text = 'Milk') => ({ id: 'a', text, updatedAt, deletedAt: null });
const createDeletion = updatedAt => ({ ...createEdit(updatedAt), deletedAt: updatedAt });
const createMarker = ({ id, updatedAt, deletedAt }) => ({
  id,
  updatedAt,
  deletedAt,
  isPurged: true,
});

test.each([
  ['a newer edit beats an older one', createEdit(LATER), createEdit(EARLIER)],
  ['a deletion beats an older edit', createDeletion(LATER), createEdit(EARLIER)],
  ['an edit beats an older deletion', createEdit(LATER), createDeletion(EARLIER)],
  ['a deletion beats an edit with the same stamp', createDeletion(LATER), createEdit(LATER)],
  ['a marker beats an older edit', createMarker(createDeletion(LATER)), createEdit(EARLIER)],
  ['an edit beats an older marker', createEdit(LATER), createMarker(createDeletion(EARLIER))],
])('%s', (_name, winner, loser) => {
  expect([selectWinner(winner, loser), selectWinner(loser, winner)]).toEqual([
    'existing',
    'incoming',
  ]);
});

test('between a record and its own marker, the incoming one wins', () => {
  const record = createEdit(LATER);
  expect(selectWinner(record, createMarker(record))).toBe('incoming');
  expect(selectWinner(createMarker(record), record)).toBe('incoming');
});

test('the result does not depend on the order of versions or of their keys', () => {
  const version = fc.record(
    {
      id: fc.constant('a'),
      text: fc.constantFrom('Milk', 'Tea'),
      done: fc.boolean(),
      updatedAt: fc.constantFrom(EARLIER, LATER),
      deletedAt: fc.constantFrom(null, EARLIER),
    },
    { noNullPrototype: true },
  );
  const reverseKeys = record => Object.fromEntries(Object.entries(record).reverse());
  const mergeAll = versions =>
    versions.reduce((kept, next) => (selectWinner(kept, next) === 'incoming' ? next : kept));
  fc.assert(
    fc.property(fc.array(version, { minLength: 2 }), versions => {
      expect(mergeAll(versions.map(reverseKeys).reverse())).toEqual(mergeAll(versions));
    }),
    { seed: 1, numRuns: 500 },
  );
});
