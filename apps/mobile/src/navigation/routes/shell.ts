import { ROLES } from '@roundbook/domain';
import type { Routes } from '../route';

export type ShellParams = {
  More: undefined;
  ChangePassword: undefined;
  NotFound: undefined;
};

export const shellRoutes: Routes<ShellParams> = {
  More: {
    path: 'more',
    roles: ROLES,
    title: 'shell:more.title',
    menu: { icon: 'menu' },
    load: async () => (await import('../screens/more-screen')).MoreScreen,
  },
  ChangePassword: {
    path: 'password',
    under: 'More',
    roles: ROLES,
    title: 'shell:password.title',
    load: async () => (await import('@/account/change-password-screen')).ChangePasswordScreen,
  },
  NotFound: {
    path: '*',
    roles: ROLES,
    title: 'shell:notFound.title',
    load: async () => (await import('../screens/not-found-screen')).NotFoundScreen,
  },
};
