import {
  FAILURE_REASONS,
  INTERVENTION_STATUSES,
  LATE_RISKS,
  OFFICE,
  REPORT_STATUSES,
  VISIT_OUTCOMES,
} from '@roundbook/domain';
import { z } from 'zod';
import { endpoint } from '../endpoint';
import { byId, id, instant, localDate, pageOf, position, searchQuery, version } from '../primitives';
import {
  interventionCancellation,
  interventionEdit,
  interventionInput,
  interventionReschedule,
} from './intervention-input';
import { timelineEntry } from './timeline';

/** What every list, block and pin shows of an intervention. */
export const interventionBrief = z.object({
  id,
  number: z.int(),
  version,
  status: z.enum(INTERVENTION_STATUSES),
  clientName: z.string(),
  siteLabel: z.string(),
  serviceName: z.string(),
  estimatedDurationMin: z.int(),
});
export type InterventionBrief = z.output<typeof interventionBrief>;

export const interventionSummary = interventionBrief.extend({
  reference: z.string(),
  address: z.string(),
  plannedStart: instant,
  plannedEnd: instant,
  slaDueAt: instant,
  subcontracted: z.boolean(),
  technicianId: id.nullable(),
  technicianName: z.string().nullable(),
  scheduledDate: localDate.nullable(),
  scheduledStart: instant.nullable(),
  /** Why its last visit could not complete it. */
  returnReason: z.enum(FAILURE_REASONS).nullable(),
  returnNote: z.string(),
  doneAt: instant.nullable(),
});
export type InterventionSummary = z.output<typeof interventionSummary>;

export const intervention = interventionSummary.extend({
  clientId: id,
  contractId: id,
  contractName: z.string(),
  serviceId: id,
  siteId: id,
  position: position.nullable(),
  contactName: z.string(),
  contactPhone: z.string(),
  accessNotes: z.string(),
  instructions: z.string(),
  requiredSkillIds: z.array(id),
  /** Required skills that a dispatcher accepted the technician's lack of. */
  overriddenSkillIds: z.array(id),
  bookedAhead: z.boolean(),
  createdAt: instant,
  /** The window before any rescheduling, from which work booked ahead takes its deadline. */
  firstWindow: z.object({ plannedStart: instant, plannedEnd: instant }),
  /** From 1. */
  roundOrder: z.int().nullable(),
  pinned: z.boolean(),
  travelMinEst: z.int(),
  travelKmEst: z.number(),
  cancelReason: z.string(),
});
export type Intervention = z.output<typeof intervention>;

const interventionDetail = intervention.extend({
  /** As its round stands now. Null when it is on no round, or is over. */
  expectedStart: instant.nullable(),
  lateRisks: z.array(z.enum(LATE_RISKS)),
  requiredSkills: z.array(z.object({ id, name: z.string() })),
  /** Oldest first, like the timeline. */
  visits: z.array(
    z.object({
      id,
      technicianName: z.string(),
      outcome: z.enum(VISIT_OUTCOMES).nullable(),
      openedAt: instant.nullable(),
      started: z.boolean(),
      reportStatus: z.enum(REPORT_STATUSES).nullable(),
    }),
  ),
  timeline: z.array(timelineEntry),
});
export type InterventionDetail = z.output<typeof interventionDetail>;

/** `open` is anything neither draft, done nor cancelled. */
export const INTERVENTION_STAGES = ['open', 'draft', 'done', 'cancelled'] as const;
export type InterventionStage = (typeof INTERVENTION_STAGES)[number];

export const INTERVENTION_TOPICS = ['interventions', 'clients', 'sites', 'services', 'users'] as const;

export const interventionEndpoints = {
  createIntervention: endpoint({
    method: 'POST',
    path: '/interventions',
    summary: 'Create an intervention, as a draft or planned',
    roles: OFFICE,
    body: interventionInput,
    response: intervention,
    changes: ['interventions'],
  }),
  searchInterventions: endpoint({
    method: 'GET',
    path: '/interventions',
    summary: 'Find interventions by number, reference, client or address, newest first',
    roles: OFFICE,
    query: searchQuery.extend({
      stage: z.enum(INTERVENTION_STAGES).optional(),
      siteId: id.optional(),
      rolloutId: id.optional(),
    }),
    response: pageOf(interventionSummary),
    reads: INTERVENTION_TOPICS,
  }),
  getIntervention: endpoint({
    method: 'GET',
    path: '/interventions/:id',
    summary: 'An intervention with its visits and its timeline',
    roles: OFFICE,
    params: byId,
    response: interventionDetail,
    reads: [...INTERVENTION_TOPICS, 'contracts', 'skills', 'reports'],
  }),
  updateIntervention: endpoint({
    method: 'PUT',
    path: '/interventions/:id',
    summary: 'Edit an intervention that is not over',
    roles: OFFICE,
    params: byId,
    body: interventionEdit,
    response: intervention,
    changes: ['interventions'],
  }),
  rescheduleIntervention: endpoint({
    method: 'POST',
    path: '/interventions/:id/reschedule',
    summary: 'Give an intervention another window. Its deadline stays',
    roles: OFFICE,
    params: byId,
    body: interventionReschedule,
    response: intervention,
    changes: ['interventions'],
  }),
  cancelIntervention: endpoint({
    method: 'POST',
    path: '/interventions/:id/cancel',
    summary: 'Cancel an intervention, ending any visit under way',
    roles: OFFICE,
    params: byId,
    body: interventionCancellation,
    response: intervention,
    changes: ['interventions'],
  }),
};
