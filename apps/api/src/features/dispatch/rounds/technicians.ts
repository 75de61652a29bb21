import type { Round as RoundReply } from '@roundbook/contract';
import {
  groupBy,
  positionOf,
  type AbsenceSpan,
  type Assignee,
  type LocalDate,
  type TimeOfDay,
} from '@roundbook/domain';
import { invalidField } from '../../../platform/app-error';
import type { CompanyContext } from '../../../platform/context';

export interface Technician extends Assignee {
  id: string;
  displayName: string;
  firm: string;
  shiftStart: TimeOfDay;
  workingWeekdays: number[];
  start: RoundReply['start'];
}

type TechnicianRow = Omit<Technician, 'absences' | 'start'> & { lat: number | null; lng: number | null };

/** By name, with their absences from a day on. With no `ids`, every technician, active or not. */
export async function readTechnicians(
  { db, company }: CompanyContext,
  absencesFrom: LocalDate,
  ids?: readonly string[],
): Promise<Technician[]> {
  const [rows, absences] = await Promise.all([
    db.rows<TechnicianRow>(
      `select id, display_name, employment, firm, skill_ids, daily_hours, shift_start, working_weekdays,
       active and role = 'technician' as active, base_lat as lat, base_lng as lng
     from users where company_id = :companyId and ${ids ? 'id = any(:ids)' : `role = 'technician'`}
     order by fold(display_name), id`,
      { ids },
    ),
    db.rows<AbsenceSpan & { userId: string }>(
      `select user_id, start_date, end_date, status from absences
     where company_id = :companyId and end_date >= :absencesFrom and status <> 'rejected'
       ${ids ? 'and user_id = any(:ids)' : ''}`,
      { ids, absencesFrom },
    ),
  ]);
  const absencesByUser = groupBy(absences, ({ userId }) => userId);
  const depot = company.depot && ({ kind: 'depot', position: company.depot } as const);
  return rows.map((row) => {
    const base = positionOf(row);
    return {
      absences: absencesByUser.get(row.id) ?? [],
      start: base ? { kind: 'base', position: base } : depot,
      ...row,
    };
  });
}

export async function checkIsTechnician({ db }: CompanyContext, id: string): Promise<void> {
  if (await db.table('users').where({ id, role: 'technician' }).first('id')) return;
  throw invalidField('technicianId', { en: 'Choose a technician', fr: 'Choisissez un technicien' });
}
