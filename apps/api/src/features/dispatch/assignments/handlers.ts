import type { assignmentEndpoints } from '@roundbook/contract';
import { atTime, defaultWorkDate } from '@roundbook/domain';
import type { Handlers } from '../../../platform/http/handlers';
import { lockAsSeen } from '../interventions/lock';
import { readIntervention } from '../interventions/queries';
import { checkIsTechnician } from '../rounds/technicians';
import { applyMoves, isNewsToTechnician } from './apply-moves';
import { findCandidates } from './candidates';
import { planMoves } from './plan-moves';
import { throwIfRefused } from './refuse';
import { unassignInterventions } from './unassign';

export const assignmentHandlers: Handlers<typeof assignmentEndpoints> = {
  async listCandidates(context, { params, query }) {
    const intervention = await readIntervention(context.db, params.id);
    const date = query.date ?? defaultWorkDate(intervention, context.now, context.company.timeZone);
    return { date, intervention, candidates: await findCandidates(context, intervention, date) };
  },

  async assignIntervention(context, { params, body }) {
    const { db, now, company, services } = context;
    const work = await lockAsSeen(db, params.id, body);
    await checkIsTechnician(context, body.technicianId);
    const date = body.date ?? defaultWorkDate(work, now, company.timeZone);
    const notBefore = body.notBefore && atTime(date, body.notBefore, company.timeZone);
    const plan = await planMoves(context, [{ ...body, work, date, notBefore }]);
    const [result] = plan.moves;
    await throwIfRefused(context, result, { number: work.number, technicianId: body.technicianId });
    await applyMoves(context, plan);

    const intervention = await readIntervention(db, work.id);
    return {
      intervention,
      warnings: result.warnings,
      notified: Boolean(services.notifier) && isNewsToTechnician(result),
    };
  },

  async unassignIntervention(context, { params, body }) {
    const { id } = await lockAsSeen(context.db, params.id, body);
    await unassignInterventions(context, [id]);
    return readIntervention(context.db, id);
  },

  async pinIntervention({ db }, { params, body }) {
    await db.table('interventions').where(params).whereNotNull('technicianId').update(body);
    return readIntervention(db, params.id);
  },
};
