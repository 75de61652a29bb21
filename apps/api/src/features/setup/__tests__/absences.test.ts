import { randomUUID } from 'node:crypto';
import { addAssigned, addIntervention, assign } from '@roundbook/test/support/dispatch';
import { addDispatcher, addTechnician, createCatalogue } from '@roundbook/test/support/setup';
import { suiteServer } from '@roundbook/test/support/suite-server';

const server = suiteServer();
let admin, technician;
beforeAll(() => server.setClock('2027-03-01T07:00:00Z'));
beforeEach(async () => {
  admin = await server.newCompany();
  technician = await addTechnician(admin);
});

const SICK = { type: 'sick', start: '2027-03-09', end: '2027-03-10' };
const request = async (person, absence = {}) =>
  (await person.api.requestAbsence({ body: { operationId: randomUUID(), ...SICK, ...absence } })).absence;
const record = (by) => by.api.recordAbsence({ body: { ...SICK, userId: technician.id } });

describe('absences', () => {
  it('stores a request once, however often the phone sends it', async () => {
    const operationId = randomUUID();
    await Promise.all([request(technician, { operationId }), request(technician, { operationId })]);
    expect((await technician.api.listMyAbsences({ query: {} })).items).toMatchObject([
      { ...SICK, status: 'requested' },
    ]);
  });

  it('refuses one that ends before it starts', async () => {
    await expect(request(technician, { end: '2027-03-08' })).rejects.toMatchObject({
      fields: [{ path: 'end' }],
    });
  });

  it('is requested when a dispatcher records it and approved when a manager does', async () => {
    expect(await record(await addDispatcher(admin))).toMatchObject({ status: 'requested' });
    expect(await record(admin)).toMatchObject({ status: 'approved', type: 'sick' });
  });

  it('never tells a dispatcher why, nor lets them decide', async () => {
    const dispatcher = await addDispatcher(admin);
    const params = await request(await addTechnician(admin));
    const replies = [
      await record(dispatcher),
      await dispatcher.api.getAbsence({ params }),
      await dispatcher.api.listAbsences({ query: {} }),
    ];
    expect(JSON.stringify(replies)).not.toContain('sick');
    await expect(dispatcher.api.approveAbsence({ params })).rejects.toMatchObject({ status: 403 });
    await expect(technician.api.listAbsences({ query: {} })).rejects.toMatchObject({ status: 403 });
  });

  it('names who else is away on any of its days', async () => {
    const [ana, ben, cyd] = await Promise.all(
      ['Ana', 'Ben', 'Cyd'].map((displayName) => addTechnician(admin, { displayName })),
    );
    await request(ana, { start: '2027-03-10', end: '2027-03-20' });
    await request(ben, { start: '2027-03-11', end: '2027-03-11' });
    await admin.api.rejectAbsence({ params: await request(cyd) });

    const { othersAway } = await admin.api.getAbsence({ params: await request(technician) });
    expect(othersAway).toMatchObject([{ userName: 'Ana', status: 'requested' }]);
  });

  it('lists on approval the work of its first and last days, and a night job that runs into them', async () => {
    const catalogue = await createCatalogue(admin);
    const at = (time) =>
      addAssigned(admin, catalogue, technician, { plannedStart: `2027-03-${time}:00+01:00` });
    await at('08T10:00');
    await at('11T09:00');
    const overlapping = [await at('08T23:30'), await at('09T09:00'), await at('10T22:00')];

    const { status, assignments } = await admin.api.approveAbsence({ params: await request(technician) });
    expect(status).toBe('approved');
    expect(assignments).toMatchObject({ total: 3, items: overlapping.map(({ id }) => ({ id })) });
  });

  it('either refuses or lists an assignment made at the instant of approval', async () => {
    const catalogue = await createCatalogue(admin);
    for (let day = 10; day < 20; day++) {
      const date = `2027-03-${day}`;
      const work = await addIntervention(admin, catalogue, { plannedStart: `${date}T09:00:00Z` });
      const params = await request(technician, { start: date, end: date });
      const assignNow = () =>
        assign(admin, work, technician, { version: work.version }).then(
          () => 'assigned',
          ({ code }) => code,
        );
      const approveNow = () =>
        admin.api.approveAbsence({ params }).then(({ assignments }) => `${assignments.total} listed`);

      const outcome = await Promise.all(day % 2 ? [assignNow(), approveNow()] : [approveNow(), assignNow()]);
      expect([
        ['0 listed', 'technicianAbsent'],
        ['1 listed', 'assigned'],
      ]).toContainEqual(outcome.sort());
    }
  });

  it('keeps the first of two opposite decisions', async () => {
    const params = await request(technician);
    await admin.api.approveAbsence({ params });
    await expect(admin.api.rejectAbsence({ params })).rejects.toMatchObject({
      code: 'absenceAlreadyDecided',
    });
    expect(await admin.api.approveAbsence({ params })).toMatchObject({ status: 'approved' });
  });

  it('can be withdrawn by its technician until it is decided, and by a manager after', async () => {
    const withdraw = (person, params) => person.api.withdrawAbsence({ params });
    const [waiting, approved] = [await request(technician), await record(admin)];
    await expect(withdraw(await addTechnician(admin), waiting)).rejects.toMatchObject({ status: 404 });
    await expect(withdraw(await addDispatcher(admin), waiting)).rejects.toMatchObject({ status: 403 });
    await expect(withdraw(technician, approved)).rejects.toMatchObject({ code: 'absenceAlreadyDecided' });

    await withdraw(technician, waiting);
    await withdraw(admin, approved);
    expect((await admin.api.listAbsences({ query: {} })).items).toEqual([]);
  });
});
