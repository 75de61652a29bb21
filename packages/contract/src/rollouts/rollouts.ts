import { closesBeforeOpening, daysBetween, LIMITS, OFFICE } from '@roundbook/domain';
import { z } from 'zod';
import { INTERVENTION_TOPICS, interventionCancellation, interventionSummary } from '../dispatch';
import { endpoint } from '../endpoint';
import {
  byId,
  id,
  idList,
  localDate,
  pageOf,
  requiredText,
  searchQuery,
  text,
  typedNumber,
} from '../primitives';
import { ENDS_BEFORE_START } from '../setup/date-order';
import { says } from '../validation';
import { siteWork } from './site-work';
import { unmovedWork } from './unmoved-work';

function checkDateRange({ from, to }: { from: string; to: string }, context: z.RefinementCtx): void {
  const tooLong = says(
    { en: 'Choose at most {{days}} days', fr: 'Choisissez au plus {{days}} jours' },
    { days: LIMITS.windowDays },
  );
  if (to < from) context.addIssue({ code: 'custom', path: ['to'], ...ENDS_BEFORE_START });
  if (daysBetween(from, to) >= LIMITS.windowDays)
    context.addIssue({ code: 'custom', path: ['to'], ...tooLong });
}

export const rolloutInput = siteWork
  .safeExtend({ from: localDate, to: localDate })
  .superRefine(checkDateRange)
  .refine((window) => window.from !== window.to || !closesBeforeOpening(window), {
    ...ENDS_BEFORE_START,
    path: ['endTime'],
  });

export const rolloutRename = z.object({ name: requiredText() });

/** Each intervention is in one of the first four. Late ones are also planned or deployed. */
export const ROLLOUT_STAGES = ['planned', 'deployed', 'done', 'cancelled', 'late'] as const;
export type RolloutStage = (typeof ROLLOUT_STAGES)[number];

const rollout = z.object({
  id,
  name: z.string(),
  clientId: id,
  clientName: z.string(),
  contractId: id,
  contractName: z.string(),
  /** The days over which its windows spread. */
  from: z.iso.date(),
  to: z.iso.date(),
  progress: z.record(z.enum(ROLLOUT_STAGES), z.int()),
  /** Planned, and waiting for a technician. */
  unassigned: z.int(),
  /** Unfinished, at a site with no position. */
  withoutPosition: z.int(),
});
export type Rollout = z.output<typeof rollout>;

const rolloutIntervention = interventionSummary.extend({ late: z.boolean() });
export type RolloutIntervention = z.output<typeof rolloutIntervention>;

const rolloutFilter = z.object({
  stage: z.enum(ROLLOUT_STAGES).optional(),
  search: text(LIMITS.searchLength).default(''),
});

/** With neither ids nor a filter, the whole rollout. */
const rolloutSelection = rolloutFilter.extend({
  interventionIds: idList(LIMITS.importRows).min(1).optional(),
  exceptIds: idList(LIMITS.importRows).optional(),
});
export type RolloutSelection = z.output<typeof rolloutSelection>;

export const rolloutMove = z.discriminatedUnion('by', [
  z.object({
    by: z.enum(['later', 'earlier']),
    days: typedNumber(z.number().int().min(1).max(LIMITS.windowDays)),
  }),
  z.object({ by: z.literal('dates'), from: localDate, to: localDate }).superRefine(checkDateRange),
]);
export type RolloutMove = z.output<typeof rolloutMove>;

export const rolloutCancellation = interventionCancellation.pick({ reason: true });

/** Work that has started or is over is left alone. */
const bulkResult = z.object({ changed: z.int(), leftAlone: z.int(), unmoved: z.array(unmovedWork) });
export type RolloutBulkResult = z.output<typeof bulkResult>;

const bulkChange = {
  method: 'POST',
  roles: OFFICE,
  params: byId,
  response: bulkResult,
  changes: ['interventions'],
} as const;

const reading = {
  method: 'GET',
  roles: OFFICE,
  reads: ['rollouts', 'contracts', ...INTERVENTION_TOPICS],
} as const;

export const rolloutEndpoints = {
  listRollouts: endpoint({
    ...reading,
    path: '/rollouts',
    summary: 'Rollouts with their progress, newest first',
    query: searchQuery.extend({ state: z.enum(['running', 'finished']).optional() }),
    response: pageOf(rollout),
  }),
  getRollout: endpoint({
    ...reading,
    path: '/rollouts/:id',
    summary: 'One rollout with its progress',
    params: byId,
    response: rollout,
  }),
  listRolloutInterventions: endpoint({
    ...reading,
    path: '/rollouts/:id/interventions',
    summary: 'The interventions of a rollout, by number',
    params: byId,
    query: searchQuery.extend(rolloutFilter.shape),
    response: pageOf(rolloutIntervention).extend({ total: z.int() }),
  }),
  listContractSiteIds: endpoint({
    method: 'GET',
    path: '/contracts/:id/site-ids',
    summary: 'Every current site of a contract’s client that matches a search, to choose them all at once',
    roles: OFFICE,
    params: byId,
    query: searchQuery.pick({ search: true }),
    response: z.object({ siteIds: z.array(id) }),
    reads: ['sites'],
  }),
  createRollout: endpoint({
    method: 'POST',
    path: '/rollouts',
    summary: 'Plan one intervention at each of many sites',
    roles: OFFICE,
    body: rolloutInput,
    response: rollout,
    changes: ['rollouts', 'interventions'],
  }),
  renameRollout: endpoint({
    method: 'PATCH',
    path: '/rollouts/:id',
    summary: 'Rename a rollout',
    roles: OFFICE,
    params: byId,
    body: rolloutRename,
    response: rollout,
    changes: ['rollouts'],
  }),
  rescheduleRollout: endpoint({
    ...bulkChange,
    path: '/rollouts/:id/reschedule',
    summary: 'Move a rollout’s unstarted interventions by some days, or to new dates. Deadlines stay',
    body: rolloutSelection.extend({ move: rolloutMove }),
  }),
  cancelRollout: endpoint({
    ...bulkChange,
    path: '/rollouts/:id/cancel',
    summary: 'Cancel a rollout’s unstarted interventions',
    body: rolloutSelection.extend(rolloutCancellation.shape),
  }),
};
