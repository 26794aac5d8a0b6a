import { readdirSync } from 'node:fs';
import { SAMPLE_BACKUP } from '../test/sample-backup';
import { importFile } from './support/backup';
import { button, expect, test } from './support/test';

const PARAMETERS = { page: '250', surah: '2', ayah: '255', reciter: 'husary', collection: 'rabbana' };

/** Read from the routes, so that a new screen joins the tour by itself. */
const LINKS = readdirSync('src/app', { recursive: true })
  .filter((path) => path.endsWith('.tsx') && !/_layout/.test(path))
  .map(
    (path) =>
      `/${path}`
        .replace(/\/\([^)]*\)|\/index|\.tsx$/g, '')
        .replace(/\[(\w+)]/g, (_, name) => PARAMETERS[name] ?? '1') || '/',
  );

/** The device is in Cape Town, and the saved place is the sample's Lahore. */
const A_LOCATION = /33\.9|18\.4\d|31\.5|74\.3|cape.{0,3}town|lahore|karachi|latitude|longitude/i;

test.use({ geolocation: { latitude: -33.9249, longitude: 18.4241 }, permissions: ['geolocation'] });

test('on a tour of every screen, every request is a bare GET to our own origin, with no location', async ({
  page,
  context,
  server,
}) => {
  test.setTimeout(240_000);
  const requests = [];
  context.on('request', (request) => requests.push(request));
  page.on('websocket', (socket) => expect(socket.url()).toBeUndefined());
  const visit = async (link) => {
    await page.goto(link);
    await expect(
      page
        .getByRole('heading')
        .or(page.getByTestId(/^(mushaf-page|ayah)-/))
        .first(),
      link,
    ).toBeVisible();
    await page.waitForLoadState('networkidle');
    await expect(page.getByText('This screen could not be shown'), link).toBeHidden();
  };

  await visit('/prayer');
  await expect(page.getByTestId('time-fajr')).toBeVisible();
  await visit('/downloads/husary');
  await button(page.getByTestId('download-1'), /^Download /).click();
  await button(page.getByTestId('download-1'), /^Delete/).waitFor();
  await button(page.getByTestId('download-2'), /^Play/).click();
  await importFile(page, SAMPLE_BACKUP);
  for (const link of [...LINKS, '/search?q=mercy']) await visit(link);

  expect(server.requests.some((path) => path.endsWith('002.mp3'))).toBe(true);
  for (const request of requests.filter((each) => !/^(blob|data):/.test(each.url()))) {
    const url = new URL(request.url());
    expect([url.origin, request.method(), request.postData()], url.href).toEqual([server.url, 'GET', null]);
    const { 'user-agent': _browser, ...headers } = request.headers();
    expect(decodeURIComponent(url.href) + JSON.stringify(headers)).not.toMatch(A_LOCATION);
  }
});
