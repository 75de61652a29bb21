// Cuts the app's fonts down to the Latin alphabets and to the icons that its source names.
const { copyFile, mkdir, readdir, readFile, writeFile } = require('node:fs/promises');
const path = require('node:path');
const everyIcon = require('@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/MaterialIcons.json');
const { fonts } = require('@roundbook/mobile/src/theme/tokens.json');
const subsetFont = require('subset-font');

const SOURCE = path.join(__dirname, '../apps/mobile/src');
const FONTS = path.join(__dirname, '../apps/mobile/assets/fonts');
const ICON_FONT = '@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/MaterialIcons.ttf';

// Any other character is drawn in the system's font.
const TEXT_RANGES = {
  latin: [0x20, 0x17f],
  romanian: [0x218, 0x21b],
  punctuation: [0x2000, 0x203a],
  currencies: [0x20a0, 0x20bf],
  arrows: [0x2190, 0x2195],
  mathematics: [0x2212, 0x2265],
};
const FEATURES = ['calt', 'ccmp', 'kern', 'locl', 'tnum'];
const LICENCE_NAME_IDS = [13, 14];

async function cut(font, codePoints) {
  const subset = await subsetFont(
    await readFile(require.resolve(font)),
    String.fromCodePoint(...codePoints),
    {
      keepFeatures: FEATURES,
      preserveNameIds: LICENCE_NAME_IDS,
    },
  );
  await writeFile(path.join(FONTS, path.basename(font)), subset);
}

async function iconsInUse() {
  const files = (await readdir(SOURCE, { recursive: true })).filter((file) =>
    /(?<!\.test)\.tsx?$/.test(file),
  );
  const source = (await Promise.all(files.map((file) => readFile(path.join(SOURCE, file), 'utf8')))).join();
  const quoted = new Set(source.match(/(?<=['"])[a-z\d-]+(?=['"])/g));
  return Object.fromEntries(Object.entries(everyIcon).filter(([name]) => quoted.has(name)));
}

async function main() {
  await mkdir(FONTS, { recursive: true });
  const characters = Object.values(TEXT_RANGES).flatMap(([first, last]) =>
    Array.from({ length: last - first + 1 }, (_, offset) => first + offset),
  );
  for (const name of Object.values(fonts)) {
    await cut(`@expo-google-fonts/inter/${name.replace('Inter_', '')}/${name}.ttf`, characters);
  }
  await copyFile(
    require.resolve('@expo-google-fonts/inter/LICENSE_FONT'),
    path.join(FONTS, 'Inter-licence.txt'),
  );

  const icons = await iconsInUse();
  await cut(ICON_FONT, Object.values(icons));
  await writeFile(path.join(SOURCE, 'theme/icons.json'), `${JSON.stringify(icons, null, 2)}\n`);
}

main();
