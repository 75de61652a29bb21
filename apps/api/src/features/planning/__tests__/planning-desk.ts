import { proposePlan } from '@roundbook/test/support/planning';
import { addSite } from '@roundbook/test/support/setup';
import { MONDAY, openDesk } from '../../dispatch/__tests__/desk';

export const PENCIL = { mode: 'pencil' };

export async function openPlanningDesk(server) {
  const desk = await openDesk(server);
  return {
    ...desk,
    plan: (request = {}) =>
      proposePlan(desk.dispatcher, { from: MONDAY, to: MONDAY, seconds: 30, ...request }),
    apply: ({ id }) => desk.api.applyPlan({ params: { id } }),
    pin: ({ id }) => desk.api.pinIntervention({ params: { id }, body: { pinned: true } }),
    stopsOf: async (technician, date = MONDAY) =>
      (await desk.roundOf(technician, date)).stops.map(({ id }) => id),
    siteAt: async (position) => ({
      siteId: (
        await addSite(desk.admin, desk.catalogue.client.id, { label: JSON.stringify(position), ...position })
      ).id,
    }),
  };
}

export const moveOf = ({ proposal }, { id }) => proposal.moves.find((move) => move.id === id);
export const leftOverOf = ({ proposal }, { id }) => proposal.leftOver.find((work) => work.id === id);
