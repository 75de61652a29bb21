import { randomUUID } from 'node:crypto';
import { cantComplete, driveVisit, jobFor, submitReport, tap, uploadPhoto } from '../support/field';
import { field } from '../support/setup';
import { suiteServer } from '../support/suite-server';
import { fakeBackend, realBackend } from './backends';

const TODAY = '2027-03-08';
const MORNING = '2027-03-08T07:00:00.000Z';
const server = suiteServer();

describe.each([
  ['the fake', fakeBackend],
  ['the real server', () => realBackend(server)],
])('%s', (_, openBackend) => {
  let backend, office, tom;

  beforeEach(async () => {
    backend = await openBackend();
    await backend.setClock(MORNING);
    office = backend.manager.api;
    tom = await backend.addTechnician();
  });

  const assign = ({ id, version }, technician = tom) =>
    office.assignIntervention({
      params: { id },
      body: { operationId: randomUUID(), version, technicianId: technician.id },
    });
  const addAssigned = async () => (await assign(await backend.addIntervention())).intervention;

  test('signs in with the right credentials only', async () => {
    const { token, user } = await backend.apiWith().signIn({ body: tom.login });
    expect(user).toMatchObject({ id: tom.id, role: 'technician' });
    expect((await backend.apiWith(token).getMe()).user.id).toBe(tom.id);
    await expect(
      backend.apiWith().signIn({ body: { ...tom.login, password: 'wrong' } }),
    ).rejects.toMatchObject({
      status: 401,
      message: 'Invalid credentials',
    });
  });

  test('answers 401 once a session has ended, and 403 to the wrong role', async () => {
    await expect(office.getMyWork({ query: {} })).rejects.toMatchObject({ status: 403 });
    await tom.api.signOut();
    await expect(tom.api.getMyWork({ query: {} })).rejects.toMatchObject({
      status: 401,
      code: 'unauthenticated',
    });
  });

  test('lists a technician’s own released work, and leaves it out while the tag is current', async () => {
    const own = await addAssigned();
    await backend.addIntervention(tom);
    await assign(await backend.addIntervention(), await backend.addTechnician());

    const { work, tag, today } = await tom.api.getMyWork({ query: {} });
    expect(today).toBe(TODAY);
    expect(work.jobs).toMatchObject([
      { interventionId: own.id, status: 'assigned', mark: 'new', slaDueAt: '2027-03-09T07:00:00.000Z' },
    ]);
    expect(await tom.api.getMyWork({ query: { tag } })).toMatchObject({ tag, work: null });
  });

  test('takes each status once, in order, and replays its reply', async () => {
    const work = await addAssigned();
    await expect(tap(tom, work, 'onsite')).rejects.toMatchObject({ status: 409, code: 'statusOutOfOrder' });
    const first = await tap(tom, work, 'travelling');
    expect(await tap(tom, work, 'travelling', { operationId: first.operationId })).toEqual(first);
    await expect(tap(tom, work, 'travelling')).rejects.toMatchObject({ status: 409 });
    expect(await jobFor(tom, work)).toMatchObject({ status: 'travelling', travellingAt: MORNING });
  });

  test('applies all of a backlog or none of it', async () => {
    const job = await jobFor(tom, await addAssigned());
    const [travelling, onsite, done] = ['travelling', 'onsite', 'done'].map((status) => ({
      endpoint: 'postStatusEvent',
      body: { operationId: randomUUID(), visitId: job.visitId, status, at: MORNING },
    }));
    await expect(tom.api.sendBacklog({ body: { calls: [travelling, done] } })).rejects.toMatchObject({
      status: 409,
    });
    expect((await jobFor(tom, job)).status).toBe('assigned');

    const { receipts } = await tom.api.sendBacklog({ body: { calls: [travelling, onsite] } });
    expect(receipts).toEqual(
      [travelling, onsite].map(({ body }) => ({ operationId: body.operationId, withdrawn: null })),
    );
    expect(await tom.api.postStatusEvent(onsite)).toMatchObject({ at: MORNING });
    expect((await jobFor(tom, job)).status).toBe('onsite');
  });

  test('ends a visit that cannot be completed', async () => {
    const work = await addAssigned();
    await cantComplete(tom, work, { reason: 'noAccess' });
    expect(await jobFor(tom, work)).toMatchObject({ outcome: 'failed', failureReason: 'noAccess' });
    await expect(tap(tom, work, 'travelling')).rejects.toMatchObject({ code: 'visitAlreadyEnded' });
  });

  test('checks a report against its template, and shows a photo as pending until it arrives', async () => {
    await backend.addTemplate([field('reading', 'number', { required: true }), field('after', 'photo')]);
    const work = await addAssigned();
    await expect(submitReport(tom, work)).rejects.toMatchObject({
      status: 400,
      fields: [{ path: 'content.values.reading' }],
    });

    const photoId = randomUUID();
    const reply = await submitReport(tom, work, { values: { reading: '1,5' }, photos: { after: [photoId] } });
    expect(reply).toMatchObject({ status: 'submitted', revision: 1 });
    expect((await jobFor(tom, work)).report).toMatchObject({
      content: { values: { reading: 1.5 } },
      pendingPhotoIds: [photoId],
    });
    await uploadPhoto(tom, photoId);
    expect((await jobFor(tom, work)).report.pendingPhotoIds).toEqual([]);
    expect((await office.getFile({ params: { id: photoId } })).contentType).toBe('image/jpeg');
  });

  test('keeps the times of a cancelled intervention, and its report as a draft', async () => {
    const work = await addAssigned();
    await tap(tom, work, 'travelling');
    await backend.cancel(work);
    expect(await tap(tom, work, 'onsite')).toMatchObject({ withdrawn: 'cancelled' });
    expect(await submitReport(tom, work)).toMatchObject({ withdrawn: 'cancelled', status: 'draft' });
    expect(await jobFor(tom, work)).toMatchObject({ outcome: 'cancelled', onsiteAt: MORNING });
  });

  test('creates an absence request once', async () => {
    const body = { operationId: randomUUID(), type: 'leave', start: '2027-04-01', end: '2027-04-02' };
    await tom.api.requestAbsence({ body });
    await tom.api.requestAbsence({ body });
    const { work } = await tom.api.getMyWork({ query: {} });
    expect(work.absences).toMatchObject([{ id: body.operationId, type: 'leave', status: 'requested' }]);
  });

  test('refuses to assign a stale version, or into an approved absence', async () => {
    const work = await backend.addIntervention();
    await assign(work);
    await expect(assign(work, await backend.addTechnician())).rejects.toMatchObject({
      status: 409,
      code: 'versionConflict',
    });
    await backend.addApprovedAbsence(tom, TODAY);
    await expect(addAssigned()).rejects.toMatchObject({ status: 409, code: 'technicianAbsent' });
  });

  test('deploys each intervention on its own merits', async () => {
    const absent = await backend.addTechnician();
    const items = [
      await backend.addIntervention(tom),
      await backend.addIntervention(absent),
      await backend.addIntervention(),
    ];
    await backend.addApprovedAbsence(absent, TODAY);
    const { assignedIds, failed } = await office.deployInterventions({
      body: { operationId: randomUUID(), items },
    });
    expect(assignedIds).toEqual([items[0].id]);
    expect(failed.map(({ reason }) => reason).sort()).toEqual(['noTechnician', 'technicianAbsent']);
  });

  test('recalculates a round whose totals are the sums of its legs', async () => {
    await addAssigned();
    await addAssigned();
    const {
      stops: [first, second],
      totals,
    } = await office.recalculateRound({ params: { technicianId: tom.id, date: TODAY } });
    expect(first.travelKmEst).toBeCloseTo(2, 1);
    expect(totals).toMatchObject({
      travelMin: first.travelMinEst + second.travelMinEst,
      travelKm: first.travelKmEst + second.travelKmEst,
      workMin: 120,
    });
  });

  test('counts a nine-hour day’s overtime in the KPIs', async () => {
    const query = { from: TODAY, to: TODAY };
    expect((await office.getKpis({ query })).hasData).toBe(false);
    await driveVisit(backend, tom, await addAssigned(), { travelMin: 30, workMin: 510 });
    expect((await office.getKpis({ query })).current).toMatchObject({
      done: 1,
      slaCompliance: 100,
      averageOnsiteMin: 510,
      overtimeMin: 60,
      billable: '541.00',
    });
  });
});
