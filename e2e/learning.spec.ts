import AxeBuilder from '@axe-core/playwright';
import { inkOn, pageInView } from './support/reader';
import { button, expect, test } from './support/test';

async function openOn(page, date, link) {
  await page.clock.setFixedTime(`${date}T09:00:00Z`);
  await page.goto(link);
}

async function passesAxe(page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  expect(violations.map(({ id, nodes }) => `${id}: ${nodes[0].html}`)).toEqual([]);
}

test.use({ contextOptions: { reducedMotion: 'reduce' } });

test('a student’s week: a cap of three pages, a page forgotten, and days missed', async ({ page }) => {
  async function revise(date, grades) {
    await openOn(page, date, '/memorise');
    const pages = Object.keys(grades);
    await expect(page.getByTestId(/^due-page-/)).toHaveText(pages.map((number) => new RegExp(`Page ${number}`)));
    await button(page, /^Revise \d/).click();
    for (const number of pages) {
      await pageInView(page, number);
      await expect(page.getByTestId('revision-bar')).toHaveText(`How was page ${number}?`);
      await button(page, grades[number]).click();
    }
    await button(page, 'Finish').click();
    await expect(button(page, /^Revise \d/)).toBeHidden();
  }

  await openOn(page, '2027-01-04', '/memorise');
  await button(page, 'Mark pages or surahs').click();
  await page.getByRole('radio', { name: 'Pages' }).click();
  await page.getByLabel('From').fill('604');
  await page.getByLabel('To (optional)').fill(' ٦٠٠');
  await passesAxe(page);
  await button(page, 'Mark as memorised').click();
  for (let cap = 10; cap > 3; cap--) await button(page, /^Decrease Daily limit/).click();
  await expect(page.getByText('2 more pages wait for another day.')).toBeVisible();
  await passesAxe(page);

  await revise('2027-01-04', { 600: 'Easy', 601: 'Forgot', 602: 'Easy' });
  await revise('2027-01-05', { 601: 'Forgot', 603: 'Easy', 604: 'Easy' });
  await revise('2027-01-06', { 601: 'Forgot' });
  // After three days away all five are due, and the forgotten one comes with the two that have waited longest.
  await revise('2027-01-10', { 600: 'Good', 601: 'Forgot', 602: 'Good' });
  await expect(page.getByText('2 more pages wait for another day.')).toBeVisible();
  await expect(button(page, 'Juz 30: 5 of 23 pages memorised, 1 weak')).toBeVisible();

  await page.goto('/');
  await expect(page.getByTestId('continue-reading')).toContainText('Start reading');
});

// By Umm al-Qura, Ramadan 1448 runs from 8 February to 8 March 2027: 29 days.
test('a Ramadan khatm with missed days ends on the last day of Ramadan', async ({ page }) => {
  const today = page.getByTestId('khatm-today');
  await openOn(page, '2027-02-01', '/khatm');
  await button(page, 'New plan').click();
  await page.getByRole('radio', { name: 'In Ramadan' }).click();
  await expect(page.getByText('About 21 pages a day, from 8 February 2027 to 8 March 2027.')).toBeVisible();
  await passesAxe(page);
  await button(page, 'Start the plan').click();
  await expect(page.getByRole('main').getByText('Starts on 8 February 2027')).toBeVisible();
  await passesAxe(page);

  await openOn(page, '2027-02-08', '/');
  await expect(today).toContainText('Today: pages 1–21');
  await today.click();
  for (let number = 1; number <= 21; number++) {
    await pageInView(page, number);
    await page.keyboard.press('ArrowLeft');
  }
  await expect(page.getByTestId('khatm-bar')).toHaveText('Today’s portion is done');

  // Three days are missed, which leaves 583 pages for 25 days.
  await openOn(page, '2027-02-12', '/');
  await expect(today).toContainText('Today: pages 22–45');
  await expect(page.getByTestId('continue-reading')).toContainText('Start reading');

  await page.goto('/khatm');
  for (let day = 12; day <= 36; day++) {
    if (day === 20) continue;
    await page.clock.setFixedTime(Date.UTC(2027, 1, day, 9));
    await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
    await button(page, 'Mark today’s portion as read').click();
    await expect(
      page.getByRole('main').getByText(day < 36 ? 'Today’s portion is done' : 'Completed on 8 March 2027'),
    ).toBeVisible();
  }
});

test('tajweed colours move no ink, and a tapped word names its rules', async ({ page }) => {
  const greenPixels = () =>
    page
      .getByTestId('mushaf-page-604')
      .locator('canvas')
      .evaluate((canvas) => {
        const copy = new OffscreenCanvas(canvas.width, canvas.height).getContext('2d');
        copy.drawImage(canvas, 0, 0);
        const { data } = copy.getImageData(0, 0, canvas.width, canvas.height);
        return data.filter((red, at) => at % 4 === 0 && data[at + 3] > 128 && red < 10 && data[at + 1] > 110).length;
      });
  await page.goto('/page/604');
  await pageInView(page, 604);
  const plain = await inkOn(page, 604);
  expect(await greenPixels()).toBe(0);

  await page.goto('/settings/tajweed');
  await page.getByRole('switch', { name: /Colour the rules/ }).click();
  await passesAxe(page);
  await page.goto('/page/604');
  await expect.poll(greenPixels).toBeGreaterThan(100);
  expect(await inkOn(page, 604)).toBeCloseTo(plain, 3);

  const box = await page.getByTestId('ayah-114-6').boundingBox();
  await page.mouse.click(box.x + box.width / 2, box.y + box.height / 2);
  await expect(page.getByRole('dialog').getByText('Ghunnah', { exact: true })).toBeVisible();
  await passesAxe(page);
});

test('2:48 offers 2:123, with the differing words marked', async ({ page }) => {
  await page.goto('/similar/2/48');
  await expect(page.getByTestId('differing-words').first()).toBeVisible();
  await passesAxe(page);
  await button(page, /2:123/).click();
  await pageInView(page, 19);
});
