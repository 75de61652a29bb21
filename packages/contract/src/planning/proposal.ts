import { PLANNING_OBSTACLES } from '@roundbook/domain';
import { z } from 'zod';
import { interventionBrief } from '../dispatch/interventions';
import { assignmentWarnings } from '../dispatch/warnings';
import { id, instant, localDate } from '../primitives';

export const planFigures = z.object({
  stops: z.int(),
  rounds: z.int(),
  travelKm: z.number(),
  travelMin: z.int(),
  windowMisses: z.int(),
  /** Stops that finish too late, and work with no technician that falls due within the plan's days. */
  slaMisses: z.int(),
  loadMin: z.int(),
  /** The daily hours of everyone at work. */
  capacityMin: z.int(),
  overloadedRounds: z.int(),
});
export type PlanFigures = z.output<typeof planFigures>;

const slot = z.object({ technicianId: id, technicianName: z.string(), date: localDate, start: instant });
export type PlanSlot = z.output<typeof slot>;

const planMove = interventionBrief.extend({ from: slot.nullable(), to: slot, missesSla: z.boolean() });
export type PlanMove = z.output<typeof planMove>;

const leftOverWork = interventionBrief.extend({
  slaDueAt: instant,
  /** The round that applying the plan takes it off. */
  from: slot.nullable(),
  reason: z.enum(['draft', 'windowClosed', 'noPosition', ...PLANNING_OBSTACLES]),
  /** In the reader's language. */
  explanation: z.string(),
});
export type LeftOverWork = z.output<typeof leftOverWork>;

export const planProposal = z.object({
  before: planFigures,
  after: planFigures,
  /** Work that gets a technician, or another technician, day or time. */
  moves: z.array(planMove),
  leftOver: z.array(leftOverWork),
});
export type PlanProposal = z.output<typeof planProposal>;

const skippedWork = interventionBrief.extend({
  /** `noLongerFits` comes with the warnings that the assignment would now raise. */
  reason: z.enum([
    'changed',
    'roundChanged',
    'begun',
    'cancelled',
    'technicianInactive',
    'dayInPast',
    'noLongerFits',
  ]),
  warnings: assignmentWarnings,
});
export type SkippedWork = z.output<typeof skippedWork>;

export const planOutcome = z.object({
  pencilled: z.int(),
  /** Deployed work that changed technician or day. */
  reassigned: z.int(),
  retimed: z.int(),
  unassigned: z.int(),
  /** False on a server with no Notifier. */
  notified: z.boolean(),
  /** What changed since the proposal, and was left as it is. */
  skipped: z.array(skippedWork),
});
export type PlanOutcome = z.output<typeof planOutcome>;
