import type { Position } from '@roundbook/domain';
import type { Way } from './road-data';

/** Metres east and north of the district's middle. */
export type Point = [x: number, y: number];

export type Road = Omit<Way, 'points'> & { points: Point[] };

const MIDDLE = { lat: 48.13, lng: 1.63 };
const METRES_PER_DEGREE = 111_200;

export function toPosition([x, y]: Point): Position {
  return {
    lat: Number((MIDDLE.lat + y / METRES_PER_DEGREE).toFixed(6)),
    lng: Number((MIDDLE.lng + x / METRES_PER_DEGREE / Math.cos((MIDDLE.lat * Math.PI) / 180)).toFixed(6)),
  };
}

export function distance(a: Point, b: Point): number {
  return Math.hypot(a[0] - b[0], a[1] - b[1]);
}

export function nearest(points: Point[], to: Point): Point {
  return points.reduce((best, point) => (distance(point, to) < distance(best, to) ? point : best));
}

/** A number from 0 to 1 that looks random and is always the same for the same whole numbers. */
export function chance(...keys: number[]): number {
  const hash = keys.reduce((mixed, key) => {
    const spread = Math.imul(mixed ^ key, 0x9e3779b1);
    return Math.imul(spread ^ (spread >>> 15), 0x85ebca6b) ^ (spread >>> 13);
  }, 17);
  return (hash >>> 0) / 2 ** 32;
}

/** A country road's gentle bends between two points. */
export function winding(from: Point, to: Point): Point[] {
  const [dx, dy] = [to[0] - from[0], to[1] - from[1]];
  const steps = Math.ceil(distance(from, to) / 90);
  const between = Array.from({ length: Math.max(0, steps - 1) }, (_, step): Point => {
    const along = (step + 1) / steps;
    const aside = [1, 2, 3, 5, 8].reduce(
      (sum, waves) =>
        sum + ((chance(...from, ...to, waves) - 0.5) * 0.2 * Math.sin(waves * Math.PI * along)) / waves,
      0,
    );
    return [from[0] + dx * along - dy * aside, from[1] + dy * along + dx * aside];
  });
  return [from, ...between, to];
}
