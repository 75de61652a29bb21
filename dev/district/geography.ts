import type { Point, Road } from './plane';

export interface Town {
  name: string;
  postcode: string;
  centre: Point;
  radius: number;
  /** How far its streets are turned from north, in radians. */
  tilt: number;
}

export const TOWNS = {
  marlenne: { name: 'Marlenne', postcode: '4100', centre: [0, 300], radius: 2150, tilt: 0.18 },
  aubrey: { name: 'Saint Aubrey', postcode: '4120', centre: [-8600, 4700], radius: 1250, tilt: -0.4 },
  corvel: { name: 'Corvel', postcode: '4130', centre: [9300, 700], radius: 1400, tilt: -0.15 },
  lindow: { name: 'Lindow', postcode: '4140', centre: [2300, 7200], radius: 1000, tilt: -0.3 },
  tessaly: { name: 'Tessaly', postcode: '4150', centre: [-6900, -5200], radius: 1150, tilt: 0.45 },
  ombrey: { name: 'Ombrey', postcode: '4160', centre: [3100, -6300], radius: 950, tilt: 0.3 },
  fenwold: { name: 'Fenwold', postcode: '4171', centre: [-3400, 7600], radius: 520, tilt: 0.1 },
  harnes: { name: 'Little Harnes', postcode: '4172', centre: [8200, 6100], radius: 560, tilt: -0.5 },
  quillon: { name: 'Quillon', postcode: '4173', centre: [9400, -5300], radius: 560, tilt: 0.2 },
  brayle: { name: 'Brayle', postcode: '4174', centre: [-10300, 700], radius: 520, tilt: 0 },
} satisfies Record<string, Town>;

type TownKey = keyof typeof TOWNS;

export const LINKS: [TownKey, TownKey, Road['highway']][] = [
  ['marlenne', 'aubrey', 'primary'],
  ['marlenne', 'corvel', 'primary'],
  ['marlenne', 'lindow', 'secondary'],
  ['marlenne', 'ombrey', 'primary'],
  ['aubrey', 'fenwold', 'tertiary'],
  ['fenwold', 'lindow', 'tertiary'],
  ['lindow', 'harnes', 'tertiary'],
  ['harnes', 'corvel', 'secondary'],
  ['corvel', 'quillon', 'secondary'],
  ['quillon', 'ombrey', 'tertiary'],
  ['ombrey', 'tessaly', 'secondary'],
  ['marlenne', 'tessaly', 'secondary'],
  ['tessaly', 'brayle', 'tertiary'],
  ['brayle', 'aubrey', 'tertiary'],
];

/** The roads that leave the district. */
export const EXITS: [TownKey, Point][] = [
  ['aubrey', [-17_000, 8200]],
  ['corvel', [17_500, 1500]],
  ['lindow', [4300, 13_500]],
  ['ombrey', [4900, -12_500]],
  ['tessaly', [-14_500, -9500]],
];

/** Metres north of the river, which only Marlenne, Corvel and the Brayle road bridge. */
export function northOfRiver([x, y]: Point): number {
  return y - (-750 + 0.05 * x + 330 * Math.sin(x / 1250 + 1) + 110 * Math.sin(x / 470));
}

export function onSameBank(a: Point, b: Point): boolean {
  return northOfRiver(a) * northOfRiver(b) > 0;
}
