/** A UTC calendar period. */
export interface QuotaPeriod {
  /** First day of the period, as `YYYY-MM-DD`. */
  periodStart: string;
  /** Start of the next period, as an ISO datetime. */
  resetsAt: string;
}

const createPeriod = (startTime: number, resetTime: number): QuotaPeriod => ({
  periodStart: new Date(startTime).toISOString().slice(0, 'YYYY-MM-DD'.length),
  resetsAt: new Date(resetTime).toISOString(),
});

/** Returns the UTC month that contains `time` (epoch milliseconds). */
export const getMonthPeriod = (time: number): QuotaPeriod => {
  const date = new Date(time);
  const [year, month] = [date.getUTCFullYear(), date.getUTCMonth()];
  return createPeriod(Date.UTC(year, month), Date.UTC(year, month + 1));
};

/** Returns the UTC day that contains `time` (epoch milliseconds). */
export const getDayPeriod = (time: number): QuotaPeriod => {
  const date = new Date(time);
  const [year, month, day] = [date.getUTCFullYear(), date.getUTCMonth(), date.getUTCDate()];
  return createPeriod(Date.UTC(year, month, day), Date.UTC(year, month, day + 1));
};
