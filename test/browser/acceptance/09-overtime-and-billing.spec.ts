import { openBooks, paris } from '../../support/month-end';
import { expect, PHONE, test } from '../fixtures';
import { kpiTile } from '../steps/month-end';
import { openJob, takeSteps } from '../steps/technician';

test('Overtime and billing', async ({ server, openAs }) => {
  const { admin, technician, catalogue, work } = await openBooks(server);
  await work('03-15 08:00', { travelMin: 30, workMin: 270 });
  const details = { siteId: catalogue.sites[1].id };
  const { visitId } = await work('03-15 13:00', { travelMin: 30, workMin: 210, until: 'working', details });

  const now = paris('03-15 17:00');
  await server.setClock(now);
  const desk = await openAs(admin, { now, path: '/reports' });
  await expect(kpiTile(desk, 'Overtime hours', '0 min')).toBeVisible();

  const phone = await openAs(technician, { ...PHONE, now });

  await openJob(phone, 'School');
  await takeSteps(phone, 'Finish');

  await expect(kpiTile(desk, 'Billable amount', '€512.50')).toBeVisible();
  await kpiTile(desk, 'Overtime hours', '1 h').click();
  await desk.getByRole('button', { name: /#2 Acme Retail/ }).click();
  await expect(desk.getByRole('group', { name: 'Overtime premium' })).toContainText('€30.00');
  await expect(desk.getByRole('group', { name: 'Billable', exact: true })).toContainText('€241.50');
  const { entry } = await admin.api.getVisitReview({ params: { id: visitId } });
  expect(entry).toMatchObject({ dailyHours: 8, overtimeMin: 60 });
});
