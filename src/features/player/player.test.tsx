import { listenFor, press, serveRecitation } from '@test/fake-recitation';
import { reinstallApp, restartApp, settle } from '@test/render-app';
import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { report, sound } from '@/device/audio-player';
import { setConnection } from '@/device/network';

// In the fake library a basmala lasts 3 s and every ayah 5 s.
const OFFLINE = 'Download this surah to listen offline.';
const bar = () => within(screen.getByTestId('player-bar'));
const system = async (change) => act(async () => report(change));
async function connect(connection) {
  act(() => setConnection(connection));
  await settle();
}
async function play(link) {
  await reinstallApp(link);
  await press('Play');
}
async function setSleepTimer(option) {
  await press(/^Al-.*\d:\d/);
  await press(/Sleep timer/);
  await press(option);
}

beforeEach(() => serveRecitation({ husary: [1, 2, 8, 9, 37, 67, 112, 113, 114], ghamdi: [112] }));
afterEach(() => jest.restoreAllMocks());

test('acceptance 6: offline, a surah that is not downloaded gives the message and a download that works', async () => {
  await reinstallApp('/reciters');
  await connect('offline');
  await restartApp('/page/2');
  await press('Play');
  expect(bar().getByRole('alert')).toHaveTextContent(OFFLINE);
  expect(sound.isPlaying).toBe(false);

  await press('Download (0.2 MB)');
  expect(bar().getByText('Queued until you are online')).toBeTruthy();
  await connect('unmetered');
  expect(screen.queryByText(OFFLINE)).toBeNull();
  await press('Play');
  expect(sound).toMatchObject({ uri: 'file:///recitations/husary.2.mp3', isPlaying: true });
});

describe('the basmala', () => {
  test.each([
    { when: 'comes once between 113 and 114', link: '/ayah/113/5', ms: 9000, heard: '113:5 basmala 114:1' },
    { when: 'is not added to surah 1', link: '/ayah/1/1', ms: 6000, heard: '1:1 1:2' },
    { when: 'is not added to surah 9', link: '/ayah/8/75', ms: 6000, heard: '8:75 9:1' },
    { when: 'is not repeated with ayah 1', link: '/ayah/67/1', repeat: 1, ms: 17_000, heard: 'basmala 67:1 67:1 67:1' },
    { when: 'opens each loop of surah 37', link: '/ayah/37/182', repeat: 2, ms: 9000, heard: '37:182 basmala 37:1' },
  ])('$when', async ({ link, repeat = 0, ms, heard }) => {
    await play(link);
    for (let times = 0; times < repeat; times++) await press(/^Repeat:/);
    expect((await listenFor(ms)).join(' ')).toBe(heard);
  });
});

test('a surah loops for 30 minutes on status events alone, as on a locked phone', async () => {
  await play('/ayah/112/1');
  await press('Repeat: Off');
  await press('Repeat: Ayah');
  const heard = await listenFor(79 * 23_000);
  expect(heard).toEqual(Array(79).fill(['basmala', '112:1', '112:2', '112:3', '112:4']).flat());
});

test('the player closes at the end of the Quran', async () => {
  await play('/ayah/114/6');
  expect(await listenFor(20_000)).toEqual(['114:6']);
  expect(screen.queryByTestId('player-bar')).toBeNull();
});

test('next, previous and speed act on the sound, and the place and speed outlast a restart', async () => {
  await play('/ayah/67/2');
  await press('Next ayah');
  await press('Next ayah');
  await press('Previous ayah');
  await press('Speed: 1×');
  expect(sound).toMatchObject({ uri: 'https://audio.test/audio/husary/067.mp3', positionMs: 13_000, rate: 1.25 });

  Object.assign(sound, { uri: undefined, positionMs: 0, isPlaying: false, rate: 1 });
  await restartApp('/');
  expect(bar().getByText('Al-Mulk 67:3')).toBeTruthy();
  expect(sound.isPlaying).toBe(false);
  await press('Play');
  expect(sound).toMatchObject({ positionMs: 13_000, rate: 1.25, isPlaying: true });
});

