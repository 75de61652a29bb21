import { LATE_RISKS, OFFICE } from '@roundbook/domain';
import { z } from 'zod';
import { endpoint } from '../endpoint';
import { instant, localDate, position } from '../primitives';
import { knownTags } from '../tags';
import { dispatchTechnician } from './assignments';
import { dayAbsence } from './board';
import { INTERVENTION_TOPICS, interventionBrief } from './interventions';

const liveJob = interventionBrief.extend({
  address: z.string(),
  position: position.nullable(),
  slaDueAt: instant,
  lateRisks: z.array(z.enum(LATE_RISKS)),
});
export type LiveJob = z.output<typeof liveJob>;

const liveStop = liveJob.extend({
  expectedStart: instant,
  expectedEnd: instant,
  /** Assigned, and the technician has yet to open it. */
  unopened: z.boolean(),
});
export type LiveStop = z.output<typeof liveStop>;

const liveTechnician = dispatchTechnician.extend({
  absence: dayAbsence,
  /** Their latest tap, today or on work still under way. */
  lastEvent: z
    .object({
      status: z.enum(['travelling', 'onsite', 'working', 'done', 'failed']),
      at: instant,
      position: position.nullable(),
    })
    .nullable(),
  stops: z.array(liveStop),
});
export type LiveTechnician = z.output<typeof liveTechnician>;

export const liveOperationsEndpoints = {
  getLiveOperations: endpoint({
    method: 'GET',
    path: '/operations',
    summary: 'Today’s rounds and unfinished work from earlier days, with late risks and last events',
    roles: OFFICE,
    query: z.object({ known: knownTags }),
    response: z.object({
      date: localDate,
      tags: z.array(z.string()),
      technicians: z.array(liveTechnician.extend({ tag: z.string() })),
      /** The most urgent work that could start today and has no technician. */
      unassigned: z.array(liveJob),
    }),
    reads: [...INTERVENTION_TOPICS, 'absences'],
  }),
};
