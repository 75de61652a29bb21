import { randomUUID } from 'node:crypto';
import type { ApiRequest, DeployResult, Intervention } from '@roundbook/contract';
import { addMinutes, ASSIGNMENT_WARNING_KINDS, toInstant } from '@roundbook/domain';
import type { Person } from './people';
import type { Catalogue } from './setup';

type Details = Partial<ApiRequest<'createIntervention'>['body']>;
type Assignment = Partial<ApiRequest<'assignIntervention'>['body']>;
type Identified = { id: string };

/** Planned, at the catalogue's first site. Its window lasts four hours, from now unless `plannedStart` is given. */
export async function addIntervention(
  { api }: Person,
  catalogue: Catalogue,
  details: Details = {},
): Promise<Intervention> {
  const plannedStart = toInstant(details.plannedStart ?? (await api.getHealth()).time);
  return api.createIntervention({
    body: {
      contractId: catalogue.contract.id,
      serviceId: catalogue.service.id,
      siteId: catalogue.sites[0].id,
      plannedStart,
      plannedEnd: addMinutes(plannedStart, 4 * 60),
      ...details,
    },
  });
}

async function currentVersion({ api }: Person, { id }: Identified): Promise<number> {
  return (await api.getIntervention({ params: { id } })).version;
}

/** Assigns or reassigns it as it now stands, overriding every warning. */
export async function assign(
  office: Person,
  work: Identified,
  technician: Identified,
  assignment: Assignment = {},
): Promise<Intervention> {
  const { intervention } = await office.api.assignIntervention({
    params: { id: work.id },
    body: {
      operationId: randomUUID(),
      version: assignment.version ?? (await currentVersion(office, work)),
      technicianId: technician.id,
      overrides: [...ASSIGNMENT_WARNING_KINDS],
      ...assignment,
    },
  });
  return intervention;
}

export async function addAssigned(
  office: Person,
  catalogue: Catalogue,
  technician: Identified,
  details: Details = {},
): Promise<Intervention> {
  const work = await addIntervention(office, catalogue, details);
  return assign(office, work, technician, { version: work.version });
}

export async function unassign(office: Person, work: Identified): Promise<Intervention> {
  return office.api.unassignIntervention({
    params: { id: work.id },
    body: { version: await currentVersion(office, work) },
  });
}

export async function cancel(
  office: Person,
  work: Identified,
  reason = 'The client called it off',
): Promise<Intervention> {
  return office.api.cancelIntervention({
    params: { id: work.id },
    body: { version: await currentVersion(office, work), reason },
  });
}

/** Carries the versions given, as the deploy screen does. */
export function deploy(
  { api }: Person,
  works: readonly { id: string; version: number }[],
): Promise<DeployResult> {
  return api.deployInterventions({
    body: { operationId: randomUUID(), items: works.map(({ id, version }) => ({ id, version })) },
  });
}
