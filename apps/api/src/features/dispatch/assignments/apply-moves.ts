import { indexById, isDeployed, missingSkillIds } from '@roundbook/domain';
import type { Context } from '../../../platform/context';
import { noteHistory, type HistoryNote } from '../interventions/history';
import type { Work } from '../interventions/queries';
import { saveRounds } from '../rounds/refresh-rounds';
import type { Technician } from '../rounds/technicians';
import { asArriving, changesHands, releases, type Move } from './move';
import { tellTechnicians } from './notices';
import type { CheckedMove, MovePlan } from './plan-moves';
import { releaseWork, withdrawWork } from './release';

function opensVisit(move: Move): boolean {
  return releases(move) && (changesHands(move) || !isDeployed(move.work.status));
}

function changesOnlyDay(move: Move): boolean {
  return !changesHands(move) && !opensVisit(move) && move.date !== move.work.scheduledDate;
}

function reschedulesVisit(move: Move): boolean {
  return releases(move) && !opensVisit(move) && (move.rescheduled || changesOnlyDay(move));
}

export function isNewsToTechnician(move: Move): boolean {
  return opensVisit(move) || reschedulesVisit(move);
}

function rowAfter(move: Move, technician: Technician): Partial<Work> & { id: string } {
  const { id, version, status, technicianId, scheduledDate, plannedStart, ...work } = asArriving(move);
  const waived = move.overrides?.includes('missingSkills') ? missingSkillIds(work, technician) : [];
  return {
    id,
    version: version + 1,
    status,
    technicianId,
    scheduledDate,
    // Saving its round then gives the real one.
    scheduledStart: plannedStart,
    overriddenSkillIds: [...work.overriddenSkillIds, ...waived],
  };
}

function notesOn(move: CheckedMove, { displayName: technicianName }: Technician): HistoryNote[] {
  const { interventionId: id, date, overrides = [] } = move;
  const warnings = move.warnings.filter(({ kind }) => overrides.includes(kind));
  const notes: HistoryNote[] = [];
  if (changesHands(move) && !releases(move)) notes.push({ id, type: 'pencilled', technicianName, date });
  if (changesOnlyDay(move)) notes.push({ id, type: 'moved', technicianName, date });
  if (warnings.length > 0) notes.push({ id, type: 'override', technicianName, warnings });
  return notes;
}

/** Makes the moves of a plan that were not refused. */
export async function applyMoves(context: Context, plan: MovePlan): Promise<void> {
  const moves = plan.moves.filter(({ refusal }) => !refusal);
  const technicians = indexById(plan.rounds.map(({ technician }) => technician));
  const technicianOf = (move: Move): Technician => technicians.get(move.technicianId)!;

  await withdrawWork(
    context,
    moves.filter(changesHands).map(({ work }) => work),
    'reassigned',
  );
  await context.db.updateMany(
    'interventions',
    moves.map((move) => rowAfter(move, technicianOf(move))),
  );
  await saveRounds(context, plan.rounds);
  await releaseWork(context, moves.filter(opensVisit).map(asArriving));
  await tellTechnicians(context, 'moved', moves.filter(reschedulesVisit).map(asArriving));
  await noteHistory(
    context,
    moves.flatMap((move) => notesOn(move, technicianOf(move))),
  );
}
