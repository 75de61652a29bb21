import { execFile, spawn } from 'node:child_process';
import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { createReadStream, existsSync } from 'node:fs';
import { mkdir, mkdtemp, readdir, rename, rm, writeFile } from 'node:fs/promises';
import { dirname, join, resolve } from 'node:path';
import { createInterface } from 'node:readline';
import { promisify } from 'node:util';
import { tileCorners } from './bounds';
import { currentVersion, MANIFEST } from './manifest';

interface BuildOptions {
  onStep?: (step: string) => void;
  signal?: AbortSignal;
}

const VERSION_FOLDER = /^tiles-[0-9a-f]{16}$/;

/** What Valhalla logs as each long stage begins, and what we call it. */
const STAGES = [
  ['Parsing files for ways', 'Reading roads'],
  ['Parsing files for relations', 'Reading turn restrictions'],
  ['Parsing files for nodes', 'Reading junctions'],
  ['Creating graph edges', 'Joining roads'],
  ['Enhancing local graph', 'Working out speeds'],
  ['HierarchyBuilder', 'Preparing long trips'],
  ['Validating', 'Checking the result'],
];

async function versionOf(extract: string, signal?: AbortSignal): Promise<string> {
  const { VALHALLA_VERSION } = await import('@valhallajs/valhallajs');
  const hash = createHash('sha256').update(VALHALLA_VERSION);
  for await (const chunk of createReadStream(extract, { signal })) hash.update(chunk);
  return `tiles-${hash.digest('hex').slice(0, 16)}`;
}

/** We run the builder ourselves, as the package's command reports success when it is killed. */
async function builderPath(): Promise<string> {
  const cli = join(dirname(require.resolve('@valhallajs/valhallajs')), 'bin/valhalla-cli.js');
  const { stdout } = await promisify(execFile)(process.execPath, [cli, 'print_bin_path']);
  return join(stdout.trim(), 'valhalla_build_tiles');
}

async function buildTiles(extract: string, tileDir: string, { onStep, signal }: BuildOptions): Promise<void> {
  const config = { logging: { type: 'std_err', color: false }, mjolnir: { tile_dir: tileDir } };
  const builder = spawn(await builderPath(), ['--inline-config', JSON.stringify(config), resolve(extract)], {
    stdio: ['ignore', 'ignore', 'pipe'],
    signal,
  });
  let lastLine = '';
  createInterface(builder.stderr).on('line', (line) => {
    lastLine = line.trim();
    const stage = STAGES.findIndex(([logged]) => line.includes(`] ${logged}`));
    if (stage >= 0) onStep?.(`${stage + 1}/${STAGES.length} ${STAGES[stage][1]}`);
  });
  const [code, killedBy] = await once(builder, 'close');
  if (code !== 0) throw new Error(`Valhalla stopped (${killedBy ?? code}): ${lastLine}`);
  if ((await tileCorners(tileDir)).length === 0) throw new Error('The file holds no roads');
}

/**
 * Makes an OpenStreetMap extract the road data of `dir`, whole or not at all. The data that it replaces
 * stays until the next build, since running servers read it until they restart.
 */
export async function buildRoads(extract: string, dir: string, options: BuildOptions = {}): Promise<void> {
  const version = await versionOf(extract, options.signal);
  const previous = currentVersion(dir);
  if (version === previous) return;

  await mkdir(dir, { recursive: true });
  const scratch = await mkdtemp(resolve(dir, 'building-'));
  const target = join(dir, version);
  try {
    await buildTiles(extract, join(scratch, version), options);
    options.signal?.throwIfAborted();
    await rename(join(scratch, version), target).catch((error) => {
      // Another build of the same file got there first.
      if (!existsSync(target)) throw error;
    });
    await writeFile(join(scratch, MANIFEST), version);
    await rename(join(scratch, MANIFEST), join(dir, MANIFEST));
  } finally {
    await rm(scratch, { recursive: true, force: true, maxRetries: 3 });
  }

  for (const name of await readdir(dir)) {
    if (VERSION_FOLDER.test(name) && name !== version && name !== previous) {
      await rm(join(dir, name), { recursive: true, force: true });
    }
  }
}
