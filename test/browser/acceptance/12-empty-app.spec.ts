import { addManager } from '../../support/setup';
import { expect, expectAccessible, PHONE, test } from '../fixtures';
import { clickButton } from '../steps/controls';
import { openConfiguration } from '../steps/setup';

const EMPTY_LISTS = [
  ['Clients', 'No clients yet', 'Add a client'],
  ['Contracts', 'No contracts yet', 'Add a contract'],
  ['Sites', 'No sites yet', 'Add a site'],
  ['Skills', 'No skills yet', 'Add a skill'],
  ['Services', 'No services yet', 'Add a service'],
  ['Report templates', 'No templates yet — create one', 'Create a template'],
];

test('Empty app', async ({ server, openAs }) => {
  const page = await openAs(await addManager(await server.newCompany()), PHONE);
  await openConfiguration(page);
  await expect(page.getByText('0 of 8 steps done')).toBeVisible();
  await expectAccessible(page);

  for (const [list, emptyState, action] of EMPTY_LISTS) {
    const create = page.getByRole('button', { name: action, exact: true });
    await expect(create).toBeVisible();
    await clickButton(page, `${list} ${emptyState}`);
    await expect(page.getByRole('searchbox')).toBeVisible();
    await expect(page.getByText(emptyState).filter({ visible: true })).toBeVisible();
    await expect(create).toBeVisible();
    await clickButton(page, 'Back');
  }
  await expect(page.getByRole('button', { name: 'Technicians No technicians yet' })).toBeVisible();
});
