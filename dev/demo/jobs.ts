import { randomUUID } from 'node:crypto';
import type { NewIntervention } from '@roundbook/api/src/features/dispatch/interventions/insert';
import {
  addMinutes,
  atTime,
  timeIn,
  weekdayOf,
  type Instant,
  type LocalDate,
  type Position,
  type ReportValue,
} from '@roundbook/domain';
import type { DemoService, DemoTechnician, World } from './world';

export type Order = NewIntervention & { id: string; service: DemoService; site: Position; slaHours: number };

/** An order, who takes it, and when they tap each status. */
export interface Job extends Order {
  technician: DemoTechnician;
  date: LocalDate;
  taps: Record<'travelling' | 'onsite' | 'working' | 'done', Instant>;
}

export function newOrder(
  { dice, contracts }: World,
  service: DemoService,
  [plannedStart, plannedEnd]: [Instant, Instant],
  town?: string,
): Order {
  const contract = dice.pick(contracts);
  const nearby = contract.sites.filter((site) => site.town === town);
  const site = dice.pick(nearby.length > 1 && !dice.oneIn(3) ? nearby : contract.sites);
  return {
    id: randomUUID(),
    contractId: contract.id,
    slaHours: contract.slaHours,
    siteId: site.id,
    site,
    serviceId: service.id,
    service,
    plannedStart,
    plannedEnd,
    reference: `WO-${dice.between(100_000, 999_999)}`,
    instructions: service.brief,
  };
}

/** Jobs that fill about `share` of the technician's day. None on a day off. */
export function dayOfJobs(world: World, technician: DemoTechnician, date: LocalDate, share: number): Job[] {
  if (!technician.workingWeekdays.includes(weekdayOf(date))) return [];
  const { dice, timeZone } = world;
  const able = world.services.filter(({ skills }) =>
    skills.every((skill) => technician.skills.includes(skill)),
  );
  const choices = [...able, ...able.filter(({ skills }) => skills.length > 0)];
  const { town } = dice.pick(world.contracts[0].sites);
  const jobs: Job[] = [];
  let travelling = atTime(date, technician.shiftStart, timeZone);
  const lastDeparture = addMinutes(travelling, technician.dailyHours * 60 * share - 60);
  while (travelling < lastDeparture) {
    const service = dice.pick(choices);
    const onsite = addMinutes(travelling, dice.between(6, 19));
    const working = addMinutes(onsite, dice.between(1, 4));
    const done = addMinutes(working, service.minutes + dice.between(-14, 8));
    const opens = atTime(date, `${timeIn(addMinutes(working, -30), timeZone).slice(0, 2)}:00`, timeZone);
    const order = newOrder(world, service, [opens, addMinutes(opens, 180)], town);
    jobs.push({
      ...order,
      subcontracted: technician.employment === 'subcontractor',
      technician,
      date,
      taps: { travelling, onsite, working, done },
    });
    travelling = addMinutes(done, dice.between(1, 3));
  }
  return jobs;
}

export function answersFor({ dice }: World, { service }: Job): Record<string, ReportValue> {
  const asked = service.template.fields.filter(({ answers }) => answers.length > 0);
  return Object.fromEntries(asked.map(({ key, answers }) => [key, dice.pick(answers)]));
}
