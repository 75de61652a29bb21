import type { Round as RoundReply, roundEndpoints } from '@roundbook/contract';
import {
  absenceOver,
  capacityMin,
  inChosenOrder,
  sumBy,
  timetableOf,
  totalTravelKm,
  workloadMin,
  type Instant,
} from '@roundbook/domain';
import { AppError, invalidField } from '../../../platform/app-error';
import { lockTechnicians } from '../../../platform/database/technician-locks';
import type { Handlers } from '../../../platform/http/handlers';
import { delaysIntoAbsence } from './delays';
import { readRounds, type Round } from './read-rounds';
import { refreshRounds, saveRounds } from './refresh-rounds';
import { routeRounds } from './travel';

const NOT_THE_SAME_STOPS = {
  en: 'List each of the round’s stops once',
  fr: 'Indiquez une fois chaque arrêt de la tournée',
};

function describeRound({ technician, date, day, stops }: Round, now: Instant): RoundReply {
  const timings = timetableOf(stops, day, now);
  return {
    technician,
    date,
    absence: absenceOver(technician.absences, date),
    start: technician.start,
    stops: stops.map((stop, index) => ({
      ...stop,
      ...timings[index],
      scheduledStart: timings[index].expectedStart,
    })),
    totals: {
      travelMin: sumBy(stops, (stop) => stop.travelMinEst),
      travelKm: totalTravelKm(stops),
      workMin: sumBy(stops, (stop) => stop.estimatedDurationMin),
      loadMin: workloadMin(stops),
      capacityMin: capacityMin(technician),
    },
  };
}

export const roundHandlers: Handlers<typeof roundEndpoints> = {
  async getRound(context, { params }) {
    const [round] = await readRounds(context, [params]);
    return describeRound(round, context.now);
  },

  async reorderRound(context, { params, body: { seenOrder, order } }) {
    if (order.toSorted().join() !== seenOrder.toSorted().join())
      throw invalidField('order', NOT_THE_SAME_STOPS);
    await lockTechnicians(context.db, [params.technicianId]);
    const [round] = await readRounds(context, [params]);
    if (round.stops.map(({ id }) => id).join() !== seenOrder.join()) throw new AppError('roundChanged');
    // A time chosen on the board would hold up every stop now placed after it.
    const freed = round.stops.map((stop, index) =>
      order[index] === stop.id ? stop : { ...stop, notBefore: null },
    );
    const [reordered] = await routeRounds(context, [{ ...round, stops: inChosenOrder(freed, order) }]);
    if (delaysIntoAbsence(context, round.stops, reordered))
      throw new AppError('technicianAbsent', { technicianName: round.technician.displayName });
    await saveRounds(context, [reordered]);
    return describeRound(reordered, context.now);
  },

  async recalculateRound(context, { params }) {
    const [round] = await refreshRounds(context, [params]);
    return describeRound(round, context.now);
  },
};
