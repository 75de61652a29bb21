import type { Rollout, rolloutEndpoints, ValidRequestOf } from '@roundbook/contract';
import { fitsContractTerm, windowClock } from '@roundbook/domain';
import { invalidField } from '../../../platform/app-error';
import type { Context } from '../../../platform/context';
import { checkBatchSize, checkChosen, chosenContract, chosenSiteIds } from '../bulk-work/choices';
import { insertInBulk } from '../bulk-work/insert-in-bulk';
import { NOTE_WORDINGS } from '../imports/note-wordings';
import { insertRollout, readRollout } from './queries';

export async function createRollout(
  context: Context,
  { body }: ValidRequestOf<typeof rolloutEndpoints.createRollout>,
): Promise<Rollout> {
  const { db, company } = context;
  const { name, contractId, serviceId, instructions, bookedAhead } = body;
  const contract = await chosenContract(db, contractId);
  await checkChosen(db, 'service', serviceId);
  if (!fitsContractTerm(body, contract)) throw invalidField('from', NOTE_WORDINGS.outsideContract);
  const siteIds = await chosenSiteIds(db, contract.clientId, body);
  checkBatchSize(siteIds.length);

  const rolloutId = await insertRollout(context, contract, name);
  const work = {
    contractId,
    serviceId,
    instructions,
    bookedAhead,
    rolloutId,
    ...windowClock(company.timeZone).toPlanned(body),
  };
  await insertInBulk(
    context,
    siteIds.map((siteId) => ({ ...work, siteId })),
  );
  return readRollout(context, rolloutId);
}
