import { assign } from '@roundbook/test/support/dispatch';
import { driveVisit, jobFor } from '@roundbook/test/support/field';
import { suiteServer } from '@roundbook/test/support/suite-server';
import { openPlanningDesk } from '../../planning/__tests__/planning-desk';
import { at, between, openDesk, TUESDAY } from './desk';

const server = suiteServer();
const TWO_DAYS = { plannedStart: at('08:00'), plannedEnd: at('18:00', TUESDAY) };

test('after a late Finish, Home and the round give the next stop the same start', async () => {
  const { admin, add, tom, roundOf } = await openDesk(server);
  const first = await assign(admin, await add(), tom);
  const second = await assign(admin, await add(), tom);
  await driveVisit(server, tom, first, { start: at('08:00'), workMin: 150 });
  expect((await jobFor(tom, second)).scheduledStart).toBe(at('11:00'));
  expect((await roundOf(tom)).stops[1].scheduledStart).toBe(at('11:00'));
});

test('a day that is synced in the evening keeps its real times on Home', async () => {
  const { admin, add, tom } = await openDesk(server);
  const first = await assign(admin, await add(), tom);
  const second = await assign(admin, await add(), tom);
  await server.setClock(at('18:00'));
  await driveVisit(server, tom, first, { start: at('08:00') });
  await driveVisit(server, tom, second, { start: at('10:00') });
  expect((await jobFor(tom, second)).scheduledStart).toBe(at('10:30'));
});

test('work done a day early leaves that day’s round, which starts with the shift again', async () => {
  const { admin, add, tom, roundOf } = await openDesk(server);
  const early = await assign(admin, await add(TWO_DAYS), tom, { date: TUESDAY });
  const other = await assign(admin, await add(TWO_DAYS), tom, { date: TUESDAY });
  await driveVisit(server, tom, early, { start: at('15:00') });
  expect((await roundOf(tom)).stops).toMatchObject([{ id: early.id, scheduledStart: at('15:30') }]);
  expect((await roundOf(tom, TUESDAY)).stops).toMatchObject([
    { id: other.id, scheduledStart: early.scheduledStart },
  ]);
});

test('a job at 00:30 stays on its day when its technician sets out before midnight', async () => {
  const { admin, add, tom, read } = await openDesk(server);
  const work = await assign(admin, await add(between('00:30', '00:30', TUESDAY)), tom);
  await driveVisit(server, tom, work, { start: at('23:50') });
  expect((await read(work)).scheduledDate).toBe(TUESDAY);
});

test('a sick call lists and covers the work left over from the day before', async () => {
  const { admin, add, tom, una, read, recordAbsence, plan, apply } = await openPlanningDesk(server);
  const work = await assign(admin, await add(TWO_DAYS), tom);
  await server.setClock(at('07:00', TUESDAY));
  expect((await recordAbsence(admin, tom, TUESDAY)).assignments.items).toMatchObject([{ id: work.id }]);
  await apply(await plan({ from: TUESDAY, to: TUESDAY, coverTechnicianId: tom.id }));
  expect(await read(work)).toMatchObject({
    status: 'assigned',
    technicianId: una.id,
    scheduledDate: TUESDAY,
  });
});
