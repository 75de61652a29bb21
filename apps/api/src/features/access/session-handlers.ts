import type { sessionEndpoints, ApiReply, ApiRequest } from '@roundbook/contract';
import { AppError, invalidField } from '../../platform/app-error';
import { audit } from '../../platform/audit';
import type { Services } from '../../platform/context';
import { inCompanyTransaction } from '../../platform/database/company-db';
import type { Handlers } from '../../platform/http/handlers';
import { authenticate, openSession } from '../../platform/sessions';
import { throttled } from './sign-in-throttle';

// An unknown company is searched like any other, so that the refusal takes as long.
const NO_COMPANY = '00000000-0000-0000-0000-000000000000';

async function signIn(
  { pool, passwords, clock }: Services,
  { companyCode, username, password }: ApiRequest<'signIn'>['body'],
): Promise<ApiReply<'signIn'>> {
  const [companyId = NO_COMPANY] = await pool('companies').where({ code: companyCode }).pluck<string[]>('id');
  const account: { id: string; passwordHash: string } | undefined = await inCompanyTransaction(
    pool,
    companyId,
    async (db) => db.table('users').where({ username, active: true }).first('id', 'passwordHash'),
  );
  if (!(await passwords.matches(password, account?.passwordHash)) || !account)
    throw new AppError('invalidCredentials');

  return inCompanyTransaction(pool, companyId, async (db) => {
    // The password may have been reset while it was being checked.
    if (!(await db.table('users').where(account).forShare().first('id')))
      throw new AppError('invalidCredentials');
    const token = await openSession(db, account.id, clock());
    const { user, company } = await authenticate(db, token, clock());
    return { token, user, company };
  });
}

export const sessionHandlers: Handlers<typeof sessionEndpoints> = {
  signIn: ({ services, address }, { body }) =>
    throttled(services.pool, { account: [body.companyCode, body.username], address }, () =>
      signIn(services, body),
    ),

  async signOut({ db, sessionId, announce }) {
    await db.table('sessions').where({ id: sessionId }).delete();
    announce(['users']);
  },

  getMe: async ({ actor, company }) => ({ user: actor, company }),

  async changePassword(context, { body }) {
    const { db, actor, sessionId, services } = context;
    const { passwordHash } = await db
      .table('users')
      .where({ id: actor.id })
      .forNoKeyUpdate()
      .first('passwordHash');
    if (!(await services.passwords.matches(body.currentPassword, passwordHash))) {
      throw invalidField('currentPassword', {
        en: 'This is not your current password',
        fr: 'Ce n’est pas votre mot de passe actuel',
      });
    }
    await db
      .table('users')
      .where({ id: actor.id })
      .update({ passwordHash: await services.passwords.hash(body.newPassword), mustChangePassword: false });
    await db.table('sessions').where({ userId: actor.id }).whereNot({ id: sessionId }).delete();
    await audit(context, [{ action: 'user.passwordChanged', subjectId: actor.id }]);
    context.announce(['users']);
  },
};
