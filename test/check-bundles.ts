// Fails if anything of dev/ or test/ is in what `npm run build` and `npm run build:native` made.
import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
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

for (const bundle of BUNDLES) {
  const files = readdirSync(path.join(REPOSITORY, bundle), { recursive: true, withFileTypes: true }).filter(
    (entry) => entry.isFile(),
  );
  const bytes = Buffer.concat(files.map(({ parentPath, name }) => readFileSync(path.join(parentPath, name))));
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
