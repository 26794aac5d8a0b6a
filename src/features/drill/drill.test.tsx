import { listenFor, press, serveRecitation } from '@test/fake-recitation';
import { reinstallApp, restartApp, settle } from '@test/render-app';
import { fireEvent, screen } from '@testing-library/react-native';
import { sound } from '@/device/audio-player';

beforeEach(() => serveRecitation({ husary: [1, 2, 67, 113, 114] }));

test('a drill runs across surahs with pauses, shows where it stands, and is one tap away after a restart', async () => {
  await reinstallApp('/drill?from=113:5&to=114:1');
  await press(/^Decrease Each ayah/);
  await press('Short');
  await press('Start the drill');
  expect(await listenFor(6000)).toEqual(['113:5', 'silence']);
  expect(screen.getByText('Your turn: Al-Falaq 113:5')).toBeTruthy();
  expect(screen.getByText('Repeat 1 of 2')).toBeTruthy();
  expect(sound.rate).toBe(2);
  expect((await listenFor(99_000)).join(' ')).toBe('silence 113:5 silence basmala 114:1 silence 114:1 silence');
  expect(screen.queryByTestId('player-bar')).toBeNull();

  await restartApp('/drill');
  await press(/Repeat the last drill/);
  expect(await listenFor(6000)).toEqual(['113:5', 'silence']);
});

test('a drill begun from the reader leaves Continue where it was, and the next starts where it stood', async () => {
  await reinstallApp('/page/1');
  fireEvent(screen.getByTestId('ayah-1-7'), 'accessibilityAction');
  await settle();
  await press('Drill from here');
  fireEvent.changeText(screen.getByLabelText('To'), '2:1');
  await press('Start the drill');
  expect(await listenFor(19_000)).toEqual(['1:7', '1:7', '1:7', 'basmala', '2:1']);
  await restartApp('/');
  expect(screen.getByTestId('continue-reading')).toHaveTextContent(/Page 1\b/);
  await restartApp('/drill');
  expect(screen.getByLabelText('From')).toHaveDisplayValue('2:1');
});

test('a drill cut short by a restart goes on as a drill, and leaves the lesson where it was', async () => {
  await reinstallApp('/page/3?for=lesson');
  await restartApp('/drill?from=113:4&to=113:5');
  await press('Start the drill');
  expect(await listenFor(6000)).toEqual(['113:4', '113:4']);
  await restartApp('/drill');
  expect(screen.getByLabelText('From')).toHaveDisplayValue('2:6');
  await press('Play');
  expect((await listenFor(99_000)).join(' ')).toBe('113:4 113:4 113:5 113:5 113:5');
});

test('words that were hidden stay hidden in the drill', async () => {
  await reinstallApp('/page/1');
  await press('Reading options');
  await press('All');
  fireEvent(screen.getByTestId('ayah-1-7'), 'accessibilityAction');
  await settle();
  await press('Drill from here');
  await press('Start the drill');
  expect(screen.getByRole('button', { name: 'Show all' })).toBeOnTheScreen();
});

test.each([
  { from: '67:5', to: '67:1', error: 'The end comes before the start.' },
  { from: '2:1', to: '4:1', error: 'A drill has at most 300 ayahs.' },
  { from: '67:1', to: '67:31', error: /30/ },
])('$from to $to is refused with its reason', async ({ from, to, error }) => {
  await reinstallApp(`/drill?from=${from}&to=${to}`);
  expect(screen.getByText(error)).toBeTruthy();
  expect(screen.getByRole('button', { name: 'Start the drill' })).toBeDisabled();
});

test('a range can be typed in Arabic digits with the keypad’s separator, or taken from a shortcut', async () => {
  await reinstallApp('/drill');
  fireEvent.changeText(screen.getByLabelText('From'), ' ٦٧٫٣ ');
  expect(screen.getByText('Al-Mulk 67:3')).toBeTruthy();
  await press('Page 562');
  expect(screen.getByLabelText('To')).toHaveDisplayValue('67:12');
});
