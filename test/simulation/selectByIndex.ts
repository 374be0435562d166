/** Returns the element at `index` modulo the length; undefined if `values` is empty. */
export const selectByIndex = <Value>(values: readonly Value[], index: number): Value | undefined =>
  values[index % values.length];
