import type { Deployable } from '@roundbook/contract';
import {
  absenceDuringWork,
  dateIn,
  deployObstacle,
  indexById,
  missingSkillIds,
  unique,
  type Instant,
  type LocalDate,
} from '@roundbook/domain';
import type { CompanyContext } from '../../../platform/context';
import { readSkillNames, type Work } from '../interventions/queries';
import { readTechnicians } from '../rounds/technicians';

/** Work pencilled in for a day that is over goes to the end of today's round. */
function outOfThePast(work: Work, now: Instant, today: LocalDate): Work {
  if (!work.scheduledStart || work.scheduledStart >= now) return work;
  if (work.scheduledDate === today) return { ...work, scheduledStart: now };
  return { ...work, scheduledDate: today, scheduledStart: now, roundOrder: null, notBefore: null };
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

  return works.map((stored) => {
    const work = outOfThePast(stored, now, today);
    const technician = technicians.get(work.technicianId ?? '');
    const missing = technician ? missingSkillIds(work, technician) : [];
    return {
      ...work,
      obstacle: deployObstacle(work, technician, company.timeZone),
      missingSkillNames: missing.flatMap((id) => skillNames.get(id) ?? []),
      absenceRequested: absenceDuringWork(work, technician?.absences ?? [], company.timeZone) === 'requested',
    };
  });
}
