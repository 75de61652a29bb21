import type { rolloutsEndpoints } from '@roundbook/contract';
import { addDays } from '@roundbook/domain';
import { PLACES } from '../../support/roads';
import type { Cast } from '../cast';
import { everything, on, uniqueName, type Samples } from './sample';

function sheet({ today }: Cast): Buffer {
  const { lat, lng } = PLACES.farm;
  return Buffer.from(
    `Site,Address,Latitude,Longitude,Date\n${uniqueName()},1 Farm Road,${lat},${lng},${addDays(today, 3)}\n`,
  );
}

function siteSheet(cast: Cast) {
  return { query: { clientId: cast.catalogue.client.id }, file: sheet(cast) };
}

function terms({ catalogue }: Cast) {
  return { contractId: catalogue.contract.id, serviceId: catalogue.service.id };
}

function interventionSheet(cast: Cast) {
  return { query: terms(cast), file: sheet(cast) };
}

function forOneSite(cast: Cast) {
  return { ...terms(cast), name: uniqueName(), siteIds: [cast.catalogue.sites[0].id] };
}

function rollout(cast: Cast) {
  return { body: { ...forOneSite(cast), from: addDays(cast.today, 3), to: addDays(cast.today, 5) } };
}

function plan(cast: Cast) {
  return {
    body: {
      ...forOneSite(cast),
      rhythm: { frequency: 'monthly' as const, month: 1, on: { day: 15 } },
      startDate: cast.today,
    },
  };
}

const onRollout = on((cast) => cast.admin.api.createRollout(rollout(cast)));
const onPlan = on((cast) => cast.admin.api.createRecurringPlan(plan(cast)));

export const rolloutSamples: Samples<typeof rolloutsEndpoints> = {
  previewSiteImport: siteSheet,
  downloadRefusedSites: siteSheet,
  importSites: siteSheet,
  previewInterventionImport: interventionSheet,
  downloadRefusedInterventions: interventionSheet,
  importInterventions: (cast) => ({
    query: { ...terms(cast), rolloutName: uniqueName() },
    file: sheet(cast),
  }),
  downloadImportTemplate: () => ({ params: { kind: 'sites' } }),

  listContractSiteIds: ({ catalogue }) => ({ params: { id: catalogue.contract.id }, query: {} }),
  listRollouts: everything,
  getRollout: onRollout,
  listRolloutInterventions: async (cast) => ({ ...(await onRollout(cast)), query: {} }),
  createRollout: rollout,
  renameRollout: async (cast) => ({ ...(await onRollout(cast)), body: { name: uniqueName() } }),
  rescheduleRollout: async (cast) => ({
    ...(await onRollout(cast)),
    body: { move: { by: 'later', days: 2 } },
  }),
  cancelRollout: async (cast) => ({ ...(await onRollout(cast)), body: { reason: 'Called off' } }),

  listRecurringPlans: everything,
  getRecurringPlan: onPlan,
  removeRecurringPlan: onPlan,
  createRecurringPlan: plan,
  updateRecurringPlan: async (cast) => ({
    ...(await onPlan(cast)),
    body: { ...plan(cast).body, version: 1 },
  }),
};
