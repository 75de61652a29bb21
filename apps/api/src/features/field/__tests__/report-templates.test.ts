import { randomUUID } from 'node:crypto';
import { cancel } from '@roundbook/test/support/dispatch';
import { cantComplete, reportWith, tap } from '@roundbook/test/support/field';
import { addTemplate, field } from '@roundbook/test/support/setup';
import { suiteServer } from '@roundbook/test/support/suite-server';
import { fieldCompany } from './field-company';

const server = suiteServer();
const WRONG_TEMPLATE = { status: 400, fields: [{ path: 'template' }] };
const SUBMITTED = { status: 'submitted' };
let admin, tom, catalogue, addJob, otherService;

beforeEach(async () => {
  ({ admin, tom, catalogue, addJob } = await fieldCompany(server));
  otherService = await admin.api.createService({ body: { name: 'Survey', defaultDurationMin: 30 } });
});

function sendReport({ visitId }, template, endpoint = 'submitReport') {
  const pin = template && { id: template.id, version: template.version };
  return tom.api[endpoint]({
    body: { operationId: randomUUID(), visitId, template: pin, content: reportWith() },
  });
}

function updateTemplate(template, changes = {}) {
  return admin.api.updateTemplate({ params: template, body: { ...template, ...changes } });
}

async function changeService({ interventionId: id }, serviceId) {
  const intervention = await admin.api.getIntervention({ params: { id } });
  await admin.api.updateIntervention({
    params: { id },
    body: { ...intervention, status: 'planned', serviceId },
  });
}

describe('the server rejects', () => {
  it.each(['submitReport', 'saveReportDraft'])('%s with no template when one applies', async (endpoint) => {
    await addTemplate(admin, { fields: [field('serial', 'text', { required: true })] });
    await expect(sendReport(await addJob(), null, endpoint)).rejects.toMatchObject(WRONG_TEMPLATE);
  });

  it('another service’s template', async () => {
    const template = await addTemplate(admin, { serviceId: otherService.id });
    await expect(sendReport(await addJob(), template)).rejects.toMatchObject(WRONG_TEMPLATE);
  });

  it('a template that a more specific one has always overridden', async () => {
    await addTemplate(admin, { contractId: catalogue.contract.id });
    const job = await addJob();
    await expect(sendReport(job, await addTemplate(admin))).rejects.toMatchObject(WRONG_TEMPLATE);
  });

  it('a version that was replaced before the visit was assigned', async () => {
    const template = await addTemplate(admin);
    await updateTemplate(template);
    await expect(sendReport(await addJob(), template)).rejects.toMatchObject(WRONG_TEMPLATE);
  });

  it('a template that was archived before the visit was assigned', async () => {
    const template = await addTemplate(admin);
    await admin.api.archiveTemplate({ params: template });
    await expect(sendReport(await addJob(), template)).rejects.toMatchObject(WRONG_TEMPLATE);
  });
});

describe('an offline draft can be submitted after', () => {
  it('the first template is created', async () => {
    const job = await addJob();
    await addTemplate(admin);
    expect(await sendReport(job, null)).toMatchObject(SUBMITTED);
  });

  it('its version, published after the assignment, is replaced', async () => {
    const job = await addJob();
    const secondVersion = await updateTemplate(await addTemplate(admin));
    await updateTemplate(secondVersion);
    expect(await sendReport(job, secondVersion)).toMatchObject(SUBMITTED);
  });

  it('its template moves to another scope', async () => {
    const template = await addTemplate(admin);
    const job = await addJob();
    await updateTemplate(template, { serviceId: otherService.id });
    expect(await sendReport(job, template)).toMatchObject(SUBMITTED);
  });

  it('its template is archived', async () => {
    const template = await addTemplate(admin);
    const job = await addJob();
    await admin.api.archiveTemplate({ params: template });
    expect(await sendReport(job, template)).toMatchObject(SUBMITTED);
  });

  it('the intervention’s service changes', async () => {
    const template = await addTemplate(admin, { serviceId: catalogue.service.id });
    const job = await addJob();
    await changeService(job, otherService.id);
    expect(await sendReport(job, template)).toMatchObject(SUBMITTED);
  });

  it('its visit fails and the intervention’s service changes', async () => {
    const template = await addTemplate(admin, { serviceId: catalogue.service.id });
    const job = await addJob();
    await tap(tom, job, 'travelling');
    await cantComplete(tom, job);
    await changeService(job, otherService.id);
    expect(await sendReport(job, template)).toMatchObject(SUBMITTED);
  });
});

describe('deleting a template', () => {
  it('is rejected while it applies to an open visit', async () => {
    const template = await addTemplate(admin);
    await addJob();
    await expect(admin.api.deleteTemplate({ params: template })).rejects.toMatchObject({ code: 'inUse' });
  });

  it('is rejected while a cancelled visit can have an unsent draft on its former scope', async () => {
    const template = await addTemplate(admin);
    await cancel(admin, { id: (await addJob()).interventionId });
    await updateTemplate(template, { serviceId: otherService.id });
    await expect(admin.api.deleteTemplate({ params: template })).rejects.toMatchObject({ code: 'inUse' });
  });

  it('succeeds when it has never applied to a visit', async () => {
    const template = await addTemplate(admin, { serviceId: otherService.id });
    await addJob();
    await admin.api.deleteTemplate({ params: template });
    await expect(admin.api.getTemplate({ params: template })).rejects.toMatchObject({ status: 404 });
  });
});
