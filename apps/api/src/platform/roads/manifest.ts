import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

/** Names the folder of tiles in use. Replacing this one file switches to new road data. */
export const MANIFEST = 'current';

export function currentVersion(dir: string): string | null {
  const manifest = join(dir, MANIFEST);
  if (!existsSync(manifest)) return null;
  const version = readFileSync(manifest, 'utf8').trim();
  return version && existsSync(join(dir, version)) ? version : null;
}
