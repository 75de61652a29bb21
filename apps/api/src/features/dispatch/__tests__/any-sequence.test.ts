import { isDeployed } from '@roundbook/domain';
import { assign, cancel, deploy, unassign } from '@roundbook/test/support/dispatch';
import { suiteServer } from '@roundbook/test/support/suite-server';
import fc from 'fast-check';
import { between, MONDAY, openDesk, TUESDAY } from './desk';

const server = suiteServer();

const ACTIONS = {
  assign: ({ dispatcher }, work, technician, date) => assign(dispatcher, work, technician, { date }),
  pencil: ({ dispatcher }, work, technician, date) =>
    assign(dispatcher, work, technician, { date, mode: 'pencil' }),
  reschedule: ({ edit }, work, _, date) => edit(work, between('09:00', '16:00', date)),
  deploy: ({ dispatcher }, work) => deploy(dispatcher, [work]),
  unassign: ({ dispatcher }, work) => unassign(dispatcher, work),
  cancel: ({ dispatcher }, work) => cancel(dispatcher, work),
};

const anyStep = fc.record({
  action: fc.constantFrom('assign', 'assign', 'pencil', 'deploy', 'reschedule', ...Object.keys(ACTIONS)),
  work: fc.nat(4),
  technician: fc.constantFrom('tom', 'una'),
  date: fc.constantFrom(MONDAY, TUESDAY),
});
const threeAtOnce = fc.tuple(anyStep, anyStep, anyStep);

test('whatever dispatchers do at once, rounds stay routed, visits match statuses and absences hold', async () => {
  const property = fc.asyncProperty(
    fc.array(threeAtOnce, { minLength: 8, maxLength: 8 }),
    async (moments) => {
      const desk = await openDesk(server);
      const { admin, api, add, read, roundOf, tom, una, bakery, school, clinic } = desk;
      await desk.recordAbsence(admin, una, TUESDAY);
      const works = await Promise.all([bakery, school, clinic, school, clinic].map(add));
      const take = async ({ action, work, technician, date }) =>
        ACTIONS[action](desk, await read(works[work]), desk[technician], date).catch((error) =>
          expect(error.status).toBe(409),
        );
      for (const steps of moments) await Promise.all(steps.map(take));

      for (const { status, technicianName, visits } of await Promise.all(works.map(read)))
        expect(visits.filter(({ outcome }) => !outcome)).toMatchObject(
          isDeployed(status) ? [{ technicianName }] : [],
        );
      for (const technician of [tom, una])
        for (const date of [MONDAY, TUESDAY])
          expect(await roundOf(technician, date)).toEqual(
            await api.recalculateRound({ params: { technicianId: technician.id, date } }),
          );
      expect((await roundOf(una, TUESDAY)).stops.filter(({ status }) => isDeployed(status))).toEqual([]);
    },
  );
  await fc.assert(property, { numRuns: 2, endOnFailure: true });
});
