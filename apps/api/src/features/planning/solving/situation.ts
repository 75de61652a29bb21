import type { PlanRequest } from '@roundbook/contract';
import { hasSetOut, indexById, type Instant, type Position } from '@roundbook/domain';
import type { Work } from '../../dispatch/interventions/queries';
import type { Round } from '../../dispatch/rounds/read-rounds';

/** Everything that a plan is worked out from, as it stood when the plan was asked for. */
export interface Situation {
  request: PlanRequest;
  now: Instant;
  /** When the plan's last day ends. */
  end: Instant;
  rounds: Round[];
  /** Rounds too full or too far to be worth measuring, without their stops. */
  passedOver?: Round[];
  /** Work to plan that is on none of these rounds. */
  waiting: Work[];
  /** The work that the plan is about. Null when it is about everything on its days. */
  chosenIds: Set<string> | null;
  /** Every place that a round could pass, once. The road matrix follows this order. */
  positions: Position[];
  skillNames: Map<string, string>;
}

/** For each of a situation's rounds, the ids of all its stops, in order. */
export type Arrangement = string[][];

export function everyWork({ rounds, waiting }: Pick<Situation, 'rounds' | 'waiting'>): Work[] {
  return [...rounds.flatMap(({ stops }) => stops), ...waiting];
}

/** Where the technician goes on from: the last stop that they have begun, or where the round starts. */
export function originOf({ technician, stops }: Round): Position | null {
  return (stops.findLast(({ status }) => hasSetOut(status)) ?? technician.start)?.position ?? null;
}

export function arrangedRounds(situation: Situation, arrangement: Arrangement): Round[] {
  const works = indexById(everyWork(situation));
  return situation.rounds.map((round, index) => ({
    ...round,
    stops: arrangement[index].map((id) => works.get(id)!),
  }));
}
