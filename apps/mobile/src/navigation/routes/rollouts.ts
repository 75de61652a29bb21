import type { Routes } from '../route';

export type RolloutsParams = {
  Import: undefined;
  Rollouts: undefined;
  RecurringPlans: undefined;
};

export const rolloutsRoutes: Routes<RolloutsParams> = {};
