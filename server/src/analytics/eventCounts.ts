import type { EventBatch } from '../../../contract/events';
import { getDayPeriod } from '../../../contract/quotaPeriod';
import type { Database } from '../database';

export const EVENT_RETENTION_DAYS = 90;

/** Adds `batch` to the day's counters. The time, order and grouping of its events are not kept. */
export const addEventCounts = async (
  database: Database,
  time: number,
  batch: EventBatch,
): Promise<void> => {
  // ORDER BY makes concurrent batches lock rows in the same order, which prevents deadlocks.
  await database.query(
    `INSERT INTO event_counts (day, platform, app_version, event, event_count)
     SELECT $1, $2, $3, event, count(*) FROM jsonb_array_elements($4) AS event
     GROUP BY event ORDER BY event
     ON CONFLICT (day, platform, app_version, event)
     DO UPDATE SET event_count = event_counts.event_count + excluded.event_count`,
    [
      getDayPeriod(time).periodStart,
      batch.platform,
      batch.appVersion,
      JSON.stringify(batch.events),
    ],
  );
};

export const purgeEventCounts = async (database: Database, time: number): Promise<void> => {
  await database.query('DELETE FROM event_counts WHERE day <= $1::date - $2::integer', [
    getDayPeriod(time).periodStart,
    EVENT_RETENTION_DAYS,
  ]);
};
