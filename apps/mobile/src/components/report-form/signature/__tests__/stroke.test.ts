import { reportContent } from '@roundbook/contract';
import { isSigned, LIMITS } from '@roundbook/domain';
import fc from 'fast-check';
import { extendStroke, hasInkFor, strokePath } from '../stroke';

const draw = (touches, padWidth = 600) =>
  strokePath(touches.reduce((stroke, [x, y]) => extendStroke(stroke, { x, y }, padWidth), []));

it('rounds the corner between two moves', () => {
  expect(
    draw([
      [0, 0],
      [100, 0],
      [100, 100],
    ]),
  ).toBe('M0 0Q100 0 100 50L100 100');
});

it('leaves a dot where a finger only rests', () => {
  expect(
    draw([
      [50, 50],
      [51, 50],
      [50, 51],
    ]),
  ).toBe('M50 50L50 50');
});

it('draws the same line on a pad of any size', () => {
  expect(
    draw(
      [
        [30, 30],
        [150, 60],
      ],
      300,
    ),
  ).toBe(
    draw(
      [
        [90, 90],
        [450, 180],
      ],
      900,
    ),
  );
});

it('stops at the edge when the finger slides off', () => {
  expect(
    draw([
      [-20, -5],
      [900, 400],
    ]),
  ).toBe('M0 0L600 240');
});

it('gives a signature that the server accepts, whatever the finger does', () => {
  const coordinate = fc.double({ min: -1000, max: 1000, noNaN: true });
  fc.assert(
    fc.property(fc.array(fc.tuple(coordinate, coordinate), { minLength: 1 }), (touches) => {
      const client = { signerName: 'Claire', path: draw(touches, 366) };
      const report = { values: {}, photos: {}, signatures: { client }, notes: '' };
      return isSigned(client) && reportContent.safeParse(report).success;
    }),
  );
});

it('runs out of ink at the longest signature that the server takes', () => {
  const dot = [{ x: 5, y: 5 }];
  const nearlyFull = 'M'.repeat(LIMITS.signaturePathLength - 'M5 5L5 5'.length);
  expect(hasInkFor(nearlyFull, dot)).toBe(true);
  expect(hasInkFor(`${nearlyFull}0`, dot)).toBe(false);
});
