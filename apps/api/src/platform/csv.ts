import { Readable } from 'node:stream';
import type { Language } from '@roundbook/domain';

/** A decimal held as text, such as an amount, to be written as a number. */
export interface DecimalCell {
  decimal: string;
}

export type CsvCell = string | number | DecimalCell | null;

export const CSV_TYPE = 'text/csv; charset=utf-8';

const DIALECTS: Record<Language, { delimiter: string; decimalMark: string }> = {
  en: { delimiter: ',', decimalMark: '.' },
  fr: { delimiter: ';', decimalMark: ',' },
};

const BYTE_ORDER_MARK = '\uFEFF';
// Some spreadsheets read the full-width signs as formulas too.
const FORMULA_PREFIX = /^[=+\-@\t\r＝＋－＠]/;
// Any delimiter that a spreadsheet might assume, and not only the file's own.
const NEEDS_QUOTES = /[",;\t\r\n]/;

/** Replaces csv-stringify, which takes four times as long on a large export. */
function formatCell(cell: CsvCell, decimalMark: string): string {
  if (cell === null) return '';
  if (typeof cell === 'number') return String(cell).replace('.', decimalMark);
  if (typeof cell === 'object') return cell.decimal.replace('.', decimalMark);
  const text = FORMULA_PREFIX.test(cell) ? `'${cell}` : cell;
  return NEEDS_QUOTES.test(text) ? `"${text.replaceAll('"', '""')}"` : text;
}

/** CSV as Excel expects it in that language. Text that starts like a formula stays text. */
export function csvStream(
  language: Language,
  rowBatches: Iterable<CsvCell[][]> | AsyncIterable<CsvCell[][]>,
): Readable {
  const { delimiter, decimalMark } = DIALECTS[language];
  const formatRow = (row: CsvCell[]): string =>
    `${row.map((cell) => formatCell(cell, decimalMark)).join(delimiter)}\r\n`;

  async function* generateChunks(): AsyncGenerator<string> {
    yield BYTE_ORDER_MARK;
    for await (const rows of rowBatches) yield rows.map(formatRow).join('');
  }
  return Readable.from(generateChunks(), { objectMode: false });
}
