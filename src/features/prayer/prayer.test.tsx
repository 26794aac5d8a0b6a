import { fakeCompass } from '@/device/compass';
import { deviceLocale } from '@/device/device-locale';
import { deviceZone } from '@/device/device-zone';
import { haptics } from '@/device/haptics';
import { fakeLocation, location } from '@/device/location';
import { fakeNotifications } from '@/device/notifications';
import { stored } from '@/device/quick-store';
import { saveFile } from '@/device/save-file';
import { pass, press, reinstallApp, restartApp, settle } from '@test/render-app';
import { act, fireEvent, screen } from '@testing-library/react-native';

const LONDON = { latitude: 51.5074, longitude: -0.1278 };
const fajrs = () => [...fakeNotifications.pending.values()].filter(({ id }) => id.endsWith('fajr'));

async function typePlace(latitude, longitude) {
  fireEvent.changeText(screen.getByLabelText('Latitude'), latitude);
  fireEvent.changeText(screen.getByLabelText('Longitude'), longitude);
  await press('Save location');
}

async function setMethod(method) {
  const { store } = require('@/services/store');
  const { prayerSettingsAtom } = require('@/services/prayer/settings');
  await act(async () => store.set(prayerSettingsAtom, (settings) => ({ ...settings, method })));
  await settle();
}

async function openInLondon() {
  Object.assign(fakeLocation, { permission: 'granted', point: LONDON });
  await reinstallApp('/prayer');
  await pass(1000);
}

beforeEach(() => {
  jest.useFakeTimers({ now: Date.parse('2027-03-22T09:00Z'), doNotFake: ['setImmediate', 'nextTick'] });
  jest.clearAllMocks();
  deviceZone.mockReturnValue('Europe/London');
  deviceLocale.tags.mockReturnValue(['en-GB']);
  Object.assign(fakeLocation, { permission: 'askable', agrees: false, point: undefined });
  Object.assign(fakeNotifications, { permission: 'askable', agrees: true, pending: new Map() });
});

test('Home asks for nothing; Prayer Times asks, and offers a manual place when refused', async () => {
  await reinstallApp('/');
  await pass(1000);
  expect(location.request).not.toHaveBeenCalled();
  await restartApp('/prayer');
  expect(screen.getByRole('heading', { name: 'Set your location manually' })).toBeTruthy();
  await press('Open Prayer Settings');
  await typePlace('91', '0');
  expect(screen.getByText('Latitude must be between -90 and 90.')).toBeTruthy();
  expect(stored.has('private:place.json')).toBe(false);
});

test('a typed place gives the Qibla, which turns green with one vibration', async () => {
  await reinstallApp('/settings/prayer');
  await typePlace('51.5074', '−0.1278');
  await restartApp('/qibla');
  expect(screen.getByTestId('qibla-bearing')).toHaveTextContent('119°');
  expect(screen.getByTestId('qibla-distance')).toHaveTextContent('4,794 km');
  expect([...stored].filter(([, text]) => text.includes('51.5074')).map(([key]) => key)).toEqual([
    'private:place.json',
  ]);

  await act(() => fakeCompass.report({ magneticHeading: 118, tilt: 60 }));
  expect(screen.getByText('Hold the phone flat')).toBeTruthy();
  for (const magneticHeading of [118, 122, 118]) await act(() => fakeCompass.report({ magneticHeading, tilt: 0 }));
  expect(screen.getByText('You are facing the Qibla')).toBeTruthy();
  expect(haptics.vibrate).toHaveBeenCalledTimes(1);
});

