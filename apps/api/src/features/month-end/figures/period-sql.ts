import type { PeriodFilter } from '@roundbook/contract';
import { endOfDay, startOfDay } from '@roundbook/domain';
import type { CompanyContext } from '../../../platform/context';
import { FORGOTTEN_VISITS } from '../review/running-too-long';

function ofChosenParty(alias: string): string {
  return `(cast(:clientId as uuid) is null or ${alias}.client_id = :clientId)
    and (cast(:contractId as uuid) is null or ${alias}.contract_id = :contractId)`;
}

/** Every tile, statement and export counts the rows of `time_entries e` that meet this one condition. */
export const ENDED_IN_PERIOD = `e.company_id = :companyId and e.ended_date between :from and :to and ${ofChosenParty('e')}`;

const UNFINISHED = `i.company_id = :companyId and i.status not in ('draft', 'done', 'cancelled') and ${ofChosenParty('i')}`;
const OPEN_WORK_COLUMNS = `i.id as intervention_id, i.client_id, i.contract_id, i.status, i.sla_due_at <= :now as overdue,
  i.reference, i.service_id, i.site_id, i.technician_id, i.planned_start, i.sla_due_at`;

/** The columns that `LIVE_OPEN_WORK` and the table `frozen_open_work` share. */
export const OPEN_WORK_FIELDS = `date, intervention_id, client_id, contract_id, status, overdue,
  reference, service_id, site_id, technician_id, planned_start, sla_due_at`;

/** Unfinished interventions as they are now, once for each date on which they were planned or attempted. */
export const LIVE_OPEN_WORK = `
  select date(i.planned_start at time zone :timeZone) as date, ${OPEN_WORK_COLUMNS}
  from interventions i where ${UNFINISHED} and i.planned_start >= :start and i.planned_start < :end
  union
  select e.ended_date, ${OPEN_WORK_COLUMNS}
  from time_entries e join interventions i on i.id = e.intervention_id
  where e.company_id = :companyId and e.ended_date between :from and :to and e.outcome <> 'done' and ${UNFINISHED}`;

/** The period's unfinished interventions, once each. A closed month gives them as they stood. */
export const OPEN_WORK = `
  select distinct on (intervention_id) * from (
    select ${OPEN_WORK_FIELDS} from (${LIVE_OPEN_WORK}) live
    where date(date_trunc('month', date)) not in (select month from closed_months where company_id = :companyId)
    union all
    select ${OPEN_WORK_FIELDS} from frozen_open_work f
    where f.company_id = :companyId and f.date between :from and :to and f.status <> 'done' and ${ofChosenParty('f')}
      and not exists (
        select from time_entries e
        where ${ENDED_IN_PERIOD} and e.intervention_id = f.intervention_id and e.outcome = 'done')
  ) dated order by intervention_id, date desc`;

export const LATE_IN_PERIOD = `
  select count(distinct l.visit_id) from late_arrivals l
  join visits v on v.company_id = l.company_id and v.id = l.visit_id
  join interventions i on i.company_id = v.company_id and i.id = v.intervention_id
  where l.company_id = :companyId and v.ended_at >= :start and v.ended_at < :end and ${ofChosenParty('i')}`;

export const FORGOTTEN_IN_PERIOD = `
  select count(*) from ${FORGOTTEN_VISITS} and v.work_date between :from and :to and ${ofChosenParty('i')}`;

/** The bindings of the SQL above. */
export function periodBindings(
  { company: { timeZone }, now }: CompanyContext,
  { from, to, clientId, contractId }: PeriodFilter,
): Record<string, unknown> {
  return {
    from,
    to,
    now,
    timeZone,
    start: startOfDay(from, timeZone),
    end: endOfDay(to, timeZone),
    clientId: clientId ?? null,
    contractId: contractId ?? null,
  };
}
