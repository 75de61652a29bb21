import type { FakeHandlers } from './handlers';
import { Refusal } from './world';

export const sessionHandlers: FakeHandlers = {
  getHealth: ({ now }) => ({ status: 'ok', time: now, roads: true }),

  signIn(world, { body: { companyCode, username, password } }) {
    const user = world.users.find((each) => each.username === username && each.password === password);
    if (!user?.active || companyCode !== world.company.code) throw new Refusal('invalidCredentials');
    return { token: world.openSession(user), user, company: world.company };
  },

  signOut({ sessions }, { actor }) {
    for (const [token, user] of sessions) if (user === actor) sessions.delete(token);
  },

  getMe: ({ company }, { actor }) => ({ user: actor, company }),
};
