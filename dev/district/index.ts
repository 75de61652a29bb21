import { join } from 'node:path';
import type { Position } from '@roundbook/domain';
import { countryRoads } from './country-roads';
import { type Town, TOWNS } from './geography';
import { chance, toPosition } from './plane';
import { buildMadeUpRoads } from './road-data';
import { streetsOf } from './streets';

export interface DistrictAddress extends Position {
  /** "12 Mill Lane, 4100 Marlenne" */
  address: string;
  street: string;
  town: string;
}

const STREET_NAMES =
  `Market Bridge Mill Church Station Orchard Abbey Tanners Linden Foundry Castle Meadow Chapel Willow
  Granary Vineyard Quarry Weavers Fountain Poplar Priory Coopers Chestnut Garden Beacon Hazel Potters Windmill Spring`.split(
    /\s+/,
  );
const STREET_KINDS = ['Street', 'Road', 'Lane', 'Avenue', 'Way', 'Row'];
const SHARE_OF_BLOCKS = 0.3;

function addressesOf(town: Town): DistrictAddress[] {
  const housesSoFar = new Map<string, number>();
  return streetsOf(town).flatMap(({ line, points: [, , [x, y]] }) => {
    if (chance(x, y) > SHARE_OF_BLOCKS) return [];
    const street = `${STREET_NAMES.at(line % STREET_NAMES.length)} ${STREET_KINDS.at((line + town.name.length) % STREET_KINDS.length)}`;
    const house = (housesSoFar.get(street) ?? 0) + 1 + Math.floor(chance(y, x) * 24);
    housesSoFar.set(street, house);
    return {
      address: `${house} ${street}, ${town.postcode} ${town.name}`,
      street,
      town: town.name,
      ...toPosition([x + 10, y + 10]),
    };
  });
}

/** A few hundred addresses that a van can reach, always the same, with the towns mixed. */
export const DISTRICT_ADDRESSES: DistrictAddress[] = Object.values(TOWNS)
  .flatMap(addressesOf)
  .sort((a, b) => chance(a.lat * 1e6, a.lng * 1e6) - chance(b.lat * 1e6, b.lng * 1e6));

/** Builds the made-up district's road data, or reuses it, and returns its folder. */
export function districtRoadsDir(): Promise<string> {
  const roads = [...Object.values(TOWNS).flatMap(streetsOf), ...countryRoads()];
  return buildMadeUpRoads(
    roads.map((road) => ({ ...road, points: road.points.map(toPosition) })),
    join(__dirname, '../../.cache/district-roads'),
  );
}
