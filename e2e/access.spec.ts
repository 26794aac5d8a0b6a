import AxeBuilder from '@axe-core/playwright';
import { drag, pageInView } from './support/reader';
import { SCREENS } from './support/screens';
import { button, expect, test } from './support/test';

test.use({ geolocation: { latitude: 51.5074, longitude: -0.1278 }, permissions: ['geolocation', 'notifications'] });
test.setTimeout(300_000);

/** Opens each screen, waits until it has come to rest, and gathers what `inspect` finds wrong with it. */
async function faultsOnEveryScreen(page, inspect) {
  const faults = [];
  for (const link of SCREENS) {
    await page.goto(link);
    await expect(page.getByRole('heading', { level: 1 })).toBeVisible();
    const isDeadEnd = await page.locator('.lucide-link-2-off, .lucide-triangle-alert').count();
    if (isDeadEnd && link !== '/nowhere') faults.push(`${link}: did not open`);
    let before;
    await expect
      .poll(
        async () =>
          before === (before = await page.locator('#root').evaluate((root) => root.querySelectorAll('*').length)),
        { intervals: [150] },
      )
      .toBe(true);
    faults.push(...(await inspect()).map((fault) => `${link}: ${fault}`));
  }
  return faults;
}

for (const locale of ['en-GB', 'ar-EG']) {
  test.describe(locale, () => {
    test.use({ locale, reducedMotion: 'reduce' });

    test('axe finds no violation on any screen, in light or at night', async ({ page }) => {
      async function inspect() {
        const found = [];
        for (const colorScheme of ['dark', 'light']) {
          await page.emulateMedia({ colorScheme });
          await expect(page.locator('html')).toHaveCSS('color-scheme', colorScheme);
          // Every rule runs, but describing each node that passes would take as long again.
          const axe = new AxeBuilder({ page }).setLegacyMode().options({ resultTypes: ['violations'] });
          const { violations } = await axe.analyze();
          found.push(
            ...violations.map(
              ({ id, nodes }) =>
                `${id} (${colorScheme}) ${nodes[0].html.replace(/ (class|style)="[^"]*"/g, '').slice(0, 140)}`,
            ),
          );
        }
        return found;
      }
      expect(await faultsOnEveryScreen(page, inspect)).toEqual([]);
    });

    test('dragging rightwards goes from page 10 to 11, and the menu is whole at either edge', async ({ page }) => {
      await page.goto('/page/10');
      await pageInView(page, 10);
      await drag(page, { x: 60, y: 400 }, { x: 220, y: 0 });
      await expect(page.getByTestId('mushaf-page-11')).toBeInViewport({ ratio: 0.99 });
      for (const x of [20, 370]) {
        await page.mouse.click(x, 420, { button: 'right' });
        const actions = page.getByRole('dialog').getByRole('button');
        await expect(actions.nth(5)).toBeVisible();
        for (const action of await actions.all()) await expect(action).toBeInViewport({ ratio: 1 });
        await page.keyboard.press('Escape');
      }
    });
  });
}

async function doubleTheText(page) {
  await page.setViewportSize({ width: 320, height: 640 });
  await (await page.context().newCDPSession(page)).send('Page.setFontSizes', { fontSizes: { standard: 32 } });
}

for (const locale of ['en-GB', 'ur-PK']) {
  test.describe(`${locale} at 320 dp with the text doubled`, () => {
    test.use({ locale });

    test('no text is cut off or pushed off the screen', async ({ page }) => {
      await doubleTheText(page);
      const inspect = () =>
        page.evaluate(() => {
          const scrollsSideways = (element) =>
            element &&
            (/^(auto|scroll) hidden$/.test(getComputedStyle(element).overflow) ||
              scrollsSideways(element.parentElement));
          const texts = [...document.querySelectorAll('#root [dir]')].filter(({ childNodes }) =>
            [...childNodes].some((node) => node instanceof Text),
          );
          if (texts.length === 0) return ['no text was found'];
          return texts
            .filter(
              (text) =>
                text.textContent &&
                text.checkVisibility() &&
                !text.closest('[aria-hidden=true]') &&
                !scrollsSideways(text),
            )
            .filter((text) => {
              const { left, right } = text.getBoundingClientRect();
              return left < -1 || right > innerWidth + 1 || text.scrollWidth > text.clientWidth + 2;
            })
            .map((text) => text.textContent.slice(0, 40));
        });
      expect(await faultsOnEveryScreen(page, inspect)).toEqual([]);
      await page.goto('/more');
      await expect(page.getByRole('main').getByRole('button').first().locator('[dir]')).toHaveCSS('font-size', '32px');
    });
  });
}

test('Arabic and translation are sized apart, and at the largest the last word of 2:282 can be reached', async ({
  page,
}) => {
  await doubleTheText(page);
  await page.goto('/settings/text-size');
  const [arabic, translation] = ['Arabic', 'Translation'].map((name) => page.getByRole('slider', { name }));
  await arabic.press('End');
  await translation.press('Home');
  await expect(arabic).toHaveAttribute('aria-valuenow', '80');
  await expect(translation).toHaveAttribute('aria-valuenow', '12');
  await translation.press('End');

  await page.goto('/ayah/2/282');
  await page.getByRole('switch', { name: 'Translation' }).click();
  const text = page.getByTestId('translation-2:282');
  await expect(text).toContainText(/Knowing of all things$/);
  const bottom = () => text.evaluate((element) => element.getBoundingClientRect().bottom);
  await page.mouse.move(160, 300);
  await expect(async () => {
    await page.mouse.wheel(0, (await bottom()) - 400);
    await expect.poll(async () => Math.abs((await bottom()) - 400), { timeout: 1000 }).toBeLessThan(100);
  }).toPass();
});

test('large print shows the same place with its page and juz marks, and no translation', async ({ page }) => {
  await page.goto('/page/22');
  await button(page, 'Reading options').click();
  await page.getByRole('radio', { name: 'Large print' }).click();
  await expect(page.getByTestId('ayah-2-142')).toBeInViewport();
  await expect(page.getByText('Juz 2 · Page 22')).toBeInViewport();
  await expect(page.getByTestId(/^translation-/)).toHaveCount(0);
});

test('the language changes in Settings without a restart, mirrors the layout and is kept', async ({ page }) => {
  await page.goto('/settings');
  await button(page, /^Language/).click();
  await page.getByRole('radio', { name: 'العربية' }).click();
  await expect(page.getByRole('heading', { level: 1 })).toHaveText('الإعدادات');
  expect((await button(page, 'رجوع').boundingBox()).x).toBeGreaterThan(300);
  await page.goto('/page/250');
  await expect(page.getByTestId('reader-header')).toContainText('صفحة ٢٥٠، الجزء ١٣');
});
