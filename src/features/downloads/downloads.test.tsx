import { listenFor, press, serveRecitation } from '@test/fake-recitation';
import { reinstallApp, restartApp, settle } from '@test/render-app';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { served } from '@/device/audio-backend';
import { sound } from '@/device/audio-player';
import { setConnection } from '@/device/network';
import { disk } from '@/device/recording-files';

const row = (surah) => screen.getByTestId(`download-${surah}`);
const hold = (path) => {
  const body = served.get(path);
  served.set(path, () => new Promise(() => {}));
  return () => served.set(path, body);
};

beforeEach(() => serveRecitation({ husary: [1, 2, 3, 4], ghamdi: [1] }));

test('acceptance 5: a surah downloads, and plays offline after a restart', async () => {
  await reinstallApp('/reciters');
  await press(/Ghamdi/);
  expect(row(1)).toHaveTextContent(/0.2 MB · Not downloaded/);
  expect(row(2)).toHaveTextContent(/Unavailable/);
  await press('Download Al-Fatihah');
  expect(row(1)).toHaveTextContent(/Downloaded/);
  expect(screen.getByText('Storage used: 0.2 MB')).toBeTruthy();

  act(() => setConnection('offline'));
  await restartApp('/reciters');
  expect(screen.getByText('Default · Murattal · 1 surah downloaded')).toBeTruthy();
  await restartApp('/page/1');
  await press('Play');
  expect(sound.uri).toBe('file:///recitations/ghamdi.1.mp3');
  expect(await listenFor(6000)).toEqual(['1:1', '1:2']);
  expect(screen.getByText('Al-Fatihah 1:2')).toBeTruthy();
});

test('a juz downloads its surahs, and Delete asks and then frees them', async () => {
  await reinstallApp('/downloads/husary');
  await press('By juz');
  await press(/^Juz 3/);
  expect([...disk.files.keys()].sort()).toEqual(['husary.2.json', 'husary.2.mp3', 'husary.3.json', 'husary.3.mp3']);
  await press('Delete Al-Baqarah');
  expect(disk.files.size).toBe(4);
  await press('Delete');
  expect(row(2)).toHaveTextContent(/Not downloaded/);
  expect([...disk.files.keys()].sort()).toEqual(['husary.3.json', 'husary.3.mp3']);
});

test('a double tap on Download does not cancel it', async () => {
  hold('audio/husary/001.mp3');
  await reinstallApp('/downloads/husary');
  const clock = jest.spyOn(performance, 'now').mockReturnValue(performance.now());
  for (const name of ['Download Al-Fatihah', 'Cancel downloading Al-Fatihah']) {
    fireEvent.press(screen.getByLabelText(name), { nativeEvent: { pageX: 360, pageY: 200 } });
    await settle();
  }
  clock.mockRestore();
  expect(screen.getByLabelText('Cancel downloading Al-Fatihah')).toBeOnTheScreen();
});

test('two run at a time, Cancel leaves nothing, and the queue goes on after a kill', async () => {
  const releases = ['001', '002', '003'].map((name) => hold(`audio/husary/${name}.mp3`));
  await reinstallApp('/downloads/husary');
  await press(/Download all/);
  for (const [surah, state] of [/Downloading/, /Downloading/, /Queued/, /Queued/].entries())
    expect(row(surah + 1)).toHaveTextContent(state);
  await press('Cancel downloading Al-Fatihah');
  expect([...disk.files.keys()].sort()).toEqual(['husary.2.mp3', 'husary.3.mp3']);

  for (const release of releases) release();
  await restartApp('/downloads/husary');
  await settle();
  expect(screen.getByText('3 surahs downloaded')).toBeTruthy();
  expect(row(1)).toHaveTextContent(/Not downloaded/);
});

test('the list follows the disk: a file that was cleared or cut is not downloaded, and strays go', async () => {
  await reinstallApp('/downloads/husary');
  await press(/Download all/);
  disk.files.delete('husary.1.mp3');
  disk.files.set('husary.2.mp3', 'cut');
  disk.files.delete('husary.3.json');
  await restartApp('/downloads/husary');
  expect(screen.getByText('1 surah downloaded')).toBeTruthy();
  expect([...disk.files.keys()].sort()).toEqual(['husary.4.json', 'husary.4.mp3']);
});

test.each([
  { freeBytes: 50_199_999, shown: 'Not enough space', files: 0 },
  { freeBytes: 50_200_000, shown: '1 surah downloaded', files: 2 },
])('0.2 MB with $freeBytes bytes free gives "$shown"', async ({ freeBytes, shown, files }) => {
  disk.freeBytes = freeBytes;
  await reinstallApp('/downloads/husary');
  await press('Download Al-Fatihah');
  expect(screen.getByText(shown)).toBeTruthy();
  expect(disk.files.size).toBe(files);
});

test('on mobile data a small download goes ahead, and a large one asks and can wait for Wi-Fi', async () => {
  serveRecitation({ husary: [1, 2] }, (surah) => (surah === 2 ? 21e6 : 1000));
  setConnection('mobile');
  await reinstallApp('/downloads/husary');
  await press('Download Al-Fatihah');
  expect(row(1)).toHaveTextContent(/Downloaded/);
  await press('Download Al-Baqarah');
  expect(screen.getByText('This download takes 21 MB, and you are not on Wi-Fi.')).toBeTruthy();
  await press('Wait for Wi-Fi');
  expect(row(2)).toHaveTextContent(/Queued until you are on Wi-Fi/);
  act(() => setConnection('unmetered'));
  await settle();
  expect(row(2)).toHaveTextContent(/Downloaded/);
});

test.each([
  { when: 'a backend with no library', link: '/reciters', arrange: () => served.clear(), shown: /has no recitation/ },
  { when: 'a first visit offline', link: '/reciters', arrange: () => setConnection('offline'), shown: /Go online/ },
  { when: 'an unknown reciter', link: '/downloads/nobody', arrange: () => {}, shown: /reciter is not available/ },
])('$when says so', async ({ link, arrange, shown }) => {
  arrange();
  await reinstallApp(link);
  expect(screen.getByText(shown)).toBeTruthy();
});
