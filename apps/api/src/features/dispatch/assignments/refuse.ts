import { LIMITS } from '@roundbook/domain';
import { AppError } from '../../../platform/app-error';
import type { CompanyContext } from '../../../platform/context';
import type { PlacementResult } from './move';

/** For a request about one intervention, a refusal is an error. */
export async function throwIfRefused(
  { db }: CompanyContext,
  { refusal, warnings }: PlacementResult,
  { number, technicianId }: { number: number; technicianId: string | null },
): Promise<void> {
  if (!refusal) return;
  const [technicianName]: string[] = await db
    .table('users')
    .where({ id: technicianId })
    .pluck('display_name');
  throw new AppError(refusal, { number, technicianName, warnings, limit: LIMITS.stopsPerRound });
}
