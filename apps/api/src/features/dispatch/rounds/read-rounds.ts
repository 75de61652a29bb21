import {
  groupBy,
  indexById,
  inOrderTaken,
  roundDay,
  unique,
  type LocalDate,
  type RoundDay,
} from '@roundbook/domain';
import { found } from '../../../platform/app-error';
import type { CompanyContext } from '../../../platform/context';
import { selectWork, type Work } from '../interventions/queries';
import { readTechnicians, type Technician } from './technicians';

export interface RoundKey {
  technicianId: string;
  date: LocalDate;
}

export interface Round extends RoundKey {
  technician: Technician;
  day: RoundDay;
  stops: Work[];
}

/** SQL for the stops of the rounds of `:dates`. */
export const ON_DATES = `(i.scheduled_date = any(:dates) and i.status not in ('draft', 'cancelled'))`;
export const IN_ROUND_ORDER = 'order by i.scheduled_date, i.round_order, i.scheduled_start, i.number';

export function roundId({ technicianId, date }: RoundKey): string {
  return `${technicianId} ${date}`;
}

/** The rounds that these interventions are on, one entry for each that has a technician. */
export function roundsOf(works: readonly Pick<Work, 'technicianId' | 'scheduledDate'>[]): RoundKey[] {
  return works.flatMap(({ technicianId, scheduledDate: date }) =>
    technicianId && date ? { technicianId, date } : [],
  );
}

/** Zone arithmetic is slow, so those who share a shift share their days. */
export function dayMaker(timeZone: string): (technician: Technician, date: LocalDate) => RoundDay {
  const days: Record<string, RoundDay> = {};
  return ({ shiftStart }, date) => (days[`${date} ${shiftStart}`] ??= roundDay(date, shiftStart, timeZone));
}

function roundMaker(stops: Work[], timeZone: string): (technician: Technician, date: LocalDate) => Round {
  const stopsByRound = groupBy(stops, (stop) =>
    roundId({ technicianId: stop.technicianId!, date: stop.scheduledDate! }),
  );
  const dayOf = dayMaker(timeZone);
  return (technician, date) => {
    const key = { technicianId: technician.id, date };
    return {
      ...key,
      technician,
      day: dayOf(technician, date),
      stops: inOrderTaken(stopsByRound.get(roundId(key)) ?? []),
    };
  };
}

export async function readRounds(context: CompanyContext, keys: readonly RoundKey[]): Promise<Round[]> {
  const distinct = [...new Map(keys.map((key) => [roundId(key), key])).values()];
  if (distinct.length === 0) return [];
  const technicianIds = distinct.map(({ technicianId }) => technicianId);
  const dates = distinct.map(({ date }) => date);
  const [crew, stops] = await Promise.all([
    readTechnicians(context, dates.toSorted()[0], unique(technicianIds)),
    selectWork(
      context.db,
      `${ON_DATES} and (i.technician_id, i.scheduled_date) in
       (select * from unnest(cast(:technicianIds as uuid[]), cast(:roundDates as date[]))) ${IN_ROUND_ORDER}`,
      { technicianIds, roundDates: dates, dates: unique(dates) },
    ),
  ]);
  const technicians = indexById(crew);
  const makeRound = roundMaker(stops, context.company.timeZone);
  return distinct.map(({ technicianId, date }) => makeRound(found(technicians.get(technicianId)), date));
}

/** For each of these technicians, their round on each of these days. */
export async function readRoundsOf(
  { db, company }: CompanyContext,
  technicians: readonly Technician[],
  dates: readonly LocalDate[],
): Promise<Round[][]> {
  if (technicians.length === 0) return [];
  const ids = technicians.map(({ id }) => id);
  const stops = await selectWork(db, `${ON_DATES} and i.technician_id = any(:ids) ${IN_ROUND_ORDER}`, {
    dates,
    ids,
  });
  const makeRound = roundMaker(stops, company.timeZone);
  return technicians.map((technician) => dates.map((date) => makeRound(technician, date)));
}

/** The same for every technician, by name. */
export async function readAllRounds(
  context: CompanyContext,
  dates: readonly LocalDate[],
): Promise<Round[][]> {
  return readRoundsOf(context, await readTechnicians(context, dates[0]), dates);
}
