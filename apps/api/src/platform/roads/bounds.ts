import { readdir } from 'node:fs/promises';
import type { MapBounds } from '@roundbook/contract';
import type { Position } from '@roundbook/domain';
import type { Engine } from './engine';
import { snapToRoads } from './snap';

/** The side of Valhalla's tiles at each level of its road hierarchy, from highways to streets. */
const TILE_DEGREES = [4, 1, 0.25];
const TILE_DIAGONAL_METRES = 40_000;

/** The corners of the finest tiles that hold a road. A tile's path spells its level and number. */
export async function tileCorners(tileDir: string): Promise<Position[]> {
  const tiles = (await readdir(tileDir, { recursive: true })).filter((path) => path.endsWith('.gph'));
  const level = tiles.reduce((finest, path) => Math.max(finest, Number(path[0])), 0);
  const side = TILE_DEGREES[level];
  return tiles
    .filter((path) => Number(path[0]) === level)
    .flatMap((path) => {
      const number = Number(path.slice(1).replace(/\D/g, ''));
      const lat = Math.floor(number / (360 / side)) * side - 90;
      const lng = (number % (360 / side)) * side - 180;
      return [
        { lat, lng },
        { lat: lat + side, lng: lng + side },
      ];
    });
}

function boundsOf(positions: Position[]): MapBounds {
  return positions.reduce(
    (box, { lat, lng }) => ({
      south: Math.min(box.south, lat),
      west: Math.min(box.west, lng),
      north: Math.max(box.north, lat),
      east: Math.max(box.east, lng),
    }),
    { south: 90, west: 180, north: -90, east: -180 },
  );
}

/** Tiles are some 25 km wide, so their outline is drawn in to the nearest roads. */
export async function findBounds(engine: Engine, tileDir: string): Promise<MapBounds> {
  const { south, west, north, east } = boundsOf(await tileCorners(tileDir));
  const outline = [south, (south + north) / 2, north].flatMap((lat) =>
    [west, (west + east) / 2, east].map((lng) => ({ lat, lng })),
  );
  const nearest = await snapToRoads(engine, outline, TILE_DIAGONAL_METRES);
  return boundsOf(outline.map((point, index) => nearest[index] ?? point));
}
