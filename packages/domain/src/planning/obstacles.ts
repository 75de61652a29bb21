import { MINUTE_MS, type Instant } from '../company-time';
import type { SkillNeeds } from '../dispatch/assignment-checks';
import type { PlannableShift } from './shift';

/** What can keep a job out of a shift, in the order of asking. The later, the nearer it came to fitting. */
export const PLANNING_OBSTACLES = [
  'nobody',
  'skills',
  'otherDays',
  'dayOff',
  'absent',
  'outsideShifts',
  'tooLong',
  'unreachable',
  'tooFar',
  'full',
] as const;
export type PlanningObstacle = (typeof PLANNING_OBSTACLES)[number];

interface PlannableWork extends SkillNeeds {
  technicianId: string | null;
  subcontracted: boolean;
  plannedStart: Instant;
  plannedEnd: Instant;
  estimatedDurationMin: number;
}

/** With no `travelMin`, the journey is not considered. Null means that no road leads there. */
type ObstacleFinder = (shift: PlannableShift, travelMin?: number | null) => PlanningObstacle | null;

/** Tells what would keep this work out of a shift even if the shift were empty. */
export function obstacleFinder(work: PlannableWork): ObstacleFinder {
  const [opens, closes] = [work.plannedStart, work.plannedEnd].map(Date.parse);
  const duration = work.estimatedDurationMin * MINUTE_MS;
  const notWaived = work.requiredSkillIds.filter((id) => !work.overriddenSkillIds.includes(id));
  return ({ technician, away, dayStart, dayEnd, start, end }, travelMin = 0) => {
    const skillIds = technician.id === work.technicianId ? notWaived : work.requiredSkillIds;
    if (!technician.active || work.subcontracted !== (technician.employment === 'subcontractor'))
      return 'nobody';
    if (!skillIds.every((id) => technician.skillIds.includes(id))) return 'skills';
    if (opens >= dayEnd || closes < dayStart) return 'otherDays';
    if (away) return away;
    if (closes < start || Math.max(opens, start) >= end) return 'outsideShifts';
    if (Math.max(opens, start) + duration > end) return 'tooLong';
    if (travelMin === null) return 'unreachable';
    return start + travelMin * MINUTE_MS > Math.min(closes, end - duration) ? 'tooFar' : null;
  };
}

/** Of what stood in the way in each shift, the one to tell the dispatcher. A shift with none was full. */
export function decisiveObstacle(obstacles: readonly (PlanningObstacle | null)[]): PlanningObstacle {
  const met = new Set(obstacles.map((obstacle) => obstacle ?? 'full'));
  return PLANNING_OBSTACLES.findLast((obstacle) => met.has(obstacle)) ?? 'nobody';
}
