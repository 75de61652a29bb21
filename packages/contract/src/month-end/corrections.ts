import { ACCEPTABLE_FLAGS, LIMITS, MANAGERS } from '@roundbook/domain';
import { z } from 'zod';
import { endpoint } from '../endpoint';
import { byId, instant, instantInput, requiredText, text, typedNumber, version } from '../primitives';

const reason = requiredText(LIMITS.noteLength);

// To 100 m, like routed distances, so that the distance shown is the one billed.
const enteredKm = typedNumber(z.number().min(0).max(LIMITS.legKm)).transform(
  (km) => Math.round(km * 10) / 10,
);

/** Whatever is null or left out stays as it is. */
export const visitCorrection = z.object({
  version,
  travellingAt: instantInput.nullish(),
  onsiteAt: instantInput.nullish(),
  workingAt: instantInput.nullish(),
  endedAt: instantInput.nullish(),
  km: enteredKm.nullish(),
  reason,
});
export type VisitCorrection = z.output<typeof visitCorrection>;

const billingDecision = z.object({ version, billed: z.boolean(), reason: text().default('') });
export type BillingDecision = z.output<typeof billingDecision>;

export const flagAcceptance = z.object({
  version,
  flags: z.array(z.enum(ACCEPTABLE_FLAGS)).min(1).max(ACCEPTABLE_FLAGS.length),
  reason,
});
export type FlagAcceptance = z.output<typeof flagAcceptance>;

const correctedValues = z
  .object({
    travellingAt: instant.nullable(),
    onsiteAt: instant.nullable(),
    workingAt: instant.nullable(),
    endedAt: instant.nullable(),
    km: z.number().nullable(),
  })
  .partial();
export type CorrectedValues = z.output<typeof correctedValues>;

export const REVIEW_ACTIONS = [
  'visit.corrected',
  'visit.billed',
  'visit.notBilled',
  'visit.flagsAccepted',
  'report.validated',
  'report.sentBack',
] as const;
export type ReviewAction = (typeof REVIEW_ACTIONS)[number];

/** One line of a visit's audit trail. */
export const reviewDecision = z.object({
  action: z.enum(REVIEW_ACTIONS),
  at: instant,
  byName: z.string(),
  reason: z.string(),
  before: correctedValues,
  after: correctedValues,
});
export type ReviewDecision = z.output<typeof reviewDecision>;

const decision = { roles: MANAGERS, params: byId } as const;

export const correctionEndpoints = {
  correctVisit: endpoint({
    ...decision,
    method: 'POST',
    path: '/visits/:id/corrections',
    summary: 'Correct a visit’s times or distance and recompute its day. An end finishes an open visit',
    body: visitCorrection,
    changes: ['billing', 'interventions'],
  }),
  decideVisitBilling: endpoint({
    ...decision,
    method: 'PUT',
    path: '/visits/:id/billing',
    summary: 'Say whether a failed, cancelled or reassigned visit is billed',
    body: billingDecision,
    changes: ['billing'],
  }),
  acceptVisitFlags: endpoint({
    ...decision,
    method: 'POST',
    path: '/visits/:id/accepted-flags',
    summary: 'Accept doubtful times as they are, or a visit without its report',
    body: flagAcceptance,
    changes: ['billing'],
  }),
};
