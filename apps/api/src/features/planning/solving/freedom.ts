import type { PlanRequest } from '@roundbook/contract';
import { hasSetOut, isDeployed, type PlannableShift } from '@roundbook/domain';
import type { Work } from '../../dispatch/interventions/queries';
import type { Situation } from './situation';

/**
 * What a plan may do with a stop of an existing round.
 * `fixed`: nothing, not even delay it. `delayable`: delay it within its window.
 * `movable`: give it to someone else, but never to nobody. `free`: treat it as new work.
 */
export type Freedom = 'fixed' | 'delayable' | 'movable' | 'free';

export function isProtected({ status, pinned }: Work, { moveDeployed, movePinned }: PlanRequest): boolean {
  return (isDeployed(status) && !moveDeployed) || (pinned && !movePinned);
}

export function freedomOf(
  stop: Work,
  shift: PlannableShift,
  { request, chosenIds }: Situation,
  suitsSomeone: boolean,
): Freedom {
  if (hasSetOut(stop.status)) return 'fixed';
  const chosen = chosenIds?.has(stop.id) ?? true;
  if (request.coverTechnicianId) {
    if (chosen) return 'free';
    if (!isProtected(stop, request)) return 'movable';
    return stop.pinned && !request.movePinned ? 'fixed' : 'delayable';
  }
  if (isProtected(stop, request)) return 'fixed';
  if (!chosen) return 'delayable';
  if (shift.away === 'absent' || !shift.technician.active) return 'free';
  // The dispatcher's own choice stands if the rules give it to nobody, or if it was brought forward.
  if (!suitsSomeone || Date.parse(stop.plannedStart) >= shift.dayEnd) return 'delayable';
  return isDeployed(stop.status) || stop.pinned ? 'movable' : 'free';
}
