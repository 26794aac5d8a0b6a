import { button, expect } from './test';

// In the test library the basmala and every ayah are tones of about a second.

export const bar = (page) => page.getByTestId('player-bar');
export const row = (page, surah: number) => page.getByTestId(`download-${surah}`);

/** Keeps the element that plays as `sound`. Call it before opening the app. */
export const watchSound = (page) =>
  page.addInitScript(`{
    const { play } = HTMLMediaElement.prototype;
    HTMLMediaElement.prototype.play = function () { return play.call((globalThis.sound = this)); };
  }`);

export async function expectTimeToAdvance(page) {
  const playedSeconds = () => page.evaluate('globalThis.sound?.currentTime ?? 0');
  await expect.poll(playedSeconds).toBeGreaterThan(0);
  await expect.poll(playedSeconds).toBeGreaterThan((await playedSeconds()) + 0.3);
}

/** The names in the folder of downloads. */
export const storedFiles = (page) =>
  page.evaluate(async () => {
    const folder = await (await navigator.storage.getDirectory()).getDirectoryHandle('recitations', { create: true });
    return (await Array.fromAsync(folder.keys())).sort();
  });

export async function download(page, surah: number, name: string) {
  await button(page, `Download ${name}`).click();
  await expect(row(page, surah)).toContainText('Downloaded');
}
