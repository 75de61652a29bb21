import type { planningEndpoints } from '@roundbook/contract';
import { proposePlan } from '../../support/planning';
import type { Cast } from '../cast';
import { busyRound } from './dispatch';
import { on, type Samples } from './sample';

async function cover(cast: Cast) {
  const { technicianId, date } = (await busyRound(cast)).params;
  return { from: date, to: date, coverTechnicianId: technicianId, moveDeployed: false, seconds: 0.1 };
}

const onPlan = on(async (cast) => proposePlan(cast.admin, await cover(cast)));

export const planningSamples: Samples<typeof planningEndpoints> = {
  startPlan: async (cast) => ({ body: await cover(cast) }),
  getPlan: onPlan,
  getPlanBoard: async (cast) => ({ ...(await onPlan(cast)), query: { from: cast.today, days: 2 } }),
  stopPlan: onPlan,
  applyPlan: onPlan,
  getBestOrder: busyRound,
};
