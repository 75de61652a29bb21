// Fails if what `npm run build` and `npm run build:native` made holds anything of dev/ or test/, or is too heavy.
import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { gzipSync } from 'node:zlib';
import { CLIENTS } from '../dev/demo/catalogue';
import { CREW } from '../dev/demo/crew';
import { DISTRICT_ADDRESSES } from '../dev/district';
import { TEST_PASSWORD as DEMO_PASSWORD } from '../dev/test-logins';
import { TEST_PASSWORD } from './support/people';
import { REPOSITORY } from './support/server-process';

const BUNDLES = [
  'apps/api/dist',
  'apps/mobile/dist',
  'apps/mobile/dist-native/_expo/static/js/ios',
  'apps/mobile/dist-native/_expo/static/js/android',
];

const STAND_IN_SIGNS = [
  DEMO_PASSWORD,
  TEST_PASSWORD,
  '/dev/notifications',
  'FakeApi',
  DISTRICT_ADDRESSES[0].town,
  CREW[0].displayName,
  CLIENTS[0].name,
];

const MOST_KB = { script: 900, fonts: 160 };
const NOT_FOR_TECHNICIANS = ['BoardScreen', 'ReportsScreen', 'ConfigurationScreen', 'maplibregl-canvas'];

function filesIn(folder: string): { name: string; bytes: Buffer }[] {
  return readdirSync(path.join(REPOSITORY, folder), { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map(({ parentPath, name }) => ({ name, bytes: readFileSync(path.join(parentPath, name)) }));
}

function weigh(label: string, files: { bytes: Buffer }[], mostKb: number): void {
  const kb = Math.ceil(files.reduce((sum, { bytes }) => sum + gzipSync(bytes).length, 0) / 1000);
  assert(kb > 0 && kb < mostKb, `${label}: ${kb} kB gzipped, where under ${mostKb} kB is allowed`);
  console.log(`${label}: ${kb} kB gzipped`);
}

for (const bundle of BUNDLES) {
  const bytes = Buffer.concat(filesIn(bundle).map((file) => file.bytes));
  assert(
    bytes.includes('Invalid credentials'),
    `${bundle} cannot be searched: not even the app's own text is found`,
  );
  assert.deepEqual(
    STAND_IN_SIGNS.filter((sign) => bytes.includes(sign)),
    [],
    `${bundle} holds a stand-in`,
  );
  console.log(`${bundle}: no stand-in, demo data or test login`);
}

const web = filesIn('apps/mobile/dist');
const page = readFileSync(path.join(REPOSITORY, 'apps/mobile/dist/index.html'));
const scripts = web.filter(({ name }) => name.endsWith('.js'));
const first = scripts.filter(({ name }) => page.includes(name));
const home = scripts.filter((script) => first.includes(script) || script.bytes.includes('HomeScreen'));
const fonts = web.filter(({ name }) => name.endsWith('.ttf'));

weigh('Script for signing in', first, MOST_KB.script);
weigh('Script for a technician’s Home', home, MOST_KB.script);
weigh('Fonts and icons', fonts, MOST_KB.fonts);
for (const sign of NOT_FOR_TECHNICIANS) {
  assert(
    scripts.some((script) => !home.includes(script) && script.bytes.includes(sign)),
    `${sign} is no longer in a script that loads when needed`,
  );
}
