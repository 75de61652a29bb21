import { openBooks, paris } from '../../support/month-end';
import { expect, expectAccessible, test } from '../fixtures';
import { kpiTile, openReports } from '../steps/month-end';

test('SLA metric', async ({ server, openAs }) => {
  const { admin, work } = await openBooks(server);
  // In the browser's zone, the first of these is finished in March.
  await work('04-01 06:00');
  await work('04-02 08:00');
  await work('04-05 08:00');
  await work('04-07 08:00', { created: '04-06 08:00' });

  const page = await openAs(admin, { now: paris('04-07 12:00') });
  await openReports(page);
  await expect(kpiTile(page, 'Interventions done', '4')).toBeVisible();
  await expect(kpiTile(page, 'SLA compliance', '75%')).toBeVisible();
  await expectAccessible(page);

  await kpiTile(page, 'SLA compliance', '75%').click();
  await expect(page.getByRole('button', { name: /#\d Acme Retail/ })).toHaveText([
    /^#4 .*08:00.*09:30.*1\sh\s30\smin$/,
  ]);
  await expectAccessible(page);
});
