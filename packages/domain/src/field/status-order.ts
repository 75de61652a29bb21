import { VISIT_STATUSES, type VisitStatus } from '../vocabulary';

/** Start travel, Arrived, Start work and Finish. */
export const FIELD_STEPS = ['travelling', 'onsite', 'working', 'done'] as const;
export type FieldStep = (typeof FIELD_STEPS)[number];

export function stepAfter(status: VisitStatus): FieldStep | null {
  return FIELD_STEPS[VISIT_STATUSES.indexOf(status)] ?? null;
}
