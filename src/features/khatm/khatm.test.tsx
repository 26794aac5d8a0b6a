import { fireEvent, screen } from '@testing-library/react-native';
import { press, reinstallApp, restartApp, settle } from '@test/render-app';

async function startPlan(pace, page) {
  await reinstallApp('/khatm');
  await press('New plan');
  await press('Pages a day', 'radio');
  fireEvent.changeText(screen.getByLabelText('Pages each day'), pace);
  fireEvent.changeText(screen.getByLabelText('Next page to read'), page);
  await press('Start the plan');
}

test('a plan keeps its own place through a kill, and leaves Continue alone', async () => {
  await startPlan('۲', ' 50 ');
  await press('Read from page 50');
  await press('Mark as read');

  await restartApp('/');
  expect(await screen.findByTestId('khatm-today')).toHaveTextContent(/Today: pages 50–51, 1 page left/);
  expect(screen.getByTestId('continue-reading')).toHaveTextContent(/Start reading/);
  fireEvent.press(screen.getByTestId('khatm-today'));
  expect(await screen.findByTestId('mushaf-page-51')).toBeOnTheScreen();
});

test('away from the plan’s place, the reader leads back to it, but not while a turn is being counted', async () => {
  await startPlan('2', '50');
  expect(screen.getByText('Today: pages 50–51')).toBeOnTheScreen();
  await press('Read from page 50');
  fireEvent.press(await screen.findByRole('button', { name: 'Next page' }));
  expect(screen.queryByText(/^Back to page/)).toBeNull();
  await settle();
  await press('Previous page');
  await press('Previous page');
  await press('Back to page 51');
  expect(await screen.findByTestId('mushaf-page-51')).toBeOnTheScreen();
});

test('a plan counts its days down, and offers a new last day once that has passed', async () => {
  await reinstallApp('/khatm');
  await press('New plan');
  await press('Start the plan');
  const clock = jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 40 * 86_400_000);
  await restartApp('/khatm');
  await press('Choose a new last day');
  await press('Save');
  expect(screen.getByText('30 days left')).toBeOnTheScreen();
  clock.mockRestore();
});

test('a pace of nought is refused with its reason', async () => {
  await startPlan('0', '1');
  expect(screen.getByText('Enter a number from 1 to 604.')).toBeOnTheScreen();
  expect(screen.queryByText(/of 604 pages read/)).toBeNull();
});

test('deleting the last plan ends the reminder, and Undo brings both back', async () => {
  await startPlan('4', '1');
  await press('Daily reminder', 'switch');
  await press(/^Delete/);
  expect(require('@/services/store').store.get(require('@/services/reminders/wishes').dailyRemindersAtom)).toEqual([]);
  await press('Undo');
  expect(await screen.findByRole('switch', { name: 'Daily reminder' })).toBeChecked();
});
