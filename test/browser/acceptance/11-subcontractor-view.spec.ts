import { addAssigned } from '../../support/dispatch';
import { driveVisit, submitReport } from '../../support/field';
import { addSubcontractor } from '../../support/setup';
import { expect, PHONE } from '../fixtures';
import { getVisibleText } from '../steps/controls';
import { test } from '../steps/field-day';
import { jobCards, openJob } from '../steps/technician';

const AMOUNT = /€|EUR|\d\.\d\d\b/;

test('Subcontractor view', async ({ day, server, openAs }) => {
  const { admin, catalogue, tom } = day;
  const [, school, clinic] = catalogue.sites;
  const sam = await addSubcontractor(admin);
  const tomsWork = await day.assign();
  const tomsEarlierVisit = await day.assign({ siteId: clinic.id });
  await driveVisit(server, tom, tomsEarlierVisit);
  await submitReport(tom, tomsEarlierVisit, { notes: 'For colleagues only' });
  await driveVisit(server, sam, await addAssigned(admin, catalogue, sam, { siteId: school.id }));
  await addAssigned(admin, catalogue, sam, { siteId: clinic.id });

  const phone = await openAs(sam, PHONE);

  await expect(jobCards(phone)).toHaveText([/School/, /Clinic/]);
  await openJob(phone, 'Clinic');
  await expect(getVisibleText(phone, 'Maintenance')).toBeVisible();
  await expect(phone.locator('body')).not.toContainText(AMOUNT);
  await expect(phone.locator('body')).not.toContainText('For colleagues only');
  expect(JSON.stringify(await sam.api.getMyWork({ query: {} }))).not.toMatch(/rate|cost|billable|\.\d\d"/i);

  await phone.goto(`/jobs/${tomsWork.visitId}`);
  await expect(getVisibleText(phone, 'This intervention is not on your list')).toBeVisible();
});
