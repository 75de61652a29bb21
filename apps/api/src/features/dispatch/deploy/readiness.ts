import type { Deployable } from '@roundbook/contract';
import {
  absenceDuringWork,
  absenceOver,
  addDays,
  dateIn,
  deployObstacle,
  groupBy,
  indexById,
  missingSkillIds,
  scheduleRound,
  unique,
  type Instant,
  type LocalDate,
} from '@roundbook/domain';
import type { CompanyContext } from '../../../platform/context';
import { readSkillNames, type Work } from '../interventions/queries';
import { delaysIntoAbsence } from '../rounds/delays';
import { readRounds, roundId, roundsOf } from '../rounds/read-rounds';
import { readTechnicians } from '../rounds/technicians';

/** Work pencilled in for a day that is over goes to the end of today's round. */
function outOfThePast(work: Work, now: Instant, today: LocalDate): Work {
  if (!work.scheduledStart || work.scheduledStart >= now) return work;
  if (work.scheduledDate === today) return { ...work, scheduledStart: now };
  return { ...work, scheduledDate: today, scheduledStart: now, roundOrder: null, notBefore: null };
}

interface Timing {
  id: string;
  scheduledStart: Instant;
  delaysOthersIntoAbsence: boolean;
}

/** A stored start ages as the day goes by, so this works each one out again from its round. */
async function timeInRounds(context: CompanyContext, works: readonly Work[]): Promise<Timing[]> {
  const worksByRound = groupBy(works, (work) => roundId(roundsOf([work])[0]));
  return (await readRounds(context, roundsOf(works))).flatMap((round) => {
    const chosen = worksByRound.get(roundId(round))!;
    const stops = [...indexById([...round.stops, ...chosen]).values()];
    const timings = scheduleRound(stops, round.day, context.now);
    return chosen.map((work) => {
      const index = stops.indexOf(work);
      return {
        id: work.id,
        scheduledStart: timings[index].expectedStart,
        delaysOthersIntoAbsence: delaysIntoAbsence(context, stops.toSpliced(index, 1), { ...round, stops }),
      };
    });
  });
}

/** Each intervention as it would be deployed, with what would stop it. */
export async function withReadiness(
  context: CompanyContext,
  works: readonly Work[],
): Promise<(Work & Deployable)[]> {
  const { db, now, company } = context;
  const today = dateIn(now, company.timeZone);
  const technicianIds = unique(works.flatMap(({ technicianId }) => technicianId ?? []));
  const technicians = indexById(await readTechnicians(context, today, technicianIds));
  const skillNames = await readSkillNames(db);

  const current = works.map((work) => outOfThePast(work, now, today));
  const onEveOfAbsence = current.filter((work) =>
    roundsOf([work]).some(({ technicianId, date }) =>
      absenceOver(technicians.get(technicianId)!.absences, addDays(date, 1)),
    ),
  );
  const timings = indexById(await timeInRounds(context, onEveOfAbsence));

  return current.map((stored) => {
    const work = { ...stored, ...timings.get(stored.id) };
    const technician = technicians.get(work.technicianId ?? '');
    const missing = technician ? missingSkillIds(work, technician) : [];
    return {
      ...work,
      obstacle:
        deployObstacle(work, technician, company.timeZone) ??
        (work.delaysOthersIntoAbsence ? 'technicianAbsent' : null),
      missingSkillNames: missing.flatMap((id) => skillNames.get(id) ?? []),
      absenceRequested: absenceDuringWork(work, technician?.absences ?? [], company.timeZone) === 'requested',
    };
  });
}
