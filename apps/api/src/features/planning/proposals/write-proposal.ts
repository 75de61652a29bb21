import { planEndpoints, type PlanFigures, type PlanMove, type PlanSlot } from '@roundbook/contract';
import { capacityMin, groupBy, hasSetOut, scheduleRound, type Instant } from '@roundbook/domain';
import { briefOf } from '../../dispatch/board/brief';
import { boardDay } from '../../dispatch/board/handlers';
import type { Work } from '../../dispatch/interventions/queries';
import { roundId, type Round } from '../../dispatch/rounds/read-rounds';
import { routeRound, tripId, tripsOf } from '../../dispatch/rounds/travel';
import { poseProblem } from '../solving/pose-problem';
import { RoadTable } from '../solving/road-table';
import type { Ground } from '../solving/search-tasks';
import { arrangedRounds, everyWork, type Arrangement, type Situation } from '../solving/situation';
import { diagnoser } from './diagnose';
import { figuresOf } from './figures';
import type { PlanChanges, StoredProposal } from './stored-proposal';

/** As JSON, so that the thread that answers requests has nothing to serialise. */
export type ProposalColumns = Record<'proposal' | 'board' | 'changes', string>;

type Slots = Map<string, PlanSlot & { missesSla: boolean }>;

const idsOf = ({ stops }: Round): string[] => stops.map(({ id }) => id);

function slotsOf(rounds: Round[], now: Instant): Slots {
  const entries = rounds.flatMap(({ technician, date, day, stops }) =>
    scheduleRound(stops, day, now).map(({ expectedStart: start, lateRisks }, index) => {
      const slot = { technicianId: technician.id, technicianName: technician.displayName, date, start };
      return [stops[index].id, { ...slot, missesSla: lateRisks.includes('deadline') }] as const;
    }),
  );
  return new Map(entries);
}

/** The rounds as applying the plan will leave them. Work that is planned afresh loses a time chosen on the board. */
function proposedRounds(situation: Situation, arrangement: Arrangement, roads: RoadTable): Round[] {
  const { freeIds } = poseProblem(situation, roads);
  return arrangedRounds(situation, arrangement).map((round) => {
    const trips = tripsOf(round).filter((trip) => roads.holds(trip));
    const stops = round.stops.map((stop) => (freeIds.has(stop.id) ? { ...stop, notBefore: null } : stop));
    return routeRound({ ...round, stops }, new Map(trips.map((trip) => [tripId(trip), roads.leg(trip)])));
  });
}

function figuresWithUnplaced(rounds: Round[], slots: Slots, situation: Situation): PlanFigures {
  const figures = figuresOf(rounds, situation.now);
  const fallingDue = everyWork(situation).filter(
    ({ id, slaDueAt }) => !slots.has(id) && slaDueAt <= situation.end,
  );
  return { ...figures, slaMisses: figures.slaMisses + fallingDue.length };
}

function changesOf({ rounds, waiting }: Situation, proposed: Round[]): PlanChanges {
  const timesOf = (round: Round): string =>
    round.stops.map(({ id, notBefore }) => `${id} ${notBefore}`).join();
  const stops = proposed.flatMap((round) => round.stops);
  return {
    rounds: proposed.flatMap((round, index) => {
      const { technicianId, date } = round;
      if (timesOf(round) === timesOf(rounds[index])) return [];
      return { technicianId, date, seenIds: idsOf(rounds[index]), interventionIds: idsOf(round) };
    }),
    pinnedIds: everyWork({ rounds, waiting }).flatMap(({ id, pinned }) => (pinned ? id : [])),
    heldToTimeIds: stops.flatMap(({ id, notBefore }) => (notBefore ? id : [])),
  };
}

export function writeProposal({
  situation,
  matrix,
  arrangement,
}: Ground & { arrangement: Arrangement }): ProposalColumns {
  const { rounds, now } = situation;
  const roads = new RoadTable(situation.positions, matrix);
  const proposed = proposedRounds(situation, arrangement, roads);
  const [before, after] = [rounds, proposed].map((each) => slotsOf(each, now));
  const diagnose = diagnoser(situation, roads);
  const asItWas = (work: Work): Omit<PlanMove, 'to' | 'missesSla'> => ({
    ...briefOf(work),
    from: before.get(work.id) ?? null,
  });

  const proposal: StoredProposal = {
    before: figuresWithUnplaced(rounds, before, situation),
    after: figuresWithUnplaced(proposed, after, situation),
    moves: proposed
      .flatMap(({ stops }) => stops.filter(({ status }) => !hasSetOut(status)))
      .map((work) => ({
        ...asItWas(work),
        to: after.get(work.id)!,
        missesSla: after.get(work.id)!.missesSla,
      }))
      .filter(({ from, to }) => !from || roundId(from) !== roundId(to) || from.start !== to.start),
    leftOver: everyWork(situation)
      .filter(({ id }) => !after.has(id))
      .map((work) => ({ ...asItWas(work), slaDueAt: work.slaDueAt, ...diagnose(work) }))
      .sort((a, b) => a.slaDueAt.localeCompare(b.slaDueAt)),
  };
  const technicians = [...groupBy(proposed, (round) => round.technicianId).values()].map((days) => ({
    ...days[0].technician,
    capacityMin: capacityMin(days[0].technician),
    days: days.map((round) => boardDay(round, undefined, now)),
  }));
  return {
    proposal: JSON.stringify(proposal),
    board: JSON.stringify(planEndpoints.getPlanBoard.response.parse({ technicians })),
    changes: JSON.stringify(changesOf(situation, proposed)),
  };
}
