import { OFFICE } from '@roundbook/domain';
import type { Routes } from '../route';

export type RolloutsParams = {
  Import: { kind?: string; clientId?: string; contractId?: string } | undefined;
  Rollouts: undefined;
  NewRollout: undefined;
  Rollout: { id: string };
  RecurringPlans: { contractId?: string } | undefined;
  RecurringPlanEditor: { id?: string; contractId?: string } | undefined;
};

// One piece of script for them all: what separate pieces shared would join the first load.
const screens = () => import('@/modes/dispatcher/screens/rollouts');

export const rolloutsRoutes: Routes<RolloutsParams> = {
  Import: {
    path: 'import',
    roles: OFFICE,
    title: 'rollouts:import.title',
    menu: { icon: 'upload-file', hint: 'rollouts:import.hint' },
    load: async () => (await screens()).ImportScreen,
  },
  Rollouts: {
    path: 'rollouts',
    roles: OFFICE,
    title: 'rollouts:list.title',
    menu: { icon: 'rocket-launch', hint: 'rollouts:list.hint' },
    load: async () => (await screens()).RolloutsScreen,
  },
  NewRollout: {
    path: 'rollouts/new',
    roles: OFFICE,
    title: 'rollouts:list.new',
    under: 'Rollouts',
    load: async () => (await screens()).NewRolloutScreen,
  },
  Rollout: {
    path: 'rollouts/:id',
    roles: OFFICE,
    title: 'rollouts:rollout.title',
    under: 'Rollouts',
    load: async () => (await screens()).RolloutScreen,
  },
  RecurringPlans: {
    path: 'recurring-plans',
    roles: OFFICE,
    title: 'rollouts:plans.title',
    menu: { icon: 'event-repeat', hint: 'rollouts:plans.hint' },
    load: async () => (await screens()).RecurringPlansScreen,
  },
  RecurringPlanEditor: {
    path: 'recurring-plans/edit',
    roles: OFFICE,
    title: 'rollouts:plan.title',
    under: 'RecurringPlans',
    load: async () => (await screens()).RecurringPlanScreen,
  },
};
