import fc from 'fast-check';
import { formatPosition, parseCoordinate, parsePosition } from '..';

const degrees = (limit) => fc.integer({ min: -limit * 1e6, max: limit * 1e6 }).map((n) => n / 1e6);
const positions = fc.record({ lat: degrees(90), lng: degrees(180) }, { noNullPrototype: true });

describe('parsePosition', () => {
  it.each([
    '49.9456, 11.5713',
    '49.9456,11.5713',
    ' 49.9456\t11.5713\n',
    '(49.9456, 11.5713)',
    '49,9456 11,5713',
    '49,9456; 11,5713',
    '49,9456, 11,5713',
    '49,9456,11,5713',
    '49.9456 / 11.5713',
    '49.9456° N, 11.5713° E',
    'N49.9456E11.5713',
    '11.5713e 49.9456n',
    'lat: 49.9456, lng: 11.5713',
    'Longitude 11,5713 Latitude 49,9456',
    `49°56'44.16"N 11°34'16.68"E`,
    `49°56'44.16"N11°34'16.68"E`,
    '49° 56′ 44,16″ N, 11° 34′ 16,68″ E',
    `49º56’44.16'' 11º34’16.68''`,
    '49 56 44.16 N 11 34 16.68 E',
    `N 49° 56.736' E 011° 34.278'`,
    'N 49 56,736 E 11 34,278',
    'https://www.google.com/maps/@49.9456,11.5713,17z',
    'https://www.google.com/maps/place/Oper/@49.9,11.5,17z/data=!4m6!3m5!8m2!3d49.9456!4d11.5713!16s',
    "https://www.google.com/maps/place/49%C2%B056'44.16%22N+11%C2%B034'16.68%22E/@49.9,11.5,17z",
    'https://www.google.com/maps/search/?api=1&query=49.9456%2C11.5713',
    'maps.google.com/?q=49.9456,+11.5713',
    'https://maps.apple.com/?q=Opera&ll=49.9456,11.5713',
    'https://maps.apple.com/place?coordinate=49.9456,11.5713&name=Opera',
    'https://www.openstreetmap.org/?mlat=49.9456&mlon=11.5713#map=12/49.9/11.5',
    'https://www.openstreetmap.org/#map=17/49.9456/11.5713',
    'https://www.bing.com/maps?cp=49.9456%7E11.5713&lvl=16',
    'https://waze.com/ul?ll=49.9456%2C11.5713&navigate=yes',
    'geo:49.9456,11.5713;u=35',
    'geo:0,0?q=49.9456,11.5713(Opera)',
  ])('reads %j', (text) => {
    expect(parsePosition(text)).toEqual({ lat: 49.9456, lng: 11.5713 });
  });

  it.each(['-33.5, -0.25', '−33,5 −0,25', '33.5S 0.25W', `33°30'S 0°15'O`, `-33°30' -0°15'`])(
    'reads south and west in %j',
    (text) => {
      expect(parsePosition(text)).toEqual({ lat: -33.5, lng: -0.25 });
    },
  );

  it.each([
    ['nothing', ''],
    ['an address', '12 High Street'],
    ['one coordinate', '49.9456'],
    ['one coordinate with a decimal comma', '48,85'],
    ['one coordinate in minutes', '11 34.278 E'],
    ['text with two readings', '49,5,11'],
    ['a latitude past the pole', '91, 11'],
    ['a longitude past the date line', '49, 181'],
    ['sixty minutes', `49°60'N 11°30'E`],
    ['two latitudes', '49.9N 11.5S'],
    ['a sign beside a compass letter', '-49.9N 11.5E'],
    ['a shortened link', 'https://maps.app.goo.gl/a1B2c3'],
    ['a link to an address', 'geo:0,0?q=12+High+Street'],
    ['a broken link', 'https://maps.google.com/?q=%E0%A4%A'],
  ])('refuses %s', (_, text) => {
    expect(parsePosition(text)).toBeNull();
  });

  it('reads back any position that it wrote, with points or with commas', () => {
    fc.assert(
      fc.property(positions, (position) => {
        const written = formatPosition(position);
        expect(parsePosition(written)).toEqual(position);
        expect(parsePosition(written.replace(',', ';').replaceAll('.', ','))).toEqual(position);
      }),
    );
  });

  it('answers any text with null or a place on Earth', () => {
    const pieces = fc.constantFrom(...'0123456789 ,.;-°\'"NSEW%', '49', '180', 'geo:', 'https://x/@', '?q=');
    const texts = fc.oneof(fc.string({ unit: 'binary' }), fc.string({ unit: pieces, maxLength: 16 }));
    fc.assert(
      fc.property(texts, (text) => {
        const { lat, lng } = parsePosition(text) ?? { lat: 0, lng: 0 };
        return Math.abs(lat) <= 90 && Math.abs(lng) <= 180;
      }),
      { numRuns: 5000 },
    );
  });
});

describe('parseCoordinate', () => {
  it.each([
    ['49,9456', 'lat', 49.9456],
    [`11°34'16.68"W`, 'lng', -11.5713],
    ['120', 'lng', 120],
    ['120', 'lat', null],
    ['49.9 N', 'lng', null],
    ['', 'lat', null],
  ] as const)('reads %j as a %s of %s', (text, axis, expected) => {
    expect(parseCoordinate(text, axis)).toBe(expected);
  });
});
