import {
  ABSENCE_STATUSES,
  ABSENCE_TYPES,
  daysBetween,
  LIMITS,
  MANAGERS,
  OFFICE,
  ROLES,
  TECHNICIANS,
} from '@roundbook/domain';
import { z } from 'zod';
import { endpoint } from '../endpoint';
import { byId, id, instant, localDate, pageOf, pageQuery } from '../primitives';
import { says } from '../validation';
import { ENDS_BEFORE_START } from './date-order';
import { heldWork } from './held-work';

/** Both dates are days of absence. */
export const absenceInput = z
  .object({ type: z.enum(ABSENCE_TYPES), start: localDate, end: localDate })
  .refine(({ start, end }) => end >= start, { ...ENDS_BEFORE_START, path: ['end'] })
  .refine(({ start, end }) => daysBetween(start, end) < LIMITS.absenceDays, {
    ...says(
      { en: 'An absence lasts {{limit}} days at most', fr: 'Une absence dure {{limit}} jours au maximum' },
      { limit: LIMITS.absenceDays },
    ),
    path: ['end'],
  });

export const recordedAbsenceInput = absenceInput.safeExtend({ userId: id });

export const absence = z.object({
  id,
  userId: id,
  userName: z.string(),
  /** Null for a dispatcher, who learns only that the person is absent. */
  type: z.enum(ABSENCE_TYPES).nullable(),
  start: localDate,
  end: localDate,
  status: z.enum(ABSENCE_STATUSES),
  createdAt: instant,
});
export type Absence = z.output<typeof absence>;

const absenceImpact = absence.extend({
  /** Other people's requested and approved absences on any of the same days. */
  othersAway: z.array(absence.pick({ id: true, userName: true, start: true, end: true, status: true })),
  /** The person's work that overlaps the absence. */
  assignments: heldWork,
  canWithdraw: z.boolean(),
});
export type AbsenceImpact = z.output<typeof absenceImpact>;

const decision = {
  method: 'POST',
  roles: MANAGERS,
  params: byId,
  response: absenceImpact,
  changes: ['absences'],
} as const;

export const absenceEndpoints = {
  listMyAbsences: endpoint({
    method: 'GET',
    path: '/me/absences',
    summary: 'Your own absences, latest first',
    roles: TECHNICIANS,
    query: pageQuery,
    response: pageOf(absence),
    reads: ['absences'],
  }),
  requestAbsence: endpoint({
    method: 'POST',
    path: '/me/absences',
    summary: 'Request an absence, which takes the operation’s id as its own',
    roles: TECHNICIANS,
    replayable: true,
    body: absenceInput.safeExtend({ operationId: id }),
    response: z.object({ operationId: id, absence }),
    changes: ['absences'],
  }),
  listAbsences: endpoint({
    method: 'GET',
    path: '/absences',
    summary: 'Absences, earliest first, with who else is away and the work that they overlap',
    roles: OFFICE,
    query: pageQuery.extend({
      status: z.enum(ABSENCE_STATUSES).optional(),
      userId: id.optional(),
      from: localDate.optional(),
      to: localDate.optional(),
    }),
    response: pageOf(absenceImpact),
    reads: ['absences', 'interventions', 'users'],
  }),
  getAbsence: endpoint({
    method: 'GET',
    path: '/absences/:id',
    summary: 'One absence, with who else is away and the work that it overlaps',
    roles: OFFICE,
    params: byId,
    response: absenceImpact,
    reads: ['absences', 'interventions', 'users'],
  }),
  recordAbsence: endpoint({
    method: 'POST',
    path: '/absences',
    summary: 'Record a technician’s absence: approved when a manager does it, otherwise requested',
    roles: OFFICE,
    body: recordedAbsenceInput,
    response: absenceImpact,
    changes: ['absences'],
  }),
  approveAbsence: endpoint({
    ...decision,
    path: '/absences/:id/approve',
    summary: 'Approve a requested absence, and list the work to reassign',
  }),
  rejectAbsence: endpoint({
    ...decision,
    path: '/absences/:id/reject',
    summary: 'Reject a requested absence',
  }),
  withdrawAbsence: endpoint({
    method: 'DELETE',
    path: '/absences/:id',
    summary: 'Withdraw a request that is yours or that you recorded. Managers can withdraw any absence',
    roles: ROLES,
    params: byId,
    changes: ['absences'],
  }),
};
