import { timetableOf, unique } from '@roundbook/domain';
import type { CompanyContext } from '../../../platform/context';
import { lockTechnicians } from '../../../platform/database/technician-locks';
import { readRounds, type Round, type RoundKey } from './read-rounds';
import { routeRounds } from './travel';

/** Stores each stop's place, estimates and start. Nobody edited those, so no version rises. */
export async function saveRounds(
  { db, now, announce }: CompanyContext,
  rounds: readonly Round[],
): Promise<void> {
  if (rounds.length === 0) return;
  const rows = rounds.flatMap(({ stops, day }) => {
    const timings = timetableOf(stops, day, now);
    return stops.map(({ id, notBefore = null, travelMinEst, travelKmEst, travelProblem }, index) => ({
      id,
      roundOrder: index + 1,
      scheduledStart: timings[index].expectedStart,
      notBefore,
      travelMinEst,
      travelKmEst,
      travelProblem,
    }));
  });
  await db.updateMany('interventions', rows);
  announce(['interventions'], unique(rounds.map(({ technicianId }) => technicianId)));
}

/** Brings the estimates and scheduled starts of these rounds up to date. */
export async function refreshRounds(context: CompanyContext, keys: readonly RoundKey[]): Promise<Round[]> {
  if (keys.length === 0) return [];
  const [, stored] = await Promise.all([
    lockTechnicians(context.db, unique(keys.map(({ technicianId }) => technicianId))),
    readRounds(context, keys),
  ]);
  const rounds = await routeRounds(context, stored);
  await saveRounds(context, rounds);
  return rounds;
}
