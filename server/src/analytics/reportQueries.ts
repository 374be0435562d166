import type { CrashEvent } from '../../../contract/events';
import { getDayPeriod } from '../../../contract/quotaPeriod';
import type { Database } from '../database';

const TOP_CRASH_COUNT = 10;

interface DailyCounts {
  day: string;
  screensOpened: number;
  listsCreated: number;
  aiUses: number;
  crashes: number;
}

interface CrashGroup {
  count: number;
  platform: string;
  appVersion: string;
}

interface CrashSummary extends CrashGroup, Pick<CrashEvent, 'errorType' | 'isFatal'> {
  /** Space-separated `line:column` pairs, innermost first. */
  frames: string;
}

/** Returns totals for the `dayCount` UTC days that end at `time`, newest first. */
export const getDailyCounts = async (
  database: Database,
  time: number,
  dayCount: number,
): Promise<DailyCounts[]> => {
  const { rows } = await database.query<DailyCounts>(
    `SELECT to_char(day, 'YYYY-MM-DD') AS day,
       coalesce(sum(event_count) FILTER (WHERE type = 'screen_opened'), 0)::float AS "screensOpened",
       coalesce(sum(event_count) FILTER (WHERE type = 'list_created'), 0)::float AS "listsCreated",
       coalesce(sum(event_count) FILTER (WHERE type = 'ai_used'), 0)::float AS "aiUses",
       coalesce(sum(event_count) FILTER (WHERE type = 'crash'), 0)::float AS crashes
     FROM event_counts, jsonb_extract_path_text(event, 'type') AS type
     WHERE day > $1::date - $2::integer
     GROUP BY day ORDER BY day DESC`,
    [getDayPeriod(time).periodStart, dayCount],
  );
  return rows;
};

/** Returns the most frequent crashes of the `dayCount` UTC days that end at `time`. */
export const getTopCrashes = async (
  database: Database,
  time: number,
  dayCount: number,
): Promise<CrashSummary[]> => {
  const { rows } = await database.query<CrashGroup & { event: CrashEvent }>(
    `SELECT sum(event_count)::float AS count, platform, app_version AS "appVersion", event
     FROM event_counts
     WHERE event->>'type' = 'crash' AND day > $1::date - $2::integer
     GROUP BY platform, app_version, event ORDER BY count DESC LIMIT $3`,
    [getDayPeriod(time).periodStart, dayCount, TOP_CRASH_COUNT],
  );
  return rows.map(({ event, ...group }) => ({
    ...group,
    errorType: event.errorType,
    isFatal: event.isFatal,
    frames: event.frames.map(({ line, column }) => `${line}:${column}`).join(' '),
  }));
};
