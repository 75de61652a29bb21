import { EMPLOYMENTS, LIMITS, MANAGERS, OFFICE, unique } from '@roundbook/domain';
import { z } from 'zod';
import { endpoint } from '../endpoint';
import { repricing } from '../month-end/repricing';
import {
  byId,
  id,
  idList,
  instant,
  money,
  moneyInput,
  pageOf,
  position,
  requiredText,
  text,
  timeOfDay,
  typedNumber,
  version,
} from '../primitives';
import { says } from '../validation';
import { effectiveFrom } from './effective-from';
import { queryIds, recordQuery } from './record-endpoints';
import { typedPosition } from './typed-position';

const optionalRate = text()
  .nullable()
  .transform((typed) => typed || null)
  .pipe(moneyInput.nullable());

export const TECHNICIAN_DEFAULTS = {
  skillIds: [],
  employment: 'employee' as const,
  firm: '',
  subcontractRate: null,
  dailyHours: 8,
  shiftStart: '08:00',
  workingWeekdays: [1, 2, 3, 4, 5],
  base: null,
};

export const technicianInput = z
  .object({
    displayName: requiredText(),
    skillIds: idList(LIMITS.skillsPerRecord).default([]),
    employment: z.enum(EMPLOYMENTS).default(TECHNICIAN_DEFAULTS.employment),
    firm: text(LIMITS.nameLength).default(''),
    subcontractRate: optionalRate.default(null),
    dailyHours: typedNumber(z.number().min(0.5).max(24)).default(TECHNICIAN_DEFAULTS.dailyHours),
    shiftStart: timeOfDay.default(TECHNICIAN_DEFAULTS.shiftStart),
    /** 1 is Monday and 7 is Sunday. */
    workingWeekdays: z
      .array(z.int().min(1).max(7))
      .min(1)
      .max(7)
      .overwrite((days) => unique(days).sort())
      .default(TECHNICIAN_DEFAULTS.workingWeekdays),
    /** Where their day starts. Null means the depot. */
    base: typedPosition.default(null),
  })
  .refine(({ employment, subcontractRate }) => employment === 'employee' || subcontractRate !== null, {
    ...says({ en: 'A subcontractor needs a rate', fr: 'Un sous-traitant doit avoir un taux' }),
    path: ['subcontractRate'],
  });

export const technicianChange = technicianInput.safeExtend({ effectiveFrom });

const terms = { employment: z.enum(EMPLOYMENTS), firm: z.string(), dailyHours: z.number() };

const technicianSummary = z.object({
  id,
  version,
  active: z.boolean(),
  displayName: z.string(),
  ...terms,
  skillIds: z.array(id),
  skillNames: z.array(z.string()),
  shiftStart: timeOfDay,
  workingWeekdays: z.array(z.int()),
  base: position.nullable(),
});
export type TechnicianSummary = z.output<typeof technicianSummary>;

const technician = technicianSummary.extend({
  subcontractRate: money.nullable(),
  /** Newest first. */
  rateHistory: z.array(z.object({ effectiveFrom: instant, ...terms, subcontractRate: money.nullable() })),
});
export type Technician = z.output<typeof technician>;

export const technicianEndpoints = {
  listTechnicians: endpoint({
    method: 'GET',
    path: '/technicians',
    summary: 'Search technicians; the archived ones are those who were deactivated',
    roles: OFFICE,
    query: recordQuery.extend({ skillIds: queryIds.optional().describe('Only those who have all of these') }),
    response: pageOf(technicianSummary),
    reads: ['users', 'skills'],
  }),
  getTechnician: endpoint({
    method: 'GET',
    path: '/technicians/:id',
    summary: 'One technician, with their rates',
    roles: MANAGERS,
    params: byId,
    response: technician,
    reads: ['users', 'skills'],
  }),
  updateTechnician: endpoint({
    method: 'PUT',
    path: '/technicians/:id',
    summary: 'Change a technician’s skills, terms, hours and base',
    roles: MANAGERS,
    params: byId,
    body: technicianChange.safeExtend({ version }),
    response: technician,
    changes: ['users'],
  }),
  previewTechnicianRates: endpoint({
    method: 'POST',
    path: '/technicians/:id/rate-preview',
    summary: 'What saving a technician with backdated terms would re-price. Changes nothing',
    roles: MANAGERS,
    params: byId,
    body: technicianChange,
    response: repricing,
  }),
};
