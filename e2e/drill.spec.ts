import { bar } from './support/audio';
import { startListening, tonesHeard } from './support/ear';
import { button, expect, test } from './support/test';

// This plays in real time, and a browser that is starved of the processor for a tenth of a second cuts late.
test.describe.configure({ retries: 2 });

test('67:1-5, each ayah 3 times and the range twice, sounds exactly so, with nothing of a next ayah', async ({
  page,
}) => {
  await page.goto('/drill?from=67:1&to=67:5');
  await button(page, /^Increase The whole range/).click();
  await startListening(page);
  await button(page, 'Start the drill').click();
  await expect(bar(page)).toContainText('Round 1 of 2');
  await expect(bar(page)).toContainText('Round 2 of 2', { timeout: 40_000 });
  await expect(bar(page)).toBeHidden({ timeout: 40_000 });

  const round = ['basmala × 1', ...[1, 2, 3, 4, 5].map((ayah) => `ayah ${ayah} × 3`)];
  expect(await tonesHeard(page)).toEqual([...round, ...round]);
});
