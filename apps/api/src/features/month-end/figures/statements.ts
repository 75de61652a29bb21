import type {
  BillingFigures,
  BillingLine,
  HoursFigures,
  HoursLine,
  PeriodFilter,
  SubcontractFigures,
  SubcontractLine,
  WorkedDay,
} from '@roundbook/contract';
import type { CompanyContext } from '../../../platform/context';
import { ENDED_IN_PERIOD, periodBindings } from './period-sql';

interface Statement<Line, Total> {
  lines: Line[];
  total: Total;
}

/** The username tells namesakes apart. */
export type PayrollDay = WorkedDay & { technicianName: string; username: string };

const TIME_SPENT = `count(*) as visits,
  coalesce(sum(e.travel_min), 0) as travel_min, coalesce(sum(e.work_min), 0) as work_min,
  coalesce(sum(e.overtime_min), 0) as overtime_min`;

const TECHNICIAN = 'left join users u on u.company_id = :companyId and u.id = sums.technician_id';

function amounts(...columns: string[]): string {
  return columns.map((column) => `coalesce(sum(e.${column}), 0.00) as ${column}`).join(', ');
}

/** `sql` gives the lines and then their total, whose names are null and so sort last. */
async function readStatement<Line extends Total, Total>(
  context: CompanyContext,
  filter: PeriodFilter,
  sql: string,
): Promise<Statement<Line, Total>> {
  const rows = await context.db.rows<Line>(sql, periodBindings(context, filter));
  return { lines: rows.slice(0, -1), total: rows[rows.length - 1] };
}

export function billingStatement(
  context: CompanyContext,
  filter: PeriodFilter,
): Promise<Statement<BillingLine, BillingFigures>> {
  return readStatement(
    context,
    filter,
    `select sums.*, co.name as contract_name, cl.id as client_id, cl.name as client_name, cl.billing_ref from (
       select e.contract_id, ${TIME_SPENT}, cast(coalesce(sum(cast(e.km as numeric)), 0) as float) as km,
         ${amounts('labour', 'overtime_premium', 'travel', 'billable')}
       from time_entries e where ${ENDED_IN_PERIOD} and e.billed group by rollup (e.contract_id)
     ) sums
     left join contracts co on co.company_id = :companyId and co.id = sums.contract_id
     left join clients cl on cl.company_id = :companyId and cl.id = co.client_id
     order by fold(cl.name), cl.id, fold(co.name), co.id`,
  );
}

export function hoursStatement(
  context: CompanyContext,
  filter: PeriodFilter,
): Promise<Statement<HoursLine, HoursFigures>> {
  return readStatement(
    context,
    filter,
    `select sums.*, u.display_name as technician_name from (
       select e.user_id as technician_id, ${TIME_SPENT}
       from time_entries e where ${ENDED_IN_PERIOD} group by rollup (e.user_id)
     ) sums ${TECHNICIAN} order by fold(u.display_name), u.id`,
  );
}

export function subcontractStatement(
  context: CompanyContext,
  filter: PeriodFilter,
): Promise<Statement<SubcontractLine, SubcontractFigures>> {
  return readStatement(
    context,
    filter,
    `select sums.*, u.display_name as technician_name from (
       select e.firm, e.user_id as technician_id, e.subcontract_rate, ${TIME_SPENT}, ${amounts('subcontract_cost')}
       from time_entries e where ${ENDED_IN_PERIOD} and e.employment = 'subcontractor'
       group by rollup ((e.firm, e.user_id, e.subcontract_rate))
     ) sums ${TECHNICIAN} order by fold(sums.firm), sums.firm, fold(u.display_name), u.id, sums.subcontract_rate`,
  );
}

function workedDaysSql(condition: string): string {
  return `
    select sums.*, u.display_name as technician_name, u.username from (
      select e.user_id as technician_id, e.work_date as date, e.employment, min(e.daily_hours) as daily_hours, ${TIME_SPENT}
      from time_entries e where ${ENDED_IN_PERIOD} and ${condition}
      group by e.user_id, e.work_date, e.employment
    ) sums ${TECHNICIAN} order by fold(u.display_name), u.id, sums.date, sums.employment`;
}

export function workedDaysOf(
  context: CompanyContext,
  filter: PeriodFilter,
  technicianId: string,
): Promise<WorkedDay[]> {
  return context.db.rows(workedDaysSql('e.user_id = :technicianId'), {
    ...periodBindings(context, filter),
    technicianId,
  });
}

export function streamWorkedDays(context: CompanyContext, filter: PeriodFilter): AsyncIterable<PayrollDay[]> {
  return context.db.streamBatches(workedDaysSql('true'), periodBindings(context, filter));
}
