import { setTimeout as sleep } from 'node:timers/promises';
import type { ApiError, ApiRequest, planningEndpoints, PlanRun } from '@roundbook/contract';
import { proposePlan } from '../../support/planning';
import type { Cast } from '../cast';
import { busyRound } from './dispatch';
import { on, type Samples } from './sample';

async function cover(cast: Cast) {
  const { technicianId, date } = (await busyRound(cast)).params;
  return { from: date, to: date, coverTechnicianId: technicianId, moveDeployed: false, seconds: 0.1 };
}

/** Waits its turn behind plans that earlier requests left running, and so leaves room for one more. */
async function finishedPlan(cast: Cast, body: ApiRequest<'startPlan'>['body']): Promise<PlanRun> {
  return proposePlan(cast.admin, body).catch(async (error: ApiError) => {
    if (error.code !== 'tooManyPlans') throw error;
    await sleep(100);
    return finishedPlan(cast, body);
  });
}

const onPlan = on(async (cast) => finishedPlan(cast, await cover(cast)));

export const planningSamples: Samples<typeof planningEndpoints> = {
  async startPlan(cast) {
    const body = await cover(cast);
    await finishedPlan(cast, body);
    return { body };
  },
  getPlan: onPlan,
  getPlanBoard: async (cast) => ({ ...(await onPlan(cast)), query: { from: cast.today, days: 2 } }),
  stopPlan: onPlan,
  applyPlan: onPlan,
  getBestOrder: busyRound,
};
