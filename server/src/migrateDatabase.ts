import { fileURLToPath } from 'node:url';

import type { FastifyBaseLogger } from 'fastify';
import { runner } from 'node-pg-migrate';

/** Resolves to the same directory from src/ and from the bundle in dist/. */
const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../migrations', import.meta.url));

/** Applies pending migrations. Replicas that start together wait on one advisory lock. */
export const migrateDatabase = async (
  databaseUrl: string,
  logger: FastifyBaseLogger,
): Promise<void> => {
  await runner({
    databaseUrl,
    dir: MIGRATIONS_DIRECTORY,
    direction: 'up',
    migrationsTable: 'migrations',
    advisoryLockMode: 'wait',
    singleTransaction: true,
    logger,
  });
};
