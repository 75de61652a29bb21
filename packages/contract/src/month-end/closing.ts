import { MANAGERS } from '@roundbook/domain';
import { z } from 'zod';
import { endpoint } from '../endpoint';
import { id, instant, localDate, money, pageOf, pageQuery } from '../primitives';
import { says } from '../validation';

const byMonth = z.object({
  month: localDate.refine(
    (date) => date.endsWith('-01'),
    says({ en: 'Must be the first day of a month', fr: 'Doit être le premier jour d’un mois' }),
  ),
});

const accountingMonth = z.object({
  month: z.iso.date(),
  closedAt: instant.nullable(),
  closedByName: z.string().nullable(),
  inReview: z.int(),
  lateArrivals: z.int(),
});
export type AccountingMonth = z.output<typeof accountingMonth>;

const lateFigures = z.object({ billable: money, overtimeMin: z.int() });

const lateArrival = z.object({
  kind: z.enum(['visit', 'change', 'report']),
  visitId: id,
  number: z.int(),
  clientName: z.string(),
  technicianName: z.string(),
  endedAt: instant,
  receivedAt: instant,
  frozen: lateFigures.nullable().describe('What the closed month holds for this visit'),
  reopened: lateFigures.nullable().describe('What the visit comes to once the month is reopened'),
});
export type LateArrival = z.output<typeof lateArrival>;

export const closingEndpoints = {
  listMonths: endpoint({
    method: 'GET',
    path: '/months',
    summary: 'Each month since the first visit, newest first, and whether it is closed',
    roles: MANAGERS,
    response: z.object({ months: z.array(accountingMonth) }),
    reads: ['billing', 'reports'],
  }),
  closeMonth: endpoint({
    method: 'PUT',
    path: '/months/:month/closing',
    summary: 'Close a month, which freezes its figures',
    roles: MANAGERS,
    params: byMonth,
    changes: ['billing'],
  }),
  reopenMonth: endpoint({
    method: 'DELETE',
    path: '/months/:month/closing',
    summary: 'Reopen a month and count what arrived for it meanwhile',
    roles: MANAGERS,
    params: byMonth,
    changes: ['billing'],
  }),
  listLateArrivals: endpoint({
    method: 'GET',
    path: '/months/:month/late-arrivals',
    summary: 'What has arrived for a month since it was closed',
    roles: MANAGERS,
    params: byMonth,
    query: pageQuery,
    response: pageOf(lateArrival),
    reads: ['billing', 'reports'],
  }),
};
