import { FAILURE_REASONS, INTERVENTION_STATUSES } from '@roundbook/domain';
import { z } from 'zod';
import { id, instant, localDate } from '../primitives';
import { assignmentWarnings } from './warnings';

export const EDITABLE_DETAILS = [
  'contractId',
  'siteId',
  'serviceId',
  'estimatedDurationMin',
  'requiredSkillIds',
  'subcontracted',
  'bookedAhead',
  'reference',
  'instructions',
] as const;

/** `byName` is null for what a recurring plan did. */
const happening = z.object({ at: instant, byName: z.string().nullable() });

export const timelineEntry = z.discriminatedUnion('type', [
  happening.extend({
    type: z.literal('status'),
    status: z.enum(INTERVENTION_STATUSES),
    technicianName: z.string().nullable(),
  }),
  happening.extend({
    type: z.literal('failed'),
    reason: z.enum(FAILURE_REASONS),
    note: z.string(),
    photoIds: z.array(id),
  }),
  happening.extend({ type: z.enum(['pencilled', 'moved']), technicianName: z.string(), date: localDate }),
  happening.extend({ type: z.literal('unassigned'), technicianName: z.string() }),
  happening.extend({ type: z.literal('override'), technicianName: z.string(), warnings: assignmentWarnings }),
  happening.extend({ type: z.literal('rescheduled'), plannedStart: instant, plannedEnd: instant }),
  happening.extend({ type: z.literal('edited'), fields: z.array(z.enum(EDITABLE_DETAILS)) }),
  happening.extend({ type: z.enum(['reportSubmitted', 'reportValidated']), visitId: id }),
]);
export type TimelineEntry = z.output<typeof timelineEntry>;
