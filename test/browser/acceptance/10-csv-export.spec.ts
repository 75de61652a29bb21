import { addIntervention } from '../../support/dispatch';
import { openBooks, paris } from '../../support/month-end';
import { addSubcontractor } from '../../support/setup';
import { expect, PHONE, test } from '../fixtures';
import { exportInterventions, kpiTile, openReports } from '../steps/month-end';

test('CSV export', async ({ server, openAs }) => {
  const { admin, catalogue, work } = await openBooks(server);
  await work('03-15 08:00');
  await work('03-16 08:00', { workMin: 180, by: await addSubcontractor(admin) });
  await addIntervention(admin, catalogue);

  const page = await openAs(admin, { ...PHONE, now: paris('03-16 12:00') });
  await openReports(page);
  await expect(kpiTile(page, 'Billable amount', '€242.00')).toBeVisible();

  const rows = await exportInterventions(page);
  expect(rows).toMatchObject([
    { Number: '1', Status: 'Done', 'Done at': '2027-03-15 09:30', 'Billable amount': '61.00' },
    { Number: '2', Status: 'Done', 'Done at': '2027-03-16 11:30', 'Billable amount': '181.00' },
    { Number: '3', Status: 'Planned', 'Done at': '', 'Billable amount': '0.00' },
  ]);
  expect(rows[1]).not.toHaveProperty('Subcontract cost');
  expect((await exportInterventions(page, { internalCosts: true }))[1]['Subcontract cost']).toBe('122.50');
});
