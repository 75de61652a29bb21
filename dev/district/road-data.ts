import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { buildRoads } from '@roundbook/api/src/platform/roads/build';
import type { Position } from '@roundbook/domain';

/** A made-up road. Two of them meet wherever they share a point. */
export interface Way {
  highway: 'trunk' | 'primary' | 'secondary' | 'tertiary' | 'unclassified' | 'residential';
  kmh: number;
  points: Position[];
}

function toOsmXml(ways: Way[]): string {
  const nodeIds = new Map<string, number>();
  const wayLines = ways.map(({ highway, kmh, points }, index) => {
    const refs = points.map(({ lat, lng }) => {
      const place = `lat="${lat.toFixed(6)}" lon="${lng.toFixed(6)}"`;
      if (!nodeIds.has(place)) nodeIds.set(place, nodeIds.size + 1);
      return `<nd ref="${nodeIds.get(place)}"/>`;
    });
    const tags = Object.entries({ highway, maxspeed: kmh }).map(
      ([key, value]) => `<tag k="${key}" v="${value}"/>`,
    );
    return `<way id="${index + 1}">${refs.join('')}${tags.join('')}</way>`;
  });
  const nodeLines = [...nodeIds].map(([place, id]) => `<node id="${id}" ${place}/>`);
  return ['<osm version="0.6">', ...nodeLines, ...wayLines, '</osm>'].join('\n');
}

/** Builds road data in `dir` as an operator would from a real extract, unless it is there already. */
export async function buildMadeUpRoads(ways: Way[], dir: string): Promise<string> {
  const scratch = await mkdtemp(join(tmpdir(), 'roundbook-roads-'));
  try {
    const extract = join(scratch, 'roads.osm');
    await writeFile(extract, toOsmXml(ways));
    await buildRoads(extract, dir);
    return dir;
  } finally {
    await rm(scratch, { recursive: true });
  }
}
