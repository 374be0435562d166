import { range } from 'es-toolkit';
import fc from 'fast-check';
import { planMove, SORT_GAP, sortByManualOrder } from '../order';

const createRecords = sortIndexes =>
  sortIndexes.map((sortIndex, index) => ({ id: `id-${index}`, sortIndex }));

const getIds = records => records.map(record => record.id);

test('ties in sortIndex break by id', () => {
  expect(getIds(sortByManualOrder(createRecords([1, 1, 0]).reverse()))).toEqual([
    'id-2',
    'id-0',
    'id-1',
  ]);
});

test('a move into a gap rewrites one record', () => {
  const records = createRecords(range(5).map(index => index * SORT_GAP));
  expect(planMove(records, 'id-4', 'id-0')).toEqual([
    { record: records[4], sortIndex: SORT_GAP / 2 },
  ]);
});

test.each([
  ['to the current position', 'id-1', 'id-0'],
  ['after itself', 'id-1', 'id-1'],
  ['after an unknown record', 'id-1', 'unknown'],
  ['of an unknown record', 'unknown', null],
])('a move %s changes nothing', (_name, movedId, afterId) => {
  expect(planMove(createRecords([0, 10, 20]), movedId, afterId)).toEqual([]);
});

test('a move gives the requested order, also across tied and exhausted gaps', () => {
  const sortIndexes = fc.array(fc.integer({ min: -4, max: 4 }), { minLength: 1 });
  fc.assert(
    fc.property(sortIndexes, fc.nat(), fc.nat(), (indexes, from, to) => {
      const records = sortByManualOrder(createRecords(indexes));
      const expectedIds = getIds(records);
      const [movedId] = expectedIds.splice(from % records.length, 1);
      const targetIndex = to % records.length;
      expectedIds.splice(targetIndex, 0, movedId);

      const changes = planMove(records, movedId, expectedIds[targetIndex - 1] ?? null);
      changes.forEach(({ record, sortIndex }) => Object.assign(record, { sortIndex }));

      expect(getIds(sortByManualOrder(records))).toEqual(expectedIds);
    }),
    { seed: 1, numRuns: 500 },
  );
});
