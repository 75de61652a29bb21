import { addMinutes, dateIn, groupBy, sumBy } from '@roundbook/domain';
import { addAssigned } from '@roundbook/test/support/dispatch';
import { cantComplete, tap } from '@roundbook/test/support/field';
import { getReviewVersion, MARCH, openBooks, paris, readCsv } from '@roundbook/test/support/month-end';
import { addContract, addSubcontractor, addTechnician } from '@roundbook/test/support/setup';
import { suiteServer } from '@roundbook/test/support/suite-server';
import fc from 'fast-check';

const server = suiteServer();
const asMoney = (cents) => (cents / 100).toFixed(2);
const inCents = (amount) => Number(amount.replace('.', ''));
const dayOf = (instant) => dateIn(instant, 'Europe/Paris');

const job = fc.record({
  // An ordinary day, the eve of summer time, and the month's last, whose evening runs into April.
  day: fc.constantFrom('03-15', '03-27', '03-31'),
  startMin: fc.nat(24 * 60 - 1),
  travelMin: fc.nat(70),
  waitMin: fc.nat(20),
  workMin: fc.nat(330),
  technician: fc.nat(1),
  contract: fc.nat(1),
  site: fc.nat(2),
  ending: fc.constantFrom('done', 'done', 'done', 'failed', 'failedAndBilled'),
  receipts: fc.array(fc.nat(), { minLength: 4, maxLength: 4 }),
});
const rates = fc.record({
  hourly: fc.integer({ min: 2000, max: 12_000 }),
  premium: fc.nat(5000),
  perKm: fc.nat(150),
});
const month = fc.noShrink(
  fc.noBias(
    fc.record({
      contracts: fc.tuple(rates, rates),
      dailyHours: fc.constantFrom(4, 7, 7.5, 8),
      subcontractRate: fc.integer({ min: 1500, max: 6000 }),
      jobs: fc.array(job, { minLength: 12, maxLength: 20 }),
    }),
  ),
);

/** Plays a month through the API. Taps of different visits arrive interleaved, in any order. */
async function play({ contracts, dailyHours, subcontractRate, jobs }) {
  const { admin, catalogue } = await openBooks(server);
  const crew = [
    await addTechnician(admin, { dailyHours }),
    await addSubcontractor(admin, { dailyHours, subcontractRate: asMoney(subcontractRate) }),
  ];
  const signed = await Promise.all(
    contracts.map(({ hourly, premium, perKm }, index) =>
      addContract(admin, catalogue.client.id, {
        name: `Lot ${index}`,
        hourlyRate: asMoney(hourly),
        overtimeRate: asMoney(hourly + premium),
        travelRatePerKm: asMoney(perKm),
      }),
    ),
  );

  const visits = [];
  for (const job of jobs) {
    const start = addMinutes(paris(`${job.day} 00:00`), job.startMin);
    const details = {
      plannedStart: start,
      contractId: signed[job.contract].id,
      siteId: catalogue.sites[job.site].id,
    };
    const { id, number } = await addAssigned(admin, catalogue, crew[job.technician], details);
    const visitId = (await admin.api.getIntervention({ params: { id } })).visits[0].id;
    const times = [
      0,
      job.travelMin,
      job.travelMin + job.waitMin,
      job.travelMin + job.waitMin + job.workMin,
    ].map((minutes) => addMinutes(start, minutes));
    visits.push({ ...job, number, visitId, times, by: crew[job.technician] });
  }

  await server.setClock(paris('04-03 09:00'));
  const taps = visits.flatMap((visit) =>
    visit.receipts.toSorted((a, b) => a - b).map((receipt, step) => ({ visit, step, receipt })),
  );
  for (const { visit, step } of taps.sort((a, b) => a.receipt - b.receipt)) {
    const at = visit.times[step];
    if (step === 3 && visit.ending !== 'done') await cantComplete(visit.by, visit, { at });
    else await tap(visit.by, visit, ['travelling', 'onsite', 'working', 'done'][step], { at });
    if (step === 3 && visit.ending === 'failedAndBilled')
      await admin.api.decideVisitBilling({
        params: { id: visit.visitId },
        body: { version: await getReviewVersion(admin, visit.visitId), billed: true },
      });
  }
  return { api: admin.api, visits };
}

