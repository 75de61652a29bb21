import { randomUUID } from 'node:crypto';
import type { RecordKind, setupEndpoints } from '@roundbook/contract';
import { addDays } from '@roundbook/domain';
import { PLACES } from '../../support/roads';
import { field } from '../../support/setup';
import type { Cast } from '../cast';
import { everything, nothing, on, search, uniqueName, type Samples } from './sample';

type SetupSamples = Samples<typeof setupEndpoints>;
type Verb = 'get' | 'create' | 'update' | 'archive' | 'restore' | 'delete';

const BODIES = {
  Skill: async () => ({ name: uniqueName() }),
  Service: async (cast: Cast) => ({
    name: uniqueName(),
    defaultDurationMin: 45,
    requiredSkillIds: [await newId('Skill', cast)],
  }),
  Client: async () => ({ name: uniqueName(), billingRef: 'B-1' }),
  Contract: async ({ catalogue }: Cast) => ({
    clientId: catalogue.client.id,
    name: uniqueName(),
    slaHours: 24,
    hourlyRate: '61.00',
    overtimeRate: '90.00',
    travelRatePerKm: '0.50',
    startDate: '2020-01-01',
  }),
  Site: async ({ catalogue }: Cast) => ({
    clientId: catalogue.client.id,
    label: uniqueName(),
    address: '1 Farm Road',
    ...PLACES.farm,
  }),
  Template: async (cast: Cast) => ({
    name: uniqueName(),
    clientId: cast.catalogue.client.id,
    contractId: cast.catalogue.contract.id,
    serviceId: await newId('Service', cast),
    fields: [field('state', 'choice', { options: ['Good', 'Worn'] })],
  }),
};

export async function newId(kind: RecordKind, cast: Cast): Promise<string> {
  return (await cast.admin.api[`create${kind}`]({ body: (await BODIES[kind](cast)) as never })).id;
}

function recordSamples<Kind extends RecordKind>(
  kind: Kind,
): Pick<SetupSamples, `list${Kind}s` | `${Verb}${Kind}`> {
  const onNew = on(async (cast) => ({ id: await newId(kind, cast) }));
  return {
    [`list${kind}s`]: search('a'),
    [`get${kind}`]: onNew,
    [`create${kind}`]: async (cast: Cast) => ({ body: await BODIES[kind](cast) }),
    [`update${kind}`]: async (cast: Cast) => ({
      ...(await onNew(cast)),
      body: { ...(await BODIES[kind](cast)), version: 1 },
    }),
    [`archive${kind}`]: onNew,
    [`restore${kind}`]: on(async (cast) => cast.admin.api[`archive${kind as RecordKind}`](await onNew(cast))),
    [`delete${kind}`]: onNew,
  } as never;
}

async function profile(cast: Cast) {
  return {
    displayName: 'Nina Berg',
    skillIds: [await newId('Skill', cast)],
    dailyHours: 7,
    base: PLACES.farm,
  };
}

async function newUser({ admin }: Cast) {
  return (
    await admin.api.createUser({
      body: { role: 'technician', username: uniqueName(), displayName: 'Nina Berg' },
    })
  ).user;
}

async function technicianChange(cast: Cast) {
  const { id, version } = await newUser(cast);
  return { params: { id }, body: { ...(await profile(cast)), version, effectiveFrom: cast.today } };
}

let absencesSoFar = 0;

function sickDay({ today }: Cast) {
  const day = addDays(today, 10 + absencesSoFar++);
  return { type: 'sick', start: day, end: day } as const;
}

async function requestedAbsence(cast: Cast) {
  return cast.dispatcher.api.recordAbsence({ body: { ...sickDay(cast), userId: cast.technician.id } });
}

export const setupSamples: SetupSamples = {
  ...recordSamples('Skill'),
  ...recordSamples('Service'),
  ...recordSamples('Client'),
  ...recordSamples('Contract'),
  ...recordSamples('Site'),
  ...recordSamples('Template'),
  matchTemplates: ({ catalogue }) => ({
    query: { contractId: catalogue.contract.id, serviceId: catalogue.service.id },
  }),
  previewContractRates: async (cast) => ({
    params: { id: cast.catalogue.contract.id },
    body: { ...(await BODIES.Contract(cast)), version: 1, effectiveFrom: cast.today },
  }),

  getCompany: nothing,
  getSetupProgress: nothing,
  async updateCompany({ admin }) {
    const { name, timeZone, currency, depot, version } = await admin.api.getCompany();
    return { body: { name, timeZone, currency, depot, version } };
  },

  listTechnicians: everything,
  getTechnician: on(({ technician }) => technician),
  updateTechnician: technicianChange,
  previewTechnicianRates: technicianChange,

  listUsers: everything,
  getUser: on(({ technician }) => technician),
  createUser: async (cast) => ({
    body: { ...(await profile(cast)), role: 'technician', username: uniqueName() },
  }),
  updateUser: async (cast) => ({
    ...(await on(newUser)(cast)),
    body: { role: 'dispatcher', username: uniqueName(), displayName: 'Nina', version: 1 },
  }),
  resetUserPassword: on(newUser),
  deactivateUser: on(newUser),
  reactivateUser: on(async (cast) => cast.admin.api.deactivateUser(await on(newUser)(cast))),
  deleteUser: on(newUser),

  listMyAbsences: everything,
  requestAbsence: (cast) => ({ body: { ...sickDay(cast), operationId: randomUUID() } }),
  listAbsences: async (cast) => ({ query: { userId: (await requestedAbsence(cast)).userId } }),
  getAbsence: on(requestedAbsence),
  recordAbsence: (cast) => ({ body: { ...sickDay(cast), userId: cast.technician.id } }),
  approveAbsence: on(requestedAbsence),
  rejectAbsence: on(requestedAbsence),
  withdrawAbsence: on(requestedAbsence),
};
