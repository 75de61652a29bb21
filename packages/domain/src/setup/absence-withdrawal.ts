import { MANAGERS, type AbsenceStatus, type Role } from '../vocabulary';

/** A manager can withdraw any absence. Others can withdraw a request that is theirs or that they recorded. */
export function canWithdrawAbsence(
  { userId, createdBy, status }: { userId: string; createdBy: string | null; status: AbsenceStatus },
  actor: { id: string; role: Role },
): boolean {
  return MANAGERS.includes(actor.role) || (status === 'requested' && [userId, createdBy].includes(actor.id));
}
