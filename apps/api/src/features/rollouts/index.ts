import type { rolloutsEndpoints } from '@roundbook/contract';
import type { Area } from '../../platform/http/handlers';
import { importHandlers } from './imports/handlers';
import { recurringPlanHandlers } from './recurring-plans/handlers';
import { recurringVisits } from './recurring-plans/job';
import { rolloutHandlers } from './rollouts/handlers';

export const rolloutsArea: Area<typeof rolloutsEndpoints> = {
  handlers: { ...importHandlers, ...rolloutHandlers, ...recurringPlanHandlers },
  jobs: [recurringVisits],
};
