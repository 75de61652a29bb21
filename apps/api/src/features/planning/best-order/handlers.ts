import type { bestOrderEndpoints } from '@roundbook/contract';
import { hasSetOut, inChosenOrder } from '@roundbook/domain';
import type { bestOrder } from '@roundbook/planner';
import { AppError } from '../../../platform/app-error';
import type { Handlers } from '../../../platform/http/handlers';
import { readRounds } from '../../dispatch/rounds/read-rounds';
import { routeRounds } from '../../dispatch/rounds/travel';
import { figuresOf } from '../proposals/figures';
import { isUnroutable } from '../solving/open-round';
import { tourOf } from './tour';

export const bestOrderHandlers: Handlers<typeof bestOrderEndpoints> = {
  async getBestOrder(context, { params }) {
    const { services, now } = context;
    const [round] = await routeRounds(context, await readRounds(context, [params]));
    if (!services.roads.available) throw new AppError('planNeedsRoads');
    if (round.day.end <= now) throw new AppError('dayInPast');
    const open = round.stops.filter(({ status }) => !hasSetOut(status));
    const unroutable = open.find(isUnroutable);
    if (unroutable) throw new AppError('stopCannotBeRouted', { number: unroutable.number });

    const { order, exact } = await services.workers.run<typeof bestOrder>(
      'bestOrder',
      await tourOf(context, round, open),
    );
    const stops = inChosenOrder(
      round.stops,
      order.map((index) => open[index].id),
    );
    const [reordered] = await routeRounds(context, [{ ...round, stops }]);
    return {
      seenOrder: round.stops.map(({ id }) => id),
      order: stops.map(({ id }) => id),
      exact,
      before: figuresOf([round], now),
      after: figuresOf([reordered], now),
    };
  },
};
