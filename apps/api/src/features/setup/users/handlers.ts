import type { userEndpoints } from '@roundbook/contract';
import { AppError, checkVersion } from '../../../platform/app-error';
import type { Handlers } from '../../../platform/http/handlers';
import { oneTimePassword } from '../../../platform/passwords';
import { heldWork } from '../open-work/held-work';
import { technicianRates } from '../rates/rate-history';
import { searchRecords } from '../records/listing';
import { saveNextVersion } from '../records/writing';
import { profileRow, termsOf } from '../technicians/profile';
import { loadTechnician } from '../technicians/queries';
import {
  accountHistory,
  lockAccount,
  lockForRemoval,
  noteAccountChange,
  requireAnotherAdmin,
  requireSomeoneElse,
} from './account-changes';
import { accountListing, endSessionsOf, loadAccount } from './queries';

export const userHandlers: Handlers<typeof userEndpoints> = {
  listUsers: ({ db }, { query }) => searchRecords(db, accountListing, query),

  async getUser(context, { params: { id } }) {
    const [openWork] = await heldWork(context, [{ userId: id }]);
    return {
      ...(await loadAccount(context.db, id)),
      openWork,
      history: await accountHistory(context.db, id),
    };
  },

  async createUser(context, { body }) {
    const { db, services } = context;
    const { username, role } = body;
    const password = oneTimePassword();
    const passwordHash = await services.passwords.hash(password);
    const [{ id }] = await db
      .table('users')
      .insert({ ...profileRow(body), username, role, passwordHash }, ['id']);
    if (role === 'technician') await technicianRates.open(db, id, termsOf(body));
    return { user: await noteAccountChange(context, 'created', id), password };
  },

  async updateUser(context, { params: { id }, body }) {
    const { db } = context;
    const before = await lockAccount(db, id);
    checkVersion(before, body.version);
    if (body.role !== 'admin') await requireAnotherAdmin(db, id);
    if (body.role !== 'technician') {
      const [openWork] = await heldWork(context, [{ userId: id }]);
      if (openWork.total > 0) throw new AppError('technicianHasOpenWork');
    }
    await saveNextVersion(db, 'users', id, body);
    if (body.role === 'technician') await technicianRates.open(db, id, termsOf(await loadTechnician(db, id)));
    return noteAccountChange(context, 'changed', id);
  },

  async resetUserPassword(context, { params: { id } }) {
    const { db, services } = context;
    requireSomeoneElse(context, id);
    const password = oneTimePassword();
    const passwordHash = await services.passwords.hash(password);
    await db.table('users').where({ id }).update({ passwordHash, mustChangePassword: true });
    await endSessionsOf(db, id);
    return { user: await noteAccountChange(context, 'passwordReset', id), password };
  },

  // Their sessions stay, so that their next request is told why it is refused.
  async deactivateUser(context, { params: { id } }) {
    const account = await lockForRemoval(context, id);
    if (!account.active) return account;
    await context.db.table('users').where({ id }).update({ active: false });
    return noteAccountChange(context, 'deactivated', id);
  },

  async reactivateUser(context, { params: { id } }) {
    const account = await lockAccount(context.db, id);
    if (account.active) return account;
    await context.db.table('users').where({ id }).update({ active: true });
    await endSessionsOf(context.db, id);
    return noteAccountChange(context, 'reactivated', id);
  },

  async deleteUser(context, { params: { id } }) {
    await lockForRemoval(context, id);
    await noteAccountChange(context, 'deleted', id);
    await context.db.table('users').where({ id }).delete();
  },
};
