import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { buildMadeUpRoads } from '../../../../../../dev/district/road-data';
import { NO_ROUTE } from '../matrix';
import { openRoads } from '../roads';

const street = (lat, lng) => [
  { lat, lng },
  { lat, lng: lng + 0.01 },
];

it('measures the other trips when one site is overseas', async () => {
  const scratch = await mkdtemp(join(tmpdir(), 'roundbook-matrix-'));
  const [bourges, reunion] = [street(47.1, 2.4), street(-20.9, 55.4)];
  const ways = [bourges, reunion].map((points) => ({ highway: 'tertiary', kmh: 30, points }));
  const roads = openRoads(await buildMadeUpRoads(ways, scratch));
  try {
    const places = [...bourges, reunion[0]];
    const { metres } = await roads.matrix(places, places);
    expect([...metres.slice(0, 3)]).toEqual([0, expect.closeTo(758, -1), NO_ROUTE]);
  } finally {
    await roads.close();
    await rm(scratch, { recursive: true });
  }
});
