import { assign, deploy } from '@roundbook/test/support/dispatch';
import { suiteServer } from '@roundbook/test/support/suite-server';
import { lockTechnicians } from '../../../platform/database/technician-locks';
import { between, MONDAY, openDesk, TUESDAY, WITHOUT_OVERRIDE } from './desk';

const server = suiteServer();

async function untilWaiting(count) {
  const waiting = `select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;
  while ((await server.services.pool.raw(waiting)).rowCount < count);
}

/** Holds the requests back until all are inside their transactions, then lets them go together. */
async function race(person, technicians, requests) {
  const outcomes = [];
  await server.inCompanyOf(person, async ({ db }) => {
    await lockTechnicians(
      db,
      technicians.map(({ id }) => id),
    );
    for (const request of requests) {
      outcomes.push(request().catch((error) => error));
      await untilWaiting(outcomes.length);
    }
  });
  return Promise.all(outcomes);
}

test('of two dispatchers who assign one intervention at once, one wins and the other sees who has it', async () => {
  const { admin, add, dispatcher, tom, una, read, messagesTo } = await openDesk(server);
  const work = await add();
  const seen = { version: work.version };
  const outcomes = await race(
    admin,
    [tom, una],
    [() => assign(dispatcher, work, tom, seen), () => assign(admin, work, una, seen)],
  );

  const { technicianId, visits } = await read(work);
  expect(outcomes.filter(({ code }) => code)).toMatchObject([
    { code: 'versionConflict', details: { current: { technicianId } } },
  ]);
  expect(visits).toHaveLength(1);
  expect([...messagesTo(tom), ...messagesTo(una)]).toHaveLength(1);
});

test('of two interventions given to one technician at once, the second meets the clash', async () => {
  const { admin, add, dispatcher, tom, roundOf } = await openDesk(server);
  const works = [await add(between('09:00', '09:15')), await add(between('09:00', '09:15'))];
  const outcomes = await race(
    admin,
    [tom],
    works.map((work) => () => assign(dispatcher, work, tom, WITHOUT_OVERRIDE)),
  );

  expect(outcomes.filter(({ code }) => code)).toMatchObject([{ details: { warnings: [{ kind: 'clash' }] } }]);
  expect((await roundOf(tom)).stops).toHaveLength(1);
});

test.each([
  ['an assignment', (desk, work) => assign(desk.dispatcher, work, desk.tom), false],
  ['a deployment', (desk, work) => deploy(desk.dispatcher, [work]), true],
])(
  '%s that races an approval is refused or listed for reassignment, never neither',
  async (_, release, pencilled) => {
    const desk = await openDesk(server);
    const { admin, add, dispatcher, tom, read, recordAbsence } = desk;
    const statuses = [];
    for (const date of [MONDAY, TUESDAY]) {
      const work = await add({ ...between('08:00', '12:00', date), technicianId: pencilled ? tom.id : null });
      const { id } = await recordAbsence(dispatcher, tom, date);
      const requests = [() => release(desk, work), () => admin.api.approveAbsence({ params: { id } })];
      const outcomes = await race(admin, [tom], date === MONDAY ? requests : requests.reverse());

      const { status } = await read(work);
      const listed = outcomes.find((outcome) => outcome.assignments).assignments.items;
      expect(listed.filter((held) => held.status === 'assigned')).toHaveLength(status === 'assigned' ? 1 : 0);
      statuses.push(status);
    }
    expect(statuses).toEqual(['assigned', 'planned']);
  },
);

test('two deployments at once notify once', async () => {
  const { admin, add, dispatcher, tom, messagesTo } = await openDesk(server);
  const works = [await add({ technicianId: tom.id })];
  const outcomes = await race(admin, [tom], [() => deploy(dispatcher, works), () => deploy(admin, works)]);

  expect(outcomes.flatMap(({ assignedIds }) => assignedIds)).toHaveLength(1);
  expect(messagesTo(tom)).toHaveLength(1);
});
