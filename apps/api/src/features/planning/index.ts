import type { planningEndpoints } from '@roundbook/contract';
import type { Area } from '../../platform/http/handlers';
import { bestOrderHandlers } from './best-order/handlers';
import { planHandlers } from './runs/handlers';
import { deleteOldRuns } from './runs/queries';

export const planningArea: Area<typeof planningEndpoints> = {
  handlers: { ...planHandlers, ...bestOrderHandlers },
  jobs: [{ name: 'forget old plans', cron: '40 3 * * *', run: deleteOldRuns }],
};
