import { randomBytes } from 'node:crypto';

import pg from 'pg';

export interface TemporaryDatabase {
  url: string;
  drop(): Promise<void>;
}

/** Runs `sql` on a connection of its own and returns the rows. */
export const queryDatabase = async (databaseUrl: string, sql: string): Promise<unknown[]> => {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  try {
    return (await client.query(sql)).rows;
  } finally {
    await client.end();
  }
};

/** Creates an empty database on the PostgreSQL server at `databaseUrl`. */
export const createTemporaryDatabase = async (
  databaseUrl: string | undefined,
): Promise<TemporaryDatabase> => {
  if (!databaseUrl) {
    throw new Error(
      'Set DATABASE_URL to postgres://USER:PASSWORD@HOST:5432/DATABASE, for a role with CREATEDB.',
    );
  }
  const name = `listwren_temporary_${randomBytes(8).toString('hex')}`;
  await queryDatabase(databaseUrl, `CREATE DATABASE ${name}`);
  const url = new URL(databaseUrl);
  url.pathname = name;
  return {
    url: url.href,
    drop: async () => {
      await queryDatabase(databaseUrl, `DROP DATABASE ${name} WITH (FORCE)`);
    },
  };
};
