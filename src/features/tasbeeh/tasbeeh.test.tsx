import { reinstallApp, restartApp, settle } from '@test/render-app';
import { fireEvent, screen } from '@testing-library/react-native';
import { haptics } from '@/device/haptics';

function tap(times) {
  const area = screen.getByTestId('tasbeeh-tap');
  for (let done = 0; done < times; done++) fireEvent(area, 'touchStart');
}
const count = () => screen.getByTestId('tasbeeh-count');
const press = (name, role = 'button') => fireEvent.press(screen.getAllByRole(role, { name }).at(-1));

beforeEach(async () => {
  await reinstallApp('/tasbeeh');
  haptics.vibrate.mockClear();
});

test('acceptance 10: a target of 33 vibrates once at the 33rd tap, and the count survives a restart', async () => {
  press('Phrase and target');
  fireEvent.changeText(screen.getByLabelText('Target'), ' ٣٣ ');
  press('Save');
  tap(32);
  expect(haptics.vibrate).not.toHaveBeenCalled();
  tap(1);
  expect(haptics.vibrate).toHaveBeenCalledTimes(1);

  await restartApp('/tasbeeh');
  expect(count()).toHaveTextContent('33');
  tap(34);
  expect(count()).toHaveTextContent('67');
  expect(haptics.vibrate).toHaveBeenCalledTimes(1);
  expect(haptics.tick).not.toHaveBeenCalled();
});

test('a tap can be undone, and a reset waits for its confirmation', () => {
  tap(2);
  fireEvent(screen.getByTestId('tasbeeh-tap'), 'accessibilityAction');
  press('Undo a tap');
  press('Reset');
  press('Cancel');
  expect(count()).toHaveTextContent('2');
  press('Reset');
  press('Reset');
  expect(count()).toHaveTextContent('0');
});

test('a bad target is refused, and another phrase leaves the old count among the saved', async () => {
  tap(5);
  press('Phrase and target');
  press('My own phrase', 'radio');
  fireEvent.changeText(screen.getByLabelText('Your phrase'), 'يا لطيف');
  fireEvent.changeText(screen.getByLabelText('Target'), '10000');
  press('Save');
  expect(screen.getByText('Enter a whole number from 1 to 9999.')).toBeTruthy();
  fireEvent.changeText(screen.getByLabelText('Target'), '');
  press('Save');
  tap(1);
  expect(count()).toHaveTextContent('1');

  press('Saved counters');
  await settle();
  press(/Subḥānallāh/, 'radio');
  await settle();
  expect(count()).toHaveTextContent('5');
});

test('another phrase of one’s own starts at zero too', () => {
  for (const phrase of ['يا لطيف', 'يا رحيم']) {
    press('Phrase and target');
    press('My own phrase', 'radio');
    fireEvent.changeText(screen.getByLabelText('Your phrase'), phrase);
    press('Save');
    tap(3);
    expect(count()).toHaveTextContent('3');
  }
});
