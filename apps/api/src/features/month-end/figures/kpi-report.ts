import type { KpiReport, PeriodFilter, PeriodKpis } from '@roundbook/contract';
import {
  comparisonPeriod,
  dateIn,
  kpiFiguresOf,
  seriesStepOf,
  slicePeriod,
  startOfMonth,
  type KpiSums,
  type LocalDate,
} from '@roundbook/domain';
import type { CompanyContext } from '../../../platform/context';
import { closedMonths } from '../closing/closed-months';
import { IN_REVIEW } from '../entries/stored-entry';
import {
  ENDED_IN_PERIOD,
  FORGOTTEN_IN_PERIOD,
  LATE_IN_PERIOD,
  OPEN_WORK,
  periodBindings,
} from './period-sql';

type OpenCounts = Pick<PeriodKpis, 'open' | 'openOverdue'>;
type DaySums = KpiSums & { date: LocalDate; clientId: null };
type ClientSums = KpiSums & { date: null; clientId: string; clientName: string };

// Only columns of the index `time_entries_totals`, so that the table itself is not read.
const KPI_SUMS = `
  count(*) as visits, count(e.sla_met) as done, count(*) filter (where e.sla_met) as sla_met,
  coalesce(sum(e.onsite_min) filter (where e.sla_met is not null), 0) as onsite_min,
  coalesce(sum(e.overtime_min), 0) as overtime_min,
  coalesce(sum(e.billable), 0) as billable, coalesce(sum(e.subcontract_cost), 0) as subcontract_cost`;

const OPEN_COUNTS = `select count(*) as open, count(*) filter (where overdue) as open_overdue from (${OPEN_WORK}) work`;

async function previousKpis(context: CompanyContext, filter: PeriodFilter): Promise<PeriodKpis> {
  const period = comparisonPeriod(filter, dateIn(context.now, context.company.timeZone));
  const [sums] = await context.db.rows<KpiSums & OpenCounts>(
    `select * from (select ${KPI_SUMS} from time_entries e where ${ENDED_IN_PERIOD}) sums, (${OPEN_COUNTS}) counts`,
    periodBindings(context, { ...filter, ...period }),
  );
  return { ...period, ...sums, ...kpiFiguresOf([sums]) };
}

export async function kpiReport(context: CompanyContext, filter: PeriodFilter): Promise<KpiReport> {
  const { db } = context;
  const bindings = periodBindings(context, filter);
  // One statement for both breakdowns, so that a visit ending meanwhile is in both or in neither.
  const sums = await db.rows<DaySums | ClientSums>(
    `select sums.*, c.name as client_name from (
       select e.ended_date as date, e.client_id, ${KPI_SUMS} from time_entries e where ${ENDED_IN_PERIOD}
       group by grouping sets (e.ended_date, e.client_id)
     ) sums left join clients c on c.company_id = :companyId and c.id = sums.client_id
     order by sums.billable desc, c.name`,
    bindings,
  );
  const [{ open, openOverdue, lateArrivals, ...inReview }] = await db.rows<
    OpenCounts & KpiReport['inReview'] & { lateArrivals: number }
  >(
    `select *, (${LATE_IN_PERIOD}) as late_arrivals from (${OPEN_COUNTS}) counts, (
       select count(*) + (${FORGOTTEN_IN_PERIOD}) as visits,
         count(*) filter (where e.flagged) + (${FORGOTTEN_IN_PERIOD}) as flagged,
         coalesce(sum(e.billable), 0.00) as billable
       from time_entries e where ${ENDED_IN_PERIOD} and ${IN_REVIEW}
     ) review`,
    bindings,
  );
  const closed = await closedMonths(db);

  const days = sums.filter((row) => row.date !== null);
  const step = seriesStepOf(filter);
  return {
    hasData: days.length > 0 || open > 0,
    closed: slicePeriod(filter, 'month').every(({ from }) => closed.has(startOfMonth(from))),
    current: { from: filter.from, to: filter.to, ...kpiFiguresOf(days), open, openOverdue },
    previous: await previousKpis(context, filter),
    step,
    series: slicePeriod(filter, step).map((slice) => ({
      ...slice,
      ...kpiFiguresOf(days.filter(({ date }) => date >= slice.from && date <= slice.to)),
    })),
    byClient: sums
      .filter((row) => row.date === null)
      .map((client) => ({ ...client, ...kpiFiguresOf([client]) })),
    inReview,
    lateArrivals,
  };
}
