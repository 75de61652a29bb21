import { LATE_RISKS, LIMITS, OFFICE } from '@roundbook/domain';
import { z } from 'zod';
import { endpoint } from '../endpoint';
import { id, idList, instant, localDate, position } from '../primitives';
import { dispatchTechnician } from './assignments';
import { dayAbsence } from './board';
import { INTERVENTION_TOPICS, interventionSummary } from './interventions';

/** `noStart`: neither a base nor a depot. `previousStop`: the place that the leg starts from is at fault. */
const TRAVEL_PROBLEMS = [
  'noStart',
  'noPosition',
  'offRoad',
  'previousStop',
  'noRoute',
  'noRoadData',
  'routingFailed',
] as const;
export type TravelProblem = (typeof TRAVEL_PROBLEMS)[number];

const roundStop = interventionSummary.extend({
  siteId: id,
  position: position.nullable(),
  pinned: z.boolean(),
  expectedArrival: instant,
  expectedStart: instant,
  expectedEnd: instant,
  lateRisks: z.array(z.enum(LATE_RISKS)),
  /** The leg that leads here. While it has a problem, these are the previous estimates, or 0. */
  travelMinEst: z.int(),
  travelKmEst: z.number(),
  travelProblem: z.enum(TRAVEL_PROBLEMS).nullable(),
});
export type RoundStop = z.output<typeof roundStop>;

const round = z.object({
  technician: dispatchTechnician,
  date: localDate,
  absence: dayAbsence,
  start: z.object({ kind: z.enum(['base', 'depot']), position }).nullable(),
  stops: z.array(roundStop),
  totals: z.object({
    travelMin: z.int(),
    travelKm: z.number(),
    workMin: z.int(),
    loadMin: z.int(),
    capacityMin: z.int(),
  }),
});
export type Round = z.output<typeof round>;

const byRound = z.object({ technicianId: id, date: localDate });

export const roundEndpoints = {
  getRound: endpoint({
    method: 'GET',
    path: '/rounds/:technicianId/:date',
    summary: 'One technician’s stops on a day, with legs, expected times and totals',
    roles: OFFICE,
    params: byRound,
    response: round,
    reads: [...INTERVENTION_TOPICS, 'absences', 'company'],
  }),
  reorderRound: endpoint({
    method: 'PUT',
    path: '/rounds/:technicianId/:date/order',
    summary: 'Put a round’s stops in another order. Those already begun stay first',
    roles: OFFICE,
    params: byRound,
    body: z.object({
      /** Every stop, in the order that the dispatcher saw. Any other order by now gives 409. */
      seenOrder: idList(LIMITS.stopsPerRound),
      order: idList(LIMITS.stopsPerRound),
    }),
    response: round,
    changes: ['interventions'],
  }),
  recalculateRound: endpoint({
    method: 'POST',
    path: '/rounds/:technicianId/:date/recalculate',
    summary: 'Route every leg again. One that fails keeps its previous estimates and says why',
    roles: OFFICE,
    params: byRound,
    response: round,
    changes: ['interventions'],
  }),
};
