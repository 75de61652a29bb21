import knex, { type Knex } from 'knex';
import { TypeOverrides, types, type Client, type ClientConfig } from 'pg';
import type { Logger } from 'pino';
import { OperatorError } from '../operator-error';
import { renameKeys, toCamelCase, toSnakeCase } from './naming';

const OLDEST_POSTGRESQL = 15;
const SETTINGS = [
  `set timezone = 'UTC'`,
  `set datestyle = 'ISO'`,
  // Compiling a query takes longer than running any of ours.
  'set jit = off',
  // The default suits spinning disks: it would read every visit rather than look up a day's.
  'set random_page_cost = 1.1',
  // Every cursor is read to its end.
  'set cursor_tuple_fraction = 1',
  // Frees the locks of a server whose host has vanished within a minute, not after two hours.
  'set tcp_keepalives_idle = 10',
  'set tcp_keepalives_interval = 5',
].join(';');

/** Notices a database that has gone away in seconds. */
export const IMPATIENT: ClientConfig = {
  connectionTimeoutMillis: 5000,
  keepAlive: true,
  keepAliveInitialDelayMillis: 10_000,
};

/** From `2027-03-27 09:00:00.5+00`. Going through a Date takes several times as long. */
function readInstant(text: string): string {
  return `${text.slice(0, 10)}T${text.slice(11, 19)}.${text.slice(20, -3).padEnd(3, '0').slice(0, 3)}Z`;
}

/** Columns arrive as the API sends them: dates and instants as text, counts as numbers. */
function columnParsers(): TypeOverrides {
  const { DATE, INT8, TIMESTAMPTZ } = types.builtins;
  const parsers = new TypeOverrides();
  parsers.setTypeParser(DATE, String);
  parsers.setTypeParser(INT8, Number);
  parsers.setTypeParser(TIMESTAMPTZ, readInstant);
  return parsers;
}

function camelCaseRow(row: unknown): unknown {
  return row?.constructor === Object ? renameKeys(row, toCamelCase) : row;
}

async function checkServer(pool: Knex): Promise<void> {
  const { rows } = await pool
    .raw(
      `select current_setting('server_version_num')::int / 10000 as version,
        pg_has_role('pg_database_owner', 'member') as owns, getdatabaseencoding() as encoding`,
    )
    .catch((error: NodeJS.ErrnoException) => {
      throw new OperatorError(
        `Cannot connect to PostgreSQL (${error.message || error.code}): set DATABASE_URL to its address, such as postgres://user:password@localhost:5432/roundbook.`,
      );
    });
  const [{ version, owns, encoding }] = rows;
  if (version < OLDEST_POSTGRESQL || !owns || encoding !== 'UTF8') {
    throw new OperatorError(
      `Set DATABASE_URL to a UTF-8 database that its user owns, on PostgreSQL ${OLDEST_POSTGRESQL} or later.`,
    );
  }
}

export async function connectDatabase(url: string, poolSize: number, log: Logger): Promise<Knex> {
  const connection: ClientConfig = {
    connectionString: url,
    application_name: 'roundbook',
    ...IMPATIENT,
    pipeline: true,
    types: columnParsers(),
  };
  const pool = knex({
    client: 'pg',
    connection: connection as Knex.PgConnectionConfig,
    pool: {
      min: 0,
      max: poolSize,
      afterCreate: (client: Client, done: (error: Error) => void) => client.query(SETTINGS, done),
    },
    acquireConnectionTimeout: 15_000,
    // Otherwise a failed query's values, positions among them, would reach the log.
    compileSqlOnError: false,
    wrapIdentifier: (name, wrap) => wrap(toSnakeCase(name)),
    postProcessResponse: (result: unknown) =>
      Array.isArray(result) ? result.map(camelCaseRow) : camelCaseRow(result),
    log: { warn: (message: string) => log.debug(message), error: (message: string) => log.error(message) },
  });
  try {
    await checkServer(pool);
  } catch (error) {
    await pool.destroy();
    throw error;
  }
  return pool;
}
