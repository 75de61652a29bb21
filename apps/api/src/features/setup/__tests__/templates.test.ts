import { addTemplate, createCatalogue, field } from '@roundbook/test/support/setup';
import { suiteServer } from '@roundbook/test/support/suite-server';

const server = suiteServer();
let admin, client, contract, service;
beforeEach(async () => {
  admin = await server.newCompany();
  ({ client, contract, service } = await createCatalogue(admin));
});

describe('report templates', () => {
  it('makes a new version at each save and leaves the old one as it was', async () => {
    const template = await addTemplate(admin, { fields: [field('serial')] });
    const fields = [field('pressure', 'number')];
    expect(await admin.api.updateTemplate({ params: template, body: { ...template, fields } })).toMatchObject(
      { version: 2, fields },
    );

    const versions = await server.inCompanyOf(admin, ({ db }) =>
      db.table('template_versions').orderBy('version'),
    );
    expect(versions).toMatchObject([
      { version: 1, fields: [field('serial')] },
      { version: 2, fields },
    ]);
  });

  it('takes the client from the contract, and refuses another client’s', async () => {
    const other = await admin.api.createClient({ body: { name: 'Other' } });
    await expect(addTemplate(admin, { clientId: other.id, contractId: contract.id })).rejects.toMatchObject({
      fields: [{ path: 'contractId' }],
    });
    expect(await addTemplate(admin, { contractId: contract.id })).toMatchObject({ clientId: client.id });
  });

  it('allows one active template for a scope, and names it', async () => {
    const scope = { serviceId: service.id };
    const old = await addTemplate(admin, { ...scope, name: 'Old' });
    await expect(addTemplate(admin, scope)).rejects.toMatchObject({
      code: 'templateScopeTaken',
      details: { name: 'Old' },
    });

    await admin.api.archiveTemplate({ params: old });
    await addTemplate(admin, { ...scope, name: 'New' });
    await expect(admin.api.restoreTemplate({ params: old })).rejects.toMatchObject({
      code: 'restoreClashes',
      details: { name: 'New' },
    });
  });

  it('ranks the active templates that apply to a contract and a service', async () => {
    const query = { contractId: contract.id, serviceId: service.id };
    await addTemplate(admin, { name: 'Default' });
    await addTemplate(admin, { name: 'Client', clientId: client.id });
    await addTemplate(admin, { name: 'Contract and service', ...query });
    await admin.api.archiveTemplate({ params: await addTemplate(admin, { contractId: contract.id }) });

    const { matches } = await admin.api.matchTemplates({ query });
    expect(matches.map(({ name }) => name)).toEqual(['Contract and service', 'Client', 'Default']);
  });

  it('keeps two fields with one label, and tidies a choice’s options', async () => {
    const { fields } = await addTemplate(admin, {
      fields: [
        field('a', 'text', { label: 'Serial', options: ['left over'] }),
        field('b', 'choice', { label: 'Serial', options: [' Good ', '', 'Worn', 'Good'] }),
      ],
    });
    expect(fields.map(({ options }) => options)).toEqual([[], ['Good', 'Worn']]);
  });

  it.each([
    ['no fields', [], 'fields'],
    [
      'more required photos than a report holds',
      [...'abcdefghijk'].map((key) => field(key, 'photo', { required: true })),
      'fields',
    ],
    ['a repeated key', [field('a'), field('a')], 'fields'],
    ['a key that every object has', [field('constructor')], 'fields.0.key'],
    ['a choice of one', [field('a', 'choice', { options: ['Good', 'Good'] })], 'fields.0.options'],
  ])('refuses %s', async (_, fields, path) => {
    await expect(addTemplate(admin, { fields })).rejects.toMatchObject({ status: 400, fields: [{ path }] });
  });
});
