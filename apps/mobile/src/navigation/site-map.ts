import type { Role } from '@roundbook/domain';
import { createContext } from 'react';
import type { Route, Routes } from './route';
import type { AppParams, RouteName } from './routes';

/** The rail at desk width. On a phone, whatever is not a tab is listed under More. */
const MENU = {
  work: ['Home', 'Absences', 'Sync'],
  dispatch: ['Board', 'Live', 'Interventions', 'Deploy'],
  planning: ['AutoPlan', 'Rollouts', 'RecurringPlans', 'Import', 'Sites'],
  management: ['Review', 'Reports', 'MonthClosing', 'AbsenceApprovals', 'Users', 'Configuration'],
} satisfies Record<string, RouteName[]>;

const MANAGER_TABS: RouteName[] = ['Board', 'Review', 'Reports', 'Configuration', 'More'];

const TABS: Record<Role, RouteName[]> = {
  technician: [...MENU.work, 'More'],
  dispatcher: [...MENU.dispatch, 'More'],
  manager: MANAGER_TABS,
  admin: MANAGER_TABS,
};

export type NamedRoute = Route & { name: RouteName };
export type Destination = NamedRoute & Required<Pick<Route, 'menu'>>;

/** Where one role can go. */
export interface SiteMap {
  tabs: Destination[];
  pushed: NamedRoute[];
  groups: { name: keyof typeof MENU; destinations: Destination[] }[];
}

export const SiteMapContext = createContext<SiteMap>({ tabs: [], pushed: [], groups: [] });

export function siteMapOf(routes: Routes<AppParams>, role: Role): SiteMap {
  const allowed = Object.entries(routes)
    .filter(([, route]) => route.roles.includes(role))
    .map(([name, route]): NamedRoute => ({ ...route, name: name as RouteName }));
  const destinations = (names: RouteName[]): Destination[] =>
    names.flatMap((name) =>
      allowed.filter((route): route is Destination => route.name === name && Boolean(route.menu)),
    );
  const tabs = destinations(TABS[role]);

  return {
    tabs,
    pushed: allowed.filter(({ name }) => !tabs.some((tab) => tab.name === name)),
    groups: Object.entries(MENU)
      .map(([name, names]) => ({ name: name as keyof typeof MENU, destinations: destinations(names) }))
      .filter((group) => group.destinations.length > 0),
  };
}

export function isInMenu(name: string): boolean {
  return Object.values<string[]>(MENU).some((names) => names.includes(name));
}
