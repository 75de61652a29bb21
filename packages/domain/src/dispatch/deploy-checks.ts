import { addMinutes, type Instant, type LocalDate } from '../company-time';
import {
  absenceOver,
  lastDayOfWork,
  missingSkillIds,
  type AbsenceSpan,
  type Assignee,
  type SkillNeeds,
} from './assignment-checks';

export const DEPLOY_OBSTACLES = [
  'noTechnician',
  'technicianInactive',
  'technicianAbsent',
  'missingSkills',
] as const;
type DeployObstacle = (typeof DEPLOY_OBSTACLES)[number];

interface ScheduledWork {
  scheduledDate: LocalDate | null;
  scheduledStart: Instant | null;
  estimatedDurationMin: number;
}

/** Any overlap counts, so a night job meets the next day's absence. */
export function absenceDuringWork(
  { scheduledDate, scheduledStart, estimatedDurationMin }: ScheduledWork,
  absences: readonly AbsenceSpan[],
  timeZone: string,
): 'approved' | 'requested' | null {
  if (!scheduledDate || !scheduledStart || absences.length === 0) return null;
  return absenceOver(
    absences,
    scheduledDate,
    lastDayOfWork(addMinutes(scheduledStart, estimatedDurationMin), timeZone),
  );
}

export function deployObstacle(
  work: ScheduledWork & SkillNeeds,
  technician: Pick<Assignee, 'active' | 'skillIds' | 'absences'> | undefined,
  timeZone: string,
): DeployObstacle | null {
  if (!technician) return 'noTechnician';
  if (!technician.active) return 'technicianInactive';
  if (absenceDuringWork(work, technician.absences, timeZone) === 'approved') return 'technicianAbsent';
  return missingSkillIds(work, technician).length > 0 ? 'missingSkills' : null;
}
