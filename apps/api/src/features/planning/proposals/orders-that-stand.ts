import type { Move, RoundOrder } from '../../dispatch/assignments/move';
import type { Round } from '../../dispatch/rounds/read-rounds';
import type { PlanChanges } from './stored-proposal';

/**
 * The proposed orders that overwrite nothing: since the plan saw the round, it was neither reordered
 * nor added to nor pinned, and all that was to leave it does. Any other round keeps its own order.
 * `current` holds the same rounds as `changes`, in the same order.
 */
export function ordersThatStand(
  { rounds, pinnedIds }: PlanChanges,
  current: Round[],
  moves: Move[],
): RoundOrder[] {
  const moving = new Set(moves.map(({ work }) => work.id));
  return rounds.filter(({ seenIds, interventionIds }, index) => {
    const { stops } = current[index];
    const ids = stops.map(({ id }) => id);
    return (
      ids.join() === seenIds.filter((id) => ids.includes(id)).join() &&
      ids.every((id) => moving.has(id) || interventionIds.includes(id)) &&
      stops.every(({ id, pinned }) => !pinned || pinnedIds.includes(id))
    );
  });
}
