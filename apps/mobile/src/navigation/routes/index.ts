import type { Routes } from '../route';
import { boardRoutes, type BoardParams } from './board';
import { dispatchRoutes, type DispatchParams } from './dispatch';
import { monthEndRoutes, type MonthEndParams } from './month-end';
import { planningRoutes, type PlanningParams } from './planning';
import { rolloutsRoutes, type RolloutsParams } from './rollouts';
import { setupRoutes, type SetupParams } from './setup';
import { shellRoutes, type ShellParams } from './shell';
import { technicianRoutes, type TechnicianParams } from './technician';

export type AppParams = BoardParams &
  DispatchParams &
  MonthEndParams &
  PlanningParams &
  RolloutsParams &
  SetupParams &
  ShellParams &
  TechnicianParams;
export type RouteName = keyof AppParams;

export const ROUTES: Routes<AppParams> = {
  ...boardRoutes,
  ...dispatchRoutes,
  ...monthEndRoutes,
  ...planningRoutes,
  ...rolloutsRoutes,
  ...setupRoutes,
  ...technicianRoutes,
  ...shellRoutes,
};
