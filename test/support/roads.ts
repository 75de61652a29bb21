import { join } from 'node:path';
import type { Position } from '@roundbook/domain';
import { buildMadeUpRoads, type Way } from '../../dev/district/road-data';

/** Streets each way in the test town, 500 m apart. */
export const GRID_SIZE = 21;

/** A place in the test town's grid. Whole numbers from 0 to 20 are junctions; between them is on a road too. */
export function gridPosition(east: number, north: number): Position {
  return { lat: Number((47.05 + north * 0.0045).toFixed(6)), lng: Number((2.05 + east * 0.0066).toFixed(6)) };
}

export const PLACES = {
  depot: gridPosition(0, 0),
  /** 2 km east of the depot. */
  bakery: gridPosition(4, 0),
  /** 3 km north of the bakery. */
  school: gridPosition(4, 6),
  /** 5 km east of the school. */
  clinic: gridPosition(14, 6),
  /** The far corner, 20 km from the depot. */
  farm: gridPosition(20, 20),
  /** On roads that nothing joins to the town. */
  island: gridPosition(44, 4),
  /** Inside the map, 3 km from any road. */
  offRoad: gridPosition(10, 26),
  outsideMap: { lat: 40.4168, lng: -3.7038 },
} satisfies Record<string, Position>;

function grid(size: number, eastOffset: number): Way[] {
  const steps = Array.from({ length: size }, (_, step) => step);
  return steps
    .flatMap((street) => [
      steps.map((step) => gridPosition(eastOffset + step, street)),
      steps.map((step) => gridPosition(eastOffset + street, step)),
    ])
    .map((points) => ({ highway: 'tertiary', kmh: 30, points }));
}

let built: Promise<string> | undefined;

/** Road data for the test town, where a kilometre takes about two minutes. Test processes share it. */
export function testRoadsDir(): Promise<string> {
  built ??= buildMadeUpRoads(
    [...grid(GRID_SIZE, 0), ...grid(9, 40)],
    join(__dirname, '../../.cache/test-roads'),
  );
  return built;
}
