import { setTimeout as sleep } from 'node:timers/promises';
import type { ApiRequest, PlanRun } from '@roundbook/contract';
import type { Person } from './people';

const hasEnded = ({ status }: PlanRun): boolean => status !== 'measuring' && status !== 'searching';

export async function followPlan(
  { api }: Person,
  { id }: { id: string },
  until = hasEnded,
): Promise<PlanRun> {
  for (;;) {
    const run = await api.getPlan({ params: { id } });
    if (until(run)) return run;
    await sleep(25);
  }
}

export async function proposePlan(office: Person, body: ApiRequest<'startPlan'>['body']): Promise<PlanRun> {
  return followPlan(office, await office.api.startPlan({ body }));
}
