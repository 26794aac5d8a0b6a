import { fireEvent, screen } from '@testing-library/react-native';
import { press, reinstallApp, restartApp } from '@test/render-app';

test('a marked surah is due, a grade leads on and can be undone, and Home shows what is left after a kill', async () => {
  await reinstallApp('/');
  expect(screen.queryByTestId('revision-today')).toBeNull();
  await press('Memorise');
  await press('Mark pages or surahs');
  await press(/^From/);
  fireEvent.changeText(screen.getByLabelText('Filter by name or number'), 'mulk');
  expect(screen.queryByRole('radio', { name: /^1\./ })).toBeNull();
  await press(/^67\./, 'radio');
  await press('Mark as memorised');
  await press('Revise 3 pages');
  await press('Forgot');
  expect(await screen.findByText('How was page 563?')).toBeOnTheScreen();
  expect(screen.getByText('2 pages left today')).toBeOnTheScreen();
  await press('Next word');
  await press('Mistake');
  await press('Undo the last grade');
  expect(await screen.findByText('How was page 562?')).toBeOnTheScreen();
  await press('Good');

  await restartApp('/');
  expect(await screen.findByTestId('revision-today')).toHaveTextContent(/^Revise 2 pages/);
  await press(/^Revise 2 pages/);
  expect(await screen.findByRole('button', { name: 'Revise 2 pages' })).toBeOnTheScreen();
  expect(screen.getByTestId('due-page-563')).toHaveTextContent(/1 mistake/);
  expect(screen.getByLabelText('Juz 29: 3 of 20 pages memorised, 0 weak')).toBeOnTheScreen();
});
