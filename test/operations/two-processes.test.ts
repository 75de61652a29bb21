import { LIVE_UNAUTHENTICATED } from '@roundbook/contract';
import { LIMITS } from '@roundbook/domain';
import { assembleCast } from '../endpoints/cast';
import { addAssigned } from '../support/dispatch';
import { jobFor, tap } from '../support/field';
import { connectLive } from '../support/live';
import { apiAt } from '../support/people';
import { startTestServer } from '../support/server';
import { addTechnician } from '../support/setup';
import { suiteServer } from '../support/suite-server';

let second;
afterAll(() => second.close());
const first = suiteServer();
beforeAll(async () => (second = await startTestServer({ env: { DATABASE_URL: first.databaseUrl } })));

const viaSecond = ({ token }) => ({ api: apiAt(second.url, token) });

it('tells a dispatcher on one process of a status posted to the other, and nobody who is not concerned', async () => {
  const { admin, dispatcher, technician, catalogue } = await assembleCast(await first.newCompany());
  const [colleague, rival] = [await addTechnician(admin), await first.newCompany()];
  const [phone, colleaguesPhone, rivalsDesk] = await Promise.all(
    [technician, colleague, rival].map(({ token }) => connectLive(second.url, token)),
  );
  const work = await addAssigned(dispatcher, catalogue, technician);
  await phone.heard('interventions');

  const desk = await connectLive(first.url, dispatcher.token);
  await tap(viaSecond(technician), work, 'travelling');
  await desk.heard('interventions');

  // Hints keep their order, so by this one the earlier ones have had their chance to arrive.
  await viaSecond(rival).api.createSkill({ body: { name: 'Fibre' } });
  await rivalsDesk.heard('skills');
  expect([...rivalsDesk.topics, ...colleaguesPhone.topics]).not.toContain('interventions');
});

it('applies an operation once when both processes get it at the same time', async () => {
  const { dispatcher, technician, catalogue } = await assembleCast(await first.newCompany());
  const { visitId } = await jobFor(technician, await addAssigned(dispatcher, catalogue, technician));
  const body = {
    operationId: crypto.randomUUID(),
    visitId,
    status: 'travelling',
    at: new Date().toISOString(),
  };
  const replies = await Promise.all(
    [technician, viaSecond(technician), technician].map(({ api }) => api.postStatusEvent({ body })),
  );
  expect(replies).toEqual([replies[0], replies[0], replies[0]]);
  expect(
    await first.inCompanyOf(technician, ({ db }) =>
      db.table('status_events').where({ status: 'travelling' }),
    ),
  ).toHaveLength(1);
});

it('hangs up on a bad token, an expired session and a user who is deactivated', async () => {
  const admin = await first.newCompany();
  expect(await (await connectLive(first.url, 'nonsense')).closed).toBe(LIVE_UNAUTHENTICATED);

  const technician = await addTechnician(admin);
  const phone = await connectLive(second.url, technician.token);
  await admin.api.deactivateUser({ params: technician });
  expect(await phone.closed).toBe(LIVE_UNAUTHENTICATED);

  first.idleFor(LIMITS.sessionIdleHours * 60 + 1);
  expect(await (await connectLive(first.url, admin.token)).closed).toBe(LIVE_UNAUTHENTICATED);
  await first.setClock(null);
});

it('recovers by itself when the database drops every connection, and has open apps refetch', async () => {
  const admin = await first.newCompany();
  const desk = await connectLive(second.url, admin.token);
  await first.services.pool.raw(
    'select pg_terminate_backend(pid) from pg_stat_activity where datname = current_database() and usename = user and pid <> pg_backend_pid()',
  );
  await desk.heard('billing');
  expect(await viaSecond(admin).api.createSkill({ body: { name: 'Fibre' } })).toMatchObject({
    name: 'Fibre',
  });
});
