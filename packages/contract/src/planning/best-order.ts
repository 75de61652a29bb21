import { OFFICE } from '@roundbook/domain';
import { z } from 'zod';
import { roundEndpoints } from '../dispatch/rounds';
import { endpoint } from '../endpoint';
import { id } from '../primitives';
import { planFigures } from './proposal';

const suggestedOrder = z.object({
  seenOrder: z.array(id),
  order: z.array(id),
  /** Whether every order was weighed. Long rounds are searched instead. */
  exact: z.boolean(),
  before: planFigures,
  after: planFigures,
});
export type SuggestedOrder = z.output<typeof suggestedOrder>;

export const bestOrderEndpoints = {
  getBestOrder: endpoint({
    method: 'GET',
    path: '/rounds/:technicianId/:date/best-order',
    summary:
      'The order of a round that misses the fewest windows, then deadlines, then travels least. Reorder the round to take it',
    roles: OFFICE,
    params: roundEndpoints.getRound.params,
    response: suggestedOrder,
  }),
};
