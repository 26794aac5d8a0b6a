import { chromium } from '@playwright/test';
import { handler, listen } from '../../server/server';
import { installBrowserIfMissing, launchOptions } from '../browser';
import { settings } from '../settings';
import { buildWeb } from '../web-build';

const SHOTS = [
  { link: '/page/50', shows: 'mushaf-page-50' },
  { link: '/prayer', shows: 'time-fajr' },
  { link: '/', shows: 'continue-reading' },
  { link: '/search?q=mercy', shows: 'search-count', isNight: true },
  { link: '/page/582', shows: 'mushaf-page-582', key: 't', isNight: true },
  { link: '/qibla', shows: 'qibla-bearing' },
  { link: '/collections/names', shows: 'collection-count' },
  { link: '/tasbeeh', shows: 'tasbeeh-count', key: ' ' },
];
const COLUMNS = 4;
const A_FRIDAY_MORNING = new Date('2027-04-09T09:30:00+01:00');
const SETTLING_MS = 1500;

installBrowserIfMissing();
await buildWeb('dist', settings.audioLibrary);
const server = await listen(handler({ app: 'dist', audio: settings.audioLibrary }));
const browser = await chromium.launch(launchOptions());
const phone = await browser.newPage({
  viewport: { width: 390, height: 844 },
  deviceScaleFactor: 2,
  locale: 'en-GB',
  timezoneId: 'Europe/London',
  geolocation: { latitude: 51.5074, longitude: -0.1278 },
  permissions: ['geolocation', 'notifications'],
});
await phone.clock.setFixedTime(A_FRIDAY_MORNING);

const images: string[] = [];
for (const { link, shows, key, isNight } of SHOTS) {
  await phone.emulateMedia({ colorScheme: isNight ? 'dark' : 'light' });
  await phone.goto(server.url + link);
  await phone.getByTestId(shows).waitFor();
  if (key) await phone.keyboard.press(key);
  await phone.waitForTimeout(SETTLING_MS);
  const png = (await phone.screenshot()).toString('base64');
  images.push(`<img src="data:image/png;base64,${png}" width="390" style="border-radius:20px">`);
}
const sheet = await browser.newPage({
  viewport: { width: 20 + 410 * COLUMNS, height: 20 + (864 * SHOTS.length) / COLUMNS },
});
await sheet.setContent(
  `<body style="margin:0;padding:20px;display:flex;flex-wrap:wrap;gap:20px;background:#14594A">${images.join('')}`,
);
await sheet.screenshot({ path: 'docs/screenshots.png' });
await browser.close();
await server.close();
