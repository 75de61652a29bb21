import { LIMITS } from '@roundbook/domain';
import { AppError } from '../../../platform/app-error';

/** Reading stops here, which leaves room for titles and for an empty row after each filled one. */
export const LAST_ROW = 2 * LIMITS.importRows + 100;

export function tooManyRows(): AppError {
  return new AppError('sheetTooLong', { limit: LIMITS.importRows });
}

export function checkExtent(row: number, column: number): void {
  if (row > LAST_ROW) throw tooManyRows();
  if (column > LIMITS.importColumns) throw new AppError('sheetTooWide', { limit: LIMITS.importColumns });
}