async function expectSameCentsEverywhere(api, rows) {
  const query = MARCH;
  const { current, series, byClient } = await api.getKpis({ query });
  const [billing, hours, subcontracting] = [
    await api.getBillingStatement({ query }),
    await api.getHoursStatement({ query }),
    await api.getSubcontractStatement({ query }),
  ];
  const file = async (statement) => readCsv(await api.exportStatement({ query: { ...query, statement } }));
  const sums = (key, heading, screens, files) => [
    ...[series, byClient, ...screens].map((lines) => sumBy(lines, (line) => inCents(String(line[key])))),
    ...[rows, ...files].map((lines) => sumBy(lines, (line) => inCents(line[heading]))),
  ];

  for (const [key, ...sources] of [
    ['billable', 'Billable amount', [billing.lines, [billing.total]], [await file('billing')]],
    [
      'subcontractCost',
      'Subcontract cost',
      [subcontracting.lines, [subcontracting.total]],
      [await file('subcontracting')],
    ],
    ['overtimeMin', 'Overtime (min)', [hours.lines, [hours.total]], [await file('hours')]],
    ['done', 'Done', [], []],
    ['slaMet', 'SLA met', [], []],
    ['onsiteMin', 'On site (min)', [], []],
  ])
    expect([key, ...new Set(sums(key, ...sources))]).toEqual([key, inCents(String(current[key]))]);
  expect(sumBy(rows, (row) => Number(row['Open and overdue']))).toBe(current.openOverdue);
  expect(sumBy([billing.total.labour, billing.total.overtimePremium, billing.total.travel], inCents)).toBe(
    inCents(current.billable),
  );
}

it('sums random months to the same cents everywhere, by the formulas', async () => {
  await fc.assert(
    fc.asyncProperty(month, async (story) => {
      const { api, visits } = await play(story);
      const rows = readCsv(
        await api.exportInterventions({ query: { ...MARCH, includeInternalCosts: true } }),
      );
      await expectSameCentsEverywhere(api, rows);

      for (const visit of visits.filter(({ times }) => dayOf(times[3]) <= MARCH.to)) {
        const row = rows.find((row) => Number(row.Number) === visit.number);
        const { hourly, premium, perKm } = story.contracts[visit.contract];
        const sixtieths =
          visit.workMin * hourly +
          row['Overtime (min)'] * premium +
          Math.round(row['Distance (km)'] * 10) * perKm * 6;
        expect(inCents(row['Billable amount'])).toBe(
          visit.ending === 'failed' ? 0 : Math.floor((sixtieths + 30) / 60),
        );
        expect(inCents(row['Subcontract cost'])).toBe(
          visit.technician *
            Math.floor(((visit.travelMin + visit.workMin) * story.subcontractRate + 30) / 60),
        );
      }

      const days = readCsv(
        await api.exportStatement({ query: { from: MARCH.from, to: '2027-04-02', statement: 'hours' } }),
      );
      const worked = [...groupBy(visits, ({ by, times }) => `${by.displayName} ${dayOf(times[0])}`)];
      expect(
        Object.fromEntries(
          days.map((day) => [`${day.Technician} ${day.Date}`, Number(day['Overtime (min)'])]),
        ),
      ).toEqual(
        Object.fromEntries(
          worked.map(([day, visits]) => [
            day,
            Math.max(0, sumBy(visits, (visit) => visit.travelMin + visit.workMin) - story.dailyHours * 60),
          ]),
        ),
      );
    }),
    { numRuns: 6 },
  );
}, 180_000);
