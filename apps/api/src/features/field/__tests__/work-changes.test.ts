import { mergeWork } from '@roundbook/contract';
import { assign, unassign } from '@roundbook/test/support/dispatch';
import { cantComplete, driveVisit, submitReport, tap } from '@roundbook/test/support/field';
import { addSite, addTechnician, addTemplate, field } from '@roundbook/test/support/setup';
import { suiteServer } from '@roundbook/test/support/suite-server';
import { at, fieldCompany } from './field-company';

const server = suiteServer();
let admin, catalogue, tom, addJob, template, earlierJob, job, otherJob, held;

// Tom has two jobs at two sites, and a colleague has reported on the first site before.
beforeEach(async () => {
  ({ admin, catalogue, tom, addJob } = await fieldCompany(server));
  template = await addTemplate(admin, { fields: [field('safe', 'bool')] });
  const colleague = await addTechnician(admin);
  earlierJob = { colleague, ...(await addJob({}, colleague)) };
  await driveVisit(server, colleague, earlierJob);
  await submitReport(colleague, earlierJob, { values: { safe: true } });
  job = await addJob();
  otherJob = await addJob({ siteId: (await addSite(admin, catalogue.client.id, { label: 'Vault' })).id });
  held = await tom.api.getMyWork({ query: {} });
});

const fetchChanges = async () => (await tom.api.getMyWork({ query: { tag: held.tag } })).work;

test('a tap resends its job alone', async () => {
  await tap(tom, otherJob, 'travelling');

  const changes = await fetchChanges();

  expect(changes.visitIds).toHaveLength(2);
  expect(changes).toMatchObject({ jobs: [{ visitId: otherJob.visitId }], findings: [] });
});

test.each([
  ['a tap at another site', () => tap(tom, otherJob, 'travelling')],
  ['a Finish', () => driveVisit(server, tom, job)],
  ['a failed visit', () => cantComplete(tom, job, { reason: 'noAccess' })],
  ['a report', () => submitReport(tom, job, { values: { safe: true } })],
  ['an amended finding', () => submitReport(earlierJob.colleague, earlierJob, { values: { safe: false } })],
  ['a new first job at a held site', () => addJob({ plannedStart: at('07:00'), plannedEnd: at('07:30') })],
  ['an unassignment', () => unassign(admin, { id: job.interventionId })],
  ['a move beyond the week', () => assign(admin, { id: job.interventionId }, tom, { date: '2027-03-22' })],
  ['a more specific template', () => addTemplate(admin, { clientId: catalogue.client.id })],
  [
    'a new template version',
    () => admin.api.updateTemplate({ params: template, body: { ...template, fields: [field('torque')] } }),
  ],
  [
    'an edited site',
    async () => {
      const site = await admin.api.getSite({ params: job.site });
      await admin.api.updateSite({ params: site, body: { ...site, accessNotes: 'Code 4711' } });
    },
  ],
  [
    'a renamed client',
    () =>
      admin.api.updateClient({ params: catalogue.client, body: { ...catalogue.client, name: 'Acme Group' } }),
  ],
  [
    'an absence',
    () =>
      admin.api.recordAbsence({
        body: { userId: tom.id, type: 'leave', start: '2027-04-01', end: '2027-04-02' },
      }),
  ],
  [
    'becoming a subcontractor',
    async () => {
      const technician = await admin.api.getTechnician({ params: tom });
      await admin.api.updateTechnician({
        params: tom,
        body: { ...technician, employment: 'subcontractor', subcontractRate: '35.00' },
      });
    },
  ],
])('after %s, the merged work equals a whole download', async (_, makeChange) => {
  await makeChange();

  const changes = await fetchChanges();

  const expected = (await tom.api.getMyWork({ query: {} })).work;
  expect({ ...mergeWork(held.work, changes), visitIds: changes.visitIds }).toEqual(expected);
});
