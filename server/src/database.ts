import pg from 'pg';

export type Database = pg.Pool;
export type Queryable = Pick<pg.ClientBase, 'query'>;

export const POOL_SIZE = 10;
const DATABASE_TIMEOUT_MS = 5000;

const ignoreError = (): void => {};

/** Opens a connection pool. Throws a one-line error if the database does not answer. */
export const connectDatabase = async (databaseUrl: string): Promise<Database> => {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: POOL_SIZE,
    connectionTimeoutMillis: DATABASE_TIMEOUT_MS,
    query_timeout: DATABASE_TIMEOUT_MS,
    // Releases the locks of a replica that becomes unreachable during a transaction.
    idle_in_transaction_session_timeout: DATABASE_TIMEOUT_MS,
  });
  // A lost connection emits 'error', which ends the process unless it has a listener. The pool
  // replaces the connection, and any query that was using it rejects.
  pool.on('error', ignoreError);
  pool.on('connect', client => client.on('error', ignoreError));
  try {
    await pool.query('SELECT 1');
    return pool;
  } catch (error) {
    await pool.end();
    // The AggregateError for a host with several addresses has a code but an empty message.
    const { message, code } = error as NodeJS.ErrnoException;
    throw new Error(`Cannot connect to PostgreSQL at DATABASE_URL: ${message || code}`);
  }
};

export const runTransaction = async <Result>(
  database: Database,
  callback: (client: Queryable) => Promise<Result>,
): Promise<Result> => {
  const client = await database.connect();
  try {
    await client.query('BEGIN ISOLATION LEVEL READ COMMITTED');
    const result = await callback(client);
    await client.query('COMMIT');
    client.release();
    return result;
  } catch (error) {
    // Destroying the connection rolls back, even if the connection can no longer run ROLLBACK.
    client.release(true);
    throw error;
  }
};
