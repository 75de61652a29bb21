import type { Absence, MyWork } from '@roundbook/contract';
import { MANAGERS, type LocalDate } from '@roundbook/domain';
import type { Knex } from 'knex';
import { found } from '../../../platform/app-error';
import type { Context } from '../../../platform/context';

export type StoredAbsence = Absence & { createdBy: string | null };

/** Absences as `a`. Why someone is away is read only for that person and for managers. */
export function selectAbsences({ db, actor }: Context): Knex.QueryBuilder {
  return db
    .table('absences as a')
    .join('users as u', { 'u.companyId': 'a.companyId', 'u.id': 'a.userId' })
    .select('a.id', 'a.userId', 'u.displayName as userName', 'a.startDate as start', 'a.endDate as end')
    .select('a.status', 'a.createdAt', 'a.createdBy')
    .select(
      db.raw('case when ? or a.user_id = ? then a.type end as type', [
        MANAGERS.includes(actor.role),
        actor.id,
      ]),
    );
}

export async function loadAbsence(context: Context, id: string): Promise<StoredAbsence> {
  return found<StoredAbsence>(await selectAbsences(context).where('a.id', id).first());
}

export function selectAbsencesOf(context: Context, userId: string): Knex.QueryBuilder {
  return selectAbsences(context).where('a.userId', userId).orderByRaw('a.start_date desc, a.id');
}

/** The caller's absences that end on or after a day, latest first. */
export function ownAbsences({ db, actor }: Context, from: LocalDate): Promise<MyWork['absences']> {
  return db.rows(
    `select id, type, start_date as start, end_date as "end", status, created_at from absences
     where company_id = :companyId and user_id = :userId and end_date >= :from order by start_date desc, id`,
    { userId: actor.id, from },
  );
}
