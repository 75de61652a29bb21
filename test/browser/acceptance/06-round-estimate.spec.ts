import { expect, expectAccessible } from '../fixtures';
import { test } from '../monday';
import { openRound, recalculate } from '../steps/board';

test('Round estimate', async ({ monday: { tom, plan, open } }) => {
  for (const site of ['Bakery', 'School', 'Clinic']) await plan(site, { technicianId: tom.id });
  const page = await open();
  await openRound(page, 'Tom Leroy');

  expect(await recalculate(page)).toEqual({
    legs: [
      { minutes: 4, km: 2 },
      { minutes: 6, km: 3 },
      { minutes: 10, km: 5 },
    ],
    totals: { minutes: 20, km: 10 },
  });
  await expect(page.getByRole('button', { name: '3, Clinic, Planned' })).toBeVisible();
  await expectAccessible(page);
});
