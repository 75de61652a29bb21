import { randomBytes } from 'node:crypto';
import type { ApiRequest, Client, Contract, Service, Site, Technician, Template } from '@roundbook/contract';
import type { FieldType, Position, TemplateField } from '@roundbook/domain';
import { signIn, type Person } from './people';
import { PLACES } from './roads';

type Overrides<
  Name extends
    'createUser' | 'createContract' | 'createSite' | 'createTemplate' | 'updateContract' | 'updateTechnician',
> = Partial<ApiRequest<Name>['body']>;

async function addUser(
  admin: Person,
  user: Omit<ApiRequest<'createUser'>['body'], 'username'>,
): Promise<Person> {
  const body = { username: `${user.role}-${randomBytes(3).toString('hex')}`, ...user };
  const { password } = await admin.api.createUser({ body });
  return signIn(admin.serverUrl, { companyCode: admin.company.code, username: body.username, password });
}

/** Signed in. An employee with no skills who works 8 h from 08:00, every day of the week. */
export function addTechnician(admin: Person, profile: Overrides<'createUser'> = {}): Promise<Person> {
  const workingWeekdays = [1, 2, 3, 4, 5, 6, 7];
  return addUser(admin, { role: 'technician', displayName: 'Tom Leroy', workingWeekdays, ...profile });
}

/** At 35.00 an hour. */
export function addSubcontractor(admin: Person, profile: Overrides<'createUser'> = {}): Promise<Person> {
  return addTechnician(admin, {
    displayName: 'Sam Okafor',
    employment: 'subcontractor',
    firm: 'Okafor Electrics',
    subcontractRate: '35.00',
    ...profile,
  });
}

export function addDispatcher(admin: Person, displayName = 'Dana Weiss'): Promise<Person> {
  return addUser(admin, { role: 'dispatcher', displayName });
}

export function addManager(admin: Person, displayName = 'Maya Rossi'): Promise<Person> {
  return addUser(admin, { role: 'manager', displayName });
}

/** 60.00 an hour, 90.00 in overtime, 0.50 a km and an SLA of 24 h, with no end. */
export function addContract(
  { api }: Person,
  clientId: string,
  terms: Overrides<'createContract'> = {},
): Promise<Contract> {
  const rates = { hourlyRate: '60.00', overtimeRate: '90.00', travelRatePerKm: '0.50' };
  return api.createContract({
    body: { clientId, name: 'Maintenance', slaHours: 24, startDate: '2020-01-01', ...rates, ...terms },
  });
}

export function addSite(
  { api }: Person,
  clientId: string,
  site: Overrides<'createSite'> = {},
): Promise<Site> {
  return api.createSite({
    body: { clientId, label: 'Bakery', address: '4 Mill Lane', ...PLACES.bakery, ...site },
  });
}

export function field(
  key: string,
  type: FieldType = 'text',
  rest: Partial<TemplateField> = {},
): TemplateField {
  return { key, type, label: key[0].toUpperCase() + key.slice(1), required: false, options: [], ...rest };
}

/** The company's default, unless given a scope. */
export function addTemplate({ api }: Person, template: Overrides<'createTemplate'> = {}): Promise<Template> {
  return api.createTemplate({ body: { name: 'Visit report', fields: [field('summary')], ...template } });
}

export async function setDepot({ api }: Person, depot: Position | null): Promise<void> {
  await api.updateCompany({ body: { ...(await api.getCompany()), depot } });
}

export async function changeContract(
  { api }: Person,
  id: string,
  change: Overrides<'updateContract'>,
): Promise<Contract> {
  const params = { id };
  return api.updateContract({ params, body: { ...(await api.getContract({ params })), ...change } });
}

export async function changeTechnician(
  { api }: Person,
  id: string,
  change: Overrides<'updateTechnician'>,
): Promise<Technician> {
  const params = { id };
  return api.updateTechnician({ params, body: { ...(await api.getTechnician({ params })), ...change } });
}

export interface Catalogue {
  client: Client;
  contract: Contract;
  /** Takes 60 min and needs no skill. */
  service: Service;
  /** The bakery, the school and the clinic of `PLACES`. */
  sites: Site[];
}

/** All that an intervention needs, and a depot at `PLACES.depot`. */
export async function createCatalogue(manager: Person): Promise<Catalogue> {
  const { api } = manager;
  await setDepot(manager, PLACES.depot);
  const client = await api.createClient({ body: { name: 'Acme Retail', billingRef: 'ACME-001' } });
  return {
    client,
    contract: await addContract(manager, client.id),
    service: await api.createService({ body: { name: 'Repair', defaultDurationMin: 60 } }),
    sites: [
      await addSite(manager, client.id),
      await addSite(manager, client.id, { label: 'School', address: '6 North Road', ...PLACES.school }),
      await addSite(manager, client.id, { label: 'Clinic', address: '14 East Street', ...PLACES.clinic }),
    ],
  };
}
