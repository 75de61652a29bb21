import { randomUUID } from 'node:crypto';
import { assign, cancel, unassign } from '@roundbook/test/support/dispatch';
import { PLACES } from '@roundbook/test/support/roads';
import { addTechnician, changeTechnician } from '@roundbook/test/support/setup';
import { suiteServer } from '@roundbook/test/support/suite-server';
import { placeInterventions } from '../assignments/place';
import { at, between, MONDAY, openDesk, TUESDAY, WITHOUT_OVERRIDE } from './desk';

const server = suiteServer();

describe('assigning', () => {
  test('schedules the work after its travel, opens a visit and notifies once, however often it is replayed', async () => {
    const { add, dispatcher, tom, read, messagesTo } = await openDesk(server);
    const work = await add();
    const request = { ...WITHOUT_OVERRIDE, operationId: randomUUID(), version: work.version };
    const assigned = await assign(dispatcher, work, tom, request);

    expect(await assign(dispatcher, work, tom, request)).toEqual(assigned);
    expect(assigned).toMatchObject({
      status: 'assigned',
      travelKmEst: 2,
      travelMinEst: 4,
      scheduledStart: at('08:04'),
    });
    expect((await read(work)).visits).toMatchObject([{ technicianName: 'Tom Leroy', outcome: null }]);
    expect(messagesTo(tom)).toEqual([
      expect.stringMatching(/^New intervention #1 on Monday.*: Acme Retail, Bakery$/),
    ]);
  });

  test('into an approved absence is refused whatever is overridden, while pencilling in only warns', async () => {
    const { admin, add, dispatcher, tom, recordAbsence, messagesTo } = await openDesk(server);
    await recordAbsence(admin, tom);
    const told = messagesTo(tom);
    const work = await add();

    await expect(assign(dispatcher, work, tom)).rejects.toThrow(
      'Tom Leroy has an approved absence at that time',
    );
    expect(await assign(dispatcher, work, tom, { ...WITHOUT_OVERRIDE, mode: 'pencil' })).toMatchObject({
      status: 'planned',
      technicianId: tom.id,
    });
    expect(messagesTo(tom)).toEqual(told);
  });

  test('names a missing skill, records its override, and asks again for the next technician', async () => {
    const { add, dispatcher, tom, una, addSkill, read } = await openDesk(server);
    const requiredSkillIds = [await addSkill('Electrical')];
    const work = await add({ requiredSkillIds });
    const warnings = [{ kind: 'missingSkills', skillNames: ['Electrical'] }];
    const warned = { status: 409, code: 'overrideNeeded', details: { warnings } };

    await expect(assign(dispatcher, work, tom, WITHOUT_OVERRIDE)).rejects.toMatchObject(warned);
    expect((await assign(dispatcher, work, tom)).overriddenSkillIds).toEqual(requiredSkillIds);
    expect((await read(work)).timeline.at(-1)).toMatchObject({
      type: 'override',
      byName: 'Dana Weiss',
      warnings,
    });
    await expect(assign(dispatcher, work, una, WITHOUT_OVERRIDE)).rejects.toMatchObject(warned);
  });

  test('is refused for a past day and for a deactivated technician', async () => {
    const { admin, add, dispatcher, tom, una } = await openDesk(server);
    const work = await add();
    await admin.api.deactivateUser({ params: { id: una.id } });
    await expect(assign(dispatcher, work, tom, { date: '2027-01-10' })).rejects.toMatchObject({
      code: 'dayInPast',
    });
    await expect(assign(dispatcher, work, una)).rejects.toMatchObject({ code: 'technicianInactive' });
  });

  test('at a time chosen on the board holds the work until then', async () => {
    const { add, dispatcher, tom, roundOf } = await openDesk(server);
    await assign(dispatcher, await add(), tom, { notBefore: '14:00' });
    await assign(dispatcher, await add(), tom, { notBefore: '10:30' });
    expect((await roundOf(tom)).stops).toMatchObject([
      { number: 2, expectedStart: at('10:30') },
      { number: 1, expectedStart: at('14:00') },
    ]);
  });
});

test('reassigning opens a new visit and tells both technicians', async () => {
  const { add, dispatcher, tom, una, read, messagesTo } = await openDesk(server);
  const work = await assign(dispatcher, await add(), tom);
  await assign(dispatcher, work, una, { mode: 'pencil' });

  expect(await read(work)).toMatchObject({
    status: 'assigned',
    visits: [
      { technicianName: 'Tom Leroy', outcome: 'reassigned' },
      { technicianName: 'Una Berg', outcome: null },
    ],
  });
  expect(messagesTo(tom)[1]).toMatch(/no longer assigned to you/);
  expect(messagesTo(una)).toHaveLength(1);
});

test.each([
  ['unassigning', unassign, 'planned'],
  ['cancelling', cancel, 'cancelled'],
])('%s closes the gap in the round, and raises no other version', async (_, remove, status) => {
  const { add, dispatcher, tom, school, roundOf, read } = await openDesk(server);
  const first = await assign(dispatcher, await add(), tom);
  const second = await assign(dispatcher, await add(school), tom);
  await remove(dispatcher, first);

  expect((await read(first)).timeline).toContainEqual(
    expect.objectContaining({ status, byName: 'Dana Weiss' }),
  );
  expect((await roundOf(tom)).stops).toMatchObject([
    { id: second.id, travelKmEst: 5, version: second.version },
  ]);
});

test('candidates come skilled and near first, and absent last, each with the reason', async () => {
  const { admin, api, add, tom, clinic, addSkill, recordAbsence } = await openDesk(server);
  const skillIds = [await addSkill('Fibre')];
  await changeTechnician(admin, tom.id, { skillIds });
  await addTechnician(admin, { displayName: 'Zoe Near', skillIds, base: PLACES.school });
  await recordAbsence(
    admin,
    await addTechnician(admin, { displayName: 'Al Away', skillIds, base: PLACES.clinic }),
  );
  const { id } = await add({ ...clinic, requiredSkillIds: skillIds });

  expect(await api.listCandidates({ params: { id }, query: {} })).toMatchObject({
    date: MONDAY,
    candidates: [
      { technician: { displayName: 'Zoe Near' }, addedTravelKm: 5, warnings: [] },
      { technician: { displayName: 'Tom Leroy' }, addedTravelKm: 10, warnings: [] },
      { technician: { displayName: 'Una Berg' }, warnings: [{ skillNames: ['Fibre'] }] },
      { technician: { displayName: 'Al Away' }, warnings: [{ kind: 'absenceApproved' }] },
    ],
  });
});

describe('placing many at once', () => {
  const place = (dispatcher, placements, orders?) =>
    server.inCompanyOf(dispatcher, (context) =>
      placeInterventions({ ...context, actor: dispatcher }, placements, orders),
    );
  const onto = (technician, { id, version }, date = MONDAY) => ({
    interventionId: id,
    version,
    technicianId: technician.id,
    date,
    mode: 'assign',
  });

  test('checks the final rounds, so that a swap of two full days overloads nobody', async () => {
    const { add, dispatcher, tom, una } = await openDesk(server);
    const toms = await assign(dispatcher, await add({ estimatedDurationMin: 420 }), tom);
    const unas = await assign(dispatcher, await add({ estimatedDurationMin: 420 }), una);
    const accepted = { refusal: null, warnings: [] };
    expect(await place(dispatcher, [onto(una, toms), onto(tom, unas)])).toMatchObject([accepted, accepted]);
  });

  test('follows the order given, and leaves out what is refused', async () => {
    const { admin, add, dispatcher, tom, clinic, roundOf, recordAbsence } = await openDesk(server);
    const [near, far, stale, later] = [
      await add(),
      await add(clinic),
      await add(),
      await add(between('08:00', '12:00', TUESDAY)),
    ];
    await recordAbsence(admin, tom, TUESDAY);
    const results = await place(
      dispatcher,
      [onto(tom, near), onto(tom, far), onto(tom, { ...stale, version: 9 }), onto(tom, later, TUESDAY)],
      [{ technicianId: tom.id, date: MONDAY, interventionIds: [far.id, stale.id, near.id] }],
    );

    expect(results.map(({ refusal }) => refusal)).toEqual([
      null,
      null,
      'versionConflict',
      'technicianAbsent',
    ]);
    expect((await roundOf(tom)).stops.map(({ id }) => id)).toEqual([far.id, near.id]);
  });
});
