import { EMPLOYMENTS, MANAGERS } from '@roundbook/domain';
import { z } from 'zod';
import { endpoint } from '../endpoint';
import { byId, id, money } from '../primitives';
import { periodFilter } from './period';

export const STATEMENTS = ['billing', 'hours', 'subcontracting'] as const;
export type StatementKind = (typeof STATEMENTS)[number];

const billingFigures = z.object({
  visits: z.int(),
  workMin: z.int(),
  overtimeMin: z.int(),
  km: z.number(),
  labour: money,
  overtimePremium: money,
  travel: money,
  billable: money,
});
export type BillingFigures = z.output<typeof billingFigures>;

const billingLine = billingFigures.extend({
  clientId: id,
  clientName: z.string(),
  billingRef: z.string(),
  contractId: id,
  contractName: z.string(),
});
export type BillingLine = z.output<typeof billingLine>;

const timeSpent = z.object({ visits: z.int(), travelMin: z.int(), workMin: z.int() });
const technician = { technicianId: id, technicianName: z.string() };

const hoursFigures = timeSpent.extend({ overtimeMin: z.int() });
export type HoursFigures = z.output<typeof hoursFigures>;

const hoursLine = hoursFigures.extend(technician);
export type HoursLine = z.output<typeof hoursLine>;

const workedDay = hoursFigures.extend({
  date: z.iso.date(),
  employment: z.enum(EMPLOYMENTS),
  dailyHours: z.number(),
});
export type WorkedDay = z.output<typeof workedDay>;

const subcontractFigures = timeSpent.extend({ subcontractCost: money });
export type SubcontractFigures = z.output<typeof subcontractFigures>;

const subcontractLine = subcontractFigures.extend({
  ...technician,
  firm: z.string(),
  subcontractRate: money,
});
export type SubcontractLine = z.output<typeof subcontractLine>;

const statement = { method: 'GET', roles: MANAGERS, query: periodFilter, reads: ['billing'] } as const;

export const statementEndpoints = {
  getBillingStatement: endpoint({
    ...statement,
    path: '/statements/billing',
    summary: 'What to bill, by client and contract',
    response: z.object({ lines: z.array(billingLine), total: billingFigures }),
  }),
  getHoursStatement: endpoint({
    ...statement,
    path: '/statements/hours',
    summary: 'Hours and overtime by technician',
    response: z.object({ lines: z.array(hoursLine), total: hoursFigures }),
  }),
  listWorkedDays: endpoint({
    ...statement,
    path: '/statements/hours/:id',
    summary: 'One technician’s hours and overtime, day by day',
    params: byId,
    response: z.object({ days: z.array(workedDay) }),
  }),
  getSubcontractStatement: endpoint({
    ...statement,
    path: '/statements/subcontracting',
    summary: 'What subcontractors cost, by firm, person and rate',
    response: z.object({ lines: z.array(subcontractLine), total: subcontractFigures }),
  }),
};
