import type { PlanRequest, Wording } from '@roundbook/contract';
import { dateIn, daysBetween, LIMITS } from '@roundbook/domain';
import { AppError, invalidField } from '../../../platform/app-error';
import type { CompanyContext } from '../../../platform/context';
import type { CompanyDb } from '../../../platform/database/company-db';
import { countRunning } from './queries';

const UNKNOWN: Wording = { en: 'Could not be found', fr: 'Introuvable' };

async function checkChoices(
  db: CompanyDb,
  { interventionIds, rolloutId, coverTechnicianId }: PlanRequest,
): Promise<void> {
  const choices = [
    { field: 'interventionIds', ids: interventionIds, among: db.table('interventions') },
    { field: 'rolloutId', ids: rolloutId && [rolloutId], among: db.table('rollouts') },
    {
      field: 'coverTechnicianId',
      ids: coverTechnicianId && [coverTechnicianId],
      among: db.table('users').where({ role: 'technician' }),
    },
  ];
  for (const { field, ids, among } of choices) {
    if (ids && (await among.whereIn('id', ids).select('id')).length < ids.length)
      throw invalidField(field, UNKNOWN);
  }
}

async function checkWorkforce(db: CompanyDb, { from, to, coverTechnicianId }: PlanRequest): Promise<void> {
  const [{ count }] = await db.table('users').where({ role: 'technician', active: true }).count();
  if (count > LIMITS.planTechnicians && !coverTechnicianId)
    throw new AppError('planHasTooManyTechnicians', { limit: LIMITS.planTechnicians });
  const mostDays = Math.floor(LIMITS.planTechnicianDays / count);
  if (daysBetween(from, to) >= mostDays) throw new AppError('planHasTooManyDays', { limit: mostDays });
}

export async function checkRequest(
  { db, now, company, services }: CompanyContext,
  request: PlanRequest,
): Promise<void> {
  await checkChoices(db, request);
  if (request.from < dateIn(now, company.timeZone)) throw new AppError('dayInPast');
  if (!services.roads.available) throw new AppError('planNeedsRoads');
  await checkWorkforce(db, request);
  await db.lock('starting a plan');
  if ((await countRunning(db)) >= LIMITS.plansAtOnce)
    throw new AppError('tooManyPlans', { limit: LIMITS.plansAtOnce });
}
