import {
  recurringPlanEndpoints,
  type PlanVisitChanges,
  type RecurringPlan,
  type RecurringPlanInput,
  type Wording,
} from '@roundbook/contract';
import { recurrenceWindow, windowClock } from '@roundbook/domain';
import { checkVersion, invalidField } from '../../../platform/app-error';
import type { Context } from '../../../platform/context';
import type { CompanyDb } from '../../../platform/database/company-db';
import { lockRecord, saveNextVersion } from '../../setup/records/writing';
import { amendInBulk } from '../bulk-work/amend-in-bulk';
import { checkBatchSize, checkChosen, chosenContract, chosenSiteIds } from '../bulk-work/choices';
import { createVisits, dueVisits, lockOpenVisits, withdrawStrayVisits } from './plan-visits';
import { readPlan, type StoredPlan } from './queries';

type SavedPlan = RecurringPlan & { visits: PlanVisitChanges };

const FIXED_CONTRACT: Wording = {
  en: 'A plan stays on its contract. Start a new plan instead',
  fr: 'Un plan reste sur son contrat. Créez plutôt un nouveau plan',
};

async function saveSites(
  db: CompanyDb,
  planId: string,
  clientId: string,
  input: RecurringPlanInput,
): Promise<void> {
  const siteIds = input.allSites ? [] : await chosenSiteIds(db, clientId, input);
  await db.table('recurring_plan_sites').where({ planId }).delete();
  await db.insertMany(
    'recurring_plan_sites',
    siteIds.map((siteId) => ({ planId, clientId, siteId })),
  );
}

/** Passes on only what changed in the plan, so that a visit keeps a dispatcher's other edits. */
async function amendOpenVisits(context: Context, before: StoredPlan, plan: StoredPlan): Promise<number> {
  const changed = (key: keyof StoredPlan): boolean => plan[key] !== before[key];
  const details = (['serviceId', 'instructions', 'bookedAhead'] as const).filter(changed);
  const movesWindow = (['startTime', 'endTime', 'windowDays'] as const).some(changed);
  if (details.length === 0 && !movesWindow) return 0;

  const clock = windowClock(context.company.timeZone);
  const amendments = (await lockOpenVisits(context, plan.id)).map(({ id, date }) => ({
    ...Object.fromEntries(details.map((key) => [key, plan[key]])),
    ...(movesWindow && clock.toPlanned(recurrenceWindow(plan, date))),
    id,
  }));
  return amendments.length - (await amendInBulk(context, amendments)).length;
}

async function alignVisits(context: Context, id: string, before?: StoredPlan): Promise<SavedPlan> {
  const plan = await readPlan(context, id);
  const withdrawn = await withdrawStrayVisits(context, plan);
  const amended = before ? await amendOpenVisits(context, before, plan) : 0;
  const due = await dueVisits(context, plan);
  checkBatchSize(due.length);
  await createVisits(context, plan, due);
  return { ...plan, visits: { created: due.length, amended, withdrawn } };
}

export async function createPlan(context: Context, input: RecurringPlanInput): Promise<SavedPlan> {
  const { db } = context;
  const { siteIds: _, ...columns } = input;
  const { clientId } = await chosenContract(db, input.contractId);
  await checkChosen(db, 'service', input.serviceId);
  const [{ id }] = await db.table('recurring_plans').insert({ ...columns, clientId }, ['id']);
  await saveSites(db, id, clientId, input);
  return alignVisits(context, id);
}

export async function updatePlan(
  context: Context,
  id: string,
  input: RecurringPlanInput & { version: number },
): Promise<SavedPlan> {
  const { db } = context;
  const { siteIds: _, ...columns } = input;
  await lockRecord(db, 'recurring_plans', id);
  const before = await readPlan(context, id);
  checkVersion(recurringPlanEndpoints.getRecurringPlan.response.parse(before), input.version);
  if (input.contractId !== before.contractId) throw invalidField('contractId', FIXED_CONTRACT);
  if (input.serviceId !== before.serviceId) await checkChosen(db, 'service', input.serviceId);
  await saveNextVersion(db, 'recurring_plans', id, columns);
  await saveSites(db, id, before.clientId, input);
  return alignVisits(context, id, before);
}

/** The row stays, as its visits refer to it. */
export async function removePlan(context: Context, id: string): Promise<{ withdrawn: number }> {
  await lockRecord(context.db, 'recurring_plans', id);
  const plan = await readPlan(context, id);
  await saveNextVersion(context.db, 'recurring_plans', id, { active: false, removed: true });
  return { withdrawn: await withdrawStrayVisits(context, { ...plan, active: false }) };
}
