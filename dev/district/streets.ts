import { northOfRiver, onSameBank, type Town } from './geography';
import { chance, type Point, type Road } from './plane';

const BLOCK_METRES = 165;
const RIVERSIDE_METRES = 90;

type Junction = [column: number, row: number];

function reachOf(town: Town): number {
  return Math.round(town.radius / BLOCK_METRES);
}

/** A grid, bent and turned until it no longer looks planned. */
function locate({ centre, tilt }: Town, [column, row]: Junction): Point {
  const phase = centre[0];
  const x = column + 0.9 * Math.sin(row / 3.1 + phase) + 0.35 * Math.sin(column / 1.3 + row / 2.2);
  const y = row + 0.8 * Math.sin(column / 3.7 + phase) + 0.35 * Math.sin(row / 1.2 - column / 2.6);
  return [
    centre[0] + (x * Math.cos(tilt) - y * Math.sin(tilt)) * BLOCK_METRES,
    centre[1] + (x * Math.sin(tilt) + y * Math.cos(tilt)) * BLOCK_METRES,
  ];
}

/** Where the two main streets leave the town. */
export function gatesOf(town: Town): Point[] {
  const reach = reachOf(town);
  return [-reach, reach].flatMap((end) => [locate(town, [end, 0]), locate(town, [0, end])]);
}

function isBuilt(town: Town, from: Junction, to: Junction): boolean {
  const bearing = Math.atan2(to[1], to[0]);
  const outline = 0.8 + 0.13 * Math.cos(4 * bearing) + 0.15 * Math.sin(3 * bearing + town.radius);
  const outwards = Math.hypot(from[0] + to[0], from[1] + to[1]) / 2 / (reachOf(town) * outline);
  const ends = [locate(town, from), locate(town, to)];
  return (
    outwards < 1 &&
    onSameBank(ends[0], ends[1]) &&
    ends.every((end) => Math.abs(northOfRiver(end)) > RIVERSIDE_METRES) &&
    chance(...town.centre, ...from, ...to) > 0.12 + 0.28 * outwards
  );
}

/** A town's streets, block by block: those that can be reached from its centre. */
export function streetsOf(town: Town): (Road & { line: number })[] {
  const streets: (Road & { line: number })[] = [];
  const junctions = new Map<string, Junction>([['0,0', [0, 0]]]);
  for (const [column, row] of junctions.values()) {
    for (const [east, north] of [
      [1, 0],
      [0, 1],
      [-1, 0],
      [0, -1],
    ]) {
      const next: Junction = [column + east, row + north];
      const forwards = east + north > 0;
      const [from, to]: Junction[] = forwards ? [[column, row], next] : [next, [column, row]];
      const isMain = (east ? row : column) === 0;
      if (isMain ? Math.hypot(...next) > reachOf(town) : !isBuilt(town, from, to)) continue;
      junctions.set(next.join(), next);
      if (!forwards) continue;
      streets.push({
        line: east ? 2 * row : 2 * column + 1,
        highway: isMain ? 'secondary' : 'residential',
        kmh: isMain ? 40 : 30,
        points: [0, 0.25, 0.5, 0.75, 1].map((along) =>
          locate(town, [column + east * along, row + north * along]),
        ),
      });
    }
  }
  return streets;
}
