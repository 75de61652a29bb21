import type { CompanyContext } from '../../../platform/context';
import { settleVisits } from './settle-visits';

/** After a change of time zone: visits near midnight may belong to other days, and their overtime with them. */
export async function redateVisits(context: CompanyContext): Promise<void> {
  const visits = await context.db.rows<{ id: string }>(
    `update visits v set work_date = date(v.travelling_at at time zone :timeZone)
     from time_entries e
     where v.company_id = :companyId and (e.company_id, e.id) = (v.company_id, v.id)
       and (e.work_date, e.ended_date)
         <> (date(v.travelling_at at time zone :timeZone), date(v.ended_at at time zone :timeZone))
     returning v.id`,
    { timeZone: context.company.timeZone },
  );
  await settleVisits(
    context,
    visits.map(({ id }) => id),
  );
}
