import { randomUUID } from 'node:crypto';
import type { dispatchEndpoints, Intervention } from '@roundbook/contract';
import { addDays, ASSIGNMENT_WARNING_KINDS, startOfDay } from '@roundbook/domain';
import { addAssigned, addIntervention } from '../../support/dispatch';
import type { Cast } from '../cast';
import { everything, on, search, type Samples } from './sample';
import { newId } from './setup';

const planned = ({ admin, catalogue }: Cast): Promise<Intervention> => addIntervention(admin, catalogue);
export const assigned = ({ admin, catalogue, technician }: Cast): Promise<Intervention> =>
  addAssigned(admin, catalogue, technician);

function tomorrow({ today, admin }: Cast) {
  const { timeZone } = admin.company;
  return {
    plannedStart: startOfDay(addDays(today, 1), timeZone),
    plannedEnd: startOfDay(addDays(today, 2), timeZone),
  };
}

async function order(cast: Cast) {
  const { contract, sites, service } = cast.catalogue;
  const choices = {
    contractId: contract.id,
    siteId: sites[1].id,
    serviceId: service.id,
    technicianId: cast.technician.id,
  };
  return { ...tomorrow(cast), ...choices, requiredSkillIds: [await newId('Skill', cast)] };
}

function changing<const Body>({ id, version }: Intervention, body: Body) {
  return { params: { id }, body: { ...body, version } };
}

export async function busyRound(cast: Cast): Promise<{ params: { technicianId: string; date: string } }> {
  const { admin, catalogue, technician, today } = cast;
  for (const { id: siteId } of catalogue.sites.slice(1))
    await addAssigned(admin, catalogue, technician, { ...tomorrow(cast), siteId });
  return { params: { technicianId: technician.id, date: addDays(today, 1) } };
}

export const dispatchSamples: Samples<typeof dispatchEndpoints> = {
  createIntervention: async (cast) => ({ body: await order(cast) }),
  searchInterventions: search('bakery'),
  getIntervention: on(assigned),
  updateIntervention: async (cast) => changing(await planned(cast), await order(cast)),
  rescheduleIntervention: async (cast) => changing(await planned(cast), tomorrow(cast)),
  cancelIntervention: async (cast) => changing(await assigned(cast), { reason: 'Called off' }),

  listCandidates: async (cast) => ({ ...(await on(planned)(cast)), query: { date: cast.today } }),
  assignIntervention: async (cast) =>
    changing(await planned(cast), {
      operationId: randomUUID(),
      technicianId: cast.technician.id,
      overrides: ASSIGNMENT_WARNING_KINDS.slice(),
    }),
  unassignIntervention: async (cast) => changing(await assigned(cast), {}),
  pinIntervention: async (cast) => ({ ...(await on(assigned)(cast)), body: { pinned: true } }),

  getBoard: ({ today }) => ({ query: { from: today } }),
  listUnassigned: everything,
  getLiveOperations: everything,
  getRound: busyRound,
  recalculateRound: busyRound,
  async reorderRound(cast) {
    const round = await busyRound(cast);
    const seenOrder = (await cast.admin.api.getRound(round)).stops.map(({ id }) => id);
    return { ...round, body: { seenOrder, order: seenOrder.toReversed() } };
  },

  listDeployable: ({ catalogue }) => ({ query: { contractId: catalogue.contract.id } }),
  async deployInterventions({ admin, catalogue, technician }) {
    const { id, version } = await addIntervention(admin, catalogue, { technicianId: technician.id });
    return { body: { operationId: randomUUID(), items: [{ id, version }] } };
  },
};
