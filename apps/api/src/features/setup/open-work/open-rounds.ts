import { dateIn, type LocalDate } from '@roundbook/domain';
import type { Context } from '../../../platform/context';

const CONDITIONS = {
  callingAtSite: 'i.site_id = :id',
  ofTechnician: 'i.technician_id = :id',
  startingAtDepot: 'u.base_lat is null',
};

/** Rounds of today or later that still have work to do. */
export function openRounds(
  { db, now, company }: Context,
  which: keyof typeof CONDITIONS,
  id: string | null = null,
): Promise<{ technicianId: string; date: LocalDate }[]> {
  return db.rows(
    `select distinct i.technician_id, i.scheduled_date as date
     from interventions i join users u on (u.company_id, u.id) = (i.company_id, i.technician_id)
     where i.company_id = :companyId and i.status not in ('done', 'cancelled') and i.scheduled_date >= :today
       and ${CONDITIONS[which]}`,
    { id, today: dateIn(now, company.timeZone) },
  );
}
