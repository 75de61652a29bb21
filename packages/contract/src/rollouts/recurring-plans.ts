import {
  LIMITS,
  OFFICE,
  RHYTHM_FREQUENCIES,
  unique,
  USUAL_LEAD_DAYS,
  WEEKS_OF_MONTH,
} from '@roundbook/domain';
import { z } from 'zod';
import { endpoint } from '../endpoint';
import { byId, id, localDate, pageOf, searchQuery, timeOfDay, typedNumber, version } from '../primitives';
import { ENDS_BEFORE_START } from '../setup/date-order';
import { siteWork } from './site-work';

const weekday = z.int().min(1).max(7);
const frequency = z.enum(RHYTHM_FREQUENCIES);

const rhythm = z.discriminatedUnion('frequency', [
  z.object({
    frequency: frequency.extract(['weekly', 'fortnightly']),
    weekdays: z
      .array(weekday)
      .min(1)
      .max(7)
      .overwrite((days) => unique(days).sort()),
  }),
  z.object({
    frequency: frequency.exclude(['weekly', 'fortnightly']),
    month: z.int().min(1).max(12).describe('One of the months in which it falls'),
    on: z.union([
      z.object({ day: z.int().min(1).max(31) }),
      z.object({ week: z.enum(WEEKS_OF_MONTH), weekday }),
    ]),
  }),
]);

export const recurringPlanInput = siteWork
  .safeExtend({
    rhythm,
    startDate: localDate,
    endDate: localDate.nullable().default(null),
    /** Over how many days each visit may start. */
    windowDays: typedNumber(z.number().int().min(1).max(LIMITS.windowDays)).default(1),
    /** How many days ahead its interventions are created. */
    leadDays: typedNumber(z.number().int().min(1).max(LIMITS.recurringLeadDays)).default(USUAL_LEAD_DAYS),
    active: z.boolean().default(true),
  })
  .refine(({ startDate, endDate }) => endDate === null || endDate >= startDate, {
    ...ENDS_BEFORE_START,
    path: ['endDate'],
  })
  .refine(({ windowDays, startTime, endTime }) => windowDays > 1 || endTime >= startTime, {
    ...ENDS_BEFORE_START,
    path: ['endTime'],
  });
export type RecurringPlanInput = z.output<typeof recurringPlanInput>;

const recurringPlanSummary = z.object({
  id,
  version,
  name: z.string(),
  clientId: id,
  clientName: z.string(),
  contractId: id,
  contractName: z.string(),
  serviceId: id,
  serviceName: z.string(),
  allSites: z.boolean(),
  siteCount: z.int(),
  rhythm,
  startDate: localDate,
  endDate: localDate.nullable(),
  startTime: timeOfDay,
  endTime: timeOfDay,
  windowDays: z.int(),
  leadDays: z.int(),
  instructions: z.string(),
  bookedAhead: z.boolean(),
  active: z.boolean(),
  /** None once the plan or its contract has ended, or its contract or service is archived. */
  nextDates: z.array(z.iso.date()),
});
export type RecurringPlanSummary = z.output<typeof recurringPlanSummary>;

const recurringPlan = recurringPlanSummary.extend({ siteIds: z.array(id) });
export type RecurringPlan = z.output<typeof recurringPlan>;

const planVisitChanges = z.object({ created: z.int(), amended: z.int(), withdrawn: z.int() });
export type PlanVisitChanges = z.output<typeof planVisitChanges>;

const reading = {
  method: 'GET',
  roles: OFFICE,
  reads: ['rollouts', 'clients', 'contracts', 'services', 'sites'],
} as const;

const saving = {
  roles: OFFICE,
  response: recurringPlan.extend({ visits: planVisitChanges }),
  changes: ['rollouts', 'interventions'],
} as const;

export const recurringPlanEndpoints = {
  listRecurringPlans: endpoint({
    ...reading,
    path: '/recurring-plans',
    summary: 'Recurring plans with their next dates, running ones first',
    query: searchQuery.extend({ contractId: id.optional() }),
    response: pageOf(recurringPlanSummary),
  }),
  getRecurringPlan: endpoint({
    ...reading,
    path: '/recurring-plans/:id',
    summary: 'One recurring plan',
    params: byId,
    response: recurringPlan,
  }),
  createRecurringPlan: endpoint({
    ...saving,
    method: 'POST',
    path: '/recurring-plans',
    summary: 'Start a recurring plan, and create its first interventions',
    body: recurringPlanInput,
  }),
  updateRecurringPlan: endpoint({
    ...saving,
    method: 'PUT',
    path: '/recurring-plans/:id',
    summary: 'Change or pause a recurring plan. Only future visits that are not yet deployed follow',
    params: byId,
    body: recurringPlanInput.safeExtend({ version }),
  }),
  removeRecurringPlan: endpoint({
    ...saving,
    method: 'DELETE',
    path: '/recurring-plans/:id',
    summary: 'End a recurring plan for good. Its past and deployed visits stay',
    params: byId,
    response: planVisitChanges.pick({ withdrawn: true }),
  }),
};
