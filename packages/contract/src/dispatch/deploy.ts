import { DEPLOY_OBSTACLES, LIMITS, OFFICE } from '@roundbook/domain';
import { z } from 'zod';
import { endpoint } from '../endpoint';
import { id, localDate, version } from '../primitives';
import { INTERVENTION_TOPICS, interventionSummary } from './interventions';

const deployable = interventionSummary.extend({
  /** Why it would fail as things stand. */
  obstacle: z.enum(DEPLOY_OBSTACLES).nullable(),
  missingSkillNames: z.array(z.string()),
  absenceRequested: z.boolean(),
});
export type Deployable = z.output<typeof deployable>;

const deployFailure = interventionSummary.extend({
  /** `changed`: someone edited or cancelled it after the dispatcher saw it. */
  reason: z.enum([...DEPLOY_OBSTACLES, 'changed']),
  missingSkillNames: z.array(z.string()),
});
export type DeployFailure = z.output<typeof deployFailure>;

const deployResult = z.object({
  operationId: id,
  assignedIds: z.array(id),
  /** Deployed before, and left alone. */
  alreadyDeployedIds: z.array(id),
  failed: z.array(deployFailure),
  /** False on a server with no Notifier. */
  notified: z.boolean(),
});
export type DeployResult = z.output<typeof deployResult>;

export const deployEndpoints = {
  listDeployable: endpoint({
    method: 'GET',
    path: '/deployments/candidates',
    summary: 'Planned interventions by day, as many as one deployment takes, each with what would stop it',
    roles: OFFICE,
    query: z.object({
      from: localDate.optional(),
      to: localDate.optional(),
      contractId: id.optional(),
      rolloutId: id.optional(),
    }),
    response: z.object({ items: z.array(deployable), more: z.boolean() }),
    reads: [...INTERVENTION_TOPICS, 'absences'],
  }),
  deployInterventions: endpoint({
    method: 'POST',
    path: '/deployments',
    summary: 'Release planned interventions to their technicians, checking each on its own',
    roles: OFFICE,
    body: z.object({
      operationId: id,
      items: z.array(z.object({ id, version })).min(1).max(LIMITS.batchSize),
    }),
    response: deployResult,
    replayable: true,
    changes: ['interventions'],
  }),
};