test('the Fajr bell schedules seven reminders, once, which follow a journey and go with the bell', async () => {
  await openInLondon();
  await press('Fajr reminder', 'switch');
  const before = fajrs();
  expect(before.map(({ id }) => id.slice(8, 10))).toEqual(['23', '24', '25', '26', '27', '28', '29']);
  await press('Next day');
  expect(before[0].title).toBe(`Fajr at ${screen.getByTestId('time-fajr').props.children}`);

  await setMethod('MWL');
  expect(Math.abs(fajrs()[5].at - Date.parse('2027-03-28T04:49+01:00'))).toBeLessThanOrEqual(60_000);
  await setMethod(null);

  const { reschedule } = require('@/services/reminders/scheduler');
  await act(() => Promise.all(Array.from({ length: 5 }, reschedule)));
  expect(fajrs()).toEqual(before);
  expect(fakeNotifications.pending.size).toBe(8);

  fakeLocation.point = { latitude: 31.558, longitude: 74.351 };
  deviceZone.mockReturnValue('Asia/Karachi');
  await restartApp('/prayer');
  await pass(1000);
  expect(screen.getByText('Lahore')).toBeTruthy();
  expect(screen.getByText('University of Islamic Sciences, Karachi')).toBeTruthy();
  expect(fajrs().map(({ title }) => title.slice(0, 11))).toEqual(Array(7).fill('Fajr at 04:'));
  expect(fajrs()[0].body).toBe('It is time for Fajr.');
  expect(before[0].at - fajrs()[0].at).toBeGreaterThan(4 * 3_600_000);

  await press('Fajr reminder', 'switch');
  expect(fakeNotifications.pending.size).toBe(0);
});

test('under the midnight sun every time says that it is an estimate, and at home the place is questioned', async () => {
  jest.setSystemTime(Date.parse('2027-06-21T00:05+02:00'));
  deviceZone.mockReturnValue('Europe/Oslo');
  await reinstallApp('/settings/prayer');
  await typePlace('69.65', '18.96');
  await restartApp('/');
  expect(await screen.findByTestId('next-prayer')).toHaveTextContent(/^Isha in.*Estimated$/);
  await press(/^Isha in/);
  expect(screen.getByTestId('next-prayer-time')).toHaveTextContent(/^00:2\d · Listed under yesterday · Estimated$/);
  expect(screen.getByText(/^There is no sunrise or sunset here/)).toBeOnTheScreen();
  expect(screen.queryByText(/^Are you in/)).toBeNull();
  await press('Fajr reminder', 'switch');
  await pass(1000);
  expect(fajrs()[0].title).toMatch(/^Fajr \(estimated\) at \d/);
  await press(/^Month timetable/);
  expect(screen.getByText('Muslim World League · Standard Asr · Europe/Oslo (UTC+2)')).toBeOnTheScreen();
  await press('Export June 2027');
  expect(saveFile.mock.lastCall[0].text.match(/(?<=SUMMARY:).*/g).slice(0, 2)).toEqual(['Fajr (estimated)', 'Dhuhr']);

  jest.setSystemTime(Date.parse('2027-06-27T18:00+01:00'));
  deviceZone.mockReturnValue('Europe/London');
  for (const link of ['/', '/qibla']) {
    await restartApp(link);
    expect(await screen.findByText('It is 19:00 there, but 18:00 on this device.')).toBeOnTheScreen();
  }
});

test('a phone that kept London’s clock in Lahore says so, until a zone is chosen', async () => {
  Object.assign(fakeLocation, { permission: 'granted', point: { latitude: 31.558, longitude: 74.351 } });
  await reinstallApp('/prayer');
  await pass(1000);
  expect(screen.getByText('It is 14:00 there, but 09:00 on this device.')).toBeOnTheScreen();
  await restartApp('/qibla');
  expect(screen.getByTestId('qibla-bearing')).toBeOnTheScreen();
  expect(screen.queryByText(/^Times are on/)).toBeNull();
  await restartApp('/prayer');
  await press(/^Times are on this device’s clock, not that of Lahore/);
  await press(/^Time zone/);
  await press(/^Europe\/London/, 'radio');
  jest.setSystemTime(Date.parse('2027-03-23T09:00Z'));
  await restartApp('/prayer');
  await pass(1000);
  expect(require('@/services/prayer/place').getPlace().located.at).toBeGreaterThan(Date.parse('2027-03-23T08:00Z'));
  expect(screen.queryByText(/^Times are on this device’s clock/)).toBeNull();
});

