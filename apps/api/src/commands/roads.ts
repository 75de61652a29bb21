import { resolve } from 'node:path';
import { buildRoads } from '../platform/roads/build';

async function main(files: string[]): Promise<void> {
  if (files.length !== 1) throw new Error('Name one OpenStreetMap extract: npm run roads -- FILE.osm.pbf');

  const dir = resolve(process.env.ROADS_DIR || 'roads');
  const interruption = new AbortController();
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => interruption.abort());

  // npm runs scripts from the project's root, and passes on where it was called.
  const extract = resolve(process.env.INIT_CWD ?? '', files[0]);
  await buildRoads(extract, dir, { onStep: console.log, signal: interruption.signal });
  console.log(`The road data is ready in ${dir}. Restart the server to use it.`);
}

main(process.argv.slice(2)).catch((error: Error) => {
  console.error(`${error.message}\nThe road data was left as it was.`);
  process.exitCode = 1;
});
