import { button, expect, test } from './support/test';

test.describe('offline', () => {
  test.use({ serviceWorkers: 'allow' });

  test('acceptance 10: one vibration at the target, and the count survives a restart', async ({ page, goOffline }) => {
    await page.addInitScript('globalThis.vibrations = 0; navigator.vibrate = () => ++vibrations > 0');
    await goOffline();
    await page.goto('/tasbeeh');
    await button(page, 'Phrase and target').click();
    await page.getByLabel('Target', { exact: true }).fill('33');
    await button(page, 'Save').click();
    await page.getByTestId('tasbeeh-tap').click({ clickCount: 32 });
    expect(await page.evaluate('vibrations')).toBe(0);
    await page.getByTestId('tasbeeh-tap').click();
    expect(await page.evaluate('vibrations')).toBe(1);
    await page.reload();
    await expect(page.getByTestId('tasbeeh-count')).toHaveText('33');
  });
});

test('the space bar counts once a press, also after a click on Undo, but not behind a dialog', async ({ page }) => {
  await page.goto('/tasbeeh');
  const count = page.getByTestId('tasbeeh-count');
  await expect(count).toHaveText('0');
  for (let held = 0; held < 5; held++) await page.keyboard.down('Space');
  await page.keyboard.up('Space');
  await page.getByTestId('tasbeeh-tap').click();
  await page.keyboard.press('Space');
  await page.keyboard.press('Enter', { delay: 50 });
  await expect(count).toHaveText('4');
  await button(page, 'Undo a tap').click();
  await page.keyboard.press('Space');
  await expect(count).toHaveText('4');

  await button(page, 'Phrase and target').click();
  await page.getByRole('radio', { name: 'My own phrase' }).click();
  await page.getByLabel('Your phrase').pressSequentially('Ya Latif');
  await expect(page.getByLabel('Your phrase')).toHaveValue('Ya Latif');
  await expect(count).toHaveText('4');
});

test('the space bar counts from the moment the count shows', async ({ page }) => {
  await page.addInitScript(() =>
    new MutationObserver((_changes, observer) => {
      if (!document.querySelector('[data-testid=tasbeeh-count]')) return;
      observer.disconnect();
      document.body.dispatchEvent(new KeyboardEvent('keydown', { key: ' ', bubbles: true }));
    }).observe(document, { childList: true, subtree: true }),
  );
  await page.goto('/tasbeeh');
  await expect(page.getByTestId('tasbeeh-count')).toHaveText('1');
});

test('Enter counts however soon it follows a click', async ({ page, context }) => {
  await page.goto('/tasbeeh');
  await page.getByTestId('tasbeeh-tap').hover();
  const session = await context.newCDPSession(page);
  const timestamp = Date.now() / 1000;
  for (const type of ['mousePressed', 'mouseReleased'])
    await session.send('Input.dispatchMouseEvent', { type, timestamp, x: 200, y: 400, button: 'left', clickCount: 1 });
  await session.send('Input.dispatchKeyEvent', { type: 'keyDown', timestamp, key: 'Enter', text: '\r' });
  await expect(page.getByTestId('tasbeeh-count')).toHaveText('2');
});

test('a screen reader’s activation counts once, with or without a pointer event, on a slow device too', async ({
  page,
}) => {
  await page.goto('/tasbeeh');
  const area = page.getByTestId('tasbeeh-tap');
  await area.dispatchEvent('pointerdown');
  await page.waitForTimeout(100);
  await area.dispatchEvent('click');
  await expect(page.getByTestId('tasbeeh-count')).toHaveText('1');
  await area.dispatchEvent('click');
  await expect(page.getByTestId('tasbeeh-count')).toHaveText('2');
});

test.describe('by touch', () => {
  test.use({ hasTouch: true });

  test('a finger that slides, or lands before the last has lifted, counts once', async ({ page, context }) => {
    await page.goto('/tasbeeh');
    await page.getByTestId('tasbeeh-tap').tap();
    const session = await context.newCDPSession(page);
    const touch = (type, ...touchPoints) => session.send('Input.dispatchTouchEvent', { type, touchPoints });
    const [thumb, finger] = [
      { id: 1, x: 100, y: 400 },
      { id: 2, x: 280, y: 400 },
    ];
    await touch('touchStart', thumb);
    await touch('touchStart', thumb, finger);
    await touch('touchMove', thumb, { ...finger, y: 470 });
    await touch('touchEnd');
    await expect(page.getByTestId('tasbeeh-count')).toHaveText('3');
  });
});
