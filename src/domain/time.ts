import type { Timestamp } from '../types/records';

/** Later years have more than four digits, so their timestamps do not sort as strings. */
const MAX_TIME = Date.parse('9999-12-31T23:59:59.999Z');

export const formatTimestamp = (time: number): Timestamp =>
  new Date(Math.min(time, MAX_TIME)).toISOString();

export const MIN_TIMESTAMP = formatTimestamp(0);

/** Returns the stamp for an edit, which is later than `previousStamp` whatever `now` is. */
export const getNextStamp = (previousStamp: Timestamp, now: number): Timestamp =>
  formatTimestamp(Math.max(now, Date.parse(previousStamp) + 1));
