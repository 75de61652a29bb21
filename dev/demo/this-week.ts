import { placeInterventions } from '@roundbook/api/src/features/dispatch/assignments/place';
import { insertInterventions } from '@roundbook/api/src/features/dispatch/interventions/insert';
import {
  addDays,
  addMinutes,
  ASSIGNMENT_WARNING_KINDS,
  atTime,
  groupBy,
  type Instant,
  type LocalDate,
} from '@roundbook/domain';
import { workUntil, type Mishap } from './field-work';
import { dayOfJobs, type Job } from './jobs';
import type { World } from './world';

const ON_LEAVE = 'mei';
const OVERLOADED = 'jonas';
const RUNNING_LATE = 'bilal';
const SICK_TOMORROW = 'hugo';
const ASKS_FOR_LEAVE = 'elena';
const MISHAPS: Record<string, Mishap> = { daniel: 'nobodyIn', camille: 'noReport' };

/** Orders these jobs at `at`, and puts each in its technician's round. */
function book({ stage }: World, jobs: Job[], mode: 'assign' | 'pencil', at: Instant): Promise<void> {
  const placements = jobs.map(({ id, technician, date }) => ({
    interventionId: id,
    technicianId: technician.id,
    date,
    mode,
    overrides: ASSIGNMENT_WARNING_KINDS,
  }));
  const rounds = [...groupBy(placements, ({ technicianId }) => technicianId).values()].map((round) => ({
    ...round[0],
    interventionIds: round.map(({ interventionId }) => interventionId),
  }));
  return stage.within('dispatcher', at, async (context) => {
    await insertInterventions(context, jobs);
    const refused = (await placeInterventions(context, placements, rounds)).find(({ refusal }) => refusal);
    if (refused) throw new Error(`The demo's plan was refused: ${refused.refusal}`);
  });
}

/** A day that was deployed the evening before, and worked up to now. */
export async function playDay(world: World, date: LocalDate): Promise<void> {
  const present = world.crew.filter(({ username }) => username !== ON_LEAVE || date < world.today);
  const rounds = present.map((technician) =>
    dayOfJobs(
      world,
      technician,
      date,
      technician.username === OVERLOADED ? 1.25 : world.dice.between(72, 88) / 100,
    ),
  );
  await book(world, rounds.flat(), 'assign', atTime(addDays(date, -1), '17:30', world.timeZone));
  await Promise.all(
    rounds.map(async (round, index) => {
      const { username } = present[index];
      const until = username === RUNNING_LATE && date === world.today ? round[0].taps.onsite : world.now;
      for (const job of round)
        await workUntil(world, job, until, job === round[0] ? MISHAPS[username] : undefined);
    }),
  );
}

/** Tomorrow is pencilled in, ready to deploy. Some of the following days' work is on phones already. */
export async function planAhead(world: World): Promise<void> {
  const { crew, today, now } = world;
  for (let daysAhead = 1; daysAhead <= 6; daysAhead++) {
    const jobsOf = (technicians: World['crew']): Job[] =>
      technicians
        .flatMap((technician) =>
          dayOfJobs(world, technician, addDays(today, daysAhead), 0.68 - daysAhead * 0.07),
        )
        .map((job) => ({ ...job, bookedAhead: true }));
    await book(world, jobsOf(crew.slice(0, 2)), 'assign', addMinutes(now, -90));
    await book(world, jobsOf(crew.slice(2)), daysAhead === 1 ? 'pencil' : 'assign', addMinutes(now, -90));
  }
}

/** Recorded after the planning, so that some of them get in its way. */
export async function recordAbsences({ stage, crew, today, now }: World): Promise<void> {
  const idOf = (name: string): string => crew.find(({ username }) => username === name)!.id;
  const days = (from: number, to: number): { start: LocalDate; end: LocalDate } => ({
    start: addDays(today, from),
    end: addDays(today, to),
  });
  const manager = stage.as('manager', now);
  await manager.recordAbsence({ body: { userId: idOf(ON_LEAVE), type: 'leave', ...days(0, 0) } });
  await manager.recordAbsence({ body: { userId: idOf(SICK_TOMORROW), type: 'sick', ...days(1, 1) } });
  await manager.recordAbsence({ body: { userId: idOf('technician'), type: 'training', ...days(14, 15) } });
  await stage
    .as(ASKS_FOR_LEAVE, now)
    .requestAbsence({ body: { operationId: crypto.randomUUID(), type: 'leave', ...days(1, 4) } });
  await stage
    .as('technician', now)
    .requestAbsence({ body: { operationId: crypto.randomUUID(), type: 'leave', ...days(35, 41) } });
}
