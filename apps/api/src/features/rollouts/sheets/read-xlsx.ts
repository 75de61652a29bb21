import { MINUTE_MS, toInstant, type SheetRow } from '@roundbook/domain';
import readWorkbook from 'read-excel-file/universal';
import { AppError } from '../../../platform/app-error';
import { boundedWorkbook } from './bounded-workbook';

export interface Tab {
  name: string;
  rows: SheetRow[];
}

const ZIP_SIGNATURE = Buffer.from('PK\x03\x04', 'latin1');
// A cell with only a time falls on the workbook's day zero, in 1899 or 1904.
const FIRST_REAL_DATE = '1905';
const EXCEL_DIGITS = 15;

export function isXlsx(bytes: Uint8Array): boolean {
  return ZIP_SIGNATURE.equals(bytes.subarray(0, ZIP_SIGNATURE.length));
}

/** A workbook's dates have no zone. The reader gives them as UTC, often a millisecond short. */
function dateText(date: Date): string {
  const minute = new Date(Math.round(date.getTime() / MINUTE_MS) * MINUTE_MS);
  if (Number.isNaN(minute.getTime())) return '########';
  const [day, time] = toInstant(minute).split('T');
  const clock = time.slice(0, 5);
  if (day < FIRST_REAL_DATE) return clock;
  return clock === '00:00' ? day : `${day} ${clock}`;
}

function cellText(value: unknown): string {
  if (value instanceof Date) return dateText(value);
  return String(typeof value === 'number' ? Number(value.toPrecision(EXCEL_DIGITS)) : (value ?? ''));
}

export async function readXlsx(bytes: Uint8Array): Promise<Tab[]> {
  try {
    const sheets = await readWorkbook(boundedWorkbook(bytes));
    return sheets.map(({ sheet, data }) => ({
      name: sheet,
      rows: data.map((cells, index) => ({
        row: index + 1,
        cells: cells.map((cell) => cellText(cell).toWellFormed()),
      })),
    }));
  } catch (error) {
    throw error instanceof AppError ? error : new AppError('workbookUnreadable');
  }
}
