import type { PlanMove, PlanOutcome, SkippedWork } from '@roundbook/contract';
import { hasSetOut, indexById, isDeployed } from '@roundbook/domain';
import type { Context } from '../../../platform/context';
import { applyMoves } from '../../dispatch/assignments/apply-moves';
import { releases, type Move } from '../../dispatch/assignments/move';
import { tellTechnicians } from '../../dispatch/assignments/notices';
import { planMoves, type CheckedMove } from '../../dispatch/assignments/plan-moves';
import { unassignInterventions } from '../../dispatch/assignments/unassign';
import { briefOf } from '../../dispatch/board/brief';
import { lockInterventions } from '../../dispatch/interventions/lock';
import type { Work } from '../../dispatch/interventions/queries';
import { delaysIntoAbsence } from '../../dispatch/rounds/delays';
import { readRounds, roundId } from '../../dispatch/rounds/read-rounds';
import { ordersThatStand } from './orders-that-stand';
import type { PlanChanges, StoredProposal } from './stored-proposal';

const changesRound = ({ from, to }: PlanMove): boolean => !from || roundId(from) !== roundId(to);

function whatBefell(
  work: Work,
  seenVersion: number,
  { pinnedIds }: PlanChanges,
): SkippedWork['reason'] | null {
  if (work.status === 'cancelled') return 'cancelled';
  if (hasSetOut(work.status)) return 'begun';
  return work.version !== seenVersion || (work.pinned && !pinnedIds.includes(work.id)) ? 'changed' : null;
}

function asSkipped({ work, refusal, warnings }: CheckedMove): SkippedWork {
  const reason = refusal === 'technicianInactive' || refusal === 'dayInPast' ? refusal : 'noLongerFits';
  return { ...briefOf(work), reason, warnings };
}

/** The plan raised no warning, so one now means that something changed. Such a move is not made. */
async function makeCleanMoves(
  context: Context,
  wanted: Move[],
  changes: PlanChanges,
): Promise<{ made: Move[]; ordered: Set<string>; skipped: SkippedWork[] }> {
  const current = await readRounds(context, changes.rounds);
  const stopsOf = new Map(current.map((round) => [roundId(round), round.stops]));
  const keptInOrder = new Set<string>();
  const skipped: SkippedWork[] = [];
  for (let moves = wanted; ;) {
    const orders = ordersThatStand(changes, current, moves).filter(
      (order) => !keptInOrder.has(roundId(order)),
    );
    const ordered = new Set(orders.map(roundId));
    const plan = await planMoves(context, moves, orders);
    const troubled = plan.moves.filter(({ refusal, warnings }) => refusal || warnings.length > 0);
    const delayed = plan.rounds.filter(
      (round) =>
        ordered.has(roundId(round)) && delaysIntoAbsence(context, stopsOf.get(roundId(round))!, round),
    );
    if (troubled.length === 0 && delayed.length === 0) {
      await applyMoves(context, plan);
      return { made: moves, ordered, skipped };
    }
    for (const round of delayed) keptInOrder.add(roundId(round));
    skipped.push(...troubled.map(asSkipped));
    moves = plan.moves.filter((move) => !troubled.includes(move));
  }
}

export async function applyProposal(
  context: Context,
  proposal: StoredProposal,
  changes: PlanChanges,
): Promise<PlanOutcome> {
  const takenOff = proposal.leftOver.filter(({ from }) => from);
  const concerned = [...proposal.moves, ...takenOff];
  const works = indexById(
    await lockInterventions(
      context.db,
      concerned.map(({ id }) => id),
      changes.rounds.map(({ technicianId }) => technicianId),
    ),
  );
  const overtaken = indexById(
    concerned.flatMap(({ id, version }): SkippedWork[] => {
      const reason = whatBefell(works.get(id)!, version, changes);
      return reason ? [{ ...briefOf(works.get(id)!), reason, warnings: [] }] : [];
    }),
  );

  const unassignedIds = takenOff.map(({ id }) => id).filter((id) => !overtaken.has(id));
  await unassignInterventions(context, unassignedIds);

  const standing = proposal.moves.filter(({ id }) => !overtaken.has(id));
  const wanted = standing.flatMap((move): Move[] => {
    const work = works.get(move.id)!;
    const notBefore = changes.heldToTimeIds.includes(work.id) ? work.notBefore : null;
    const { technicianId, date } = move.to;
    return changesRound(move) || notBefore !== work.notBefore
      ? [{ work, technicianId, date, notBefore, mode: 'pencil' }]
      : [];
  });
  const { made, ordered, skipped } = await makeCleanMoves(context, wanted, changes);
  const staying = standing.filter((move) => !changesRound(move) && !skipped.some(({ id }) => id === move.id));
  const retimed = staying.filter(({ to }) => ordered.has(roundId(to))).map(({ id }) => works.get(id)!);
  const notRetimed = staying.filter(({ to }) => !ordered.has(roundId(to)));
  await tellTechnicians(
    context,
    'moved',
    retimed.filter(({ status }) => isDeployed(status)),
  );
  return {
    pencilled: made.filter((move) => !releases(move)).length,
    reassigned: made.filter(releases).length,
    retimed: retimed.length,
    unassigned: unassignedIds.length,
    notified: context.services.notifier !== undefined,
    skipped: [
      ...overtaken.values(),
      ...skipped,
      ...notRetimed.map((move): SkippedWork => ({ ...move, reason: 'roundChanged', warnings: [] })),
    ],
  };
}
