import type { TestServer } from './server';

// These change with mere use.
const BOOKKEEPING = /^(sessions|user_syncs|road_|travel_|plan_run)/;

/** Every record that a company holds, as text, by table. */
export function storedRows(
  server: TestServer,
  person: { companyId: string },
): Promise<Record<string, string | null>> {
  return server.inCompanyOf(person, async ({ db }) => {
    const tables = await db.rows<{ name: string }>(
      'select relname as name from pg_class where relrowsecurity order by 1',
    );
    const columns = tables
      .filter(({ name }) => !BOOKKEEPING.test(name))
      .map(
        ({ name }) =>
          `(select string_agg(line, chr(10) order by line collate "C") from (select cast(t as text) as line from ${name} t) lines) as ${name}`,
      );
    return (await db.rows<Record<string, string | null>>(`select ${columns.join(', ')}`))[0];
  });
}
