import type { Position } from '@roundbook/domain';
import { UNREACHABLE, type Travel } from '@roundbook/planner';
import { NO_ROUTE, type RoadMatrix } from '../../../platform/roads/matrix';
import { toLeg, type Leg, type Trip } from '../../roads/legs/travel-legs';
import { placeKey } from '../../roads/place-key';

/** Plans cut both time and distance: a kilometre weighs as much as this many seconds. */
const SECONDS_PER_KM = 60;

export function distinctPositions(positions: (Position | null)[]): Position[] {
  const known = positions.filter((position) => position !== null);
  return [...new Map(known.map((position) => [placeKey(position), position])).values()];
}

/** A matrix between distinct positions, read by position. */
export class RoadTable {
  private readonly places: Map<string, number>;

  constructor(
    positions: readonly Position[],
    private readonly matrix: RoadMatrix,
  ) {
    this.places = new Map(positions.map((position, place) => [placeKey(position), place]));
  }

  /** An unknown position is a last place, no distance from any other: rounds count such a leg as nothing. */
  placeOf(position: Position | null | undefined): number {
    return position ? this.places.get(placeKey(position))! : this.places.size;
  }

  holds(trip: { from: Position | null; to: Position | null }): trip is Trip {
    return [trip.from, trip.to].every((position) => position && this.places.has(placeKey(position)));
  }

  /** Between two places. Null when no road joins them. */
  minutes(from: number, to: number): number | null {
    const { size } = this.places;
    const seconds = from === size || to === size ? 0 : this.matrix.seconds[from * size + to];
    return seconds === NO_ROUTE ? null : Math.round(seconds / 60);
  }

  leg(trip: Trip): Leg {
    const cell = this.cell(trip);
    const [seconds, metres] = [this.matrix.seconds[cell], this.matrix.metres[cell]];
    return seconds === NO_ROUTE ? { failure: 'noRoute' } : toLeg({ seconds, metres });
  }

  /** Replaces a leg, and tells whether the new one takes longer. */
  correct(trip: Trip, leg: Leg): boolean {
    if ('failure' in leg && leg.failure === 'routingFailed') return false;
    const minutesOf = (each: Leg): number => ('failure' in each ? Infinity : each.minutes);
    const longer = minutesOf(leg) > minutesOf(this.leg(trip));
    const cell = this.cell(trip);
    this.matrix.seconds[cell] = 'failure' in leg ? NO_ROUTE : leg.minutes * 60;
    this.matrix.metres[cell] = 'failure' in leg ? NO_ROUTE : Math.round(leg.km * 1000);
    return longer;
  }

  /** In seconds, rounded to the whole minutes that rounds are scheduled with. */
  toTravel(): Travel {
    const { size } = this.places;
    const { seconds, metres } = this.matrix;
    const places = size + 1;
    const [times, costs] = [new Int32Array(places ** 2), new Int32Array(places ** 2)];
    for (let from = 0; from < size; from++) {
      for (let to = 0; to < size; to++) {
        const cell = from * size + to;
        const minutes = this.minutes(from, to);
        times[from * places + to] = minutes === null ? UNREACHABLE : minutes * 60;
        costs[from * places + to] =
          minutes === null ? UNREACHABLE : seconds[cell] + (metres[cell] * SECONDS_PER_KM) / 1000;
      }
    }
    return { places, times, costs };
  }

  private cell({ from, to }: Trip): number {
    return this.placeOf(from) * this.places.size + this.placeOf(to);
  }
}
