import {
  ASSIGNMENT_WARNING_KINDS,
  defaultWorkDate,
  indexById,
  isOver,
  isUnderWay,
  workDateAfterRescheduling,
  type AssignmentWarningKind,
} from '@roundbook/domain';
import type { CompanyContext, Context } from '../../../platform/context';
import { endVisits } from '../../field/visits/open-and-end';
import { recordStatusEvents } from '../../field/visits/status-events';
import { applyMoves } from '../assignments/apply-moves';
import type { Move, PlacementRefusal, PlacementResult } from '../assignments/move';
import { planMoves, type MovePlan } from '../assignments/plan-moves';
import { roundsOf } from '../rounds/read-rounds';
import { refreshRounds } from '../rounds/refresh-rounds';
import { editedColumns, editOf, movesWindow, notesOnEdit, type Amendment, type Edit } from './amendment';
import { noteHistory } from './history';
import { lockInterventions } from './lock';
import { readInterventions, readPlaces, type FullWork } from './queries';
import { readTerms } from './terms';

/** No assignment check reads these. */
const PAPERWORK: Edit['changed'] = ['reference', 'instructions', 'bookedAhead'];
const EDITABLE_UNDER_WAY: Edit['changed'] = [...PAPERWORK, 'estimatedDurationMin'];

function refusalOf({ before, changed }: Edit): PlacementRefusal | null {
  if (isOver(before.status)) return 'interventionOver';
  // Its plan would take it for a stray, cancel it, and visit the first site after all.
  if (before.occurrenceDate && changed.includes('siteId')) return 'siteSetByPlan';
  const disturbsVisit = changed.some((field) => !EDITABLE_UNDER_WAY.includes(field));
  return isUnderWay(before.status) && disturbsVisit ? 'interventionUnderWay' : null;
}

/** An edit that bears on who can do the work, or when, goes through the checks of an assignment. */
function moveFor(edit: Edit, { now, company }: CompanyContext): Move | null {
  const { before, after: work, changed, technicianId } = edit;
  if (!technicianId || work.status === 'draft') return null;
  const joinsRound = technicianId !== before.technicianId || before.status === 'draft';
  if (!joinsRound && (isUnderWay(work.status) || changed.every((field) => PAPERWORK.includes(field))))
    return null;

  const date = (movesWindow(edit) ? workDateAfterRescheduling : defaultWorkDate)(work, now, company.timeZone);
  const move = { work, technicianId, date, mode: 'pencil', rescheduled: movesWindow(edit) } as const;
  if (joinsRound || movesWindow(edit) || date !== work.scheduledDate || !work.roundOrder) return move;
  return { ...move, index: work.roundOrder - 1, notBefore: work.notBefore };
}

async function readEdits(
  { db }: CompanyContext,
  works: readonly FullWork[],
  amendments: readonly Amendment[],
): Promise<Edit[]> {
  const amendmentsById = indexById(amendments);
  const wanted = works.map((work) => {
    const amendment = amendmentsById.get(work.id)!;
    const { contractId = work.contractId, serviceId = work.serviceId } = amendment;
    return { work, amendment, contractId, serviceId };
  });
  const termsOf = await readTerms(db, wanted);
  const places = await readPlaces(
    db,
    amendments.flatMap(({ siteId }) => siteId ?? []),
  );
  return wanted.map((each) =>
    editOf(each.work, each.amendment, termsOf(each), places.get(each.amendment.siteId ?? '')),
  );
}

async function saveEdits(context: Context, edits: readonly Edit[]): Promise<void> {
  // First, so that a visit which this edit takes away keeps the site and contract that it had.
  const reassigned = edits.filter(({ before, technicianId }) => technicianId !== before.technicianId);
  await endVisits(
    context,
    reassigned.map(({ before }) => before.id),
    'reassigned',
  );
  await context.db.updateMany('interventions', edits.map(editedColumns));
  await noteHistory(context, edits.flatMap(notesOnEdit));
  recordStatusEvents(
    context,
    edits.flatMap(({ before, after }) =>
      after.status === before.status ? [] : { interventionId: after.id, status: after.status },
    ),
  );
}

async function planAmendments(
  context: CompanyContext,
  works: readonly FullWork[],
  amendments: readonly Amendment[],
  overrides: readonly AssignmentWarningKind[],
): Promise<{ accepted: Edit[]; plan: MovePlan; results: PlacementResult[] }> {
  const edits = await readEdits(context, works, amendments);
  const moves = edits.filter((edit) => !refusalOf(edit)).flatMap((edit) => moveFor(edit, context) ?? []);
  // Pencilled work needs no override, and one recorded unseen would let Deploy pass a missing skill.
  const plan = await planMoves(
    context,
    moves.map((move) => (move.work.status === 'planned' ? move : { ...move, overrides })),
  );

  const results = new Map<string, Omit<PlacementResult, 'interventionId'>>();
  for (const edit of edits) results.set(edit.after.id, { refusal: refusalOf(edit), warnings: [] });
  for (const { work, refusal, warnings } of plan.moves) results.set(work.id, { refusal, warnings });
  const accepted = edits.filter(({ after }) => !results.get(after.id)?.refusal);
  return {
    accepted,
    plan,
    results: amendments.map(({ id }) => ({
      interventionId: id,
      ...(results.get(id) ?? { refusal: 'notFound', warnings: [] }),
    })),
  };
}

/** What `amendInterventions` would answer, with nothing locked or changed. */
export async function checkAmendments(
  context: CompanyContext,
  amendments: readonly Amendment[],
): Promise<PlacementResult[]> {
  const works = await readInterventions(
    context.db,
    amendments.map(({ id }) => id),
  );
  return (await planAmendments(context, works, amendments, ASSIGNMENT_WARNING_KINDS)).results;
}

/**
 * Edits or reschedules each intervention, or says why not and leaves it as it is. Work with a technician
 * follows its window. Unless `overrides` is narrowed, only an approved absence stops deployed work doing so.
 */
export async function amendInterventions(
  context: Context,
  amendments: readonly Amendment[],
  overrides: readonly AssignmentWarningKind[] = ASSIGNMENT_WARNING_KINDS,
): Promise<PlacementResult[]> {
  const works = await lockInterventions(
    context.db,
    amendments.map(({ id }) => id),
    amendments.flatMap(({ technicianId }) => technicianId ?? []),
  );
  const { accepted, plan, results } = await planAmendments(context, works, amendments, overrides);
  await saveEdits(context, accepted);
  await applyMoves(context, plan);
  await refreshRounds(
    context,
    roundsOf(accepted.filter((edit) => !moveFor(edit, context)).map(({ after }) => after)),
  );
  return results;
}
