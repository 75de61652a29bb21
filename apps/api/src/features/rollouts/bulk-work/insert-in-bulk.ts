import type { CompanyContext } from '../../../platform/context';
import { insertInterventions, type NewIntervention } from '../../dispatch/interventions/insert';

// Preparing more rows than this at a stretch keeps other requests waiting noticeably.
const SLICE = 2500;

export async function insertInBulk(
  context: CompanyContext,
  works: readonly NewIntervention[],
): Promise<void> {
  for (let at = 0; at < works.length; at += SLICE)
    await insertInterventions(context, works.slice(at, at + SLICE));
}
