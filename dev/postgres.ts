import { userInfo } from 'node:os';
import { OperatorError } from '@roundbook/api/src/platform/operator-error';
import { Client } from 'pg';

const SERVER_URL =
  process.env.DATABASE_URL ||
  `postgres://${encodeURIComponent(process.env.PGUSER ?? userInfo().username)}@localhost`;

/** The address of another database on the server that `DATABASE_URL` names. */
export function databaseUrl(name: string): string {
  const url = new URL(SERVER_URL);
  url.pathname = name;
  return url.href;
}

/** For statements about whole databases. */
export async function onServer(sql: string): Promise<Record<string, unknown>[]> {
  let client: Client | undefined;
  try {
    client = new Client({ connectionString: databaseUrl('postgres'), connectionTimeoutMillis: 15_000 });
    await client.connect();
    return (await client.query(sql)).rows;
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    throw new OperatorError(
      `Cannot use PostgreSQL (${message || code}): set DATABASE_URL to a server where you may create databases, such as postgres://user:password@localhost:5432.`,
    );
  } finally {
    await client?.end();
  }
}

export async function createDatabase(name: string): Promise<string> {
  await onServer(`create database ${name} template template0 encoding 'UTF8'`);
  return databaseUrl(name);
}

export async function dropDatabase(name: string): Promise<void> {
  // `with (force)` fails for an ordinary user while autovacuum is at work there.
  await onServer(
    `select pg_terminate_backend(pid) from pg_stat_activity where datname = '${name}' and usename = user`,
  );
  await onServer(`drop database if exists ${name}`);
}
