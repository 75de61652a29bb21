import { FAILURE_REASONS, FIELD_STEPS, LIMITS, TECHNICIANS, toInstant, WITHDRAWALS } from '@roundbook/domain';
import { z } from 'zod';
import { endpoint } from '../endpoint';
import { id, instant, position, text } from '../primitives';
import { says } from '../validation';

export const visitOperation = z.object({ operationId: id, visitId: id });

const operationEcho = z.object({ operationId: id });

/** `withdrawn` says that dispatch took the visit away meanwhile. What was sent is kept all the same. */
export const visitReceipt = operationEcho.extend({ withdrawn: z.enum(WITHDRAWALS).nullable() });

// Any year will do: a phone whose clock fell back to 1970 must still deliver its work.
const phoneTime = z.iso.datetime({ offset: true, abort: true }).transform((value) => toInstant(value));

const tap = visitOperation.extend({
  at: phoneTime.describe('The phone’s clock at the tap'),
  clockOffsetMs: z.int().default(0).describe('The server’s clock minus the phone’s, as last measured'),
  sentAt: phoneTime.optional().describe('The phone’s clock now, which shows whether the offset has jumped'),
});

const tapReceipt = visitReceipt.extend({ at: instant });

export const visitFailure = z
  .object({ reason: z.enum(FAILURE_REASONS), note: text().default(''), photoId: id.nullable().default(null) })
  .refine(({ reason, note }) => reason !== 'other' || note !== '', {
    ...says({ en: 'Say what happened', fr: 'Précisez ce qui s’est passé' }),
    path: ['note'],
  });
export type VisitFailure = z.output<typeof visitFailure>;

export const visitEndpoints = {
  postStatusEvent: endpoint({
    method: 'POST',
    path: '/field/status-events',
    summary: 'Move your own visit one step forward',
    roles: TECHNICIANS,
    replayable: true,
    body: tap.extend({ status: z.enum(FIELD_STEPS) }),
    response: tapReceipt,
    changes: ['interventions'],
  }),
  failVisit: endpoint({
    method: 'POST',
    path: '/field/failures',
    summary: 'End your own visit as “Can’t complete”, which returns the intervention to dispatch',
    roles: TECHNICIANS,
    replayable: true,
    body: tap.extend({ failure: visitFailure }),
    response: tapReceipt,
    changes: ['interventions'],
  }),
  attachPosition: endpoint({
    method: 'POST',
    path: '/field/positions',
    summary: 'Add the position to a status event that was saved without waiting for one',
    roles: TECHNICIANS,
    replayable: true,
    body: visitOperation.extend({ status: z.enum([...FIELD_STEPS, 'failed']), position }),
    response: operationEcho,
    changes: ['interventions'],
  }),
  markVisitOpened: endpoint({
    method: 'POST',
    path: '/field/openings',
    summary: 'Record that you have seen a visit as it stood at `briefTag`',
    roles: TECHNICIANS,
    replayable: true,
    body: visitOperation.extend({ briefTag: text(LIMITS.nameLength) }),
    response: operationEcho,
    changes: ['interventions'],
  }),
};
