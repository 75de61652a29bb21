import { INTERVENTION_STATUSES } from '@roundbook/domain';
import { z } from 'zod';
import { id, instant } from '../primitives';

/** Unfinished interventions that a technician is assigned or pencilled in for: how many, and the earliest. */
export const heldWork = z.object({
  total: z.int(),
  items: z.array(
    z.object({
      id,
      number: z.int(),
      status: z.enum(INTERVENTION_STATUSES),
      scheduledStart: instant,
      clientName: z.string(),
      siteLabel: z.string(),
      serviceName: z.string(),
    }),
  ),
});
export type HeldWork = z.output<typeof heldWork>;
