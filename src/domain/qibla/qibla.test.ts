import { readingFrom, readingFromAngles, turnBetween } from './heading';
import { earthField, guidance, qiblaFrom } from './qibla';

const NOW = Date.UTC(2027, 0, 1);
const PLAIN = { declination: 0, microtesla: 50 };
const flat = (magneticHeading, rest = {}) => ({ magneticHeading, tilt: 0, ...rest });

test('from London the Kaaba is at 118.99° and 4,793.8 km', () => {
  const { bearing, distanceKm } = qiblaFrom({ latitude: 51.5074, longitude: -0.1278 });
  expect([bearing.toFixed(2), distanceKm.toFixed(1)]).toEqual(['118.99', '4793.8']);
});

test('at the Kaaba and opposite it there is no direction', () => {
  expect(qiblaFrom({ latitude: 21.4225, longitude: 39.8262 }).noDirection).toBe('kaaba');
  expect(qiblaFrom({ latitude: -21.4225, longitude: -140.1738 }).noDirection).toBe('antipode');
  expect(qiblaFrom({ latitude: 21.43, longitude: 39.8262 }).noDirection).toBeUndefined();
});

test('Cape Town is aligned at 50.4° magnetic, and not at its true bearing', () => {
  const point = { latitude: -33.92, longitude: 18.42 };
  const states = [50.4, 23.4].map(
    (heading) => guidance(flat(heading), qiblaFrom(point).bearing, earthField(point, NOW)).state,
  );
  expect(states).toEqual(['aligned', 'turning']);
  expect(earthField(point, Date.UTC(2032, 0)).declination).toBeLessThan(-25);
});

test.each([
  [flat(359), 'aligned'],
  [flat(4), 'aligned'],
  [flat(4.1), 'turning'],
  [flat(1, { tilt: 60 }), 'tilted'],
  [flat(1, { fieldMicrotesla: 90 }), 'disturbed'],
  [flat(1, { errorDegrees: -1 }), 'disturbed'],
  [flat(1, { isTurnUnknown: true }), 'turn-unknown'],
])('with a bearing of 1°, %j is %s', (reading, state) => expect(guidance(reading, 1, PLAIN).state).toBe(state));

test('tilting the phone leaves the heading alone, in a field that dips', () => {
  // Pointing east with its top raised by 30°: north is to the left, and the field's 45 µT downward shows in y and z.
  const [sin, cos] = [0.5, Math.sqrt(3) / 2];
  const reading = readingFrom({ x: 0, y: sin, z: cos }, { x: -20, y: -45 * sin, z: -45 * cos }, 0);
  expect(reading).toEqual({ magneticHeading: expect.closeTo(90), tilt: expect.closeTo(30) });
});

test.each([0, 90, 180, 270, -90])('the top of the picture points to 119° when the screen is turned by %i°', (turn) => {
  expect(turnBetween(readingFromAngles(360 - 119 + turn, 0, 0, turn).magneticHeading, 119)).toBeCloseTo(0);
});
