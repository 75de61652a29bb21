import fc from 'fast-check';
import { addMinutes, atTime, sumBy } from '../..';
import { sumMoney } from '../money';
import { priceVisit } from '../pricing';
import { billingRatesAt } from '../rates';
import { visitDurations } from '../visit-times';
import { priceWorkDay, withPreviousStops } from '../work-day';

const PARIS = 'Europe/Paris';
const terms = {
  hourlyRate: '60.00',
  overtimeRate: '90.00',
  travelRatePerKm: '0.50',
  employment: 'employee',
  firm: '',
  dailyHours: 8,
  subcontractRate: null,
  billed: true,
};

function visit(id, start, travelMin, workMin, km, changes = {}) {
  const travellingAt = atTime('2027-03-15', start, PARIS);
  const onsiteAt = addMinutes(travellingAt, travelMin);
  return {
    ...terms,
    id,
    travellingAt,
    onsiteAt,
    endedAt: addMinutes(onsiteAt, workMin),
    travelMin,
    workMin,
    km,
    ...changes,
  };
}

const a = visit('a', '08:00', 30, 270, 20);
const b = visit('b', '13:00', 30, 180, 15);
const c = visit('c', '16:30', 20, 40, 10);
const table = (day) => priceWorkDay(day).map(({ id, overtimeMin, billable }) => [id, overtimeMin, billable]);
const asMoney = (cents) => (cents / 100).toFixed(2);

describe('overtime', () => {
  it.each([
    ['in order', [a, b, c]],
    ['out of order', [b, c, a]],
  ])('goes to the visit that crosses the limit and to later ones, received %s', (_, day) => {
    expect(table(day)).toEqual([
      ['a', 0, '280.00'],
      ['b', 30, '202.50'],
      ['c', 60, '75.00'],
    ]);
  });

  it('is nil on a day of exactly the daily hours', () => {
    expect(table([visit('a', '08:00', 6, 450, 0, { dailyHours: 7.6 })])).toEqual([['a', 0, '450.00']]);
  });

  it('counts the time of a visit that is not billed', () => {
    expect(table([{ ...a, billed: null }, { ...b, billed: false }, c])).toEqual([
      ['a', 0, '0.00'],
      ['b', 30, '0.00'],
      ['c', 60, '75.00'],
    ]);
  });

  it.each([
    ['2027-03-27', '2027-03-28', 420, 0, '420.00'],
    ['2027-10-30', '2027-10-31', 540, 60, '570.00'],
  ])(
    'follows elapsed time when the clocks change after %s',
    (evening, morning, workMin, overtimeMin, billable) => {
      const start = atTime(evening, '22:00', PARIS);
      const moments = {
        travellingAt: start,
        onsiteAt: start,
        workingAt: start,
        endedAt: atTime(morning, '06:00', PARIS),
      };
      const [night] = priceWorkDay([{ ...terms, id: 'n', km: 0, ...moments, ...visitDurations(moments) }]);
      expect(night).toMatchObject({ workMin, overtimeMin, billable });
    },
  );

  it('adds up to the day’s minutes past the limit, whatever the order of receipt', () => {
    const job = fc.tuple(fc.constantFrom('06:00', '09:00', '13:00', '18:00'), fc.nat(120), fc.nat(400));
    fc.assert(
      fc.property(fc.array(job, { maxLength: 8 }), fc.integer({ min: 1, max: 48 }), (jobs, quarters) => {
        const day = jobs.map(([start, travel, work], index) =>
          visit(`v${index}`, start, travel, work, 0, { dailyHours: quarters / 4 }),
        );
        const minutes = sumBy(day, ({ travelMin, workMin }) => travelMin + workMin);
        expect(sumBy(priceWorkDay(day), ({ overtimeMin }) => overtimeMin)).toBe(
          Math.max(0, minutes - quarters * 15),
        );
        expect(table([...day].reverse())).toEqual(table(day));
      }),
    );
  });
});

describe('prices', () => {
  it('divides by 60 last, and rounds half up', () => {
    expect(
      priceVisit({ ...visit('a', '08:00', 0, 65, 0), hourlyRate: '40.50', overtimeMin: 0 }).billable,
    ).toBe('43.88');
  });

  it('shows labour, premium and travel apart', () => {
    expect(priceVisit({ ...b, overtimeMin: 30 })).toMatchObject({
      labour: '180.00',
      overtimePremium: '15.00',
      travel: '7.50',
    });
  });

  it('bills no travel while the distance is missing', () => {
    expect(priceVisit({ ...a, km: null, overtimeMin: 0 }).billable).toBe('270.00');
  });

  it.each([true, false, null])('pays a subcontractor for travel and work when billed is %s', (billed) => {
    const subcontracted = {
      ...b,
      billed,
      overtimeMin: 30,
      employment: 'subcontractor',
      subcontractRate: '35.00',
    };
    expect(priceVisit(subcontracted).subcontractCost).toBe('122.50');
  });

  it('costs nothing for an employee who still has a rate on file', () => {
    expect(priceVisit({ ...b, overtimeMin: 0, subcontractRate: '35.00' }).subcontractCost).toBe('0.00');
  });

  it('agrees with whole-number arithmetic, in parts that add up and are each within a cent', () => {
    const cents = fc.nat(10_000_000);
    fc.assert(
      fc.property(
        cents,
        cents,
        fc.nat(1000),
        fc.nat(3000),
        fc.nat(3000),
        fc.nat(500_000),
        (hourly, extra, perKm, workMin, overtimeMin, hundredthsOfKm) => {
          const price = priceVisit({
            ...terms,
            hourlyRate: asMoney(hourly),
            overtimeRate: asMoney(hourly + extra),
            travelRatePerKm: asMoney(perKm),
            travelMin: 0,
            workMin,
            overtimeMin,
            km: hundredthsOfKm / 100,
          });
          const sixThousandths = [
            hourly * workMin * 100,
            extra * overtimeMin * 100,
            perKm * hundredthsOfKm * 60,
          ];
          const parts = [price.labour, price.overtimePremium, price.travel];
          expect(price.billable).toBe(asMoney(Math.floor((sumBy(sixThousandths, Number) + 3000) / 6000)));
          expect(sumMoney(parts)).toBe(price.billable);
          parts.forEach((part, index) =>
            expect(Math.abs(Math.round(part * 100) * 6000 - sixThousandths[index])).toBeLessThan(6000),
          );
        },
      ),
      { numRuns: 1000 },
    );
  });
});

describe('rates', () => {
  const history = [
    { ...terms, hourlyRate: '70.00', effectiveFrom: '2027-03-16T00:00:00.000Z' },
    { ...terms, effectiveFrom: '2027-01-01T00:00:00.000Z' },
  ];

  it('are those in effect when the visit ended, however late it arrives', () => {
    expect(table([{ ...a, ...billingRatesAt(history, a.endedAt) }])).toEqual([['a', 0, '280.00']]);
  });

  it.each([
    ['2026-06-01T00:00:00.000Z', '60.00'],
    ['2027-03-15T23:59:59.999Z', '60.00'],
    ['2027-03-16T00:00:00.000Z', '70.00'],
  ])('at %s are %s an hour', (moment, hourlyRate) => {
    expect(billingRatesAt(history, moment).hourlyRate).toBe(hourlyRate);
  });
});

it('starts each leg at the last site that the technician reached', () => {
  const stops = withPreviousStops([c, { ...b, onsiteAt: null }, a]);
  expect(stops.map(({ visit, previous }) => [visit.id, previous?.id])).toEqual([
    ['a', undefined],
    ['b', 'a'],
    ['c', 'a'],
  ]);
});
