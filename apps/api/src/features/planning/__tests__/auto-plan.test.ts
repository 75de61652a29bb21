import { assign, cancel, deploy } from '@roundbook/test/support/dispatch';
import { tap } from '@roundbook/test/support/field';
import { gridPosition, PLACES } from '@roundbook/test/support/roads';
import { addSubcontractor, changeTechnician } from '@roundbook/test/support/setup';
import { suiteServer } from '@roundbook/test/support/suite-server';
import { at, between, MONDAY, TUESDAY } from '../../dispatch/__tests__/desk';
import { leftOverOf, moveOf, openPlanningDesk, PENCIL } from './planning-desk';

const server = suiteServer();
let desk;
beforeEach(async () => void (desk = await openPlanningDesk(server)));

test('a proposal changes nothing, and applying it gives the very board that it showed, ready for Deploy', async () => {
  for (let index = 0; index < 14; index++) {
    const site = await desk.siteAt(gridPosition((index * 7.3) % 20, (index * 3) % 20));
    await desk.add({ ...site, estimatedDurationMin: 50, ...(index % 3 ? {} : between('09:00', '11:00')) });
  }
  const run = await desk.plan();
  expect(run.proposal).toMatchObject({
    before: { stops: 0, travelKm: 0, capacityMin: 960 },
    after: { stops: 14, windowMisses: 0, slaMisses: 0, overloadedRounds: 0 },
    leftOver: [],
  });
  expect(await desk.stopsOf(desk.tom)).toEqual([]);

  const shown = await desk.api.getPlanBoard({ params: run, query: { from: MONDAY } });
  expect(await desk.apply(run)).toMatchObject({ pencilled: 14, reassigned: 0, skipped: [] });
  const stopsOn = ({ technicians }) => technicians.flatMap(({ days }) => days[0].stops);
  const applied = stopsOn(await desk.api.getBoard({ query: { from: MONDAY } }));
  expect(applied).toEqual(stopsOn(shown).map((stop) => ({ ...stop, version: stop.version + 1 })));
  const [tom, una] = await Promise.all([desk.roundOf(desk.tom), desk.roundOf(desk.una)]);
  expect(tom.totals.travelKm + una.totals.travelKm).toBeCloseTo(run.proposal.after.travelKm);
  expect(desk.messagesTo(desk.tom)).toEqual([]);
  expect((await deploy(desk.dispatcher, applied)).assignedIds).toHaveLength(14);
});

test('work goes by skills, bases and the subcontractor flag', async () => {
  const fibre = await desk.addSkill('Fibre');
  const sam = await addSubcontractor(desk.admin);
  await changeTechnician(desk.admin, desk.tom.id, { skillIds: [fibre] });
  await changeTechnician(desk.admin, desk.una.id, { base: PLACES.clinic });
  const works = [
    await desk.add({ requiredSkillIds: [fibre] }),
    await desk.add(desk.clinic),
    await desk.add({ ...desk.clinic, subcontracted: true }),
  ];
  const run = await desk.plan();
  expect(works.map((work) => moveOf(run, work).to.technicianId)).toEqual([desk.tom.id, desk.una.id, sam.id]);
});

test('a selection is spread over the days that people work, and other work is left alone', async () => {
  await changeTechnician(desk.admin, desk.una.id, { workingWeekdays: [2] });
  const wholeDay = { plannedEnd: at('18:00', TUESDAY), estimatedDurationMin: 400 };
  const chosen = [await desk.add(wholeDay), await desk.add(wholeDay), await desk.add(wholeDay)];
  await desk.add();
  const { proposal } = await desk.plan({ to: TUESDAY, interventionIds: chosen.map(({ id }) => id) });
  expect(proposal.moves.map(({ to }) => `${to.technicianName} ${to.date}`)).toEqual([
    `Tom Leroy ${MONDAY}`,
    `Tom Leroy ${TUESDAY}`,
    `Una Berg ${TUESDAY}`,
  ]);
  expect(proposal.leftOver).toEqual([]);
});

