import { EXITS, LINKS, northOfRiver, onSameBank, type Town, TOWNS } from './geography';
import { chance, distance, nearest, type Point, type Road, winding } from './plane';
import { gatesOf } from './streets';

const BYPASS_RADIUS = 3300;
const FARMS = 520;
const LONGEST_LANE = 2100;

function gateTowards(town: Town, other: Town): Point {
  const gates = gatesOf(town);
  const onItsBank = gates.filter((gate) => onSameBank(gate, other.centre));
  return nearest(onItsBank.length > 0 ? onItsBank : gates, other.centre);
}

function links(): Road[] {
  return LINKS.map(([from, to, highway]) => ({
    highway,
    kmh: highway === 'tertiary' ? 55 : 70,
    points: winding(gateTowards(TOWNS[from], TOWNS[to]), gateTowards(TOWNS[to], TOWNS[from])),
  }));
}

function roadsOut(): Road[] {
  return EXITS.map(([town, edge]) => ({
    highway: 'primary',
    kmh: 80,
    points: winding(nearest(gatesOf(TOWNS[town]), edge), edge),
  }));
}

/** Sweeps north of Marlenne from the Corvel road to the Saint Aubrey road, meeting the Lindow road. */
function bypass(roads: Road[]): Road {
  const { centre } = TOWNS.marlenne;
  const bearingOf = ([x, y]: Point): number => Math.atan2(x - centre[0], y - centre[1]);
  const junctions = roads
    .filter(({ points: [start] }) => distance(start, centre) < BYPASS_RADIUS && northOfRiver(start) > 0)
    .flatMap(({ points }) => points.filter((point) => distance(point, centre) > BYPASS_RADIUS).slice(0, 1))
    .sort((a, b) => bearingOf(a) - bearingOf(b));
  const arcs = junctions.slice(1).flatMap((to, index) => {
    const from = junctions[index];
    const between = Array.from({ length: 29 }, (_, step): Point => {
      const along = (step + 1) / 30;
      const bearing = bearingOf(from) + (bearingOf(to) - bearingOf(from)) * along;
      const sway = 260 * Math.sin(along * Math.PI) ** 2 * Math.cos(3 * bearing + 1.2);
      const radius = distance(from, centre) * (1 - along) + distance(to, centre) * along + sway;
      return [centre[0] + radius * Math.sin(bearing), centre[1] + radius * Math.cos(bearing)];
    });
    return [...between, to];
  });
  return { highway: 'trunk', kmh: 100, points: [junctions[0], ...arcs] };
}

function isOpenCountry(point: Point): boolean {
  return (
    Math.abs(northOfRiver(point)) > 150 &&
    Object.values(TOWNS).every((town) => distance(point, town.centre) > town.radius * 1.1)
  );
}

/** Each farm gets a lane to the nearest road, and one onwards where another road lies the other way. */
function lanes(roads: Road[]): Road[] {
  const network = roads.flatMap(({ points }) => points);
  return Array.from({ length: FARMS }).flatMap((_, index) => {
    const farm: Point = [(chance(index, 1) - 0.5) * 32_000, (chance(index, 2) - 0.47) * 24_000];
    const inReach = network.filter((point) => distance(point, farm) < LONGEST_LANE);
    if (inReach.length === 0) return [];
    const first = nearest(inReach, farm);
    const beyond = inReach.filter(
      (point) => distance(point, first) > 0.85 * (distance(point, farm) + distance(farm, first)),
    );
    const ways = [first, ...(beyond.length > 0 ? [nearest(beyond, farm)] : [])].map((end) =>
      winding(farm, end),
    );
    if (distance(first, farm) < 400 || !ways.flat().every(isOpenCountry)) return [];
    network.push(...ways.flat());
    return ways.map((points): Road => ({ highway: 'unclassified', kmh: 35, points }));
  });
}

export function countryRoads(): Road[] {
  const betweenTowns = links();
  const main = [...betweenTowns, bypass(betweenTowns), ...roadsOut()];
  return [...main, ...lanes(main)];
}
