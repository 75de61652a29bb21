import { addMinutes, checkAssignment, roundDay } from '@roundbook/domain';
import fc from 'fast-check';
import { at, MONDAY, TUESDAY } from '../../dispatch/__tests__/desk';
import { writeProposal } from '../proposals/write-proposal';
import { searchPlan } from '../solving/search-tasks';

const DATES = [MONDAY, TUESDAY];
const PLACES = 6;
const positions = Array.from({ length: PLACES }, (_, lat) => ({ lat, lng: 0 }));
const minutesBetween = (from, to) => Math.abs(from - to) * (from < to ? 7 : 9);
const seconds = Int32Array.from(
  { length: PLACES ** 2 },
  (_, leg) => 60 * minutesBetween(Math.floor(leg / PLACES), leg % PLACES),
);
const idOf = (number) => `00000000-0000-4000-8000-${String(number).padStart(12, '0')}`;
const rarely = fc.nat(4).map((draw) => draw === 4);
const hours = (min, max) =>
  fc.noBias(fc.integer({ min: min * 4, max: max * 4 })).map((quarters) => quarters * 15);

const anyTechnician = fc.record({
  base: fc.nat(PLACES - 1),
  shiftStart: fc.constantFrom('08:00', '08:00', '06:30', '20:00'),
  dailyHours: fc.constantFrom(8, 6),
  skillIds: fc.subarray(['gas']),
  absences: fc.constantFrom([], [], [{ startDate: TUESDAY, endDate: TUESDAY, status: 'requested' }]),
});
const anyWork = fc.record({
  place: fc.nat(PLACES - 1),
  date: fc.constantFrom(...DATES),
  opensMin: hours(5, 21),
  widthMin: fc.oneof(hours(0, 4), hours(4, 30)),
  estimatedDurationMin: hours(0.5, 3),
  needsGas: rarely,
  pinned: rarely,
  heldToTime: rarely,
  deployed: fc.boolean(),
  holder: fc.nat(5),
});
const anyDay = fc.record({
  technicians: fc.array(anyTechnician, { minLength: 3, maxLength: 3 }),
  works: fc.array(anyWork, { minLength: 6, maxLength: 14 }),
  now: fc.constantFrom('05:00', '07:58', '11:10').map((time) => at(time)),
  options: fc.record({
    moveDeployed: fc.boolean(),
    movePinned: fc.boolean(),
    coverTechnicianId: fc.constantFrom(undefined, undefined, idOf(0)),
  }),
});

function workFrom({ place, date, opensMin, widthMin, holder, ...drawn }, index) {
  const held = holder < 3;
  const plannedStart = addMinutes(at('00:00', date), opensMin);
  return {
    ...{ id: idOf(100 + index), number: index, version: 1, clientName: '', siteLabel: '', serviceName: '' },
    ...{ subcontracted: false, overriddenSkillIds: [], travelMinEst: 0, travelKmEst: 0, travelProblem: null },
    status: held && drawn.deployed ? 'assigned' : 'planned',
    technicianId: held ? idOf(holder) : null,
    scheduledDate: date,
    pinned: held && drawn.pinned,
    notBefore: held && drawn.heldToTime ? addMinutes(plannedStart, 60) : null,
    position: positions[place],
    plannedStart,
    plannedEnd: addMinutes(plannedStart, widthMin),
    slaDueAt: addMinutes(plannedStart, 300),
    estimatedDurationMin: drawn.estimatedDurationMin,
    requiredSkillIds: drawn.needsGas ? ['gas'] : [],
  };
}

function situationFrom({ technicians, now, options, ...drawn }) {
  const works = drawn.works.map(workFrom);
  const rounds = technicians.flatMap(({ base, ...profile }, index) => {
    const start = { kind: 'base', position: positions[base] };
    const technician = {
      ...profile,
      id: idOf(index),
      displayName: '',
      firm: '',
      active: true,
      employment: 'employee',
      workingWeekdays: [1, 2],
      start,
    };
    return DATES.map((date) => {
      const stops = works
        .filter((work) => work.technicianId === technician.id && work.scheduledDate === date)
        .sort((a, b) => a.plannedStart.localeCompare(b.plannedStart))
        .map((work, order, all) => ({
          ...work,
          travelMinEst: minutesBetween((all[order - 1] ?? start).position.lat, work.position.lat),
        }));
      return {
        technicianId: technician.id,
        technician,
        date,
        day: roundDay(date, profile.shiftStart, 'Europe/Paris'),
        stops,
      };
    });
  });
  const covered = works.filter((work) => work.technicianId === options.coverTechnicianId);
  return {
    request: { from: MONDAY, to: TUESDAY, ...options },
    now,
    end: rounds[1].day.end,
    rounds,
    waiting: works.filter((work) => !work.technicianId),
    chosenIds: options.coverTechnicianId ? new Set(covered.map(({ id }) => id)) : null,
    positions,
    skillNames: new Map(),
  };
}

function propose(situation) {
  const ground = { situation, matrix: { seconds, metres: seconds } };
  const stoppedAtOnce = { stop: Int32Array.of(1), progress: new Float32Array(1) };
  const { arrangement } = searchPlan({ ...ground, ...stoppedAtOnce, seed: 1, seconds: 1 });
  const columns = Object.entries(writeProposal({ ...ground, arrangement }));
  return Object.fromEntries(columns.map(([name, json]) => [name, JSON.parse(json)]));
}

test('whatever the days hold, a proposed assignment raises no warning and protected work is not disturbed', () => {
  fc.assert(
    fc.property(anyDay, (drawn) => {
      const situation = situationFrom(drawn);
      const { now, rounds, request } = situation;
      const works = new Map(drawn.works.map(workFrom).map((work) => [work.id, work]));
      const { proposal, board, changes } = propose(situation);
      const proposed = board.technicians.flatMap(({ days }) => days);

      for (const { id, from, to } of proposal.moves) {
        const { status, pinned } = works.get(id);
        const sameRound = from?.technicianId === to.technicianId && from.date === to.date;
        const isProtected =
          (pinned && !request.movePinned) || (status === 'assigned' && !request.moveDeployed);
        if (isProtected && !request.coverTechnicianId) expect(sameRound && to.start < from.start).toBe(true);
        if (sameRound) continue;

        const index = rounds.findIndex(
          (round) => round.technicianId === to.technicianId && round.date === to.date,
        );
        const after = proposed[index].stops.map((stop) => ({
          ...works.get(stop.id),
          travelMinEst: stop.travelMinEst,
          ...(!changes.heldToTimeIds.includes(stop.id) && { notBefore: null }),
        }));
        const assignment = { ...rounds[index], interventionId: id, before: rounds[index].stops, after };
        expect(checkAssignment(assignment, { now, timeZone: 'Europe/Paris', skillNames: new Map() })).toEqual(
          [],
        );
      }
    }),
    { numRuns: 150 },
  );
});
