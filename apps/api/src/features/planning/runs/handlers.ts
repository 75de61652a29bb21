import type { planEndpoints, PlanRun } from '@roundbook/contract';
import { addDays } from '@roundbook/domain';
import { AppError } from '../../../platform/app-error';
import type { Context } from '../../../platform/context';
import type { Handlers } from '../../../platform/http/handlers';
import { applyProposal } from '../proposals/apply-proposal';
import { explain } from '../proposals/explain';
import { readSituation } from '../solving/read-situation';
import { checkRequest } from './check-request';
import { PlanRunner } from './plan-runner';
import { insertRun, lockRun, readRun, readRunBoard } from './queries';

async function describeRun({ db, language }: Context, id: string): Promise<PlanRun> {
  const { proposal, ...run } = await readRun(db, id);
  if (!proposal) return { ...run, proposal };
  const leftOver = proposal.leftOver.map((work) => ({ ...work, explanation: explain(work, language) }));
  return { ...run, proposal: { ...proposal, leftOver } };
}

export const planHandlers: Handlers<typeof planEndpoints> = {
  async startPlan(context, { body }) {
    const { services, company } = context;
    await checkRequest(context, body);
    const situation = await readSituation(context, body);
    const id = await insertRun(context, body);
    context.afterCommit(() =>
      services.inBackground(() => new PlanRunner(services, company.id, id).run(situation)),
    );
    return describeRun(context, id);
  },

  getPlan: (context, { params }) => describeRun(context, params.id),

  async getPlanBoard({ db }, { params, query }) {
    const board = await readRunBoard(db, params.id);
    if (!board) throw new AppError('planNotReady');
    const end = addDays(query.from, query.days);
    return {
      technicians: board.technicians.map((technician) => ({
        ...technician,
        days: technician.days.filter(({ date }) => date >= query.from && date < end),
      })),
    };
  },

  async stopPlan(context, { params }) {
    await context.db.table('planRuns').where(params).update({ stopRequested: true });
    return describeRun(context, params.id);
  },

  async applyPlan(context, { params }) {
    const run = await lockRun(context.db, params.id);
    if (run.outcome) return run.outcome;
    if (!run.proposal) throw new AppError('planNotReady');
    const outcome = await applyProposal(context, run.proposal, run.changes);
    await context.db
      .table('planRuns')
      .where(params)
      .update({ status: 'applied', outcome: JSON.stringify(outcome) });
    return outcome;
  },
};
