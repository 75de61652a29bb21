import {
  isDeployed,
  type AssignmentWarning,
  type AssignmentWarningKind,
  type Instant,
} from '@roundbook/domain';
import type { Work } from '../interventions/queries';
import type { RoundKey } from '../rounds/read-rounds';

/** One intervention on its way into a round. */
export interface Move extends RoundKey {
  work: Work;
  mode: 'pencil' | 'assign';
  overrides?: readonly AssignmentWarningKind[];
  /** Among the round's other stops, from 0. */
  index?: number;
  notBefore?: Instant | null;
  /** Its window changed, which its technician must hear of even if its day did not. */
  rescheduled?: boolean;
}

/** The whole order that a round is to end up in. */
export interface RoundOrder extends RoundKey {
  interventionIds: readonly string[];
}

/** Each is also the code of the error that explains it. */
export type PlacementRefusal =
  | 'notFound'
  | 'versionConflict'
  | 'interventionIsDraft'
  | 'interventionUnderWay'
  | 'interventionOver'
  | 'siteSetByPlan'
  | 'dayInPast'
  | 'roundFull'
  | 'technicianInactive'
  | 'technicianAbsent'
  | 'overrideNeeded';

export interface PlacementResult {
  interventionId: string;
  refusal: PlacementRefusal | null;
  warnings: AssignmentWarning[];
}

export const NO_TRAVEL = { travelMinEst: 0, travelKmEst: 0, travelProblem: null };

/** The columns of an intervention that has no technician. */
export const OFF_ITS_ROUND = {
  ...NO_TRAVEL,
  technicianId: null,
  scheduledDate: null,
  scheduledStart: null,
  notBefore: null,
  roundOrder: null,
  pinned: false,
  overriddenSkillIds: [],
};

export function releases({ work, mode }: Move): boolean {
  return mode === 'assign' || isDeployed(work.status);
}

export function changesHands({ work, technicianId }: Move): boolean {
  return work.technicianId !== technicianId;
}

/** The work as it joins its round. Progress, estimates and overrides were its last technician's. */
export function asArriving(move: Move): Work {
  const afresh = {
    ...NO_TRAVEL,
    overriddenSkillIds: [],
    travellingAt: null,
    onsiteAt: null,
    workingAt: null,
  };
  return {
    ...move.work,
    ...(changesHands(move) && afresh),
    technicianId: move.technicianId,
    scheduledDate: move.date,
    notBefore: move.notBefore ?? null,
    status: releases(move) ? 'assigned' : 'planned',
  };
}
