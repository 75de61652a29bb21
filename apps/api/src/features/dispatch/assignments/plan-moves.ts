import {
  checkAssignment,
  groupBy,
  isOver,
  isUnderWay,
  LIMITS,
  releaseObstacle,
  type CheckSetting,
  type Instant,
} from '@roundbook/domain';
import type { CompanyContext } from '../../../platform/context';
import { readSkillNames } from '../interventions/queries';
import { readRounds, roundId, roundsOf, type Round, type RoundKey } from '../rounds/read-rounds';
import { arrangeRounds } from './arrange';
import {
  changesHands,
  releases,
  type Move,
  type PlacementRefusal,
  type PlacementResult,
  type RoundOrder,
} from './move';

export type CheckedMove = Move & PlacementResult;

export interface MovePlan {
  moves: CheckedMove[];
  /** The rounds that change, as they will be once the moves with no refusal are made. */
  rounds: Round[];
}

export async function readCheckSetting({ db, now, company }: CompanyContext): Promise<CheckSetting> {
  return { now, timeZone: company.timeZone, skillNames: await readSkillNames(db) };
}

export function checkMove(move: Move, before: Round, after: Round, setting: CheckSetting): CheckedMove {
  const interventionId = move.work.id;
  const warnings = checkAssignment(
    {
      interventionId,
      technician: after.technician,
      day: after.day,
      before: before.stops,
      after: after.stops,
      interruptsVisit: isUnderWay(move.work.status),
    },
    setting,
  );
  return {
    ...move,
    interventionId,
    warnings,
    refusal: releases(move) ? releaseObstacle(warnings, move.overrides ?? []) : null,
  };
}

function outrightRefusal(move: Move, { technician, day }: Round, now: Instant): PlacementRefusal | null {
  const { status } = move.work;
  if (status === 'draft') return 'interventionIsDraft';
  if (isOver(status)) return 'interventionOver';
  if (isUnderWay(status) && !changesHands(move)) return 'interventionUnderWay';
  if (!technician.active) return 'technicianInactive';
  return day.end <= now ? 'dayInPast' : null;
}

function roundFinder(rounds: readonly Round[]): (key: RoundKey) => Round {
  const byId = new Map(rounds.map((round) => [roundId(round), round]));
  return (key) => byId.get(roundId(key))!;
}

function movesThatOverflow(moves: readonly Move[], roundOf: (key: RoundKey) => Round): Set<Move> {
  const moving = new Set(moves.map(({ work }) => work.id));
  return new Set(
    [...groupBy(moves, roundId).values()].flatMap((arrivals) => {
      const staying = roundOf(arrivals[0]).stops.filter(({ id }) => !moving.has(id));
      return arrivals.slice(Math.max(0, LIMITS.stopsPerRound - staying.length));
    }),
  );
}

function roundsTouched(moves: readonly Move[], orders: readonly RoundOrder[]): RoundKey[] {
  return [...moves, ...roundsOf(moves.map(({ work }) => work)), ...orders];
}

/**
 * Checks each move against the rounds as all the moves together would leave them, so that a swap
 * overloads nobody. A refusal changes those rounds, so the rest are then checked again.
 */
export async function planMoves(
  context: CompanyContext,
  moves: readonly Move[],
  orders: readonly RoundOrder[] = [],
): Promise<MovePlan> {
  const setting = await readCheckSetting(context);
  const stored = await readRounds(context, roundsTouched(moves, orders));
  const before = roundFinder(stored);
  const overflowing = movesThatOverflow(moves, before);
  let checked = moves.map((move): CheckedMove => ({
    ...move,
    interventionId: move.work.id,
    warnings: [],
    refusal: outrightRefusal(move, before(move), context.now) ?? (overflowing.has(move) ? 'roundFull' : null),
  }));

  const refused: CheckedMove[] = [];
  for (;;) {
    refused.push(...checked.filter(({ refusal }) => refusal));
    const remaining = checked.filter(({ refusal }) => !refusal);
    const touched = new Set(roundsTouched(remaining, orders).map(roundId));
    const rounds = await arrangeRounds(
      context,
      stored.filter((round) => touched.has(roundId(round))),
      remaining,
      orders,
    );
    const after = roundFinder(rounds);
    checked = remaining.map((move) => checkMove(move, before(move), after(move), setting));
    if (checked.every(({ refusal }) => !refusal)) return { moves: [...checked, ...refused], rounds };
  }
}
