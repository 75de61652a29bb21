import { expect, expectAccessible } from '../fixtures';
import { test } from '../monday';
import { blockOf, tryToAssign } from '../steps/board';

test('Skill warning', async ({ monday: { admin, tom, plan, open } }) => {
  const skill = await admin.api.createSkill({ body: { name: 'Electrical' } });
  const service = await admin.api.createService({
    body: { name: 'Rewiring', defaultDurationMin: 60, requiredSkillIds: [skill.id] },
  });
  const { id } = await plan('Bakery', { serviceId: service.id });
  const saved = () => admin.api.getIntervention({ params: { id } });
  const page = await open();

  await tryToAssign(page, 'Bakery', 'Tom Leroy');
  const warning = page.getByRole('dialog', { name: 'Give #1 to Tom Leroy?' });
  await expect(warning).toContainText('Missing skill: Electrical');
  expect(await saved()).toMatchObject({ technicianId: null });
  await expectAccessible(page);

  await warning.getByRole('button', { name: 'Override and assign' }).click();
  await expect(blockOf(page, 'Tom Leroy', 'Bakery')).toBeVisible();
  expect(await saved()).toMatchObject({
    status: 'assigned',
    technicianId: tom.id,
    overriddenSkillIds: [skill.id],
    timeline: expect.arrayContaining([expect.objectContaining({ type: 'override', byName: 'Dana Weiss' })]),
  });
});
