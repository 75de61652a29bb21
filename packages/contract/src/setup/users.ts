import { ADMINS, ROLES } from '@roundbook/domain';
import { z } from 'zod';
import { signInName } from '../access';
import { endpoint } from '../endpoint';
import { byId, id, instant, pageOf, requiredText, version } from '../primitives';
import { heldWork } from './held-work';
import { recordQuery } from './record-endpoints';
import { technicianInput } from './technicians';

const signIn = { username: signInName, role: z.enum(ROLES) };

export const accountInput = z.object({ displayName: requiredText(), ...signIn });

/** Every part of a technician's profile has a default, so that other roles can leave it out. */
export const newUserInput = technicianInput.safeExtend(signIn);

const account = z.object({
  id,
  version,
  active: z.boolean(),
  username: z.string(),
  displayName: z.string(),
  role: z.enum(ROLES),
  mustChangePassword: z.boolean(),
  lastSyncAt: instant.nullable(),
});
export type Account = z.output<typeof account>;

const accountChange = z.object({
  at: instant,
  action: z.enum(['created', 'changed', 'passwordReset', 'deactivated', 'reactivated', 'deleted']),
  byName: z.string(),
  /** As it stood afterwards. */
  role: z.enum(ROLES),
});
export type AccountChange = z.output<typeof accountChange>;

/** The only time that the one-time password is shown. */
const issuedCredentials = z.object({ user: account, password: z.string() });
export type IssuedCredentials = z.output<typeof issuedCredentials>;

const onAccount = { roles: ADMINS, params: byId, changes: ['users'] } as const;

export const userEndpoints = {
  listUsers: endpoint({
    method: 'GET',
    path: '/users',
    summary: 'Search accounts; the archived ones are those that were deactivated',
    roles: ADMINS,
    query: recordQuery,
    response: pageOf(account),
    reads: ['users'],
  }),
  getUser: endpoint({
    method: 'GET',
    path: '/users/:id',
    summary: 'One account, with its open work and its latest changes',
    roles: ADMINS,
    params: byId,
    response: account.extend({ openWork: heldWork, history: z.array(accountChange) }),
    reads: ['users', 'interventions'],
  }),
  createUser: endpoint({
    method: 'POST',
    path: '/users',
    summary: 'Create an account and issue its one-time password',
    roles: ADMINS,
    body: newUserInput,
    response: issuedCredentials,
    changes: ['users'],
  }),
  updateUser: endpoint({
    ...onAccount,
    method: 'PUT',
    path: '/users/:id',
    summary: 'Change an account’s name, username or role',
    body: accountInput.extend({ version }),
    response: account,
  }),
  resetUserPassword: endpoint({
    ...onAccount,
    method: 'POST',
    path: '/users/:id/password',
    summary: 'Issue a new one-time password, which signs the user out everywhere',
    response: issuedCredentials,
  }),
  deactivateUser: endpoint({
    ...onAccount,
    method: 'POST',
    path: '/users/:id/deactivate',
    summary: 'Deactivate an account, from its next request on',
    response: account,
  }),
  reactivateUser: endpoint({
    ...onAccount,
    method: 'POST',
    path: '/users/:id/reactivate',
    summary: 'Reactivate an account',
    response: account,
  }),
  deleteUser: endpoint({
    ...onAccount,
    method: 'DELETE',
    path: '/users/:id',
    summary: 'Delete an account that nothing refers to',
  }),
};
