import { z } from 'zod';
import { id, money } from '../primitives';

const repricedFigures = z.object({ billable: money, subcontractCost: money, overtimeMin: z.int() });
const beforeAndAfter = z.object({ before: repricedFigures, after: repricedFigures });

/** What a change of rates does to visits that have already ended. */
export const repricing = beforeAndAfter.extend({
  visits: z.int().describe('Visits whose figures change; `before` and `after` are their totals'),
  closedVisits: z.int().describe('Visits that keep their figures because their month is closed'),
  items: z
    .array(beforeAndAfter.extend({ visitId: id, number: z.int(), date: z.iso.date() }))
    .describe('The latest of the changed visits'),
});
export type Repricing = z.output<typeof repricing>;
