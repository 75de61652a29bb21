import { indexById } from '@roundbook/domain';
import type { Context } from '../../../platform/context';
import { lockInterventions } from '../interventions/lock';
import { applyMoves } from './apply-moves';
import type { Move, PlacementResult, RoundOrder } from './move';
import { planMoves } from './plan-moves';

interface Placement extends Omit<Move, 'work'> {
  interventionId: string;
  /** The version that the dispatcher saw. */
  version?: number;
}

/** Pencils in or assigns each intervention, or says why not and leaves it as it is. */
export async function placeInterventions(
  context: Context,
  placements: readonly Placement[],
  roundOrders: readonly RoundOrder[] = [],
): Promise<PlacementResult[]> {
  const works = indexById(
    await lockInterventions(
      context.db,
      placements.map(({ interventionId }) => interventionId),
      [...placements, ...roundOrders].map(({ technicianId }) => technicianId),
    ),
  );
  const moves = placements.flatMap((placement) => {
    const work = works.get(placement.interventionId);
    return work && work.version === (placement.version ?? work.version) ? { ...placement, work } : [];
  });
  const plan = await planMoves(context, moves, roundOrders);
  await applyMoves(context, plan);

  const checked = new Map(plan.moves.map((move) => [move.interventionId, move]));
  return placements.map(({ interventionId }) => {
    const move = checked.get(interventionId);
    if (move) return { interventionId, refusal: move.refusal, warnings: move.warnings };
    return {
      interventionId,
      refusal: works.has(interventionId) ? 'versionConflict' : 'notFound',
      warnings: [],
    };
  });
}
