import { LIMITS } from '@roundbook/domain';
import { Unzip, UnzipInflate, zipSync } from 'fflate';
import { AppError } from '../../../platform/app-error';
import { checkExtent, tooManyRows } from './sheet-limits';

// Deflate expands a thousandfold at most, so one step never unpacks more than 8 MB.
const STEP_BYTES = 8 * 1024;
const EXCEL_ROWS = 1_048_576;
const BYTES_PER_EMPTY_CELL = 8;

const ROW_OR_CELL = /<(?:\w+:)?(row|c)\s[^<>]*>/g;
const ADDRESS = /\sr\s*=\s*["']([A-Z]*)([^"']*)/g;

function checkUnpackedSize(bytes: number): void {
  if (bytes > LIMITS.importUnpackedBytes)
    throw new AppError('workbookTooLarge', { megabytes: LIMITS.importUnpackedBytes / 2 ** 20 });
}

/** An archive's stated sizes refuse it early; as they may be false, the real bytes are counted too. */
function unpackXml(archive: Uint8Array): [string, Buffer][] {
  const parts: [string, Buffer][] = [];
  let unpacked = 0;
  const unzip = new Unzip((part) => {
    if (!/\.(xml|rels)$/.test(part.name)) return;
    checkUnpackedSize(unpacked + (part.originalSize ?? 0));
    const chunks: Uint8Array[] = [];
    part.ondata = (error, chunk, isLast) => {
      if (error) throw error;
      checkUnpackedSize((unpacked += chunk.length));
      chunks.push(chunk);
      if (isLast) parts.push([part.name, Buffer.concat(chunks)]);
    };
    part.start();
  });
  unzip.register(UnzipInflate);
  for (let at = 0; at < archive.length; at += STEP_BYTES)
    unzip.push(archive.subarray(at, at + STEP_BYTES), at + STEP_BYTES >= archive.length);
  return parts;
}

function columnNumber(letters: string): number {
  return [...letters].reduce((number, letter) => number * 26 + letter.charCodeAt(0) - 64, 0);
}

/** The reader fills in every empty cell up to the farthest value: billions, for one value in the far corner. */
function cellsSpanned(xml: string): number {
  let [rows, columns] = [0, 1];
  for (const [tag, name] of xml.matchAll(ROW_OR_CELL)) {
    for (const [, letters, digits] of tag.matchAll(ADDRESS)) {
      if (!(Number(digits) <= EXCEL_ROWS)) throw tooManyRows();
      if (name === 'row' || tag.endsWith('/>')) continue;
      [rows, columns] = [Math.max(rows, Number(digits)), Math.max(columns, columnNumber(letters))];
      checkExtent(rows, columns);
    }
  }
  return rows * columns;
}

/** The workbook packed again from the parts that were measured, so that the reader meets nothing else. */
export function boundedWorkbook(archive: Uint8Array): Uint8Array {
  const parts = unpackXml(archive);
  let cells = 0;
  for (const [, xml] of parts)
    checkUnpackedSize((cells += cellsSpanned(xml.toString('latin1'))) * BYTES_PER_EMPTY_CELL);
  return zipSync(Object.fromEntries(parts), { level: 0 });
}
