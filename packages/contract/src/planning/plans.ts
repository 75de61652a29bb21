import { daysBetween, LIMITS, OFFICE } from '@roundbook/domain';
import { z } from 'zod';
import { boardEndpoints } from '../dispatch/board';
import { endpoint } from '../endpoint';
import { byId, id, idList, instant, localDate } from '../primitives';
import { says } from '../validation';
import { planOutcome, planProposal } from './proposal';

const planSettings = z.object({
  from: localDate,
  to: localDate,
  /** Plans only this rollout's work. */
  rolloutId: id.optional(),
  /** Spreads this person's work over the others, and plans nothing else. */
  coverTechnicianId: id.optional(),
  moveDeployed: z.boolean().default(false),
  movePinned: z.boolean().default(false),
  /** The longest that the search may take. By the plan's size when left out. */
  seconds: z.number().min(0.1).max(LIMITS.planSeconds).optional(),
});

export const planRequest = planSettings
  .extend({
    /** Plans only these. */
    interventionIds: idList(LIMITS.planJobs).min(1).optional(),
  })
  .refine(({ from, to }) => to >= from, {
    ...says({ en: 'Must not be before the first day', fr: 'Ne peut pas précéder le premier jour' }),
    path: ['to'],
  })
  .refine(({ from, to }) => daysBetween(from, to) < LIMITS.planDays, {
    ...says(
      { en: 'A plan covers at most {{days}} days', fr: 'Un plan couvre au plus {{days}} jours' },
      { days: LIMITS.planDays },
    ),
    path: ['to'],
  })
  .refine(
    ({ interventionIds, rolloutId, coverTechnicianId }) =>
      [interventionIds, rolloutId, coverTechnicianId].filter(Boolean).length <= 1,
    {
      ...says({
        en: 'Give only one of a selection, a rollout and a technician to cover',
        fr: 'Indiquez soit une sélection, soit une campagne, soit un technicien à remplacer',
      }),
      path: ['interventionIds'],
    },
  );
export type PlanRequest = z.output<typeof planRequest>;

const planRun = z.object({
  id,
  /** `measuring` the roads, then `searching`. It is `stopped` only if there was no plan yet to keep. */
  status: z.enum(['measuring', 'searching', 'ready', 'applied', 'stopped', 'failed']),
  /** Of the current stage, from 0 to 1. */
  progress: z.number(),
  stopRequested: z.boolean(),
  createdAt: instant,
  request: planSettings,
  proposal: planProposal.nullable(),
  outcome: planOutcome.nullable(),
});
export type PlanRun = z.output<typeof planRun>;

export const planEndpoints = {
  startPlan: endpoint({
    method: 'POST',
    path: '/plans',
    summary:
      'Start working out a plan for some days, a selection or an absence. Nothing changes until it is applied',
    roles: OFFICE,
    body: planRequest,
    response: planRun,
  }),
  getPlan: endpoint({
    method: 'GET',
    path: '/plans/:id',
    summary: 'A plan’s progress, then its proposal',
    roles: OFFICE,
    params: byId,
    response: planRun,
    reads: ['plans'],
  }),
  getPlanBoard: endpoint({
    method: 'GET',
    path: '/plans/:id/board',
    summary: 'The board as a proposal would leave it',
    roles: OFFICE,
    params: byId,
    query: boardEndpoints.getBoard.query.pick({ from: true, days: true }),
    response: z.object({
      technicians: z.array(boardEndpoints.getBoard.response.shape.technicians.element.omit({ tag: true })),
    }),
  }),
  stopPlan: endpoint({
    method: 'POST',
    path: '/plans/:id/stop',
    summary: 'End the search early, with the best plan so far',
    roles: OFFICE,
    params: byId,
    response: planRun,
    changes: ['plans'],
  }),
  applyPlan: endpoint({
    method: 'POST',
    path: '/plans/:id/apply',
    summary: 'Apply a proposal, leaving whatever changed since. Sending it again gives the first reply',
    roles: OFFICE,
    params: byId,
    response: planOutcome,
    changes: ['plans', 'interventions'],
  }),
};
