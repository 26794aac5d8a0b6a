import { button, expect, test } from './support/test';

const LONDON = {
  geolocation: { latitude: 51.5074, longitude: -0.1278 },
  permissions: ['geolocation', 'notifications'],
};

test('with location denied, a typed place gives the Qibla and a working compass', async ({ page }) => {
  await page.addInitScript(() => {
    navigator.geolocation.getCurrentPosition = (_found, failed) => failed({ code: 1, PERMISSION_DENIED: 1 });
  });
  await page.goto('/prayer');
  await expect(page.getByRole('heading', { name: 'Set your location manually' })).toBeVisible();
  await button(page, 'Open Prayer Settings').click();
  await page.getByLabel('Latitude', { exact: true }).fill('51.5074, −0.1278');
  await button(page, 'Save location').click();
  await expect(page.getByText('Location set to London.')).toBeVisible();

  await page.goto('/qibla');
  await expect(page.getByTestId('qibla-bearing')).toHaveText('119°');
  await expect(page.getByTestId('qibla-distance')).toHaveText('4,794 km');
  await page.evaluate(() => {
    const angles = { alpha: 360 - 118, beta: 5, gamma: 0, absolute: true };
    dispatchEvent(new DeviceOrientationEvent('deviceorientationabsolute', angles));
  });
  await expect(page.getByText('You are facing the Qibla')).toBeVisible();
});

test('Lahore, chosen on a London phone, shows Lahore’s clock', async ({ page }) => {
  await page.clock.setFixedTime('2027-06-21T09:00Z');
  await page.goto('/settings/prayer');
  await page.getByLabel('Search for a city').fill('lahore');
  await button(page, /^Lahore/)
    .first()
    .click();
  await page.goto('/prayer');
  await expect(page.getByTestId('time-fajr')).toHaveText(/^03:(19|20)$/);
});

test.describe('with location and notifications granted', () => {
  test.use(LONDON);

  test('a bell schedules a week of reminders, and the month can be exported', async ({ page }) => {
    await page.goto('/prayer');
    await page.getByRole('switch', { name: 'Fajr reminder' }).click();
    await expect(page.getByRole('switch', { name: 'Fajr reminder' })).toBeChecked();
    await page.goto('/settings/reminders');
    await expect(page.getByTestId(/^scheduled-.*-fajr$/)).toHaveCount(7);

    await page.goto('/prayer-month');
    const download = page.waitForEvent('download');
    await button(page, /^Export a year/).click();
    expect((await download).suggestedFilename()).toMatch(/\.ics$/);
  });
});
