import { addTemplate, createCatalogue, field } from '../support/setup';
import { expect, expectAccessible, test } from './fixtures';
import { clickButton } from './steps/controls';
import { addField, fillIn, pick } from './steps/setup';

test('a copied template is rebuilt beside its preview, and wins for its scope', async ({
  server,
  openAs,
}) => {
  const admin = await server.newCompany();
  await createCatalogue(admin);
  const original = await addTemplate(admin, { fields: [field('serial'), field('summary')] });
  const page = await openAs(admin, { path: `/templates?selected=${original.id}` });
  const card = (number: number) => page.getByRole('group', { name: `Field ${number}` });
  const preview = page.getByRole('region', { name: 'What the technician sees' });

  await clickButton(page, 'Duplicate');
  await expect(page.getByText('“Visit report” already applies to exactly this')).toBeVisible();
  await pick(page, page, 'Contract', 'Maintenance');
  await expect(page.getByRole('button', { name: 'Client, Acme Retail' })).toBeVisible();

  await clickButton(card(2), 'Remove');
  await clickButton(card(1), 'Duplicate');
  await fillIn(card(2), { Label: 'Spare part' });
  await addField(page, { type: 'Yes / no', label: 'Left working', required: true });
  await clickButton(card(3), 'Move up');
  await expect(preview).toContainText(/Serial.*Left working.*Spare part/);
  await preview.getByRole('radio', { name: 'No' }).click();
  await expectAccessible(page);
  await clickButton(page, 'Save');

  await clickButton(page, /^Visit report \(copy\) 3 fields · Version 1/);
  await clickButton(page, 'Edit');
  await fillIn(page, { Name: 'Acme report' });
  await clickButton(page, 'Back');
  await clickButton(page, 'Keep editing');
  await clickButton(page, 'Save as version 2');

  await clickButton(page, 'Which template wins?');
  await expect(page.getByRole('button', { name: /Visit report Wins/ })).toBeVisible();
  await pick(page, page, 'Contract', 'Maintenance');
  await expect(page.getByRole('button', { name: /Acme report Wins/ })).toBeVisible();
  await expect(page.getByRole('button', { name: /Visit report Outranked/ })).toBeVisible();
  await expectAccessible(page);
});

test('two people’s edits to a template never mix up its fields', async ({ server, openAs }) => {
  const admin = await server.newCompany();
  const fields = [field('serial'), field('photos', 'photo')];
  const template = await addTemplate(admin, { fields });
  const page = await openAs(admin, { path: `/template-builder?id=${template.id}` });

  await fillIn(page.getByRole('group', { name: 'Field 1' }), { Label: 'Serial number' });
  await admin.api.updateTemplate({
    params: template,
    body: { ...template, name: 'Renamed', fields: fields.toReversed() },
  });
  await clickButton(page, /^Save/);
  await expect(page.getByLabel('Name')).toHaveValue('Renamed');
  await clickButton(page, 'Save as version 3');

  await expect
    .poll(() => admin.api.getTemplate({ params: template }))
    .toMatchObject({
      name: 'Renamed',
      fields: [
        { type: 'text', label: 'Serial number' },
        { type: 'photo', label: 'Photos' },
      ],
    });
});
