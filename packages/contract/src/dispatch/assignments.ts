import { EMPLOYMENTS, LATE_RISKS, LIMITS, OFFICE } from '@roundbook/domain';
import { z } from 'zod';
import { endpoint } from '../endpoint';
import { byId, id, instant, localDate, timeOfDay, version } from '../primitives';
import { intervention } from './interventions';
import { assignmentWarnings, warningOverrides } from './warnings';

export const dispatchTechnician = z.object({
  id,
  displayName: z.string(),
  employment: z.enum(EMPLOYMENTS),
  firm: z.string(),
  active: z.boolean(),
});

const assignmentCandidate = z.object({
  technician: dispatchTechnician,
  /** With `absenceApproved` among them, the work can only be pencilled in. */
  warnings: assignmentWarnings,
  expectedStart: instant,
  lateRisks: z.array(z.enum(LATE_RISKS)),
  /** The day's load with this work in it. */
  loadMin: z.int(),
  capacityMin: z.int(),
  otherStops: z.int(),
  /** Null when it cannot be routed, and for those too far down the list to be worth routing. */
  addedTravelMin: z.int().nullable(),
  addedTravelKm: z.number().nullable(),
});
export type AssignmentCandidate = z.output<typeof assignmentCandidate>;

export const assignmentEndpoints = {
  listCandidates: endpoint({
    method: 'GET',
    path: '/interventions/:id/candidates',
    summary: 'Every active technician, ranked for an intervention on a day',
    roles: OFFICE,
    params: byId,
    query: z.object({ date: localDate.optional() }),
    response: z.object({ date: localDate, intervention, candidates: z.array(assignmentCandidate) }),
    reads: ['interventions', 'users', 'absences'],
  }),
  assignIntervention: endpoint({
    method: 'POST',
    path: '/interventions/:id/assign',
    summary:
      'Assign, pencil in, move or reassign. Warnings that are not overridden give 409 overrideNeeded, with details.warnings',
    roles: OFFICE,
    params: byId,
    body: z.object({
      operationId: id,
      version,
      technicianId: id,
      /** When left out: the day it is on already, or else the first day left in its window. */
      date: localDate.optional(),
      /** Pencilling in only warns. Deployed work stays deployed, whichever is asked for. */
      mode: z.enum(['assign', 'pencil']).default('assign'),
      /** Its place among the round's other stops, from 0. The best place when left out. */
      index: z.int().min(0).max(LIMITS.stopsPerRound).optional(),
      /** Holds it until this time of day, which also gives its place in the round. */
      notBefore: timeOfDay.optional(),
      overrides: warningOverrides,
    }),
    response: z.object({
      operationId: id,
      intervention,
      warnings: assignmentWarnings,
      notified: z.boolean(),
    }),
    replayable: true,
    changes: ['interventions'],
  }),
  unassignIntervention: endpoint({
    method: 'POST',
    path: '/interventions/:id/unassign',
    summary: 'Return an intervention to the unassigned list, ending any visit',
    roles: OFFICE,
    params: byId,
    body: z.object({ version }),
    response: intervention,
    changes: ['interventions'],
  }),
  pinIntervention: endpoint({
    method: 'PUT',
    path: '/interventions/:id/pin',
    summary: 'Keep Auto-plan from moving an intervention, or let it again',
    roles: OFFICE,
    params: byId,
    body: z.object({ pinned: z.boolean() }),
    response: intervention,
    changes: ['interventions'],
  }),
};
