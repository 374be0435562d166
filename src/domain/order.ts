interface Ordered {
  id: string;
  sortIndex: number;
}

/** Leaves room for 16 consecutive moves into one gap. */
export const SORT_GAP = 2 ** 16;

/** Compares by UTF-16 code unit, which gives the same order in every locale. */
export const compareStrings = (left: string, right: string): number =>
  Number(left > right) - Number(left < right);

const compareManualOrder = (left: Ordered, right: Ordered): number =>
  left.sortIndex - right.sortIndex || compareStrings(left.id, right.id);

const isInManualOrder = (records: readonly Ordered[]): boolean =>
  records.every((record, index) => compareManualOrder(record, records[index + 1] ?? record) <= 0);

/** Returns a new array ordered by `sortIndex`, then by id. Sorted input takes linear time. */
export const sortByManualOrder = <Value extends Ordered>(records: Iterable<Value>): Value[] => {
  const copy = Array.from(records);
  return isInManualOrder(copy) ? copy : copy.sort(compareManualOrder);
};

/** Returns a `sortIndex` that sorts before all of `records`. */
export const getLeadingSortIndex = (records: Iterable<Ordered>): number =>
  Array.from(records).reduce((min, record) => Math.min(min, record.sortIndex), SORT_GAP) - SORT_GAP;

/** Returns a `sortIndex` that sorts after all of `records`. */
export const getTrailingSortIndex = (records: Iterable<Ordered>): number =>
  Array.from(records).reduce((max, record) => Math.max(max, record.sortIndex), -SORT_GAP) +
  SORT_GAP;

export interface SortIndexChange<Value> {
  record: Value;
  sortIndex: number;
}

/** Returns the changes that space `records` evenly in their array order. */
export const planRenumbering = <Value extends Ordered>(
  records: readonly Value[],
): SortIndexChange<Value>[] =>
  records
    .map((record, index) => ({ record, sortIndex: index * SORT_GAP }))
    .filter(({ record, sortIndex }) => record.sortIndex !== sortIndex);

/** Returns an integer strictly between the neighbours, or null if there is none. */
const findSortIndexBetween = (previous?: Ordered, next?: Ordered): number | null => {
  if (!previous) {
    return (next?.sortIndex ?? 0) - SORT_GAP;
  }
  if (!next) {
    return previous.sortIndex + SORT_GAP;
  }
  const midpoint = Math.floor((previous.sortIndex + next.sortIndex) / 2);
  return midpoint > previous.sortIndex ? midpoint : null;
};

/**
 * Returns the changes that position `movedId` directly after `afterId`, or first if that is null.
 * That is one change unless the gap is exhausted, and none if either id is not in `orderedRecords`.
 */
export const planMove = <Value extends Ordered>(
  orderedRecords: readonly Value[],
  movedId: string,
  afterId: string | null,
): SortIndexChange<Value>[] => {
  const moved = orderedRecords.find(record => record.id === movedId);
  const others = orderedRecords.filter(record => record !== moved);
  const targetIndex = others.findIndex(record => record.id === afterId) + 1;
  const isAnchorMissing = afterId !== null && targetIndex === 0;
  if (!moved || isAnchorMissing || orderedRecords[targetIndex] === moved) {
    return [];
  }
  const sortIndex = findSortIndexBetween(others[targetIndex - 1], others[targetIndex]);
  return sortIndex === null
    ? planRenumbering([...others.slice(0, targetIndex), moved, ...others.slice(targetIndex)])
    : [{ record: moved, sortIndex }];
};
