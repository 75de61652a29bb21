import { dateIn } from '@roundbook/domain';
import type { Context } from '../../../platform/context';
import type { RoundKey } from '../../dispatch/rounds/read-rounds';
import { refreshRounds } from '../../dispatch/rounds/refresh-rounds';
import { asVisited } from '../../field/visits/as-visited';
import { settleVisits } from '../../month-end/entries/settle-visits';

/** Which interventions `i`, done by which technicians `u`, a place concerns. */
const CONCERNS = { site: 'i.site_id = any (:ids)', base: 'u.id = any (:ids)', depot: 'u.base_lat is null' };
type Place = keyof typeof CONCERNS;

/** A billed leg, of `time_entries e` and `visits v`, needs the position of both its ends. */
const CONCERNS_LEG = {
  ...CONCERNS,
  site: `(${asVisited('site_id')} = any (:ids) or e.from_site_id = any (:ids))`,
};

/** Rounds of today or later that still have work to do. */
export function openRounds(
  { db, now, company }: Context,
  place: Place,
  ids: readonly string[],
): Promise<RoundKey[]> {
  return db.rows(
    `select distinct i.technician_id, i.scheduled_date as date
     from interventions i join users u on (u.company_id, u.id) = (i.company_id, i.technician_id)
     where i.company_id = :companyId and i.status not in ('done', 'cancelled') and i.scheduled_date >= :today
       and ${CONCERNS[place]}`,
    { ids, today: dateIn(now, company.timeZone) },
  );
}

async function visitsMissingDistance(
  { db }: Context,
  place: Place,
  ids: readonly string[],
): Promise<string[]> {
  const visits = await db.rows<{ id: string }>(
    `select e.id from time_entries e
     join interventions i on (i.company_id, i.id) = (e.company_id, e.intervention_id)
     join visits v on (v.company_id, v.id) = (e.company_id, e.id)
     join users u on (u.company_id, u.id) = (e.company_id, e.user_id)
     where e.company_id = :companyId and e.flagged and e.km is null and ${CONCERNS_LEG[place]}
       and cast(date_trunc('month', e.ended_date) as date) not in
         (select month from closed_months where company_id = :companyId)`,
    { ids },
  );
  return visits.map((visit) => visit.id);
}

/** After places have moved: estimates their open rounds again, and fills in distances that could not be billed. */
export async function recalculateTravel(
  context: Context,
  place: Place,
  ids: readonly string[] = [],
): Promise<void> {
  await refreshRounds(context, await openRounds(context, place, ids));
  await settleVisits(context, await visitsMissingDistance(context, place, ids));
}
