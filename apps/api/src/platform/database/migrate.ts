import type { Knex } from 'knex';
import { migrations } from '../../../migrations';

const migrationSource: Knex.MigrationSource<string> = {
  getMigrations: async () => Object.keys(migrations),
  getMigrationName: (name) => name,
  getMigration: async (name) => ({
    up: (db) => db.raw(migrations[name]),
    down: () => Promise.reject(new Error('Migrations only go forward: restore a backup instead')),
  }),
};

/** Knex's own lock fails the second of two processes that start together; this one makes it wait. */
export async function migrate(pool: Knex): Promise<void> {
  await pool.transaction(async (lock) => {
    await lock.raw(`select pg_advisory_xact_lock(hashtext('roundbook migrations'))`);
    await pool.migrate.latest({ migrationSource });
    // Requests run as this role, which cannot bypass row-level security as a superuser would.
    // Granted at each start, because a restored backup may come without its privileges.
    await lock.raw(`grant usage on schema public to pg_database_owner;
      grant all on all tables in schema public to pg_database_owner`);
  });
}
