import { BACKGROUND_HEADER } from '@roundbook/contract';
import { apiAt, signIn } from '@roundbook/test/support/people';
import { suiteServer } from '@roundbook/test/support/suite-server';
import { resetAdminPassword } from '../operator-tasks';

const server = suiteServer();

describe('signing in', () => {
  it('ignores case and outer spaces in the company code and username', async () => {
    const { login, id } = await server.newCompany();
    const again = await signIn(server.url, {
      ...login,
      companyCode: ` ${login.companyCode.toUpperCase()} `,
      username: 'Admin ',
    });
    expect(again.id).toBe(id);
  });

  it.each([{ companyCode: 'nobody' }, { username: 'nobody' }, { password: 'wrong' }])(
    'gives the same refusal for %j',
    async (mistake) => {
      const { login } = await server.newCompany();
      await expect(signIn(server.url, { ...login, ...mistake })).rejects.toMatchObject({
        status: 401,
        message: 'Invalid credentials',
        fields: [],
      });
    },
  );

  it('refuses in the language asked for', async () => {
    const api = apiAt(server.url, undefined, { 'accept-language': 'fr-CA' });
    await expect(
      api.signIn({ body: { companyCode: 'x', username: ' ', password: 'x' } }),
    ).rejects.toMatchObject({
      status: 400,
      fields: [{ path: 'username', message: 'Obligatoire' }],
    });
  });

  it('does not accept a longer password that starts with the right 72 bytes', async () => {
    const { api, login } = await server.newCompany();
    const longest = 'x'.repeat(72);
    await api.changePassword({ body: { currentPassword: login.password, newPassword: longest } });
    await expect(signIn(server.url, { ...login, password: `${longest}y` })).rejects.toMatchObject({
      status: 401,
    });
  });

  it('stores neither the password nor the token', async () => {
    const admin = await server.newCompany();
    const [{ stored }] = await server.inCompanyOf(admin, ({ db }) =>
      db.rows<{ stored: string }>(
        `select concat(u, encode(s.token_hash, 'escape')) as stored from users u, sessions s`,
      ),
    );
    expect(stored).not.toContain(admin.login.password);
    expect(stored).not.toContain(admin.token.split('.')[1]);
  });
});

describe('a session', () => {
  it('lasts while it is used, and ends after 12 idle hours', async () => {
    const { api } = await server.newCompany();
    for (const minutes of [719, 719]) {
      server.idleFor(minutes);
      await api.getMe();
    }
    server.idleFor(720);
    await expect(api.getMe()).rejects.toMatchObject({ status: 401, code: 'unauthenticated' });
  });

  it('is not kept alive by background polling', async () => {
    const polling = apiAt(server.url, (await server.newCompany()).token, { [BACKGROUND_HEADER]: '1' });
    server.idleFor(700);
    await polling.getMe();
    server.idleFor(21);
    await expect(polling.getMe()).rejects.toMatchObject({ status: 401 });
  });

  it('ends at sign-out, on that device only', async () => {
    const desk = await server.newCompany();
    const phone = await signIn(server.url, desk.login);
    await phone.api.signOut();
    await expect(phone.api.getMe()).rejects.toMatchObject({ status: 401 });
    await expect(desk.api.getMe()).resolves.toMatchObject({ user: { id: desk.id } });
  });

  it('ends on the other devices when the password changes', async () => {
    const desk = await server.newCompany();
    const phone = await signIn(server.url, desk.login);
    await desk.api.changePassword({
      body: { currentPassword: desk.login.password, newPassword: 'another good one' },
    });
    await expect(phone.api.getMe()).rejects.toMatchObject({ status: 401 });
    await expect(desk.api.getMe()).resolves.toMatchObject({ user: { id: desk.id } });
  });
});

it('lets the operator reset an admin’s password, which must then be changed', async () => {
  const { api, login } = await server.newCompany();
  const password = await resetAdminPassword(server.services, { code: login.companyCode, admin: 'admin' });
  await expect(api.getMe()).rejects.toMatchObject({ status: 401 });
  await expect(signIn(server.url, login)).rejects.toMatchObject({ status: 401 });
  const { user } = await apiAt(server.url).signIn({ body: { ...login, password } });
  expect(user.mustChangePassword).toBe(true);
});
