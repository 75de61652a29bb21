import type { HeldWork } from '@roundbook/contract';
import { groupBy, LIMITS, type Instant } from '@roundbook/domain';
import type { CompanyDb } from '../../../platform/database/company-db';

/** A technician, and the span of time to look in when it is not all of their work. */
interface Holder {
  userId: string;
  from?: Instant;
  until?: Instant;
}

type HeldRow = HeldWork['items'][number] & { holder: number; total: number };

/** Each holder's unfinished work, in the holders' order. */
export async function heldWork(db: CompanyDb, holders: Holder[]): Promise<HeldWork[]> {
  const rows = await db.rows<HeldRow>(
    `select h.holder, i.id, i.number, i.status, i.scheduled_start, i.total,
       c.name as client_name, s.label as site_label, v.name as service_name
     from unnest(cast(:userIds as uuid[]), cast(:froms as timestamptz[]), cast(:untils as timestamptz[]))
       with ordinality h (user_id, since, until, holder)
     cross join lateral (
       select *, count(*) over () as total from interventions
       where company_id = :companyId and technician_id = h.user_id and status not in ('done', 'cancelled')
         and scheduled_start < h.until
         and scheduled_start + make_interval(mins => estimated_duration_min) > h.since
       order by scheduled_start, number limit :most) i
     join clients c on (c.company_id, c.id) = (i.company_id, i.client_id)
     join sites s on (s.company_id, s.id) = (i.company_id, i.site_id)
     join services v on (v.company_id, v.id) = (i.company_id, i.service_id)
     order by i.scheduled_start, i.number`,
    {
      userIds: holders.map(({ userId }) => userId),
      froms: holders.map(({ from }) => from ?? '-infinity'),
      untils: holders.map(({ until }) => until ?? 'infinity'),
      most: LIMITS.pageSize,
    },
  );
  const byHolder = groupBy(rows, ({ holder }) => holder - 1);
  return holders.map((_, index) => {
    const items = byHolder.get(index) ?? [];
    return { total: items[0]?.total ?? 0, items };
  });
}
