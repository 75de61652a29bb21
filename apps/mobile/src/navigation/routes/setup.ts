import { ADMINS, MANAGERS, OFFICE } from '@roundbook/domain';
import type { Route, Routes } from '../route';
import type * as screens from '@/modes/manager/screens/setup';

/** `selected` is the record that is open beside the list at desk width. */
type ListParams = { selected?: string; clientId?: string; withoutPosition?: string } | undefined;
type RecordRoute = 'Skill' | 'Service' | 'Client' | 'Contract' | 'Site' | 'Template' | 'Technician' | 'User';

export type SetupParams = Record<`${RecordRoute}s` | 'AbsenceApprovals', ListParams> &
  Record<RecordRoute | 'Absence', { id: string }> & {
    Configuration: undefined;
    TemplateBuilder: { id?: string; copyOf?: string } | undefined;
    TemplateMatches: undefined;
  };

const load =
  (name: keyof typeof screens): Route['load'] =>
  async () =>
    (await import('@/modes/manager/screens/setup'))[name];

const IN_CONFIGURATION = { roles: MANAGERS, under: 'Configuration' };

export const setupRoutes: Routes<SetupParams> = {
  Configuration: {
    path: 'configuration',
    roles: MANAGERS,
    title: 'setup:configuration.title',
    menu: { icon: 'tune', hint: 'setup:configuration.hint' },
    load: load('ConfigurationScreen'),
  },
  Skills: {
    path: 'skills',
    ...IN_CONFIGURATION,
    title: 'setup:collections.skills.title',
    load: load('SkillsScreen'),
  },
  Skill: {
    path: 'skills/:id',
    ...IN_CONFIGURATION,
    title: 'setup:collections.skills.one',
    load: load('SkillScreen'),
  },
  Services: {
    path: 'services',
    ...IN_CONFIGURATION,
    title: 'setup:collections.services.title',
    load: load('ServicesScreen'),
  },
  Service: {
    path: 'services/:id',
    ...IN_CONFIGURATION,
    title: 'setup:collections.services.one',
    load: load('ServiceScreen'),
  },
  Clients: {
    path: 'clients',
    ...IN_CONFIGURATION,
    title: 'setup:collections.clients.title',
    load: load('ClientsScreen'),
  },
  Client: {
    path: 'clients/:id',
    ...IN_CONFIGURATION,
    title: 'setup:collections.clients.one',
    load: load('ClientScreen'),
  },
  Contracts: {
    path: 'contracts',
    ...IN_CONFIGURATION,
    title: 'setup:collections.contracts.title',
    load: load('ContractsScreen'),
  },
  Contract: {
    path: 'contracts/:id',
    ...IN_CONFIGURATION,
    title: 'setup:collections.contracts.one',
    load: load('ContractScreen'),
  },
  Sites: {
    path: 'sites',
    roles: OFFICE,
    title: 'setup:collections.sites.title',
    menu: { icon: 'place', hint: 'setup:site.menuHint' },
    load: load('SitesScreen'),
  },
  Site: {
    path: 'sites/:id',
    roles: OFFICE,
    title: 'setup:collections.sites.one',
    under: 'Sites',
    load: load('SiteScreen'),
  },
  Technicians: {
    path: 'technicians',
    ...IN_CONFIGURATION,
    title: 'setup:collections.technicians.title',
    load: load('TechniciansScreen'),
  },
  Technician: {
    path: 'technicians/:id',
    ...IN_CONFIGURATION,
    title: 'setup:collections.technicians.one',
    load: load('TechnicianScreen'),
  },
  Users: {
    path: 'accounts',
    roles: ADMINS,
    title: 'setup:collections.users.title',
    menu: { icon: 'manage-accounts', hint: 'setup:account.menuHint' },
    load: load('AccountsScreen'),
  },
  User: {
    path: 'accounts/:id',
    roles: ADMINS,
    title: 'setup:collections.users.one',
    under: 'Users',
    load: load('AccountScreen'),
  },
  Templates: {
    path: 'templates',
    ...IN_CONFIGURATION,
    title: 'setup:collections.templates.title',
    load: load('TemplatesScreen'),
  },
  Template: {
    path: 'templates/:id',
    ...IN_CONFIGURATION,
    title: 'setup:collections.templates.one',
    load: load('TemplateScreen'),
  },
  TemplateBuilder: {
    path: 'template-builder',
    ...IN_CONFIGURATION,
    title: 'setup:collections.templates.new',
    load: load('TemplateBuilderScreen'),
  },
  TemplateMatches: {
    path: 'template-matches',
    ...IN_CONFIGURATION,
    title: 'setup:template.whichWins',
    load: load('TemplateMatchesScreen'),
  },
  AbsenceApprovals: {
    path: 'absence-approvals',
    roles: MANAGERS,
    title: 'setup:absence.title',
    menu: { icon: 'event-busy', label: 'setup:absence.menu', hint: 'setup:absence.menuHint' },
    load: load('AbsenceApprovalsScreen'),
  },
  Absence: {
    path: 'absences/:id',
    roles: OFFICE,
    title: 'setup:absence.one',
    under: 'AbsenceApprovals',
    load: load('AbsenceScreen'),
  },
};
