import type { Absence, AbsenceImpact } from '@roundbook/contract';
import { canWithdrawAbsence } from '@roundbook/domain';
import type { Context } from '../../../platform/context';
import { heldWork } from '../open-work/held-work';
import { selectAbsences, type StoredAbsence } from './queries';

/** Adds to each absence who else is away, and the work that it overlaps. */
export async function withImpact(context: Context, absences: StoredAbsence[]): Promise<AbsenceImpact[]> {
  if (absences.length === 0) return [];
  const days = absences.flatMap(({ start, end }) => [start, end]).sort();
  const away: Absence[] = await selectAbsences(context)
    .whereNot('a.status', 'rejected')
    .where('u.active', true)
    .where('a.endDate', '>=', days[0])
    .where('a.startDate', '<=', days[days.length - 1])
    .orderBy(['a.startDate', 'u.displayName']);
  const assignments = await heldWork(context, absences);

  return absences.map((absence, index) => ({
    ...absence,
    assignments: assignments[index],
    canWithdraw: canWithdrawAbsence(absence, context.actor),
    othersAway: away.filter(
      ({ userId, start, end }) => userId !== absence.userId && start <= absence.end && end >= absence.start,
    ),
  }));
}
