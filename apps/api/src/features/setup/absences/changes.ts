import type { Absence, Wording } from '@roundbook/contract';
import { canWithdrawAbsence, MANAGERS, type AbsenceStatus } from '@roundbook/domain';
import { AppError, invalidField } from '../../../platform/app-error';
import { audit } from '../../../platform/audit';
import type { Context } from '../../../platform/context';
import { lockTechnicians } from '../../../platform/database/technician-locks';
import { loadAbsence, type StoredAbsence } from './queries';

const NOT_A_TECHNICIAN: Wording = { en: 'Choose an active technician', fr: 'Choisissez un technicien actif' };

/** Assigning takes the same lock, so it either sees the decision or is seen by it. */
async function lockAbsence(context: Context, id: string): Promise<StoredAbsence> {
  const { userId } = await loadAbsence(context, id);
  await lockTechnicians(context.db, [userId]);
  return loadAbsence(context, id);
}

async function noteChange(
  context: Context,
  change: AbsenceStatus | 'withdrawn',
  { id, userId, start, end }: Pick<Absence, 'id' | 'userId' | 'start' | 'end'>,
): Promise<void> {
  await audit(context, [{ action: `absence.${change}`, subjectId: id, details: { userId, start, end } }]);
  context.announce(['absences'], [userId]);
}

export async function addAbsence(
  context: Context,
  absence: Pick<Absence, 'id' | 'userId' | 'type' | 'start' | 'end'>,
): Promise<void> {
  const { db, actor, now } = context;
  const { id, userId, type, start, end } = absence;
  await lockTechnicians(db, [userId]);
  const technician = await db
    .table('users')
    .where({ id: userId, role: 'technician', active: true })
    .first('id');
  if (!technician) throw invalidField('userId', NOT_A_TECHNICIAN);

  const status = MANAGERS.includes(actor.role) ? 'approved' : 'requested';
  await db.table('absences').insert({
    id,
    userId,
    type,
    status,
    startDate: start,
    endDate: end,
    createdAt: now,
    createdBy: actor.id,
  });
  await noteChange(context, status, absence);
}

export async function decideAbsence(
  context: Context,
  id: string,
  status: 'approved' | 'rejected',
): Promise<void> {
  const absence = await lockAbsence(context, id);
  if (absence.status === status) return;
  if (absence.status !== 'requested') throw new AppError('absenceAlreadyDecided');
  await context.db.table('absences').where({ id }).update({ status });
  await noteChange(context, status, absence);
}

export async function withdrawAbsence(context: Context, id: string): Promise<void> {
  const { db, actor } = context;
  const absence = await lockAbsence(context, id);
  if (actor.role === 'technician' && absence.userId !== actor.id) throw new AppError('notFound');
  if (!canWithdrawAbsence(absence, actor)) {
    throw new AppError(absence.status === 'requested' ? 'forbidden' : 'absenceAlreadyDecided');
  }
  await db.table('absences').where({ id }).delete();
  await noteChange(context, 'withdrawn', absence);
}
