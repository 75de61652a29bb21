import { AppError } from '../../platform/app-error';
import { readSheet, type Sheet, type SheetRequest } from './sheets/read-sheet';

export { planImport } from './imports/plan-import';

/** A thrown error loses its class between threads, so a refusal travels as a value. */
export async function readSheetOrRefuse(
  request: SheetRequest,
): Promise<Sheet | Pick<AppError, 'code' | 'details' | 'fields'>> {
  try {
    return await readSheet(request);
  } catch (error) {
    if (error instanceof AppError) return { ...error };
    throw error;
  }
}
