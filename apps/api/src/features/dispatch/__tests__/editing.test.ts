import { assign, cancel } from '@roundbook/test/support/dispatch';
import { addContract, addSite } from '@roundbook/test/support/setup';
import { suiteServer } from '@roundbook/test/support/suite-server';
import { at, between, MONDAY, openDesk, TUESDAY } from './desk';

const server = suiteServer();
const naming = (path) => ({ status: 400, fields: [{ path }] });

describe('a new intervention', () => {
  test('takes its duration and skills from the service, and its deadline from the contract', async () => {
    const { admin, add, addSkill } = await openDesk(server);
    const requiredSkillIds = [await addSkill('Electrical')];
    const service = await admin.api.createService({
      body: { name: 'Rewire', defaultDurationMin: 90, requiredSkillIds },
    });
    expect(await add({ serviceId: service.id })).toMatchObject({
      number: 1,
      status: 'planned',
      estimatedDurationMin: 90,
      requiredSkillIds,
      slaDueAt: at('07:00', TUESDAY),
    });
  });

  test('gets a number of its own, even when several are created at once', async () => {
    const { add } = await openDesk(server);
    const created = await Promise.all([add(), add(), add(), add()]);
    expect(created.map(({ number }) => number).sort()).toEqual([1, 2, 3, 4]);
  });

  test('is refused by field for another client’s site, an archived one, a lapsed contract or a non-technician', async () => {
    const { admin, api, add, catalogue, school } = await openDesk(server);
    const other = await admin.api.createClient({ body: { name: 'Other' } });
    const lapsed = await addContract(admin, catalogue.client.id, { name: 'Old', endDate: '2027-01-10' });
    await admin.api.archiveSite({ params: { id: school.siteId } });

    await expect(add({ siteId: (await addSite(admin, other.id)).id })).rejects.toMatchObject(
      naming('siteId'),
    );
    await expect(add(school)).rejects.toMatchObject(naming('siteId'));
    await expect(add({ contractId: lapsed.id })).rejects.toMatchObject(naming('plannedStart'));
    await expect(add(between('12:00', '11:00'))).rejects.toMatchObject(naming('plannedEnd'));
    await expect(add({ technicianId: admin.id })).rejects.toMatchObject(naming('technicianId'));
    expect((await api.searchInterventions({ query: {} })).items).toEqual([]);
  });

  test('that is a draft joins its technician’s round only once it is planned', async () => {
    const { add, edit, tom, dispatcher, roundOf, read } = await openDesk(server);
    const draft = await add({ status: 'draft', technicianId: tom.id });
    expect((await roundOf(tom)).stops).toEqual([]);
    await expect(assign(dispatcher, draft, tom)).rejects.toMatchObject({ code: 'interventionIsDraft' });

    expect(await edit(draft, { status: 'planned' })).toMatchObject({
      status: 'planned',
      roundOrder: 1,
      travelKmEst: 2,
    });
    expect((await read(draft)).timeline).toMatchObject([{ status: 'draft' }, { status: 'planned' }]);
  });
});

describe('an edit', () => {
  test('that comes second gets 409 and the current state', async () => {
    const { add, edit } = await openDesk(server);
    const work = await add();
    await edit(work, { instructions: 'Ring twice' });
    await expect(edit(work, { reference: 'PO-1' })).rejects.toMatchObject({
      status: 409,
      details: { current: { instructions: 'Ring twice', version: 2 } },
    });
  });

  test('of the window never moves the deadline, which a new contract takes from the first window', async () => {
    const { admin, add, edit, catalogue } = await openDesk(server);
    const moved = await edit(await add({ bookedAhead: true }), between('08:00', '12:00', '2027-02-01'));
    expect(moved.slaDueAt).toBe(at('08:00', TUESDAY));

    const slower = await addContract(admin, catalogue.client.id, { name: 'Basic', slaHours: 48 });
    expect((await edit(moved, { contractId: slower.id })).slaDueAt).toBe(at('08:00', '2027-01-13'));
  });

  test('of the site routes the round again, and keeps its order', async () => {
    const { add, edit, tom, school, clinic, roundOf } = await openDesk(server);
    const first = await add({ technicianId: tom.id });
    await add({ ...school, technicianId: tom.id });
    await edit(first, clinic);
    expect((await roundOf(tom)).stops).toMatchObject([
      { siteLabel: 'Clinic', travelKmEst: 10 },
      { siteLabel: 'School', travelKmEst: 5 },
    ]);
  });

  test('that adds a skill to assigned work needs an override, and one of its instructions does not', async () => {
    const { add, edit, dispatcher, tom, addSkill } = await openDesk(server);
    const assigned = await assign(dispatcher, await add({ subcontracted: true }), tom);
    const work = await edit(assigned, { instructions: 'Bring a ladder' });
    const harder = { requiredSkillIds: [await addSkill('Fibre')], subcontracted: false };

    await expect(edit(work, harder)).rejects.toMatchObject({ code: 'overrideNeeded' });
    expect(await edit(work, { ...harder, overrides: ['missingSkills'] })).toMatchObject({
      status: 'assigned',
      overriddenSkillIds: harder.requiredSkillIds,
      version: work.version + 1,
    });
  });

  test('is refused once the work is cancelled', async () => {
    const { add, edit, dispatcher } = await openDesk(server);
    const cancelled = await cancel(dispatcher, await add(), 'Duplicate');
    expect(cancelled).toMatchObject({ status: 'cancelled', cancelReason: 'Duplicate' });
    await expect(edit(cancelled, { reference: 'PO-1' })).rejects.toMatchObject({ code: 'interventionOver' });
  });
});

describe('rescheduling assigned work', () => {
  const toTuesday = (api, { id, version }) =>
    api.rescheduleIntervention({ params: { id }, body: { version, ...between('14:00', '16:00', TUESDAY) } });

  test('moves it to the new day under the same visit, and tells the technician', async () => {
    const { api, add, dispatcher, tom, read, messagesTo } = await openDesk(server);
    const work = await toTuesday(api, await assign(dispatcher, await add(), tom));

    expect(work).toMatchObject({ status: 'assigned', scheduledStart: at('14:00', TUESDAY) });
    expect((await read(work)).visits).toHaveLength(1);
    expect(messagesTo(tom)[1]).toMatch(/#1 has been rescheduled, on Tuesday,? 12 January/);
  });

  test('into an approved absence is refused, and changes nothing', async () => {
    const { api, admin, add, dispatcher, tom, read, recordAbsence } = await openDesk(server);
    const work = await assign(dispatcher, await add(), tom);
    await recordAbsence(admin, tom, TUESDAY);

    await expect(toTuesday(api, work)).rejects.toMatchObject({ code: 'technicianAbsent' });
    expect(await read(work)).toMatchObject({ ...work, scheduledDate: MONDAY });
  });
});
