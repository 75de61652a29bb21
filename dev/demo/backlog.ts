import { insertInterventions } from '@roundbook/api/src/features/dispatch/interventions/insert';
import { addDays, addMinutes, atTime } from '@roundbook/domain';
import type { ServiceName } from './catalogue';
import { newOrder } from './jobs';
import type { World } from './world';

const CALL_OUTS = 14;

/** Work that has no technician yet: this morning's call-outs, a draft, a rollout and a recurring plan. */
export async function loadBacklog(world: World): Promise<void> {
  const { stage, dice, today, now, timeZone, services, contracts } = world;
  const callOuts = Array.from({ length: CALL_OUTS }, (_, index) => ({
    ...newOrder(world, dice.pick(services), [
      atTime(addDays(today, index % 2), '08:00', timeZone),
      atTime(addDays(today, 1), '16:00', timeZone),
    ]),
    status: index === 0 ? ('draft' as const) : ('planned' as const),
  }));
  await stage.within('dispatcher', addMinutes(now, -25), (context) => insertInterventions(context, callOuts));

  const serviceId = (wanted: ServiceName): string => services.find(({ name }) => name === wanted)!.id;
  const dispatcher = stage.as('dispatcher', now);
  await dispatcher.createRollout({
    body: {
      name: 'New payment terminals',
      contractId: contracts[0].id,
      serviceId: serviceId('Terminal swap'),
      allSites: true,
      from: addDays(today, 2),
      to: addDays(today, 9),
    },
  });
  const housing = contracts[contracts.length - 1];
  await dispatcher.createRecurringPlan({
    body: {
      name: 'Monthly alarm tests',
      contractId: housing.id,
      serviceId: serviceId('Fire alarm test'),
      siteIds: housing.sites.slice(0, 6).map(({ id }) => id),
      rhythm: { frequency: 'monthly', month: 1, on: { week: 'first', weekday: 1 } },
      startDate: addDays(today, 2),
    },
  });
}
