import fc from 'fast-check';
import { readPoint, showPoint } from '../coordinates';

const AUSTIN = { lat: 30.2672, lng: -97.7431 };

test.each([
  '30.2672, -97.7431',
  ' (30.2672,-97.7431)\n',
  '30.2672\t−97.7431',
  '30,2672 -97,7431',
  '30,2672, -97,7431',
  '30.2672° N, 97.7431° W',
  '97.7431w 30.2672n',
  `30°16'01.92"N 97°44'35.16"W`,
  '30° 16′ 1.92″ N, 97° 44′ 35.16″ W',
  'N 30° 16.032’ W 097° 44.586’',
  'https://www.google.com/maps/@30.2672,-97.7431,15z',
  'https://www.google.com/maps/place/12+Oak+St/@30.3,-97.8,12z/data=!3m1!4b1!8m2!3d30.2672!4d-97.7431!16s',
  'https://www.google.com/maps/place/Oak/data=!1m5!8m2!3d29.1!4d-95.2!3m4!8m2!3d30.2672!4d-97.7431',
  `https://www.google.com/maps/place/30%C2%B016'01.92%22N+97%C2%B044'35.16%22W/@30.3,-97.8,12z`,
  'https://www.google.com/maps/search/?api=1&query=30.2672%2C-97.7431',
  'https://www.google.com/maps/search/30.2672,+-97.7431?entry=tts',
  'https://maps.google.com/?ll=31,-98&q=loc:30.2672,-97.7431',
  'https://maps.apple.com/?q=100%+Oak&ll=30.2672,-97.7431&t=m',
  'https://maps.apple.com/place?address=12%20Oak%20St&coordinate=30.2672%2C-97.7431',
  'https://www.openstreetmap.org/#map=17/30.2672/-97.7431',
  'https://www.openstreetmap.org/?mlat=30.2672&mlon=-97.7431#map=12/30.3/-97.8',
  'geo:30.2672,-97.7431?z=17',
  'geo:0,0?q=30.2672,-97.7431(Oak)',
])('reads %s', (text) => {
  expect(readPoint(text)).toEqual(AUSTIN);
});

test.each([
  '',
  '30.2672',
  '30,2672',
  '0, 0',
  '-97.7431, 30.2672',
  '30.2672, -197.7431',
  '30.2 N, 97.7 S',
  `30°61'N 97°44'W`,
  '12 Oak St, Unit 4, Austin, TX 78701',
  '30.2672, -97.7431, 12.5',
  'https://maps.app.goo.gl/x7Qm3kP9',
  'https://www.google.com/maps/place/12+45th+St',
])('finds no point in "%s"', (text) => {
  expect(readPoint(text)).toBeUndefined();
});

const degrees = (max: number) =>
  fc.integer({ min: -max * 1e6, max: max * 1e6 }).map((millionths) => millionths / 1e6);
const anyPoint = fc
  .record({ lat: degrees(90), lng: degrees(180) })
  .filter(({ lat, lng }) => lat !== 0 || lng !== 0);

function inMinutes(value: number, sides: string) {
  const size = Math.abs(value);
  return `${Math.floor(size)}°${((size % 1) * 60).toFixed(6)}'${sides[value < 0 ? 1 : 0]}`;
}

test('any point survives every way of writing it', () => {
  fc.assert(
    fc.property(anyPoint, ({ lat, lng }) => {
      const shown = showPoint({ lat, lng });
      for (const text of [
        shown,
        `${lat.toFixed(6)}; ${lng.toFixed(6)}`.replaceAll('.', ','),
        `${inMinutes(lat, 'NS')} ${inMinutes(lng, 'EW')}`,
        `https://www.google.com/maps/@${lat},${lng},17z`,
        `https://maps.apple.com/?ll=${encodeURIComponent(shown)}`,
        `https://www.openstreetmap.org/#map=9/${lat}/${lng}`,
      ])
        expect(readPoint(text)).toEqual({ lat, lng });
    }),
  );
});

test('any text gives a point on the globe, or none', () => {
  const piece = fc.constantFrom(...`0 7 45 190 . , - ° ' " N W % ?q= /@`.split(' '), ' ');
  fc.assert(
    fc.property(fc.string({ unit: piece }), (text) => {
      const { lat, lng } = readPoint(text) ?? AUSTIN;
      expect(Math.abs(lat) <= 90 && Math.abs(lng) <= 180).toBe(true);
    }),
    { numRuns: 1000 },
  );
});
