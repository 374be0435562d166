import { millisecondsInDay } from 'date-fns/constants';
import { clamp } from 'es-toolkit';

const RETENTION_DAYS = 30;

/** Returns the days, rounded up, until a purge is due. Both arguments are device-clock times. */
export const getRemainingRetentionDays = (retentionStart: number, now: number): number =>
  clamp(Math.ceil(RETENTION_DAYS - (now - retentionStart) / millisecondsInDay), 0, RETENTION_DAYS);
