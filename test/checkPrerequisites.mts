/** Fails with one line for each missing prerequisite of the test suite. */
import { findChromium } from '../dev/chromium';
import { createTemporaryDatabase } from '../dev/server/temporaryDatabase.mts';

const checkDatabase = async () => {
  const database = await createTemporaryDatabase(process.env.DATABASE_URL).catch(error => {
    throw process.env.DATABASE_URL
      ? new Error(
          `DATABASE_URL must name a running PostgreSQL server and a role with CREATEDB: ${error.message || error.code}`,
        )
      : error;
  });
  await database.drop();
};

for (const checkPrerequisite of [checkDatabase, findChromium]) {
  try {
    await checkPrerequisite();
  } catch (error) {
    console.error(error.message);
    process.exitCode = 1;
  }
}
