import { addDays, dateIn, toInstant, weekdayOf, type Instant, type LocalDate } from '../company-time';
import type { AbsenceStatus, Employment } from '../vocabulary';
import { scheduleRound, type RoundDay, type SchedulableStop, type StopTiming } from './round-schedule';
import { isDeployed } from './stages';
import { capacityMin, workloadMin } from './workload';

export const ASSIGNMENT_WARNING_KINDS = [
  'absenceApproved',
  'missingSkills',
  'absenceRequested',
  'dayOff',
  'clash',
  'outsideWindow',
  'overload',
  'employmentMismatch',
  'interruptsVisit',
] as const;
export type AssignmentWarningKind = (typeof ASSIGNMENT_WARNING_KINDS)[number];

export type AssignmentWarning =
  | { kind: 'missingSkills'; skillNames: string[] }
  /** The numbers of the interventions that it does not fit with. */
  | { kind: 'clash'; numbers: number[] }
  | { kind: 'overload'; loadMin: number; capacityMin: number }
  | { kind: 'employmentMismatch'; employment: Employment }
  | { kind: 'absenceApproved' | 'absenceRequested' | 'dayOff' | 'outsideWindow' | 'interruptsVisit' };

export interface AbsenceSpan {
  startDate: LocalDate;
  endDate: LocalDate;
  status: AbsenceStatus;
}

export interface Assignee {
  active: boolean;
  employment: Employment;
  skillIds: readonly string[];
  dailyHours: number;
  workingWeekdays: readonly number[];
  absences: readonly AbsenceSpan[];
}

export interface SkillNeeds {
  requiredSkillIds: readonly string[];
  overriddenSkillIds: readonly string[];
}

export interface CheckableStop extends SchedulableStop, SkillNeeds {
  id: string;
  number: number;
  subcontracted: boolean;
}

interface RoundChange {
  technician: Assignee;
  day: RoundDay;
  /** The technician's round as it is, and as it would be. */
  before: readonly CheckableStop[];
  after: readonly CheckableStop[];
}

interface ProposedAssignment extends RoundChange {
  interventionId: string;
  /** Another technician has already set out for it. */
  interruptsVisit: boolean;
}

export interface CheckSetting {
  now: Instant;
  timeZone: string;
  skillNames: ReadonlyMap<string, string>;
}

function firmest(statuses: readonly (AbsenceStatus | null)[]): 'approved' | 'requested' | null {
  return (['approved', 'requested'] as const).find((status) => statuses.includes(status)) ?? null;
}

/** The firmest absence that touches these days. Both ends count. */
export function absenceOver(
  absences: readonly AbsenceSpan[],
  from: LocalDate,
  to: LocalDate = from,
): 'approved' | 'requested' | null {
  const touching = absences.filter(({ startDate, endDate }) => startDate <= to && endDate >= from);
  return firmest(touching.map(({ status }) => status));
}

/** Work that ends at midnight sharp does not touch the next day. */
export function lastDayOfWork(end: Instant, timeZone: string): LocalDate {
  return dateIn(toInstant(Date.parse(end) - 1), timeZone);
}

/** The firmest absence that a change delays deployed work into, by making it end on a later day. */
export function absenceDelayedInto(
  { technician: { absences }, day, before, after }: RoundChange,
  { now, timeZone }: Omit<CheckSetting, 'skillNames'>,
): 'approved' | 'requested' | null {
  if (absences.length === 0) return null;
  const lastDays = (stops: readonly CheckableStop[]): LocalDate[] =>
    scheduleRound(stops, day, now).map(({ expectedEnd }) => lastDayOfWork(expectedEnd, timeZone));
  const lastDayBefore = new Map(lastDays(before).map((date, index) => [before[index].id, date]));
  const met = lastDays(after).map((date, index) => {
    const was = lastDayBefore.get(after[index].id) ?? date;
    return isDeployed(after[index].status) && date > was
      ? absenceOver(absences, addDays(was, 1), date)
      : null;
  });
  return firmest(met);
}

/** Required skills that the technician lacks and that nobody has waived. */
export function missingSkillIds(work: SkillNeeds, technician: Pick<Assignee, 'skillIds'>): string[] {
  return work.requiredSkillIds.filter(
    (id) => !technician.skillIds.includes(id) && !work.overriddenSkillIds.includes(id),
  );
}

const missesWindow = (timing: StopTiming): boolean => timing.lateRisks.includes('window');

function timeWarnings(
  { before, after, day }: ProposedAssignment,
  index: number,
  timings: StopTiming[],
  now: Instant,
): AssignmentWarning[] {
  const work = after[index];
  const outsideWindow = work.plannedStart >= day.end || missesWindow(scheduleRound([work], day, now)[0]);
  const timingsBefore = scheduleRound(before, day, now);
  const lateAnyway = before.filter((_, at) => missesWindow(timingsBefore[at])).map((stop) => stop.id);
  const pushedOut = after.filter(
    (stop, at) => at > index && missesWindow(timings[at]) && !lateAnyway.includes(stop.id),
  );
  const heldUpBy = !outsideWindow && missesWindow(timings[index]) ? [after[index - 1]] : [];
  const numbers = [...heldUpBy, ...pushedOut].map((stop) => stop.number);
  return [
    ...(numbers.length > 0 ? [{ kind: 'clash', numbers } as const] : []),
    ...(outsideWindow ? [{ kind: 'outsideWindow' } as const] : []),
  ];
}

/** Everything that a dispatcher should know before making an assignment, gravest first. */
export function checkAssignment(
  proposal: ProposedAssignment,
  { now, timeZone, skillNames }: CheckSetting,
): AssignmentWarning[] {
  const { technician, day, after } = proposal;
  const index = after.findIndex((stop) => stop.id === proposal.interventionId);
  const work = after[index];
  const timings = scheduleRound(after, day, now);
  const absence = firmest([
    absenceOver(technician.absences, day.date, lastDayOfWork(timings[index].expectedEnd, timeZone)),
    absenceDelayedInto(proposal, { now, timeZone }),
  ]);
  const missing = missingSkillIds(work, technician).map((id) => skillNames.get(id) ?? id);
  const load = { loadMin: workloadMin(after), capacityMin: capacityMin(technician) };

  const warnings: AssignmentWarning[] = [];
  if (absence === 'approved') warnings.push({ kind: 'absenceApproved' });
  if (missing.length > 0) warnings.push({ kind: 'missingSkills', skillNames: missing });
  if (absence === 'requested') warnings.push({ kind: 'absenceRequested' });
  if (!technician.workingWeekdays.includes(weekdayOf(day.date))) warnings.push({ kind: 'dayOff' });
  warnings.push(...timeWarnings(proposal, index, timings, now));
  if (load.loadMin > load.capacityMin) warnings.push({ kind: 'overload', ...load });
  if (work.subcontracted !== (technician.employment === 'subcontractor'))
    warnings.push({ kind: 'employmentMismatch', employment: technician.employment });
  if (proposal.interruptsVisit) warnings.push({ kind: 'interruptsVisit' });
  return warnings;
}

/** What stops work being released to a technician. An approved absence cannot be overridden. */
export function releaseObstacle(
  warnings: readonly AssignmentWarning[],
  overrides: readonly AssignmentWarningKind[],
): 'technicianAbsent' | 'overrideNeeded' | null {
  if (warnings.some(({ kind }) => kind === 'absenceApproved')) return 'technicianAbsent';
  return warnings.every(({ kind }) => overrides.includes(kind)) ? null : 'overrideNeeded';
}
