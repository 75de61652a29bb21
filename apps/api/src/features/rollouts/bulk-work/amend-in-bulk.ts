import { errorCatalogue, type UnmovedWork } from '@roundbook/contract';
import { LIMITS } from '@roundbook/domain';
import type { Context } from '../../../platform/context';
import { translate } from '../../../platform/translate';
import { amendInterventions } from '../../dispatch/interventions/amend';
import type { Amendment } from '../../dispatch/interventions/amendment';
import { readInterventions } from '../../dispatch/interventions/queries';

/** Applies the amendments that the rules of dispatch allow, and says why each other one was not. */
export async function amendInBulk(
  context: Context,
  amendments: readonly Amendment[],
): Promise<UnmovedWork[]> {
  if (amendments.length === 0) return [];
  const results = await amendInterventions(context, amendments);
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
