import { errorCatalogue, type UnmovedWork } from '@roundbook/contract';
import { LIMITS } from '@roundbook/domain';
import type { Context } from '../../../platform/context';
import { translate } from '../../../platform/translate';
import type { PlacementResult } from '../../dispatch/assignments/move';
import { amendInterventions, checkAmendments } from '../../dispatch/interventions/amend';
import type { Amendment } from '../../dispatch/interventions/amendment';
import { readInterventions } from '../../dispatch/interventions/queries';

async function unmovedIn(context: Context, results: PlacementResult[]): Promise<UnmovedWork[]> {
  const refusals = new Map(
    results.flatMap(({ interventionId, refusal }) => (refusal ? [[interventionId, refusal] as const] : [])),
  );
  const refused = await readInterventions(context.db, [...refusals.keys()]);
  return refused.map(({ id, number, siteLabel, technicianName }) => ({
    id,
    number,
    siteLabel,
    reason: translate(context.language, errorCatalogue[refusals.get(id)!], {
      number,
      technicianName,
      limit: LIMITS.stopsPerRound,
    }),
  }));
}

/** Applies the amendments that the rules of dispatch allow, and says why each other one was not. */
export async function amendInBulk(
  context: Context,
  amendments: readonly Amendment[],
): Promise<UnmovedWork[]> {
  return amendments.length === 0 ? [] : unmovedIn(context, await amendInterventions(context, amendments));
}

/** The work that `amendInBulk` would leave as it is. */
export async function unmovableWork(
  context: Context,
  amendments: readonly Amendment[],
): Promise<UnmovedWork[]> {
  return amendments.length === 0 ? [] : unmovedIn(context, await checkAmendments(context, amendments));
}
