import { OFFICE } from '@roundbook/domain';
import { parseList, type Routes } from '../route';

export type PlanningParams = {
  AutoPlan:
    | {
        from?: string;
        to?: string;
        interventionIds?: string[];
        rolloutId?: string;
        coverTechnicianId?: string;
        /** A plan that has been started, so that reloading the page follows it. */
        planId?: string;
      }
    | undefined;
};

export const planningRoutes: Routes<PlanningParams> = {
  AutoPlan: {
    path: 'auto-plan',
    roles: OFFICE,
    title: 'planning:title',
    menu: { icon: 'auto-fix-high', hint: 'planning:hint' },
    parse: { interventionIds: parseList },
    load: async () => (await import('@/modes/dispatcher/screens/board')).AutoPlanScreen,
  },
};
