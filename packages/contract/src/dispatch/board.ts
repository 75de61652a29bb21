import { EMPLOYMENTS, LATE_RISKS, OFFICE } from '@roundbook/domain';
import { z } from 'zod';
import { endpoint } from '../endpoint';
import { id, instant, localDate, pageOf, pageQuery, timeOfDay } from '../primitives';
import { knownTags } from '../tags';
import { dispatchTechnician } from './assignments';
import { INTERVENTION_TOPICS, interventionBrief, interventionSummary } from './interventions';

/** Whether someone is away, never why. */
export const dayAbsence = z.enum(['approved', 'requested']).nullable();

const boardStop = interventionBrief.extend({
  /** For work that has begun, when it did. */
  scheduledStart: instant,
  scheduledEnd: instant,
  travelMinEst: z.int(),
  pinned: z.boolean(),
  lateRisks: z.array(z.enum(LATE_RISKS)),
});
export type BoardStop = z.output<typeof boardStop>;

const boardDay = z.object({
  date: localDate,
  /** Durations plus travel, of every stop whatever the client filter. */
  loadMin: z.int(),
  absence: dayAbsence,
  stops: z.array(boardStop),
});
export type BoardDay = z.output<typeof boardDay>;

const boardTechnician = dispatchTechnician.extend({
  shiftStart: timeOfDay,
  capacityMin: z.int(),
  workingWeekdays: z.array(z.int()),
  days: z.array(boardDay),
});
export type BoardTechnician = z.output<typeof boardTechnician>;

const boardFilters = z.object({
  skillId: id.optional(),
  clientId: id.optional(),
  employment: z.enum(EMPLOYMENTS).optional(),
});
export type BoardFilters = z.output<typeof boardFilters>;

export const boardEndpoints = {
  getBoard: endpoint({
    method: 'GET',
    path: '/board',
    summary: 'Technicians with their rounds, workload and absences, for up to a week',
    roles: OFFICE,
    query: boardFilters.extend({
      from: localDate,
      known: knownTags,
      days: z.coerce.number<number>().int().min(1).max(7).default(1),
    }),
    response: z.object({
      tags: z.array(z.string()),
      technicians: z.array(boardTechnician.extend({ tag: z.string() })),
    }),
    reads: [...INTERVENTION_TOPICS, 'absences'],
  }),
  listUnassigned: endpoint({
    method: 'GET',
    path: '/board/unassigned',
    summary: 'Planned interventions with no technician, nearest deadline first',
    roles: OFFICE,
    query: pageQuery.extend({
      ...boardFilters.shape,
      /** Leaves out work whose window opens after this day. */
      until: localDate.optional(),
    }),
    response: pageOf(interventionSummary).extend({ total: z.int() }),
    reads: INTERVENTION_TOPICS,
  }),
};
