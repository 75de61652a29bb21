import { buffer } from 'node:stream/consumers';
import { parse } from 'csv-parse/sync';
import fc from 'fast-check';
import { csvStream } from '../csv';

const written = async (language, ...batches) => (await buffer(csvStream(language, batches))).toString();

it('writes commas and points in English, semicolons and commas in French, after a byte-order mark', async () => {
  const rows = [['Café; bar', 1.5, { decimal: '-43.80' }, null]];
  expect(await written('en', rows)).toBe('\uFEFF"Café; bar",1.5,-43.80,\r\n');
  expect(await written('fr', rows)).toBe('\uFEFF"Café; bar";1,5;-43,80;\r\n');
});

it.each(['=1+1', '+33 1', '-2+3', '@SUM(A1)'])('keeps %s as text', async (text) => {
  expect(await written('en', [[text]])).toBe(`\uFEFF'${text}\r\n`);
});

it('keeps a line break inside its cell', async () => {
  expect(await written('en', [['a\n=b']])).toBe('\uFEFF"a\n=b"\r\n');
});

it('writes a long file whole, with one byte-order mark', async () => {
  const rows = Array.from({ length: 1000 }, (_, index) => [index]);
  expect(await written('en', rows.slice(0, 600), rows.slice(600))).toBe(`\uFEFF${rows.join('\r\n')}\r\n`);
});

it('continues after an empty batch', async () => {
  expect(await written('en', [['a']], [], [['b']])).toBe('\uFEFFa\r\nb\r\n');
});

it.each([
  ['en', ','],
  ['fr', ';'],
])('writes text in %s that csv-parse reads back unchanged', async (language, delimiter) => {
  const text = fc.string({ unit: fc.constantFrom(...'é😀 ",;\t\r\n') }).map((suffix) => `a${suffix}`);
  await fc.assert(
    fc.asyncProperty(fc.array(fc.tuple(text, text), { minLength: 1 }), async (rows) => {
      expect(parse(await written(language, rows), { bom: true, delimiter })).toEqual(rows);
    }),
  );
});
