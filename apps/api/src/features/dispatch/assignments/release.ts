import { isDeployed, type Withdrawal } from '@roundbook/domain';
import type { CompanyContext } from '../../../platform/context';
import { endVisits, openVisits } from '../../field/visits/open-and-end';
import { recordStatusEvents } from '../../field/visits/status-events';
import type { Work } from '../interventions/queries';
import { tellTechnicians } from './notices';

/** Hands work to its technicians, each under a new visit. */
export async function releaseWork(context: CompanyContext, works: readonly Work[]): Promise<void> {
  if (works.length === 0) return;
  const visits = await openVisits(
    context,
    works.flatMap(({ id, technicianId }) => (technicianId ? { interventionId: id, technicianId } : [])),
  );
  recordStatusEvents(
    context,
    visits.map(({ id, interventionId }) => ({ interventionId, visitId: id, status: 'assigned' })),
  );
  await tellTechnicians(context, 'assigned', works);
}

/** Takes work back from its technicians. Those who only had it pencilled in never knew of it. */
export async function withdrawWork(
  context: CompanyContext,
  works: readonly Work[],
  why: Withdrawal,
): Promise<void> {
  const deployed = works.filter(({ status }) => isDeployed(status));
  if (deployed.length === 0) return;
  await endVisits(
    context,
    deployed.map(({ id }) => id),
    why,
  );
  await tellTechnicians(context, why, deployed);
}
