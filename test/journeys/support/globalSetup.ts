import { startPreviewProcess } from '../../../dev/previewProcess';
import { JOURNEY_PORT } from './ports';

/** Serves the optimised preview with the real server on a temporary database. */
export default async function setUpJourneys() {
  const { createTemporaryDatabase } = await import('../../../dev/server/temporaryDatabase.mts');
  const database = await createTemporaryDatabase(process.env.DATABASE_URL);
  process.env.JOURNEY_DATABASE_URL = database.url;
  try {
    const preview = await startPreviewProcess({
      port: JOURNEY_PORT,
      isOptimized: true,
      databaseUrl: database.url,
    });
    return async () => {
      await preview.stopProcess();
      await database.drop();
    };
  } catch (error) {
    await database.drop();
    throw error;
  }
}
