import type { Routes } from '../route';

export type PlanningParams = {
  AutoPlan:
    | {
        from?: string;
        to?: string;
        interventionIds?: string[];
        rolloutId?: string;
        coverTechnicianId?: string;
      }
    | undefined;
};

export const planningRoutes: Routes<PlanningParams> = {};
