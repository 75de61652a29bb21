import { apiAt, signIn } from '@roundbook/test/support/people';
import { addDispatcher, addManager, addSubcontractor, addTechnician } from '@roundbook/test/support/setup';
import { suiteServer } from '@roundbook/test/support/suite-server';

const server = suiteServer();
let admin;
beforeEach(async () => {
  admin = await server.newCompany();
});

async function addAdmin() {
  const { password } = await admin.api.createUser({
    body: { role: 'admin', displayName: 'Ada', username: 'ada' },
  });
  return signIn(server.url, { companyCode: admin.company.code, username: 'ada', password });
}

const giveRole = (by, person, role) =>
  by.api.updateUser({ params: person, body: { ...person, role, version: 1 } });

describe('accounts', () => {
  it('issues a password that opens nothing until it is replaced', async () => {
    const body = { role: 'dispatcher', displayName: 'Dana', username: ' Dana.W ' };
    const { password, user } = await admin.api.createUser({ body });
    expect(user).toMatchObject({ username: 'dana.w', mustChangePassword: true, lastSyncAt: null });

    const { token } = await apiAt(server.url).signIn({
      body: { companyCode: admin.company.code, username: 'DANA.W', password },
    });
    await expect(apiAt(server.url, token).listSites({ query: {} })).rejects.toMatchObject({
      code: 'passwordChangeRequired',
    });
    await expect(admin.api.createUser({ body })).rejects.toMatchObject({ fields: [{ path: 'username' }] });
  });

  it('signs a user out everywhere when their password is reset', async () => {
    const technician = await addTechnician(admin);
    const { password } = await admin.api.resetUserPassword({ params: technician });

    await expect(technician.api.getMe()).rejects.toMatchObject({ status: 401 });
    await expect(signIn(server.url, technician.login)).rejects.toMatchObject({ code: 'invalidCredentials' });
    expect(await signIn(server.url, { ...technician.login, password })).toMatchObject({ id: technician.id });
  });

  it('shuts a deactivated user out, and lets them sign in again once reactivated', async () => {
    const technician = await addTechnician(admin);
    await admin.api.deactivateUser({ params: technician });
    await expect(technician.api.getMe()).rejects.toMatchObject({ code: 'userDeactivated' });
    expect((await admin.api.listTechnicians({ query: {} })).items).toEqual([]);

    await admin.api.reactivateUser({ params: technician });
    await expect(technician.api.getMe()).rejects.toMatchObject({ code: 'unauthenticated' });
    expect(await signIn(server.url, technician.login)).toMatchObject({ id: technician.id });
    expect((await admin.api.getUser({ params: technician })).history).toMatchObject(
      ['reactivated', 'deactivated', 'created'].map((action) => ({ action, byName: admin.displayName })),
    );
  });

  it('audits every change, and never a password', async () => {
    const { user, password } = await admin.api.createUser({
      body: { role: 'dispatcher', displayName: 'Dana', username: 'dana' },
    });
    await giveRole(admin, user, 'manager');
    for (const action of ['resetUserPassword', 'deactivateUser', 'reactivateUser', 'deleteUser']) {
      await admin.api[action]({ params: user });
    }

    const entries = await server.inCompanyOf(admin, ({ db }) =>
      db.table('audit_entries').where({ subjectId: user.id, byUserId: admin.id }).orderBy('sequence'),
    );
    expect(entries.map(({ action }) => action.replace('account.', ''))).toEqual([
      'created',
      'changed',
      'passwordReset',
      'deactivated',
      'reactivated',
      'deleted',
    ]);
    expect(JSON.stringify(entries)).not.toContain(password);
  });

  it('keeps an account that history refers to', async () => {
    const technician = await addTechnician(admin);
    await admin.api.recordAbsence({
      body: { userId: technician.id, type: 'leave', start: '2027-03-01', end: '2027-03-01' },
    });
    await expect(admin.api.deleteUser({ params: technician })).rejects.toMatchObject({ code: 'inUse' });
  });

  it('gives working terms to someone who becomes a technician', async () => {
    const dispatcher = await addDispatcher(admin);
    await giveRole(admin, dispatcher, 'technician');
    expect(await admin.api.getTechnician({ params: dispatcher })).toMatchObject({
      rateHistory: [{ employment: 'employee', dailyHours: 8 }],
    });
  });

  it('are closed to a manager, who still edits technicians', async () => {
    const { api } = await addManager(admin);
    const technician = await addSubcontractor(admin);
    const request = { params: technician, query: {}, body: { ...technician, version: 1 } };
    for (const name of [
      'listUsers',
      'getUser',
      'createUser',
      'updateUser',
      'resetUserPassword',
      'deactivateUser',
      'reactivateUser',
      'deleteUser',
    ]) {
      await expect(api[name](request)).rejects.toMatchObject({ status: 403 });
    }

    const body = { displayName: 'Sam', role: 'admin', version: 1 };
    expect(await api.updateTechnician({ params: technician, body })).toMatchObject({ displayName: 'Sam' });
    expect((await technician.api.getMe()).user.role).toBe('technician');
  });
});

describe('the last admin', () => {
  it('cannot be demoted, deactivated or deleted', async () => {
    const lastAdmin = { status: 409, code: 'lastAdmin' };
    await expect(giveRole(admin, admin, 'manager')).rejects.toMatchObject(lastAdmin);
    await expect(admin.api.deactivateUser({ params: admin })).rejects.toMatchObject(lastAdmin);
    await expect(admin.api.deleteUser({ params: admin })).rejects.toMatchObject(lastAdmin);
  });

  it('can step down once there is another', async () => {
    await addAdmin();
    await expect(admin.api.deactivateUser({ params: admin })).rejects.toMatchObject({ code: 'ownAccount' });
    expect(await giveRole(admin, admin, 'manager')).toMatchObject({ role: 'manager' });
  });

  it('remains when two admins remove each other at once', async () => {
    const other = await addAdmin();
    const results = await Promise.allSettled([
      admin.api.deactivateUser({ params: other }),
      giveRole(other, admin, 'dispatcher'),
    ]);
    expect(results.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
  });
});
