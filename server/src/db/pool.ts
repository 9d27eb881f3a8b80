import type { PostgresPool, PostgresPoolClient } from 'kysely';
import pg from 'pg';
import { ApiError } from '@daily-play/domain/api/errors';
import { getOrMake } from '@daily-play/domain/collections';

// pg would turn a DATE into midnight in the server's time zone.
pg.types.setTypeParser(pg.types.builtins.DATE, (text) => text);

/** SQLSTATEs that say "not now": connection, conflict, resources, shutdown or time-out, read-only standby. */
const TRANSIENT = /^(08|40|53|57|25006|25P03)/;

const unavailable = (cause: unknown) =>
  new ApiError('unavailable', 'The database is unreachable. Try again shortly.', { cause });

export interface Patience {
  connectMs: number;
  queryMs: number;
}

/**
 * pg's pool as Kysely should see it: each statement with parameters is prepared once for a connection,
 * and a connection that fails or hangs is thrown away and reported as `unavailable`.
 */
export function createPool(connectionString: string, { connectMs, queryMs }: Patience): PostgresPool {
  const pool = new pg.Pool({
    connectionString,
    connectionTimeoutMillis: connectMs,
    query_timeout: queryMs,
    statement_timeout: queryMs,
    idle_in_transaction_session_timeout: 2 * queryMs,
    idleTimeoutMillis: 60_000,
  });
  // Without listeners a dropped connection ends the process. The next query on it reports the failure.
  pool.on('error', () => {});
  pool.on('connect', (client) => client.on('error', () => {}));
  const names = new Map<string, string>();

  return {
    end: () => pool.end(),
    async connect() {
      const client = await pool.connect().catch((error: unknown) => Promise.reject(unavailable(error)));
      let failure: ApiError | undefined;
      const query = async (text: string, values: unknown[]) => {
        if (failure) throw failure;
        const name = values.length > 0 ? getOrMake(names, text, () => `s${names.size}`) : undefined;
        try {
          return await client.query({ name, text, values });
        } catch (error) {
          if (error instanceof pg.DatabaseError && !TRANSIENT.test(error.code ?? '')) throw error;
          throw (failure = unavailable(error));
        }
      };
      // The cast leaves out Kysely's overload for cursors, which nothing here uses.
      return {
        query,
        release: (destroy?: boolean) => client.release(failure ?? destroy),
      } as unknown as PostgresPoolClient;
    },
  };
}