test.each([
  { control: /^Use the clock of Lahore/, role: 'button' },
  { control: /^Automatic location/, role: 'switch' },
])('$control puts such a phone’s times on Lahore’s clock', async ({ control, role }) => {
  Object.assign(fakeLocation, { permission: 'granted', point: { latitude: 31.558, longitude: 74.351 } });
  await reinstallApp('/prayer');
  await pass(1000);
  await press(/^Times are on this device’s clock/);
  await press(control, role);
  await press('Back');
  expect(screen.getByTestId('time-fajr')).toHaveTextContent(/^04:/);
});

test('in Urdu a much-searched city has its Urdu name', async () => {
  deviceLocale.tags.mockReturnValue(['ur-PK']);
  await openInLondon();
  expect(screen.getByText('لندن')).toBeOnTheScreen();
});

test('when an automatic place can no longer be updated, the offer to set one by hand leads to the form', async () => {
  await openInLondon();
  fakeLocation.permission = 'denied';
  jest.setSystemTime(Date.parse('2027-03-23T09:00Z'));
  await restartApp('/prayer');
  await pass(1000);
  await press(/^Set your location manually/);
  await typePlace('31, 558', '74, 351');
  expect(screen.getByText('Location set to Lahore.')).toBeOnTheScreen();
});

test('Prayer Times is back on today after the user has left it on another day', async () => {
  await openInLondon();
  await press('Next day');
  expect(screen.getByText(/^Tomorrow · /)).toBeOnTheScreen();
  await press(/^Month timetable/);
  // The clocks go forward on 28 March.
  expect(screen.getByText(/Europe\/London \(UTC\+0, UTC\+1\)$/)).toBeOnTheScreen();
  await press('Back');
  expect(screen.getByText(/^Today · /)).toBeOnTheScreen();
});

test('before dawn, the night shown is the one under way', async () => {
  // The clocks have just gone forward, so the coming night's middle is after midnight.
  jest.setSystemTime(Date.parse('2027-03-28T01:30Z'));
  await openInLondon();
  expect(screen.getByText(/^23:\d\d$/)).toBeOnTheScreen();
});

test('refusing notifications disables the bells and says why', async () => {
  fakeNotifications.agrees = false;
  await openInLondon();
  await press('Fajr reminder', 'switch');
  expect(screen.getByLabelText('Isha reminder')).toBeDisabled();
  expect(screen.getByText('Reminders are off, because notifications are blocked')).toBeTruthy();
  expect(fakeNotifications.pending.size).toBe(0);
});

async function remindOfFajr() {
  await act(async () => require('@/services/reminders/wishes').setPrayerReminder('fajr', true));
  await settle();
}

test('reminders that a restore switched on ask for the permission that they lack', async () => {
  await openInLondon();
  await remindOfFajr();
  expect(fajrs()).toEqual([]);
  await press('Allow');
  expect(fajrs()).toHaveLength(7);
});

test('a reminder that has just come does not come again when a fresh location moves its prayer', async () => {
  fakeNotifications.permission = 'granted';
  await openInLondon();
  await remindOfFajr();
  const [first] = fajrs();
  jest.setSystemTime(first.at + 10_000);
  fakeLocation.point = { ...LONDON, longitude: -1.2 };
  await restartApp('/');
  await pass(1000);
  expect(require('@/services/prayer/place').getPlace().longitude).toBeCloseTo(-1.2);
  expect(fajrs().map(({ id }) => id)).not.toContain(first.id);
});

test('a bell switched off while its reminders are still being set leaves none', async () => {
  fakeNotifications.permission = 'granted';
  await openInLondon();
  const { notifications } = require('@/device/notifications');
  const { schedule } = notifications;
  let letGo;
  jest
    .spyOn(notifications, 'schedule')
    .mockImplementationOnce((one) => new Promise((go) => (letGo = go)).then(() => schedule(one)));
  await remindOfFajr();
  await act(async () => require('@/services/reminders/wishes').setPrayerReminder('fajr', false));
  await settle();
  letGo();
  await settle();
  expect(fajrs()).toEqual([]);
});
