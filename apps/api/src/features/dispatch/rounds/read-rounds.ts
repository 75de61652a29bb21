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

const IN_ROUND_ORDER = `i.status not in ('draft', 'cancelled') order by i.round_order, i.scheduled_start, i.number`;

export function roundId({ technicianId, date }: RoundKey): string {
  return `${technicianId} ${date}`;
}

/** The rounds that these interventions are on, one entry for each that has a technician. */
export function roundsOf(works: readonly Pick<Work, 'technicianId' | 'scheduledDate'>[]): RoundKey[] {
  return works.flatMap(({ technicianId, scheduledDate: date }) => (technicianId && date ? { technicianId, date } : []));
}

/** Sorts stops into their rounds. Zone arithmetic is slow, so those who share a shift share their days. */
function roundMaker(stops: Work[], timeZone: string): (technician: Technician, date: LocalDate) => Round {
  const stopsByRound = groupBy(stops, (stop) => roundsOf([stop]).map(roundId)[0]);
  const days = new Map<string, RoundDay>();
  return (technician, date) => {
    const shift = `${date} ${technician.shiftStart}`;
    const day = days.get(shift) ?? roundDay(date, technician.shiftStart, timeZone);
    days.set(shift, day);
    const key = { technicianId: technician.id, date };
    return { ...key, technician, day, stops: inOrderTaken(stopsByRound.get(roundId(key)) ?? []) };
  };
}

export async function readRounds(context: CompanyContext, keys: readonly RoundKey[]): Promise<Round[]> {
  const distinct = [...new Map(keys.map((key) => [roundId(key), key])).values()];
  if (distinct.length === 0) return [];
  const technicianIds = distinct.map(({ technicianId }) => technicianId);
  const dates = distinct.map(({ date }) => date);
  const technicians = indexById(await readTechnicians(context, dates.toSorted()[0], unique(technicianIds)));
  const stops = await selectWork(
    context.db,
    `i.scheduled_date = any(:days) and (i.technician_id, i.scheduled_date) in
       (select * from unnest(cast(:technicianIds as uuid[]), cast(:dates as date[]))) and ${IN_ROUND_ORDER}`,
    { technicianIds, dates, days: unique(dates) },
  );
  const makeRound = roundMaker(stops, context.company.timeZone);
  return distinct.map(({ technicianId, date }) => makeRound(found(technicians.get(technicianId)), date));
}

/** For each technician, by name, their round on each of these days. */
export async function readAllRounds(context: CompanyContext, dates: readonly LocalDate[]): Promise<Round[][]> {
  const technicians = await readTechnicians(context, dates[0]);
  const stops = await selectWork(context.db, `i.scheduled_date = any(:dates) and ${IN_ROUND_ORDER}`, { dates });
  const makeRound = roundMaker(stops, context.company.timeZone);
  return technicians.map((technician) => dates.map((date) => makeRound(technician, date)));
}
