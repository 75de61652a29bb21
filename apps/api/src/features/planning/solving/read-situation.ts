import type { PlanRequest } from '@roundbook/contract';
import { dateIn, datesBetween, endOfDay, hasSetOut, LIMITS, startOfDay } from '@roundbook/domain';
import { AppError } from '../../../platform/app-error';
import type { CompanyContext } from '../../../platform/context';
import { allOf, readSkillNames, selectWork } from '../../dispatch/interventions/queries';
import { readRoundsOf, type Round } from '../../dispatch/rounds/read-rounds';
import { readTechnicians } from '../../dispatch/rounds/technicians';
import { roundsToCoverWith } from './cover';
import { isProtected } from './freedom';
import { distinctPositions } from './road-table';
import { everyWork, originOf, type Situation } from './situation';

type Scope = Pick<Situation, 'rounds' | 'passedOver' | 'waiting' | 'chosenIds'>;

const NEAREST_DEADLINE_FIRST = `order by i.sla_due_at, i.number limit ${LIMITS.planJobs + 1}`;
const idsOf = (works: readonly { id: string }[]): Set<string> => new Set(works.map(({ id }) => id));

/** Work whose window has closed is taken too, so that the plan says it needs a new one. */
async function wholeDays(
  { db, now, company }: CompanyContext,
  { from, to, rolloutId }: PlanRequest,
  rounds: Round[],
): Promise<Scope> {
  const unassigned = allOf(
    `i.technician_id is null and i.status = 'planned'`,
    'i.planned_start < :end and (i.planned_end >= :start or i.planned_end < :now)',
    rolloutId && 'i.rollout_id = :rolloutId',
  );
  const waiting = await selectWork(db, `${unassigned} ${NEAREST_DEADLINE_FIRST}`, {
    start: startOfDay(from, company.timeZone),
    end: endOfDay(to, company.timeZone),
    now,
    rolloutId: rolloutId ?? null,
  });
  if (!rolloutId) return { rounds, waiting, chosenIds: null };
  return {
    rounds,
    waiting,
    chosenIds: idsOf(await db.table('interventions').where({ rolloutId }).select('id')),
  };
}

async function selection({ db }: CompanyContext, request: PlanRequest, rounds: Round[]): Promise<Scope> {
  const { interventionIds } = request;
  const chosen = await selectWork(
    db,
    `i.id = any(:interventionIds) and i.status in ('draft', 'planned', 'assigned') ${NEAREST_DEADLINE_FIRST}`,
    { interventionIds },
  );
  const onRounds = idsOf(rounds.flatMap(({ stops }) => stops));
  const waiting = chosen.filter((work) => !onRounds.has(work.id) && !isProtected(work, request));
  return { rounds, waiting, chosenIds: idsOf(chosen) };
}

async function cover(
  { db, now, company }: CompanyContext,
  technicianId: string,
  rounds: Round[],
): Promise<Scope> {
  const own = rounds.filter((round) => round.technicianId === technicianId);
  const today = dateIn(now, company.timeZone);
  const fromEarlierDays = own.some(({ date }) => date === today)
    ? await selectWork(
        db,
        `i.technician_id = :technicianId and i.status in ('planned', 'assigned') and i.scheduled_date < :today
         ${NEAREST_DEADLINE_FIRST}`,
        { technicianId, today },
      )
    : [];
  const works = [...fromEarlierDays, ...own.flatMap(({ stops }) => stops)].filter(
    ({ status }) => !hasSetOut(status),
  );
  const others = new Set(
    roundsToCoverWith(
      works,
      rounds.filter((round) => !own.includes(round)),
      now,
    ),
  );
  return {
    rounds: rounds.filter((round) => own.includes(round) || others.has(round)),
    passedOver: rounds
      .filter((round) => !own.includes(round) && !others.has(round))
      .map((round) => ({ ...round, stops: [] })),
    waiting: fromEarlierDays,
    chosenIds: idsOf(works),
  };
}

async function readScope(context: CompanyContext, request: PlanRequest): Promise<Scope> {
  const byTechnician = await readRoundsOf(
    context,
    await readTechnicians(context, request.from),
    datesBetween(request.from, request.to),
  );
  const rounds = byTechnician
    .filter((days) => days.some(({ technician, stops }) => technician.active || stops.length > 0))
    .flat();
  if (request.coverTechnicianId) return cover(context, request.coverTechnicianId, rounds);
  return request.interventionIds ? selection(context, request, rounds) : wholeDays(context, request, rounds);
}

export async function readSituation(context: CompanyContext, request: PlanRequest): Promise<Situation> {
  const scope = await readScope(context, request);
  const open = everyWork(scope).filter(({ status }) => !hasSetOut(status));
  if (open.length > LIMITS.planJobs) throw new AppError('planHasTooManyJobs', { limit: LIMITS.planJobs });

  return {
    ...scope,
    request,
    now: context.now,
    end: endOfDay(request.to, context.company.timeZone),
    positions: distinctPositions([...open.map(({ position }) => position), ...scope.rounds.map(originOf)]),
    skillNames: await readSkillNames(context.db),
  };
}
