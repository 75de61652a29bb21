import type { AccountingMonth, LateArrival, Page, PageQuery } from '@roundbook/contract';
import { addMonths, dateIn, startOfMonth, type LocalDate } from '@roundbook/domain';
import type { CompanyContext } from '../../../platform/context';
import type { CompanyDb } from '../../../platform/database/company-db';
import { IN_REVIEW } from '../entries/stored-entry';
import { FORGOTTEN_VISITS } from '../review/running-too-long';
import { fetchSqlPage } from '../sql-page';

/** What has arrived for `closed_months m`: visits held back, and reports, which change no figure. */
const ARRIVALS = `
  select l.visit_id, l.received_at, l.billable, l.overtime_min from late_arrivals l
  where l.company_id = m.company_id and l.month = m.month
  union all
  select r.visit_id, r.submitted_at, null, null from reports r
  join time_entries e on e.company_id = r.company_id and e.id = r.visit_id
  where r.company_id = m.company_id and r.status = 'submitted' and r.submitted_at > m.closed_at
    and e.report_status = 'submitted' and e.ended_date >= m.month and e.ended_date < date(m.month + interval '1 month')`;

function figuresJson(alias: string): string {
  return `case when ${alias}.billable is not null then
    json_build_object('billable', cast(${alias}.billable as text), 'overtimeMin', ${alias}.overtime_min) end`;
}

export function accountingMonths({ db, company, now }: CompanyContext): Promise<AccountingMonth[]> {
  const thisMonth = startOfMonth(dateIn(now, company.timeZone));
  return db.rows(
    `with months as (
       select date(start) as month, date(start + interval '1 month') as next from generate_series(
         date_trunc('month', least(
           cast(:lastMonth as date),
           (select min(ended_date) from time_entries where company_id = :companyId),
           (select min(month) from closed_months where company_id = :companyId))),
         cast(:thisMonth as date), interval '1 month') start
     )
     select months.month, m.closed_at, u.display_name as closed_by_name,
       (select count(*) from time_entries e where e.company_id = :companyId and ${IN_REVIEW}
         and e.ended_date >= months.month and e.ended_date < months.next)
       + (select count(*) from ${FORGOTTEN_VISITS}
         and v.work_date >= months.month and v.work_date < months.next) as in_review,
       (select count(*) from (${ARRIVALS}) arrivals) as late_arrivals
     from months
     left join closed_months m on m.company_id = :companyId and m.month = months.month
     left join users u on u.company_id = m.company_id and u.id = m.closed_by
     order by months.month desc`,
    { now, thisMonth, lastMonth: addMonths(thisMonth, -1) },
  );
}

export function lateArrivalsOf(db: CompanyDb, month: LocalDate, page: PageQuery): Promise<Page<LateArrival>> {
  return fetchSqlPage(
    db,
    `select a.visit_id, a.received_at, v.ended_at, i.number, c.name as client_name, u.display_name as technician_name,
       case when a.billable is null then 'report' when frozen.id is null then 'visit' else 'change' end as kind,
       ${figuresJson('frozen')} as frozen, ${figuresJson('a')} as reopened
     from closed_months m cross join lateral (${ARRIVALS}) a
     join visits v on v.company_id = m.company_id and v.id = a.visit_id
     join interventions i on i.company_id = m.company_id and i.id = v.intervention_id
     join clients c on c.company_id = m.company_id and c.id = i.client_id
     join users u on u.company_id = m.company_id and u.id = v.technician_id
     left join time_entries frozen on frozen.company_id = m.company_id and frozen.id = v.id
     where m.company_id = :companyId and m.month = :month
     order by v.ended_at, v.id, kind`,
    { month },
    page,
  );
}
