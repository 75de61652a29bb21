import { ASSIGNMENT_WARNING_KINDS, EMPLOYMENTS, type AssignmentWarning } from '@roundbook/domain';
import { z } from 'zod';

export const assignmentWarnings = z.array(
  z.discriminatedUnion('kind', [
    z.object({ kind: z.literal('missingSkills'), skillNames: z.array(z.string()) }),
    z.object({ kind: z.literal('clash'), numbers: z.array(z.int()) }),
    z.object({ kind: z.literal('overload'), loadMin: z.int(), capacityMin: z.int() }),
    z.object({ kind: z.literal('employmentMismatch'), employment: z.enum(EMPLOYMENTS) }),
    z.object({
      kind: z.enum(['absenceApproved', 'absenceRequested', 'dayOff', 'outsideWindow', 'interruptsVisit']),
    }),
  ]),
) satisfies z.ZodType<AssignmentWarning[]>;

/** The warnings that the dispatcher has read and accepts. */
export const warningOverrides = z
  .array(z.enum(ASSIGNMENT_WARNING_KINDS))
  .max(ASSIGNMENT_WARNING_KINDS.length)
  .default([]);
