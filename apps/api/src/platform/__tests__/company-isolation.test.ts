import { suiteServer } from '@roundbook/test/support/suite-server';

const server = suiteServer();

async function companyWithClient(name: string) {
  const admin = await server.newCompany();
  const [{ id }] = await server.inCompanyOf(admin, ({ db }) => db.table('clients').insert({ name }, ['id']));
  return { ...admin, clientId: id };
}

it('hides another company’s rows from a query that forgets to', async () => {
  const [ours] = [await companyWithClient('Ours'), await companyWithClient('Theirs')];
  expect(await server.inCompanyOf(ours, ({ db }) => db.rows('select name from clients'))).toEqual([
    { name: 'Ours' },
  ]);
  expect(await server.inCompanyOf(ours, ({ db }) => db.rows('select id from companies'))).toEqual([
    { id: ours.companyId },
  ]);
});

it('refuses to write into another company, or to refer to its rows', async () => {
  const [ours, theirs] = [await companyWithClient('Ours'), await companyWithClient('Theirs')];
  const insert = (table, row) => server.inCompanyOf(ours, ({ db }) => db.table(table).insert(row));
  await expect(insert('clients', { name: 'x', companyId: theirs.companyId })).rejects.toThrow(
    'row-level security',
  );
  await expect(insert('sites', { label: 'x', address: 'x', clientId: theirs.clientId })).rejects.toThrow(
    'foreign key',
  );
});

it('leaves no company set on a pooled connection', async () => {
  await companyWithClient('Ours');
  const { rows } = await server.services.pool.raw('select current_company() as id');
  expect(rows).toEqual([{ id: null }]);
});

it('guards every table that has a company, and every key between two of them', async () => {
  const { rows } = await server.services.pool.raw(`
    with owned as (select attrelid, attnum from pg_attribute where attname = 'company_id')
    select relname as name from pg_class join owned on attrelid = oid
    where relkind in ('r', 'v', 'm') and not (relrowsecurity and relforcerowsecurity)
    union all
    select conname from pg_constraint join owned on attrelid = confrelid where attnum <> all (confkey)`);
  expect(rows).toEqual([]);
});

it.each(['2027-03-27T09:00:00.000Z', '2027-03-27T09:00:00.500Z', '2027-03-27T09:00:00.012Z'])(
  'reads %s back as it was written',
  async (at) => {
    const rows = await server.inCompanyOf(await server.newCompany(), ({ db }) =>
      db.rows('select cast(:at as timestamptz) as at', { at }),
    );
    expect(rows).toEqual([{ at }]);
  },
);
