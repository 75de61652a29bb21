import {
  comparisonPeriod,
  dateIn,
  groupBy,
  isOver,
  kpiFiguresOf,
  meetsSla,
  NO_MONEY,
  priceWorkDay,
  seriesStepOf,
  slicePeriod,
  visitDurations,
  type KpiSums,
  type LocalDate,
  type ReportPeriod,
} from '@roundbook/domain';
import type { FakeHandlers } from './handlers';
import type { World } from './world';

function timeEntries(world: World): (KpiSums & { date: LocalDate })[] {
  const { timeZone } = world.company;
  const ended = world.visits.flatMap(({ travellingAt, endedAt, ...visit }) => {
    if (!travellingAt || !endedAt) return [];
    const moments = { ...visit, travellingAt, endedAt };
    const terms = { ...world.technician(visit.technicianId), ...world.terms, subcontractRate: null };
    const billed = visit.outcome === 'done' || null;
    return {
      ...terms,
      ...moments,
      ...visitDurations(moments),
      id: visit.visitId,
      km: world.leg.travelKmEst,
      billed,
    };
  });
  const days = groupBy(ended, (visit) => visit.technicianId + dateIn(visit.travellingAt, timeZone));
  return [...days.values()].flatMap(priceWorkDay).map((entry) => {
    const done = Number(entry.outcome === 'done');
    const slaMet = done * Number(meetsSla(entry.endedAt, world.intervention(entry.interventionId).slaDueAt));
    return {
      ...entry,
      date: dateIn(entry.endedAt, timeZone),
      visits: 1,
      done,
      slaMet,
      onsiteMin: done * entry.onsiteMin,
    };
  });
}

export const kpiHandlers: FakeHandlers = {
  getKpis(world, { query }) {
    const entries = timeEntries(world);
    function figuresOf({ from, to }: ReportPeriod) {
      const within = (date: LocalDate): boolean => date >= from && date <= to;
      const open = world.interventions.filter(
        ({ status, plannedStart }) => !isOver(status) && within(dateIn(plannedStart, world.company.timeZone)),
      );
      const openOverdue = open.filter(({ slaDueAt }) => !meetsSla(world.now, slaDueAt)).length;
      return {
        from,
        to,
        ...kpiFiguresOf(entries.filter(({ date }) => within(date))),
        open: open.length,
        openOverdue,
      };
    }
    const current = figuresOf(query);
    const step = seriesStepOf(query);
    return {
      hasData: current.visits + current.open > 0,
      closed: false,
      current,
      previous: figuresOf(comparisonPeriod(query, world.today)),
      step,
      series: slicePeriod(query, step).map(figuresOf),
      byClient: current.visits > 0 ? [{ ...world.interventions[0], ...current }] : [],
      inReview: { visits: 0, flagged: 0, billable: NO_MONEY },
      lateArrivals: 0,
    };
  },
};
