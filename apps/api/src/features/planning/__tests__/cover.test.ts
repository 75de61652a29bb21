import { roundDay } from '@roundbook/domain';
import { assign } from '@roundbook/test/support/dispatch';
import { gridPosition, PLACES } from '@roundbook/test/support/roads';
import { addTechnician } from '@roundbook/test/support/setup';
import { suiteServer } from '@roundbook/test/support/suite-server';
import { between, MONDAY } from '../../dispatch/__tests__/desk';
import { roundsToCoverWith } from '../solving/cover';
import { leftOverOf, openPlanningDesk, PENCIL } from './planning-desk';

const server = suiteServer();
let desk;
const give = async (technician, details = {}, assignment = {}) =>
  assign(desk.dispatcher, await desk.add(details), technician, assignment);
const coverTom = () => desk.plan({ coverTechnicianId: desk.tom.id });
beforeEach(async () => void (desk = await openPlanningDesk(server)));

test('deployed and pinned work goes to the others, whose own work keeps its times', async () => {
  const vic = await addTechnician(desk.admin, { displayName: 'Vic Hale', base: PLACES.farm });
  const covered = await give(desk.tom, desk.bakery);
  await desk.pin(covered);
  const unas = await give(desk.una, desk.school);
  await give(vic, desk.clinic, PENCIL);
  await desk.add();
  await desk.recordAbsence(desk.dispatcher, desk.tom);

  const run = await coverTom();
  expect(run.proposal).toMatchObject({ moves: [{ id: covered.id }], leftOver: [] });
  expect(await desk.apply(run)).toMatchObject({ reassigned: 1, retimed: 0, skipped: [] });
  expect(await desk.stopsOf(desk.una)).toEqual([unas.id, covered.id]);
  expect((await desk.read(covered)).status).toBe('assigned');
  expect(desk.messagesTo(desk.una)).toHaveLength(2);
});

test('others’ work slips within its window when nothing else would do', async () => {
  const early = await give(desk.tom, between('08:00', '08:30'));
  const unas = await give(desk.una);
  expect(await desk.apply(await coverTom())).toMatchObject({ reassigned: 1, retimed: 1 });
  expect(await desk.stopsOf(desk.una)).toEqual([early.id, unas.id]);
  expect(desk.messagesTo(desk.una).at(-1)).toContain(`#${unas.number} has been rescheduled`);
});

test('what nobody can take returns to the unassigned list', async () => {
  const work = await give(desk.tom, { estimatedDurationMin: 240 });
  const unas = await give(desk.una, { estimatedDurationMin: 300 }, PENCIL);
  const run = await coverTom();
  expect(leftOverOf(run, work)).toMatchObject({ reason: 'full', from: { technicianId: desk.tom.id } });
  await desk.apply(run);
  expect(await desk.read(work)).toMatchObject({ status: 'planned', technicianId: null });
  expect(await desk.stopsOf(desk.una)).toEqual([unas.id]);
});

test('in a large company, only the nearest people with time to spare are considered', async () => {
  const work = { ...(await desk.add()), travelMinEst: 0 };
  const day = roundDay(MONDAY, '08:00', 'Europe/Paris');
  const profile = {
    active: true,
    employment: 'employee',
    skillIds: [],
    dailyHours: 8,
    workingWeekdays: [1],
    absences: [],
  };
  const farthestFirst = Array.from({ length: 300 }, (_, index) => {
    const distance = 299 - index;
    const stops = Array(distance % 2 ? 8 : 5).fill({ ...work, position: gridPosition(4, distance) });
    return { technicianId: distance, technician: profile, day, stops };
  });
  const taken = roundsToCoverWith([work], farthestFirst, day.start).map(({ technicianId }) => technicianId);
  expect(taken).toEqual(Array.from({ length: 100 }, (_, index) => 2 * index));
});
