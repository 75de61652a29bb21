import { randomUUID } from 'node:crypto';
import { addAssigned, assign } from '@roundbook/test/support/dispatch';
import { cantComplete, driveVisit, jobFor, submitReport, tap } from '@roundbook/test/support/field';
import { addSite, addSubcontractor, addTechnician, addTemplate, field } from '@roundbook/test/support/setup';
import { suiteServer } from '@roundbook/test/support/suite-server';
import { at, fieldCompany } from './field-company';

const server = suiteServer();
let admin, catalogue, tom, addJob;

beforeEach(async () => {
  ({ admin, catalogue, tom, addJob } = await fieldCompany(server));
});

const workOf = async ({ api }) => (await api.getMyWork({ query: {} })).work;
const numbersOf = async (person) => (await workOf(person)).jobs.map(({ number }) => number);

test('the phone holds today and the next seven days, in the company’s time', async () => {
  for (const plannedStart of [at('00:30', '16'), at('20:00', '15'), at('00:30', '09')])
    await addAssigned(admin, catalogue, tom, { plannedStart });
  const { jobs } = await workOf(tom);
  expect(jobs.map(({ scheduledDate }) => scheduledDate)).toEqual(['2027-03-09', '2027-03-15']);
});

test('unfinished work and missing reports stay for good, and a report that awaits validation for a week', async () => {
  const [untouched, unreported, reported] = [await addJob(), await addJob(), await addJob()];
  await driveVisit(server, tom, unreported);
  await driveVisit(server, tom, reported);
  await submitReport(tom, reported);

  await server.setClock(at('09:00', '15'));
  expect(await numbersOf(tom)).toHaveLength(3);
  await server.setClock(at('09:00', '16'));
  expect((await numbersOf(tom)).sort()).toEqual([untouched.number, unreported.number]);
});

test('each job comes with the most specific template, or none', async () => {
  const job = await addJob();
  expect(job.template).toBeNull();
  await addTemplate(admin, { clientId: catalogue.client.id });
  const { id, fields } = await addTemplate(admin, {
    contractId: catalogue.contract.id,
    serviceId: catalogue.service.id,
    fields: [field('torque')],
  });
  expect(await workOf(tom)).toMatchObject({
    jobs: [{ template: { id, version: 1 } }],
    templates: [{ id, fields }],
  });
});

test('work is marked until it is opened, and again when its brief changes', async () => {
  const job = await addJob();
  const params = { id: job.interventionId };
  await tom.api.markVisitOpened({
    body: { operationId: randomUUID(), visitId: job.visitId, briefTag: job.briefTag },
  });
  await addJob({ plannedStart: at('07:00'), plannedEnd: at('07:30') });
  expect([job.mark, (await jobFor(tom, job)).mark]).toEqual(['new', null]);

  await admin.api.updateIntervention({
    params,
    body: {
      ...(await admin.api.getIntervention({ params })),
      status: 'planned',
      instructions: 'Bring a ladder',
    },
  });
  expect((await jobFor(tom, job)).mark).toBe('changed');
});

test('earlier findings at a site go to employees only, and no amount goes to anyone', async () => {
  await addTemplate(admin, { fields: [field('safe', 'bool')] });
  const [failed, done] = [await addJob(), await addJob()];
  await cantComplete(tom, failed, { reason: 'noAccess', note: 'Ask for the key' });
  await driveVisit(server, tom, done);
  await submitReport(tom, done, { values: { safe: false }, notes: 'Worn cable' });
  const sam = await addSubcontractor(admin);
  await addJob();
  const own = await addJob({}, sam);

  expect((await workOf(tom)).findings).toMatchObject([
    { notes: 'Worn cable', answers: [{ label: 'Safe', value: false }], technicianName: 'Tom Leroy' },
    { notes: 'Ask for the key', failureReason: 'noAccess' },
  ]);
  expect(await workOf(sam)).toMatchObject({ findings: [], jobs: [{ visitId: own.visitId }] });
  for (const { token } of [tom, sam]) {
    const reply = await fetch(`${server.url}/api/v1/field/work`, {
      headers: { authorization: `Bearer ${token}` },
    });
    expect(await reply.text()).not.toMatch(/"\w*(rate|billable|cost)\w*":|"\d+\.\d\d"/i);
  }
});

test('an amended report at the same site invalidates another technician’s tag', async () => {
  await addTemplate(admin, { fields: [field('safe', 'bool')] });
  const earlierJob = await addJob();
  await driveVisit(server, tom, earlierJob);
  await submitReport(tom, earlierJob, { values: { safe: true } });
  const colleague = await addTechnician(admin);
  await addJob({}, colleague);
  const { tag } = await colleague.api.getMyWork({ query: {} });

  await submitReport(tom, earlierJob, { values: { safe: false } });

  const { work } = await colleague.api.getMyWork({ query: { tag } });
  expect(work.findings).toMatchObject([{ answers: [{ label: 'Safe', value: false }] }]);
});

test.each([
  ['fails', (job) => cantComplete(tom, job, { reason: 'noAccess' })],
  ['is finished', (job) => driveVisit(server, tom, job)],
])('a reported visit that %s at the same site invalidates another technician’s tag', async (_, endVisit) => {
  const earlierJob = await addJob();
  await submitReport(tom, earlierJob, { notes: 'Worn cable' });
  const colleague = await addTechnician(admin);
  await addJob({}, colleague);
  const { tag } = await colleague.api.getMyWork({ query: {} });

  await endVisit(earlierJob);

  const { work } = await colleague.api.getMyWork({ query: { tag } });
  expect(work.findings).toMatchObject([{ visitId: earlierJob.visitId }]);
});

test('a reassigned job stays in view, without the site’s access notes', async () => {
  const site = await addSite(admin, catalogue.client.id, { label: 'Vault', accessNotes: 'Code 4711' });
  const job = await addJob({ siteId: site.id });
  await tap(tom, job, 'travelling');
  await assign(admin, { id: job.interventionId }, await addSubcontractor(admin), { date: '2027-03-10' });

  expect(job.site.accessNotes).toBe('Code 4711');
  expect(await jobFor(tom, job)).toMatchObject({
    outcome: 'reassigned',
    scheduledDate: '2027-03-08',
    site: { accessNotes: '' },
  });
});
