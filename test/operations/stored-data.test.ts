import { readdirSync, readFileSync } from 'node:fs';
import { LIMITS } from '@roundbook/domain';
import sharp from 'sharp';
import { createThrowAwayDatabase } from '../support/database';
import { SIGNATURE, uploadPhoto } from '../support/field';
import { signIn, TEST_PASSWORD } from '../support/people';
import { startTestServer } from '../support/server';
import { suiteServer } from '../support/suite-server';
import { dump, restore } from './postgres-tools';
import { fillSmallCompany } from './small-company';

const original = suiteServer();
beforeAll(() => fillSmallCompany(original));

async function peopleOf(server) {
  const [companyCode] = await server.services.pool('companies').pluck('code');
  const as = (username) => signIn(server.url, { companyCode, username, password: TEST_PASSWORD });
  const admin = await as('admin');
  const { items } = await admin.api.listUsers({ query: {} });
  return { admin, technician: await as(items.find(({ role }) => role === 'technician').username) };
}

async function schemaOf(server) {
  const { rows } = await server.services.pool.raw(`
    select concat_ws(' ', table_name, column_name, data_type, is_nullable) as part
    from information_schema.columns where table_schema = 'public'
    union select indexname from pg_indexes where schemaname = 'public' order by 1`);
  return rows;
}

async function expectToOpenWhole(backup) {
  const database = await createThrowAwayDatabase();
  let server;
  try {
    restore(database.url, backup);
    server = await startTestServer({ env: { DATABASE_URL: database.url } });
    await server.setClock('2027-01-05T12:00:00+01:00');
    expect(await schemaOf(server)).toEqual(await schemaOf(original));

    const { admin, technician } = await peopleOf(server);
    const { current } = await admin.api.getKpis({ query: { from: '2027-01-01', to: '2027-01-31' } });
    expect(current).toMatchObject({ done: 1, billable: '66.00', subcontractCost: '55.42' });

    const { work } = await technician.api.getMyWork({ query: {} });
    const content = { values: { summary: 'Fusible remplacé' }, signatures: { signature: SIGNATURE } };
    expect(work).toMatchObject({
      jobs: [{ status: 'done', report: { content } }, { status: 'assigned' }],
      absences: [{ type: 'leave' }],
    });
    const photo = await admin.api.getFile({ params: { id: work.jobs[0].report.content.photos.photos[0] } });
    expect(await sharp(photo.bytes).raw().toBuffer()).toHaveLength(64 * 48 * 3);

    const rival = await server.newCompany();
    expect(await server.inCompanyOf(rival, ({ db }) => db.rows('select from interventions'))).toEqual([]);
  } finally {
    await server?.close();
    await database.drop();
  }
}

it('comes back whole from pg_dump, photos included', () => expectToOpenWhole(dump(original.databaseUrl)));

it.each(readdirSync(`${__dirname}/released`))('opens the database of release %s', (file) =>
  expectToOpenWhole(readFileSync(`${__dirname}/released/${file}`, 'utf8')),
);

it('clears old tokens, replay records and unattached uploads, but none that a phone away for a month needs', async () => {
  const { technician } = await peopleOf(original);
  await uploadPhoto(technician);
  const countAfter = async (days) => {
    original.idleFor(days * 24 * 60);
    await original.runScheduledJobs();
    const counts = ['sessions', 'operation_results', 'files'].map(
      (table) => `(select count(*) from ${table}) as ${table}`,
    );
    return (await original.inCompanyOf(technician, ({ db }) => db.rows(`select ${counts}`)))[0];
  };
  const atFirst = await countAfter(0);
  expect(atFirst).toMatchObject({ operationResults: 7, files: 3 });
  expect(await countAfter(45)).toEqual(atFirst);
  expect(await countAfter(Math.max(LIMITS.replayRecordDays, LIMITS.unattachedFileDays))).toEqual({
    sessions: 0,
    operationResults: 0,
    files: 2,
  });
});
