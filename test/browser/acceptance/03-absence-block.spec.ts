import { expect } from '../fixtures';
import { MONDAY, test } from '../monday';
import { laneOf, tryToAssign } from '../steps/board';

test('Absence block', async ({ monday: { admin, tom, plan, open } }) => {
  await admin.api.recordAbsence({ body: { userId: tom.id, type: 'sick', start: MONDAY, end: MONDAY } });
  const { id } = await plan('Bakery');
  const page = await open();
  await expect(laneOf(page, 'Tom Leroy')).toContainText('Absent');

  await tryToAssign(page, 'Bakery', 'Tom Leroy');

  await expect(page.getByText('Tom Leroy has an approved absence at that time')).toBeVisible();
  expect(await admin.api.getIntervention({ params: { id } })).toMatchObject({
    status: 'planned',
    technicianId: null,
  });
});
