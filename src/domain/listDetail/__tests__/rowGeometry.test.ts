import { sum } from 'es-toolkit';
import fc from 'fast-check';
import {
  findDropIndex,
  getAutoScrollVelocity,
  getRevealDistance,
  getRowShift,
} from '../rowGeometry';

test('a row drops at the position closest to it, whatever the row heights', () => {
  const rowHeights = fc.array(fc.integer({ min: 44, max: 200 }), { minLength: 1, maxLength: 30 });
  const draggedPositions = fc.integer({ min: -100, max: 3000 });

  fc.assert(
    fc.property(rowHeights, fc.nat(), draggedPositions, (heights, seed, draggedY) => {
      const fromIndex = seed % heights.length;
      const drag = { fromIndex, toIndex: fromIndex, rowHeight: heights[fromIndex] };
      const getExtent = index => ({ y: sum(heights.slice(0, index)), height: heights[index] });
      const otherHeights = heights.filter((_, index) => index !== fromIndex);
      const distances = heights.map((_, index) =>
        Math.abs(sum(otherHeights.slice(0, index)) - draggedY),
      );

      const dropIndex = findDropIndex(drag, draggedY, heights.length, getExtent);

      expect(distances[dropIndex]).toBe(Math.min(...distances));
    }),
  );
});

test('a row cannot be dropped among the sunk rows', () => {
  const drag = { fromIndex: 0, toIndex: 0, rowHeight: 50 };

  expect(findDropIndex(drag, 1000, 3, index => ({ y: 50 * index, height: 50 }))).toBe(2);
});

test.each([
  [1, 3, [0, 0, -50, -50, 0]],
  [3, 1, [0, 50, 50, 0, 0]],
])('a drag from %d to %d shifts the rows in between', (fromIndex, toIndex, expectedShifts) => {
  const drag = { fromIndex, toIndex, rowHeight: 50 };

  expect([0, 1, 2, 3, 4].map(index => getRowShift(drag, index))).toEqual(expectedShifts);
});

test.each([
  ['in the middle', 300, 300, 0],
  ['near the top', 300, 20, -1],
  ['past the bottom', 300, 700, 1],
  ['resting where it started near the top', 20, 20, 0],
  ['above where it started near the top', 20, 5, -1],
])('auto-scroll direction with the pointer %s', (_case, startY, pointerY, expectedSign) => {
  const velocity = getAutoScrollVelocity({ startY, pointerY, viewportHeight: 600, elapsedMs: 0 });

  expect(Math.sign(velocity)).toBe(expectedSign);
});

test.each([
  ['in view', { y: 200, height: 50 }, 0],
  ['above the viewport', { y: 80, height: 50 }, -20],
  ['below the viewport', { y: 480, height: 50 }, 30],
  ['taller than the viewport', { y: 50, height: 500 }, 50],
])('scroll distance that reveals a row %s', (_case, row, expectedDistance) => {
  expect(getRevealDistance(row, { y: 100, height: 400 })).toBe(expectedDistance);
});
