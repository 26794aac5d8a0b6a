import { isOnAnotherClock } from './place';

const locatedIn = (deviceZone) => ({ at: 0, deviceZone });

test.each([
  { place: 'a chosen Tromsø', timeZone: 'Europe/Oslo', differs: true },
  { place: 'a chosen Lisbon, which keeps London’s time', timeZone: 'Europe/Lisbon', differs: false },
  { place: 'a chosen Accra, which has no summer time', timeZone: 'Africa/Accra', differs: true },
  { place: 'a fixed offset', timeZone: 'Etc/GMT-2', differs: false },
  { place: 'a fix from before the flight', timeZone: 'Europe/Oslo', located: locatedIn('Europe/Oslo'), differs: true },
  {
    place: 'a fix with its zone changed',
    timeZone: 'Europe/Oslo',
    located: locatedIn('Europe/London'),
    differs: false,
  },
])('on a London phone in June, $place is on another clock: $differs', ({ differs, ...place }) => {
  expect(isOnAnotherClock(place, Date.parse('2027-06-27T12:00Z'), 'Europe/London')).toBe(differs);
});
