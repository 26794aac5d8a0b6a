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
];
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

const images: string[] = [];
for (const { link, shows, isNight } of SHOTS) {
  await phone.emulateMedia({ colorScheme: isNight ? 'dark' : 'light' });
  await phone.goto(server.url + link);
  await phone.getByTestId(shows).waitFor();
  await phone.waitForTimeout(SETTLING_MS);
  const png = (await phone.screenshot()).toString('base64');
  images.push(`<img src="data:image/png;base64,${png}" width="390" style="border-radius:20px">`);
}
const sheet = await browser.newPage({ viewport: { width: 20 + 410 * SHOTS.length, height: 884 } });
await sheet.setContent(
  `<body style="margin:0;padding:20px;display:flex;gap:20px;background:#14594A">${images.join('')}`,
);
await sheet.screenshot({ path: 'docs/screenshots.png' });
await browser.close();
await server.close();