test('pressing work takes the place of pencilled work that can wait', async () => {
  await desk.recordAbsence(desk.admin, desk.una);
  const canWait = {
    plannedEnd: at('18:00', '2027-01-29'),
    bookedAhead: true,
    estimatedDurationMin: 200,
    technicianId: desk.tom.id,
  };
  const later = [await desk.add(canWait), await desk.add(canWait)];
  const pressing = await desk.add({ estimatedDurationMin: 400 });
  const run = await desk.plan();
  expect(leftOverOf(run, later[0])).toMatchObject({ reason: 'full', from: { technicianName: 'Tom Leroy' } });
  expect(await desk.apply(run)).toMatchObject({ pencilled: 1, unassigned: 2 });
  expect(await desk.stopsOf(desk.tom)).toEqual([pressing.id]);
});

describe('work that already has a technician', () => {
  beforeEach(() => changeTechnician(desk.admin, desk.una.id, { base: PLACES.clinic }));

  test('moves if it is only pencilled in, and if pinned only when allowed', async () => {
    const work = await assign(desk.dispatcher, await desk.add(desk.clinic), desk.tom, PENCIL);
    expect(moveOf(await desk.plan(), work).to.technicianId).toBe(desk.una.id);
    await desk.pin(work);
    expect(moveOf(await desk.plan({ moveDeployed: true }), work)).toBeUndefined();
    expect(moveOf(await desk.plan({ movePinned: true }), work).to.technicianId).toBe(desk.una.id);
  });

  test('if deployed, moves only when allowed, stays assigned and notifies both people', async () => {
    const work = await assign(desk.dispatcher, await desk.add(desk.clinic), desk.tom);
    expect((await desk.plan()).proposal.moves).toEqual([]);
    expect(await desk.apply(await desk.plan({ moveDeployed: true }))).toMatchObject({
      reassigned: 1,
      notified: true,
    });
    expect(await desk.read(work)).toMatchObject({ status: 'assigned', technicianId: desk.una.id });
    expect([desk.tom, desk.una].map((person) => desk.messagesTo(person).length)).toEqual([2, 1]);
  });

  describe('if deployed and set to miss its window', () => {
    let lateWork;
    beforeEach(async () => {
      await assign(
        desk.dispatcher,
        await desk.add({ ...between('08:00', '08:30'), estimatedDurationMin: 120 }),
        desk.tom,
      );
      lateWork = await assign(desk.dispatcher, await desk.add(between('08:30', '09:00')), desk.tom, {
        index: 1,
      });
    });

    test('stays late when deployed work may not move', async () => {
      expect((await desk.plan()).proposal).toMatchObject({ moves: [], after: { windowMisses: 1 } });
    });

    test('is brought within its window, at the cost of a detour, when deployed work may move', async () => {
      const run = await desk.plan({ moveDeployed: true });
      expect(run.proposal).toMatchObject({
        before: { windowMisses: 1, slaMisses: 0 },
        after: { windowMisses: 0 },
      });
      await desk.apply(run);
      expect((await desk.read(lateWork)).scheduledStart).toBe(at('08:30'));
    });
  });

  test('if deployed, keeps the time chosen for it, and new work fills the gaps around it', async () => {
    await desk.recordAbsence(desk.admin, desk.una);
    const booked = await assign(desk.dispatcher, await desk.add(), desk.tom, { notBefore: '10:00' });
    const short = await desk.add(between('08:00', '09:00'));
    const long = await desk.add({ estimatedDurationMin: 180 });
    const clashing = await desk.add({ ...between('09:30', '10:30') });
    const run = await desk.plan();
    await desk.apply(run);
    expect(await desk.stopsOf(desk.tom)).toEqual([short.id, booked.id, long.id]);
    expect((await desk.read(booked)).scheduledStart).toBe(at('10:00'));
    expect(leftOverOf(run, clashing).reason).toBe('full');
  });

  test('leaves the rest of this morning free when it is booked for the afternoon', async () => {
    await desk.recordAbsence(desk.admin, desk.una);
    await assign(desk.dispatcher, await desk.add(between('14:00', '15:00')), desk.tom);
    await server.setClock(at('09:00'));
    const work = await desk.add(between('09:00', '11:00'));
    expect(moveOf(await desk.plan(), work).to.start).toBe(at('09:04'));
  });

  test('stays where the dispatcher put it if the rules would give it to nobody', async () => {
    const works = [between('06:00', '06:30'), await desk.siteAt(PLACES.offRoad), between('20:00', '21:00')];
    for (const details of works) await assign(desk.dispatcher, await desk.add(details), desk.tom, PENCIL);
    expect((await desk.plan()).proposal).toMatchObject({ moves: [], leftOver: [] });
  });

  test('counts against daily hours even when it lies outside the shift', async () => {
    await desk.recordAbsence(desk.admin, desk.una);
    await assign(
      desk.dispatcher,
      await desk.add({ ...between('19:00', '20:00'), estimatedDurationMin: 180 }),
      desk.tom,
    );
    for (let count = 0; count < 3; count++) await desk.add({ estimatedDurationMin: 140 });
    expect((await desk.plan()).proposal.after).toMatchObject({ stops: 3, overloadedRounds: 0 });
  });

  test('never moves once under way, and the round goes on from there', async () => {
    await desk.recordAbsence(desk.admin, desk.una);
    const begun = await assign(desk.dispatcher, await desk.add(desk.clinic), desk.tom);
    await server.setClock(at('09:00'));
    await tap(desk.tom, begun, 'travelling');
    const [near, far] = [await desk.add(desk.school), await desk.add(desk.bakery)];
    await desk.apply(await desk.plan({ moveDeployed: true, movePinned: true }));
    expect(await desk.stopsOf(desk.tom)).toEqual([begun.id, near.id, far.id]);
    expect((await desk.read(begun)).status).toBe('travelling');
  });
});

