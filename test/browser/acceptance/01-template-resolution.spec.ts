import { addTemplate, field } from '../../support/setup';
import { expect } from '../fixtures';
import { test } from '../steps/field-day';
import { openJob, openReport } from '../steps/technician';

test('Template resolution', async ({ day }) => {
  const { client, contract, service } = day.catalogue;
  await addTemplate(day.admin, {
    name: 'Repairs under maintenance',
    contractId: contract.id,
    serviceId: service.id,
    fields: [field('pressure', 'number'), field('serial')],
  });
  await addTemplate(day.admin, {
    name: 'Any work for Acme',
    clientId: client.id,
    fields: [field('summary')],
  });
  await day.assign();

  const phone = await day.openPhone();
  await openJob(phone);
  await openReport(phone);

  await expect(phone.getByLabel('Pressure')).toBeVisible();
  await expect(phone.getByLabel('Serial')).toBeVisible();
  await expect(phone.getByLabel('Summary')).toHaveCount(0);
});
