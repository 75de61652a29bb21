import type { InterventionInput } from '@roundbook/contract';
import { dateIn, defaultWorkDate, type AssignmentWarningKind } from '@roundbook/domain';
import type { Context } from '../../../platform/context';
import { placeInterventions } from '../assignments/place';
import { throwIfRefused } from '../assignments/refuse';
import { unassignInterventions } from '../assignments/unassign';
import { checkIsTechnician } from '../rounds/technicians';
import { amendInterventions } from './amend';
import type { Amendment } from './amendment';
import { checkChoices } from './check-choices';
import { insertInterventions } from './insert';
import { lockAsSeen } from './lock';
import { readIntervention, type FullWork } from './queries';

/** A draft remembers who it is meant for, but joins their round only once it is planned. */
async function earmarkDraft(
  { db, company }: Context,
  id: string,
  technicianId: string,
  plannedStart: string,
): Promise<void> {
  await db
    .table('interventions')
    .where({ id, status: 'draft' })
    .update({
      technicianId,
      scheduledDate: dateIn(plannedStart, company.timeZone),
      scheduledStart: plannedStart,
    });
}

export async function createIntervention(context: Context, input: InterventionInput): Promise<FullWork> {
  const { db, now, company } = context;
  const { technicianId } = input;
  await checkChoices(context, input);
  if (technicianId) await checkIsTechnician(context, technicianId);
  const [{ id, number }] = await insertInterventions(context, [input]);

  if (technicianId && input.status === 'draft')
    await earmarkDraft(context, id, technicianId, input.plannedStart);
  else if (technicianId) {
    const date = defaultWorkDate({ ...input, scheduledDate: null }, now, company.timeZone);
    const [result] = await placeInterventions(context, [
      { interventionId: id, technicianId, date, mode: 'pencil' },
    ]);
    await throwIfRefused(context, result, { number, technicianId });
  }
  return readIntervention(db, id);
}

export async function editIntervention(
  context: Context,
  edit: Amendment & { version: number; overrides: AssignmentWarningKind[] },
): Promise<FullWork> {
  const before = await lockAsSeen(context.db, edit.id, edit);
  const wanted = { ...before, ...edit };
  await checkChoices(context, wanted, before);
  if (edit.technicianId) await checkIsTechnician(context, edit.technicianId);
  if (edit.technicianId === null) await unassignInterventions(context, [edit.id]);

  const [result] = await amendInterventions(context, [edit], edit.overrides);
  await throwIfRefused(context, result, wanted);
  if (wanted.technicianId) await earmarkDraft(context, edit.id, wanted.technicianId, wanted.plannedStart);
  return readIntervention(context.db, edit.id);
}