describe('what changed since the proposal is listed, not overwritten', () => {
  const reasonsIn = ({ skipped }) => Object.fromEntries(skipped.map(({ id, reason }) => [id, reason]));

  test('work that was assigned, cancelled or pinned', async () => {
    await changeTechnician(desk.admin, desk.una.id, { base: PLACES.farm });
    const [assigned, cancelled, untouched] = [await desk.add(), await desk.add(), await desk.add()];
    const pinned = await desk.add({ technicianId: desk.una.id });
    const run = await desk.plan();
    await assign(desk.dispatcher, assigned, desk.una);
    await cancel(desk.dispatcher, cancelled);
    await desk.pin(pinned);
    expect(reasonsIn(await desk.apply(run))).toEqual({
      [assigned.id]: 'changed',
      [cancelled.id]: 'cancelled',
      [pinned.id]: 'changed',
    });
    expect(await desk.stopsOf(desk.tom)).toEqual([untouched.id]);
    expect(await desk.stopsOf(desk.una)).toHaveLength(2);
  });

  test('a technician who has since called in sick', async () => {
    const work = await desk.add();
    const run = await desk.plan();
    await desk.recordAbsence(desk.dispatcher, { id: moveOf(run, work).to.technicianId });
    expect((await desk.apply(run)).skipped).toMatchObject([
      { reason: 'noLongerFits', warnings: [{ kind: 'absenceRequested' }] },
    ]);
    expect((await desk.read(work)).technicianId).toBeNull();
  });

  test('a round that has since filled up', async () => {
    const work = await desk.add();
    const run = await desk.plan();
    await desk.add({ estimatedDurationMin: 450, technicianId: moveOf(run, work).to.technicianId });
    expect((await desk.apply(run)).skipped).toMatchObject([
      { id: work.id, warnings: [{ kind: 'overload' }] },
    ]);
  });

  test('a round that was reordered by hand', async () => {
    await desk.recordAbsence(desk.admin, desk.una);
    for (const site of [desk.bakery, desk.school, desk.clinic]) {
      await assign(desk.dispatcher, await desk.add(site), desk.tom, { ...PENCIL, index: 0 });
    }
    const run = await desk.plan();
    const seenOrder = await desk.stopsOf(desk.tom);
    const order = [seenOrder[1], seenOrder[0], seenOrder[2]];
    await desk.api.reorderRound({
      params: { technicianId: desk.tom.id, date: MONDAY },
      body: { seenOrder, order },
    });
    expect(Object.values(reasonsIn(await desk.apply(run)))).toEqual(Array(3).fill('roundChanged'));
    expect(await desk.stopsOf(desk.tom)).toEqual(order);
  });
});

test('applying twice at once applies once', async () => {
  const work = await desk.add();
  const run = await desk.plan();
  const [first, second] = await Promise.all([desk.apply(run), desk.apply(run)]);
  expect(second).toEqual(first);
  expect((await desk.read(work)).version).toBe(work.version + 1);
});
