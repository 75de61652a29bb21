import type { InterventionStatus } from '../vocabulary';

const UNDER_WAY_STATUSES: readonly InterventionStatus[] = ['travelling', 'onsite', 'working'];

export function isUnderWay(status: InterventionStatus): boolean {
  return UNDER_WAY_STATUSES.includes(status);
}

/** Released to a technician and not yet over. */
export function isDeployed(status: InterventionStatus): boolean {
  return status === 'assigned' || isUnderWay(status);
}

/** Such work keeps its place in a round. */
export function hasSetOut(status: InterventionStatus): boolean {
  return status === 'done' || isUnderWay(status);
}

export function isOver(status: InterventionStatus): boolean {
  return status === 'done' || status === 'cancelled';
}
