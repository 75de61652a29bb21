import fc from 'fast-check';
import { bestOrder } from '..';
import { anyStop, anyTravel, jobAt, straightRoad } from './problems';

const anyTour = (minLength, maxLength) =>
  fc.record({
    travel: anyTravel,
    start: fc.nat(7),
    from: fc.nat(100),
    stops: fc.array(anyStop, { minLength, maxLength }),
  });

/** The lowest penalty over every order, or that of one given order. */
function bruteForce({ travel, start, from, stops }, order?) {
  function visit(at, time, visited, depth) {
    let lowest = depth === stops.length ? 0 : 1e9;
    for (let next = 0; next < stops.length; next++) {
      if (visited & (1 << next) || (order && order[depth] !== next)) continue;
      const { place, earliest, latest, duration, due } = stops[next];
      const arrival = time + travel.times[at * travel.places + place];
      const begin = arrival > earliest ? arrival : earliest;
      const here =
        (begin > latest ? 1e6 : 0) +
        (begin + duration >= due ? 1e4 : 0) +
        travel.costs[at * travel.places + place];
      const total = here + visit(place, begin + duration, visited | (1 << next), depth + 1);
      if (total < lowest) lowest = total;
    }
    return lowest;
  }
  return visit(start, from, 0, 0);
}

test.each([
  [0, 7, 150],
  [10, 10, 3],
])('with %i to %i stops, no order beats the one it gives', (fewest, most, numRuns) => {
  fc.assert(
    fc.property(anyTour(fewest, most), (tour) => {
      const { order, exact } = bestOrder(tour);
      expect(exact).toBe(true);
      expect(bruteForce(tour, order)).toBe(bruteForce(tour));
    }),
    { numRuns },
  );
});

test('an order that is as good as any other is left alone', () => {
  const stops = [jobAt(5), jobAt(5), jobAt(5)];
  expect(bestOrder({ travel: straightRoad(), start: 0, from: 0, stops }).order).toEqual([0, 1, 2]);
});

test('a long round is searched instead, and keeps a stop whose window cannot be met', () => {
  const places = Array.from({ length: 16 }, (_, step) => 1 + ((step * 7) % 16));
  const stops = places.map((place) => jobAt(place, { duration: 10, latest: place === 9 ? 0 : 480 }));
  const { order, exact } = bestOrder({ travel: straightRoad(), start: 0, from: 0, stops });
  expect(exact).toBe(false);
  expect(order.map((stop) => places[stop])).toEqual(places.toSorted((a, b) => a - b));
});
