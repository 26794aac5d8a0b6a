import { calendarFile } from './calendar-file';
import { DAY_MS, daysOfMonths } from './day';
import { PRAYERS } from './prayers';
import { planReminders } from './reminder-plan';
import { DEFAULT_PRAYER_SETTINGS } from './settings';
import { timetable } from './timetable';

const LONDON = { latitude: 51.5074, longitude: -0.1278, name: 'London', country: '', timeZone: 'Europe/London' };
const table = timetable(LONDON, DEFAULT_PRAYER_SETTINGS);
const plan = (now, wishes) =>
  planReminders({ prayers: [], daily: [], timetable: table, deviceZone: 'Europe/London', ...wishes }, Date.parse(now));
const clock = ({ at }) => new Date(at).toLocaleString('sv', { timeZone: 'Europe/London' }).slice(5, 16);
const daily = (id, time) => ({ id, kind: 'khatm', link: '/', time });

test('reminders set a week ahead follow the clock change, and end with a notice', () => {
  const planned = plan('2027-03-21T15:00Z', { prayers: ['dhuhr'] });
  expect(planned.slice(5).map(clock)).toEqual(['03-27 12:07', '03-28 13:07', '03-28 13:08']);
  expect(planned.map(({ kind }) => kind)).toEqual([...Array(7).fill('dhuhr'), 'last-notice']);
});

test('prayers that have passed are left out, but not yesterday’s Isha after midnight', () => {
  expect(plan('2027-03-15T15:10Z', { prayers: PRAYERS })[0].id).toBe('2027-03-15-asr');
  const paris = timetable(
    { ...LONDON, latitude: 48.86, longitude: 2.35, timeZone: 'Europe/Paris' },
    DEFAULT_PRAYER_SETTINGS,
  );
  expect(plan('2027-06-22T00:05+02:00', { prayers: ['isha'], timetable: paris })[0].id).toBe('2027-06-21-isha');
});

test('a daily reminder keeps its clock time across the change, and needs no place', () => {
  const planned = plan('2027-03-27T08:00Z', { daily: [daily('a', { minutes: 20 * 60 })], timetable: undefined });
  expect(planned.slice(0, 2).map(clock)).toEqual(['03-27 20:00', '03-28 20:00']);
});

test('prayers come first within the 64 that iOS keeps', () => {
  const many = Array.from({ length: 9 }, (_, index) => daily(`plan-${index}`, { after: 'asr', minutes: index }));
  const planned = plan('2027-03-15T00:00Z', { prayers: PRAYERS, daily: many });
  expect(new Set(planned.map(({ id }) => id)).size).toBe(63);
  expect(planned.filter(({ kind }) => PRAYERS.includes(kind))).toHaveLength(35);
});

test('with nothing switched on there is no last notice', () => expect(plan('2027-03-15T00:00Z', {})).toEqual([]));

test('the calendar file has an alarm at each prayer, in UTC, and does not name the place', () => {
  const text = calendarFile(
    table,
    daysOfMonths(Date.parse('2027-03-15') / DAY_MS),
    ({ prayer }) => `${prayer}, now`,
    Date.parse('2027-03-01T08:30:15.250Z'),
  );
  expect(text.match(/BEGIN:VALARM/g)).toHaveLength(31 * 5);
  expect(text).toMatch(/UID:2027-03-28-dhuhr@[^]{0,120}DTSTART:20270328T120700Z/);
  expect(text).toMatch(/^TRIGGER:PT0S\r$/m);
  expect(text).toContain('SUMMARY:fajr\\, now\r\nDTSTAMP:20270301T083015Z\r\n');
  expect(text).not.toContain('London');
});
