import { EMPLOYMENTS, LIMITS, ROLES } from '@roundbook/domain';
import { z } from 'zod';
import { endpoint } from '../endpoint';
import { id, requiredText } from '../primitives';
import { says } from '../validation';

export const sessionUser = z.object({
  id,
  companyId: id,
  username: z.string(),
  displayName: z.string(),
  role: z.enum(ROLES),
  employment: z.enum(EMPLOYMENTS),
  mustChangePassword: z.boolean(),
});
export type SessionUser = z.output<typeof sessionUser>;

export const sessionCompany = z.object({
  id,
  name: z.string(),
  code: z.string(),
  timeZone: z.string(),
  currency: z.string(),
});
export type SessionCompany = z.output<typeof sessionCompany>;

const identity = z.object({ user: sessionUser, company: sessionCompany });

/** A company code or a username: case and outer spaces do not count. */
export const signInName = requiredText().toLowerCase().normalize();

const typedPassword = z.string().min(1).max(LIMITS.addressLength);

export const credentials = z.object({
  companyCode: signInName,
  username: signInName,
  password: typedPassword,
});

export function fitsPasswordHash(password: string): boolean {
  return new TextEncoder().encode(password).length <= LIMITS.passwordMaxBytes;
}

export const passwordChange = z
  .object({
    currentPassword: typedPassword,
    newPassword: z
      .string()
      .min(LIMITS.passwordMinLength)
      .refine(
        fitsPasswordHash,
        says({ en: 'This password is too long', fr: 'Ce mot de passe est trop long' }),
      ),
  })
  .refine(({ currentPassword, newPassword }) => currentPassword !== newPassword, {
    ...says({ en: 'Choose a different password', fr: 'Choisissez un autre mot de passe' }),
    path: ['newPassword'],
  });

export const sessionEndpoints = {
  signIn: endpoint({
    method: 'POST',
    path: '/sessions',
    summary: 'Sign in',
    roles: 'public',
    body: credentials,
    response: identity.extend({ token: z.string() }),
  }),
  signOut: endpoint({
    method: 'DELETE',
    path: '/sessions/current',
    summary: 'Sign out',
    roles: ROLES,
    beforePasswordChange: true,
  }),
  getMe: endpoint({
    method: 'GET',
    path: '/me',
    summary: 'The signed-in user and their company',
    roles: ROLES,
    beforePasswordChange: true,
    response: identity,
    reads: ['company', 'users'],
  }),
  changePassword: endpoint({
    method: 'PUT',
    path: '/me/password',
    summary: 'Change your own password, which signs your other devices out',
    roles: ROLES,
    beforePasswordChange: true,
    body: passwordChange,
  }),
};
