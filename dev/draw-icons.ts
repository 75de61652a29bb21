import path from 'node:path';
import { colors } from '@/theme';
import { BRAND_MARK } from '@/theme/brand-mark';
import sharp from 'sharp';

const { size, route, routeWidth, stops, stopRadius } = BRAND_MARK;

const mark = [
  `<path d="${route}" fill="none" stroke="${colors.primary.edge}" stroke-width="${routeWidth}" stroke-linecap="round" stroke-linejoin="round"/>`,
  ...stops.map(({ x, y }) => `<circle cx="${x}" cy="${y}" r="${stopRadius}" fill="${colors.white}"/>`),
].join('');

function ground(cornerRadius: number): string {
  return `<rect width="${size}" height="${size}" rx="${cornerRadius}" fill="${colors.night.DEFAULT}"/>`;
}

const pictures = [
  { name: 'icon', pixels: 1024, margin: 0, shapes: ground(0) + mark },
  { name: 'favicon', pixels: 96, margin: 0, shapes: ground(22) + mark },
  // Android crops an adaptive icon to its middle two thirds.
  { name: 'mark', pixels: 1024, margin: size / 4, shapes: mark },
];

for (const { name, pixels, margin, shapes } of pictures) {
  const box = [-margin, -margin, size + 2 * margin, size + 2 * margin].join(' ');
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${pixels}" height="${pixels}" viewBox="${box}">${shapes}</svg>`;
  void sharp(Buffer.from(svg)).toFile(path.join(__dirname, `../apps/mobile/assets/${name}.png`));
}
