import { parseArgs } from 'node:util';

import { EVENT_RETENTION_DAYS } from './analytics/eventCounts';
import { getDailyCounts, getTopCrashes } from './analytics/reportQueries';
import { connectDatabase } from './database';
import { runCommand } from './runCommand';
import { databaseSettingsSchema, parseSettings } from './settings';

await runCommand(async () => {
  const { values } = parseArgs({ options: { days: { type: 'string', default: '14' } } });
  const dayCount = Number(values.days);
  if (!Number.isInteger(dayCount) || dayCount < 1 || dayCount > EVENT_RETENTION_DAYS) {
    throw new Error(`--days must be an integer from 1 to ${EVENT_RETENTION_DAYS}.`);
  }
  const { DATABASE_URL } = parseSettings(databaseSettingsSchema, process.env);
  const database = await connectDatabase(DATABASE_URL);
  try {
    console.log(`Daily counts, last ${dayCount} days (UTC)`);
    console.table(await getDailyCounts(database, Date.now(), dayCount));
    console.log('Top crashes');
    console.table(await getTopCrashes(database, Date.now(), dayCount));
  } finally {
    await database.end();
  }
});
