import type { Api } from '@roundbook/contract';
import { addDays, unique, weekdayOf, type LocalDate } from '@roundbook/domain';
import { DISTRICT_ADDRESSES } from '../district';
import {
  ACCESS_NOTES,
  CLIENTS,
  CONTACTS,
  SERVICES,
  SKILLS,
  type ServiceName,
  type SkillName,
} from './catalogue';
import { CREW, OFFICE_STAFF } from './crew';
import type { Dice } from './dice';
import { TEMPLATES } from './templates';
import type { DemoContract, DemoService, DemoTechnician, World } from './world';

const SITES_PER_CLIENT = 24;

type SkillIds = (names: SkillName[]) => string[];

async function addSkills(admin: Api): Promise<SkillIds> {
  const ids = new Map<SkillName, string>();
  for (const name of SKILLS) ids.set(name, (await admin.createSkill({ body: { name } })).id);
  return (names) => names.map((name) => ids.get(name)!);
}

async function addServices(admin: Api, skillIds: SkillIds): Promise<DemoService[]> {
  const standard = { ...TEMPLATES[0], id: (await admin.createTemplate({ body: TEMPLATES[0] })).id };
  const services: DemoService[] = [];
  for (const [name, service] of Object.entries(SERVICES)) {
    const { id } = await admin.createService({
      body: { name, defaultDurationMin: service.minutes, requiredSkillIds: skillIds(service.skills) },
    });
    const own = TEMPLATES.find((template) => template.service === name);
    const template = own
      ? { ...own, id: (await admin.createTemplate({ body: { ...own, serviceId: id } })).id }
      : standard;
    services.push({ ...service, id, name: name as ServiceName, template });
  }
  return services;
}

async function addClients(admin: Api, dice: Dice, startDate: LocalDate): Promise<DemoContract[]> {
  const vacant = new Set(DISTRICT_ADDRESSES);
  const contracts: DemoContract[] = [];
  for (const client of CLIENTS) {
    const { id: clientId } = await admin.createClient({ body: client });
    const onePerStreet = new Map([...vacant].map((place) => [`${place.street} ${client.premises}`, place]));
    const sites: DemoContract['sites'] = [];
    for (const [label, place] of [...onePerStreet].slice(0, SITES_PER_CLIENT)) {
      vacant.delete(place);
      // French numbers that start 06 39 98 are set aside for fiction.
      const contact = {
        contactName: dice.pick(CONTACTS),
        contactPhone: `+33 6 39 98 ${dice.between(10, 99)} ${dice.between(10, 99)}`,
      };
      const { id } = await admin.createSite({
        body: { ...place, ...contact, clientId, label, accessNotes: dice.pick(ACCESS_NOTES) },
      });
      sites.push({ ...place, id });
    }
    for (const [name, terms] of Object.entries(client.contracts)) {
      const { id, slaHours } = await admin.createContract({ body: { ...terms, clientId, name, startDate } });
      contracts.push({ id, slaHours, sites });
    }
  }
  return contracts;
}

async function addPeople(admin: Api, skillIds: SkillIds, today: LocalDate): Promise<DemoTechnician[]> {
  for (const role of ['manager', 'dispatcher'] as const) {
    await admin.createUser({ body: { role, username: role, displayName: OFFICE_STAFF[role] } });
  }
  // Today and tomorrow are always working days, so that there is a day to watch and one to plan.
  const workingWeekdays = unique([1, 2, 3, 4, 5, weekdayOf(today), weekdayOf(addDays(today, 1))]);
  const crew: DemoTechnician[] = [];
  for (const [index, profile] of CREW.entries()) {
    const base = index % 2 ? DISTRICT_ADDRESSES.at(-index) : null;
    const { user } = await admin.createUser({
      body: { ...profile, role: 'technician', skillIds: skillIds(profile.skills), workingWeekdays, base },
    });
    crew.push({ ...profile, ...(await admin.getTechnician({ params: user })) });
  }
  return crew;
}

export async function configure(
  admin: Api,
  dice: Dice,
  today: LocalDate,
): Promise<Pick<World, 'services' | 'contracts' | 'crew'>> {
  await admin.updateCompany({ body: { ...(await admin.getCompany()), depot: DISTRICT_ADDRESSES[0] } });
  const skillIds = await addSkills(admin);
  return {
    services: await addServices(admin, skillIds),
    contracts: await addClients(admin, dice, `${Number(today.slice(0, 4)) - 1}-01-01`),
    crew: await addPeople(admin, skillIds, today),
  };
}
