import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { DeviceEventEmitter, Platform } from 'react-native';
import { audioPlayer } from './audio-player';

jest.unmock('./audio-player');
jest.mock('expo-audio', () => ({ createAudioPlayer: jest.fn(), setAudioModeAsync: jest.fn() }));

const METHODS =
  'addListener play pause replace seekTo setActiveForLockScreen updateLockScreenMetadata clearLockScreenControls remove release';
const NOW_PLAYING = { title: 'Al-Mulk', artist: 'Saad al-Ghamdi' };
const onStatus = jest.fn();
let native;

const emit = (status) => native.addListener.mock.calls[0][1]({ currentTime: 0, playing: false, ...status });
const tick = () => new Promise((resolve) => setImmediate(resolve));

async function load() {
  const loading = audioPlayer.load('file:///067.mp3', NOW_PLAYING);
  await tick();
  Object.assign(native, { isLoaded: true, duration: 400 });
  emit({ isLoaded: true });
  await loading;
}

beforeAll(() => audioPlayer.listen(onStatus));
beforeEach(() => {
  audioPlayer.close();
  native = Object.fromEntries(METHODS.split(' ').map((name) => [name, jest.fn()]));
  createAudioPlayer.mockReturnValue(native);
});

test('it asks for background play, the lock screen, resuming after calls, natural pitch and exact seeks', async () => {
  await load();
  await audioPlayer.seek(1500);
  expect(setAudioModeAsync).toHaveBeenCalledWith(
    expect.objectContaining({ shouldPlayInBackground: true, interruptionMode: 'doNotMix' }),
  );
  expect(native.setActiveForLockScreen).toHaveBeenCalledWith(true, NOW_PLAYING);
  expect(native.shouldCorrectPitch).toBe(true);
  expect(native.seekTo).toHaveBeenCalledWith(1.5, 0, 0);
});

test('a late event of the file before does not count as the new one loaded, and an error rejects', async () => {
  const loading = audioPlayer.load('https://audio.test/067.mp3', NOW_PLAYING);
  await tick();
  emit({ isLoaded: true });
  emit({ error: 'Source error' });
  await expect(loading).rejects.toThrow('Source error');
});

test('an event sent before a seek does not report the old position', async () => {
  jest.spyOn(Date, 'now').mockReturnValue(Date.now());
  await load();
  await audioPlayer.seek(8000);
  native.currentTime = 8;
  emit({ currentTime: 12.95, playing: true });
  expect(onStatus.mock.lastCall[0].positionMs).toBe(8000);
});

test.each([
  { platform: 'Android', status: { playbackState: 'buffering', playing: true } },
  { platform: 'iOS', status: { timeControlStatus: 'waitingToPlayAtSpecifiedRate' } },
])('waiting for data on $platform counts as playing, unless the user has paused', async ({ status }) => {
  await load();
  audioPlayer.play();
  emit(status);
  expect(onStatus.mock.lastCall[0].isPlaying).toBe(true);
  audioPlayer.pause();
  emit(status);
  expect(onStatus.mock.lastCall[0].isPlaying).toBe(false);
});

// AudioModule.kt abandons the focus on every stop of the sound, and requests it in its `play` function.
test.each([
  { after: 'buffering', stop: { playbackState: 'buffering', playing: true } },
  { after: 'a pause on the lock screen', stop: { playing: false } },
])('sound that resumes after $after asks once for the audio focus, on Android only', async ({ stop }) => {
  await load();
  emit(stop);
  native.playing = true;
  emit({ playing: true });
  emit({ playing: true });
  expect(native.play).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
});

test('a late event of sound does not undo a pause', async () => {
  await load();
  emit({ playing: false });
  native.playing = false;
  emit({ playing: true });
  expect(native.play).not.toHaveBeenCalled();
});

test('pulling the headphones pauses', async () => {
  await load();
  native.pause.mockClear();
  DeviceEventEmitter.emit('headphonesUnplugged');
  expect(native.pause).toHaveBeenCalledTimes(1);
});
