import type { HeldWork } from '@roundbook/contract';
import { dateIn, groupBy, LIMITS, startOfDay, type LocalDate } from '@roundbook/domain';
import type { CompanyContext } from '../../../platform/context';

/** A technician, and the first and last days to look at when it is not all of their work. */
interface Holder {
  userId: string;
  start?: LocalDate;
  end?: LocalDate;
}

type HeldRow = HeldWork['items'][number] & { holder: number; total: number };

/**
 * Each holder's unfinished work, in the holders' order. A night job reaches into the next day, and work
 * left over from earlier days into today.
 */
export async function heldWork({ db, company, now }: CompanyContext, holders: Holder[]): Promise<HeldWork[]> {
  const rows = await db.rows<HeldRow>(
    `select h.holder, i.id, i.number, i.status, i.scheduled_start, i.total,
       c.name as client_name, s.label as site_label, v.name as service_name
     from unnest(cast(:userIds as uuid[]), cast(:starts as timestamptz[]), cast(:lastDays as date[]))
       with ordinality h (user_id, since, last_day, holder)
     cross join lateral (
       select *, count(*) over () as total from interventions
       where company_id = :companyId and technician_id = h.user_id and status not in ('done', 'cancelled')
         and scheduled_date <= h.last_day
         and (scheduled_start + make_interval(mins => estimated_duration_min) > h.since
           or (h.since <= :now and h.last_day >= :today))
       order by scheduled_start, number limit :most) i
     join clients c on (c.company_id, c.id) = (i.company_id, i.client_id)
     join sites s on (s.company_id, s.id) = (i.company_id, i.site_id)
     join services v on (v.company_id, v.id) = (i.company_id, i.service_id)
     order by i.scheduled_start, i.number`,
    {
      userIds: holders.map(({ userId }) => userId),
      starts: holders.map(({ start }) => (start ? startOfDay(start, company.timeZone) : '-infinity')),
      lastDays: holders.map(({ end }) => end ?? 'infinity'),
      now,
      today: dateIn(now, company.timeZone),
      most: LIMITS.pageSize,
    },
  );
  const byHolder = groupBy(rows, ({ holder }) => holder - 1);
  return holders.map((_, index) => {
    const items = byHolder.get(index) ?? [];
    return { total: items[0]?.total ?? 0, items };
  });
}
