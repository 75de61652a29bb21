import { suiteServer } from '@roundbook/test/support/suite-server';
import { isOutage } from '../database/explain-failure';

const server = suiteServer();
const ADD_CLIENT = 'insert into clients (name) values (:name)';
let inCompany;

beforeEach(async () => {
  const admin = await server.newCompany();
  inCompany = (work) => server.inCompanyOf(admin, async ({ db }) => work(db));
});

const clients = () => inCompany((db) => db.table('clients').pluck('name'));

it('runs statements sent together in their order', async () => {
  const seen = await inCompany((db) => {
    db.write(ADD_CLIENT, { name: 'Acme' });
    return Promise.all([db.rows(`update clients set name = 'Apex'`), db.table('clients').pluck('name')]);
  });
  expect(seen).toEqual([[], ['Apex']]);
});

it('fails, and keeps nothing, when a write that nothing waited for fails', async () => {
  const attempt = inCompany((db) => {
    db.write(ADD_CLIENT, { name: 'Acme' });
    db.write(ADD_CLIENT, { name: null });
  });
  await expect(attempt).rejects.toThrow('not-null');
  expect(await clients()).toEqual([]);
});

it('reports the first failure, not those that follow from it', async () => {
  const attempt = inCompany((db) => {
    db.write(ADD_CLIENT, { name: null });
    return db.table('clients');
  });
  await expect(attempt).rejects.toThrow('not-null');
});

it('refuses a query that comes after the end of its transaction', async () => {
  const db = await inCompany((db) => db);
  await expect(db.rows('select 1')).rejects.toThrow('after the end');
  await expect(db.table('clients')).rejects.toThrow('after the end');
  await expect(db.raw('select 1')).rejects.toThrow('after the end');
});

it('refuses an undefined binding', async () => {
  await expect(inCompany((db) => db.rows(ADD_CLIENT, { name: undefined }))).rejects.toThrow(':name');
});

it.each([0, 1000, 2001])('streams all of %i rows', async (count) => {
  const numbers: number[] = [];
  await inCompany(async (db) => {
    for await (const rows of db.streamBatches('select generate_series(1, :count) as row_number', { count }))
      numbers.push(...rows.map((row) => row.rowNumber));
  });
  expect(numbers).toEqual(Array.from({ length: count }, (_, index) => index + 1));
});

it('keeps nothing, and carries on, when the connection is cut with statements under way', async () => {
  const attempt = inCompany(async (db) => {
    const [{ pid }] = await db.rows('select pg_backend_pid() as pid');
    db.write('select pg_sleep(:seconds)', { seconds: 30 });
    db.write(ADD_CLIENT, { name: 'Acme' });
    await server.services.pool.raw('select pg_terminate_backend(?)', [pid]);
  });
  expect(await attempt.catch(isOutage)).toBe(true);
  expect(await clients()).toEqual([]);
});
