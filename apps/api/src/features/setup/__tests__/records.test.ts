import {
  addContract,
  addDispatcher,
  addSite,
  addTechnician,
  createCatalogue,
  field,
} from '@roundbook/test/support/setup';
import { suiteServer } from '@roundbook/test/support/suite-server';

const server = suiteServer();

const RATES = { hourlyRate: '45,5', overtimeRate: '60', travelRatePerKm: '0,45' };
const BODIES = {
  Skill: (name) => ({ name }),
  Service: (name) => ({ name, defaultDurationMin: '45' }),
  Client: (name) => ({ name }),
  Contract: (name, clientId) => ({ name, clientId, slaHours: '4,5', startDate: '2027-01-01', ...RATES }),
  Site: (label, clientId) => ({ label, clientId, address: '1 Quay Side' }),
  Template: (name) => ({ name, fields: [field('summary')] }),
};

describe.each(Object.keys(BODIES))('a %s', (kind) => {
  let admin, record, params, named;
  const call = (action, request, person = admin) => person.api[`${action}${kind}`](request);
  const isListed = async (query = {}, person = admin) =>
    (await person.api[`list${kind}s`]({ query })).items.some(({ id }) => id === record.id);

  beforeEach(async () => {
    admin = await server.newCompany();
    const client = await admin.api.createClient({ body: { name: 'Acme' } });
    named = (name) => BODIES[kind](name, client.id);
    record = await call('create', { body: named('Électricité Générale') });
    params = { id: record.id };
  });

  it('is found by any of its words, whatever their case and accents', async () => {
    expect(await isListed({ search: 'GENER electri' })).toBe(true);
    expect(await isListed({ search: 'electri plumbing' })).toBe(false);
    expect(await isListed({ search: '%' })).toBe(false);
  });

  it('is saved by the first of two people, and the second is sent what the first saved', async () => {
    const saves = await Promise.allSettled(
      ['First', 'Second'].map((name) => call('update', { params, body: { ...named(name), version: 1 } })),
    );
    const current = await call('get', { params });
    expect(current.version).toBe(2);
    expect(saves).toContainEqual({ status: 'fulfilled', value: current });
    expect(saves.find(({ status }) => status === 'rejected')).toMatchObject({
      reason: { status: 409, code: 'versionConflict', details: { current } },
    });
  });

  it('leaves the list while it is archived, and can still be named by its id', async () => {
    await call('archive', { params });
    expect(await isListed()).toBe(false);
    expect(await isListed({ archived: true })).toBe(true);
    expect(await isListed({ ids: [record.id] })).toBe(true);
    expect(await call('restore', { params })).toEqual(record);
    expect(await isListed()).toBe(true);
  });

  it('can be deleted while nothing refers to it', async () => {
    await call('delete', { params });
    await expect(call('get', { params })).rejects.toMatchObject({ status: 404 });
  });

  it('is listed for a dispatcher, who can edit only sites, and closed to a technician', async () => {
    const dispatcher = await addDispatcher(admin);
    const technician = await addTechnician(admin);
    const allowed = async (person) => {
      const actions = ['get', 'create', 'update', 'archive', 'restore', 'delete'];
      const request = { params, body: { ...named('Other'), version: 1 } };
      const replies = await Promise.all(
        actions.map((action) => call(action, request, person).catch((error) => error)),
      );
      return actions.filter((_, index) => replies[index]?.status !== 403);
    };
    expect(await isListed({}, dispatcher)).toBe(true);
    expect(await allowed(dispatcher)).toEqual(kind === 'Site' ? ['get', 'create', 'update'] : []);
    await expect(isListed({}, technician)).rejects.toMatchObject({ status: 403 });
    expect(await allowed(technician)).toEqual([]);
  });

  it('does not exist for another company', async () => {
    const stranger = await server.newCompany();
    expect(await isListed({ ids: [record.id] }, stranger)).toBe(false);
    await expect(call('archive', { params }, stranger)).rejects.toMatchObject({ status: 404 });
  });
});

describe('records that refer to each other', () => {
  it('keeps a client with a contract, and a skill that a service needs', async () => {
    const admin = await server.newCompany();
    const { api } = admin;
    const { client } = await createCatalogue(admin);
    const skill = await api.createSkill({ body: { name: 'Gas' } });
    await api.createService({
      body: { name: 'Boiler', defaultDurationMin: 30, requiredSkillIds: [skill.id] },
    });

    await expect(api.deleteClient({ params: client })).rejects.toMatchObject({ code: 'inUse' });
    await expect(api.deleteSkill({ params: skill })).rejects.toMatchObject({ code: 'inUse' });
  });

  it('puts a client’s contracts and sites away with it, and brings back only those', async () => {
    const admin = await server.newCompany();
    const { api } = admin;
    const { client, contract, sites } = await createCatalogue(admin);
    await api.archiveSite({ params: sites[0] });
    await api.archiveClient({ params: client });

    expect(await api.getSetupProgress()).toMatchObject({ clients: 0, contracts: 0, sites: 0 });
    expect((await api.listSites({ query: {} })).items).toEqual([]);
    await expect(api.restoreContract({ params: contract })).rejects.toMatchObject({
      code: 'restoreClientFirst',
    });
    await expect(addContract(admin, client.id)).rejects.toMatchObject({ fields: [{ path: 'clientId' }] });

    await api.restoreClient({ params: client });
    expect(await api.getSetupProgress()).toMatchObject({ clients: 1, contracts: 1, sites: 2 });
  });

  it('refuses a second skill of the same name, new or restored', async () => {
    const { api } = await server.newCompany();
    const first = await api.createSkill({ body: { name: 'Électrique' } });
    const createSecond = () => api.createSkill({ body: { name: ' electrique ' } });
    await expect(createSecond()).rejects.toMatchObject({ fields: [{ path: 'name' }] });

    await api.archiveSkill({ params: first });
    await createSecond();
    await expect(api.restoreSkill({ params: first })).rejects.toMatchObject({ code: 'restoreClashes' });
  });

  it('pages through sites with their numbers in order', async () => {
    const admin = await server.newCompany();
    const client = await admin.api.createClient({ body: { name: 'Acme' } });
    for (const label of ['Store 100', 'store 2', 'Store 10']) await addSite(admin, client.id, { label });

    const first = await admin.api.listSites({ query: { limit: 2 } });
    const second = await admin.api.listSites({ query: { limit: 2, offset: first.nextOffset } });
    expect([...first.items, ...second.items].map(({ label }) => label)).toEqual([
      'store 2',
      'Store 10',
      'Store 100',
    ]);
    expect(second.nextOffset).toBeNull();
  });
});
