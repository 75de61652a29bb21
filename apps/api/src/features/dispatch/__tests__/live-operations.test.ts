import { randomUUID } from 'node:crypto';
import { knownTagsOf, withHeldTechnicians } from '@roundbook/contract';
import { addMinutes } from '@roundbook/domain';
import { assign, cancel, unassign } from '@roundbook/test/support/dispatch';
import { cantComplete, driveVisit, jobFor, submitReport, tap } from '@roundbook/test/support/field';
import { addTechnician } from '@roundbook/test/support/setup';
import { suiteServer } from '@roundbook/test/support/suite-server';
import { at, between, MONDAY, openDesk, TUESDAY, WITHOUT_OVERRIDE } from './desk';

const server = suiteServer();

/** Tom has been working at the bakery since 08:10, on an hour's job. */
async function tomAtWork() {
  const desk = await openDesk(server);
  const work = await assign(desk.dispatcher, await desk.add(), desk.tom);
  await driveVisit(server, desk.tom, work, { start: at('08:00'), travelMin: 10, until: 'working' });
  return { ...desk, work: await desk.read(work), live: () => desk.api.getLiveOperations({ query: {} }) };
}

test('the live view shows the last event, unopened work, and late risk as a job overruns', async () => {
  const { add, dispatcher, tom, school, live, read } = await tomAtWork();
  const next = await assign(dispatcher, await add({ ...school, ...between('09:00', '09:30') }), tom);
  expect((await live()).technicians[0]).toMatchObject({
    lastEvent: { status: 'working', at: at('08:10') },
    stops: [{ status: 'working' }, { expectedStart: at('09:16'), lateRisks: [], unopened: true }],
  });

  await server.setClock(at('09:25'));
  expect((await live()).technicians[0].stops[1].lateRisks).toEqual(['window']);
  expect(await read(next)).toMatchObject({ expectedStart: at('09:31'), lateRisks: ['window'] });
});

test('work left unfinished, or unassigned, is still in the next day’s live view', async () => {
  const { add, tom, work, live } = await tomAtWork();
  await add();
  await server.setClock(at('09:00', TUESDAY));
  expect(await live()).toMatchObject({
    date: TUESDAY,
    technicians: [{ lastEvent: { status: 'working' }, stops: [{ lateRisks: ['deadline'] }] }, { stops: [] }],
    unassigned: [{ number: 2, lateRisks: ['window', 'deadline'] }],
  });

  await tap(tom, work, 'done');
  expect((await live()).technicians[0].stops).toMatchObject([{ status: 'done' }]);
});

test.each(['getLiveOperations', 'getBoard'])(
  '%s sends only who changed, and the result is always whole',
  async (name) => {
    const { admin, api, add, dispatcher, catalogue, tom, una, work, recordAbsence } = await tomAtWork();
    const other = await add();
    const fetch = (held?) => api[name]({ query: { from: MONDAY, known: knownTagsOf(held) } });
    const changes = [
      [0, () => {}],
      [1, () => tap(tom, work, 'done')],
      [1, () => assign(dispatcher, other, una)],
      [1, () => unassign(dispatcher, other)],
      [1, () => recordAbsence(admin, una)],
      [
        1,
        () =>
          admin.api.updateClient({
            params: catalogue.client,
            body: { ...catalogue.client, name: 'Acme Group' },
          }),
      ],
      [2, () => server.setClock(at('08:11'))],
    ];

    let held = await fetch();
    for (const [changed, change] of changes) {
      await change();
      const reply = await fetch(held);
      held = withHeldTechnicians(reply, held);
      expect(reply.technicians).toHaveLength(changed);
      expect(held).toEqual(await fetch());
    }
  },
);

test('opening a job on the phone invalidates its technician’s tag', async () => {
  const { api, add, dispatcher, tom } = await openDesk(server);
  const { visitId, briefTag } = await jobFor(tom, await assign(dispatcher, await add(), tom));
  const known = knownTagsOf(await api.getLiveOperations({ query: {} }));

  await tom.api.markVisitOpened({ body: { operationId: randomUUID(), visitId, briefTag } });

  const { technicians } = await api.getLiveOperations({ query: { known } });
  expect(technicians).toMatchObject([{ id: tom.id, stops: [{ unopened: false }] }]);
});

test('technicians’ tags expire at different seconds of the minute', async () => {
  const { admin, api } = await openDesk(server);
  for (let count = 2; count < 6; count++) await addTechnician(admin);
  let board = await api.getBoard({ query: { from: MONDAY } });

  const expiredCounts = [];
  for (let second = 1; second <= 60; second++) {
    await server.setClock(addMinutes(at('07:00'), second / 60));
    board = await api.getBoard({ query: { from: MONDAY, known: knownTagsOf(board) } });
    if (board.technicians.length > 0) expiredCounts.push(board.technicians.length);
  }

  expect(expiredCounts.length).toBeGreaterThan(1);
});

describe('work under way', () => {
  test('takes new instructions, but neither another window nor another day', async () => {
    const { edit, dispatcher, tom, work } = await tomAtWork();
    const refused = { code: 'interventionUnderWay' };
    await expect(edit(work, between('14:00', '15:00'))).rejects.toMatchObject(refused);
    await expect(assign(dispatcher, work, tom, { date: TUESDAY })).rejects.toMatchObject(refused);
    expect(await edit(work, { instructions: 'Check the meter too' })).toMatchObject({ status: 'working' });
  });

  test('is reassigned only after a warning, and then starts afresh', async () => {
    const { dispatcher, una, work, read } = await tomAtWork();
    await expect(assign(dispatcher, work, una, WITHOUT_OVERRIDE)).rejects.toMatchObject({
      details: { warnings: [{ kind: 'interruptsVisit' }] },
    });
    expect(await assign(dispatcher, work, una)).toMatchObject({
      status: 'assigned',
      scheduledStart: at('08:14'),
    });
    expect((await read(work)).visits).toMatchObject([
      { outcome: 'reassigned', started: true },
      { outcome: null, started: false },
    ]);
  });

  test('can be cancelled, which ends the visit and tells the technician', async () => {
    const { dispatcher, tom, work, read, messagesTo } = await tomAtWork();
    await cancel(dispatcher, work);
    expect((await read(work)).visits).toMatchObject([{ outcome: 'cancelled' }]);
    expect(messagesTo(tom).at(-1)).toMatch(/cancelled by dispatch/);
  });
});

test('a job that could not be completed comes back with its reason and deadline, and its timeline tells all', async () => {
  const { api, dispatcher, tom, una, work, read } = await tomAtWork();
  await cantComplete(tom, work, { reason: 'partMissing', note: 'Needs a 32 A breaker' });
  expect((await api.listUnassigned({ query: {} })).items).toMatchObject([
    { returnReason: 'partMissing', returnNote: 'Needs a 32 A breaker', slaDueAt: work.slaDueAt },
  ]);

  await assign(dispatcher, work, una);
  await driveVisit(server, una, work);
  await submitReport(una, work);
  expect((await read(work)).timeline.slice(4)).toMatchObject([
    { status: 'working', byName: 'Tom Leroy' },
    { type: 'failed', reason: 'partMissing' },
    { status: 'assigned', technicianName: 'Una Berg', byName: 'Dana Weiss' },
    ...['travelling', 'onsite', 'working', 'done'].map((status) => ({ status })),
    { type: 'reportSubmitted', byName: 'Una Berg' },
  ]);
});