test('another reciter takes up the same ayah, and one who lacks the surah leaves nothing playing', async () => {
  await play('/ayah/112/3');
  await listenFor(2000);
  await press(/^Al-Ikhlas 112:3/);
  await press(/^Reciter/);
  await press(/Ghamdi/);
  expect(sound).toMatchObject({ uri: 'https://audio.test/audio/ghamdi/112.mp3', positionMs: 13_000, isPlaying: true });

  expect(await listenFor(20_000)).toEqual(['112:3', '112:4']);
  expect(screen.getAllByRole('alert').at(-1)).toHaveTextContent(/recording of the surah is not available/);
  expect(sound.uri).toBeUndefined();
});

test('the bar follows the system through a call, and a seek from the lock screen', async () => {
  await play('/ayah/67/2');
  await system({ positionMs: 9000, isPlaying: false });
  expect(bar().getByRole('button', { name: 'Play' })).toBeTruthy();
  await system({ isPlaying: true });
  expect(bar().getByRole('button', { name: 'Pause' })).toBeTruthy();
  expect(sound.positionMs).toBe(9000);
  await system({ positionMs: 50_000 });
  expect(bar().getByText('Al-Mulk 67:10')).toBeTruthy();
});

test.each([
  { when: 'fails', status: { hasFailed: true } },
  { when: 'ends early', status: { hasEnded: true } },
])('a stream that $when skips nothing: Play takes the ayah up again', async ({ status }) => {
  await play('/ayah/67/2');
  await system({ positionMs: 10_000, isPlaying: false, ...status });
  expect(bar().getByRole('alert')).toHaveTextContent(/could not be loaded/);
  await press('Play');
  expect(sound).toMatchObject({ positionMs: 8000, isPlaying: true });
});

test('a stream that breaks after its surah was downloaded goes on from the file', async () => {
  await play('/ayah/67/2');
  await press(/^Al-Mulk 67:2/);
  await press('Download (0.2 MB)');
  await connect('offline');
  await system({ hasFailed: true });
  await settle();
  expect(sound).toMatchObject({ uri: 'file:///recitations/husary.67.mp3', positionMs: 8000, isPlaying: true });
});

describe('the sleep timer', () => {
  const pass = (minutes) => jest.spyOn(Date, 'now').mockReturnValue(Date.now() + minutes * 60_000);

  test('lets the ayah end, and waits at the next', async () => {
    await play('/ayah/67/2');
    await setSleepTimer('15 minutes');
    pass(14);
    expect(await listenFor(6000)).toEqual(['67:2', '67:3']);
    pass(1);
    expect(await listenFor(20_000)).toEqual(['67:3']);
    expect(sound).toMatchObject({ positionMs: 18_000, isPlaying: false });
  });

  test('is forgotten if it ran out during a pause', async () => {
    await play('/ayah/67/2');
    await setSleepTimer('15 minutes');
    await press('Pause');
    pass(60);
    await press('Play');
    expect(await listenFor(6000)).toEqual(['67:2', '67:3']);
  });

  test('can stop with the surah', async () => {
    await play('/ayah/112/3');
    await setSleepTimer('End of surah');
    expect(await listenFor(60_000)).toEqual(['112:3', '112:4']);
  });
});

describe('in the reader', () => {
  const isLit = (id) => screen.queryAllByTestId(`band-reciting-${id}`, { includeHiddenElements: true }).length > 0;

  test('the highlight moves on and the page turns, unless the reader has paged away', async () => {
    await play('/ayah/1/7');
    expect(isLit(7)).toBe(true);
    await listenFor(9000);
    await settle();
    expect(screen.getByTestId('mushaf-page-2')).toBeTruthy();
    expect([isLit(7), isLit(8)]).toEqual([false, true]);

    await press('Previous page');
    await listenFor(30_000);
    await settle();
    expect(bar().getByText('Al-Baqarah 2:7')).toBeTruthy();
    expect(screen.getByTestId('mushaf-page-1')).toBeTruthy();
  });

  test('Play from here starts at that ayah', async () => {
    await reinstallApp('/page/562');
    fireEvent(screen.getByTestId('ayah-67-4'), 'accessibilityAction');
    await settle();
    await press('Play from here');
    expect(await listenFor(6000)).toEqual(['67:4', '67:5']);
  });
});
