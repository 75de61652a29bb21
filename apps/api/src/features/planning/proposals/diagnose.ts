import type { LeftOverWork } from '@roundbook/contract';
import { decisiveObstacle, obstacleFinder, plannableShift, type Instant } from '@roundbook/domain';
import type { Work } from '../../dispatch/interventions/queries';
import type { RoadTable } from '../solving/road-table';
import { originOf, type Situation } from '../solving/situation';

/** Why work was left over, with what it takes to say so in any language. */
export interface Diagnosis {
  reason: LeftOverWork['reason'];
  skillNames: string[];
  subcontracted: boolean;
  /** How many people are of the right kind and have its skills. */
  qualified: number;
}

export function diagnoser(situation: Situation, roads: RoadTable): (work: Work) => Diagnosis {
  const { now, request, skillNames, passedOver = [] } = situation;
  const rounds = [...situation.rounds, ...passedOver];
  const shifts = rounds.map(({ technician, day }) => ({
    ...plannableShift(technician, day, now),
    ...(technician.id === request.coverTechnicianId && { away: 'absent' as const }),
  }));
  const origins = rounds.map((round) => roads.placeOf(originOf(round)));

  return (work) => {
    const obstacleIn = obstacleFinder(work);
    const place = roads.placeOf(work.position);
    const obstacles = shifts.map((shift, index) => obstacleIn(shift, roads.minutes(origins[index], place)));
    const qualified = shifts.filter(
      (_, index) => obstacles[index] !== 'nobody' && obstacles[index] !== 'skills',
    );
    return {
      reason: faultOf(work, now) ?? decisiveObstacle(obstacles),
      skillNames: work.requiredSkillIds.flatMap((id) => skillNames.get(id) ?? []).sort(),
      subcontracted: work.subcontracted,
      qualified: new Set(qualified.map(({ technician }) => technician.id)).size,
    };
  };
}

function faultOf({ status, plannedEnd, position }: Work, now: Instant): Diagnosis['reason'] | null {
  if (status === 'draft') return 'draft';
  if (plannedEnd < now) return 'windowClosed';
  return position ? null : 'noPosition';
}
