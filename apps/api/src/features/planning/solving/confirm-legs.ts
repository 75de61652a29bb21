import type { Services } from '../../../platform/context';
import { inCompany } from '../../../platform/unit-of-work';
import { tripsOf } from '../../dispatch/rounds/travel';
import { travelLegs } from '../../roads/legs/travel-legs';
import { RoadTable } from './road-table';
import type { Ground, mendPlan } from './search-tasks';
import { arrangedRounds, type Arrangement } from './situation';

const MOST_MENDINGS = 4;

/**
 * Rounds are scheduled with routed legs, which now and then differ from the matrix by a minute.
 * This writes the plan's routed legs into the matrix, and mends whatever they make late.
 */
export async function confirmLegs(
  services: Services,
  companyId: string,
  ground: Ground,
  found: Arrangement,
): Promise<Arrangement> {
  const roads = new RoadTable(ground.situation.positions, ground.matrix);
  let arrangement = found;
  for (let mendings = 0; ; mendings++) {
    const trips = arrangedRounds(ground.situation, arrangement)
      .flatMap(tripsOf)
      .filter((trip) => roads.holds(trip));
    const legs = await inCompany(services, companyId, (context) => travelLegs(context, trips));
    const longer = trips.filter((trip, index) => roads.correct(trip, legs[index]));
    if (longer.length === 0 || mendings === MOST_MENDINGS) return arrangement;
    arrangement = await services.workers.run<typeof mendPlan>('mendPlan', { ...ground, arrangement });
  }
}
