import { INTERVENTION_STATUSES, MANAGERS, SERIES_STEPS } from '@roundbook/domain';
import { z } from 'zod';
import { endpoint } from '../endpoint';
import { id, instant, money, pageOf, pageQuery } from '../primitives';
import { periodFilter, reportPeriod } from './period';

const kpiFigures = z.object({
  visits: z.int(),
  done: z.int(),
  slaMet: z.int(),
  slaCompliance: z.number().nullable().describe('A percentage; null when nothing was done'),
  onsiteMin: z.int(),
  averageOnsiteMin: z.int().nullable(),
  overtimeMin: z.int(),
  billable: money,
  subcontractCost: money,
});

const periodKpis = reportPeriod.extend({ ...kpiFigures.shape, open: z.int(), openOverdue: z.int() });
export type PeriodKpis = z.output<typeof periodKpis>;

const kpiReport = z.object({
  hasData: z.boolean(),
  closed: z.boolean().describe('Every month that the period touches is closed'),
  current: periodKpis,
  previous: periodKpis,
  step: z.enum(SERIES_STEPS),
  series: z.array(reportPeriod.extend(kpiFigures.shape)),
  byClient: z.array(kpiFigures.extend({ clientId: id, clientName: z.string() })),
  inReview: z.object({ visits: z.int(), flagged: z.int(), billable: money }),
  lateArrivals: z.int().describe('Visits kept out of these figures because their month was closed'),
});
export type KpiReport = z.output<typeof kpiReport>;

/** Which of a period's interventions to list. */
export const ROW_SELECTIONS = [
  'done',
  'slaMissed',
  'openOverdue',
  'onsite',
  'overtime',
  'billable',
  'subcontractCost',
] as const;
export type RowSelection = (typeof ROW_SELECTIONS)[number];

/** One intervention, with the sums of its visits that ended in the period. */
const periodRow = z.object({
  interventionId: id,
  lastVisitId: id.nullable(),
  number: z.int(),
  reference: z.string(),
  clientName: z.string(),
  billingRef: z.string(),
  contractName: z.string(),
  serviceName: z.string(),
  siteLabel: z.string(),
  siteAddress: z.string(),
  technicianName: z.string().nullable(),
  status: z
    .enum([...INTERVENTION_STATUSES, 'failed', 'reassigned'])
    .describe('Its status while unfinished; otherwise how its last visit in the period ended'),
  plannedStart: instant,
  slaDueAt: instant,
  doneAt: instant.nullable(),
  slaMet: z.boolean().nullable(),
  openOverdue: z.boolean(),
  visits: z.int(),
  travelMin: z.int(),
  workMin: z.int(),
  onsiteMin: z.int().nullable().describe('Of the visit that finished it'),
  overtimeMin: z.int(),
  km: z.number().nullable(),
  labour: money,
  overtimePremium: money,
  travel: money,
  billable: money,
  subcontractCost: money,
  inReview: z.boolean(),
});
export type PeriodRow = z.output<typeof periodRow>;

export const kpiEndpoints = {
  getKpis: endpoint({
    method: 'GET',
    path: '/kpis',
    summary: 'A period’s KPIs against the previous period’s, over time and by client',
    roles: MANAGERS,
    query: periodFilter,
    response: kpiReport,
    reads: ['billing', 'reports', 'interventions'],
  }),
  listPeriodRows: endpoint({
    method: 'GET',
    path: '/kpis/interventions',
    summary: 'The interventions behind a KPI',
    roles: MANAGERS,
    query: periodFilter.safeExtend({ ...pageQuery.shape, select: z.enum(ROW_SELECTIONS).default('done') }),
    response: pageOf(periodRow),
    reads: ['billing', 'reports', 'interventions'],
  }),
};
