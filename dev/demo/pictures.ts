import sharp from 'sharp';
import type { Dice } from './dice';

/** A switchboard on a wall, drawn to stand for a technician's photo. */
export function switchboardPhoto(dice: Dice): Promise<Buffer> {
  const breakers = Array.from({ length: 24 }, (_, index) => {
    const [x, y] = [190 + (index % 8) * 54, 130 + Math.floor(index / 8) * 125];
    return `<rect x="${x}" y="${y}" width="46" height="92" rx="4" fill="#f8f8f4" stroke="#999"/>
      <rect x="${x + 12}" y="${y + (dice.oneIn(6) ? 50 : 20)}" width="22" height="24" rx="3" fill="${dice.pick(['#222', '#222', '#2457a6', '#b3382c'])}"/>`;
  });
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="800" height="600">
    <rect width="800" height="600" fill="hsl(${dice.between(20, 220)},14%,58%)"/>
    <g transform="rotate(${dice.between(-3, 3)} 400 300)">
      <rect x="158" y="92" width="510" height="450" rx="14" opacity="0.25"/>
      <rect x="145" y="75" width="510" height="450" rx="14" fill="#dcdfe0"/>${breakers.join('')}
    </g></svg>`;
  return sharp(Buffer.from(svg)).jpeg().toBuffer();
}

export function scribble(dice: Dice): string {
  const loops = Array.from({ length: 11 }, (_, index) => {
    const x = 130 + index * 32;
    const reach = dice.between(30, 120) * (index % 2 ? 0.5 : -1);
    return `Q${x + dice.between(-50, 30)} ${140 + reach} ${x} ${dice.between(130, 150)}`;
  });
  return `M90 170${loops.join('')}M110 195Q300 165 510 180`;
}
