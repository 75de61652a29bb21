import { absenceOver, compareKeys, missingSkillIds, type Position } from '@roundbook/domain';
import type { CompanyContext } from '../../../platform/context';
import type { Work } from '../interventions/queries';
import type { Round } from '../rounds/read-rounds';
import { lookUpTravel, tripsAround, type KnownTravel } from '../rounds/travel';

/** Routing into each of hundreds of rounds would take seconds, and nobody picks the farthest. */
const ROUNDS_ROUTED = 40;

/** Fit only for choosing what to route: no straight line is ever shown or billed. */
function separation(a: Position, b: Position): number {
  return Math.hypot(a.lat - b.lat, (a.lng - b.lng) * Math.cos((a.lat * Math.PI) / 180));
}

/** The trips that would fit this work into the most promising of these rounds. */
export async function lookUpDetours(
  context: CompanyContext,
  work: Work,
  rounds: readonly Round[],
): Promise<KnownTravel> {
  const site = work.position;
  if (!site) return new Map();
  const promise = ({ technician, date, stops }: Round): number[] => [
    Number(absenceOver(technician.absences, date) === 'approved'),
    missingSkillIds(work, technician).length,
    Math.min(
      ...[technician.start, ...stops].map((place) =>
        place?.position ? separation(site, place.position) : Infinity,
      ),
    ),
  ];
  const shortlist = rounds
    .map((round) => ({ round, key: promise(round) }))
    .sort((a, b) => compareKeys(a.key, b.key))
    .slice(0, ROUNDS_ROUTED);
  return lookUpTravel(
    context,
    shortlist.flatMap(({ round }) => tripsAround(work, round.stops, round)),
  );
}
