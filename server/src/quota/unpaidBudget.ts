import { getDayPeriod } from '../../../contract/quotaPeriod';
import type { Queryable } from '../database';

/** Counts one unpaid model call on the UTC day of `time`. Returns false if `budget` is used up. */
export const chargeUnpaidCall = async (
  client: Queryable,
  time: number,
  budget: number,
): Promise<boolean> => {
  const { rowCount } = await client.query(
    `INSERT INTO unpaid_model_calls AS calls (day, call_count) SELECT $1, 1 WHERE $2::bigint > 0
     ON CONFLICT (day) DO UPDATE SET call_count = calls.call_count + 1 WHERE calls.call_count < $2`,
    [getDayPeriod(time).periodStart, budget],
  );
  return rowCount === 1;
};

export const refundUnpaidCall = async (client: Queryable, chargeTime: number): Promise<void> => {
  await client.query('UPDATE unpaid_model_calls SET call_count = call_count - 1 WHERE day = $1', [
    getDayPeriod(chargeTime).periodStart,
  ]);
};

export const purgeUnpaidCalls = async (client: Queryable, time: number): Promise<void> => {
  await client.query('DELETE FROM unpaid_model_calls WHERE day < $1', [
    getDayPeriod(time).periodStart,
  ]);
};
