import { HEADER_SEARCH_ROWS, knownHeaderCount, sumBy, type SheetRow } from '@roundbook/domain';
import { CsvError, parse, type Options } from 'csv-parse/sync';
import { AppError } from '../../../platform/app-error';
import { checkExtent, LAST_ROW } from './sheet-limits';

// Commas come last: they lose a tie, as they are also found in addresses and decimals.
const SEPARATORS = ['\t', ';', '|', ','];
const SAMPLE_LENGTH = 64 * 1024;

const AS_PEOPLE_SAVE: Options = {
  record_delimiter: ['\r\n', '\n', '\r'],
  relax_column_count: true,
  relax_quotes: true,
  ltrim: true,
};

function decode(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new AppError('sheetNotUtf8');
  }
}

/** Spreadsheets save up to a million rows of bare separators below the data. */
function withoutEmptyEnd(text: string): string {
  let end = text.length;
  while (end > 0 && ' \t\r\n,;|'.includes(text[end - 1])) end--;
  const restOfLine = text.slice(end).search(/[\r\n]|$/);
  return text.slice(0, end + restOfLine);
}

/** The parser leaves the quotes on a cell that has a space after them. */
function numbered(records: string[][]): SheetRow[] {
  return records.map((cells, index) => ({
    row: index + 1,
    cells: cells.map((cell) => cell.replace(/^"(.*)" +$/s, '$1')),
  }));
}

/** The one that yields the most known headers, or else the most rows of one width. */
function chooseSeparator(text: string): string {
  const scores = SEPARATORS.map((delimiter) => {
    const options = { ...AS_PEOPLE_SAVE, delimiter, to: HEADER_SEARCH_ROWS, skip_records_with_error: true };
    const rows = numbered(parse(text.slice(0, SAMPLE_LENGTH), options));
    const widths = rows.map(({ cells }) => cells.length).filter((width) => width > 1);
    const alike = widths.map((width) => sumBy(widths, (other) => Number(other === width)));
    return Math.max(0, ...rows.map(knownHeaderCount)) * (HEADER_SEARCH_ROWS + 1) + Math.max(0, ...alike);
  });
  return SEPARATORS[scores.indexOf(Math.max(...scores))];
}

export function readCsv(bytes: Uint8Array): SheetRow[] {
  const text = withoutEmptyEnd(decode(bytes));
  const delimiter = chooseSeparator(text);
  const swallowsRows = (cell: string): boolean => /^"[^"]*[\r\n]/.test(cell) && cell.includes(delimiter);
  try {
    const rows = numbered(parse(text, { ...AS_PEOPLE_SAVE, delimiter, to: LAST_ROW + 1 }));
    for (const { row, cells } of rows) {
      checkExtent(row, cells.length);
      if (cells.some(swallowsRows)) throw new AppError('sheetQuoteBroken', { row });
    }
    return rows;
  } catch (error) {
    if (error instanceof CsvError) throw new AppError('sheetQuoteBroken', { row: Number(error.records) + 1 });
    throw error;
  }
}
