import { mkdtemp, readdir, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { buildRoads } from '../build';
import { currentVersion } from '../manifest';

let scratch;
let dir;

beforeEach(async () => {
  scratch = await mkdtemp(join(tmpdir(), 'roundbook-build-'));
  dir = join(scratch, 'roads');
});
afterEach(() => rm(scratch, { recursive: true }));

const street = (
  end,
) => `<osm version="0.6"><node id="1" lat="47.1" lon="2.1"/><node id="2" lat="47.1" lon="${end}"/>
  <way id="1"><nd ref="1"/><nd ref="2"/><tag k="highway" v="residential"/></way></osm>`;

async function build(content, { name = 'extract.osm', ...options } = {}) {
  await writeFile(join(scratch, name), content);
  await buildRoads(join(scratch, name), dir, options);
  return currentVersion(dir);
}

it('reports its progress, and keeps only the data that a running server may still read', async () => {
  const onStep = jest.fn();
  await build(street(2.11), { onStep });
  expect(onStep.mock.calls.map(([step]) => step[0]).join('')).toBe('1234567');

  const kept = [await build(street(2.12)), await build(street(2.13))];
  expect(await readdir(dir)).toEqual(['current', ...kept].sort());
});

it('leaves the data as it was when a build fails or is interrupted', async () => {
  const version = await build(street(2.11));
  const interruption = new AbortController();

  await expect(build('not a map', { name: 'broken.osm.pbf' })).rejects.toThrow('Valhalla stopped');
  await expect(build('<osm version="0.6"></osm>')).rejects.toThrow();
  await expect(
    build(street(2.12), { signal: interruption.signal, onStep: () => interruption.abort() }),
  ).rejects.toMatchObject({ name: 'AbortError' });

  expect(currentVersion(dir)).toBe(version);
  expect(await readdir(dir)).toEqual(['current', version]);
});
